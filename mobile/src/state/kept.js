import { replaceEqualDeep } from "@tanstack/react-query";
import { useCallback, useState } from "react";
import { create } from "zustand";

import { storageFor } from "@/services/storage";

const useKeptValues = create(() => ({}));

let storage = null;

export const keptStorageOf = (userId) => storageFor(`kept.${userId}`);

export async function openKept(userId) {
  const values = await keptStorageOf(userId).readAll();
  storage = keptStorageOf(userId);
  useKeptValues.setState(values, true);
}

export function closeKept() {
  storage = null;
  useKeptValues.setState({}, true);
}

export const getKept = (name) => useKeptValues.getState()[name];

/** Stores a value for the signed-in user; `undefined` removes it. */
export async function setKept(name, value) {
  const before = getKept(name);
  const after = replaceEqualDeep(before, value);
  if (!storage || after === before) return;
  useKeptValues.setState({ [name]: after });
  await storage.write(name, after);
}

/** For copies of what the server has: a full phone must not stop the app from showing them. */
export function keepCopy(name, value) {
  setKept(name, value).catch(() => {});
}

export function useKept(name, initial) {
  const [fallback] = useState(initial);
  const value = useKeptValues((values) => values[name]) ?? fallback;
  const setValue = useCallback(
    (next) => setKept(name, typeof next === "function" ? next(getKept(name) ?? fallback) : next),
    [name, fallback]
  );
  return [value, setValue];
}
