import { Directory, File, Paths } from "expo-file-system";

// Not the cache, which a full phone empties while a photo may still be waiting for signal.
const folderOf = (ownerId) => new Directory(Paths.document, "photos", ownerId);

function removeIfThere(entry) {
  if (entry.exists) entry.delete();
}

/** Gives a saved image a `uri` that outlives the app. */
export async function keepPhotoFile({ uri }, { id, ownerId }) {
  const folder = folderOf(ownerId);
  folder.create({ intermediates: true, idempotent: true });
  const kept = new File(folder, `${id}.jpg`);
  await new File(uri).copy(kept);
  return kept.uri;
}

export const removePhotoFile = (uri) => removeIfThere(new File(uri));

export const erasePhotosOf = (ownerId) => removeIfThere(folderOf(ownerId));
