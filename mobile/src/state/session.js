import { replaceEqualDeep } from "@tanstack/react-query";
import { create } from "zustand";

import { sessionVault } from "@/services/session-vault";
import { phoneStorage } from "@/services/storage";

export const SIGNED_OUT = { token: null, user: null };

/** `expired` says that the server ended the last session, not the user. */
export const useSession = create(() => ({ ...SIGNED_OUT, language: null, expired: false }));

export async function setLanguage(language) {
  useSession.setState({ language });
  await phoneStorage.write("language", language);
}

export async function setUser(user) {
  const { token, user: before } = useSession.getState();
  if (before?.id !== user.id || replaceEqualDeep(before, user) === before) return;
  useSession.setState({ user });
  await sessionVault.write({ token, user });
}
