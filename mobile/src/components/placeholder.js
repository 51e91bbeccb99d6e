import CloudOff from "lucide-react-native/icons/cloud-off";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import { ActivityIndicator, StyleSheet } from "react-native";
import { palette, space } from "@/design/tokens";
import { errorText, useText } from "@/locales";
import { Button } from "./button";
import { IconDisc } from "./icon";
import { Column } from "./layout";
import { Text } from "./text";

/** Fills the room that content would take: an icon, what is the matter, and what to do next. */
export function Placeholder({ icon, tone, title, message, action }) {
  return (
    <Column center style={styles.middle}>
      <IconDisc icon={icon} tone={tone} size={72} />
      <Text center size="title">
        {title}
      </Text>
      {Boolean(message) && (
        <Text center tone="secondary">
          {message}
        </Text>
      )}
      {action && <Button kind="secondary" {...action} style={styles.action} />}
    </Column>
  );
}

function Loading() {
  const t = useText();
  return (
    <Column center style={styles.middle}>
      <ActivityIndicator size="large" color={palette.accent} aria-label={t("common.loading")} />
      <Text aria-hidden tone="muted">
        {t("common.loading")}
      </Text>
    </Column>
  );
}

/** What stands in for a query's data until it has some: a spinner, or the failure with a way to try again. */
export function Awaiting({ query }) {
  const t = useText();
  if (!query.error) return <Loading />;
  return (
    <Placeholder
      icon={CloudOff}
      tone="caution"
      title={t("common.couldNotLoad")}
      message={errorText(query.error)}
      action={{ label: t("common.tryAgain"), icon: RotateCw, onPress: () => query.refetch() }}
    />
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: "center", paddingVertical: space.section },
  action: { paddingHorizontal: space.section, marginTop: space.tight }
});
