import { useCallback, useSyncExternalStore, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Fact } from "@/components/Fact";
import { Icon } from "@/components/Icon";
import { Row } from "@/components/Stack";
import { Touchable } from "@/components/Touchable";
import { useIsCompact } from "@/components/useIsCompact";
import {
  formatDeclination,
  formatPositionAngle,
  formatRightAscension,
} from "@/formats/coordinates";
import { subscribeThrottled } from "@/utils/subscribeThrottled";

import type { DraftStore } from "./draftStore";

interface PoseReadoutProps {
  store: DraftStore;
  /** Without it the angle cannot be tapped. */
  onEditAngle?(): void;
}

/** Digits that change faster cannot be read, and each update is a React render. */
const PREVIEW_INTERVAL_MS = 125;

/** The centre and position angle. It is the only component that renders during a gesture. */
export function PoseReadout({ store, onEditAngle }: PoseReadoutProps): ReactNode {
  const { centerRa, centerDec, paDeg } = useSyncExternalStore(
    useCallback((listener) => subscribeThrottled(store, listener, PREVIEW_INTERVAL_MS), [store]),
    store.getLiveDraft,
  );
  const angleLabel = useIsCompact() ? "Angle" : "Position angle";
  const angleText = formatPositionAngle(paDeg);
  return (
    <Row justify="space-between" gap="xs" canWrap>
      <Fact label="RA (J2000)" value={formatRightAscension(centerRa)} />
      <Fact label="Dec" value={formatDeclination(centerDec)} />
      {onEditAngle ? (
        <Touchable
          aria-label={`Position angle: ${angleText}`}
          onPress={onEditAngle}
          style={styles.angle}
        >
          <AppText variant="caption">{angleLabel}</AppText>
          <Row justify="space-between" gap="xs">
            <AppText variant="bodyStrong" color="value">
              {angleText}
            </AppText>
            <Icon name="create-outline" size={16} color="accent" />
          </Row>
        </Touchable>
      ) : (
        <Fact label={angleLabel} value={angleText} />
      )}
    </Row>
  );
}

// Wide enough for three digits, so that the row keeps its layout while the frame turns.
const styles = StyleSheet.create({ angle: { minWidth: 58 } });
