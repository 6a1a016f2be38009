import { type ReactElement, useState } from "react";

import { QueryState } from "@/components/ui/QueryState";
import { CardsSkeleton } from "@/components/ui/Skeleton";
import { SuggestionGrid } from "@/components/zones/SuggestionGrid";
import { ZoneForm } from "@/components/zones/ZoneForm";
import { ZONE_TEXT } from "@/constants/text/zones";
import { ZONE_SUGGESTION_TEXT } from "@/constants/text/zoneSuggestions";
import type { ZoneSuggestion } from "@/constants/zoneSuggestions";
import { useCreateZone, useZoneList } from "@/hooks/zones/queries";
import { findSuggestion, getUnusedSuggestions } from "@/lib/rules/zones/suggestions";
import type { RootScreenProps } from "@/types/navigation";

const DEFAULT_REMINDER_MONTHS = 3;

export function NewZoneScreen({ navigation, route }: RootScreenProps<"NewZone">): ReactElement {
  const { suggestionId, shouldReturnToOpener } = route.params ?? {};
  const zoneList = useZoneList();
  const creation = useCreateZone();
  // Undefined until the user chooses; null for a zone that the user defines.
  const [suggestion, setSuggestion] = useState<ZoneSuggestion | null | undefined>(
    findSuggestion(suggestionId),
  );

  if (suggestion === undefined) {
    return (
      <QueryState query={zoneList} skeleton={<CardsSkeleton />}>
        {(overviews) => (
          <SuggestionGrid suggestions={getUnusedSuggestions(overviews)} onChoose={setSuggestion} />
        )}
      </QueryState>
    );
  }

  return (
    <ZoneForm
      defaultValues={{
        name: suggestion ? ZONE_SUGGESTION_TEXT[suggestion.id].name : "",
        bodyArea: suggestion?.bodyArea,
        side: suggestion?.side ?? "none",
        reminderMonths: DEFAULT_REMINDER_MONTHS,
      }}
      suggestion={suggestion ?? undefined}
      submitLabel={ZONE_TEXT.takeFirstPhoto}
      saveZone={(values) =>
        creation.mutateAsync({ ...values, suggestionId: suggestion?.id ?? null })
      }
      onSaved={(zoneId) => navigation.replace("ZoneCapture", { zoneId, shouldReturnToOpener })}
      saveError={creation.error}
      isBusy={creation.isPending || creation.isSuccess}
    />
  );
}
