export const palette = {
  page: "#070B14",
  pageFoot: "#101426",
  raised: "#131B30",
  map: "#0B1527",
  scrim: "rgba(3, 6, 12, 0.72)",
  tile: "rgba(255, 255, 255, 0.04)",
  line: "rgba(147, 177, 255, 0.18)",
  outline: "rgba(147, 177, 255, 0.38)",
  white: "#FFFFFF",
  primary: "#F6F8FF",
  secondary: "#C8D1EA",
  muted: "#8C99BA",
  accent: "#00E5FF",
  good: "#33E7A8",
  caution: "#FFD166",
  danger: "#FF6B8A",
  violet: "#C7B7FF"
};

/** A palette colour at the given opacity. */
export function tint(tone, opacity = 0.12) {
  const alpha = Math.round(opacity * 255);
  return palette[tone] + alpha.toString(16).padStart(2, "0");
}

export const fills = {
  page: { colors: [palette.page, palette.pageFoot] },
  card: { colors: ["rgba(24, 34, 60, 0.88)", "rgba(12, 18, 33, 0.82)"] },
  sheet: { colors: [palette.raised, palette.pageFoot] },
  action: { colors: ["#7C4DEB", "#3D63F0", "#00C8F0"], locations: [0, 0.68, 1] }
};

export const space = { tight: 4, close: 8, block: 12, gutter: 16, section: 24 };
export const corner = { tile: 12, card: 18, bar: 22, round: 999 };
export const size = { icon: 20, disc: 44, target: 48, button: 54, header: 72, tabBar: 68, column: 480, desk: 1180 };

/** From this window width a `wide` screen shows list and detail side by side. */
export const WIDE_FROM = 900;

export const fontFamily = { regular: "NotoSansDevanagari_400Regular", bold: "NotoSansDevanagari_700Bold" };

export const typeScale = {
  huge: { fontSize: 40, lineHeight: 56 },
  display: { fontSize: 28, lineHeight: 42 },
  title: { fontSize: 19, lineHeight: 28 },
  body: { fontSize: 16, lineHeight: 24 },
  small: { fontSize: 14, lineHeight: 21 }
};

/** The font's letters sit this share of their size above the middle of the line, so text is lowered by as much. */
export const BASELINE_DROP = 0.1;

export const pressedLook = { opacity: 0.7 };
export const disabledLook = { opacity: 0.45 };
