import { Card } from "@/components/card";
import { Divider } from "@/components/layout";
import { TripEnds } from "@/components/trip-ends";
import { dayAndTime } from "@/locales/format";
import { BillLines } from "./bill-lines";
import { TollList } from "./toll-list";

/** Why the sum is what it is, and which trip it is for. */
export function BillCard({ booking, bill }) {
  const { pickup, drop, endedAt } = booking;
  return (
    <Card>
      <BillLines bill={bill} />
      <TollList booking={booking} />
      <Divider />
      <TripEnds pickup={pickup} drop={drop} dropNote={endedAt && dayAndTime(endedAt)} />
    </Card>
  );
}
