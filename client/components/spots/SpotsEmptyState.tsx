import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { SPOT_LIST_TEXT } from "@/constants/text/spotList";
import type { SpotStatus } from "@/types/spot";

interface SpotsEmptyStateProps {
  status: SpotStatus;
  hasAnySpot: boolean;
  onAddSpot: () => void;
}

export function SpotsEmptyState({
  status,
  hasAnySpot,
  onAddSpot,
}: SpotsEmptyStateProps): ReactElement {
  const navigation = useNavigation();

  if (status === "archived") {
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
