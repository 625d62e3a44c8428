import type { ReactNode } from "react";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { FactRow } from "@/components/Fact";
import { formatDeclination, formatRightAscension } from "@/formats/coordinates";
import { formatDistance } from "@/formats/objectText";
import type { Dso } from "@/models/dso";

export function CatalogCard({ dso }: { dso: Dso }): ReactNode {
  const { distanceLy, surfaceBrightnessMagArcsec2: surfaceBrightness } = dso;
  const otherDesignations = dso.designations.slice(1);
  return (
    <Card>
      <AppText variant="label" role="heading">
        Catalogue
      </AppText>
      <FactRow label="RA (J2000)" value={formatRightAscension(dso.raDeg)} />
      <FactRow label="Dec (J2000)" value={formatDeclination(dso.decDeg)} />
      <FactRow label="Constellation" value={dso.constellation} />
      {distanceLy !== undefined && (
        <FactRow label="Distance" value={`About ${formatDistance(distanceLy)}`} />
      )}
      {surfaceBrightness !== undefined && (
        <FactRow
          label="Surface brightness"
          value={`${surfaceBrightness.toFixed(1)} mag/arcsec²${dso.isSurfaceBrightnessEstimated ? " (estimate)" : ""}`}
        />
      )}
      {otherDesignations.length > 0 && (
        <FactRow label="Also known as" value={otherDesignations.join(", ")} />
      )}
    </Card>
  );
}
