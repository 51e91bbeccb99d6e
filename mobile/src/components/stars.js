import Star from "lucide-react-native/icons/star";
import { StyleSheet } from "react-native";
import { palette, size } from "@/design/tokens";
import { useText } from "@/locales";
import { Icon } from "./icon";
import { Row } from "./layout";
import { Touchable } from "./touchable";

const SCALE = [1, 2, 3, 4, 5];

function OneStar({ lit, size }) {
  return <Icon icon={Star} tone={lit ? "caution" : "muted"} fill={lit ? palette.caution : "none"} size={size} />;
}

export function Stars({ count }) {
  const t = useText();
  return (
    <Row gap={2} role="img" aria-label={t("profile.rate.stars", { count })}>
      {SCALE.map((star) => (
        <OneStar key={star} lit={star <= count} size={16} />
      ))}
    </Row>
  );
}

export function StarChoice({ label, value, onChange }) {
  const t = useText();
  return (
    <Row gap={0} role="radiogroup" aria-label={label} style={styles.choice}>
      {SCALE.map((star) => (
        <Touchable
          key={star}
          role="radio"
          aria-checked={star === value}
          aria-label={t("profile.rate.stars", { count: star })}
          onPress={() => onChange(star)}
          style={styles.target}
        >
          <OneStar lit={star <= value} size={36} />
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  choice: { maxWidth: "100%" },
  target: { flexShrink: 1, width: size.target + 2, height: size.button, alignItems: "center", justifyContent: "center" }
});
