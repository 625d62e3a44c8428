import { useRef, type ReactNode } from "react";
import type { ScrollView } from "react-native";

import { ActiveItemList } from "@/components/ActiveItemList";
import { Button } from "@/components/Button";
import { ScrollScreen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { useGuardedAction } from "@/components/useGuardedAction";
import { formatRigFigures } from "@/features/gear/equipmentText";
import { NoRigCard } from "@/features/gear/NoRigCard";
import { RigSummary } from "@/features/gear/RigSummary";
import type { StackScreenProps } from "@/navigation/routes";
import { useRigs } from "@/state/RigsContext";

export function GearScreen({ navigation }: StackScreenProps<"Gear">): ReactNode {
  const { rigs, activeRig, activateRig } = useRigs();
  const scrollRef = useRef<ScrollView>(null);
  const switchRig = useGuardedAction(async (rigId: string) => {
    await activateRig(rigId);
    scrollRef.current?.scrollTo({ y: 0 });
  });

  return (
    <ScrollScreen
      ref={scrollRef}
      header={<ScreenHeader title="Gear" hasBackButton />}
      footer={
        <Button label="Add a rig" icon="add" onPress={() => navigation.navigate("RigForm")} />
      }
    >
      {activeRig ? (
        <ActiveItemList
          items={rigs}
          activeItem={activeRig}
          activeLabel="Active rig"
          icon="telescope-outline"
          describeItem={formatRigFigures}
          onActivate={switchRig}
          onEdit={(rigId) => navigation.navigate("RigForm", { rigId })}
        >
          <RigSummary rig={activeRig} />
        </ActiveItemList>
      ) : (
        <NoRigCard />
      )}
    </ScrollScreen>
  );
}
