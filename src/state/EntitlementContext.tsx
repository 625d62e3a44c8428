import { useCallback, useMemo, type PropsWithChildren, type ReactNode } from "react";

import { createRequiredContext } from "./createRequiredContext";
import { useServices } from "./ServicesContext";
import { useAsyncResult } from "./useAsyncResult";

interface EntitlementState {
  isSubscriber: boolean;
}

const [EntitlementContext, useEntitlement] = createRequiredContext<EntitlementState>("Entitlement");
export { useEntitlement };

export function EntitlementProvider({ children }: PropsWithChildren): ReactNode {
  const { billing } = useServices();
  const { value: report } = useAsyncResult(useCallback(() => billing.getEntitlement(), [billing]));
  const state = useMemo(() => ({ isSubscriber: report?.status === "active" }), [report]);
  return <EntitlementContext value={state}>{children}</EntitlementContext>;
}
