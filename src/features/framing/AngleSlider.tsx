import { useRef, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Slider } from "@/components/Slider";
import { formatPositionAngle } from "@/formats/coordinates";
import { SPACING } from "@/theme/metrics";

import type { DraftStore } from "./draftStore";

export function AngleSlider({ store, paDeg }: { store: DraftStore; paDeg: number }): ReactNode {
  // On Android, arrow keys change the value without starting or completing a slide.
  const isSlidingRef = useRef(false);

  function applyAngle(value: number): void {
    if (isSlidingRef.current) store.previewPose({ paDeg: value });
    else store.commitChanges({ paDeg: value });
  }

  return (
    <Slider
      label="Rotate the frame"
      valueText={formatPositionAngle(paDeg)}
      hasRuler
      minimumValue={0}
      maximumValue={359}
      step={1}
      value={paDeg}
      onSlidingStart={() => {
        isSlidingRef.current = true;
      }}
      onValueChange={applyAngle}
      onSlidingComplete={(value) => {
        isSlidingRef.current = false;
        applyAngle(value);
      }}
      style={styles.slider}
    />
  );
}

// The touch area is larger than the ruler on every side, so it needs no gap of its own.
const styles = StyleSheet.create({ slider: { margin: -SPACING.sm } });
