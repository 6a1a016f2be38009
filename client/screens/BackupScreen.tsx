import type { ReactElement } from "react";

import { BackupSteps } from "@/components/backup/BackupSteps";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { QueryState } from "@/components/ui/QueryState";
import { ScreenLayout } from "@/components/ui/ScreenLayout";
import { CardsSkeleton } from "@/components/ui/Skeleton";
import { BACKUP_TEXT } from "@/constants/text/backup";
import { useSpotList } from "@/hooks/spots/queries";
import { useZoneList } from "@/hooks/zones/queries";
import type { RootScreenProps } from "@/types/navigation";

export function BackupScreen({ navigation }: RootScreenProps<"Backup">): ReactElement {
  const spotsQuery = useSpotList();
  const zones = useZoneList().data ?? [];

  return (
    <QueryState query={spotsQuery} skeleton={<CardsSkeleton cardCount={2} />}>
      {(spots) =>
        spots.length > 0 || zones.length > 0 ? (
          <BackupSteps spots={spots} />
        ) : (
          <ScreenLayout>
            <EmptyState
              illustration="backup"
              title={BACKUP_TEXT.emptyTitle}
              message={BACKUP_TEXT.emptyMessage}
            >
              <Button
                label={BACKUP_TEXT.addSpot}
                icon="plus"
                onPress={() => navigation.replace("NewSpot")}
              />
            </EmptyState>
          </ScreenLayout>
        )
      }
    </QueryState>
  );
}
