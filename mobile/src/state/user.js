import { useOverlaid } from "./queue";
import { useSession } from "./session";

/** The signed-in user, with edits that are still on their way. */
export function useUser() {
  const user = useSession((session) => session.user);
  return useOverlaid("/me", user);
}
