import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";

import { useForecast } from "./ForecastContext";

/** Extends the forecast to seven nights while the calling component's screen has focus. */
export function useWeekForecast(): void {
  const { setIsWeekShown } = useForecast();
  useFocusEffect(
    useCallback(() => {
      setIsWeekShown(true);
      return () => setIsWeekShown(false);
    }, [setIsWeekShown]),
  );
}
