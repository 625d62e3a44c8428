import type { FieldOfView } from "@/models/rig";
import type { FrameGeometry } from "@/planning/mosaic";

/** One frame or mosaic to send to imaging software. */
export interface ExportTarget {
  name: string;
  frame: FrameGeometry;
  /** The nominal field of one panel; 0 × 0 when there is no rig. */
  fieldOfView: FieldOfView;
  /** Written in plain text only. */
  rigName?: string;
  /** Already formatted, as in "20:10–01:10". Written in plain text only. */
  timeRange?: string;
}
