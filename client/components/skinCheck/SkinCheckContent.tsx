import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { ScreenLayout } from "@/components/ScreenLayout";
import { COMMON_TEXT } from "@/constants/text/common";
import { SKIN_CHECK_TEXT } from "@/constants/text/skinCheck";
import { useSkinCheck } from "@/hooks/useSkinCheck";
import type { SpotOverview } from "@/types/spotViews";

import { SkinCheckStep } from "./SkinCheckStep";
import { SkinCheckSummary } from "./SkinCheckSummary";

export function SkinCheckContent({ overviews }: { overviews: SpotOverview[] }): ReactElement {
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
