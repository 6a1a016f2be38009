import { create } from "zustand";

import type { CaptureSettings, Photo } from "@/types/photo";
import type { LoadedImage } from "@/types/services";

/** The unsaved photo that Capture passes to Review. A native image cannot be a route parameter. */
export interface PhotoDraft {
  /** Uncropped. The Review screen that opens with it releases it, through `releaseDraft`. */
  image: LoadedImage;
  source: Photo["source"];
  /** Null for an imported file that has no usable date. */
  takenAt: Date | null;
  isDateFromFileName?: boolean;
  /** `cropFraction` is the baseline's for a camera follow-up, and 1 for a first photo. */
  captureSettings: CaptureSettings;
}

interface PhotoDraftStore {
  draft: PhotoDraft | null;
  setDraft: (draft: PhotoDraft) => void;
  releaseDraft: (draft: PhotoDraft) => void;
}

/**
 * Holds the newest draft. An earlier one can still be in use, because a tapped reminder opens its
 * spot above an unsaved Review.
 */
export const usePhotoDraft = create<PhotoDraftStore>()((set, get) => ({
  draft: null,
  setDraft: (draft) => set({ draft }),
  releaseDraft: (draft) => {
    if (get().draft === draft) set({ draft: null });
    draft.image.releaseMemory();
  },
}));
