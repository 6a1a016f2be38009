import type { ReactElement } from "react";

import { ZONE_FORM_TEXT } from "@/constants/text/zones";
import { ZONE_SUGGESTION_TEXT } from "@/constants/text/zoneSuggestions";
import type { ZoneSuggestion } from "@/constants/zoneSuggestions";

import { PictureCard } from "./PictureCard";
import { PoseDrawing } from "./PoseDrawing";

export function PoseCard({ suggestion }: { suggestion: ZoneSuggestion }): ReactElement {
  return (
    <PictureCard
      title={ZONE_FORM_TEXT.poseTitle}
      message={ZONE_SUGGESTION_TEXT[suggestion.id].pose}
    >
      <PoseDrawing suggestion={suggestion} />
    </PictureCard>
  );
}
