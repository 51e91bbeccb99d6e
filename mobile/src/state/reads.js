import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useMemo, useRef, useState } from "react";

import { MINUTE } from "@rules/india-time.mjs";
import { api } from "@/services/api";
import { showError } from "./notify";
import { getKeptRead, keepRead, pollMs, refresh } from "./query-client";
import { useOverlaid } from "./queue";
import { useSession } from "./session";

const useSignedIn = () => useSession((session) => Boolean(session.token));

function intervalOf(poll, data) {
  const wanted = typeof poll === "function" ? poll(data) : poll;
  return wanted === true ? pollMs() : (wanted ?? false);
}

export function useRead(path, { params, keep = false, poll, enabled = true, staleMs, isPublic = false } = {}) {
  const keptName = params ? `${path}?${JSON.stringify(params)}` : path;
  const signedIn = useSignedIn();
  const { data, error, isLoading, refetch } = useQuery({
    queryKey: params ? [path, params] : [path],
    async queryFn({ signal }) {
      const fresh = await api.get(path, params);
      if (keep && !signal.aborted) keepRead(keptName, fresh);
      return fresh;
    },
    enabled: Boolean(enabled) && (signedIn || isPublic),
    initialData: () => (keep ? getKeptRead(keptName) : undefined),
    initialDataUpdatedAt: 1,
    refetchInterval: (query) => intervalOf(poll, query.state.data),
    ...(staleMs !== undefined && { staleTime: staleMs })
  });
  return { data: useOverlaid(path, data), error, isLoading, refetch };
}

export function usePagedList(path, { params, poll, enabled = true } = {}) {
  const signedIn = useSignedIn();
  const { data, error, isLoading, refetch, hasNextPage, fetchNextPage, isFetchingNextPage } = useInfiniteQuery({
    queryKey: [path, params, "pages"],
    queryFn: ({ pageParam }) => api.get(path, { ...params, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.next ?? null,
    enabled: Boolean(enabled) && signedIn,
    refetchInterval: (query) => intervalOf(poll, query.state.data?.pages[0])
  });
  return {
    data: data?.pages[0],
    items: useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data]),
    error,
    isLoading,
    refetch,
    hasMore: hasNextPage,
    loadMore: () => fetchNextPage({ cancelRefetch: false }),
    isLoadingMore: isFetchingNextPage
  };
}

/** A write that is worthless late: it goes at once or fails in view. `run` gives `undefined` when it failed. */
export function useWrite(write, { refreshes = [], quiet = false } = {}) {
  const [{ busy, error }, setState] = useState({ busy: false, error: null });
  const running = useRef(false);

  async function run(...args) {
    if (running.current) return undefined;
    running.current = true;
    setState({ busy: true, error: null });
    try {
      const answer = await write(...args);
      setState({ busy: false, error: null });
      return answer || true;
    } catch (failure) {
      setState({ busy: false, error: failure });
      if (!quiet) showError(failure);
      return undefined;
    } finally {
      running.current = false;
      // A refusal often means that the screen was out of date, and a lost answer may hide a change.
      refresh(...refreshes);
    }
  }

  return { run, busy, error, reset: () => setState((state) => ({ ...state, error: null })) };
}

export const useFares = () => useRead("/fares", { keep: true, staleMs: MINUTE });

export const useServerInfo = () => useRead("/health", { keep: true, staleMs: 10 * MINUTE, isPublic: true });

export const useSavedPlaces = () => useRead("/me/places", { keep: true, staleMs: 10 * MINUTE });
