import { indiaDayStart, MINUTE } from "@rules/india-time.mjs";

/** The phone's picker, set to India time whatever the phone's own zone. */
export const pickerProps = ({ value, earliest, latest, onChange }) => ({
  value: new Date(value),
  minimumDate: new Date(indiaDayStart(earliest)),
  maximumDate: new Date(latest),
  timeZoneName: "Asia/Kolkata",
  onValueChange: (event, date) => onChange(Math.floor(date / MINUTE) * MINUTE)
});
