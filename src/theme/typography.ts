import { Cinzel_600SemiBold } from "@expo-google-fonts/cinzel/600SemiBold";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { PlayfairDisplay_600SemiBold } from "@expo-google-fonts/playfair-display/600SemiBold";
import type { TextStyle } from "react-native";

export const FONT_ASSETS = {
  Cinzel_600SemiBold,
  Inter_400Regular,
  Inter_600SemiBold,
  PlayfairDisplay_600SemiBold,
};

export const FONT_FAMILY = {
  engraved: "Cinzel_600SemiBold",
  serif: "PlayfairDisplay_600SemiBold",
  regular: "Inter_400Regular",
  strong: "Inter_600SemiBold",
} satisfies Record<string, keyof typeof FONT_ASSETS>;

const SERIF: TextStyle = { fontFamily: FONT_FAMILY.serif, fontVariant: ["lining-nums"] };
const REGULAR: TextStyle = { fontFamily: FONT_FAMILY.regular, fontVariant: ["tabular-nums"] };
const STRONG: TextStyle = { ...REGULAR, fontFamily: FONT_FAMILY.strong };

export const TEXT_STYLES = {
  display: { ...SERIF, fontSize: 30, lineHeight: 38 },
  title: { ...SERIF, fontSize: 24, lineHeight: 31 },
  heading: { ...SERIF, fontSize: 18, lineHeight: 24 },
  engraved: { fontFamily: FONT_FAMILY.engraved, fontSize: 18, lineHeight: 24 },
  readout: { ...STRONG, fontSize: 18, lineHeight: 24 },
  body: { ...REGULAR, fontSize: 15, lineHeight: 22 },
  bodyStrong: { ...STRONG, fontSize: 15, lineHeight: 20 },
  detail: { ...REGULAR, fontSize: 13, lineHeight: 19 },
  detailStrong: { ...STRONG, fontSize: 13, lineHeight: 19 },
  caption: { ...REGULAR, fontSize: 12, lineHeight: 17 },
  captionStrong: { ...STRONG, fontSize: 12, lineHeight: 17 },
  label: {
    ...STRONG,
    fontSize: 12,
    lineHeight: 17,
    letterSpacing: 1.6,
    textTransform: "uppercase",
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** Titles start large, so they grow less than body text, as the system's own styles do. */
export const MAX_TITLE_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.15,
  title: 1.15,
  heading: 1.3,
  label: 1.3,
};
