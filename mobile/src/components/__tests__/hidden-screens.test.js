import { act, screen } from "@testing-library/react-native";
import { router, Stack } from "expo-router";
import { renderRouter } from "expo-router/testing-library";
import { BackHandler, Text } from "react-native";
import { create } from "zustand";
import { useScreenBack } from "../screen-back";
import { StillWhenHidden } from "../still-when-hidden";

const hidden = { includeHiddenElements: true };

const showFirstOfTwo = (First) => renderRouter({ _layout: () => <Stack />, index: First, second: () => null });

/** Gives a function that presses Android's back button: the newest listener hears it first, and may keep it. */
function fakeBackButton() {
  const listeners = new Set();
  jest.spyOn(BackHandler, "addEventListener").mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return () => act(() => void [...listeners].reverse().some((listener) => listener()));
}

afterEach(() => jest.restoreAllMocks());

test("Android's back button reaches a screen only while it is in front", () => {
  const pressBack = fakeBackButton();
  const onBack = jest.fn();
  const useHasStep = create(() => false);
  showFirstOfTwo(function First() {
    useScreenBack(useHasStep() ? onBack : null);
    return null;
  });
  act(() => useHasStep.setState(true));

  act(() => router.push("/second"));
  pressBack();
  expect(onBack).not.toHaveBeenCalled();
  expect(screen).toHavePathname("/");

  pressBack();
  expect(onBack).toHaveBeenCalledTimes(1);
});

test("a hidden screen stays as it was, and catches up when it is back in front", () => {
  const useWord = create(() => "old");
  showFirstOfTwo(function First() {
    return (
      <StillWhenHidden>
        <Text>{useWord()}</Text>
      </StillWhenHidden>
    );
  });
  act(() => router.push("/second"));
  act(() => useWord.setState("new"));
  expect(screen.getByText("old", hidden)).toBeTruthy();

  act(() => router.back());
  expect(screen.getByText("new")).toBeTruthy();
});
