import { useQuery } from "@tanstack/react-query";

import { instantOf, MINUTE } from "@rules/india-time.mjs";
import { api } from "@/services/api";
import { serverNow } from "@/services/clock";
import { currentPace } from "@/services/link-quality";
import { getKept, keepCopy } from "./kept";
import { notify, refreshNoticed } from "./notify";
import { queryClient } from "./query-client";
import { useSession } from "./session";

const STILL_NEWS_MS = 30 * MINUTE;

async function readNotices() {
  const userId = useSession.getState().user.id;
  const after = getKept("lastNoticeId");
  const { items, next } = await api.get("/notifications", after ? { after } : undefined);
  // A slower read of the same notices may have got here first.
  if (getKept("lastNoticeId") !== after) return null;
  keepCopy("lastNoticeId", items.at(-1)?.id ?? after ?? "");
  // What came before this phone's first read is history. An offer is announced by the offer itself.
  const unseen = after === undefined ? [] : items.filter(({ type }) => type !== "offer");
  const news = unseen.filter(({ createdAt }) => serverNow() - instantOf(createdAt) < STILL_NEWS_MS);
  for (const { type, payload } of news) notify(userId, type, payload);
  if (news.length < unseen.length) refreshNoticed();
  return next ? readNotices() : null;
}

const noticesQuery = { queryKey: ["/notifications"], queryFn: readNotices };

export const checkNotices = () => queryClient.prefetchQuery({ ...noticesQuery, staleTime: currentPace().notices });

// A change to a polled booking fetches its notice at once, so this slow timer only catches the rest.
export function useNoticeFeed(isExpecting) {
  useQuery({ ...noticesQuery, refetchInterval: () => isExpecting && currentPace().notices, notifyOnChangeProps: [] });
}
