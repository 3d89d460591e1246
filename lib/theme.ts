import { Appearance, StyleSheet } from "react-native";
import { create } from "zustand";

const light = {
  primary: "#aa33ff",
  onPrimary: "#ffffff",
  primaryText: "#7d14cc",
  primaryTint: "#eccfff",
  accent: "#ffa200",
  accentText: "#8a5700",
  danger: "#b3261e",
  onDanger: "#ffffff",
  success: "#146c2e",
  page: "#eeeef2",
  surface: "#ffffff",
  dialog: "#ffffff",
  text: "#000000",
  quietText: "#58585f",
  icon: "#444444",
  border: "#d3d3d8",
  ripple: "rgba(0,0,0,0.15)",
  scrim: "rgba(0,0,0,0.45)",
};

export type Colors = typeof light;

const dark: Colors = {
  ...light,
  primaryText: "#cf8fff",
  primaryTint: "#38204d",
  accent: "#e8a200",
  accentText: "#e8a200",
  danger: "#ff8a80",
  onDanger: "#000000",
  success: "#6fd58a",
  page: "#09090b",
  surface: "#1a1a1f",
  dialog: "#1f1f24",
  text: "#d6d6da",
  quietText: "#a0a0a8",
  icon: "#aaaaaa",
  border: "#303035",
  ripple: "rgba(255,255,255,0.15)",
  scrim: "rgba(0,0,0,0.65)",
};

export const PALETTES = { light, dark };
export const CORNER = { control: 8, sheet: 16, pill: 999 };
export const TOUCH_TARGET = 44;
export const MAX_TEXT_SCALE = 2;
export const HEBREW_FONT = { regular: "NotoSerifHebrew_400Regular", bold: "NotoSerifHebrew_700Bold" };
/** Leaves room for nikud above and below the letters. */
export const HEBREW_LINE_HEIGHT = 1.7;

const systemScheme = () => (Appearance.getColorScheme() === "dark" ? "dark" : "light");

/** One listener for the whole app, where `useColorScheme` would ask the system again for every word on a page. */
const useScheme = create(systemScheme);
Appearance.addChangeListener(() => useScheme.setState(systemScheme(), true));

export function useColors(): Colors {
  return PALETTES[useScheme()];
}

/** Builds a style sheet once for each palette, and returns the hook that picks one. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const sheets = { light: StyleSheet.create(build(light)), dark: StyleSheet.create(build(dark)) };
  return function useStyles() {
    return sheets[useScheme()];
  };
}
