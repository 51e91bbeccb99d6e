import { useLocalSearchParams } from "expo-router";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Route from "lucide-react-native/icons/route";
import { useState } from "react";
import { TEXT_LIMITS } from "@rules/text-limits.mjs";
import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { Field } from "@/components/field";
import { Column } from "@/components/layout";
import { Awaiting, Placeholder } from "@/components/placeholder";
import { Screen } from "@/components/screen";
import { StarChoice } from "@/components/stars";
import { Text } from "@/components/text";
import { Tile } from "@/components/tile";
import { TripEnds } from "@/components/trip-ends";
import { space } from "@/design/tokens";
import { useText } from "@/locales";
import { useBooking } from "@/state/bookings";
import { showMessage } from "@/state/notify";
import { rateTrip } from "@/state/profile";
import { useWrite } from "@/state/reads";
import { leaveForHome } from "./navigation";

export function RateScreen() {
  const t = useText();
  const { booking, ...query } = useBooking(useLocalSearchParams().id);
  if (booking?.status === "completed" && !booking.stars) return <RatingForm booking={booking} />;

  const outcome = booking?.stars
    ? { icon: CircleCheck, tone: "good", title: t("profile.rate.thanks") }
    : { icon: Route, title: t("profile.rate.notFinished") };
  return (
    <Screen title={t("profile.rate.title")} footer={<Button label={t("common.goHome")} onPress={leaveForHome} />}>
      {booking ? <Placeholder {...outcome} /> : <Awaiting query={query} />}
    </Screen>
  );
}

function RatingForm({ booking }) {
  const t = useText();
  const [stars, setStars] = useState(0);
  const [comment, setComment] = useState("");
  const sending = useWrite(async () => {
    if (!(await rateTrip(booking.id, stars, comment))) return;
    showMessage(t("profile.rate.thanks"));
    leaveForHome();
  });
  const name = booking.driver?.name;
  const question = name ? t("profile.rate.question", { name }) : t("profile.rate.title");

  return (
    <Screen
      title={t("profile.rate.title")}
      right={<Button kind="quiet" label={t("profile.rate.skip")} onPress={leaveForHome} />}
      footer={<Button label={t("profile.rate.send")} disabled={!stars} onPress={() => sending.run()} />}
    >
      <Tile>
        <TripEnds brief pickup={booking.pickup} drop={booking.drop} />
      </Tile>
      <Card>
        <Column center gap={space.tight}>
          <Text center size="title">
            {question}
          </Text>
          <StarChoice label={question} value={stars} onChange={setStars} />
          <Text bold tone={stars ? "caution" : "muted"}>
            {stars ? t("profile.rate.words")[stars - 1] : t("profile.rate.tapAStar")}
          </Text>
        </Column>
      </Card>
      <Field
        multiline
        label={t("profile.rate.comment")}
        hint={t("profile.rate.commentHint", { length: comment.length, most: TEXT_LIMITS.note })}
        value={comment}
        onChangeText={setComment}
        maxLength={TEXT_LIMITS.note}
      />
    </Screen>
  );
}
