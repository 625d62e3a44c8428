import { NotificationFeedbackType, notificationAsync, selectionAsync } from "expo-haptics";
import { useEffect, useRef, useState } from "react";

import { convertVectorToHorizontal } from "@/astronomy/frames";
import { HORIZON_POINT_COUNT } from "@/models/site";
import {
  computeTracedProfile,
  EMPTY_HORIZON_TRACE,
  extendTrace,
  interruptTrace,
  type TracedProfile,
} from "@/planning/horizonTrace";

import type { Pointing } from "./usePointing";

export interface HorizonTracing {
  profile: TracedProfile;
  tracedCount: number;
  isRecording: boolean;
  setIsRecording(isRecording: boolean): void;
}

function countTracedPoints(profile: TracedProfile): number {
  return profile.filter((altDeg) => altDeg !== null).length;
}

/** Records the path of the crosshair. Recording pauses when the last direction is reached. */
export function useHorizonTrace({ skyCamera, hasHeading }: Pointing): HorizonTracing {
  const traceRef = useRef(EMPTY_HORIZON_TRACE);
  const [profile, setProfile] = useState(() => computeTracedProfile(EMPTY_HORIZON_TRACE));
  const [isRecording, setIsRecording] = useState(false);

  useEffect(() => {
    if (!isRecording || !hasHeading) return;
    traceRef.current = interruptTrace(traceRef.current);

    return skyCamera.subscribe(() => {
      const previousTrace = traceRef.current;
      traceRef.current = extendTrace(
        previousTrace,
        convertVectorToHorizontal(skyCamera.getDirection()),
      );
      if (traceRef.current === previousTrace) return;

      const previousProfile = computeTracedProfile(previousTrace);
      const nextProfile = computeTracedProfile(traceRef.current);
      if (nextProfile.some((altDeg, index) => altDeg !== previousProfile[index]))
        setProfile(nextProfile);

      const tracedCount = countTracedPoints(nextProfile);
      if (tracedCount === countTracedPoints(previousProfile)) return;
      if (tracedCount < HORIZON_POINT_COUNT) {
        void selectionAsync();
      } else {
        void notificationAsync(NotificationFeedbackType.Success);
        setIsRecording(false);
      }
    });
  }, [skyCamera, isRecording, hasHeading]);

  return { profile, tracedCount: countTracedPoints(profile), isRecording, setIsRecording };
}
