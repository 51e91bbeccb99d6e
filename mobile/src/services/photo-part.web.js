import { failure } from "./failure";

export async function photoPart(uri) {
  try {
    return await (await fetch(uri)).blob();
  } catch {
    throw failure("photo_missing", { status: 400 });
  }
}
