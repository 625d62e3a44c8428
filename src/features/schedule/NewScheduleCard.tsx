import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useCallback, type ReactNode } from "react";

import { Button } from "@/components/Button";
import { LeadCard } from "@/components/LeadCard";
import { useAsyncAction } from "@/components/useAsyncAction";
import { formatOmittedProjects, formatScheduleSummary } from "@/formats/scheduleText";
import {
  createBlocks,
  selectLeadingTargets,
  type ScheduleConditions,
} from "@/planning/nightSchedule";
import { useActiveSite, useNight } from "@/state/NightContext";
import { useRigs } from "@/state/RigsContext";
import { useSchedules } from "@/state/SchedulesContext";
import { useRequiredAsyncResult } from "@/state/useAsyncResult";
import { useTimeFormat } from "@/state/useTimeFormat";

import { createPlannedBlocks } from "./plannedTarget";
import { ScheduleFootnote } from "./ScheduleFootnote";
import { ScheduleTimeline } from "./ScheduleTimeline";
import { NO_LIMITS } from "./useScheduleConditions";
import { useTargetSources } from "./useTargetSources";

const OWN_TARGETS_TEXT = "The highest of your favourites and open projects.";

/** Previews the best schedule for a night that has none, and stores it in one tap. */
export function NewScheduleCard({ conditions }: { conditions: ScheduleConditions }): ReactNode {
  const navigation = useNavigation();
  const { site } = useActiveSite();
  const { night, isTonight } = useNight();
  const { activeRig } = useRigs();
  const { formatTime } = useTimeFormat();
  const { saveSchedule } = useSchedules();
  const { hasOwnTargets, openProjectDsoIds, listOwnTargets, listTopTargets } =
    useTargetSources(conditions);

  const createProposal = useCallback(async () => {
    const ownTargets = await listOwnTargets();
    const usesOwnTargets = ownTargets.length > 0;
    const targets = usesOwnTargets
      ? ownTargets
      : await selectLeadingTargets(await listTopTargets(), conditions);
    const proposedBlocks = createPlannedBlocks(await createBlocks(targets, conditions), targets);
    const omittedProjectObjects = ownTargets
      .map(({ dso }) => dso)
      .filter(({ id }) => openProjectDsoIds.has(id))
      .filter(({ id }) => !proposedBlocks.some(({ dsoId }) => dsoId === id));
    return { usesOwnTargets, blocks: proposedBlocks, omittedProjectObjects };
  }, [listOwnTargets, listTopTargets, openProjectDsoIds, conditions]);
  // A hidden tab stays mounted, and would otherwise compete with the visible one for each frame.
  const { latestValue: proposal, isPending } = useRequiredAsyncResult(
    useIsFocused() ? createProposal : null,
  );
  const { blocks = [], usesOwnTargets = hasOwnTargets } = proposal ?? {};
  const [storeProposal, isSaving] = useAsyncAction(async () => {
    // A forecast can arrive just before the tap, and make the proposal on screen stale.
    const currentBlocks = isPending ? (await createProposal()).blocks : blocks;
    if (currentBlocks.length === 0) return;
    await saveSchedule({ siteId: site.id, date: night.date, ...NO_LIMITS, blocks: currentBlocks });
  });

  function describeSource(): string {
    if (proposal && proposal.omittedProjectObjects.length > 0)
      return `${OWN_TARGETS_TEXT} ${formatOmittedProjects(proposal.omittedProjectObjects)}`;
    if (usesOwnTargets) return OWN_TARGETS_TEXT;
    const topText = activeRig ? `top targets for your ${activeRig.name}` : "top targets";
    return hasOwnTargets
      ? `None of your favourites or projects has a usable hour, so this uses the ${topText}.`
      : `The ${topText}, each at its highest. Add favourites to plan around your own.`;
  }

  if (proposal?.blocks.length === 0) {
    return (
      <LeadCard
        label="Nothing to schedule"
        labelColor="caution"
        title="No target is up for long enough"
        message="A block needs a full clear hour above your horizon."
      >
        <Button
          label="Edit horizon"
          variant="secondary"
          onPress={() => navigation.navigate("HorizonEditor")}
        />
      </LeadCard>
    );
  }

  return (
    <LeadCard
      label="Suggested schedule"
      title={formatScheduleSummary(blocks, formatTime) || "Choosing targets…"}
      message={describeSource()}
    >
      <ScheduleTimeline blocks={blocks} conditions={conditions} isProposal />
      <Button
        label={isTonight ? "Schedule tonight" : "Schedule this night"}
        icon="checkmark"
        isBusy={!proposal || isSaving}
        hasHaptic
        onPress={storeProposal}
      />
      <ScheduleFootnote />
    </LeadCard>
  );
}
