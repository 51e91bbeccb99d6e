import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Clock from "lucide-react-native/icons/clock";
import { space } from "@/design/tokens";
import { useText } from "@/locales";
import { clockTime, weekdayAndDate } from "@/locales/format";
import { pickerProps } from "./date-time-picker-props";
import { Column } from "./layout";
import { Tile } from "./tile";

/** Android has no picker for both, so the day and the time each open their own dialog. */
export function DateTimeField(props) {
  const t = useText();
  const open = (mode) => DateTimePickerAndroid.open({ ...pickerProps(props), mode, is24Hour: false });
  return (
    <Column gap={space.close}>
      <Tile
        icon={CalendarDays}
        title={weekdayAndDate(props.value)}
        subtitle={t("common.date")}
        onPress={() => open("date")}
      />
      <Tile icon={Clock} title={clockTime(props.value)} subtitle={t("common.timeOfDay")} onPress={() => open("time")} />
    </Column>
  );
}
