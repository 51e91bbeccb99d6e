import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";

import { useText } from "@/locales";
import { IconButton } from "./button";
import { Column, Row } from "./layout";
import { Text } from "./text";

/** Steps through days, weeks or months. `back` counts from the present one, beyond which it does not go. */
export function PeriodStepper({ label, back, onChange }) {
  const t = useText();
  return (
    <Row>
      <IconButton icon={ChevronLeft} label={t("payments.earlier")} onPress={() => onChange(back + 1)} />
      <Column grow>
        <Text bold center aria-live="polite">
          {label}
        </Text>
      </Column>
      <IconButton
        icon={ChevronRight}
        label={t("payments.later")}
        disabled={back === 0}
        onPress={() => onChange(back - 1)}
      />
    </Row>
  );
}
