import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useRef, useState, type ReactNode } from "react";

import { ConfirmSheet } from "./ConfirmSheet";

interface DiscardPrompt {
  /** Render this anywhere in the screen. */
  discardPrompt: ReactNode;
  /** Call after a successful save, so that the next navigation passes without the prompt. */
  allowLeaving(): void;
}

/** Asks before the screen is left with unsaved changes, by any button or gesture. */
export function useDiscardPrompt(hasUnsavedChanges: boolean): DiscardPrompt {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeavingAllowedRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    allowLeaving() {
      isLeavingAllowedRef.current = true;
    },
    discardPrompt: blockedAction && (
      <ConfirmSheet
        title="Discard changes?"
        message="What you changed here has not been saved."
        confirmLabel="Discard changes"
        cancelLabel="Keep editing"
        onConfirm={() => {
          setBlockedAction(null);
          navigation.dispatch(blockedAction);
        }}
        onCancel={() => setBlockedAction(null)}
      />
    ),
  };
}
