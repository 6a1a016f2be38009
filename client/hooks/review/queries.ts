import {
  skipToken,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useId } from "react";

import { useServices } from "@/contexts/ServicesContext";
import {
  findCoinCircle,
  type MeasuredDraft,
  measureDraft,
  proposeFirstCrop,
} from "@/lib/operations/review/measureDraft";
import type { Circle, Point } from "@/types/geometry";
import type { Crop, PhotoEdits } from "@/types/photoEdits";
import type { LoadedImage } from "@/types/services";

/** The results never change, and they hold JPEG bytes that must not outlive Review. */
const DRAFT_QUERY_OPTIONS = { staleTime: Infinity, gcTime: 0, structuralSharing: false } as const;

export interface DraftTarget {
  spotId: string;
  shot: LoadedImage;
  /** Stands for `shot` in query keys, because a native image cannot be serialized. */
  shotKey: string;
}

/** `shot` must not change while the calling component is mounted. */
export function useDraftTarget(spotId: string, shot: LoadedImage): DraftTarget {
  return { spotId, shot, shotKey: useId() };
}

export function useProposedCrop(
  { shot, shotKey }: DraftTarget,
  isEnabled: boolean,
): UseQueryResult<Crop> {
  const services = useServices();
  return useQuery({
    ...DRAFT_QUERY_OPTIONS,
    queryKey: ["draft", shotKey, "proposedCrop"],
    queryFn: isEnabled ? () => proposeFirstCrop(services, shot) : skipToken,
  });
}

/** Stays pending while `edits` is null. */
export function useMeasuredDraft(
  { spotId, shot, shotKey }: DraftTarget,
  edits: PhotoEdits | null,
): UseQueryResult<MeasuredDraft> {
  const services = useServices();
  return useQuery({
    ...DRAFT_QUERY_OPTIONS,
    queryKey: ["draft", shotKey, "measurement", edits],
    queryFn: edits === null ? skipToken : () => measureDraft(services, { spotId, shot, edits }),
  });
}

export function useFindCoin(shot: LoadedImage): UseMutationResult<Circle | null, Error, Point> {
  const services = useServices();
  return useMutation({ mutationFn: (tapPoint: Point) => findCoinCircle(services, shot, tapPoint) });
}
