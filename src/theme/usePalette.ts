import { StyleSheet } from "react-native";

import { useSettings } from "@/state/SettingsContext";

import { NAVY_PALETTE, RED_PALETTE, type Palette } from "./palettes";

export function useIsRedMode(): boolean {
  return useSettings().settings.isRedMode;
}

export function usePalette(): Palette {
  return useIsRedMode() ? RED_PALETTE : NAVY_PALETTE;
}

/** Builds a style sheet for each palette, and returns a hook that picks the current one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (palette: Palette) => Styles,
): () => Styles {
  const navyStyles = StyleSheet.create(createStyles(NAVY_PALETTE));
  const redStyles = StyleSheet.create(createStyles(RED_PALETTE));
  return function useStyles() {
    return useIsRedMode() ? redStyles : navyStyles;
  };
}
