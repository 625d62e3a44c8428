import type { ReactNode } from "react";

import { Section } from "@/components/Card";
import { ListRow, RowGroup } from "@/components/ListRow";

export function PrivacySection(): ReactNode {
  return (
    <Section title="Privacy">
      <RowGroup>
        <ListRow
          icon="phone-portrait-outline"
          title="Your data stays with you"
          detail="There is no account, advertising or tracking. What you save leaves the phone only in files that you share and in the phone’s own backups. The camera view is never recorded."
        />
        <ListRow
          icon="cloudy-night-outline"
          title="The forecast needs a position"
          detail="The active site’s coordinates go to Open-Meteo with your IP address. Its logs can keep them for 90 days."
        />
        <ListRow
          icon="card-outline"
          title="The store handles payment"
          detail="Alidade asks your app store whether you subscribe, and never sees your payment details."
        />
      </RowGroup>
    </Section>
  );
}
