import path from "node:path";
import { act, configure, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import * as Linking from "expo-linking";
import { ExpoRoot } from "expo-router";
import { getMockContext } from "expo-router/testing-library";
import { queryClient, refresh } from "@/state/query-client";
import { startRealServer } from "@/testing/real-server";

jest.mock("expo-font", () => ({ ...jest.requireActual("expo-font"), useFonts: () => [true, null] }));

// With a cold cache, the whole app is compiled while the test runs.
jest.setTimeout(480_000);
configure({ asyncUtilTimeout: 60_000 });

let server;

beforeAll(async () => {
  server = await startRealServer();
});

afterAll(async () => {
  queryClient.clear();
  await server.stop();
});

const press = async (name, role = "button") => {
  fireEvent.press(await screen.findByRole(role, { name }));
};
const type = async (label, text) => {
  fireEvent.changeText(await screen.findByLabelText(label), text);
};

// The app would see the step at its next poll; this spares the test the wait.
async function driverDoes(route, body) {
  const answer = await act(() => server.driver("post", route, body));
  await act(() => refresh("/bookings"));
  return answer;
}

test("a new rider signs in, books at the fare shown, rides and pays cash", async () => {
  const openURL = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  process.env.EXPO_ROUTER_IMPORT_MODE = "sync";
  render(<ExpoRoot context={getMockContext(path.resolve(__dirname, "../../../../app"))} location="/" />);

  await press("English");
  await type("Mobile number", "98765 43210");
  await press("Send code");
  await type("6-digit code", "123456");
  await type("Your name (optional)", "Sunita Devi");
  await press(/^Rider/);
  await screen.findByText("Namaste, Sunita");

  await press("Where to?");
  await type("Village, town or PIN code", "लखनऊ");
  fireEvent.press((await screen.findAllByText("Lucknow"))[0]);
  await screen.findByRole("button", { name: /^Pickup: Near / });
  await press(/^Sedan/, "radio");
  await press("Continue with Sedan");
  const book = await screen.findByRole("button", { name: /^Book for ₹/, disabled: false });
  const fareShown = Number(book.props.accessibilityLabel.replace(/\D/g, ""));
  fireEvent.press(book);
  await screen.findByRole("heading", { name: "Finding a driver" });

  const [offer] = (await act(() => server.driver("get", "/offers"))).items;
  expect(offer.fareEstimate).toBe(fareShown);
  const { id } = await driverDoes(`/offers/${offer.id}/accept`, {});
  await screen.findByText("Test Driver");
  await press("Call");
  expect(openURL).toHaveBeenCalledWith(expect.stringMatching(/^tel:\+91\d{10}$/));

  await driverDoes(`/bookings/${id}/arrive`, {});
  await screen.findByRole("heading", { name: "Your car is here" });
  await driverDoes(`/bookings/${id}/start`, { startCode: screen.getByTestId("start-code").props.children });
  await waitFor(() => expect(screen.queryByTestId("start-code")).toBeNull());

  const { payment } = await driverDoes(`/bookings/${id}/end`, {});
  expect(payment.amount).toBe(fareShown);
  await driverDoes(`/payments/${payment.id}/confirm`, { method: "cash", amount: payment.amount });
  expect(await screen.findAllByText(/Receipt/)).not.toHaveLength(0);
});
