import type { ReactNode } from "react";

import { ScrollScreen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { Column } from "@/components/Stack";
import { useShowToast } from "@/components/Toast";
import { useDiscardPrompt } from "@/components/useDiscardPrompt";
import { AltitudeSliders } from "@/features/horizon/AltitudeSliders";
import { HorizonFooter } from "@/features/horizon/HorizonFooter";
import { HorizonTools } from "@/features/horizon/HorizonTools";
import { SkylineCard } from "@/features/horizon/SkylineCard";
import { useHorizonDraft } from "@/features/horizon/useHorizonDraft";
import type { StackScreenProps } from "@/navigation/routes";
import { useActiveSite } from "@/state/NightContext";
import { useSites } from "@/state/SitesContext";

export function HorizonEditorScreen({
  navigation,
  route,
}: StackScreenProps<"HorizonEditor">): ReactNode {
  const showToast = useShowToast();
  const { site } = useActiveSite();
  const { saveHorizonProfile } = useSites();
  const { altitudesDeg, hasChanges, setAltitudes, setAltitude, drawStroke } = useHorizonDraft(
    route.params?.tracedAltitudesDeg,
  );
  const { discardPrompt, allowLeaving } = useDiscardPrompt(hasChanges);

  async function saveDraft(): Promise<void> {
    await saveHorizonProfile({ siteId: site.id, altitudesDeg });
    showToast({ message: "Horizon saved" });
    allowLeaving();
    navigation.goBack();
  }

  return (
    <ScrollScreen
      header={
        <Column gap="md">
          <ScreenHeader eyebrow={site.name} title="Horizon" hasBackButton />
          <SkylineCard altitudesDeg={altitudesDeg} onStroke={drawStroke} />
        </Column>
      }
      footer={
        <HorizonFooter hasChanges={hasChanges} onDiscard={navigation.goBack} onSave={saveDraft} />
      }
    >
      <HorizonTools altitudesDeg={altitudesDeg} onChange={setAltitudes} />
      <AltitudeSliders altitudesDeg={altitudesDeg} onChange={setAltitude} />
      {discardPrompt}
    </ScrollScreen>
  );
}
