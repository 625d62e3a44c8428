import { useRef, useState, type ReactNode } from "react";
import type { ScrollView } from "react-native";

import { ObjectSearchSheet } from "@/components/ObjectSearchSheet";
import { ScrollScreen } from "@/components/Screen";
import { Column } from "@/components/Stack";
import type { Dso } from "@/models/dso";

import { PlannerHeader } from "./PlannerHeader";
import { PlannerProgress } from "./PlannerProgress";
import { UnusableState } from "./UnusableState";
import { useTargetYear } from "./useTargetYear";
import { YearOverview } from "./YearOverview";

interface YearPlannerProps {
  dso: Dso;
  onSelectTarget(dso: Dso): void;
}

export function YearPlanner({ dso, onSelectTarget }: YearPlannerProps): ReactNode {
  const year = useTargetYear(dso);
  const scrollRef = useRef<ScrollView>(null);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const openSearch = (): void => setIsSearchOpen(true);

  return (
    <ScrollScreen ref={scrollRef} header={<PlannerHeader dso={dso} onChangeTarget={openSearch} />}>
      {year && year.summary.usableNightCount > 0 ? (
        <YearOverview year={year} scrollRef={scrollRef} />
      ) : (
        <Column isFlexible justify="center">
          {year ? <UnusableState year={year} onChangeTarget={openSearch} /> : <PlannerProgress />}
        </Column>
      )}
      {isSearchOpen && (
        <ObjectSearchSheet
          title="Plan another target"
          onSelect={onSelectTarget}
          onClose={() => setIsSearchOpen(false)}
        />
      )}
    </ScrollScreen>
  );
}
