import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { SPACING } from "@/theme/metrics";

import { AppText } from "./AppText";
import { FontScaleLimit } from "./FontScaleLimit";
import { IconButton } from "./IconButton";
import { Column, Row } from "./Stack";

export function BackButton(): ReactNode {
  const navigation = useNavigation();
  return <IconButton icon="chevron-back" label="Back" onPress={navigation.goBack} />;
}

interface ScreenHeaderProps {
  title: string;
  /** The gold line above the title. */
  eyebrow?: string;
  hasBackButton?: boolean;
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  eyebrow,
  hasBackButton,
  trailing,
}: ScreenHeaderProps): ReactNode {
  return (
    <FontScaleLimit>
      <Row gap="md" style={styles.header}>
        {hasBackButton && <BackButton />}
        <Column isFlexible>
          {eyebrow ? (
            <AppText variant="label" numberOfLines={2}>
              {eyebrow}
            </AppText>
          ) : null}
          <AppText variant={hasBackButton ? "title" : "display"} role="heading" numberOfLines={2}>
            {title}
          </AppText>
        </Column>
        {trailing}
      </Row>
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({ header: { paddingTop: SPACING.md } });
