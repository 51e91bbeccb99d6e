import { failure } from "./failure";

// In a browser a photo is its own data URI, so it is stored and erased with the draft or the action that holds it.
export const keepPhotoFile = async ({ base64 }) => `data:image/jpeg;base64,${base64}`;

export const locatePhoto = (uri) => uri;

export async function photoPart(uri) {
  try {
    return await (await fetch(uri)).blob();
  } catch {
    throw failure("photo_missing", { status: 400 });
  }
}

export const removePhotoFile = (uri) => URL.revokeObjectURL(uri);

export function erasePhotosOf() {}
