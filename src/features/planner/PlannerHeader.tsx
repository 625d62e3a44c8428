import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "@/components/Icon";
import { ObjectImage } from "@/components/ObjectImage";
import { ScreenHeader } from "@/components/ScreenHeader";
import { Touchable } from "@/components/Touchable";
import { useIsCompact } from "@/components/useIsCompact";
import { getObjectShortName, getObjectTitle } from "@/formats/objectText";
import type { Dso } from "@/models/dso";
import { RADIUS } from "@/theme/metrics";
import { createStylesHook } from "@/theme/usePalette";

interface PlannerHeaderProps {
  dso: Dso;
  /** Adds the target's thumbnail as a button. */
  onChangeTarget?(): void;
}

export function PlannerHeader({ dso, onChangeTarget }: PlannerHeaderProps): ReactNode {
  const styles = useStyles();
  const isCompact = useIsCompact();
  return (
    <ScreenHeader
      eyebrow="Twelve-month plan"
      title={isCompact ? getObjectShortName(dso) : getObjectTitle(dso)}
      hasBackButton
      trailing={
        onChangeTarget && (
          <Touchable aria-label="Change target" onPress={onChangeTarget}>
            <ObjectImage dso={dso} width={46} />
            <View style={styles.badge}>
              <Icon name="search-outline" size={12} color="value" />
            </View>
          </Touchable>
        )
      }
    />
  );
}

const useStyles = createStylesHook((palette) => ({
  badge: {
    position: "absolute",
    right: -5,
    bottom: -5,
    width: 22,
    height: 22,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.accentBorder,
    backgroundColor: palette.surface,
  },
}));
