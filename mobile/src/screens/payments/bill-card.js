import { Card } from "@/components/card";
import { BillLines } from "./bill-lines";
import { TollList } from "./toll-list";

/** Why the sum is what it is. A sum that is simply the estimate needs no card. */
export function BillCard({ booking, bill }) {
  if (bill.lines.length < 2) return null;
  return (
    <Card>
      <BillLines bill={bill} />
      <TollList booking={booking} />
    </Card>
  );
}
