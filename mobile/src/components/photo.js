import { Image } from "expo-image";
import Camera from "lucide-react-native/icons/camera";
import ImageOff from "lucide-react-native/icons/image-off";
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { corner, palette } from "@/design/tokens";
import { useText } from "@/locales";
import { imageSource } from "@/services/api";
import { useConnection } from "@/state/connection";
import { useGestureParts } from "./gestures";
import { Icon } from "./icon";
import { Touchable } from "./touchable";

/** An upload, or a photo on the phone, over an `icon`. `small` loads a 240 px copy and fills the frame with it. */
export function Photo({ url, icon = Camera, style, ...picture }) {
  return (
    <View style={[styles.frame, style]}>
      {url ? <Picture key={url} url={url} icon={icon} {...picture} /> : <Icon icon={icon} tone="muted" />}
    </View>
  );
}

function Picture({ url, label, small, icon }) {
  const connection = useConnection();
  const [loaded, setLoaded] = useState(false);
  // A photo that failed is tried again when the connection changes.
  const [failedWhile, setFailedWhile] = useState(null);
  // On the web each new source object is another download.
  const source = useMemo(() => imageSource(small && url.startsWith("/") ? `${url}?size=small` : url), [url, small]);
  if (failedWhile === connection) return <Icon icon={small ? icon : ImageOff} tone="muted" />;
  return (
    <>
      {!loaded && <Icon icon={icon} tone="muted" />}
      <Image
        source={source}
        accessibilityLabel={label ?? ""}
        contentFit={small ? "cover" : "contain"}
        // A readable copy of someone's papers is not left on the disk of whoever looked at them.
        cachePolicy={small ? "memory-disk" : "memory"}
        onLoad={() => setLoaded(true)}
        onError={() => setFailedWhile(connection)}
        style={StyleSheet.absoluteFill}
      />
    </>
  );
}

/** A photo that opens over the whole screen, to be enlarged and turned. */
export function ZoomablePhoto({ url, label, style, ...photo }) {
  const t = useText();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Touchable aria-label={t("verification.photo.enlarge", { label })} onPress={() => setOpen(true)} style={style}>
        <Photo url={url} label={label} {...photo} style={styles.fill} />
      </Touchable>
      {isOpen && (
        <PhotoViewer title={label} onClose={() => setOpen(false)}>
          <Photo url={url} label={label} style={[styles.fill, styles.bare]} />
        </PhotoViewer>
      )}
    </>
  );
}

function PhotoViewer(props) {
  const parts = useGestureParts();
  return parts && <parts.PhotoViewer {...props} />;
}

const styles = StyleSheet.create({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.tile,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.tile,
    overflow: "hidden"
  },
  fill: { flex: 1 },
  bare: { borderRadius: 0, borderWidth: 0, backgroundColor: palette.page }
});
