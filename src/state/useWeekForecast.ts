import { useFocusEffect } from "@react-navigation/native";

import { useForecast } from "./ForecastContext";

/** Extends the forecast to seven nights while the calling component's screen has focus. */
export function useWeekForecast(): void {
  useFocusEffect(useForecast().addWeekConsumer);
}
