import { File } from "expo-file-system";

import { failure } from "./failure";

export async function photoPart(uri) {
  // A missing file would fail like a dead network, and be retried for ever.
  if (!new File(uri).exists) throw failure("photo_missing", { status: 400 });
  return { uri, name: "photo.jpg", type: "image/jpeg" };
}
