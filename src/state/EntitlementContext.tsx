import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from "react";
import { AppState } from "react-native";

import type { Entitlement } from "@/models/entitlement";
import type { EntitlementReport } from "@/services/billing";
import { ENTITLEMENT_RECORD } from "@/storage/entitlementRecord";
import { loadRecord, saveRecord } from "@/storage/storedRecord";

import { createRequiredContext } from "./createRequiredContext";
import { useServices } from "./ServicesContext";

interface EntitlementState {
  /** The app's only entitlement check. */
  isSubscriber: boolean;
  /** Null until the first check has ended. */
  entitlement: Entitlement | null;
  /** True while a purchase awaits payment or approval. */
  isPurchasePending: boolean;
  applyReport(report: EntitlementReport): void;
}

const [EntitlementContext, useEntitlement] = createRequiredContext<EntitlementState>("Entitlement");
export { useEntitlement };

/** `report` is null for a check that failed or is outdated, so only `lastCheckedAt` changes. */
function mergeReport(
  cachedEntitlement: Entitlement | null,
  report: EntitlementReport | null,
  lastCheckedAt: string,
): Entitlement {
  const entitlement = { active: false, productId: "", ...cachedEntitlement, lastCheckedAt };
  if (!report || report.status === "noRecord") return entitlement;
  if (report.status === "pending") return { ...entitlement, active: false };
  return {
    active: report.status === "active",
    productId: report.productId ?? entitlement.productId,
    expiresAt: report.expiresAt,
    lastCheckedAt,
  };
}

/** Checks with the store at launch, on return to the foreground and on every store event. */
export function EntitlementProvider({ children }: PropsWithChildren): ReactNode {
  const { billing, clock } = useServices();
  const [entitlement, setEntitlement] = useState<Entitlement | null>();
  const [isPurchasePending, setIsPurchasePending] = useState(false);
  const conclusiveReportCountRef = useRef(0);
  const isCacheLoaded = entitlement !== undefined;

  const applyReport = useCallback(
    (report: EntitlementReport | null) => {
      const checkedAt = new Date(clock.getNowMs()).toISOString();
      setEntitlement((cached = null) => mergeReport(cached, report, checkedAt));
      if (!report) return;
      if (report.status !== "noRecord") conclusiveReportCountRef.current += 1;
      // The App Store never reports a declined Ask to Buy request, so a later answer ends the wait.
      setIsPurchasePending(report.status === "pending");
    },
    [clock],
  );

  useEffect(() => {
    void loadRecord(ENTITLEMENT_RECORD).then(setEntitlement);
  }, []);

  useEffect(() => {
    // The store remains the source of truth, and the next check repeats a failed write.
    if (entitlement) saveRecord(ENTITLEMENT_RECORD, entitlement).catch(console.warn);
  }, [entitlement]);

  useEffect(() => {
    if (!isCacheLoaded) return;

    async function checkEntitlement(): Promise<void> {
      const initialReportCount = conclusiveReportCountRef.current;
      const report = await billing.getEntitlement().catch(() => null);
      // A slow response must not undo a purchase that completed in the meantime.
      const isOutdated = conclusiveReportCountRef.current !== initialReportCount;
      applyReport(isOutdated ? null : report);
    }

    void checkEntitlement();
    const unsubscribeFromStore = billing.onChange(applyReport);
    const appStateSubscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") void checkEntitlement();
    });
    return () => {
      unsubscribeFromStore();
      appStateSubscription.remove();
    };
  }, [applyReport, billing, isCacheLoaded]);

  const state = useMemo<EntitlementState>(
    () => ({
      isSubscriber: entitlement?.active ?? false,
      entitlement: entitlement ?? null,
      isPurchasePending,
      applyReport,
    }),
    [entitlement, isPurchasePending, applyReport],
  );

  // Waiting for the cache keeps locks from flashing at a subscriber.
  return isCacheLoaded && <EntitlementContext value={state}>{children}</EntitlementContext>;
}
