/** A half-open time range in epoch milliseconds. */
export interface Interval {
  startMs: number;
  endMs: number;
}
