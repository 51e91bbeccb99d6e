import { Card } from "@/components/card";
import { Column, Row } from "@/components/layout";
import { Heading, Text } from "@/components/text";
import { useText } from "@/locales";
import { dayAndTime, rupees } from "@/locales/format";
import { dotted } from "./texts";

/** What has happened to a driver, a booking or a payment. */
export function HistoryCard({ children }) {
  const t = useText();
  return (
    <Card>
      <Heading>{t("common.history")}</Heading>
      {children}
    </Card>
  );
}

export function HistoryEntry({ title, tone, amount, at, details, children }) {
  return (
    <Column gap={0}>
      <Row>
        <Column grow>
          <Text bold size="small" tone={tone}>
            {title}
          </Text>
        </Column>
        {amount !== undefined && (
          <Text bold size="small">
            {rupees(amount)}
          </Text>
        )}
      </Row>
      <Text size="small" tone="muted">
        {dotted(dayAndTime(at), ...details)}
      </Text>
      {children}
    </Column>
  );
}

export function Remark({ children }) {
  return (
    <Text size="small" tone="secondary">
      {children}
    </Text>
  );
}
