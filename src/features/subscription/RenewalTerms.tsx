import type { ReactNode } from "react";

import { AppText } from "@/components/AppText";
import { useOpenUrl } from "@/components/ExternalLink";
import { Column, Row } from "@/components/Stack";
import { TextButton } from "@/components/TextButton";
import { useServices } from "@/state/ServicesContext";

/** The stores require both pages in a release. Their addresses are build configuration. */
const LEGAL_PAGES = [
  { label: "Terms of use", url: process.env.EXPO_PUBLIC_TERMS_URL },
  { label: "Privacy policy", url: process.env.EXPO_PUBLIC_PRIVACY_URL },
];

export function RenewalTerms(): ReactNode {
  const { storeName } = useServices().billing;
  const openUrl = useOpenUrl();
  return (
    <Column>
      <AppText variant="caption">
        Billed by {storeName}. Renews automatically unless you cancel at least 24 hours before the
        period ends. If you cancel, it runs to the end of the period.
      </AppText>
      <Row gap="lg" canWrap>
        {LEGAL_PAGES.map(({ label, url }) =>
          url ? (
            <TextButton key={label} label={label} role="link" onPress={() => openUrl(url)} />
          ) : null,
        )}
      </Row>
    </Column>
  );
}
