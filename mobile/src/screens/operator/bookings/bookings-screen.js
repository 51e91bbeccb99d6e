import { router } from "expo-router";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import Car from "lucide-react-native/icons/car";
import Flag from "lucide-react-native/icons/flag";
import MousePointerClick from "lucide-react-native/icons/mouse-pointer-click";
import { useState } from "react";
import { Button } from "@/components/button";
import { List } from "@/components/list";
import { Chips } from "@/components/pill";
import { Screen } from "@/components/screen";
import { useIsWide } from "@/components/screen-size";
import { useText } from "@/locales";
import { shortPlace } from "@/locales/format";
import { useBookingLists } from "@/state/operator-bookings";
import { NothingOpen } from "../nothing-open";
import { BookingDetail } from "./booking-detail";
import { BookingRow } from "./booking-row";
import { flagLook } from "./flags";

const EMPTY_ICONS = { unassigned: CalendarCheck, live: Car, flagged: Flag };

export function BookingsScreen() {
  const t = useText();
  const isWide = useIsWide();
  const [view, setView] = useState("unassigned");
  const [openId, setOpenId] = useState(null);
  const lists = useBookingLists(view);
  const open = (id) => (isWide ? setOpenId(id) : router.push(`/operator/booking/${id}`));

  const views = Object.entries(lists).map(([value, list]) => ({
    value,
    label: t(`operator.bookings.views.${value}.label`),
    count: list.data?.total
  }));
  const emergencies = lists.flagged.items.filter(({ flags }) => flags.includes("sos"));
  const detail = openId ? (
    <BookingDetail key={openId} id={openId} onOpen={setOpenId} />
  ) : (
    <NothingOpen list={lists[view]} icon={MousePointerClick} title={t("operator.bookings.choose")} />
  );

  return (
    <Screen
      brand
      wide
      scroll={false}
      title={t("common.tabs.bookings")}
      subtitle={t(`operator.bookings.views.${view}.subtitle`)}
      detail={detail}
    >
      <Chips label={t("common.tabs.bookings")} options={views} value={view} onChange={setView} />
      <List
        key={view}
        query={lists[view]}
        header={
          view !== "flagged" &&
          emergencies.length > 0 &&
          emergencies.map(({ id, pickup }) => (
            <Button
              key={id}
              kind="danger"
              icon={flagLook("sos").icon}
              label={t("operator.bookings.openSos", { pickup: shortPlace(pickup) })}
              onPress={() => open(id)}
            />
          ))
        }
        renderItem={(booking) => (
          <BookingRow
            booking={booking}
            selected={isWide ? booking.id === openId : undefined}
            onPress={() => open(booking.id)}
          />
        )}
        empty={{
          icon: EMPTY_ICONS[view],
          tone: "good",
          title: t(`operator.bookings.views.${view}.empty`),
          message: t(`operator.bookings.views.${view}.emptyHint`)
        }}
      />
    </Screen>
  );
}
