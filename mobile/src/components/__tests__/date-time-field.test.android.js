import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { useSession } from "@/state/session";
import { DateTimeField } from "../date-time-field";

const NOW = Date.parse("2027-03-10T10:00:00+05:30");

test.each([
  ["date", "Wed 10 Mar"],
  ["time", "10:00 am"]
])("the %s opens in a dialog of its own, once, in India time", (mode, shown) => {
  useSession.setState({ language: "en" });
  DateTimePickerAndroid.open.mockClear();
  const onChange = jest.fn();
  render(<DateTimeField value={NOW} earliest={NOW} latest={NOW} onChange={onChange} />);
  fireEvent.press(screen.getByText(shown));
  expect(DateTimePickerAndroid.open.mock.calls).toEqual([
    [expect.objectContaining({ mode, timeZoneName: "Asia/Kolkata" })]
  ]);

  DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, new Date("2027-03-11T04:30:17+05:30"));
  expect(onChange).toHaveBeenCalledWith(Date.parse("2027-03-11T04:30:00+05:30"));
});
