import type { ReactNode } from "react";

import { formatObjectSubtitle, getObjectTitle } from "@/formats/objectText";
import type { Dso } from "@/models/dso";
import { useCatalog } from "@/state/CatalogContext";
import { useSearchIndex } from "@/state/useSearchIndex";
import { RADIUS, TOUCH_TARGET } from "@/theme/metrics";

import { ListRow, type ListRowProps } from "./ListRow";
import { ObjectImage } from "./ObjectImage";
import { SearchSheet } from "./SearchSheet";

/** A list row with the object's thumbnail, title and type. */
export function ObjectRow({ dso, ...rowProps }: { dso: Dso } & Partial<ListRowProps>): ReactNode {
  return (
    <ListRow
      title={getObjectTitle(dso)}
      detail={formatObjectSubtitle(dso)}
      leading={<ObjectImage dso={dso} width={TOUCH_TARGET} borderRadius={RADIUS.cell} />}
      {...rowProps}
    />
  );
}

interface ObjectSearchSheetProps {
  title: string;
  /** Listed until the user types. Defaults to the featured objects. */
  suggestions?: readonly Dso[];
  /** Called after `onClose`. */
  onSelect(dso: Dso): void;
  onClose(): void;
}

/** Picks one deep-sky object of the user's tier. */
export function ObjectSearchSheet({
  title,
  suggestions,
  onSelect,
  onClose,
}: ObjectSearchSheetProps): ReactNode {
  const { featuredObjects } = useCatalog();
  const index = useSearchIndex();

  function selectObject(dso: Dso): void {
    onClose();
    onSelect(dso);
  }

  return (
    <SearchSheet
      title={title}
      index={index}
      suggestions={suggestions?.length ? suggestions : featuredObjects}
      renderRow={(dso) => <ObjectRow dso={dso} onPress={() => selectObject(dso)} />}
      onClose={onClose}
    />
  );
}
