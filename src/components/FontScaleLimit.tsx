import { createContext, useContext, type PropsWithChildren, type ReactNode } from "react";
import { useWindowDimensions } from "react-native";

import { MAX_FONT_SCALE, MIN_SCREEN_WIDTH } from "@/theme/metrics";
import { MAX_TITLE_SCALES, type TextVariant } from "@/theme/typography";
import { clamp } from "@/utils/math";

export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** Returns the `maxFontSizeMultiplier` for text of `variant` at the caller's position in the tree. */
export function useMaxFontScale(variant: TextVariant): number {
  return Math.min(useContext(MaxFontScaleContext), MAX_TITLE_SCALES[variant] ?? MAX_FONT_SCALE);
}

/** Returns the scale at which body text renders at the caller's position in the tree. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, useContext(MaxFontScaleContext));
}

/**
 * For content that can neither wrap nor scroll, such as a table or the controls over the sky. Its
 * text grows only by the factor by which the screen is wider than the narrowest one.
 */
export function FontScaleLimit({ children }: PropsWithChildren): ReactNode {
  const maxScale = clamp(useWindowDimensions().width / MIN_SCREEN_WIDTH, 1, MAX_FONT_SCALE);
  return <MaxFontScaleContext value={maxScale}>{children}</MaxFontScaleContext>;
}
