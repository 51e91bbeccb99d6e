import { Directory, File, Paths } from "expo-file-system";

import { failure } from "./failure";

// Not the cache, which a full phone empties while a photo may still be waiting for signal.
const folderOf = (ownerId) => new Directory(Paths.document, "photos", ownerId);

function removeIfThere(entry) {
  if (entry.exists) entry.delete();
}

/** Where a kept photo is now: iOS moves the documents folder when the app is updated. Any other `uri` is left as it is. */
export function locatePhoto(uri) {
  const [, ownerId, name] = /^file:.*\/photos\/([^/]+)\/([^/]+)$/.exec(uri) ?? [];
  return name ? new File(folderOf(ownerId), name).uri : uri;
}

/** Gives a saved image a `uri` that outlives the app. */
export async function keepPhotoFile({ uri }, { id, ownerId }) {
  const folder = folderOf(ownerId);
  folder.create({ intermediates: true, idempotent: true });
  const kept = new File(folder, `${id}.jpg`);
  await new File(uri).copy(kept);
  return kept.uri;
}

/** A photo as a part of a form. */
export async function photoPart(storedUri) {
  const uri = locatePhoto(storedUri);
  // A missing file would fail like a dead network, and be retried for ever.
  if (!new File(uri).exists) throw failure("photo_missing", { status: 400 });
  return { uri, name: "photo.jpg", type: "image/jpeg" };
}

export const removePhotoFile = (uri) => removeIfThere(new File(locatePhoto(uri)));

export const erasePhotosOf = (ownerId) => removeIfThere(folderOf(ownerId));
