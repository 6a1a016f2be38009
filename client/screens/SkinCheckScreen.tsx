import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { SkinCheckStep } from "@/components/skinCheck/SkinCheckStep";
import { SkinCheckSummary } from "@/components/skinCheck/SkinCheckSummary";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { QueryState } from "@/components/ui/QueryState";
import { ScreenLayout } from "@/components/ui/ScreenLayout";
import { PhotoSkeleton } from "@/components/ui/Skeleton";
import { COMMON_TEXT } from "@/constants/text/common";
import { SKIN_CHECK_TEXT } from "@/constants/text/skinCheck";
import { useSkinCheck } from "@/hooks/skinCheck/useSkinCheck";
import { useSpotList } from "@/hooks/spots/queries";
import type { SpotOverview } from "@/types/spotViews";

export function SkinCheckScreen(): ReactElement {
  const spotList = useSpotList();

  return (
    <QueryState query={spotList} skeleton={<PhotoSkeleton />}>
      {(overviews) => <SkinCheckSteps overviews={overviews} />}
    </QueryState>
  );
}

function SkinCheckSteps({ overviews }: { overviews: SpotOverview[] }): ReactElement {
  const navigation = useNavigation();
  const skinCheck = useSkinCheck(overviews);

  if (skinCheck.current !== null) {
    return <SkinCheckStep overview={skinCheck.current} skinCheck={skinCheck} />;
  }
  if (skinCheck.totalCount > 0) return <SkinCheckSummary skinCheck={skinCheck} />;

  return (
    <ScreenLayout>
      <EmptyState
        illustration="spots"
        title={SKIN_CHECK_TEXT.emptyTitle}
        message={SKIN_CHECK_TEXT.emptyMessage}
      >
        <Button label={COMMON_TEXT.done} onPress={() => navigation.goBack()} />
      </EmptyState>
    </ScreenLayout>
  );
}
