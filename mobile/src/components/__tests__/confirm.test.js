import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { useSession } from "@/state/session";
import { confirm, ConfirmHost } from "../confirm";

function ask(question) {
  let answer;
  act(() => {
    answer = confirm({ title: "Waive the fee?", confirmLabel: "Waive", ...question });
  });
  return { answer };
}

beforeEach(() => {
  useSession.setState({ language: "en" });
  render(<ConfirmHost />);
});

test("a required reason must be written before the question can be confirmed", async () => {
  const { answer } = ask({ reasonLabel: "Reason" });
  fireEvent.changeText(screen.getByLabelText("Reason"), "  ");
  fireEvent.press(screen.getByRole("button", { name: "Waive" }));
  expect(screen.getByText("Please write the reason.")).toBeTruthy();

  fireEvent.changeText(screen.getByLabelText("Reason"), " Flooded road ");
  fireEvent.press(screen.getByRole("button", { name: "Waive" }));
  expect(await answer).toBe("Flooded road");
});

test("going back, or a newer question, answers no", async () => {
  const [first, second] = [ask(), ask()];
  fireEvent.press(screen.getByRole("button", { name: "Go back" }));
  expect(await Promise.all([first.answer, second.answer])).toEqual([false, false]);
});
