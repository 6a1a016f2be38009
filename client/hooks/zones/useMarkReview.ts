import { compact, delay, uniq, without } from "es-toolkit";
import { useState } from "react";

import { useExclusiveAction } from "@/hooks/ui/useExclusiveAction";
import { useToast } from "@/hooks/ui/useToast";
import type { UnansweredMark, ZoneDetail } from "@/types/zone";

import { useSetMarkDismissed } from "./queries";
import { useSpotTracking } from "./useSpotTracking";

/** An answer that follows the last one sooner is the second tap of a double tap. */
const MIN_ANSWER_INTERVAL_MS = 500;

export interface MarkReview {
  /** Undefined once every mark is answered or skipped. */
  mark: UnansweredMark | undefined;
  /** 1-based. */
  position: number;
  totalCount: number;
  dismissMark: () => void;
  trackMark: () => void;
  skipMark: () => void;
  /** Null unless a mark was dismissed in this review. */
  undoDismissal: (() => void) | null;
  isBusy: boolean;
}

export function useMarkReview(
  { zone, unansweredMarks }: ZoneDetail,
  firstMarkId?: string,
): MarkReview {
  const { showError } = useToast();
  const trackSpot = useSpotTracking();
  const dismissal = useSetMarkDismissed();
  const [markIds] = useState(() =>
    uniq(compact([firstMarkId, ...unansweredMarks.map(({ id }) => id)])),
  );
  const [skippedIds, setSkippedIds] = useState<string[]>([]);
  const [dismissedIds, setDismissedIds] = useState<string[]>([]);
  const marksById = new Map(unansweredMarks.map((unanswered) => [unanswered.id, unanswered]));
  const index = markIds.findIndex((id) => marksById.has(id) && !skippedIds.includes(id));
  const mark = marksById.get(markIds[index]);
  const lastDismissedId = dismissedIds.at(-1);

  const [isBusy, setIsBusy] = useState(false);
  const runAnswer = useExclusiveAction(
    async (answer: (markId: string) => Promise<void>, markId?: string) => {
      if (markId === undefined) return;
      setIsBusy(true);
      await Promise.all([answer(markId).catch(showError), delay(MIN_ANSWER_INTERVAL_MS)]);
      setIsBusy(false);
    },
  );

  async function dismissMark(markId: string): Promise<void> {
    await dismissal.mutateAsync({ markId, isDismissed: true });
    setDismissedIds((ids) => [...ids, markId]);
  }

  async function restoreMark(markId: string): Promise<void> {
    await dismissal.mutateAsync({ markId, isDismissed: false });
    setDismissedIds((ids) => without(ids, markId));
  }

  async function skipMark(markId: string): Promise<void> {
    setSkippedIds((ids) => [...ids, markId]);
  }

  return {
    mark,
    position: index + 1,
    totalCount: markIds.length,
    dismissMark: () => runAnswer(dismissMark, mark?.id),
    skipMark: () => runAnswer(skipMark, mark?.id),
    trackMark: () =>
      mark &&
      trackSpot({
        zoneId: zone.id,
        zonePhotoId: mark.zonePhotoId,
        marker: mark.position,
        markId: mark.id,
      }),
    undoDismissal:
      lastDismissedId === undefined ? null : () => runAnswer(restoreMark, lastDismissedId),
    isBusy,
  };
}
