import type { RevisionControl } from "@/lib/operations/photos/reviseSpot";

/** Confirms every edit, as a user who taps the dialog's first button does. */
export const CONFIRMING_CONTROL: RevisionControl = { confirmRevision: () => Promise.resolve(true) };
