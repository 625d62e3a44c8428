import { NAVY_PALETTE, RED_PALETTE } from "@/theme/palettes";

const TEXT_COLORS = ["title", "value", "body", "secondary", "accent", "good", "caution", "bad"];

function parseColor(hexColor: string) {
  return hexColor.match(/\w\w/g).map((channel) => parseInt(channel, 16) / 255);
}

function blendColors(translucentColor: string, groundColor: string) {
  const channels = parseColor(translucentColor);
  const alpha = channels[3];
  return parseColor(groundColor).map(
    (ground, index) => channels[index] * alpha + ground * (1 - alpha),
  );
}

/** WCAG 2 relative luminance. */
function computeLuminance(channels: number[]) {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each([
  ["navy", NAVY_PALETTE],
  ["red", RED_PALETTE],
])("%s palette", (_, palette) => {
  const lightestSurface = blendColors(palette.accentFill, palette.backgroundEnd);

  test.each(TEXT_COLORS)("gives %s text 4.5:1 contrast on a selected control", (colorName) => {
    const textLuminance = computeLuminance(parseColor(palette[colorName]));

    expect(
      (textLuminance + 0.05) / (computeLuminance(lightestSurface) + 0.05),
    ).toBeGreaterThanOrEqual(4.5);
  });
});
