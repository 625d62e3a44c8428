import type { ReactNode } from "react";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Column } from "@/components/Stack";
import { formatFieldOfView, formatFocalRatio, formatImageScale } from "@/formats/rigText";

import { FieldPreview } from "./FieldPreview";
import { useLiveOptics } from "./useLiveOptics";
import type { RigForm } from "./useRigForm";

export function LiveFieldPreview({ form }: Pick<RigForm, "form">): ReactNode {
  return (
    <Card isLead>
      <FieldPreview fieldOfView={useLiveOptics(form).fieldOfView} />
    </Card>
  );
}

/** The three figures in two lines, compact enough to stay above the keyboard beside Save. */
export function LiveOpticsReadout({ form }: Pick<RigForm, "form">): ReactNode {
  const { fieldOfView, arcsecPerPixel, focalRatio } = useLiveOptics(form);
  return (
    <Column accessible isFlexible>
      <AppText variant="readout" color={fieldOfView ? "value" : "secondary"}>
        {fieldOfView ? formatFieldOfView(fieldOfView) : "Field of view"}
      </AppText>
      <AppText variant="detail" color="secondary">
        {arcsecPerPixel ? formatImageScale(arcsecPerPixel) : "Scale"} ·{" "}
        {focalRatio ? formatFocalRatio(focalRatio) : "Focal ratio"}
      </AppText>
    </Column>
  );
}
