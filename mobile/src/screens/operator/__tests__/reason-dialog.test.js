import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { useSession } from "@/state/session";
import { ReasonDialog } from "../reason-dialog";

test("a reason must be written before the question can be confirmed", async () => {
  useSession.setState({ language: "en" });
  const [onSubmit, onClose] = [jest.fn(async () => true), jest.fn()];
  render(<ReasonDialog title="Waive the fee?" confirmLabel="Waive" write={{}} onSubmit={onSubmit} onClose={onClose} />);
  async function submit(reason) {
    fireEvent.changeText(screen.getByLabelText("Reason"), reason);
    await act(async () => fireEvent.press(screen.getByRole("button", { name: "Waive" })));
  }

  await submit("  ");
  expect(screen.getByText("Please write the reason.")).toBeTruthy();
  await submit(" Flooded road ");
  expect(onSubmit.mock.calls).toEqual([["Flooded road"]]);
  expect(onClose).toHaveBeenCalledTimes(1);
});
