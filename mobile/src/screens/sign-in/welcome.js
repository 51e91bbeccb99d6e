import { StyleSheet } from "react-native";
import { BrandMark } from "@/components/icon";
import { Column } from "@/components/layout";
import { Heading, Text } from "@/components/text";
import { space } from "@/design/tokens";
import { useText } from "@/locales";
import { RoadPicture } from "./road-picture";

export function Welcome() {
  const t = useText();
  return (
    <Column center gap={space.tight} style={styles.middle}>
      <BrandMark size={76} />
      <Heading level={1} size="huge" center>
        {t("common.appName")}
      </Heading>
      <Text center tone="secondary">
        {t("signIn.promise")}
      </Text>
      <RoadPicture />
    </Column>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: "center", paddingTop: space.section }
});
