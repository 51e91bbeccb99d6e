import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import * as picker from "expo-image-picker";
import { useSession } from "@/state/session";
import { openAppSettings } from "@/services/links";
import { erasePhotosOf } from "@/services/photo-files";
import { takePhoto } from "@/services/photos";
import { useApplicationDraft } from "@/state/application-draft";
import { closeKept, keptStorageOf, openKept } from "@/state/kept";
import { enqueue } from "@/state/queue";
import { ItemPhoto, NumberField } from "../form-fields";

jest.mock("@/services/links", () => ({ openAppSettings: jest.fn() }));
jest.mock("@/state/queue", () => ({ ...jest.requireActual("@/state/queue"), enqueue: jest.fn() }));

jest.mock("expo-image-picker", () => ({
  CameraType: { front: "front", back: "back" },
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  getPendingResultAsync: jest.fn()
}));

// A disk of `{ width, height, bytes }` by uri.
jest.mock("expo-file-system", () => {
  const files = new Map();
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join("/");
    }
    within = () => [...files.keys()].filter((uri) => uri.startsWith(this.uri));
    get exists() {
      return this.within().length > 0;
    }
    create() {}
    copy = async (to) => files.set(to.uri, files.get(this.uri));
    delete = () => this.within().forEach((uri) => files.delete(uri));
  }
  return { files, File: Entry, Directory: Entry, Paths: { document: "documents" } };
});

// A JPEG whose size follows its pixels and its quality.
jest.mock("expo-image-manipulator", () => {
  const { files } = require("expo-file-system");
  function manipulate(source) {
    let { width, height } = files.get(source);
    const saveAsync = async ({ compress }) => {
      const [uri, bytes] = [`cache/${width}-${compress}.jpg`, Math.round(width * height * compress * 0.3)];
      files.set(uri, { width, height, bytes });
      return { uri, base64: "A".repeat(bytes / 0.75) };
    };
    const resize = (to) => {
      const factor = to.width ? to.width / width : to.height / height;
      [width, height] = [width * factor, height * factor].map(Math.round);
    };
    return { resize, release() {}, renderAsync: async () => ({ saveAsync, release() {} }) };
  }
  return { ImageManipulator: { manipulate }, SaveFormat: { JPEG: "jpeg" } };
});

const { files } = jest.requireMock("expo-file-system");

function shot(width, height) {
  files.set("cache/camera.jpg", { width, height });
  return { assets: [{ uri: "cache/camera.jpg", width, height }] };
}

function LicenceStep() {
  const form = { ...useApplicationDraft({}), unfixed: [], errorOf() {} };
  return (
    <>
      <NumberField form={form} field="licenceNo" />
      <ItemPhoto form={form} item="licence" />
    </>
  );
}

const press = (name) => act(async () => void fireEvent.press(screen.getByRole("button", { name })));

beforeEach(async () => {
  jest.clearAllMocks();
  files.clear();
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  useSession.setState({ language: "en", user: { id: "driver" } });
  await keptStorageOf("driver").clear();
  await openKept("driver");
});

test.each([
  [[4000, 3000], { width: 1280, height: 960 }],
  [[3000, 4000], { width: 960, height: 1280 }],
  [[640, 480], { width: 640, height: 480 }]
])("a %j photo is kept at %j, under 200 kB, and no other copy stays on the phone", async (size, kept) => {
  picker.launchCameraAsync.mockResolvedValue(shot(...size));
  const { id, uri } = await takePhoto({ ownerId: "driver" });
  expect([...files.keys()]).toEqual([`documents/photos/driver/${id}.jpg`]);
  expect(files.get(uri)).toMatchObject(kept);
  expect(files.get(uri).bytes).toBeLessThanOrEqual(200_000);

  erasePhotosOf("someone-else");
  expect(files.size).toBe(1);
  erasePhotosOf("driver");
  expect(files.size).toBe(0);
});

test("a refused camera permission says how to allow it, and leads to the settings", async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  render(<LicenceStep />);
  await press("Take photo: Driving licence");
  await screen.findByText(/tap Permissions, and allow Camera/);
  await press("Open settings");
  expect(openAppSettings).toHaveBeenCalled();
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();
});

test("when the app is killed during capture, the typed number and the photo are both there at the next start", async () => {
  picker.launchCameraAsync.mockReturnValue(new Promise(() => {}));
  render(<LicenceStep />);
  fireEvent.changeText(screen.getByLabelText("Licence number"), "UP41 2015");
  await press("Take photo: Driving licence");
  await waitFor(() => expect(picker.launchCameraAsync).toHaveBeenCalled());
  screen.unmount();
  closeKept();

  picker.getPendingResultAsync.mockResolvedValue(shot(4000, 3000));
  await openKept("driver");
  render(<LicenceStep />);
  await screen.findByRole("button", { name: "Retake: Driving licence", disabled: false });
  expect(screen.getByLabelText("Licence number").props.value).toBe("UP41 2015");
  expect(enqueue.mock.calls).toEqual([
    ["upload", { photos: { photo: { id: expect.any(String), uri: [...files.keys()][0] } } }]
  ]);
});

test("the preview opens over the whole screen, turns, and closes", async () => {
  picker.launchCameraAsync.mockResolvedValue(shot(4000, 3000));
  render(<LicenceStep />);
  await press("Take photo: Driving licence");
  await screen.findByRole("button", { name: "Retake: Driving licence", disabled: false });
  for (const name of ["Enlarge: Driving licence", "Zoom in", "Turn the photo"]) await press(name);
  expect(JSON.stringify(screen.toJSON())).toContain('"rotate":"90deg"');
  await press("Close");
  expect(screen.queryByRole("button", { name: "Zoom in" })).toBeNull();
});

test("a retake replaces the old file, and backing out of the camera keeps it", async () => {
  picker.launchCameraAsync.mockImplementation(async () => shot(4000, 3000));
  const settled = () => screen.findByRole("button", { name: "Retake: Driving licence", disabled: false });
  render(<LicenceStep />);
  await press("Take photo: Driving licence");
  await settled();
  const first = [...files.keys()];

  picker.launchCameraAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  await press("Retake: Driving licence");
  await settled();
  expect([...files.keys()]).toEqual(first);

  await press("Retake: Driving licence");
  await settled();
  expect(files.size).toBe(1);
  expect([...files.keys()]).not.toEqual(first);
});
