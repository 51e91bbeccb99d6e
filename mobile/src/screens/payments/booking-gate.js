import ReceiptIndianRupee from "lucide-react-native/icons/receipt-indian-rupee";

import { Awaiting, Placeholder } from "@/components/placeholder";
import { goBack, Screen } from "@/components/screen";
import { useText } from "@/locales";
import { useRouteBooking } from "@/screens/use-route-booking";

/** Shows `children(booking)` for the route's booking once it is loaded and `applies`; otherwise says `instead`. */
export function BookingGate({ title, applies = Boolean, instead, children }) {
  const t = useText();
  const { booking, ...read } = useRouteBooking();
  if (booking && applies(booking)) return children(booking);
  return (
    <Screen back title={title}>
      {booking ? (
        <Placeholder
          icon={ReceiptIndianRupee}
          title={instead}
          action={{ label: t("common.goBack"), onPress: goBack }}
        />
      ) : (
        <Awaiting query={read} />
      )}
    </Screen>
  );
}
