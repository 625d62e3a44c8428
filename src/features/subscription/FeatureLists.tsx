import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Card, Section } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { ListRow, RowGroup, type ListRowProps } from "@/components/ListRow";
import { Row } from "@/components/Stack";

const SUBSCRIBER_FEATURES: ListRowProps[] = [
  {
    icon: "calendar-outline",
    title: "Twelve-month planner",
    detail: "Every worthwhile night and the best months for any target",
  },
  {
    icon: "grid-outline",
    title: "Mosaics",
    detail: "Up to 5 × 5 panels, ready for your capture software",
  },
  {
    icon: "telescope-outline",
    title: "Fainter objects",
    detail: "Thousands more from NGC, IC and Sharpless",
  },
  {
    icon: "color-filter-outline",
    title: "Narrowband and broadband verdicts",
    detail: "Which filters suit tonight’s Moon and your sky",
  },
  {
    icon: "eye-outline",
    title: "Transparency",
    detail: "An hourly estimate of haze and high cloud",
  },
  {
    icon: "options-outline",
    title: "Advanced filters",
    detail: "Magnitude, surface brightness and constellation",
  },
  {
    icon: "infinite-outline",
    title: "Universe view",
    detail: "The catalogue in 3D, from nearby clusters to far galaxies",
  },
];

const FREE_FEATURES = [
  "Top targets",
  "Conditions",
  "3D sky",
  "Point mode",
  "Search",
  "Framing",
  "No account",
  "No adverts",
];

export function SubscriberFeatureList(): ReactNode {
  return (
    <Section title="What it adds">
      <RowGroup>
        {SUBSCRIBER_FEATURES.map((feature) => (
          <ListRow key={feature.title} {...feature} />
        ))}
      </RowGroup>
    </Section>
  );
}

export function FreeFeatureList(): ReactNode {
  return (
    <Section title="What stays free">
      <Card style={styles.grid}>
        {FREE_FEATURES.map((feature) => (
          <Row key={feature} gap="sm" style={styles.cell}>
            <Icon name="checkmark" size={18} color="good" />
            <AppText variant="detail" style={styles.label}>
              {feature}
            </AppText>
          </Row>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap" },
  cell: { flexBasis: "40%", flexGrow: 1 },
  label: { flexShrink: 1 },
});
