import {
  EMPTY_QUEUE,
  findAction,
  nextAction,
  withAction,
  withChange,
  without,
  withoutUndone,
  withPhotoUrl,
  withReport,
  withSent
} from "./queue-state.mjs";

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;
const NOT_REFUSALS = [401, 408, 429];

const isRefusal = ({ status }) => status >= 400 && status < 500 && !NOT_REFUSALS.includes(status);

function startTimer(run, ms) {
  const timer = setTimeout(run, ms);
  return () => clearTimeout(timer);
}

/**
 * One user's PendingAction queue. An action is stored before it is sent and leaves only on the server's answer. Its id
 * is its `clientRequestId`, so sending it again is always safe, and `attempts: 0` means that the server never had it.
 *
 * `storage` has `read()` and `write(queue)`. `transport` has `isReachable()`, `send(request)` and `upload(photo)`, whose
 * errors carry the HTTP `status`. `listener` hears `changed(queue)`, `sent(action, answer, createdId)` and
 * `refused(action, refusal, handling)`.
 */
export function createActionQueue({ types, storage, transport, listener, now, newId, schedule = startTimer }) {
  let stopped = false;
  let lastChange = Promise.resolve();
  let running = null;
  let runAgain = false;
  let failures = 0;
  let cancelRetry = () => {};

  function assertOpen() {
    if (stopped) throw new Error("The queue is closed.");
  }

  // Each change starts from what is stored, so that two browser tabs of one user keep each other's actions.
  function change(apply) {
    const result = lastChange.then(async () => {
      const stored = (await storage.read()) ?? EMPTY_QUEUE;
      assertOpen();
      const queue = apply(stored);
      if (queue !== stored) await storage.write(queue);
      assertOpen();
      listener.changed(queue);
      return queue;
    });
    lastChange = result.catch(() => {});
    return result;
  }

  async function uploadPhotos(action, known) {
    const photoUrls = {};
    for (const [name, photo] of Object.entries(action.payload.photos ?? {})) {
      photoUrls[name] = photo.url ?? known[photo.id];
      if (photoUrls[name]) continue;
      photoUrls[name] = await transport.upload(photo);
      await change((queue) => withPhotoUrl(queue, photo.id, photoUrls[name]));
    }
    return photoUrls;
  }

  async function settle(action, answer) {
    assertOpen();
    const createdId = types[action.type].createdId?.(answer, action.payload) ?? answer?.id;
    try {
      listener.sent(action, answer, createdId);
    } finally {
      // The server has it, so a fault in showing that must not keep it at the head of the line.
      await change((queue) => withSent(queue, action.id, createdId));
    }
  }

  async function deliver(action, knownPhotos) {
    const photoUrls = await uploadPhotos(action, knownPhotos);
    const ageMs = Math.max(0, Math.round(now() - action.createdAt));
    const request = types[action.type].request?.(action.payload, { photoUrls, ageMs });
    assertOpen();
    await settle(action, request && (await transport.send({ ...request, clientRequestId: action.id })));
  }

  // Too old to send unasked, yet an earlier try may have got through: ask the server which it is.
  async function lookUp(action) {
    const record = await types[action.type].lookUp(action, transport.send);
    if (record) return settle(action, record);
    const neverArrived = (queue) => withChange(queue, action.id, () => ({ attempts: 0 }));
    await change((queue) => withoutUndone(neverArrived(queue), types));
  }

  async function refuse(action, { code, status, details }) {
    const refusal = { code, status, details };
    const { onRefusal = "drop" } = types[action.type];
    const handling = typeof onRefusal === "function" ? onRefusal(refusal) : onRefusal;
    await change((queue) => {
      if (handling === "drop") return without(queue, action.id);
      const held = withChange(queue, action.id, () => ({ refusal, attempts: 0 }));
      return handling === "report" ? withReport(held, action.id, newId()) : withoutUndone(held, types);
    });
    listener.refused(action, refusal, handling);
  }

  async function sendNext() {
    let action;
    const { photoUrls } = await change((queue) => {
      action = transport.isReachable() && nextAction(queue, types, now());
      return action ? withChange(queue, action.id, ({ attempts }) => ({ attempts: attempts + 1 })) : queue;
    });
    if (!action) return false;
    try {
      if (action.attempts > 0 && types[action.type].isOverdue?.(action, now())) await lookUp(action);
      else await deliver(action, photoUrls);
    } catch (error) {
      // An error with no status at all is a fault of the app's own, which waiting will not mend either.
      if (error.status === 500 || error.status === undefined) {
        await change((queue) => withChange(queue, action.id, ({ crashes = 0 }) => ({ crashes: crashes + 1 })));
      }
      if (!isRefusal(error)) throw error;
      await refuse(action, error);
    }
    return true;
  }

  async function run() {
    cancelRetry();
    try {
      do {
        runAgain = false;
        while (await sendNext()) failures = 0;
      } while (runAgain);
    } catch {
      if (!stopped) cancelRetry = schedule(flush, Math.min(FIRST_RETRY_MS * 2 ** failures++, LONGEST_RETRY_MS));
    } finally {
      running = null;
    }
  }

  /** Sends what can be sent. Resolves when that is done or a try has failed; never rejects. */
  function flush() {
    runAgain = true;
    running ??= run();
    return running;
  }

  async function changeAndFlush(apply) {
    const queue = await change(apply);
    flush();
    return queue;
  }

  return {
    flush,
    load: () => change((queue) => queue),

    async add(type, payload) {
      if (!types[type]) throw new Error(`No action type is called "${type}".`);
      const action = { id: newId(), type, payload, createdAt: now(), attempts: 0 };
      await changeAndFlush((queue) => withoutUndone(withAction(queue, action), types));
      return action.id;
    },

    /** Lets a refused or overdue action go again. It keeps its place in line and the time of its tap. */
    async retry(id, correction) {
      const corrected = ({ payload }) => ({
        payload: { ...payload, ...correction },
        refusal: null,
        confirmedAt: now()
      });
      await changeAndFlush((queue) => withChange(queue, id, corrected));
    },

    /** Removes an action unless the server may have it, and says whether it is gone. */
    async discard(id) {
      const left = await changeAndFlush((queue) =>
        findAction(queue, id)?.attempts === 0 ? without(queue, id) : queue
      );
      return !findAction(left, id);
    },

    async report(id) {
      await changeAndFlush((queue) => withReport(queue, id, newId()));
    },

    /** Nothing is sent, stored or announced after this. What was in flight is sent again at the next start. */
    stop() {
      stopped = true;
      cancelRetry();
      return lastChange;
    }
  };
}
