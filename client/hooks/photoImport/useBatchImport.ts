import { sortBy } from "es-toolkit";
import { useEffect, useRef, useState } from "react";

import { PHOTO_IMPORT_TEXT } from "@/constants/text/photoImport";
import { useServices } from "@/contexts/ServicesContext";
import { useRevisionConfirmation } from "@/hooks/photos/useRevisionConfirmation";
import { useRevisionMutation } from "@/hooks/photos/useRevisionMutation";
import { useCancellation } from "@/hooks/ui/useCancellation";
import { useExclusiveAction } from "@/hooks/ui/useExclusiveAction";
import { deletePickedCopies } from "@/lib/operations/photoImport/importPhoto";
import {
  type ImportOutcome,
  importPickedPhoto,
} from "@/lib/operations/photoImport/importPickedPhoto";
import {
  getImportDate,
  type ImportDate,
  MAX_IMPORT_PHOTO_COUNT,
} from "@/lib/rules/photoImport/photoImport";
import { type AppErrorCode, hasErrorCode } from "@/types/errors";
import type { PickedPhoto } from "@/types/services";

/** A file that failed with one of these would fail again, so the batch goes on without it. */
const SKIPPING_ERROR_CODES: AppErrorCode[] = [
  "imageUnreadable",
  "imageTooSmall",
  "imageTooLarge",
  "cancelled",
];

export interface ImportItem extends ImportDate {
  pickedPhoto: PickedPhoto;
  /** Null while the file waits for its turn. */
  outcome: ImportOutcome | { kind: "skipped"; error: unknown } | null;
}

export interface BatchImport {
  /** Oldest first, then those without a date. */
  items: ImportItem[];
  /** The picked files beyond the limit, which are left out. */
  omittedCount: number;
  isRunning: boolean;
  /** Stopped the batch. The waiting files remain for `resumeImport`. */
  error: unknown;
  choosePhotos: () => void;
  resumeImport: () => void;
  setItemDate: (item: ImportItem, takenAt: Date) => void;
}

/** Saves the picked files one by one, oldest first, so that each is compared with its baseline. */
export function useBatchImport(spotId: string, onPickerCancelled: () => void): BatchImport {
  const { photoPicker, clock } = useServices();
  const [items, setItems] = useState<ImportItem[]>([]);
  const [omittedCount, setOmittedCount] = useState(0);
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState<unknown>(null);
  const pickedPhotosRef = useRef<PickedPhoto[]>([]);
  const { createSignal } = useCancellation();
  const mutation = useRevisionMutation(
    importPickedPhoto,
    useRevisionConfirmation({
      title: PHOTO_IMPORT_TEXT.confirmTitle,
      confirmLabel: PHOTO_IMPORT_TEXT.confirm,
      cancelLabel: PHOTO_IMPORT_TEXT.skip,
    }),
  );

  useEffect(() => () => void deletePickedCopies(pickedPhotosRef.current), []);

  async function pickItems(signal: AbortSignal): Promise<ImportItem[]> {
    const pickedPhotos = await photoPicker.pickPhotos(MAX_IMPORT_PHOTO_COUNT);
    pickedPhotosRef.current = pickedPhotos;
    if (signal.aborted) await deletePickedCopies(pickedPhotos);
    else if (pickedPhotos.length === 0) onPickerCancelled();
    setOmittedCount(Math.max(0, pickedPhotos.length - MAX_IMPORT_PHOTO_COUNT));
    return pickedPhotos.slice(0, MAX_IMPORT_PHOTO_COUNT).map((pickedPhoto) => ({
      ...getImportDate(pickedPhoto, clock.getNow()),
      pickedPhoto,
      outcome: null,
    }));
  }

  async function importItems(unsortedItems: ImportItem[], signal: AbortSignal): Promise<void> {
    const batch = sortBy(unsortedItems, [({ takenAt }) => takenAt?.getTime() ?? Infinity]);
    setItems([...batch]);
    for (const [index, item] of batch.entries()) {
      if (item.outcome !== null || signal.aborted) continue;
      const outcome = await mutation.mutateAsync({ ...item, spotId }).catch(skipOrThrow);
      batch[index] = { ...item, outcome };
      setItems([...batch]);
    }
  }

  const runBatch = useExclusiveAction(
    async (getItems: (signal: AbortSignal) => ImportItem[] | Promise<ImportItem[]>) => {
      const signal = createSignal();
      setError(null);
      setIsRunning(true);
      await Promise.resolve(getItems(signal))
        .then((nextItems) => importItems(nextItems, signal))
        .catch(setError);
      setIsRunning(false);
    },
  );

  return {
    items,
    omittedCount,
    isRunning,
    error,
    choosePhotos: () => runBatch(pickItems),
    resumeImport: () => runBatch(() => items),
    setItemDate: (datedItem, takenAt) =>
      runBatch(() =>
        items.map((item) => (item === datedItem ? { ...item, takenAt, outcome: null } : item)),
      ),
  };
}

function skipOrThrow(error: unknown): ImportItem["outcome"] {
  if (!SKIPPING_ERROR_CODES.some((code) => hasErrorCode(error, code))) throw error;
  return { kind: "skipped", error };
}
