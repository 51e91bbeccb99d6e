import { Tabs } from "expo-router/js-tabs";
import { useEffect, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { corner, palette, size, space, tint } from "@/design/tokens";
import { loadGestureParts } from "./gestures";
import { Icon } from "./icon";
import { AboveTabBar } from "./screen";
import { Text } from "./text";
import { Touchable } from "./touchable";
import { useWhenSettled } from "./use-when-settled";

const ROOMY_TABS = 3;

/** A role's tabs under the floating bar. Each of `tabs` is `{ name, label, icon, count? }`, named after its route. */
export function RoleTabs({ tabs }) {
  useWhenSettled(loadGestureParts);
  return (
    <AboveTabBar value={true}>
      <Tabs screenOptions={{ headerShown: false }} tabBar={(bar) => <TabBar {...bar} tabs={tabs} />} />
    </AboveTabBar>
  );
}

function useKeyboardIsOpen() {
  const [isOpen, setOpen] = useState(false);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener("keyboardDidShow", () => setOpen(true)),
      Keyboard.addListener("keyboardDidHide", () => setOpen(false))
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return isOpen;
}

function TabBar({ tabs, state, navigation }) {
  const insets = useSafeAreaInsets();
  if (useKeyboardIsOpen()) return null;
  const current = state.routes[state.index].name;
  return (
    <View style={[styles.ground, { paddingBottom: Math.max(insets.bottom, space.gutter) }]}>
      <View role="tablist" style={styles.bar}>
        {tabs
          .filter(({ name }) => state.routeNames.includes(name))
          .map((tab) => (
            <Tab
              key={tab.name}
              {...tab}
              isCrowded={tabs.length > ROOMY_TABS}
              active={tab.name === current}
              onPress={() => navigation.navigate(tab.name)}
            />
          ))}
      </View>
    </View>
  );
}

function Tab({ label, icon, count, isCrowded, active, onPress }) {
  return (
    <Touchable
      role="tab"
      aria-selected={active}
      aria-label={count ? `${label}, ${count}` : label}
      onPress={onPress}
      style={[styles.tab, active && styles.active]}
    >
      <View>
        <Icon icon={icon} tone={active ? "accent" : "muted"} />
        {count > 0 && (
          <View style={styles.count}>
            <Text bold tone="page" size="small" maxFontSizeMultiplier={1} style={styles.countText}>
              {count > 99 ? "99+" : count}
            </Text>
          </View>
        )}
      </View>
      <Text
        size="small"
        bold
        tone={active ? "primary" : "muted"}
        numberOfLines={1}
        maxFontSizeMultiplier={isCrowded ? 1 : 1.15}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ground: { alignItems: "center", paddingHorizontal: space.gutter, backgroundColor: palette.pageFoot },
  bar: {
    flexDirection: "row",
    width: "100%",
    maxWidth: size.column - 2 * space.gutter,
    minHeight: size.tabBar,
    padding: 5,
    borderRadius: corner.bar,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.raised
  },
  // A long label borrows room from the short ones before it is cut.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 42,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.card - 1
  },
  active: { backgroundColor: tint("accent", 0.14) },
  label: { fontSize: 12 },
  count: {
    position: "absolute",
    top: -6,
    left: 14,
    minWidth: 18,
    alignItems: "center",
    paddingHorizontal: space.tight,
    borderRadius: corner.round,
    backgroundColor: palette.caution
  },
  countText: { fontSize: 12, lineHeight: 18 }
});
