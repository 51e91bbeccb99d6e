import { useEffect } from "react";

const SETTLE_MS = 600;

/** Runs `task` once a screen has been drawn and is being read: for work that the next tap would otherwise wait for. */
export function useWhenSettled(task) {
  useEffect(() => {
    const timer = setTimeout(task, SETTLE_MS);
    return () => clearTimeout(timer);
  }, [task]);
}
