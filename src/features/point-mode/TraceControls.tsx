import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText, Strong } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Column, Row } from "@/components/Stack";
import { HORIZON_POINT_COUNT } from "@/models/site";
import { SPACING } from "@/theme/metrics";

import { TraceStrip } from "./TraceStrip";
import type { HorizonTracing } from "./useHorizonTrace";
import type { Pointing } from "./usePointing";

interface TraceControlsProps {
  pointing: Pointing;
  tracing: HorizonTracing;
  onReview(): void;
}

function describeStage({ isRecording, tracedCount }: HorizonTracing): {
  advice: string;
  buttonLabel: string;
} {
  if (isRecording) {
    return {
      advice: "Turn slowly, keeping the crosshair on the skyline. Go back over a slip to fix it.",
      buttonLabel: "Pause",
    };
  }
  if (tracedCount === 0) {
    return {
      advice: "Stand at your telescope, turn the camera on and put the crosshair on the skyline.",
      buttonLabel: "Start tracing",
    };
  }
  if (tracedCount < HORIZON_POINT_COUNT) {
    return {
      advice: "Paused. Directions you skip keep the height they have now.",
      buttonLabel: "Resume",
    };
  }
  return { advice: "That is the full circle. Review it, then save.", buttonLabel: "Touch up" };
}

export function TraceControls({ pointing, tracing, onReview }: TraceControlsProps): ReactNode {
  const { profile, tracedCount, isRecording, setIsRecording } = tracing;
  const { advice, buttonLabel } = describeStage(tracing);
  const isFinished = tracedCount === HORIZON_POINT_COUNT && !isRecording;

  return (
    <>
      <Column gap="xs" style={styles.progress}>
        <Row justify="space-between" canWrap>
          <AppText variant="heading" role="heading">
            Trace my horizon
          </AppText>
          <AppText variant="detail">
            <Strong color={isFinished ? "good" : "value"}>{tracedCount}</Strong> of{" "}
            {HORIZON_POINT_COUNT} traced
          </AppText>
        </Row>
        <AppText variant="detail" aria-live="polite">
          {advice}
        </AppText>
        <TraceStrip skyCamera={pointing.skyCamera} profile={profile} />
      </Column>
      <Row gap="sm">
        <Button
          label={buttonLabel}
          icon={isRecording ? "pause-outline" : "play-outline"}
          variant={isFinished ? "secondary" : "primary"}
          isFlexible
          disabled={!pointing.hasHeading}
          onPress={() => setIsRecording(!isRecording)}
        />
        {tracedCount > 0 && (
          <Button
            label="Review"
            icon="checkmark"
            variant={isFinished ? "primary" : "secondary"}
            isFlexible
            onPress={onReview}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ progress: { paddingHorizontal: SPACING.xs } });
