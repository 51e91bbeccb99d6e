import { useEffect } from "react";
import { create } from "zustand";
import { useConnection } from "@/state/connection";
import { importParts } from "./import-parts";

const useLoaded = create(() => ({ parts: null }));

/** In a browser this is a download, which fails with no signal. Each screen that wants the parts asks again. */
export function loadGestureParts() {
  if (useLoaded.getState().parts) return;
  importParts().then(
    (parts) => useLoaded.setState({ parts }),
    () => {}
  );
}

/** The components of `parts.js`, or null until they have been loaded. */
export function useGestureParts() {
  useEffect(loadGestureParts, [useConnection()]);
  return useLoaded((loaded) => loaded.parts);
}
