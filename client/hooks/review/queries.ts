import {
  skipToken,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useEffect, useId } from "react";

import { useServices } from "@/contexts/ServicesContext";
import { type EditablePhoto, loadEditablePhoto } from "@/lib/operations/photos/editPhoto";
import {
  type DraftSource,
  findCoinCircle,
  type MeasuredDraft,
  measureDraft,
} from "@/lib/operations/review/measureDraft";
import {
  type DraftOrigin,
  type DraftProposal,
  proposeDraft,
} from "@/lib/operations/review/proposeDraft";
import type { Circle, Point } from "@/types/geometry";
import type { PhotoEdits } from "@/types/photoEdits";
import type { LoadedImage } from "@/types/services";

/** The results never change, and they hold JPEG bytes that must not outlive Review. */
const DRAFT_QUERY_OPTIONS = { staleTime: Infinity, gcTime: 0, structuralSharing: false } as const;

export interface DraftTarget extends DraftSource {
  /** Stands for `shot` in query keys, because a native image cannot be serialized. */
  shotKey: string;
}

/** `source.shot` must not change while the calling component is mounted. */
export function useDraftTarget(source: DraftSource): DraftTarget {
  return { ...source, shotKey: useId() };
}

export function useProposedDraft(
  target: DraftTarget,
  origin: DraftOrigin,
): UseQueryResult<DraftProposal> {
  const services = useServices();
  return useQuery({
    ...DRAFT_QUERY_OPTIONS,
    queryKey: ["draft", target.shotKey, target.spotId, "proposal"],
    queryFn: () => proposeDraft(services, target, origin),
  });
}

/** Stays pending while `edits` is null. */
export function useMeasuredDraft(
  target: DraftTarget,
  edits: PhotoEdits | null,
): UseQueryResult<MeasuredDraft> {
  const services = useServices();
  return useQuery({
    ...DRAFT_QUERY_OPTIONS,
    queryKey: ["draft", target.shotKey, target.spotId, "measurement", edits],
    queryFn: edits === null ? skipToken : () => measureDraft(services, target, edits),
  });
}

export function useFindCoin(shot: LoadedImage): UseMutationResult<Circle | null, Error, Point> {
  const services = useServices();
  return useMutation({ mutationFn: (tapPoint: Point) => findCoinCircle(services, shot, tapPoint) });
}

/** Loads a stored photo's shot once, and releases it when the calling component unmounts. */
export function useEditablePhoto(photoId: string): UseQueryResult<EditablePhoto> {
  const services = useServices();
  const query = useQuery({
    ...DRAFT_QUERY_OPTIONS,
    queryKey: ["draft", useId(), photoId],
    queryFn: async ({ signal }) => {
      const editable = await loadEditablePhoto(services, photoId);
      if (signal.aborted) editable.shot.releaseMemory();
      return editable;
    },
  });
  const shot = query.data?.shot;
  useEffect(() => () => shot?.releaseMemory(), [shot]);
  return query;
}
