import type { ReactNode } from "react";

import { ListRow, RowGroup } from "@/components/ListRow";
import { Sheet } from "@/components/Sheet";

export function GuideSheet({ onClose }: { onClose(): void }): ReactNode {
  return (
    <Sheet title="Reading this view" onClose={onClose}>
      <RowGroup>
        <ListRow
          icon="hand-left-outline"
          title="Drag, pinch and tap"
          detail="Drag to circle the Sun and pinch to change scale. Tap an object for its distance and details. Faint specks belong to another scale."
        />
        <ListRow
          icon="disc-outline"
          title="Each ring is ten times farther"
          detail="Every object lies in its true direction from the Sun. The rings lie in the plane of the Milky Way and are marked in light-years (ly). A thin line joins each photograph to that plane."
        />
        <ListRow
          icon="pencil-outline"
          title="The Milky Way is a sketch"
          detail="Its glow and dashed edge are only a guide: a disc 100,000 light-years across, squeezed by the scale. Photographs are not to scale."
        />
        <ListRow
          icon="eye-off-outline"
          title="The gap is our own dust"
          detail="Few galaxies appear near the rings, because the Milky Way hides what is behind it."
        />
        <ListRow
          icon="resize-outline"
          title="Distances are estimates"
          detail="Those of some nebulae and nearby galaxies can be out by a factor of two or more."
        />
      </RowGroup>
    </Sheet>
  );
}
