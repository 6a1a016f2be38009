import { create } from "zustand";

import type { CaptureSettings, Photo } from "@/types/photo";
import type { LoadedImage } from "@/types/services";

/** The unsaved photo that Capture passes to Review. A native image cannot be a route parameter. */
export interface PhotoDraft {
  /** Uncropped. The store owns it: only `setDraft` and `clearDraft` release it. */
  image: LoadedImage;
  source: Photo["source"];
  /** Null for an imported file that has no usable date. */
  takenAt: Date | null;
  /** `cropFraction` is the baseline's for a follow-up, and 1 for a first photo. */
  captureSettings: CaptureSettings;
}

interface PhotoDraftStore {
  draft: PhotoDraft | null;
  setDraft: (draft: PhotoDraft) => void;
  clearDraft: () => void;
}

export const usePhotoDraft = create<PhotoDraftStore>()((set, get) => {
  function replaceDraft(draft: PhotoDraft | null): void {
    const previousImage = get().draft?.image;
    set({ draft });
    if (previousImage !== draft?.image) previousImage?.releaseMemory();
  }

  return { draft: null, setDraft: replaceDraft, clearDraft: () => replaceDraft(null) };
});
