import { Redirect, Stack } from "expo-router";
import { palette } from "@/design/tokens";
import { useSession } from "@/state/session";

export const stackOptions = { headerShown: false, contentStyle: { backgroundColor: palette.page } };

/** The one part of the app that this session may be in. */
function useHomePath() {
  return useSession(({ token, user }) => {
    if (!token || !user) return "/sign-in";
    if (user.deletionRequestedAt) return "/keep-account";
    return user.role ? `/${user.role}` : "/sign-in";
  });
}

export function GoHome() {
  return <Redirect href={useHomePath()} />;
}

/** Shows its children only to a session whose home is `path`, and sends any other to its own. */
export function OnlyAt({ path, children }) {
  return useHomePath() === path ? children : <GoHome />;
}

export function RoleStack({ role }) {
  return (
    <OnlyAt path={`/${role}`}>
      <Stack screenOptions={stackOptions} />
    </OnlyAt>
  );
}
