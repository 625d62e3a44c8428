import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native-svg";

import type { ColorName } from "@/theme/palettes";
import { FONT_FAMILY, TEXT_STYLES } from "@/theme/typography";
import { usePalette } from "@/theme/usePalette";

/** Caption text inside an SVG chart. `y` is the baseline. */
export function ChartLabel({
  color = "secondary",
  ...textProps
}: Omit<TextProps, "color"> & { color?: ColorName }): ReactNode {
  return (
    <Text
      fill={usePalette()[color]}
      fontFamily={FONT_FAMILY.regular}
      fontSize={TEXT_STYLES.caption.fontSize}
      {...textProps}
    />
  );
}
