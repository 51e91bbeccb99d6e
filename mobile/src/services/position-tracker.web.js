import { currentPosition } from "./location";

export function trackPosition({ everyMs, onPosition, onDenied }) {
  let stopped = false;
  let timer;

  async function read() {
    try {
      const position = await currentPosition();
      if (!stopped) onPosition(position);
    } catch (error) {
      if (!stopped && error.code === "location_denied") onDenied();
    }
    if (!stopped) timer = setTimeout(read, everyMs);
  }

  read();
  return () => {
    stopped = true;
    clearTimeout(timer);
  };
}
