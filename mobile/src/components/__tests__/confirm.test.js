import { act, fireEvent, render, renderHook, screen } from "@testing-library/react-native";
import { useSession } from "@/state/session";
import { confirm, ConfirmHost, useConfirm } from "../confirm";

function ask(asker = confirm) {
  let answer;
  act(() => {
    answer = asker({ title: "Waive the fee?", confirmLabel: "Waive" });
  });
  return { answer };
}

beforeEach(() => {
  useSession.setState({ language: "en" });
  render(<ConfirmHost />);
});

test("the named button answers yes", async () => {
  const { answer } = ask();
  fireEvent.press(screen.getByRole("button", { name: "Waive" }));
  expect(await answer).toBe(true);
});

test("going back, or a newer question, answers no", async () => {
  const [first, second] = [ask(), ask()];
  fireEvent.press(screen.getByRole("button", { name: "Go back" }));
  expect(await Promise.all([first.answer, second.answer])).toEqual([false, false]);
});

test("a question goes with the component that asked it, and with no other", async () => {
  const host = screen;
  const [asker, bystander] = [renderHook(useConfirm), renderHook(useConfirm)];
  const { answer } = ask(asker.result.current);
  bystander.unmount();
  expect(host.queryByText("Waive the fee?")).not.toBeNull();
  asker.unmount();
  expect(host.queryByText("Waive the fee?")).toBeNull();
  expect(await answer).toBe(false);
});
