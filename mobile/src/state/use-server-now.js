import { useEffect, useState, useSyncExternalStore } from "react";

import { serverNow, useClock } from "@/services/clock";

function onTick(tick, everyMs = 1000) {
  const timer = setInterval(tick, everyMs);
  const stopListening = useClock.subscribe(tick);
  return () => {
    clearInterval(timer);
    stopListening();
  };
}

/** The server's time, fresh every `everyMs` and whenever the phone learns that it had it wrong. */
export function useServerNow(everyMs = 1000) {
  const [now, setNow] = useState(serverNow);
  useEffect(() => onTick(() => setNow(serverNow()), everyMs), [everyMs]);
  return now;
}

/** `derive(now)`, checked every second. It renders again only when the result, a string, number or boolean, changes. */
export const useAtServerTime = (derive) => useSyncExternalStore(onTick, () => derive(serverNow()));
