import Trash from "lucide-react-native/icons/trash";
import { StyleSheet } from "react-native";

import { IconButton } from "@/components/button";
import { Caption } from "@/components/caption";
import { useConfirm } from "@/components/confirm";
import { ZoomablePhoto } from "@/components/photo";
import { corner, size } from "@/design/tokens";
import { useText } from "@/locales";
import { rupees } from "@/locales/format";
import { removeToll, useTolls } from "@/state/payments";
import { useWrite } from "@/state/reads";

/** Each toll with its proof, which opens full size. */
export function TollList({ booking, removable }) {
  const t = useText();
  const confirm = useConfirm();
  const removing = useWrite(async (toll) => {
    const title = t("payments.toll.removeTitle", { amount: rupees(toll.amount) });
    if (await confirm({ title, confirmLabel: t("payments.toll.remove"), danger: true }))
      await removeToll(booking, toll);
  });

  return useTolls(booking).map((toll) => {
    const amount = rupees(toll.amount);
    const proof = toll.proofUrl && (
      <ZoomablePhoto small url={toll.proofUrl} label={t("payments.toll.proofOf", { amount })} style={styles.proof} />
    );
    return (
      <Caption
        key={toll.id}
        left={proof}
        title={t("payments.toll.one", { amount })}
        subtitle={proof && !removable && t("payments.toll.tapProof")}
        right={
          removable && (
            <IconButton
              icon={Trash}
              tone="danger"
              label={t("payments.toll.removeOne", { amount })}
              onPress={() => removing.run(toll)}
            />
          )
        }
      />
    );
  });
}

const styles = StyleSheet.create({
  proof: { width: size.target, height: size.target, borderRadius: corner.tile }
});
