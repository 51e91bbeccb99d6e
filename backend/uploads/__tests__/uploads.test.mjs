import assert from "node:assert/strict";
import { test } from "node:test";
import sharp from "sharp";
import { DAY } from "../../../rules/india-time.mjs";
import { samplePhoto } from "../../testing/samples.mjs";
import { startWorld } from "../../testing/world.mjs";
import { UNUSED_LIFE, UPLOADS_A_DAY } from "../store.mjs";

const plain = (width, height) => sharp({ create: { width, height, channels: 3, background: "green" } });

function formOf(bytes, { field = "file", ...fields } = {}) {
  const form = new FormData();
  form.append(field, new Blob([bytes], { type: "image/jpeg" }), "photo.jpg");
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  return form;
}

const stored = async (user, url) => sharp((await user.send("GET", url)).rawPayload).metadata();
const statusOf = async (user, url) => (await user.send("GET", url)).statusCode;

test("JPEG, PNG and WebP of any size are stored as JPEG, whatever the sender calls them", async (t) => {
  const driver = await (await startWorld(t)).signIn(undefined, { role: "driver" });
  for (const format of ["jpeg", "png", "webp"]) {
    const { url } = await driver.post("/uploads", formOf(await plain(1, 1).toFormat(format).toBuffer()));
    assert.equal((await stored(driver, url)).format, "jpeg");
  }
  const { url } = await driver.upload(await plain(4000, 3000).jpeg().toBuffer());
  assert.equal((await stored(driver, url)).width, 1600);
  assert.equal((await stored(driver, `${url}?size=small`)).width, 240);

  const { headers } = await driver.send("GET", url);
  assert.equal(headers["content-type"], "image/jpeg");
  assert.match(headers["cache-control"], /^private/);
  assert.match(headers.vary, /authorization/);
});

test("a photo is turned upright and loses its location", async (t) => {
  const driver = await (await startWorld(t)).signIn(undefined, { role: "driver" });
  const sideways = await plain(80, 40)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "26/1 36/1 0/1" } })
    .jpeg()
    .toBuffer();
  assert.ok((await sharp(sideways).metadata()).exif);
  const { width, height, exif, orientation } = await stored(driver, (await driver.upload(sideways)).url);
  assert.deepEqual([width, height, exif, orientation], [40, 80, undefined, undefined]);
});

test("anything but one whole image within the limits is refused, and nothing is stored", async (t) => {
  const world = await startWorld(t);
  const driver = await world.signIn(undefined, { role: "driver" });
  const jpeg = await samplePhoto();
  const cutOff = async (format) => (await sharp(jpeg).resize(300).toFormat(format).toBuffer()).subarray(0, -400);
  const twoFiles = formOf(jpeg);
  twoFiles.append("file", new Blob([jpeg]), "second.jpg");
  const cases = [
    ["invalid_image", formOf(Buffer.alloc(0))],
    ["invalid_image", formOf(Buffer.from("not a photo"))],
    ["invalid_image", formOf(Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'))],
    ["invalid_image", formOf(await plain(9, 9).gif().toBuffer())],
    ["invalid_image", formOf(await plain(9, 9).tiff().toBuffer())],
    ["invalid_image", formOf(jpeg.subarray(0, 20))],
    ["invalid_image", formOf(await cutOff("jpeg"))],
    ["invalid_image", formOf(await cutOff("png"))],
    ["invalid_image", formOf(await cutOff("webp"))],
    ["invalid_image", formOf(jpeg, { field: "photo" })],
    ["invalid_image", twoFiles],
    ["invalid_image", { file: "photo.jpg" }],
    ["invalid_image", undefined],
    ["invalid_request", formOf(jpeg, { clientRequestId: "a\u0000b" })],
    ["too_large", formOf(Buffer.concat([jpeg, Buffer.alloc(8 * 1024 * 1024)]))],
    ["image_too_large", formOf(await plain(10_000, 5001).png({ compressionLevel: 1 }).toBuffer())]
  ];
  for (const [code, body] of cases) await driver.refused(code, "POST", "/uploads", body);
  await world.anonymous.refused("unauthorized", "POST", "/uploads", formOf(jpeg));
  assert.deepEqual(await world.ctx.db.selectFrom("uploads").select("id").execute(), []);
});

test("a repeated request gives the first photo; the same bytes sent afresh are a new one", async (t) => {
  const driver = await (await startWorld(t)).signIn(undefined, { role: "driver" });
  const jpeg = await samplePhoto();
  const repeats = await Promise.all([
    driver.post("/uploads?clientRequestId=one", formOf(jpeg)),
    driver.post("/uploads?clientRequestId=one", formOf(jpeg)),
    driver.post("/uploads", formOf(jpeg, { clientRequestId: "one" }))
  ]);
  assert.equal(new Set(repeats.map(({ url }) => url)).size, 1);
  assert.notEqual((await driver.upload(jpeg)).url, repeats[0].url);
});

test("each user has a quota for any 24 hours", async (t) => {
  const world = await startWorld(t);
  const [driver, other] = [await world.signIn(undefined, { role: "driver" }), await world.rider()];
  const jpeg = await samplePhoto();
  for (let sent = 0; sent < UPLOADS_A_DAY; sent++) await driver.upload(jpeg);
  await world.advance(DAY - 1);
  await driver.refused("too_many_uploads", "POST", "/uploads", formOf(jpeg));
  await other.upload(jpeg);
  await world.advance(1);
  await driver.upload(jpeg);
});

test("the sweep takes unused photos and those replaced before a review, and keeps what an operator saw", async (t) => {
  const world = await startWorld(t);
  const driver = await world.driver({ online: false });
  const photo = async () => (await driver.upload(await samplePhoto())).url;
  const [unused, replaced, waiting] = [await photo(), await photo(), await photo()];
  await driver.post("/drivers/documents", { ...driver.profile, licencePhotoUrl: replaced });
  await driver.post("/drivers/documents", { ...driver.profile, licencePhotoUrl: waiting });
  const urls = [unused, replaced, waiting, driver.profile.licencePhotoUrl, driver.profile.photoUrl];
  const statuses = () => Promise.all(urls.map((url) => statusOf(driver, url)));

  await world.advance(UNUSED_LIFE - 1);
  assert.deepEqual(await statuses(), [200, 200, 200, 200, 200]);
  await world.advance(1);
  assert.deepEqual(await statuses(), [404, 404, 200, 200, 200]);
});
