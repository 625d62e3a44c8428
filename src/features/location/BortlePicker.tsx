import type { ReactNode } from "react";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Slider } from "@/components/Slider";
import { Column, Row } from "@/components/Stack";
import { BORTLE_CLASS_COUNT, getBortleClassText } from "@/formats/bortleText";

import { SkyGlowPreview } from "./SkyGlowPreview";

interface BortlePickerProps {
  bortle: number;
  isEstimated: boolean;
  onChange(bortle: number): void;
}

export function BortlePicker({ bortle, isEstimated, onChange }: BortlePickerProps): ReactNode {
  const { name, description } = getBortleClassText(bortle);
  return (
    <Card isLead>
      <Column>
        <AppText variant="label">
          Bortle {bortle}
          {isEstimated && " · Estimate"}
        </AppText>
        <AppText variant="title">{name}</AppText>
      </Column>
      <SkyGlowPreview bortle={bortle} />
      <Column>
        <Row gap="sm">
          <AppText variant="caption">Dark</AppText>
          <Column isFlexible>
            <Slider
              label="Bortle class"
              minimumValue={1}
              maximumValue={BORTLE_CLASS_COUNT}
              step={1}
              value={bortle}
              onValueChange={onChange}
            />
          </Column>
          <AppText variant="caption">Bright</AppText>
        </Row>
        <AppText variant="detail">
          {description}
          {isEstimated && " Slide if your sky looks different."}
        </AppText>
      </Column>
    </Card>
  );
}
