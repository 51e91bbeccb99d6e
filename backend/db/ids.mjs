import { randomUUID } from "node:crypto";

let lastTick = 0;

/** 18 characters that sort by creation. Lists page by id, and a poll carries several, so a UUID would cost bytes. */
export function newId() {
  lastTick = Math.max(lastTick + 1, Date.now() * 1000);
  return lastTick.toString(36) + randomUUID().slice(0, 8);
}
