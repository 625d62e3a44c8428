import type { ReactNode } from "react";

import { Button } from "@/components/Button";
import { Row } from "@/components/Stack";

import { isMoon } from "./alignmentTargets";
import { formatAlignmentName, type Alignment } from "./useAlignment";
import type { Pointing } from "./usePointing";

interface CalibrationButtonsProps {
  pointing: Pointing;
  alignment: Alignment;
}

export function CalibrationButtons({ pointing, alignment }: CalibrationButtonsProps): ReactNode {
  const bestCandidate = alignment.candidates.at(0);
  return (
    <Row gap="sm">
      {bestCandidate && (
        <Button
          label={`Tap ${formatAlignmentName(bestCandidate)}`}
          accessibilityHint="Corrects the compass"
          icon={isMoon(bestCandidate) ? "moon-outline" : "star-outline"}
          variant="secondary"
          isFlexible
          disabled={!pointing.hasHeading}
          onPress={() => alignment.selectTarget(bestCandidate)}
        />
      )}
      <Button
        label="Recalibrate"
        variant="secondary"
        isFlexible
        disabled={!pointing.hasHeading}
        onPress={pointing.recalibrateHeading}
      />
    </Row>
  );
}
