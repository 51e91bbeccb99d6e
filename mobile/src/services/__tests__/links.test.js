import { openURL } from "expo-linking";
import { Platform } from "react-native";

import { dial, navigateTo } from "../links";

jest.mock("expo-linking", () => ({ openURL: jest.fn() }));

const POINT = { lat: 26.6, lng: 81.36 };

beforeEach(() => openURL.mockReset().mockResolvedValue(true));

test("Navigate opens the phone's own maps app", async () => {
  expect(await navigateTo(POINT)).toBe(true);
  const expected = {
    android: "google.navigation:q=26.6,81.36",
    ios: "https://maps.apple.com/?daddr=26.6,81.36&dirflg=d"
  };
  expect(openURL.mock.calls).toEqual([[expected[Platform.OS]]]);
});

test("a phone with no app for a link says so instead of throwing", async () => {
  openURL.mockRejectedValue(new Error("No activity"));
  expect([await navigateTo(POINT), await dial("112")]).toEqual([false, false]);
});

test("the dialler gets only the number", async () => {
  await dial("+91 98000-00001;#");
  expect(openURL).toHaveBeenCalledWith("tel:+919800000001");
});
