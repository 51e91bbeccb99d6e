import Phone from "lucide-react-native/icons/phone";
import { Button } from "@/components/button";
import { call } from "@/components/call-button";
import { Row } from "@/components/layout";
import { useText } from "@/locales";
import { CancelButton, canCancel } from "./cancel-button";

export function CancelOrCall({ booking }) {
  const t = useText();
  const phone = booking.driver?.phone;
  return (
    <Row even>
      {canCancel(booking) && <CancelButton booking={booking} />}
      {Boolean(phone) && <Button icon={Phone} label={t("common.call")} onPress={() => call(phone)} />}
    </Row>
  );
}
