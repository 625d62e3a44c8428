import { useCallback } from "react";

import type { StarChart } from "@/models/star";
import type { SqlExecutor } from "@/services/database";
import { loadStarChart } from "@/storage/starRepository";

import { useDatabases } from "./DatabasesContext";
import { useRequiredAsyncResult } from "./useAsyncResult";

const chartsByDatabase = new WeakMap<SqlExecutor, Promise<StarChart>>();

function getStarChart(database: SqlExecutor): Promise<StarChart> {
  const chart = chartsByDatabase.get(database) ?? loadStarChart(database);
  chartsByDatabase.set(database, chart);
  return chart;
}

/** Returns the star chart, which is read once and shared; `undefined` until it has loaded. */
export function useStarChart(): StarChart | undefined {
  const { starsDatabase } = useDatabases();
  const loadChart = useCallback(() => getStarChart(starsDatabase), [starsDatabase]);
  return useRequiredAsyncResult(loadChart).value;
}
