import type { Entitlement, Plan, TierGate } from "@/types/entitlement";

import { formatDate } from "./formats";

export const PAYWALL_TEXT = {
  title: "Dapple Pro",
  tagline: "Every spot and its whole history.",
  plansLabel: "Plans",
  purchase: "Purchase",
  restore: "Restore purchases",
  activeTitle: "You have Dapple Pro",
  purchased: "Purchase complete",
  restored: "Dapple Pro is restored",
  nothingToRestoreTitle: "No purchases to restore",
  nothingToRestoreMessage: "Check that your phone uses the store account that bought Pro.",
} as const;

export const TIER_GATE_TEXT: Record<
  TierGate,
  { benefit: string; freeLimit: string; explanation: string }
> = {
  activeSpots: {
    benefit: "Unlimited active spots",
    freeLimit: "Free: 3",
    explanation: "The free version tracks 3 active spots. Archive one, or get Pro to add more.",
  },
  trendHistory: {
    benefit: "Complete trend history",
    freeLimit: "Free: last 3 photos",
    explanation: "Free trends use the last 3 photos. Pro charts all of them.",
  },
  comparison: {
    benefit: "Compare any two photos",
    freeLimit: "Free: baseline and latest",
    explanation:
      "The free version compares the baseline with the latest photo. Pro compares any two.",
  },
  report: {
    benefit: "Complete PDF reports",
    freeLimit: "Free: summary only",
    explanation: "Free reports are summaries. Pro adds more photos, tables and trends.",
  },
};

export const PLAN_TEXT: Record<Plan["kind"], { title: string; subtitle: string }> = {
  subscription: { title: "Subscription", subtitle: "Renews until you cancel" },
  lifetime: { title: "Lifetime", subtitle: "Pay once" },
};

/** "$49.99 · Pay once". Shown beside Purchase, because the plans may be scrolled out of view. */
export function formatPlanTerms({ kind, priceText }: Plan): string {
  return `${priceText} · ${PLAN_TEXT[kind].subtitle}`;
}

/** "Lifetime", or "Subscription, paid until Jan 8, 2028" */
export function formatEntitlement({ expiresAt }: Entitlement): string {
  return expiresAt === null ? "Lifetime" : `Subscription, paid until ${formatDate(expiresAt)}`;
}
