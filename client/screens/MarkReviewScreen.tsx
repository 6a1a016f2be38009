import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { HeaderSubtitle } from "@/components/header/HeaderSubtitle";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { Notice } from "@/components/ui/Notice";
import { QueryState } from "@/components/ui/QueryState";
import { ScreenLayout } from "@/components/ui/ScreenLayout";
import { PhotoSkeleton } from "@/components/ui/Skeleton";
import { MarkQuestion } from "@/components/zones/MarkQuestion";
import { COMMON_TEXT } from "@/constants/text/common";
import { MARK_REVIEW_TEXT } from "@/constants/text/marks";
import { ZONE_TEXT } from "@/constants/text/zones";
import { useHeaderButton, useHeaderTitle } from "@/hooks/ui/useHeader";
import { useZoneDetail } from "@/hooks/zones/queries";
import { useMarkReview } from "@/hooks/zones/useMarkReview";
import type { RootScreenProps } from "@/types/navigation";
import type { ZoneDetail } from "@/types/zone";

export function MarkReviewScreen({ route }: RootScreenProps<"MarkReview">): ReactElement {
  const zoneDetail = useZoneDetail(route.params.zoneId);
  return (
    <QueryState query={zoneDetail} skeleton={<PhotoSkeleton />}>
      {(detail) => (
        <>
          <HeaderSubtitle text={detail.zone.name} />
          <MarkSteps detail={detail} firstMarkId={route.params.firstMarkId} />
        </>
      )}
    </QueryState>
  );
}

function MarkSteps({
  detail,
  firstMarkId,
}: {
  detail: ZoneDetail;
  firstMarkId?: string;
}): ReactElement {
  const navigation = useNavigation<RootScreenProps<"MarkReview">["navigation"]>();
  const { zone, photos, unansweredMarkCount } = detail;
  const review = useMarkReview(detail, firstMarkId);
  const { mark, isBusy, undoDismissal } = review;
  const text = MARK_REVIEW_TEXT;

  useHeaderTitle(mark ? text.formatTitle(review.position, review.totalCount) : text.finishedHeader);
  useHeaderButton(
    undoDismissal && (
      <IconButton icon="rotate-ccw" label={text.undo} isDisabled={isBusy} onPress={undoDismissal} />
    ),
  );

  if (mark === undefined) {
    const buttons = (
      <ButtonRow>
        {photos.length > 1 && (
          <Button
            variant="outline"
            label={ZONE_TEXT.compare}
            isDisabled={isBusy}
            onPress={() => navigation.replace("ZoneCompare", { zoneId: zone.id })}
          />
        )}
        <Button label={COMMON_TEXT.done} isDisabled={isBusy} onPress={() => navigation.goBack()} />
      </ButtonRow>
    );
    return (
      <ScreenLayout footer={buttons}>
        <EmptyState
          illustration="spots"
          title={text.finishedTitle}
          message={text.finishedMessage}
        />
        {unansweredMarkCount > 0 && (
          <Notice
            tone="warning"
            icon="eye"
            message={text.formatSkippedCount(unansweredMarkCount)}
          />
        )}
      </ScreenLayout>
    );
  }

  const answers = (
    <ButtonRow>
      <Button
        variant="outline"
        label={text.dismiss}
        isDisabled={isBusy}
        onPress={review.dismissMark}
      />
      <Button label={text.track} isDisabled={isBusy} onPress={review.trackMark} />
    </ButtonRow>
  );
  return (
    <ScreenLayout key={mark.id} footer={answers}>
      <MarkQuestion mark={mark} photos={photos} />
      <Button
        isCompact
        variant="text"
        label={text.skip}
        isDisabled={isBusy}
        onPress={review.skipMark}
      />
    </ScreenLayout>
  );
}
