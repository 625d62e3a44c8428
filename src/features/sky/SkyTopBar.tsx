import type { ReactNode } from "react";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { Row } from "@/components/Stack";
import { Touchable } from "@/components/Touchable";
import { useIsCompact } from "@/components/useIsCompact";
import { useEntitlement } from "@/state/EntitlementContext";
import { RADIUS, SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/usePalette";

interface SkyTopBarProps {
  onOpenSearch(): void;
  onOpenLayers(): void;
  onOpenPointMode(): void;
  onOpenUniverse(): void;
}

export function SkyTopBar({
  onOpenSearch,
  onOpenLayers,
  onOpenPointMode,
  onOpenUniverse,
}: SkyTopBarProps): ReactNode {
  const styles = useStyles();
  const { isSubscriber } = useEntitlement();
  const isCompact = useIsCompact();
  return (
    <Row gap="sm">
      <Touchable aria-label="Search the sky" onPress={onOpenSearch} style={styles.search}>
        <Icon name="search-outline" size={18} color="value" />
        <AppText numberOfLines={1} style={styles.placeholder}>
          {isCompact ? "Search" : "Search the sky"}
        </AppText>
      </Touchable>
      {isSubscriber && (
        <IconButton icon="infinite-outline" label="Open Universe view" onPress={onOpenUniverse} />
      )}
      <IconButton icon="layers-outline" label="Layers" onPress={onOpenLayers} />
      <IconButton icon="compass-outline" label="Point mode" onPress={onOpenPointMode} />
    </Row>
  );
}

const useStyles = createStylesHook((palette) => ({
  search: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.accentBorder,
    backgroundColor: palette.glass,
  },
  placeholder: { flex: 1 },
}));
