import Camera from "lucide-react-native/icons/camera";
import CameraOff from "lucide-react-native/icons/camera-off";
import Check from "lucide-react-native/icons/check";
import Settings from "lucide-react-native/icons/settings";
import { ActivityIndicator, StyleSheet } from "react-native";
import { corner, palette, size, space, tint } from "@/design/tokens";
import { errorText, useText } from "@/locales";
import { openAppSettings } from "@/services/links";
import { useCamera } from "@/state/camera";
import { useConnection } from "@/state/connection";
import { usePhotoProgress } from "@/state/queue";
import { Button } from "./button";
import { Icon, IconDisc } from "./icon";
import { Column, Row } from "./layout";
import { Notice } from "./notice";
import { ZoomablePhoto } from "./photo";
import { Problem } from "./problem";
import { ProgressBar } from "./progress-bar";
import { Text } from "./text";
import { Touchable } from "./touchable";

const BOX_HEIGHT = 160;

/** A photo from the camera, with its preview and Retake. `photo` is `{ id, uri }`, or `{ url }` once it is on record. */
export function PhotoField({ label, hint, photo, onChange, front, error, rejected, slot = label }) {
  const t = useText();
  const camera = useCamera({ slot, front, onPhoto: onChange });
  const isDenied = camera.error?.code === "camera_denied";
  const problem = camera.error && !isDenied ? errorText(camera.error) : error;
  const advice = Boolean(hint) && (
    <Text center size="small" tone="secondary">
      {hint}
    </Text>
  );

  return (
    <Column gap={space.close}>
      {photo ? (
        <>
          <ZoomablePhoto url={photo.uri ?? photo.url} label={label} style={styles.preview} />
          {advice}
          <Row>
            {rejected ? (
              <Column grow>
                <Text size="small" tone="caution">
                  {t("verification.photo.rejected")}
                </Text>
              </Column>
            ) : (
              <UploadState photo={photo} />
            )}
            <Button
              kind="secondary"
              icon={Camera}
              label={t("verification.photo.retake")}
              aria-label={t("verification.photo.retakeOf", { label })}
              busy={camera.busy}
              onPress={camera.open}
              style={styles.retake}
            />
          </Row>
        </>
      ) : (
        <Touchable
          aria-label={t("verification.photo.takeOf", { label })}
          disabled={camera.busy}
          dimWhenDisabled={false}
          onPress={camera.open}
          style={[styles.box, Boolean(problem) && styles.invalid]}
        >
          {camera.busy ? <ActivityIndicator aria-hidden color={palette.accent} /> : <IconDisc icon={Camera} />}
          <Text bold>{t("verification.photo.take")}</Text>
          {advice}
        </Touchable>
      )}
      {Boolean(problem) && <Problem>{problem}</Problem>}
      {isDenied && (
        <Notice tone="caution" icon={CameraOff} message={errorText(camera.error)}>
          <Button kind="secondary" icon={Settings} label={t("common.openSettings")} onPress={openAppSettings} />
        </Notice>
      )}
    </Column>
  );
}

function UploadState({ photo }) {
  const t = useText();
  const progress = usePhotoProgress()[photo.id];
  const isOffline = useConnection() === "offline";
  const isSent = Boolean(photo.url) || progress === 1;
  const isSending = !isSent && !isOffline && progress !== undefined;
  const words = t(`verification.photo.${isSent ? "sent" : isSending ? "sending" : "kept"}`);
  return (
    <Column grow gap={space.tight}>
      <Row gap={space.tight}>
        {isSent && <Icon icon={Check} tone="good" size={16} />}
        <Text size="small" tone={isSent ? "good" : "secondary"} style={styles.words}>
          {words}
        </Text>
      </Row>
      {isSending && <ProgressBar label={words} share={progress} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  preview: { height: BOX_HEIGHT },
  box: {
    minHeight: BOX_HEIGHT,
    alignItems: "center",
    justifyContent: "center",
    gap: space.tight,
    padding: space.block,
    borderRadius: corner.tile,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: tint("accent", 0.6),
    backgroundColor: palette.tile
  },
  invalid: { borderColor: palette.danger },
  retake: { minHeight: size.target },
  words: { flexShrink: 1 }
});
