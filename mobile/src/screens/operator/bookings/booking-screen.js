import { router, useLocalSearchParams } from "expo-router";
import { Screen } from "@/components/screen";
import { useText } from "@/locales";
import { BookingDetail } from "./booking-detail";

export function BookingScreen() {
  const t = useText();
  const { id } = useLocalSearchParams();
  return (
    <Screen back title={t("operator.booking.title")}>
      <BookingDetail key={id} id={id} onOpen={(other) => router.setParams({ id: other })} />
    </Screen>
  );
}
