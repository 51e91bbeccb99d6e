import { useMemo } from "react";

import { overlaidRead } from "./overlays";
import { usePendingActions } from "./queue";
import { useSession } from "./session";

/** The signed-in user, with edits that are still on their way. */
export function useUser() {
  const user = useSession((session) => session.user);
  const actions = usePendingActions();
  return useMemo(() => user && overlaidRead(user, actions, "/me"), [user, actions]);
}
