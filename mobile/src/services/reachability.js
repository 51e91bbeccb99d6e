import { addNetworkStateListener } from "expo-network";
import { AppState } from "react-native";

import { api } from "./api";
import { linkQuality, noteSilence, useLinkQuality } from "./link-quality";

const FIRST_PROBE_MS = 2000;
const LONGEST_PROBE_MS = 15_000;

/**
 * Calls `onBack` whenever the server answers again after a silence. The phone's own word on its network is only a
 * hint, as it can stick either way: the server is asked on a timer too. Returns the function that stops it.
 */
export function watchReachability(onBack) {
  let timer;
  let probing = false;
  let stopped = false;
  let waitMs = FIRST_PROBE_MS;

  function probeLater() {
    clearTimeout(timer);
    if (!stopped && linkQuality() === "offline") timer = setTimeout(probe, waitMs);
  }

  async function probe() {
    if (probing || linkQuality() !== "offline") return;
    probing = true;
    await api.get("/health").catch(() => {});
    probing = false;
    waitMs = Math.min(waitMs * 1.5, LONGEST_PROBE_MS);
    probeLater();
  }

  const stopListening = useLinkQuality.subscribe(({ quality }, before) => {
    if ((quality === "offline") === (before.quality === "offline")) return;
    waitMs = FIRST_PROBE_MS;
    probeLater();
    if (quality !== "offline") onBack();
  });
  const network = addNetworkStateListener(({ isConnected }) => (isConnected ? probe() : noteSilence()));
  const foreground = AppState.addEventListener("change", (state) => state === "active" && probe());
  probeLater();

  return () => {
    stopped = true;
    clearTimeout(timer);
    stopListening();
    network.remove();
    foreground.remove();
  };
}
