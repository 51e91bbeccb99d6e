import RotateCw from "lucide-react-native/icons/rotate-cw";
import X from "lucide-react-native/icons/x";
import ZoomIn from "lucide-react-native/icons/zoom-in";
import ZoomOut from "lucide-react-native/icons/zoom-out";
import { useState } from "react";
import { Modal, StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import Animated, { clamp, useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { palette, space } from "@/design/tokens";
import { useText } from "@/locales";
import { IconButton } from "../button";
import { Row } from "../layout";
import { Heading } from "../text";

const MOST_ZOOM = 6;
const ZOOM_STEP = 1.6;

function usePanAndZoom() {
  const { width, height } = useWindowDimensions();
  const view = useSharedValue({ x: 0, y: 0, scale: 1 });

  function adjust(factor, dx = 0, dy = 0) {
    "worklet";
    const before = view.get();
    const scale = clamp(before.scale * factor, 1, MOST_ZOOM);
    const slide = (from, by, side) => {
      const slack = (side * (scale - 1)) / 2;
      return clamp((from * scale) / before.scale + by, -slack, slack);
    };
    view.set({ scale, x: slide(before.x, dx, width), y: slide(before.y, dy, height) });
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => adjust(scaleChange)),
    Gesture.Pan().onChange(({ changeX, changeY }) => adjust(1, changeX, changeY))
  );
  const style = useAnimatedStyle(() => {
    const { x, y, scale } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  return { gesture, style, zoom: adjust };
}

/** Shows its child over the whole screen. The buttons do what a pinch does, for a mouse or one hand. */
export function PhotoViewer({ title, onClose, children }) {
  const t = useText();
  const insets = useSafeAreaInsets();
  const { gesture, style, zoom } = usePanAndZoom();
  const [stage, setStage] = useState(null);
  const [turns, setTurns] = useState(0);
  const onItsSide = turns % 2 === 1 && stage && { width: stage.height, height: stage.width };

  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <GestureHandlerRootView style={[styles.page, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <Row style={styles.bar}>
          <Heading size="title" numberOfLines={2} style={styles.title}>
            {title}
          </Heading>
          <IconButton icon={X} label={t("common.close")} onPress={onClose} />
        </Row>
        <GestureDetector gesture={gesture}>
          <View collapsable={false} onLayout={(event) => setStage(event.nativeEvent.layout)} style={styles.stage}>
            <Animated.View style={[styles.lens, style]}>
              <View style={[onItsSide || styles.upright, { transform: [{ rotate: `${turns * 90}deg` }] }]}>
                {children}
              </View>
            </Animated.View>
          </View>
        </GestureDetector>
        <Row gap={space.gutter} style={styles.bar}>
          <IconButton icon={ZoomOut} label={t("common.zoomOut")} onPress={() => zoom(1 / ZOOM_STEP)} />
          <IconButton icon={ZoomIn} label={t("common.zoomIn")} onPress={() => zoom(ZOOM_STEP)} />
          <IconButton icon={RotateCw} label={t("verification.photo.turn")} onPress={() => setTurns(turns + 1)} />
        </Row>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.page },
  bar: { justifyContent: "center", padding: space.gutter },
  title: { flex: 1 },
  stage: { flex: 1, overflow: "hidden" },
  // In a browser, a drag that lands on the image itself would pick the image up.
  lens: { flex: 1, alignItems: "center", justifyContent: "center", pointerEvents: "none" },
  upright: { width: "100%", height: "100%" }
});
