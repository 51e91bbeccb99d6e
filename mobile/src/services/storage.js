import AsyncStorage from "@react-native-async-storage/async-storage";

import { failure } from "./failure";

// Part of every key, so that a release never misreads or overwrites what a later format stored.
const FORMAT = "v1";

/** JSON values on the phone, under the keys `v1.<scope>.<name>`. */
export function storageFor(scope) {
  const prefix = `${FORMAT}.${scope}.`;
  const ownKeys = async () => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  return {
    read: async (name) => JSON.parse((await AsyncStorage.getItem(prefix + name)) ?? "null"),
    async readAll() {
      const entries = await AsyncStorage.multiGet(await ownKeys());
      return Object.fromEntries(entries.map(([key, text]) => [key.slice(prefix.length), JSON.parse(text)]));
    },
    async write(name, value) {
      try {
        if (value === undefined) await AsyncStorage.removeItem(prefix + name);
        else await AsyncStorage.setItem(prefix + name, JSON.stringify(value));
      } catch {
        throw failure("storage_failed");
      }
    },
    clear: async () => AsyncStorage.multiRemove(await ownKeys())
  };
}

export const phoneStorage = storageFor("phone");
