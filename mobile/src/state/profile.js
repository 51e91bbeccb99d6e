import { api } from "@/services/api";
import { wipeUserData } from "./account";
import { showError } from "./notify";
import { enqueue } from "./queue";
import { setLanguage, setUser } from "./session";

/** True once the action is stored. A phone that cannot store it says so. */
const queued = (type, payload) =>
  enqueue(type, payload).then(
    () => true,
    (error) => void showError(error)
  );

export const changeName = (name) => queued("profile", { name: name.trim() });

/** The screens change at once; the server is told so that its SMS follow. */
export function changeLanguage(language) {
  setLanguage(language).catch(showError);
  return queued("profile", { language });
}

export const rateTrip = (bookingId, stars, comment) =>
  queued("rating", { bookingId, stars, comment: comment.trim() || undefined });

export function savePlace({ id, label, place: { lat, lng, text } }) {
  const saved = { label, lat, lng, addressText: text };
  return id ? queued("changePlace", { id, ...saved }) : queued("addPlace", saved);
}

export const removePlace = (id) => queued("removePlace", { id });

/** Asks the server to delete the account, then signs out and clears the phone. */
export async function deleteMyData() {
  await api.post("/me/deletion").catch((error) => {
    // The request ends the session, and a poll may learn of that before this answer is back.
    if (error.code !== "session_changed") throw error;
  });
  await wipeUserData();
}

export const keepAccount = async () => setUser(await api.delete("/me/deletion"));
