import DateTimePicker from "@react-native-community/datetimepicker";
import { useLanguage } from "@/locales";
import { pickerProps } from "./date-time-picker-props";

/** Picks a day and a time in India, as milliseconds. This is iOS's inline picker; Android and the web have twins. */
export function DateTimeField(props) {
  return (
    <DateTimePicker
      {...pickerProps(props)}
      mode="datetime"
      display="spinner"
      themeVariant="dark"
      locale={`${useLanguage()}-IN`}
    />
  );
}
