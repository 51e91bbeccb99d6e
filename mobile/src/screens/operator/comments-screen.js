import { router } from "expo-router";
import MessageSquareText from "lucide-react-native/icons/message-square-text";
import { List } from "@/components/list";
import { Screen } from "@/components/screen";
import { useIsCramped } from "@/components/screen-size";
import { Stars } from "@/components/stars";
import { Text } from "@/components/text";
import { Tile } from "@/components/tile";
import { useText } from "@/locales";
import { dayAndTime } from "@/locales/format";
import { usePagedList } from "@/state/reads";
import { dotted, plateText } from "./texts";

export function CommentsScreen() {
  const t = useText();
  const isCramped = useIsCramped();
  const comments = usePagedList("/operator/ratings");
  return (
    <Screen back scroll={false} title={t("profile.links.comments.title")}>
      <List
        query={comments}
        keyOf={({ bookingId }) => bookingId}
        renderItem={({ bookingId, stars, comment, driverName, regNo, riderName, createdAt }) => (
          <Tile
            title={driverName}
            subtitle={plateText(regNo)}
            right={!isCramped && <Stars count={stars} />}
            onPress={() => router.push(`/operator/booking/${bookingId}`)}
          >
            {isCramped && <Stars count={stars} />}
            <Text>{comment}</Text>
            <Text size="small" tone="muted">
              {dotted(riderName ?? t("common.roles.rider"), dayAndTime(createdAt))}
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
