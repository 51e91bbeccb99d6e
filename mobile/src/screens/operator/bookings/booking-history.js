import { Card } from "@/components/card";
import { Column } from "@/components/layout";
import { ZoomablePhoto } from "@/components/photo";
import { Awaiting } from "@/components/placeholder";
import { Heading, Text } from "@/components/text";
import { space } from "@/design/tokens";
import { translate, useText } from "@/locales";
import { clockTime, dayAndTime, rupees } from "@/locales/format";
import { readWorkReport } from "./work-report";

const PROOF_SIZE = { width: 96, height: 72 };

function titleOf(kind, cancelCause) {
  const key = kind === "cancelled" ? `operator.causes.${cancelCause}` : `operator.events.${kind}`;
  return translate(key, { defaults: [{ scope: `common.status.${kind}` }, { message: kind }] });
}

export function BookingHistory({ history, cancelCause }) {
  const t = useText();
  return (
    <Card>
      <Heading>{t("operator.booking.history")}</Heading>
      {!history.data && <Awaiting query={history} />}
      {history.data?.items.map(({ id, kind, actorName, actorRole, reason, createdAt }) => (
        <Column key={id} gap={0}>
          <Text bold size="small" tone={kind === "sos" ? "danger" : "primary"}>
            {titleOf(kind, cancelCause)}
          </Text>
          <Text size="small" tone="muted">
            {[dayAndTime(createdAt), actorRole && t(`operator.roles.${actorRole}`), actorName]
              .filter(Boolean)
              .join(" · ")}
          </Text>
          {Boolean(reason) && (kind === "reported" ? <WorkReport text={reason} /> : <Remark>{reason}</Remark>)}
        </Column>
      ))}
    </Card>
  );
}

function Remark({ children }) {
  return (
    <Text size="small" tone="secondary">
      {children}
    </Text>
  );
}

/** What a driver did without signal, and why the booking could not take it. */
function WorkReport({ text }) {
  const t = useText();
  const { cause, steps } = readWorkReport(text);
  const named = (scope, name) => t(`operator.report.${scope}.${name}`, { defaultValue: name });
  return (
    <Column gap={space.tight}>
      <Remark>{/^\w+$/.test(cause) ? named("causes", cause) : cause}</Remark>
      {steps.map(({ type, at, amount, method, photoUrl }, position) => (
        <Column key={position} gap={space.tight}>
          <Remark>
            {[clockTime(at), named("steps", type), amount && rupees(amount), method && named("methods", method)]
              .filter(Boolean)
              .join(" · ")}
          </Remark>
          {photoUrl && <ZoomablePhoto url={photoUrl} label={named("steps", type)} style={PROOF_SIZE} />}
        </Column>
      ))}
    </Column>
  );
}
