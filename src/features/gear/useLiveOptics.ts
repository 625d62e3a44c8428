import { useWatch } from "react-hook-form";

import { rigFormSchema } from "@/formats/rigForm";
import type { FieldOfView } from "@/models/rig";
import { computeFieldOfView, computeFocalRatio, computeImageScale } from "@/planning/optics";

import type { RigForm } from "./useRigForm";

const FIELD_OF_VIEW_SCHEMA = rigFormSchema.omit({ name: true, apertureMm: true });
const IMAGE_SCALE_SCHEMA = rigFormSchema.pick({ focalMm: true, reducer: true, pixelUm: true });
const FOCAL_RATIO_SCHEMA = rigFormSchema.pick({ focalMm: true, reducer: true, apertureMm: true });

interface LiveOptics {
  fieldOfView: FieldOfView | undefined;
  arcsecPerPixel: number | undefined;
  focalRatio: number | undefined;
}

/** Computes each figure as soon as the fields that it depends on are valid. */
export function useLiveOptics({ control }: RigForm["form"]): LiveOptics {
  const input = useWatch({ control });
  const fieldValues = FIELD_OF_VIEW_SCHEMA.safeParse(input).data;
  const scaleValues = IMAGE_SCALE_SCHEMA.safeParse(input).data;
  const ratioValues = FOCAL_RATIO_SCHEMA.safeParse(input).data;
  return {
    fieldOfView: fieldValues && computeFieldOfView(fieldValues),
    arcsecPerPixel: scaleValues && computeImageScale(scaleValues),
    focalRatio: ratioValues && computeFocalRatio(ratioValues),
  };
}
