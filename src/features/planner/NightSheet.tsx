import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { createMoonSeparationFunction, getMoonPhaseName } from "@/astronomy/moon";
import { computeTargetPath } from "@/astronomy/targetPath";
import { AltitudeChart } from "@/components/AltitudeChart";
import { Button } from "@/components/Button";
import { Fact } from "@/components/Fact";
import { IconButton } from "@/components/IconButton";
import { ListRow } from "@/components/ListRow";
import { MoonDisc } from "@/components/MoonDisc";
import { NauticalNotice } from "@/components/NauticalNotice";
import { Sheet } from "@/components/Sheet";
import { Row } from "@/components/Stack";
import { ZoneCaption } from "@/components/ZoneCaption";
import { formatMoonTimes } from "@/formats/moonText";
import { formatDegrees, formatPercent } from "@/formats/quantities";
import { formatDateWithYear, formatHours } from "@/formats/time";
import { useNight } from "@/state/NightContext";
import { useTimeFormat } from "@/state/useTimeFormat";

import type { TargetYear } from "./useTargetYear";

interface NightSheetProps {
  year: TargetYear;
  nightIndex: number;
  onOpenNight(date: string): void;
  onClose(): void;
}

export function NightSheet({ year, nightIndex, onOpenNight, onClose }: NightSheetProps): ReactNode {
  const navigation = useNavigation();
  const { selectDate } = useNight();
  const { formatTime } = useTimeFormat();
  const { dso, nights } = year;
  const night = nights[nightIndex];
  const { usableHours, moonFreeHours } = year.summary.nights[nightIndex];
  const { transitMs, raDeg, decDeg } = computeTargetPath(dso, night);
  const computeMoonSeparationDeg = createMoonSeparationFunction(
    night.ephemeris,
    night.solarMidnightMs,
  );

  function showOnTonight(): void {
    selectDate(night.date);
    navigation.dispatch(StackActions.popTo("Tabs", { screen: "Tonight" }));
  }

  const footer = (
    <Row gap="sm">
      <IconButton
        icon="chevron-back"
        label="Previous night"
        hasHaptic
        disabled={nightIndex === 0}
        onPress={() => onOpenNight(nights[nightIndex - 1].date)}
      />
      <Button label="Show on Tonight" isFlexible onPress={showOnTonight} />
      <IconButton
        icon="chevron-forward"
        label="Next night"
        hasHaptic
        disabled={nightIndex === nights.length - 1}
        onPress={() => onOpenNight(nights[nightIndex + 1].date)}
      />
    </Row>
  );

  return (
    <Sheet title={formatDateWithYear(night.date)} footer={footer} onClose={onClose}>
      <Row justify="space-between" gap="md" canWrap>
        <Fact label="Usable" value={formatHours(usableHours)} />
        <Fact label="Moon-free" value={formatHours(moonFreeHours)} />
        <Fact label="To Moon" value={formatDegrees(computeMoonSeparationDeg(raDeg, decDeg))} />
        <Fact label="Transit" value={formatTime(transitMs)} />
      </Row>
      <AltitudeChart target={dso} night={night} />
      <NauticalNotice night={night} />
      <ListRow
        leading={<MoonDisc moon={night} size={36} />}
        title={getMoonPhaseName(night)}
        detail={`${formatPercent(night.moonIlluminatedFraction)} lit, ${formatMoonTimes(night, formatTime)}`}
      />
      <ZoneCaption timeMs={night.solarMidnightMs} />
    </Sheet>
  );
}
