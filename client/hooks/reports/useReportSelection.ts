import { partition, xor } from "es-toolkit";
import { useState } from "react";

import { SPOT_STATUS_RULES } from "@/constants/spotStatuses";
import { sortByUrgency } from "@/lib/rules/attention/urgency";
import {
  getDefaultPhotoIds,
  getIncludedPhotoIds,
  getRequiredPhotoIds,
} from "@/lib/rules/reports/reportPhotos";
import type { SpotOverview } from "@/types/spotViews";

export interface SpotChoice {
  overview: SpotOverview;
  isSelected: boolean;
  /** The photos that the report shows when the spot is selected. */
  photoIds: string[];
  requiredPhotoIds: string[];
}

export interface ReportSelection {
  /** Active spots first, each group in the order of the report. */
  choices: SpotChoice[];
  spotIds: string[];
  photoIds: string[];
  toggleSpot: (spotId: string) => void;
  setAllSelected: (isSelected: boolean) => void;
  setPhotoIds: (spotId: string, photoIds: string[]) => void;
}

interface ReportSelectionOptions {
  spots: SpotOverview[];

  /** Defaults to the active spots. */
  initialSpotIds: string[] | undefined;
  isSummaryOnly: boolean;
}

export function useReportSelection({
  spots,
  initialSpotIds,
  isSummaryOnly,
}: ReportSelectionOptions): ReportSelection {
  const [activeSpots, archivedSpots] = partition(
    sortByUrgency(spots),
    ({ spot }) => SPOT_STATUS_RULES[spot.status].isInDefaultReport,
  );
  const [selectedSpotIds, setSelectedSpotIds] = useState(
    initialSpotIds ?? activeSpots.map(({ spot }) => spot.id),
  );
  const [chosenPhotoIds, setChosenPhotoIds] = useState<Record<string, string[] | undefined>>({});

  const selectedSpotIdSet = new Set(selectedSpotIds);
  const choices = [...activeSpots, ...archivedSpots].map((overview) => {
    const { spot, latestPhoto } = overview;
    const keyPhotoIds = {
      earliestId: overview.earliestPhotoId,
      baselineId: spot.baselinePhotoId,
      latestId: latestPhoto?.id ?? null,
    };
    const chosenIds = chosenPhotoIds[spot.id] ?? getDefaultPhotoIds(keyPhotoIds);
    return {
      overview,
      isSelected: selectedSpotIdSet.has(spot.id),
      photoIds: getIncludedPhotoIds(keyPhotoIds, chosenIds, isSummaryOnly),
      requiredPhotoIds: getRequiredPhotoIds(keyPhotoIds),
    };
  });
  const selectedChoices = choices.filter(({ isSelected }) => isSelected);

  return {
    choices,
    spotIds: selectedChoices.map(({ overview }) => overview.spot.id),
    photoIds: selectedChoices.flatMap(({ photoIds }) => photoIds),
    toggleSpot: (spotId) => setSelectedSpotIds((spotIds) => xor(spotIds, [spotId])),
    setAllSelected: (isSelected) =>
      setSelectedSpotIds(isSelected ? spots.map(({ spot }) => spot.id) : []),
    setPhotoIds: (spotId, photoIds) =>
      setChosenPhotoIds((previous) => ({ ...previous, [spotId]: photoIds })),
  };
}
