import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { useSession } from "@/state/session";
import { confirm, ConfirmHost } from "../confirm";

function ask() {
  let answer;
  act(() => {
    answer = confirm({ title: "Waive the fee?", confirmLabel: "Waive" });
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
