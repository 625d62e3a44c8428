import type { ReactNode } from "react";

import { EmptyState } from "./EmptyState";
import type { IconName } from "./Icon";
import { ScrollScreen } from "./Screen";
import { SubscriberGate } from "./SubscriberGate";

interface LockedScreenProps {
  header: ReactNode;
  /** The name of the locked feature. */
  label: string;
  icon: IconName;
  /** What the feature shows. */
  message: string;
}

/** Takes the place of a subscriber's screen, which can be open when the subscription lapses. */
export function LockedScreen({ header, label, icon, message }: LockedScreenProps): ReactNode {
  return (
    <ScrollScreen header={header}>
      <EmptyState
        isFullScreen
        icon={icon}
        title="No active subscription"
        message={`${message} Subscription is in the Menu tab.`}
      >
        <SubscriberGate label={label} />
      </EmptyState>
    </ScrollScreen>
  );
}
