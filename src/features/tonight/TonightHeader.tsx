import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { BrandMark, Wordmark } from "@/components/BrandMark";
import { Chip } from "@/components/Chip";
import { IconButton } from "@/components/IconButton";
import { NightStepper } from "@/components/NightStepper";
import { RedModeButton } from "@/components/RedModeButton";
import { Column, Row } from "@/components/Stack";
import { useIsCompact } from "@/components/useIsCompact";
import { formatFullWeekday } from "@/formats/time";
import { useActiveSite, useNight } from "@/state/NightContext";
import { SPACING } from "@/theme/metrics";

export function TonightHeader({ onSearch }: { onSearch(): void }): ReactNode {
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const { site } = useActiveSite();
  const { night, isTonight } = useNight();

  return (
    <Column gap="sm" style={styles.header}>
      <Row gap="xs">
        {isCompact ? <BrandMark size={34} /> : <Wordmark />}
        <Row isFlexible justify="flex-end">
          <IconButton icon="search-outline" label="Search" variant="plain" onPress={onSearch} />
          <RedModeButton />
          <Chip
            icon="location-outline"
            label={site.name}
            aria-label={`Site: ${site.name}`}
            onPress={() => navigation.navigate("Sites")}
            style={styles.siteChip}
          />
        </Row>
      </Row>
      <Row justify="space-between" gap="xs" canWrap>
        <AppText variant={isCompact && !isTonight ? "heading" : "display"} role="heading">
          {isTonight ? "Tonight" : formatFullWeekday(night.date)}
        </AppText>
        <NightStepper />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.md },
  siteChip: { flexShrink: 1, marginLeft: SPACING.xs },
});
