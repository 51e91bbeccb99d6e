import { Column } from "@/components/layout";
import { ZoomablePhoto } from "@/components/photo";
import { Awaiting } from "@/components/placeholder";
import { space } from "@/design/tokens";
import { translate, useText } from "@/locales";
import { clockTime, rupees } from "@/locales/format";
import { HistoryCard, HistoryEntry, Remark } from "../history";
import { dotted } from "../texts";
import { readWorkReport } from "./work-report";

const PROOF_SIZE = { width: 96, height: 72 };

function titleOf(kind, cancelCause) {
  const key = kind === "cancelled" ? `operator.causes.${cancelCause}` : `operator.events.${kind}`;
  return translate(key, { defaults: [{ scope: `common.status.${kind}` }, { message: kind }] });
}

export function BookingHistory({ history, cancelCause }) {
  const t = useText();
  return (
    <HistoryCard>
      {!history.data && <Awaiting query={history} />}
      {history.data?.items.map(({ id, kind, actorName, actorRole, reason, createdAt }) => (
        <HistoryEntry
          key={id}
          title={titleOf(kind, cancelCause)}
          tone={kind === "sos" ? "danger" : "primary"}
          at={createdAt}
          details={[actorRole && t(`common.roles.${actorRole}`), actorName]}
        >
          {Boolean(reason) && (kind === "reported" ? <WorkReport text={reason} /> : <Remark>{reason}</Remark>)}
        </HistoryEntry>
      ))}
    </HistoryCard>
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
            {dotted(clockTime(at), named("steps", type), amount && rupees(amount), method && named("methods", method))}
          </Remark>
          {photoUrl && <ZoomablePhoto url={photoUrl} label={named("steps", type)} style={PROOF_SIZE} />}
        </Column>
      ))}
    </Column>
  );
}
