import { QueryClient } from "@tanstack/react-query";

import { currentPace } from "@/services/link-quality";
import { getKept, keepCopy } from "./kept";

const KEPT_READS = 50;

// A query's key starts with its path. Failed reads are asked again when the server is back, not on a timer of their own.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: "always", retry: false, staleTime: 2000, refetchIntervalInBackground: true }
  }
});

export const pollMs = () => currentPace().poll;

export const getKeptRead = (name) => getKept(`read:${name}`);

export function keepRead(name, data) {
  const known = getKept("reads") ?? [];
  if (!known.includes(name)) {
    // Receipts pile up, one a trip; the reads that every day needs are not the ones to give way.
    const oldest = known.length >= KEPT_READS && (known.find((each) => each.startsWith("/bookings/")) ?? known[0]);
    if (oldest) keepCopy(`read:${oldest}`, undefined);
    keepCopy("reads", [...known.filter((each) => each !== oldest), name]);
  }
  keepCopy(`read:${name}`, data);
}

export const getRead = (path) => queryClient.getQueryData([path]) ?? getKeptRead(path);

export function setRead(path, update) {
  const data = typeof update === "function" ? update(getRead(path)) : update;
  if (data === undefined) return;
  // A read that is still on its way is older than this.
  queryClient.cancelQueries({ queryKey: [path], exact: true });
  queryClient.setQueryData([path], data);
  if (getKeptRead(path) !== undefined) keepRead(path, data);
}

/** Reads again whatever is on screen under these paths, and the rest when it is next shown. */
export function refresh(...prefixes) {
  const predicate = ({ queryKey: [path] }) => prefixes.some((prefix) => path.startsWith(prefix));
  return queryClient.invalidateQueries({ predicate });
}

export function refreshFailed() {
  const predicate = (query) => query.state.status === "error";
  return queryClient.refetchQueries({ predicate, type: "active" }, { cancelRefetch: false });
}
