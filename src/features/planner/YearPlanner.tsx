import { useRef, useState, type ReactNode } from "react";
import type { ScrollView } from "react-native";

import { ObjectSearchSheet } from "@/components/ObjectSearchSheet";
import { ScrollScreen } from "@/components/Screen";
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

  function renderYear(): ReactNode {
    if (!year) return <PlannerProgress />;
    if (year.summary.usableNightCount === 0)
      return <UnusableState year={year} onChangeTarget={openSearch} />;
    return <YearOverview year={year} scrollRef={scrollRef} />;
  }

  return (
    <ScrollScreen ref={scrollRef} header={<PlannerHeader dso={dso} onChangeTarget={openSearch} />}>
      {renderYear()}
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
