import { useState, type ReactNode } from "react";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Section } from "@/components/Card";
import { ListRow, RowGroup } from "@/components/ListRow";
import { Sheet } from "@/components/Sheet";
import { useAsyncAction } from "@/components/useAsyncAction";
import { formatGeographicPosition } from "@/formats/geographicCoordinates";
import type { Site } from "@/models/site";
import { useSites } from "@/state/SitesContext";

interface DeleteSiteSheetProps {
  site: Site;
  /** Not called for the last site, whose deletion makes the navigator open Location. */
  onDeleted(): void;
  onClose(): void;
}

/** Confirms a deletion. For the active site it also asks which site becomes active. */
export function DeleteSiteSheet({ site, onDeleted, onClose }: DeleteSiteSheetProps): ReactNode {
  const { sites, activeSite, deleteSite } = useSites();
  const otherSites = sites.filter(({ id }) => id !== site.id);
  const isLastSite = otherSites.length === 0;
  const [successorSiteId, setSuccessorSiteId] = useState(
    site.id === activeSite?.id ? otherSites.at(0)?.id : undefined,
  );
  const [confirmDeletion, isDeleting] = useAsyncAction(async () => {
    await deleteSite(site.id, successorSiteId);
    if (!isLastSite) onDeleted();
  }, "The site could not be deleted. Try again.");

  return (
    <Sheet
      title={`Delete ${site.name}?`}
      onClose={onClose}
      footer={
        <>
          <Button
            label={successorSiteId ? "Delete and switch" : "Delete"}
            variant="destructive"
            isBusy={isDeleting}
            onPress={confirmDeletion}
          />
          <Button label="Cancel" variant="secondary" onPress={onClose} />
        </>
      }
    >
      <AppText>
        Its horizon and night schedules go with it. Your gear, frames and projects stay.
        {isLastSite && " It is your only site, so you will choose a new location next."}
      </AppText>
      {successorSiteId && (
        <Section title="Which site instead?">
          <RowGroup>
            {otherSites.map((otherSite) => (
              <ListRow
                key={otherSite.id}
                title={otherSite.name}
                detail={formatGeographicPosition(otherSite)}
                isSelected={otherSite.id === successorSiteId}
                onPress={() => setSuccessorSiteId(otherSite.id)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </Sheet>
  );
}
