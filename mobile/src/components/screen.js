import { LinearGradient } from "expo-linear-gradient";
import { router } from "expo-router";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { createContext, use } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { fills, size, space } from "@/design/tokens";
import { useText } from "@/locales";
import { IconButton } from "./button";
import { BrandMark } from "./icon";
import { Column, Row } from "./layout";
import { useIsCramped, useIsWide } from "./screen-size";
import { Scroller } from "./scroller";
import { Heading, Text } from "./text";

/** True above a tab bar, which then keeps the screen clear of the home bar. */
export const AboveTabBar = createContext(false);

/** Back one screen, or home when the screen was opened by a link or a reload. */
export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

/** The frame of every screen: a header, a body that scrolls, and a footer that stays in view. */
export function Screen({ scroll = true, wide, detail, detailFooter, footer, children, ...header }) {
  const isWide = useIsWide() && wide;
  const insets = useSafeAreaInsets();
  const paddingBottom = use(AboveTabBar) ? 0 : insets.bottom;
  const main = (
    <>
      {scroll ? (
        <Body>{children}</Body>
      ) : (
        <Column grow style={styles.gutters}>
          {children}
        </Column>
      )}
      <Footer>{footer}</Footer>
    </>
  );
  return (
    <LinearGradient {...fills.page} style={[styles.page, { paddingBottom }]}>
      <View style={[styles.column, isWide && styles.desk]}>
        {Boolean(header.title) && <Header {...header} />}
        {isWide && detail ? (
          <View style={styles.panes}>
            <View style={styles.listPane}>{main}</View>
            <View style={styles.page}>
              <Body key={detail.key}>{detail}</Body>
              <Footer>{detailFooter}</Footer>
            </View>
          </View>
        ) : (
          main
        )}
      </View>
    </LinearGradient>
  );
}

function Header({ title, subtitle, back, brand, right }) {
  const t = useText();
  const isCramped = useIsCramped();
  // A lone word, such as a name, shrinks or is cut short. It never breaks across lines.
  const fit = title.includes(" ") ? { numberOfLines: 3 } : { numberOfLines: 1, adjustsFontSizeToFit: true };
  return (
    <Row gap={isCramped ? space.close : space.block} style={styles.header}>
      {back && <IconButton icon={ChevronLeft} label={t("common.back")} onPress={back === true ? goBack : back} />}
      {brand && !(isCramped && right) && <BrandMark />}
      <Column grow gap={0}>
        <Heading level={1} size={isCramped ? "body" : "title"} {...fit}>
          {title}
        </Heading>
        {Boolean(subtitle) && (
          <Text size="small" tone="muted" numberOfLines={3}>
            {subtitle}
          </Text>
        )}
      </Column>
      {right}
    </Row>
  );
}

function Body({ children }) {
  return (
    <Scroller
      showsVerticalScrollIndicator={useIsWide()}
      style={styles.page}
      contentContainerStyle={[styles.gutters, styles.body]}
    >
      {children}
    </Scroller>
  );
}

function Footer({ children }) {
  return (
    Boolean(children) && (
      <Column gap={space.close} style={styles.footer}>
        {children}
      </Column>
    )
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  column: { flex: 1, width: "100%", maxWidth: size.column, alignSelf: "center" },
  desk: { maxWidth: size.desk },
  panes: { flex: 1, flexDirection: "row" },
  listPane: { width: 420 },
  gutters: { paddingHorizontal: space.gutter },
  header: { minHeight: size.header, paddingHorizontal: space.gutter, paddingVertical: space.close },
  body: { flexGrow: 1, gap: space.block, paddingBottom: space.block },
  footer: { paddingHorizontal: space.gutter, paddingTop: space.close, paddingBottom: space.gutter }
});
