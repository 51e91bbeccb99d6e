import * as SecureStore from "expo-secure-store";

const KEY = "v1.session";
// A driver's phone keeps working while it is locked, and a backup must not carry the token to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const sessionVault = {
  read: async () => JSON.parse((await SecureStore.getItemAsync(KEY, OPTIONS)) ?? "null"),
  write: (session) => SecureStore.setItemAsync(KEY, JSON.stringify(session), OPTIONS),
  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS)
};
