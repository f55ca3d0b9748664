const LIGHT_COLORS = {
  background: "#FFF7F5",
  surface: "#FFFFFF",
  surfaceTint: "#FCE6EC",
  border: "#F3DCE2",
  /** The outline of a control; at least 3:1 on `surface`. */
  outline: "#A08892",
  text: "#3A2C33",
  textMuted: "#6F5E66",
  primary: "#B5365F",
  success: "#2B7457",
  warning: "#8F5A0A",
  warningTint: "#FCEFD6",
  danger: "#B3261E",
  scrim: "rgba(36, 22, 29, 0.55)",
  toast: "#3A2C33",
  toastText: "#FFFFFF",
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type ThemeColors = Record<ColorName, string>;

const DARK_COLORS: ThemeColors = {
  background: "#1E171B",
  surface: "#2B2127",
  surfaceTint: "#432833",
  border: "#43313A",
  outline: "#85707A",
  text: "#F7ECEF",
  textMuted: "#C2AFB7",
  primary: "#F29AB6",
  success: "#7FD0A8",
  warning: "#EBBB6B",
  warningTint: "#3D2F20",
  danger: "#FF9C94",
  scrim: "rgba(8, 4, 6, 0.72)",
  toast: "#584650",
  toastText: "#FFFFFF",
};

export const COLORS_BY_SCHEME = { light: LIGHT_COLORS, dark: DARK_COLORS } as const;
export type ColorScheme = keyof typeof COLORS_BY_SCHEME;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADII = { control: 14, card: 22, dialog: 28, pill: 999 } as const;
export const SIZES = {
  touchTarget: 44,
  button: 50,
  header: 56,
  tabBar: 58,
  summaryCard: 78,
  dialogWidth: 390,
  formWidth: 420,
  contentWidth: 560,
  narrowWindowWidth: 360,
  /** Below this window height, artwork shrinks so that the main action stays in view. */
  shortWindowHeight: 700,
} as const;
export const OPACITY = { pressed: 0.65, disabled: 0.4 } as const;

/** Each weight is its own family; never combine these with `fontWeight`. */
export const FONTS = {
  regular: "Nunito-SemiBold",
  bold: "Nunito-ExtraBold",
  heavy: "Nunito-Black",
  handwriting: "Caveat-Bold",
} as const;

export const TEXT_VARIANTS = {
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: FONTS.bold, fontSize: 13, lineHeight: 18 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  bodyBold: { fontFamily: FONTS.bold, fontSize: 15, lineHeight: 21 },
  heading: { fontFamily: FONTS.bold, fontSize: 17, lineHeight: 23 },
  title: { fontFamily: FONTS.heavy, fontSize: 22, lineHeight: 29 },
  numeral: { fontFamily: FONTS.heavy, fontSize: 28, lineHeight: 36 },
  display: { fontFamily: FONTS.heavy, fontSize: 54, lineHeight: 66 },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Limits on the system font scale: for content, for titles, and for bars and numerals that have no room to grow. */
export const MAX_FONT_SCALE = { content: 2, title: 1.6, compact: 1.3 } as const;
