import type { ReactNode } from "react";
import { View } from "react-native";

import { RADIUS } from "@/theme/metrics";
import { createStylesHook } from "@/theme/usePalette";

import { ListRow, type ListRowProps } from "./ListRow";
import { Touchable } from "./Touchable";

interface SwitchRowProps extends Pick<ListRowProps, "title" | "detail" | "icon" | "leading"> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** A row that toggles as a whole. The system switch is not used: it shows grey in red mode. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.detail}
      aria-checked={isOn}
      hasHaptic
      onPress={() => onChange(!isOn)}
    >
      <View aria-hidden>
        <ListRow
          {...rowProps}
          trailing={
            <View style={[styles.track, isOn && styles.trackOn]}>
              <View style={[styles.thumb, isOn && styles.thumbOn]} />
            </View>
          }
        />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  track: { width: 46, padding: 3, borderRadius: RADIUS.pill, backgroundColor: palette.track },
  trackOn: { alignItems: "flex-end", backgroundColor: palette.accent },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.pill, backgroundColor: palette.secondary },
  thumbOn: { backgroundColor: palette.onAccent },
}));
