import { useState, type ReactNode } from "react";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Sheet } from "@/components/Sheet";
import { Slider } from "@/components/Slider";
import { formatDegrees } from "@/formats/quantities";
import { HORIZON_POINT_COUNT } from "@/models/site";

const INITIAL_ALT_DEG = 30;

interface SetAllSheetProps {
  onApply(altitudesDeg: readonly number[]): void;
  onClose(): void;
}

export function SetAllSheet({ onApply, onClose }: SetAllSheetProps): ReactNode {
  const [altDeg, setAltDeg] = useState(INITIAL_ALT_DEG);
  return (
    <Sheet
      title="One height all round"
      onClose={onClose}
      footer={
        <Button
          label={`Set all to ${formatDegrees(altDeg)}`}
          onPress={() => onApply(Array(HORIZON_POINT_COUNT).fill(altDeg))}
        />
      }
    >
      <AppText>A fist at arm’s length covers about 10°.</AppText>
      <AppText variant="display" color="value" align="center">
        {formatDegrees(altDeg)}
      </AppText>
      <Slider
        label="Skyline height all round"
        hasRuler
        maximumValue={90}
        step={1}
        value={altDeg}
        onValueChange={setAltDeg}
      />
    </Sheet>
  );
}
