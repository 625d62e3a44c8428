import { useState, type PropsWithChildren, type ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { ScreenFooter } from "@/components/Screen";
import { Column } from "@/components/Stack";
import type { Dso } from "@/models/dso";
import { GUTTER, SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/usePalette";

import { DetailActions } from "./DetailActions";
import { DetailTopBar } from "./DetailTopBar";
import { ObjectHero } from "./ObjectHero";

/** The scroll offset at which the title approaches the top bar on the smallest phone. */
const OPAQUE_BAR_OFFSET = 110;

/** The picture, the floating bar and the pinned actions, round scrolling `children`. */
export function DetailLayout({
  dso,
  score,
  children,
}: PropsWithChildren<{ dso: Dso; score: number | undefined }>): ReactNode {
  const styles = useStyles();
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <View style={styles.screen}>
      <DetailTopBar dso={dso} isOpaque={isScrolled} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsScrolled(nativeEvent.contentOffset.y > OPAQUE_BAR_OFFSET)
        }
      >
        <ObjectHero dso={dso} score={score} />
        <Column gap="md" style={styles.content}>
          {children}
        </Column>
      </ScrollView>
      <ScreenFooter>
        <DetailActions dsoId={dso.id} />
      </ScreenFooter>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  // A flat ground, so that the picture fades into it without an edge at any scroll offset.
  screen: { flex: 1, backgroundColor: palette.background },
  content: { paddingTop: 2, paddingHorizontal: GUTTER, paddingBottom: SPACING.xl },
}));
