import type { ReactNode } from "react";

import { ListRow } from "@/components/ListRow";
import { formatFrameSummary } from "@/formats/projectText";
import type { SavedFrame } from "@/models/frame";
import { isMosaic } from "@/planning/mosaic";

interface FrameOptionProps {
  frame: SavedFrame;
  isSelected: boolean;
  onPress(): void;
}

/** A saved frame in a list from which a project takes one. */
export function FrameOption({ frame, isSelected, onPress }: FrameOptionProps): ReactNode {
  return (
    <ListRow
      icon={isMosaic(frame) ? "grid-outline" : "scan-outline"}
      title={isMosaic(frame) ? "Saved mosaic" : "Saved frame"}
      detail={formatFrameSummary(frame)}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}
