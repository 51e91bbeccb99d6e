import { act, fireEvent, render, screen } from "@testing-library/react-native";
import * as Linking from "expo-linking";

import { startPayment } from "@/services/start-payment";
import { actionTypes } from "@/state/actions";
import { useSession } from "@/state/session";
import { reply, scriptServer } from "@/testing/scripted-server";
import { PaymentSheet } from "../payment-sheet";

const CHECKOUT = { kind: "processor", url: "https://processor.invalid/pay/1" };
const PAYMENT = { id: "b1", bookingId: "b1", amount: 460, method: "upi", status: "pending" };

const sheet = (payment) => (
  <PaymentSheet booking={{ id: "b1", status: "completed", canPayOnline: true, payment: { ...PAYMENT, ...payment } }} />
);

let openURL;

beforeEach(() => {
  useSession.setState({ language: "en" });
  openURL = jest.spyOn(Linking, "openURL").mockClear().mockResolvedValue(true);
});

async function payByCard(answer) {
  const server = scriptServer({ "post /payments": answer });
  const ended = jest.fn();
  render(sheet());
  act(() => void startPayment("b1", 460).then(ended));
  await act(async () => fireEvent.press(screen.getByText("Card")));
  return { server, ended };
}

test.each([
  ["paid", { status: "paid" }],
  ["failed", { attempt: "failed" }],
  ["cancelled", { amount: 500 }]
])("startPayment gives %s by the server's word, not by the return from the checkout page", async (result, payment) => {
  const { server, ended } = await payByCard({ ...PAYMENT, checkout: CHECKOUT });
  await screen.findByText("Checking your payment");
  expect(server.sent("post /payments")[0].body).toMatchObject({ bookingId: "b1", method: "card", amount: 460 });
  expect(openURL).toHaveBeenCalledWith(CHECKOUT.url);
  expect(ended).not.toHaveBeenCalled();

  await act(async () => screen.rerender(sheet(payment)));
  expect(ended).toHaveBeenCalledWith(result);
});

test("a processor that is down is named in the sheet, which can then be closed", async () => {
  const { ended } = await payByCard(reply(503, { error: { code: "processor_unavailable" } }));
  await screen.findByText(/Online payment isn't working now/);
  expect(openURL).not.toHaveBeenCalled();
  await act(async () => fireEvent.press(screen.getByLabelText("Close")));
  expect(ended).toHaveBeenCalledWith("cancelled");
});

test("a queued toll that the server already has is not counted twice", () => {
  const action = { payload: { amount: 65, change: 2 } };
  const once = actionTypes.toll.overBooking({ tollTotal: 20, tollChanges: 1 }, action);
  expect(once).toEqual({ tollTotal: 85, tollChanges: 2 });
  expect(actionTypes.toll.overBooking(once, action)).toEqual(once);
});
