import { useState, type ReactNode } from "react";
import { useFormState, useWatch, type UseFormReturn } from "react-hook-form";

import { FormField } from "@/components/FormField";
import { ListRow, RowGroup } from "@/components/ListRow";
import { Notice } from "@/components/Notice";
import { formatGeographicPosition } from "@/formats/geographicCoordinates";
import type { GeographicPosition } from "@/models/coordinates";
import type { SiteDraft } from "@/models/site";
import { computeDistanceKm } from "@/planning/geography";
import { useDatabases } from "@/state/DatabasesContext";
import { useNowMs } from "@/state/useClock";

import { BortlePicker } from "./BortlePicker";
import { CoordinatesSheet } from "./CoordinatesSheet";
import { describeTimeZone } from "./placeText";
import { createDraftFromPosition } from "./siteDrafts";
import { TimeZoneSheet } from "./TimeZoneSheet";

/** A shorter move only refines the position, and keeps the values that were derived from it. */
const MIN_RELOCATION_KM = 5;

const USER_EDIT = { shouldDirty: true, shouldValidate: true };

interface SiteFieldsProps {
  form: UseFormReturn<SiteDraft>;
  isNewSite: boolean;
}

export function SiteFields({ form, isNewSite }: SiteFieldsProps): ReactNode {
  const { control, setValue } = form;
  const { placesDatabase } = useDatabases();
  const nowMs = useNowMs();
  const { errors, dirtyFields } = useFormState({ control });
  const [lat, lon, tz, bortle] = useWatch({ control, name: ["lat", "lon", "tz", "bortle"] });
  const [bortleSource, setBortleSource] = useState<"saved" | "estimate" | "user">(
    isNewSite ? "estimate" : "saved",
  );
  const [openSheet, setOpenSheet] = useState<"coordinates" | "timeZone" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  async function changePosition(position: GeographicPosition): Promise<void> {
    if (computeDistanceKm({ lat, lon }, position) >= MIN_RELOCATION_KM) {
      const draft = await createDraftFromPosition(placesDatabase, position);
      setValue("tz", draft.tz, USER_EDIT);
      setValue("elevationM", draft.elevationM);
      if (bortleSource !== "user") {
        setValue("bortle", draft.bortle);
        setBortleSource("estimate");
      }
      if (isNewSite && !dirtyFields.name) form.resetField("name", { defaultValue: draft.name });
    }
    setValue("lat", position.lat, USER_EDIT);
    setValue("lon", position.lon, USER_EDIT);
    closeSheet();
  }

  function changeTimeZone(nextTz: string): void {
    setValue("tz", nextTz, USER_EDIT);
    closeSheet();
  }

  function changeBortle(nextBortle: number): void {
    setValue("bortle", nextBortle, USER_EDIT);
    setBortleSource("user");
  }

  return (
    <>
      {errors.tz?.message && (
        <Notice message={errors.tz.message} icon="alert-circle-outline" color="bad" />
      )}
      <FormField control={control} name="name" label="Name" returnKeyType="done" />
      <BortlePicker
        bortle={bortle}
        isEstimated={bortleSource === "estimate"}
        onChange={changeBortle}
      />
      <RowGroup>
        <ListRow
          icon="locate-outline"
          title={formatGeographicPosition({ lat, lon })}
          detail="Coordinates"
          onPress={() => setOpenSheet("coordinates")}
        />
        <ListRow
          icon="time-outline"
          title={describeTimeZone(tz, nowMs)}
          detail="Time zone"
          onPress={() => setOpenSheet("timeZone")}
        />
      </RowGroup>
      {openSheet === "coordinates" && (
        <CoordinatesSheet
          initialPosition={{ lat, lon }}
          onSubmit={changePosition}
          onClose={closeSheet}
        />
      )}
      {openSheet === "timeZone" && (
        <TimeZoneSheet selectedTz={tz} onSelect={changeTimeZone} onClose={closeSheet} />
      )}
    </>
  );
}
