import { AppError } from "@/types/errors";
import type { Billing } from "@/types/services";

/** The app includes no billing library. docs/releasing.md describes how to add a store adapter. */
export function createUnavailableBilling(): Billing {
  return {
    getPlans: rejectAsUnavailable,
    purchase: rejectAsUnavailable,
    restore: rejectAsUnavailable,
    getEntitlement: rejectAsUnavailable,
  };
}

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new AppError("storeUnavailable", "this build has no store adapter"));
}
