import { getRandomBytes } from "expo-crypto";

// Browsers keep `randomUUID` from plain-HTTP pages, such as the demo opened across a home network.
export const newId = () => Array.from(getRandomBytes(16), (byte) => byte.toString(16).padStart(2, "0")).join("");
