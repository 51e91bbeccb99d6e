import { randomUUID } from "node:crypto";

import { paymentActionsWith } from "../../state/actions/payment-actions.mjs";
import { rideActions } from "../../state/actions/ride-actions.mjs";
import { createActionQueue } from "../action-queue.mjs";

const STATUS_FAULTS = [401, 408, 429, 500, 503];
export const FAULTS = ["none", "drop", "loseReply", "delay", "killBefore", "killAfter", ...STATUS_FAULTS];

const failing = (status, code) => Object.assign(new Error(code), { status, code });

/**
 * The real queue on a phone whose every request meets the next of `faults`, and none once they run out.
 * `accepted` lists the `clientRequestId`s in the order in which the server first took them.
 */
export function createFlakyPhone(person, faults = []) {
  const ahead = [...faults];
  const delayed = [];
  const journeys = [];
  let disk = null;

  async function reachServer(method, url, payload, id) {
    phone.received.push({ method, url, payload });
    const response = await person.send(method.toUpperCase(), url, payload);
    const body = response.json();
    if (response.statusCode >= 400) throw failing(response.statusCode, body.error.code);
    if (id && !phone.accepted.includes(id)) phone.accepted.push(id);
    return body;
  }

  function travel(request) {
    const journey = meetFault(request);
    journeys.push(journey);
    return journey;
  }

  async function meetFault(request) {
    const fault = ahead.shift() ?? "none";
    if (fault === "none") return request();
    if (fault === "delay") delayed.push(request);
    if (fault === "loseReply" || fault === "killAfter") await request().catch(() => {});
    // A 401 ends the session, and with it the queue, until the same user signs in again.
    if (fault === 401 || fault === "killBefore" || fault === "killAfter") phone.restart();
    throw STATUS_FAULTS.includes(fault) ? failing(fault, "refused") : failing(0, "unreachable");
  }

  const transport = {
    isReachable: () => phone.hasSignal,
    send: ({ method, url, data, clientRequestId }) =>
      travel(() => reachServer(method, url, clientRequestId && { ...data, clientRequestId }, clientRequestId)),
    async upload({ id, bytes }) {
      const form = new FormData();
      form.append("file", new Blob([Buffer.from(bytes, "base64")]), "photo.jpg");
      return (await travel(() => reachServer("post", `/uploads?clientRequestId=${id}`, form))).url;
    }
  };

  const phone = {
    hasSignal: true,
    isFull: false,
    now: 0,
    accepted: [],
    received: [],
    refusals: [],
    retryDelays: [],
    actions: () => JSON.parse(disk)?.actions ?? [],

    /** Opens the stored queue once more, as a second browser tab does. */
    openQueue: () =>
      createActionQueue({
        types: { ...rideActions, ...paymentActionsWith({}) },
        transport,
        storage: {
          read: async () => JSON.parse(disk),
          async write(queue) {
            if (phone.isFull) throw failing(0, "storage_failed");
            disk = JSON.stringify(queue);
          }
        },
        listener: {
          changed() {},
          sent: () => phone.onSent?.(),
          refused: ({ type }, { code }) => phone.refusals.push([type, code])
        },
        now: () => phone.now,
        newId: randomUUID,
        schedule(_retry, ms) {
          phone.retryDelays.push(ms);
          return () => {};
        }
      }),

    restart() {
      phone.queue?.stop();
      phone.queue = phone.openQueue();
    },

    /** Queues an action. A tap that the app was killed under was never acknowledged, so the user taps again. */
    async tap(type, payload) {
      const before = phone.actions().map(({ id }) => id);
      const { queue } = phone;
      try {
        return await queue.add(type, payload);
      } catch (error) {
        if (queue === phone.queue) throw error;
        const stored = phone.actions().find((action) => action.type === type && !before.includes(action.id));
        return stored?.id ?? phone.tap(type, payload);
      }
    },

    /** Requests that the phone gave up on reach the server after all. */
    async deliverDelayed() {
      for (const request of delayed.splice(0)) await request().catch(() => {});
    },

    /** Waits for the requests that are on their way, those of a killed app included. */
    async settle() {
      await phone.queue.flush();
      await Promise.allSettled(journeys);
    },

    /** Sends until the faults have run out or nothing is left that can go. */
    async drain() {
      phone.hasSignal = true;
      let made;
      do {
        await phone.settle();
        made = journeys.length;
        await phone.queue.flush();
      } while (journeys.length > made);
    }
  };
  phone.restart();
  return phone;
}
