import { api, setApiSession } from "@/services/api";
import { useClock } from "@/services/clock";
import { setReminders } from "@/services/local-notifications";
import { erasePhotosOf } from "@/services/photo-files";
import { sessionVault } from "@/services/session-vault";
import { phoneStorage } from "@/services/storage";
import { loadBookings } from "./booking-cache";
import { closeKept, keptStorageOf, openKept } from "./kept";
import { queryClient } from "./query-client";
import { closeQueue, flushQueue, openQueue, queueStorageOf } from "./queue";
import { setUser, SIGNED_OUT, useSession } from "./session";

const GOODBYE_TIMEOUT_MS = 4000;

let lastUserId = null;

const clearReads = () => queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== "/health" });

async function openSession({ token, user }) {
  lastUserId = user.id;
  await closeQueue();
  await Promise.all([openKept(user.id), openQueue(user.id)]);
  loadBookings();
  clearReads();
  setApiSession(token, () => closeSession({ expired: true }));
  useSession.setState({ token, user, expired: false });
  flushQueue();
}

// The user's queue and cache stay on the phone, under their id, for their next sign-in.
async function closeSession({ expired = false } = {}) {
  setApiSession(null);
  useSession.setState({ ...SIGNED_OUT, expired });
  const closing = closeQueue();
  closeKept();
  loadBookings();
  clearReads();
  await Promise.all([closing, sessionVault.clear(), setReminders([])]);
}

/** Picks up where the app left off, from the phone alone. */
export async function restoreSession() {
  const { language = null, clockOffsetMs = 0 } = await phoneStorage.readAll();
  useClock.setState({ offsetMs: clockOffsetMs });
  useSession.setState({ language });
  const session = await sessionVault.read();
  if (session) await openSession(session);
}

const chosenLanguage = () => useSession.getState().language ?? undefined;

export const requestCode = (phone) => api.post("/auth/otp/request", { phone, language: chosenLanguage() });

export async function verifyCode(phone, code) {
  const { token, user } = await api.post("/auth/otp/verify", { phone, code, language: chosenLanguage() });
  await sessionVault.write({ token, user });
  await openSession({ token, user });
  return user;
}

/** Learns of changes made elsewhere, such as a role granted on the server. */
export async function readUser() {
  const before = useSession.getState().user;
  const user = await api.get("/me");
  // An edit that was saved while this was on its way is newer.
  if (useSession.getState().user === before) await setUser(user);
  return null;
}

export async function updateUser(change) {
  const user = await api.patch("/me", change);
  await setUser(user);
  return user;
}

export async function signOut() {
  const { token, user } = useSession.getState();
  if (!token) return;
  const headers = { Authorization: `Bearer ${token}` };
  const tellServer = (url, data) =>
    api.request({ method: "post", url, data, headers, timeout: GOODBYE_TIMEOUT_MS }).catch(() => {});
  await closeSession();
  // Signing out never waits for the network. Unheard, a driver drops out of dispatch when their position grows old.
  const offDuty = user.role === "driver" ? tellServer(`/drivers/${user.id}/online`, { online: false }) : null;
  Promise.resolve(offDuty).then(() => tellServer("/auth/logout", {}));
}

/** Also works just after the server has ended the session, as it does on a deletion request. */
export async function wipeUserData() {
  const userId = lastUserId;
  await signOut();
  erasePhotosOf(userId);
  await Promise.all([keptStorageOf(userId).clear(), queueStorageOf(userId).clear()]);
}
