import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { AppText } from "@/components/AppText";
import { IconButton } from "@/components/IconButton";
import { ObjectRow } from "@/components/ObjectSearchSheet";
import { Column } from "@/components/Stack";
import { useIsCompact } from "@/components/useIsCompact";
import { getObjectTitle } from "@/formats/objectText";
import { formatFrameSummary } from "@/formats/projectText";
import { formatDayAndMonth, formatHours } from "@/formats/time";
import type { SavedFrame } from "@/models/frame";
import { useNight } from "@/state/NightContext";

import type { SavedItem } from "./useSavedItems";

/** A row's usable time on the selected night. */
export function UsableHours({ hours }: { hours: number }): ReactNode {
  const { night, isTonight } = useNight();
  return (
    <Column align="flex-end">
      <AppText variant="bodyStrong" color={hours > 0 ? "value" : "secondary"}>
        {hours > 0 ? formatHours(hours) : "0 h"}
      </AppText>
      <AppText variant="caption">{isTonight ? "tonight" : formatDayAndMonth(night.date)}</AppText>
    </Column>
  );
}

export function FavouriteRow({ item: { dso, usableHours } }: { item: SavedItem }): ReactNode {
  const navigation = useNavigation();
  return (
    <ObjectRow
      dso={dso}
      trailing={<UsableHours hours={usableHours} />}
      onPress={() => navigation.navigate("ObjectDetail", { dsoId: dso.id })}
    />
  );
}

interface FrameRowProps {
  item: SavedItem;
  frame: SavedFrame;
  onDelete(): void;
}

export function FrameRow({
  item: { dso, usableHours },
  frame,
  onDelete,
}: FrameRowProps): ReactNode {
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  return (
    <ObjectRow
      dso={dso}
      detail={formatFrameSummary(frame)}
      {...(isCompact && { leading: false })}
      trailing={<UsableHours hours={usableHours} />}
      control={
        <IconButton
          icon="trash-outline"
          label={`Delete frame of ${getObjectTitle(dso)}`}
          variant="plain"
          onPress={onDelete}
        />
      }
      onPress={() => navigation.navigate("Framing", { dsoId: dso.id, frameId: frame.id })}
    />
  );
}
