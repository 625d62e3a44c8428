import type { ReactNode } from "react";

import { Button } from "@/components/Button";
import { Row } from "@/components/Stack";
import { useAsyncAction } from "@/components/useAsyncAction";

interface HorizonFooterProps {
  hasChanges: boolean;
  onDiscard(): void;
  onSave(): Promise<void>;
}

/** Holds the busy state, so that saving does not render the panorama and the sliders. */
export function HorizonFooter({ hasChanges, onDiscard, onSave }: HorizonFooterProps): ReactNode {
  const [saveHorizon, isSaving] = useAsyncAction(onSave);
  return (
    <Row gap="sm">
      <Button
        label="Discard"
        variant="secondary"
        isFlexible
        disabled={!hasChanges}
        onPress={onDiscard}
      />
      <Button
        label="Save horizon"
        isFlexible
        disabled={!hasChanges}
        isBusy={isSaving}
        onPress={saveHorizon}
      />
    </Row>
  );
}
