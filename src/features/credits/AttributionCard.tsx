import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { CroppedPicture } from "@/components/CroppedPicture";
import { ExternalLink } from "@/components/ExternalLink";
import { Column, Row } from "@/components/Stack";
import { RADIUS, SPACING, TOUCH_TARGET } from "@/theme/metrics";

import type { Credit } from "./creditItems";

const THUMBNAIL_SIZE = 48;
const CENTER_CROP = { centerX: 0.5, centerY: 0.5, size: 0.7 };

function CreditLink({ label, url }: { label: string; url: string | null }): ReactNode {
  if (url === null)
    return (
      <AppText variant="caption" style={styles.link}>
        {label}
      </AppText>
    );
  return (
    <ExternalLink url={url} style={styles.link}>
      <AppText variant="captionStrong" color="accent">
        {label}
      </AppText>
    </ExternalLink>
  );
}

export function AttributionCard({ credit }: { credit: Credit }): ReactNode {
  const { name, usage, author, licence, licenceUrl, url, picture } = credit;
  return (
    <Card style={styles.card}>
      <Row gap="md" align="flex-start">
        {picture && (
          <View aria-hidden style={styles.thumbnail}>
            <CroppedPicture
              picture={picture}
              crop={CENTER_CROP}
              width={THUMBNAIL_SIZE}
              height={THUMBNAIL_SIZE}
            />
          </View>
        )}
        <Column isFlexible>
          <AppText variant="bodyStrong">{name}</AppText>
          <AppText variant="detail">{author}</AppText>
          {usage ? <AppText variant="caption">{usage}</AppText> : null}
        </Column>
      </Row>
      <Row justify="space-between" canWrap style={styles.links}>
        <CreditLink label={licence} url={licenceUrl} />
        <CreditLink label="Source" url={url} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, marginTop: SPACING.sm, paddingBottom: 0 },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: RADIUS.cell,
    overflow: "hidden",
  },
  links: { minHeight: TOUCH_TARGET, columnGap: SPACING.lg, alignContent: "center" },
  link: { flexShrink: 1 },
});
