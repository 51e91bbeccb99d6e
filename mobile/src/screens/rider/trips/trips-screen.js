import { router, useFocusEffect } from "expo-router";
import Route from "lucide-react-native/icons/route";
import Search from "lucide-react-native/icons/search";
import { useCallback } from "react";
import { List } from "@/components/list";
import { Screen } from "@/components/screen";
import { Heading } from "@/components/text";
import { useText } from "@/locales";
import { useBookings } from "@/state/bookings";
import { TripCard } from "./trip-card";
import { groupTrips } from "./trip-groups";

export function TripsScreen() {
  const t = useText();
  const trips = useBookings();
  const { refetch } = trips;
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  const items = Object.entries(groupTrips(trips.bookings)).flatMap(([group, bookings]) =>
    bookings.length > 0 ? [{ id: group, heading: t(`rider.trips.${group}`) }, ...bookings] : []
  );
  return (
    <Screen brand scroll={false} title={t("common.tabs.trips")}>
      <List
        query={trips}
        items={items}
        renderItem={(item) =>
          item.heading ? <Heading tone="secondary">{item.heading}</Heading> : <TripCard booking={item} />
        }
        empty={{
          icon: Route,
          title: t("rider.trips.none"),
          action: { label: t("rider.trips.book"), icon: Search, onPress: () => router.navigate("/rider/where-to") }
        }}
      />
    </Screen>
  );
}
