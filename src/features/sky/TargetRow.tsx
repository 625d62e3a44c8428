import type { ReactNode } from "react";
import { View } from "react-native";

import { getTargetHorizontalPosition, type SkySnapshot } from "@/astronomy/solarSystem";
import { AppText } from "@/components/AppText";
import { Icon, type IconName } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { ObjectRow } from "@/components/ObjectSearchSheet";
import { formatSkyPosition, formatTargetSubtitle, getTargetTitle } from "@/formats/skyTargetText";
import type { BodyName, SkyTarget } from "@/models/skyTarget";
import { computeClearanceDeg } from "@/planning/targetPass";
import { useActiveSite } from "@/state/NightContext";
import { RADIUS, TOUCH_TARGET } from "@/theme/metrics";
import { createStylesHook } from "@/theme/usePalette";

interface TargetRowProps {
  target: SkyTarget;
  snapshot: SkySnapshot;
  onSelect(target: SkyTarget): void;
}

function getBodyIcon(name: BodyName): IconName {
  if (name === "Sun") return "sunny-outline";
  return name === "Moon" ? "moon-outline" : "planet-outline";
}

/** A search result with its position at the time that the sky shows. */
export function TargetRow({ target, snapshot, onSelect }: TargetRowProps): ReactNode {
  const styles = useStyles();
  const { horizonAltitudesDeg } = useActiveSite();
  const position = getTargetHorizontalPosition(target, snapshot);
  const isUp = computeClearanceDeg(position, horizonAltitudesDeg) > 0;
  const rowProps = {
    trailing: (
      <AppText variant={isUp ? "captionStrong" : "caption"}>
        {isUp ? formatSkyPosition(position) : "Not up"}
      </AppText>
    ),
    onPress: () => onSelect(target),
  };

  if (target.kind === "dso") return <ObjectRow dso={target.dso} {...rowProps} />;
  return (
    <ListRow
      title={getTargetTitle(target)}
      detail={formatTargetSubtitle(target, snapshot)}
      leading={
        <View style={styles.tile}>
          <Icon
            name={target.kind === "star" ? "star-outline" : getBodyIcon(target.name)}
            color="accent"
          />
        </View>
      }
      {...rowProps}
    />
  );
}

const useStyles = createStylesHook((palette) => ({
  tile: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.cell,
    backgroundColor: palette.card,
  },
}));
