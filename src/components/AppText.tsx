import type { PropsWithChildren, ReactNode } from "react";
import {
  PixelRatio,
  Platform,
  StyleSheet,
  Text,
  type TextProps,
  type TextStyle,
} from "react-native";

import type { ColorName } from "@/theme/palettes";
import { FONT_FAMILY, TEXT_STYLES, type TextVariant } from "@/theme/typography";
import { createStylesHook } from "@/theme/usePalette";

import { useMaxFontScale } from "./FontScaleLimit";

const DEFAULT_COLORS: Record<TextVariant, ColorName> = {
  display: "title",
  title: "title",
  heading: "title",
  engraved: "value",
  readout: "value",
  body: "body",
  bodyStrong: "title",
  detail: "body",
  detailStrong: "title",
  caption: "secondary",
  captionStrong: "value",
  label: "accent",
};

const styles = StyleSheet.create({ ...TEXT_STYLES, strong: { fontFamily: FONT_FAMILY.strong } });

const useColorStyles = createStylesHook((palette) =>
  Object.fromEntries(Object.entries(palette).map(([name, color]) => [name, { color }])),
);

/** The tabular feature of Inter also widens hyphens, which would break up "Sh2-155". */
function getHyphenStyle(children: ReactNode): TextStyle | undefined {
  const hasHyphen = [children]
    .flat()
    .some((child) => typeof child === "string" && child.includes("-"));
  return hasHyphen ? { fontVariant: ["lining-nums"] } : undefined;
}

/** Android applies `maxFontSizeMultiplier` to the font size, but not to the line height. */
function limitLineHeight(variant: TextVariant, maxFontScale: number): TextStyle | undefined {
  if (Platform.OS !== "android") return undefined;
  const factor = maxFontScale / PixelRatio.getFontScale();
  return factor < 1 ? { lineHeight: TEXT_STYLES[variant].lineHeight * factor } : undefined;
}

interface AppTextProps extends TextProps {
  "aria-live"?: "polite";
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle["textAlign"];
}

export function AppText({
  variant = "body",
  color,
  align,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const colorStyles = useColorStyles();
  const maxFontScale = useMaxFontScale(variant);
  return (
    <Text
      // Unlike `View`, `Text` does not translate `aria-live` itself.
      accessibilityLiveRegion={textProps["aria-live"] === "polite" ? "polite" : undefined}
      maxFontSizeMultiplier={maxFontScale}
      style={[
        styles[variant],
        limitLineHeight(variant, maxFontScale),
        getHyphenStyle(textProps.children),
        colorStyles[color ?? DEFAULT_COLORS[variant]],
        align && { textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}

/** A key value inside an `AppText`. It inherits the size. */
export function Strong({
  color = "value",
  children,
}: PropsWithChildren<{ color?: ColorName }>): ReactNode {
  const colorStyles = useColorStyles();
  return (
    <Text style={[styles.strong, colorStyles[color], getHyphenStyle(children)]}>{children}</Text>
  );
}
