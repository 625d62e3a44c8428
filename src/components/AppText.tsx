import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, Text, type TextProps, type TextStyle } from "react-native";

import type { ColorName } from "@/theme/palettes";
import { FONT_FAMILY, TEXT_STYLES, type TextVariant } from "@/theme/typography";
import { usePalette } from "@/theme/usePalette";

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

const variantStyles = StyleSheet.create(TEXT_STYLES);

/** The tabular feature of Inter also widens hyphens, which would break up "Sh2-155". */
function getHyphenStyle(children: ReactNode): TextStyle | undefined {
  const hasHyphen = [children]
    .flat()
    .some((child) => typeof child === "string" && child.includes("-"));
  return hasHyphen ? { fontVariant: ["lining-nums"] } : undefined;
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
  const palette = usePalette();
  const maxFontScale = useMaxFontScale(variant);
  return (
    <Text
      // Unlike `View`, `Text` does not translate `aria-live` itself.
      accessibilityLiveRegion={textProps["aria-live"] === "polite" ? "polite" : undefined}
      maxFontSizeMultiplier={maxFontScale}
      style={[
        variantStyles[variant],
        getHyphenStyle(textProps.children),
        { color: palette[color ?? DEFAULT_COLORS[variant]], textAlign: align },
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
  const palette = usePalette();
  return (
    <Text
      style={[{ fontFamily: FONT_FAMILY.strong, color: palette[color] }, getHyphenStyle(children)]}
    >
      {children}
    </Text>
  );
}
