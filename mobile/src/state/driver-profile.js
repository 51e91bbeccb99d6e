import { useEffect } from "react";
import { instantOf, MINUTE } from "@rules/india-time.mjs";
import { keepCopy, useKept } from "./kept";
import { usePendingActions } from "./queue";
import { useRead } from "./reads";
import { useSession } from "./session";
import { useServerNow } from "./use-server-now";

const ON_DUTY_POLL_MS = 30_000;
const NEVER_APPLIED = "neverApplied";

// Often while the driver is waiting on an operator, and seldom on duty, which the server can end by itself.
function pollFor(profile) {
  if (!profile) return false;
  if (profile.status !== "approved" || profile.review === "waiting") return true;
  return Boolean(profile.online) && ON_DUTY_POLL_MS;
}

export function standingOf({ status, papersLapseAt }, now) {
  return status === "approved" && now >= (instantOf(papersLapseAt) ?? Infinity) ? "expired" : status;
}

/**
 * The signed-in driver's profile. `standing` is its status, "expired", "none" before any application, or undefined
 * until it is known. `unsent` is the queued application, with its `refusal` if the server turned it down.
 */
export function useDriverProfile() {
  const id = useSession((session) => session.user?.id);
  const { data: profile, error, refetch } = useRead(`/drivers/${id}`, { keep: true, poll: pollFor });
  const [unsent] = usePendingActions("documents");
  const now = useServerNow(MINUTE);
  // Remembered, so that the form also opens with no signal.
  const [neverApplied] = useKept(NEVER_APPLIED, false);
  const isMissing = error?.code === "not_found";
  useEffect(() => {
    if (isMissing) keepCopy(NEVER_APPLIED, true);
  }, [isMissing]);

  const standing = profile ? standingOf(profile, now) : isMissing || neverApplied ? "none" : undefined;
  return { profile, standing, canWork: standing === "approved", unsent, now, error, refetch };
}
