import { zodResolver } from "@hookform/resolvers/zod";
import lookUpTimeZone from "@photostructure/tz-lookup";
import { useCallback, type ReactNode } from "react";
import { Controller, useForm, useWatch } from "react-hook-form";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Sheet } from "@/components/Sheet";
import { coordinateFormSchema, createCoordinateFormInput } from "@/formats/coordinateForm";
import type { GeographicPosition } from "@/models/coordinates";
import { useDatabases } from "@/state/DatabasesContext";
import { useAsyncResult } from "@/state/useAsyncResult";
import { useNowMs } from "@/state/useClock";
import { findNearestPlace } from "@/storage/placeRepository";

import { CoordinateField } from "./CoordinateField";
import { formatPlaceRegion, describeTimeZone } from "./placeText";

const AXES = ["lat", "lon"] as const;

interface CoordinatesSheetProps {
  initialPosition?: GeographicPosition;
  onSubmit(position: GeographicPosition): Promise<void>;
  onClose(): void;
}

export function CoordinatesSheet({
  initialPosition,
  onSubmit,
  onClose,
}: CoordinatesSheetProps): ReactNode {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(coordinateFormSchema),
    defaultValues: createCoordinateFormInput(initialPosition),
  });
  const position = coordinateFormSchema.safeParse(useWatch({ control })).data;

  return (
    <Sheet
      title="Coordinates"
      onClose={onClose}
      footer={
        <Button label="Continue" isBusy={formState.isSubmitting} onPress={handleSubmit(onSubmit)} />
      }
    >
      {AXES.map((axis) => (
        <Controller
          key={axis}
          control={control}
          name={axis}
          render={({ field, fieldState }) => (
            <CoordinateField
              ref={field.ref}
              axis={axis}
              input={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
              autoFocus={axis === "lat"}
            />
          )}
        />
      ))}
      <AppText variant="detail" color={position ? "value" : "secondary"}>
        {position ? <NearestPlaceText {...position} /> : "In the Americas, longitude is W."}
      </AppText>
    </Sheet>
  );
}

/** Names the place or zone at the typed position, which reveals a wrong hemisphere at once. */
function NearestPlaceText({ lat, lon }: GeographicPosition): string {
  const { placesDatabase } = useDatabases();
  const nowMs = useNowMs();
  const { latestValue: place, error } = useAsyncResult(
    useCallback(() => findNearestPlace(placesDatabase, { lat, lon }), [placesDatabase, lat, lon]),
  );
  if (error) return "The nearest town could not be looked up.";
  if (place === undefined) return "Finding the nearest town…";
  if (place) return `Near ${place.name}, ${formatPlaceRegion(place)}`;
  return `Remote, on ${describeTimeZone(lookUpTimeZone(lat, lon), nowMs)}`;
}
