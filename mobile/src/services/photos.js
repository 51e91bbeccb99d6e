import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { CameraType, getPendingResultAsync, launchCameraAsync, requestCameraPermissionsAsync } from "expo-image-picker";
import { failure } from "./failure";
import { newId } from "./ids";
import { keepPhotoFile, removePhotoFile } from "./photo-files";

const MOST_BYTES = 200_000;

// Quality gives way before size does, because a licence's small print needs the pixels.
const TRIES = [
  { side: 1600, compress: 0.7 },
  { side: 1600, compress: 0.45 },
  { side: 1280, compress: 0.45 },
  { side: 1280, compress: 0.3 },
  { side: 1024, compress: 0.3 }
];

async function saveSmaller({ uri, width, height }, { side, compress }) {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > side) context.resize(width > height ? { width: side } : { height: side });
  const image = await context.renderAsync();
  try {
    return await image.saveAsync({ format: SaveFormat.JPEG, compress, base64: true });
  } finally {
    // A decoded camera photo is tens of megabytes, too much to leave to the collector on a cheap phone.
    image.release();
    context.release();
  }
}

async function photoFrom(result, ownerId) {
  const original = result?.assets?.[0];
  if (!original) return null;
  const copies = [];
  try {
    for (const attempt of TRIES) {
      copies.unshift(await saveSmaller(original, attempt));
      if (copies[0].base64.length * 0.75 <= MOST_BYTES) break;
    }
    const id = newId();
    return { id, uri: await keepPhotoFile(copies[0], { id, ownerId }) };
  } finally {
    for (const { uri } of [original, ...copies]) removePhotoFile(uri);
  }
}

function couldNotTake() {
  throw failure("photo_failed");
}

/** Opens the camera. Gives `{ id, uri }` of a JPEG of about 200 kB that survives a restart, or null if none was taken. */
export async function takePhoto({ ownerId, front }) {
  if (!(await requestCameraPermissionsAsync()).granted) throw failure("camera_denied");
  return launchCameraAsync({ mediaTypes: "images", cameraType: front ? CameraType.front : CameraType.back })
    .then((result) => photoFrom(result, ownerId))
    .catch(couldNotTake);
}

/** The photo that was being taken when Android closed the app to free memory for the camera, or null. */
export const recoverPhoto = ({ ownerId }) =>
  getPendingResultAsync()
    .then((result) => photoFrom(result, ownerId))
    .catch(couldNotTake);

export function discardPhoto(photo) {
  if (photo?.uri) removePhotoFile(photo.uri);
}
