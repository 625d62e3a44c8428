import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { getFinderRingArcmin } from "@/components/FinderChart";
import { FontScaleLimit } from "@/components/FontScaleLimit";
import { Row } from "@/components/Stack";
import { formatAngularSize } from "@/formats/objectText";
import type { Dso } from "@/models/dso";
import { findObjectPicture } from "@/storage/pictureLibrary";

/** Credits the photograph of `dso`, or says that its image is a chart. Credits has the full text. */
export function ImageCredit({ dso }: { dso: Dso }): ReactNode {
  const picture = findObjectPicture(dso)?.picture;
  if (!picture) {
    return (
      <AppText variant="caption">
        Chart from catalogue data · ring {formatAngularSize(getFinderRingArcmin(dso))} across
      </AppText>
    );
  }
  return (
    <FontScaleLimit>
      <Row gap="xs">
        <AppText variant="caption" numberOfLines={1} style={styles.author}>
          Photo: {picture.credit}
        </AppText>
        <AppText variant="caption" style={styles.licence}>
          · {picture.licence}, modified
        </AppText>
      </Row>
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  author: { flexShrink: 1 },
  licence: { flexShrink: 0, maxWidth: "65%" },
});
