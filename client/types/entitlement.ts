import { z } from "zod";

export const entitlementSchema = z.object({
  isPro: z.boolean(),
  productId: z.string().nullable(),
  kind: z.enum(["subscription", "lifetime", "none"]),
  expiresAt: z.date().nullable(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const cachedEntitlementSchema = entitlementSchema.extend({ lastCheckedAt: z.date() });
export type CachedEntitlement = z.infer<typeof cachedEntitlementSchema>;

export const NO_ENTITLEMENT: Entitlement = {
  isPro: false,
  productId: null,
  kind: "none",
  expiresAt: null,
};

export interface Plan {
  productId: string;
  kind: "subscription" | "lifetime";
  priceText: string;
}

/** The four limits of the free tier. */
export type TierGate = "activeSpots" | "trendHistory" | "comparison" | "report";
