import { useState, type ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Wordmark } from "@/components/BrandMark";
import { Button } from "@/components/Button";
import { RedModeButton } from "@/components/RedModeButton";
import { useBottomInset } from "@/components/Screen";
import { BackButton } from "@/components/ScreenHeader";
import { Column, Row } from "@/components/Stack";
import { TextButton } from "@/components/TextButton";
import { useGuardedAction } from "@/components/useGuardedAction";
import { RestoreLink } from "@/features/backup/RestoreLink";
import { CoordinatesSheet } from "@/features/location/CoordinatesSheet";
import { LocationFailureCard } from "@/features/location/LocationFailureCard";
import { PlaceSearchSheet } from "@/features/location/PlaceSearchSheet";
import { createDraftFromPlace, createDraftFromPosition } from "@/features/location/siteDrafts";
import { useDevicePosition } from "@/features/location/useDevicePosition";
import { WelcomeScene } from "@/features/location/WelcomeScene";
import type { GeographicPosition } from "@/models/coordinates";
import type { Place } from "@/models/place";
import type { SiteDraft } from "@/models/site";
import type { StackScreenProps } from "@/navigation/routes";
import { useDatabases } from "@/state/DatabasesContext";
import { GUTTER, SPACING } from "@/theme/metrics";

type SheetName = "search" | "coordinates";

const INTRODUCTIONS = {
  Welcome: {
    title: "Know what to shoot tonight",
    message: "The best targets for your sky, ranked.\nWhere do you set up?",
  },
  Location: {
    title: "Add a site",
    message: "Each site keeps its own sky brightness, horizon\u00a0and\u00a0forecast.",
  },
};

export function LocationScreen({
  navigation,
  route,
}: StackScreenProps<"Welcome" | "Location">): ReactNode {
  const { placesDatabase } = useDatabases();
  const bottomInset = useBottomInset();
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const isFirstRun = route.name === "Welcome";
  const { title, message } = INTRODUCTIONS[route.name];

  const confirmDraft = (draft: SiteDraft): void => navigation.navigate("SiteForm", { draft });
  const { isPending, failure, requestPosition, cancelRequest } = useDevicePosition(confirmDraft);
  const selectPlace = useGuardedAction(
    (place: Place) => createDraftFromPlace(placesDatabase, place).then(confirmDraft),
    "That place could not be opened. Try again, or enter coordinates.",
  );
  const selectPosition = useGuardedAction((position: GeographicPosition) =>
    createDraftFromPosition(placesDatabase, position).then(confirmDraft),
  );

  function openSheet(name: SheetName): void {
    cancelRequest();
    setSheetName(name);
  }

  return (
    <>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <WelcomeScene>
          <Row justify="space-between">
            {isFirstRun ? <Wordmark /> : <BackButton />}
            <RedModeButton />
          </Row>
        </WelcomeScene>
        <Column gap="lg" style={[styles.panel, { paddingBottom: bottomInset + SPACING.sm }]}>
          {failure ? (
            <LocationFailureCard failure={failure} />
          ) : (
            <Column gap="sm">
              <AppText variant="display" role="heading" align="center">
                {title}
              </AppText>
              <AppText align="center">{message}</AppText>
            </Column>
          )}
          <Column gap="sm">
            <Button
              label={isPending ? "Finding your position…" : "Use my location"}
              variant={failure ? "secondary" : "primary"}
              icon="navigate-outline"
              isBusy={isPending}
              onPress={requestPosition}
            />
            <Button
              label="Search for a place"
              variant={failure ? "primary" : "secondary"}
              icon="search-outline"
              onPress={() => openSheet("search")}
            />
            <Row justify="space-evenly" canWrap>
              <TextButton label="Enter coordinates" onPress={() => openSheet("coordinates")} />
              {isFirstRun && <RestoreLink />}
            </Row>
          </Column>
        </Column>
      </ScrollView>
      {sheetName === "search" && (
        <PlaceSearchSheet
          onSelectPlace={selectPlace}
          onSelectPosition={selectPosition}
          onClose={() => setSheetName(null)}
        />
      )}
      {sheetName === "coordinates" && (
        <CoordinatesSheet onSubmit={selectPosition} onClose={() => setSheetName(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  panel: { paddingTop: SPACING.lg, paddingHorizontal: GUTTER },
});
