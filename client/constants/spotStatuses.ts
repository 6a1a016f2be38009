import type { SpotListFilter, SpotStatus } from "@/types/spot";

export interface SpotStatusRules {
  /** The filter of the Spots tab that lists it. */
  listFilter: SpotListFilter;
  /** It counts toward the free tier's limit. */
  usesActiveSlot: boolean;
  takesPhotos: boolean;
  hasReminder: boolean;
  isOnBodyMap: boolean;
  isInDefaultReport: boolean;
  /** A clinician removed the spot, which ends its advice, symptoms and urgency. */
  isRemoved: boolean;
}

/** What each status allows. Code reads this table, and compares no status with a literal. */
export const SPOT_STATUS_RULES: Record<SpotStatus, SpotStatusRules> = {
  active: {
    listFilter: "active",
    usesActiveSlot: true,
    takesPhotos: true,
    hasReminder: true,
    isOnBodyMap: true,
    isInDefaultReport: true,
    isRemoved: false,
  },
  archived: {
    listFilter: "archived",
    usesActiveSlot: false,
    takesPhotos: false,
    hasReminder: false,
    isOnBodyMap: false,
    isInDefaultReport: false,
    isRemoved: false,
  },
  removed: {
    listFilter: "archived",
    usesActiveSlot: false,
    takesPhotos: false,
    hasReminder: false,
    isOnBodyMap: true,
    isInDefaultReport: true,
    isRemoved: true,
  },
};
