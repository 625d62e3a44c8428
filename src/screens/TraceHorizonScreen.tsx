import { useMemo, type ReactNode } from "react";

import { Button } from "@/components/Button";
import { GlassPanel } from "@/components/GlassPanel";
import { useDiscardPrompt } from "@/components/useDiscardPrompt";
import { PointingNotices } from "@/features/point-mode/PointingNotices";
import { PointingView } from "@/features/point-mode/PointingView";
import { TraceControls } from "@/features/point-mode/TraceControls";
import { useCameraBackground } from "@/features/point-mode/useCameraBackground";
import { useCurrentSnapshot } from "@/features/point-mode/useCurrentSnapshot";
import { useHorizonTrace } from "@/features/point-mode/useHorizonTrace";
import { usePointing } from "@/features/point-mode/usePointing";
import type { StackScreenProps } from "@/navigation/routes";
import { GridLayer } from "@/renderer/layers/GridLayer";
import { GroundLayer } from "@/renderer/layers/GroundLayer";

const GROUND_OPACITY_OVER_CAMERA = 0.3;

export function TraceHorizonScreen({
  navigation,
  route,
}: StackScreenProps<"TraceHorizon">): ReactNode {
  const pointing = usePointing();
  const background = useCameraBackground();
  const snapshot = useCurrentSnapshot();
  const tracing = useHorizonTrace(pointing);
  const { discardPrompt, allowLeaving } = useDiscardPrompt(tracing.tracedCount > 0);

  const { altitudesDeg } = route.params;
  const tracedAltitudesDeg = useMemo(
    () => tracing.profile.map((altDeg, index) => altDeg ?? altitudesDeg[index]),
    [tracing.profile, altitudesDeg],
  );

  function reviewTrace(): void {
    allowLeaving();
    navigation.popTo("HorizonEditor", { tracedAltitudesDeg });
  }

  return (
    <PointingView
      pointing={pointing}
      background={background}
      snapshot={snapshot}
      layers={
        <>
          <GridLayer frame="horizontal" />
          <GroundLayer
            altitudesDeg={tracedAltitudesDeg}
            opacity={background.isOn ? GROUND_OPACITY_OVER_CAMERA : 1}
          />
        </>
      }
    >
      <GlassPanel>
        <PointingNotices
          pointing={pointing}
          background={background}
          fallbackAdvice="You can still set your horizon by hand."
        />
        {pointing.failure ? (
          <Button label="Set it by hand" variant="secondary" onPress={navigation.goBack} />
        ) : (
          <TraceControls pointing={pointing} tracing={tracing} onReview={reviewTrace} />
        )}
      </GlassPanel>
      {discardPrompt}
    </PointingView>
  );
}
