import type { ReactNode } from "react";

import { Section } from "@/components/Card";
import { Chip } from "@/components/Chip";
import type { IconName } from "@/components/Icon";
import { ListRow, RowGroup } from "@/components/ListRow";
import { Sheet } from "@/components/Sheet";
import { Row } from "@/components/Stack";
import { SubscriberGate } from "@/components/SubscriberGate";
import { SwitchRow } from "@/components/SwitchRow";

import { TOGGLED_CATALOGS, type LayerSettings, type ToggledCatalog } from "./layerSettings";

interface LayersSheetProps {
  layers: LayerSettings;
  onChange(layers: LayerSettings): void;
  onOpenUniverse(): void;
  onClose(): void;
}

interface LayerSwitch {
  name: Exclude<keyof LayerSettings, "catalogs">;
  title: string;
  icon: IconName;
  detail?: string;
}

const CATALOG_NAMES: Record<ToggledCatalog, string> = {
  M: "Messier",
  NGC: "NGC",
  IC: "IC",
  C: "Caldwell",
  Sh2: "Sharpless",
};

const LAYER_SWITCHES: readonly LayerSwitch[] = [
  {
    name: "hasPictures",
    title: "Photographs",
    icon: "image-outline",
    detail: "They fade in as you zoom",
  },
  { name: "hasConstellations", title: "Constellations", icon: "analytics-outline" },
  { name: "hasMilkyWay", title: "Milky Way", icon: "sparkles-outline" },
  {
    name: "hasDaylight",
    title: "Daylight",
    icon: "sunny-outline",
    detail: "Turn off for a dark sky at any hour",
  },
  {
    name: "hasGround",
    title: "Ground",
    icon: "home-outline",
    detail: "Turn off to see below your horizon",
  },
  { name: "hasHorizontalGrid", title: "Altitude and azimuth grid", icon: "grid-outline" },
  { name: "hasEquatorialGrid", title: "RA and Dec grid", icon: "globe-outline", detail: "J2000" },
];

const UNIVERSE_DESCRIPTION = "The catalogue in 3D, by distance";

export function LayersSheet({
  layers,
  onChange,
  onOpenUniverse,
  onClose,
}: LayersSheetProps): ReactNode {
  function toggleCatalog(catalog: ToggledCatalog): void {
    const catalogs = layers.catalogs.includes(catalog)
      ? layers.catalogs.filter((otherCatalog) => otherCatalog !== catalog)
      : [...layers.catalogs, catalog];
    onChange({ ...layers, catalogs });
  }

  return (
    <Sheet title="Layers" onClose={onClose}>
      <Section title="Catalogues">
        <Row gap="sm" canWrap>
          {TOGGLED_CATALOGS.map((catalog) => (
            <Chip
              key={catalog}
              label={CATALOG_NAMES[catalog]}
              isSelected={layers.catalogs.includes(catalog)}
              onPress={() => toggleCatalog(catalog)}
            />
          ))}
        </Row>
        <SubscriberGate label="Universe view" description={UNIVERSE_DESCRIPTION}>
          <RowGroup>
            <ListRow
              title="Universe view"
              detail={UNIVERSE_DESCRIPTION}
              icon="infinite-outline"
              onPress={onOpenUniverse}
            />
          </RowGroup>
        </SubscriberGate>
      </Section>
      <Section title="Show">
        <RowGroup>
          {LAYER_SWITCHES.map(({ name, ...rowProps }) => (
            <SwitchRow
              key={name}
              {...rowProps}
              isOn={layers[name]}
              onChange={(isOn) => onChange({ ...layers, [name]: isOn })}
            />
          ))}
        </RowGroup>
      </Section>
    </Sheet>
  );
}
