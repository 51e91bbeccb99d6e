import { useState } from "react";
import { indiaClock, indiaDate, indiaInstant } from "@rules/india-time.mjs";
import { corner, fontFamily, palette, size, space, typeScale } from "@/design/tokens";
import { useText } from "@/locales";
import { Column, Row } from "./layout";
import { Text } from "./text";

/** The browser's own date and time inputs. They know no zone, so what they show is read as India time. */
export function DateTimeField({ value, earliest, latest, onChange }) {
  const t = useText();
  const [date, time] = [indiaDate(value), indiaClock(value).format("HH:mm")];
  const change = (day, clock) => onChange(indiaInstant(day, ...clock.split(":").map(Number)));
  return (
    <Row wrap>
      <Input
        type="date"
        label={t("common.date")}
        value={date}
        min={indiaDate(earliest)}
        max={indiaDate(latest)}
        onWhole={(day) => change(day, time)}
      />
      <Input type="time" label={t("common.timeOfDay")} value={time} onWhole={(clock) => change(date, clock)} />
    </Row>
  );
}

// A half-typed value is empty or has a two-digit year; it stays in the input until it is whole.
function Input({ label, value, onWhole, ...input }) {
  const [typed, setTyped] = useState(null);
  function type({ target }) {
    const isWhole = /^(2\d{3}-|\d\d:)/.test(target.value);
    setTyped(isWhole ? null : target.value);
    if (isWhole) onWhole(target.value);
  }
  return (
    <Column gap={space.tight} style={share}>
      <Text size="small" tone="secondary">
        {label}
      </Text>
      <input
        {...input}
        aria-label={label}
        value={typed ?? value}
        onChange={type}
        onBlur={() => setTyped(null)}
        style={look}
      />
    </Column>
  );
}

const share = { flexGrow: 1, flexBasis: 136 };

const look = {
  boxSizing: "border-box",
  width: "100%",
  height: size.target + 4,
  padding: `3px ${space.close}px 0`,
  border: `1px solid ${palette.outline}`,
  borderRadius: corner.tile,
  background: palette.tile,
  color: palette.primary,
  colorScheme: "dark",
  fontFamily: fontFamily.regular,
  fontSize: typeScale.body.fontSize
};
