import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { saveFile } from "../save-file";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

test("a file reaches the share sheet byte for byte, in place of an earlier one of its name", async () => {
  await saveFile("payments.csv", "text/csv", Uint8Array.of(1, 2, 3, 4, 5).buffer);
  await saveFile("payments.csv", "text/csv", Uint8Array.of(0xef, 0xbb, 0xbf).buffer);
  const [uri, options] = shareAsync.mock.lastCall;
  expect(options).toEqual({ mimeType: "text/csv" });
  expect([...(await new File(uri).bytes())]).toEqual([0xef, 0xbb, 0xbf]);
});
