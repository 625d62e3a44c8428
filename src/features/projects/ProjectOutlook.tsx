import { useNavigation } from "@react-navigation/native";
import { useMemo, type ReactNode } from "react";

import { ListRow, RowGroup } from "@/components/ListRow";
import { Notice } from "@/components/Notice";
import { SubscriberGate } from "@/components/SubscriberGate";
import { formatCount } from "@/formats/quantities";
import { formatDate, formatDateWithYear } from "@/formats/time";
import type { Dso } from "@/models/dso";
import type { ProjectWithLog } from "@/models/project";
import { estimateFinish } from "@/planning/projectOutlook";
import { computeProjectProgress } from "@/planning/projectProgress";
import { computeYearPlan } from "@/planning/yearPlan";
import { useActiveSite } from "@/state/NightContext";
import { useClockValue } from "@/state/useClock";
import { useYearNights } from "@/state/useYearNights";

import { useSeason } from "./useProjectOutlook";

interface ProjectOutlookProps {
  project: ProjectWithLog;
  dso: Dso;
}

/** The season warning and earliest finish of an open project. */
export function ProjectOutlook({ project, dso }: ProjectOutlookProps): ReactNode {
  return (
    <>
      <SeasonNotice dso={dso} />
      {computeProjectProgress(project).remainingHours > 0 && (
        <SubscriberGate label="Earliest finish date" description="From the Moon-free hours ahead">
          <FinishEstimateRow project={project} dso={dso} />
        </SubscriberGate>
      )}
    </>
  );
}

function SeasonNotice({ dso }: { dso: Dso }): ReactNode {
  const season = useSeason(dso);
  if (season?.kind === "ending") {
    return (
      <Notice
        icon="hourglass-outline"
        color="caution"
        message={`Its season ends on ${formatDate(season.lastDate)}. After that it has under an hour a night.`}
      />
    );
  }
  if (season?.kind !== "closed") return null;
  const message = season.returnDate
    ? `Out of season until ${formatDate(season.returnDate)}.`
    : "No night in the next year gives it a usable hour from this site.";
  return <Notice icon="hourglass-outline" message={message} />;
}

function FinishEstimateRow({ project, dso }: ProjectOutlookProps): ReactNode {
  const navigation = useNavigation();
  const { horizon } = useActiveSite();
  const { nights } = useYearNights();
  const hasTonightBegun = useClockValue(
    (nowMs) => nowMs > (nights?.[0].window?.startMs ?? Infinity),
  );
  const yearPlan = useMemo(
    () => nights && computeYearPlan(dso, hasTonightBegun ? nights.slice(1) : nights, horizon),
    [dso, nights, hasTonightBegun, horizon],
  );

  function describeEstimate(): { title: string; detail: string } {
    if (!yearPlan)
      return { title: "Earliest finish", detail: "Counting the Moon-free hours ahead…" };
    const estimate = estimateFinish(project, yearPlan.nights);
    if (!estimate)
      return {
        title: "More than a year to finish",
        detail: "The next twelve months have too few dark, Moon-free hours",
      };
    return {
      title: `Earliest finish ${formatDateWithYear(estimate.date)}`,
      detail: `With every Moon-free hour of ${formatCount(estimate.nightCount, "clear night")}`,
    };
  }

  return (
    <RowGroup>
      <ListRow
        icon="calendar-outline"
        {...describeEstimate()}
        onPress={() => navigation.navigate("Planner", { dsoId: dso.id })}
      />
    </RowGroup>
  );
}
