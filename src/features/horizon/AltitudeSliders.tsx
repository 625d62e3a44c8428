import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText, Strong } from "@/components/AppText";
import { Card, Section } from "@/components/Card";
import { Slider } from "@/components/Slider";
import { Row } from "@/components/Stack";
import { formatCompassPoint } from "@/formats/compass";
import { formatDegrees } from "@/formats/quantities";
import { HORIZON_POINT_COUNT, HORIZON_STEP_DEG } from "@/models/site";
import { SPACING } from "@/theme/metrics";

const QUADRANT_TITLES = ["North to east", "East to south", "South to west", "West to north"];
const POINTS_PER_QUADRANT = HORIZON_POINT_COUNT / QUADRANT_TITLES.length;

interface AltitudeSliderProps {
  index: number;
  altDeg: number;
  onChange(index: number, altDeg: number): void;
}

const AltitudeSlider = memo(function AltitudeSlider({
  index,
  altDeg,
  onChange,
}: AltitudeSliderProps): ReactNode {
  const azDeg = index * HORIZON_STEP_DEG;
  return (
    <Row gap="sm">
      <AppText variant="detail" color="secondary" style={styles.azimuth}>
        <Strong color="title">{formatDegrees(azDeg)}</Strong> {formatCompassPoint(azDeg)}
      </AppText>
      <Slider
        label={`Skyline height at azimuth ${azDeg}°`}
        maximumValue={90}
        step={1}
        value={altDeg}
        onValueChange={(value) => onChange(index, value)}
        style={styles.slider}
      />
      <AppText variant="detailStrong" color="value" align="right" style={styles.altitude}>
        {formatDegrees(altDeg)}
      </AppText>
    </Row>
  );
});

interface AltitudeSlidersProps extends Pick<AltitudeSliderProps, "onChange"> {
  altitudesDeg: readonly number[];
}

export function AltitudeSliders({ altitudesDeg, onChange }: AltitudeSlidersProps): ReactNode {
  const sliders = altitudesDeg.map((altDeg, index) => (
    <AltitudeSlider key={index} index={index} altDeg={altDeg} onChange={onChange} />
  ));
  return QUADRANT_TITLES.map((title, quadrantIndex) => (
    <Section key={title} title={title}>
      <Card style={styles.card}>
        {sliders.slice(
          quadrantIndex * POINTS_PER_QUADRANT,
          (quadrantIndex + 1) * POINTS_PER_QUADRANT,
        )}
      </Card>
    </Section>
  ));
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACING.xs },
  azimuth: { minWidth: 60 },
  slider: { flex: 1 },
  altitude: { minWidth: 28 },
});
