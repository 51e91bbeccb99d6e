import CalendarClock from "lucide-react-native/icons/calendar-clock";
import { useState } from "react";
import { isNight, SECOND } from "@rules/india-time.mjs";
import { FURTHEST_SCHEDULE } from "@rules/schedule.mjs";
import { AmountLine } from "@/components/amount-line";
import { Button } from "@/components/button";
import { DateTimeField } from "@/components/date-time-field";
import { Dialog } from "@/components/dialog";
import { Notice } from "@/components/notice";
import { Chips } from "@/components/pill";
import { useText } from "@/locales";
import { timeInWords } from "@/locales/format";
import { useServerNow } from "@/state/use-server-now";
import { pickedTimeProblem, quickTimes } from "./pickup-times";

/** Picks a pickup time, reads it back in words, and shows `fareAt(time)` before it is chosen. */
export function TimeDialog({ initial, vehicleClass, fareAt, busy, problem, onChoose, onClose }) {
  const t = useText();
  const now = useServerNow(5 * SECOND);
  const quick = quickTimes(now);
  const [time, setTime] = useState(initial ?? quick.inAnHour);
  const timeProblem = pickedTimeProblem(time, now);
  const vehicle = t(`common.vehicle.${vehicleClass}`);
  return (
    <Dialog
      title={t("rider.time.when")}
      onClose={onClose}
      actions={
        <>
          {fareAt && !timeProblem && (
            <AmountLine
              label={t(isNight(time) ? "rider.time.nightFare" : "rider.time.fare", { vehicle })}
              amount={fareAt(time)}
            />
          )}
          <Button
            label={t("rider.time.set")}
            busy={busy}
            disabled={Boolean(timeProblem)}
            onPress={() => onChoose(time)}
          />
          <Button kind="secondary" label={t("common.goBack")} onPress={onClose} />
        </>
      }
    >
      <Chips
        wrap
        label={t("rider.time.quick")}
        value={Object.keys(quick).find((name) => quick[name] === time)}
        onChange={(name) => setTime(quick[name])}
        options={Object.keys(quick).map((name) => ({ value: name, label: t(`rider.time.${name}`) }))}
      />
      <DateTimeField value={time} earliest={now} latest={now + FURTHEST_SCHEDULE} onChange={setTime} />
      {timeProblem ? (
        <Notice tone="danger" title={t(`errors.${timeProblem}`)} message={timeInWords(time)} />
      ) : (
        <Notice tone="violet" icon={CalendarClock} title={timeInWords(time)} message={t("rider.time.indiaTime")} />
      )}
      {Boolean(problem) && <Notice tone="danger" message={problem} />}
    </Dialog>
  );
}
