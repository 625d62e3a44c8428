import { useShowToast } from "@/components/Toast";
import { useAsyncAction } from "@/components/useAsyncAction";
import { useGuardedAction } from "@/components/useGuardedAction";
import { useEntitlement } from "@/state/EntitlementContext";
import { useServices } from "@/state/ServicesContext";

interface StoreActions {
  isPurchasing: boolean;
  isRestoring: boolean;
  purchaseProduct(productId: string): Promise<void>;
  restorePurchases(): Promise<void>;
  openManagementPage(productId: string): Promise<void>;
}

/** The actions never reject: an outcome that leaves the screen unchanged is shown as a toast. */
export function useStoreActions(): StoreActions {
  const { billing } = useServices();
  const { applyReport } = useEntitlement();
  const showToast = useShowToast();

  async function requestPurchase(productId: string): Promise<void> {
    const result = await billing.purchase(productId);
    if (result.outcome === "cancelled") {
      showToast({
        message: "Purchase cancelled. You have not been charged.",
        icon: "information-circle-outline",
        color: "secondary",
      });
    } else if (result.outcome === "pending") {
      applyReport({ status: "pending" });
    } else {
      applyReport(result.report);
    }
  }

  async function requestRestore(): Promise<void> {
    const report = await billing.restore();
    applyReport(report);
    showToast(
      report.status === "active"
        ? {
            message: "Your subscription is restored.",
            icon: "checkmark-circle-outline",
            color: "good",
          }
        : {
            message: `Nothing to restore: ${billing.storeName} has no active subscription for this account.`,
            icon: "information-circle-outline",
            color: "secondary",
          },
    );
  }

  const [purchaseProduct, isPurchasing] = useAsyncAction(
    requestPurchase,
    "The purchase did not go through. Check your connection and payment method, then try again.",
  );
  const [restorePurchases, isRestoring] = useAsyncAction(
    requestRestore,
    `Could not restore. Check that you are online and signed in to ${billing.storeName}.`,
  );
  const openManagementPage = useGuardedAction(
    billing.openManagementPage,
    `Could not open your subscriptions. Find them under your account in ${billing.storeName}.`,
  );

  return { isPurchasing, isRestoring, purchaseProduct, restorePurchases, openManagementPage };
}
