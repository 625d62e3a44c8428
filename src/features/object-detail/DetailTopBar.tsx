import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/AppText";
import { FontScaleLimit } from "@/components/FontScaleLimit";
import { IconButton } from "@/components/IconButton";
import { BackButton } from "@/components/ScreenHeader";
import { Row } from "@/components/Stack";
import { useGuardedAction } from "@/components/useGuardedAction";
import { getObjectTitle } from "@/formats/objectText";
import type { Dso } from "@/models/dso";
import { useFavourites } from "@/state/FavouritesContext";
import { FADE_DURATION_MS, GUTTER, SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/usePalette";

function FavouriteButton({ dsoId }: { dsoId: string }): ReactNode {
  const { favourites, addFavourite, removeFavourite } = useFavourites();
  const isFavourite = favourites.some((favourite) => favourite.dsoId === dsoId);
  const toggleFavourite = useGuardedAction(() =>
    isFavourite ? removeFavourite(dsoId) : addFavourite(dsoId),
  );
  return (
    <IconButton
      icon={isFavourite ? "heart" : "heart-outline"}
      label={isFavourite ? "Remove from favourites" : "Add to favourites"}
      isSelected={isFavourite}
      hasHaptic
      onPress={toggleFavourite}
    />
  );
}

/** Floats over the picture. With `isOpaque` it gains a surface and the title, for scrolled content. */
export function DetailTopBar({ dso, isOpaque }: { dso: Dso; isOpaque: boolean }): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <Row gap="sm" justify="space-between" style={[styles.bar, { paddingTop: top + SPACING.md }]}>
      {isOpaque && (
        <Animated.View
          entering={FadeIn.duration(FADE_DURATION_MS)}
          style={[StyleSheet.absoluteFill, styles.surface]}
        />
      )}
      <BackButton />
      {isOpaque && (
        <FontScaleLimit>
          <AppText variant="heading" numberOfLines={1} style={styles.title}>
            {getObjectTitle(dso)}
          </AppText>
        </FontScaleLimit>
      )}
      <FavouriteButton dsoId={dso.id} />
    </Row>
  );
}

const useStyles = createStylesHook((palette) => ({
  bar: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    paddingHorizontal: GUTTER,
    paddingBottom: SPACING.sm,
    pointerEvents: "box-none",
  },
  surface: {
    borderBottomWidth: 1,
    borderBottomColor: palette.border,
    backgroundColor: palette.background,
  },
  title: { flexShrink: 1 },
}));
