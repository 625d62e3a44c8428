import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { FontScaleLimit } from "@/components/FontScaleLimit";
import { Row } from "@/components/Stack";
import { SubscriberGate } from "@/components/SubscriberGate";
import { useIsCompact } from "@/components/useIsCompact";
import { useOpenFraming } from "@/components/useOpenFraming";

export function DetailActions({ dsoId }: { dsoId: string }): ReactNode {
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const openFraming = useOpenFraming(dsoId);

  return (
    <FontScaleLimit>
      <Row gap="sm" align="stretch" canWrap>
        <Button
          label="Frame"
          icon={isCompact ? undefined : "scan-outline"}
          isFlexible
          onPress={openFraming}
        />
        <Button
          label={isCompact ? "In sky" : "Show in sky"}
          aria-label="Show in sky"
          variant="secondary"
          isFlexible
          onPress={() =>
            navigation.dispatch(StackActions.popTo("Tabs", { screen: "Sky", params: { dsoId } }))
          }
        />
        <SubscriberGate label="Plan year" style={styles.lock}>
          <Button
            label="Plan year"
            variant="secondary"
            isFlexible
            onPress={() => navigation.navigate("Planner", { dsoId })}
          />
        </SubscriberGate>
      </Row>
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({ lock: { flexGrow: 1 } });
