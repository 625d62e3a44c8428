import type { ReactNode } from "react";

import { AppText } from "./AppText";
import { Button } from "./Button";
import { Sheet } from "./Sheet";

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): void;
  onCancel(): void;
}

/** Asks before a destructive action. The system alert is not used: it ignores red mode. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  onConfirm,
  onCancel,
}: ConfirmSheetProps): ReactNode {
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={
        <>
          <Button label={confirmLabel} variant="destructive" onPress={onConfirm} />
          <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
        </>
      }
    >
      <AppText>{message}</AppText>
    </Sheet>
  );
}
