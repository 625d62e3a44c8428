import * as SplashScreen from "expo-splash-screen";
import { useEffect, type ReactNode } from "react";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import type { FallbackProps } from "@/components/ErrorBoundary";
import { ScrollScreen } from "@/components/Screen";
import { Column } from "@/components/Stack";
import { NewerDatabaseError } from "@/storage/userDatabase";

const NEWER_DATABASE_TEXT = {
  title: "Update Alidade",
  message:
    "Your sites and plans were saved by a newer version of the app. They are untouched, and will open once you update.",
};

const GENERAL_ERROR_TEXT = {
  title: "Something went wrong",
  message:
    "Nothing that you saved has been changed. Try again, and if it keeps happening, check that your phone has free space.",
};

export function FatalErrorScreen({ error, onRetry }: FallbackProps): ReactNode {
  useEffect(() => {
    SplashScreen.hide();
  }, []);

  return (
    <ScrollScreen>
      <Column isFlexible justify="center">
        <EmptyState
          icon="alert-circle-outline"
          {...(error instanceof NewerDatabaseError ? NEWER_DATABASE_TEXT : GENERAL_ERROR_TEXT)}
        >
          <Button label="Try again" onPress={onRetry} />
        </EmptyState>
      </Column>
    </ScrollScreen>
  );
}
