import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { computeSeparationDeg } from "@/astronomy/frames";
import { AppText } from "@/components/AppText";
import { CroppedPicture } from "@/components/CroppedPicture";
import { MoonDisc } from "@/components/MoonDisc";
import { Column } from "@/components/Stack";
import { useLayoutWidth } from "@/components/useLayoutWidth";
import type { FieldOfView } from "@/models/rig";
import { ANDROMEDA_PICTURE } from "@/storage/illustrationPictures";
import { RADIUS } from "@/theme/metrics";
import { applyOpacity } from "@/theme/palettes";
import { createStylesHook } from "@/theme/usePalette";

const PICTURE_SIDE_ARCMIN =
  computeSeparationDeg(ANDROMEDA_PICTURE.corners[0], ANDROMEDA_PICTURE.corners[1]) * 60;
const WHOLE_PICTURE = { centerX: 0.5, centerY: 0.5, size: 1 };

const FULL_MOON = { moonIlluminatedFraction: 1, isMoonWaxing: true };
const MOON_DIAMETER_ARCMIN = 31;
/** From the centre of the galaxy to the clear sky at its lower left. */
const MOON_OFFSET_ARCMIN = { x: -64, y: 26 };

const ASPECT_RATIO = 1.75;
/** The view never zooms in past this height, so the Moon stays in it. */
const MIN_VIEW_HEIGHT_ARCMIN = 100;
/** The largest share of the view's width or height that the frame takes. */
const MAX_FRAME_FRACTION = 0.86;

function computePointsPerArcmin(viewHeight: number, fieldOfView: FieldOfView | undefined): number {
  const { widthArcmin = 0, heightArcmin = 0 } = fieldOfView ?? {};
  const frameSpanArcmin = Math.max(heightArcmin, widthArcmin / ASPECT_RATIO);
  return viewHeight / Math.max(MIN_VIEW_HEIGHT_ARCMIN, frameSpanArcmin / MAX_FRAME_FRACTION);
}

function describeField(fieldOfView: FieldOfView | undefined): string {
  if (!fieldOfView) return "Andromeda and the Moon, for scale";
  const moonCount = Number((fieldOfView.widthArcmin / MOON_DIAMETER_ARCMIN).toPrecision(2));
  return `Your frame is ${moonCount}× the Moon’s width`;
}

/** Draws a rig's frame, the Andromeda Galaxy and the full Moon at one angular scale. */
export function FieldPreview({ fieldOfView }: { fieldOfView: FieldOfView | undefined }): ReactNode {
  const styles = useStyles();
  const [width, handleLayout] = useLayoutWidth();
  const scale = computePointsPerArcmin(width / ASPECT_RATIO, fieldOfView);
  const pictureSize = { width: PICTURE_SIDE_ARCMIN * scale, height: PICTURE_SIDE_ARCMIN * scale };
  const moonTransform = [
    { translateX: MOON_OFFSET_ARCMIN.x * scale },
    { translateY: MOON_OFFSET_ARCMIN.y * scale },
  ];

  return (
    <Column gap="sm">
      <View aria-hidden onLayout={handleLayout} style={styles.view}>
        {width > 0 && (
          <View style={[StyleSheet.absoluteFill, styles.centered]}>
            <View style={[styles.layer, pictureSize]}>
              <CroppedPicture picture={ANDROMEDA_PICTURE} crop={WHOLE_PICTURE} {...pictureSize} />
            </View>
            <View style={[styles.layer, { transform: moonTransform }]}>
              <MoonDisc moon={FULL_MOON} size={MOON_DIAMETER_ARCMIN * scale} />
            </View>
            {fieldOfView && (
              <View
                style={[
                  styles.frame,
                  {
                    width: fieldOfView.widthArcmin * scale,
                    height: fieldOfView.heightArcmin * scale,
                  },
                ]}
              />
            )}
          </View>
        )}
      </View>
      <AppText variant="caption" align="center">
        {describeField(fieldOfView)}
      </AppText>
    </Column>
  );
}

const useStyles = createStylesHook((palette) => ({
  view: {
    aspectRatio: ASPECT_RATIO,
    borderRadius: RADIUS.control,
    backgroundColor: palette.space,
    overflow: "hidden",
  },
  centered: { alignItems: "center", justifyContent: "center" },
  layer: { position: "absolute" },
  frame: {
    borderWidth: 2,
    borderColor: palette.accent,
    // Dims the sky outside the frame.
    boxShadow: `0 0 0 300px ${applyOpacity(palette.space, 0.35)}`,
  },
}));
