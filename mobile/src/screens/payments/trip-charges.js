import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";

import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { useText } from "@/locales";
import { billOf } from "@/state/bill.mjs";
import { useSession } from "@/state/session";
import { BillLines } from "./bill-lines";
import { CapNotice } from "./cap-notice";
import { TollList } from "./toll-list";
import { WaitingClock } from "./waiting-clock";

/** What is being added to the fare, on the rider's and the driver's trip screens. */
export function TripCharges({ booking }) {
  const isDriver = useSession((session) => session.user?.role === "driver");
  if (booking.status === "arrived") return booking.waitPerMin > 0 && <WaitingClock booking={booking} />;
  if (booking.status !== "in_progress") return null;
  return isDriver ? <DriverCharges booking={booking} /> : <RiderCharges booking={booking} />;
}

function FareSoFar({ booking, bill, removable }) {
  const t = useText();
  if (bill.lines.length < 2) return null;
  return (
    <Card>
      <BillLines bill={bill} totalLabel={t("payments.soFar")} />
      <TollList booking={booking} removable={removable} />
    </Card>
  );
}

// While the rider is being asked, the question shows the same lines.
const RiderCharges = ({ booking }) =>
  !booking.fareAwaitingApproval && <FareSoFar booking={booking} bill={billOf(booking)} />;

function DriverCharges({ booking }) {
  const t = useText();
  const bill = billOf(booking);
  return (
    <>
      <CapNotice booking={booking} bill={bill} />
      <FareSoFar booking={booking} bill={bill} removable />
      <Button
        kind="secondary"
        icon={Plus}
        label={t("payments.toll.add")}
        onPress={() => router.push(`/driver/toll/${booking.id}`)}
      />
    </>
  );
}
