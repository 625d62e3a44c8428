import { useState } from "react";

import type { SubscriptionProduct } from "@/services/billing";
import { useServices } from "@/state/ServicesContext";
import { useAsyncResult } from "@/state/useAsyncResult";

export interface ProductChoice {
  products: SubscriptionProduct[];
  /** `undefined` while loading, and if the store is unreachable or sells no product. */
  selectedProduct: SubscriptionProduct | undefined;
  isLoading: boolean;
  selectProduct(productId: string): void;
  reloadProducts(): void;
}

export function useProductChoice(): ProductChoice {
  const { billing } = useServices();
  const { value: products = [], isPending, retryTask } = useAsyncResult(billing.getProducts);
  const [selectedId, setSelectedId] = useState<string>();
  return {
    products,
    selectedProduct: products.find(({ id }) => id === selectedId) ?? products.at(0),
    isLoading: isPending,
    selectProduct: setSelectedId,
    reloadProducts: retryTask,
  };
}
