import ReceiptIndianRupee from "lucide-react-native/icons/receipt-indian-rupee";
import { View } from "react-native";

import { fareLines, finalFare } from "@rules/final-fare.mjs";
import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { Row } from "@/components/layout";
import { Notice } from "@/components/notice";
import { useRevealed } from "@/components/scroller";
import { Text } from "@/components/text";
import { useText } from "@/locales";
import { rupees } from "@/locales/format";
import { answerFare } from "@/state/payments";
import { useWrite } from "@/state/reads";
import { BillLines } from "./bill-lines";
import { TollList } from "./toll-list";

/** Asks the rider about a fare of over 120% of the estimate. */
export function FareApproval({ booking }) {
  const t = useText();
  const { fareAwaitingApproval: full, fareEstimate, tollTotal = 0 } = booking;
  const answering = useWrite((approved) => answerFare(booking, approved, full));
  const view = useRevealed(full > 0);
  if (!full) return null;
  if (booking.fareAnswered >= full) return <Notice message={t("payments.approval.sending")} />;

  // Taken from the server's sum, not from this phone's clock, so that the lines add up to what is approved.
  const trip = { ...booking, waitingCharge: full - fareEstimate - tollTotal };
  const lines = fareLines({ ...trip, fareApproved: full });
  const { payable } = finalFare(trip);
  return (
    <View ref={view}>
      <Card highlight="caution" icon={ReceiptIndianRupee} tone="caution" title={t("payments.approval.title")}>
        <BillLines bill={{ lines, due: full }} totalLabel={t("payments.approval.newFare")} />
        <Text size="small" tone="secondary">
          {t("payments.approval.otherwise", { payable: rupees(payable) })}
        </Text>
        <Row even>
          <Button kind="secondary" label={t("payments.approval.decline")} onPress={() => answering.run(false)} />
          <Button label={t("payments.approval.approve")} onPress={() => answering.run(true)} />
        </Row>
        <TollList booking={booking} />
      </Card>
    </View>
  );
}
