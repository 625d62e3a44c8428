import type { BillingPeriod } from "@/services/billing";

export const PLAN_NAMES: Record<BillingPeriod, string> = { year: "Yearly", month: "Monthly" };
