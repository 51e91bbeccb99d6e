import { router } from "expo-router";
import MessageSquareText from "lucide-react-native/icons/message-square-text";
import { List } from "@/components/list";
import { Screen } from "@/components/screen";
import { Stars } from "@/components/stars";
import { Text } from "@/components/text";
import { Tile } from "@/components/tile";
import { useText } from "@/locales";
import { dayAndTime, numberPlate } from "@/locales/format";
import { usePagedList } from "@/state/reads";

export function CommentsScreen() {
  const t = useText();
  const comments = usePagedList("/operator/ratings");
  return (
    <Screen back scroll={false} title={t("profile.links.comments.title")}>
      <List
        query={comments}
        keyOf={({ bookingId }) => bookingId}
        renderItem={({ bookingId, stars, comment, driverName, regNo, riderName, createdAt }) => (
          <Tile
            title={driverName}
            subtitle={numberPlate(regNo)}
            right={<Stars count={stars} />}
            onPress={() => router.push(`/operator/booking/${bookingId}`)}
          >
            <Text>{comment}</Text>
            <Text size="small" tone="muted">
              {`${riderName ?? t("common.roles.rider")} · ${dayAndTime(createdAt)}`}
            </Text>
          </Tile>
        )}
        empty={{
          icon: MessageSquareText,
          title: t("operator.comments.none"),
          message: t("operator.comments.noneHint")
        }}
      />
    </Screen>
  );
}
