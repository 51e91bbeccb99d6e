import { replaceEqualDeep } from "@tanstack/react-query";
import { useMemo } from "react";
import { create } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { createActionQueue } from "@/services/action-queue.mjs";
import { api } from "@/services/api";
import { serverNow } from "@/services/clock";
import { newId } from "@/services/ids";
import { linkQuality } from "@/services/link-quality";
import { EMPTY_QUEUE } from "@/services/queue-state.mjs";
import { storageFor } from "@/services/storage";
import { actionTypes } from "./actions";
import { cachedBooking, storeBooking } from "./booking-cache";
import { notify, showError } from "./notify";
import { actionsOver, overBooking, overRead, readsOf } from "./overlays";
import { refresh, setRead } from "./query-client";

const REMEMBERED_OUTCOMES = 20;

export const useQueue = create(() => EMPTY_QUEUE);
const useUploads = create(() => ({}));

let queue = null;
let outcomes = [];
let awaitedId = null;

export const queueStorageOf = (userId) => storageFor(`queue.${userId}`);

function noteOutcome(id, outcome) {
  outcomes = [{ id, outcome }, ...outcomes].slice(0, REMEMBERED_OUTCOMES);
}

// The cache takes over from the overlay before the action leaves the queue, so the screen never steps back.
function cacheSent(action, answer, createdId) {
  const booking = cachedBooking(action.payload.bookingId);
  if (answer?.pickup && answer.status) {
    storeBooking(answer);
  } else if (booking) {
    storeBooking(overBooking(booking, action));
    refresh(`/bookings/${booking.id}`);
  }
  const recorded = { ...action, id: createdId ?? action.id };
  for (const path of readsOf(action)) setRead(path, (data) => data && overRead(data, recorded, path));
  actionTypes[action.type].onSent?.(answer, action.payload);
  refresh(...readsOf(action));
}

function announceRefusal(userId, action, refusal, handling) {
  if (action.type === "book") {
    // Whoever waits for a booking's answer opens the trip, which says why.
    if (action.id !== awaitedId) notify(userId, "booking_refused", { ...refusal, bookingId: action.id });
  } else if (handling === "report") notify(userId, "work_reported");
  else if (action.type !== "start") showError(refusal);
  // A code that was checked at once has its answer beside its field. After a wait the driver may be anywhere.
  else if (action.id !== awaitedId) notify(userId, "start_refused");
  if (handling === "drop") refresh("/bookings", ...readsOf(action));
}

export async function openQueue(userId) {
  const storage = queueStorageOf(userId);
  queue = createActionQueue({
    types: actionTypes,
    now: serverNow,
    newId,
    storage: { read: () => storage.read("actions"), write: (value) => storage.write("actions", value) },
    transport: {
      isReachable: () => linkQuality() !== "offline",
      send: api.request,
      // The last bytes leave the phone long before a slow link has carried them, so only the answer makes it 1.
      upload: (photo) => api.upload(photo, (share) => useUploads.setState({ [photo.id]: Math.min(share, 0.95) }))
    },
    listener: {
      changed: (stored) => useQueue.setState((shown) => replaceEqualDeep(shown, stored), true),
      sent(action, answer, createdId) {
        noteOutcome(action.id, { answer });
        cacheSent(action, answer, createdId);
      },
      refused(action, refusal, handling) {
        noteOutcome(action.id, { refusal });
        announceRefusal(userId, action, refusal, handling);
      }
    }
  });
  await queue.load();
}

export async function closeQueue() {
  const closing = queue?.stop();
  queue = null;
  outcomes = [];
  useQueue.setState(EMPTY_QUEUE, true);
  useUploads.setState({}, true);
  await closing;
}

export const flushQueue = () => queue?.flush();

export const enqueue = (type, payload) => queue.add(type, payload);

export function retryAction(id, correction) {
  outcomes = outcomes.filter((each) => each.id !== id);
  return queue.retry(id, correction);
}

export const discardAction = (id) => queue.discard(id);

export const reportAction = (id) => queue.report(id);

/** What came of the first try: `{ answer }`, `{ refusal }`, or `{ waiting: true }` when the server did not say. */
export async function outcomeOf(id) {
  awaitedId = id;
  await flushQueue();
  awaitedId = null;
  return outcomes.find((each) => each.id === id)?.outcome ?? { waiting: true };
}

export function usePendingActions(type) {
  const actions = useQueue((stored) => stored.actions);
  return useMemo(() => (type ? actions.filter((action) => action.type === type) : actions), [actions, type]);
}

/** What was read from `path`, with unsent work laid over it. Work on anything else renders nothing again. */
export function useOverlaid(path, data) {
  const actions = useQueue(useShallow((stored) => actionsOver(path, stored.actions)));
  return useMemo(
    () => data && actions.reduce((result, action) => overRead(result, action, path), data),
    [data, actions, path]
  );
}

export const useUnsentCount = () => useQueue((stored) => stored.actions.length);

export function usePhotoProgress() {
  const uploads = useUploads();
  const photoUrls = useQueue((stored) => stored.photoUrls);
  return { ...uploads, ...Object.fromEntries(Object.keys(photoUrls).map((id) => [id, 1])) };
}
