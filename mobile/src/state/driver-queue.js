import { api } from "@/services/api";
import { setRead } from "./query-client";
import { usePagedList, useRead, useWrite } from "./reads";

const QUEUE = "/operator/drivers";
const POLL_MS = 15_000;

export const useWaitingDriverCount = () => useRead(`${QUEUE}/count`, { poll: POLL_MS }).data?.waiting;

/** A search looks through every driver, whatever the filter. */
export const useDriverList = ({ status, q }) =>
  usePagedList(QUEUE, { params: q ? { q } : { status }, poll: !q && status === "waiting" && POLL_MS });

export const useDriverUnderReview = (id) => useRead(`${QUEUE}/${id}`, { poll: POLL_MS });

export const useDriverHistory = (id) => usePagedList(`${QUEUE}/${id}/history`);

/** `run("approve" | "reject" | "suspend" | "reinstate", body)`. */
export function useDriverDecision(id) {
  async function decide(decision, body) {
    const profile = await api.post(`${QUEUE}/${id}/${decision}`, body);
    setRead(`${QUEUE}/${id}`, profile);
    return profile;
  }
  return useWrite(decide, { refreshes: ["/operator/"] });
}
