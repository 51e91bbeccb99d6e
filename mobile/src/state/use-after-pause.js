import { useEffect, useState } from "react";

const TYPING_PAUSE_MS = 250;

/** `text` once the typing has paused, so that a search does not ask after every letter. */
export function useAfterPause(text) {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(setSettled, TYPING_PAUSE_MS, text);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}
