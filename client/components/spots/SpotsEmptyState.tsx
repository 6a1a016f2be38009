import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { SPOT_LIST_TEXT } from "@/constants/text/spotList";
import type { SpotListFilter } from "@/types/spot";

interface SpotsEmptyStateProps {
  filter: SpotListFilter | "search";
  hasAnySpot: boolean;
  onAddSpot: () => void;
}

export function SpotsEmptyState({
  filter,
  hasAnySpot,
  onAddSpot,
}: SpotsEmptyStateProps): ReactElement {
  const navigation = useNavigation();

  if (filter === "search") {
    return (
      <EmptyState
        illustration="spots"
        title={SPOT_LIST_TEXT.noMatchTitle}
        message={SPOT_LIST_TEXT.noMatchMessage}
      />
    );
  }
  if (filter === "archived") {
    return (
      <EmptyState
        illustration="archived"
        title={SPOT_LIST_TEXT.noArchivedTitle}
        message={SPOT_LIST_TEXT.noArchivedMessage}
      />
    );
  }

  return (
    <EmptyState
      illustration="spots"
      title={hasAnySpot ? SPOT_LIST_TEXT.noActiveTitle : SPOT_LIST_TEXT.noSpotsTitle}
      message={hasAnySpot ? SPOT_LIST_TEXT.noActiveMessage : SPOT_LIST_TEXT.noSpotsMessage}
    >
      <Button label={SPOT_LIST_TEXT.addSpot} icon="plus" onPress={onAddSpot} />
      {!hasAnySpot && (
        <Button
          label={SPOT_LIST_TEXT.restore}
          variant="text"
          onPress={() => navigation.navigate("Restore")}
        />
      )}
    </EmptyState>
  );
}
