import type { ReactNode } from "react";

import { Fact } from "@/components/Fact";
import { Row } from "@/components/Stack";
import { formatFieldOfView, formatFocalRatio, formatImageScale } from "@/formats/rigText";
import type { Rig } from "@/models/rig";
import { computeFieldOfView, computeFocalRatio, computeImageScale } from "@/planning/optics";

import { FieldPreview } from "./FieldPreview";

export function RigSummary({ rig }: { rig: Rig }): ReactNode {
  const fieldOfView = computeFieldOfView(rig);
  return (
    <>
      <Row justify="space-between" gap="sm" canWrap>
        <Fact label="Field of view" value={formatFieldOfView(fieldOfView)} />
        <Fact label="Image scale" value={formatImageScale(computeImageScale(rig))} />
        <Fact label="Focal ratio" value={formatFocalRatio(computeFocalRatio(rig))} />
      </Row>
      <FieldPreview fieldOfView={fieldOfView} />
    </>
  );
}
