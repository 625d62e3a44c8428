import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Section } from "@/components/Card";
import { FactRow } from "@/components/Fact";
import { ListRow, RowGroup } from "@/components/ListRow";
import { Column } from "@/components/Stack";
import { useOpenFraming } from "@/components/useOpenFraming";
import { formatFieldOfView, formatRigFit } from "@/formats/rigText";
import { formatMonth } from "@/formats/time";
import type { Rig } from "@/models/rig";
import { countGridPanels } from "@/planning/mosaic";
import { computeFieldOfView } from "@/planning/optics";
import { computeRigFit } from "@/planning/rigFit";
import type { HourTotals, MonthSummary } from "@/planning/yearSummary";
import { useRigs } from "@/state/RigsContext";
import { SPACING } from "@/theme/metrics";

import { formatTotalHours } from "./plannerText";
import type { TargetYear } from "./useTargetYear";

interface RigSectionProps {
  year: TargetYear;
  month: MonthSummary;
}

/** How the target fits the active rig, and the Moon-free hours that each panel can get. */
export function RigSection({ year, month }: RigSectionProps): ReactNode {
  const navigation = useNavigation();
  const { activeRig } = useRigs();
  return (
    <Section title="With your rig">
      {activeRig ? (
        <PanelHours year={year} month={month} rig={activeRig} />
      ) : (
        <RowGroup>
          <ListRow
            icon="telescope-outline"
            title="Add your rig"
            detail="See the fit, the panels and the hours for each"
            onPress={() => navigation.navigate("RigForm")}
          />
        </RowGroup>
      )}
    </Section>
  );
}

function PanelHours({
  year: { dso, summary },
  month,
  rig,
}: RigSectionProps & { rig: Rig }): ReactNode {
  const openFraming = useOpenFraming(dso.id);
  const fit = computeRigFit(dso, rig);
  const panelCount = fit.kind === "mosaic" ? countGridPanels(fit) : 1;
  const formatPanelHours = ({ moonFreeHours }: HourTotals): string =>
    `${formatTotalHours(moonFreeHours / panelCount)} Moon-free`;

  return (
    <RowGroup>
      <ListRow
        icon={panelCount > 1 ? "grid-outline" : "scan-outline"}
        title={formatRigFit(fit)}
        detail={`${rig.name} · ${formatFieldOfView(computeFieldOfView(rig))}`}
        onPress={openFraming}
      />
      <Column gap="sm" style={styles.facts}>
        <FactRow label="Panels" value={String(panelCount)} />
        <FactRow
          label={`Per panel in ${formatMonth(month.startDate).slice(0, 3)}`}
          value={formatPanelHours(month)}
        />
        <FactRow label="Per panel in a year" value={formatPanelHours(summary)} />
      </Column>
    </RowGroup>
  );
}

const styles = StyleSheet.create({ facts: { paddingVertical: SPACING.md } });
