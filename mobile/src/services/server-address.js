import Constants from "expo-constants";

import { failure } from "./failure";

export function serverAddress() {
  const address = Constants.expoConfig?.extra?.apiUrl ?? "";
  if (!__DEV__ && !/^https:\/\//i.test(address)) throw failure("insecure_server");
  return address.replace(/\/+$/, "");
}
