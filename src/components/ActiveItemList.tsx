import type { PropsWithChildren, ReactNode } from "react";

import { AppText } from "./AppText";
import { Card, Section } from "./Card";
import type { IconName } from "./Icon";
import { IconButton } from "./IconButton";
import { ListRow, RowGroup } from "./ListRow";
import { Column, Row } from "./Stack";

interface ActiveItemListProps<Item> {
  items: readonly Item[];
  activeItem: Item;
  /** The gold line above the active item's name. */
  activeLabel: string;
  icon: IconName;
  describeItem(item: Item): string;
  onActivate(itemId: string): void;
  onEdit(itemId: string): void;
}

/** The active item as a lead card that holds `children`, then the others, each one tap away. */
export function ActiveItemList<Item extends { id: string; name: string }>({
  items,
  activeItem,
  activeLabel,
  icon,
  describeItem,
  onActivate,
  onEdit,
  children,
}: PropsWithChildren<ActiveItemListProps<Item>>): ReactNode {
  const otherItems = items.filter(({ id }) => id !== activeItem.id);

  function renderEditButton({ id, name }: Item): ReactNode {
    return (
      <IconButton
        icon="create-outline"
        label={`Edit ${name}`}
        variant={id === activeItem.id ? "glass" : "plain"}
        onPress={() => onEdit(id)}
      />
    );
  }

  return (
    <>
      <Card isLead>
        <Row gap="md">
          <Column isFlexible>
            <AppText variant="label">{activeLabel}</AppText>
            <AppText variant="title">{activeItem.name}</AppText>
          </Column>
          {renderEditButton(activeItem)}
        </Row>
        {children}
      </Card>
      {otherItems.length > 0 && (
        <Section title="Switch to">
          <RowGroup>
            {otherItems.map((item) => (
              <ListRow
                key={item.id}
                icon={icon}
                title={item.name}
                detail={describeItem(item)}
                control={renderEditButton(item)}
                onPress={() => onActivate(item.id)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
