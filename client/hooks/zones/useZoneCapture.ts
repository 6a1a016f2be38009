import { useIsFocused, useNavigation, useRoute } from "@react-navigation/native";
import { pick } from "es-toolkit";
import { useEffect, useEffectEvent, useState } from "react";

import { getSearchText } from "@/constants/text/marks";
import { DISCARD_PHOTO_TEXT } from "@/constants/text/review";
import { type PhotoSource, useImageSource } from "@/hooks/capture/useImageSource";
import { useExclusiveAction } from "@/hooks/ui/useExclusiveAction";
import { useHaptics } from "@/hooks/ui/useHaptics";
import { useToast } from "@/hooks/ui/useToast";
import { useUnsavedWorkGuard } from "@/hooks/ui/useUnsavedWorkGuard";
import type { RootScreenProps } from "@/types/navigation";
import type { LoadedImage } from "@/types/services";
import type { ZoneDetail } from "@/types/zone";

import { useSaveZonePhoto } from "./queries";
import { type MarkSearch, useMarkSearch } from "./useMarkSearch";

export interface ZonePhotoDraft {
  image: LoadedImage;
  /** Null until the user dates an import that has no date. */
  takenAt: Date | null;
  isDateFromClock: boolean;
  isDateFromFileName?: boolean;
}

export interface ZoneCapture {
  photoSource: PhotoSource;
  draft: ZonePhotoDraft | null;
  setDate: (takenAt: Date) => void;
  discardDraft: () => void;
  saveDraft: (takenAt: Date) => void;
  isSaving: boolean;
  saveError: Error | null;
  search: MarkSearch;
}

interface SaveResult {
  photoId: string;
  /** Null when the search failed. */
  detail: ZoneDetail | null;
}

/** Takes or imports a photo, saves it, searches it, and leaves the screen. */
export function useZoneCapture(): ZoneCapture {
  const navigation = useNavigation<RootScreenProps<"ZoneCapture">["navigation"]>();
  const { zoneId, shouldReturnToOpener } =
    useRoute<RootScreenProps<"ZoneCapture">["route"]>().params;
  const { showToast } = useToast();
  const { playSuccess } = useHaptics();
  const saving = useSaveZonePhoto(zoneId);
  const search = useMarkSearch(zoneId);
  const [draft, setDraft] = useState<ZonePhotoDraft | null>(null);
  const [result, setResult] = useState<SaveResult | null>(null);
  const isFocused = useIsFocused();
  const { allowLeaving } = useUnsavedWorkGuard(draft !== null, DISCARD_PHOTO_TEXT);
  const image = draft?.image;
  useEffect(() => () => image?.releaseMemory(), [image]);

  const photoSource = useImageSource((acquired) => {
    saving.reset();
    setDraft({
      ...pick(acquired, ["image", "takenAt", "isDateFromFileName"]),
      isDateFromClock: acquired.source === "camera",
    });
  });

  const leaveScreen = useEffectEvent(({ detail, photoId }: SaveResult) => {
    if (!shouldReturnToOpener) return navigation.popTo("Zone", { zoneId });
    if (detail === null) return navigation.goBack();
    if (detail.unansweredMarkCount > 0) return navigation.replace("MarkReview", { zoneId });
    // The opener does not show the result of the search.
    const photo = detail.photos.find(({ id }) => id === photoId);
    if (photo !== undefined) {
      const { title, message } = getSearchText(photo, detail);
      showToast(title, message);
    }
    navigation.goBack();
  });
  // A reminder's tap can cover this screen during the search.
  useEffect(() => {
    if (isFocused && result !== null) leaveScreen(result);
  }, [isFocused, result]);

  const saveDraft = useExclusiveAction(async (takenAt: Date) => {
    if (draft === null || saving.isSuccess) return;
    // A failure is shown through `saving.error`.
    const photoId = await saving.mutateAsync({ ...draft, takenAt }).catch(() => null);
    if (photoId === null) return;
    playSuccess();
    allowLeaving();
    setResult({ photoId, detail: await search.startSearch() });
  });

  return {
    photoSource,
    draft,
    setDate: (takenAt) =>
      setDraft(draft && { image: draft.image, takenAt, isDateFromClock: false }),
    discardDraft: () => setDraft(null),
    saveDraft,
    isSaving: saving.isPending || saving.isSuccess,
    saveError: saving.error,
    search,
  };
}
