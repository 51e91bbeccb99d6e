// The phone's own FormData and the real axios, down to what React Native hands its native networking.
import { api, imageSource } from "../api";

jest.mock("axios", () => {
  global.FormData = jest.requireActual("react-native/Libraries/Network/FormData").default;
  global.XMLHttpRequest = class {
    static sent = [];
    headers = {};
    upload = { addEventListener() {} };
    onloadend = null;
    open(method, url) {
      Object.assign(this, { method, url });
    }
    setRequestHeader(name, value) {
      this.headers[name.toLowerCase()] = value;
    }
    getAllResponseHeaders = () => "content-type: application/json";
    send(body) {
      global.XMLHttpRequest.sent.push({ url: this.url, headers: this.headers, parts: body.getParts() });
      Object.assign(this, { status: 200, responseText: '{"url":"/uploads/u1"}' }).onloadend();
    }
  };
  return jest.requireActual("axios");
});

jest.mock("expo-file-system", () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join("/");
      this.exists = this.uri === "file:///new/Documents/photos/d1/p1.jpg";
    }
  }
  return { File: Entry, Directory: Entry, Paths: { document: "file:///new/Documents" } };
});

const KEPT = "file:///new/Documents/photos/d1/p1.jpg";
const BEFORE_UPDATE = "file:///old/Documents/photos/d1/p1.jpg";

test.each([KEPT, BEFORE_UPDATE])("%s shows, and goes up as a file whose boundary is left to the phone", async (uri) => {
  expect(imageSource(uri)).toEqual({ uri: KEPT });
  await expect(api.upload({ id: "p1", uri }, () => {})).resolves.toBe("/uploads/u1");
  const { url, headers, parts } = XMLHttpRequest.sent.at(-1);
  expect(url).toBe("/uploads?clientRequestId=p1");
  expect(headers).not.toHaveProperty("content-type");
  expect(parts).toMatchObject([{ fieldName: "file", uri: KEPT, headers: { "content-type": "image/jpeg" } }]);
  expect(parts[0].headers["content-disposition"]).toContain('filename="photo.jpg"');
});

test("a photo that is gone is refused, and not taken for a dead network", async () => {
  const upload = api.upload({ id: "p2", uri: KEPT.replace("p1", "p2") }, () => {});
  await expect(upload).rejects.toMatchObject({ code: "photo_missing", status: 400 });
});
