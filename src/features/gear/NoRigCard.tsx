import type { ReactNode } from "react";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Column } from "@/components/Stack";

import { FieldPreview } from "./FieldPreview";

export function NoRigCard(): ReactNode {
  return (
    <Card isLead>
      <Column>
        <AppText variant="label">No rig yet</AppText>
        <AppText variant="title" role="heading">
          What do you shoot with?
        </AppText>
      </Column>
      <AppText>
        Add a telescope and camera, or pick your smart telescope, to see how each target fits.
      </AppText>
      <FieldPreview fieldOfView={undefined} />
    </Card>
  );
}
