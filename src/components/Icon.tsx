import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactNode } from "react";

import type { ColorName } from "@/theme/palettes";
import { usePalette } from "@/theme/usePalette";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative glyph. The control or text beside it carries the accessible name. */
export function Icon({ name, size = 20, color = "body" }: IconProps): ReactNode {
  return <Ionicons name={name} size={size} color={usePalette()[color]} aria-hidden />;
}
