import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from "react";
import { View } from "react-native";

import { SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/usePalette";

import { AppText } from "./AppText";
import { Card } from "./Card";
import { Icon, type IconName } from "./Icon";
import { Column, Row } from "./Stack";
import { Touchable } from "./Touchable";

export interface ListRowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  /** Drawn in place of `icon`, such as a thumbnail. */
  leading?: ReactNode;
  /** Drawn in place of the chevron. */
  trailing?: ReactNode;
  /** A separate control at the end of the row, outside its touch area. */
  control?: ReactNode;
  isSelected?: boolean;
  onPress?(): void;
}

export function ListRow({
  title,
  detail,
  icon,
  leading,
  trailing,
  control,
  isSelected,
  onPress,
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const hasChevron = onPress && !control && isSelected === undefined;
  const content = (
    <>
      {leading ?? (icon && <Icon name={icon} size={22} color="accent" />)}
      <Column isFlexible style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={3}>
          {title}
        </AppText>
        {detail ? <AppText variant="caption">{detail}</AppText> : null}
      </Column>
      {trailing ?? (hasChevron && <Icon name="chevron-forward" size={18} color="accent" />)}
      {isSelected && <Icon name="checkmark-circle" size={22} color="accent" />}
    </>
  );

  return (
    <Row gap="sm">
      {onPress ? (
        <Touchable aria-selected={isSelected} onPress={onPress} style={styles.row}>
          {content}
        </Touchable>
      ) : (
        <View accessible style={styles.row}>
          {content}
        </View>
      )}
      {control}
    </Row>
  );
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

/** A card of rows with dividers between them. */
export function RowGroup({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.group}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: {
    flex: 1,
    minHeight: 58,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingVertical: 10,
  },
  text: { gap: 2 },
  group: { gap: 0, paddingVertical: 2 },
  divider: { height: 1, backgroundColor: palette.border },
}));
