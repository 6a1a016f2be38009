import { partition, xor } from "es-toolkit";
import { useState } from "react";

import { SPOT_STATUS_RULES } from "@/constants/spotStatuses";
import type { ReportChoices } from "@/lib/operations/reports/reportChoices";
import {
  getDefaultPhotoIds,
  getIncludedPhotoIds,
  getRequiredPhotoIds,
} from "@/lib/rules/reports/reportPhotos";
import type { SpotOverview } from "@/types/spotViews";

export type ReportPreset = "needsAttention" | "everything";

export interface SpotChoice {
  overview: SpotOverview;
  isSelected: boolean;
  /** The photos that the report shows when the spot is selected. */
  photoIds: string[];
  requiredPhotoIds: string[];
}

export interface ReportSelection {
  /** Archived spots last, and otherwise in the order of the report. */
  choices: SpotChoice[];
  spotIds: string[];
  photoIds: string[];
  /** The ids of the spots that each preset selects. */
  presets: Record<ReportPreset, string[]>;
  toggleSpot: (spotId: string) => void;
  setSpotIds: (spotIds: string[]) => void;
  setPhotoIds: (spotId: string, photoIds: string[]) => void;
}

interface ReportSelectionOptions {
  spots: ReportChoices["spots"];
  /** Defaults to every spot that is not archived. */
  initialSpotIds: string[] | undefined;
  isSummaryOnly: boolean;
}

export function useReportSelection({
  spots,
  initialSpotIds,
  isSummaryOnly,
}: ReportSelectionOptions): ReportSelection {
  const [defaultSpots, archivedSpots] = partition(
    spots,
    ({ overview }) => SPOT_STATUS_RULES[overview.spot.status].isInDefaultReport,
  );
  const [selectedSpotIds, setSelectedSpotIds] = useState(
    initialSpotIds ?? listSpotIds(defaultSpots),
  );
  const [chosenPhotoIds, setChosenPhotoIds] = useState<Record<string, string[] | undefined>>({});

  const selectedSpotIdSet = new Set(selectedSpotIds);
  const choices = [...defaultSpots, ...archivedSpots].map(({ overview, keyPhotoIds }) => {
    const chosenIds = chosenPhotoIds[overview.spot.id] ?? getDefaultPhotoIds(keyPhotoIds);
    return {
      overview,
      isSelected: selectedSpotIdSet.has(overview.spot.id),
      photoIds: getIncludedPhotoIds(keyPhotoIds, chosenIds, isSummaryOnly),
      requiredPhotoIds: getRequiredPhotoIds(keyPhotoIds),
    };
  });
  const selectedChoices = choices.filter(({ isSelected }) => isSelected);

  return {
    choices,
    spotIds: listSpotIds(selectedChoices),
    photoIds: selectedChoices.flatMap(({ photoIds }) => photoIds),
    presets: {
      needsAttention: listSpotIds(spots.filter(({ overview }) => overview.needsAttention)),
      everything: listSpotIds(spots),
    },
    toggleSpot: (spotId) => setSelectedSpotIds((spotIds) => xor(spotIds, [spotId])),
    setSpotIds: setSelectedSpotIds,
    setPhotoIds: (spotId, photoIds) =>
      setChosenPhotoIds((previous) => ({ ...previous, [spotId]: photoIds })),
  };
}

function listSpotIds(entries: { overview: SpotOverview }[]): string[] {
  return entries.map(({ overview }) => overview.spot.id);
}
