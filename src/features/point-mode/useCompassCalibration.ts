import { useGuardedAction } from "@/components/useGuardedAction";
import type { CompassCalibration } from "@/models/compassCalibration";
import { useServices } from "@/state/ServicesContext";
import { useNowMs } from "@/state/useClock";
import { useStoredRecord } from "@/state/useStoredRecord";
import { COMPASS_CALIBRATION_RECORD } from "@/storage/compassCalibrationRecord";
import { MS_PER_HOUR } from "@/utils/time";

/** Compass error depends on the metal nearby, so an alignment holds for one night. */
const ALIGNMENT_LIFETIME_MS = 12 * MS_PER_HOUR;

interface CalibrationState {
  isLoaded: boolean;
  /** The offset of the user's alignment; null if there is none or it has expired. */
  alignedOffsetDeg: number | null;
  saveCalibration(offsetDeg: number, source: CompassCalibration["source"]): void;
}

export function useCompassCalibration(): CalibrationState {
  const { clock } = useServices();
  const nowMs = useNowMs();
  const [calibration, storeCalibration] = useStoredRecord(COMPASS_CALIBRATION_RECORD);
  const saveCalibration = useGuardedAction(
    (offsetDeg: number, source: CompassCalibration["source"]) =>
      storeCalibration({ offsetDeg, source, setAt: new Date(clock.getNowMs()).toISOString() }),
  );
  const isAligned =
    calibration?.source === "moon" && nowMs - Date.parse(calibration.setAt) < ALIGNMENT_LIFETIME_MS;

  return {
    isLoaded: calibration !== undefined,
    alignedOffsetDeg: isAligned ? calibration.offsetDeg : null,
    saveCalibration,
  };
}
