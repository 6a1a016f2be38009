import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useEffect, useEffectEvent } from "react";

import { HeaderSubtitle } from "@/components/header/HeaderSubtitle";
import { ImportList } from "@/components/photoImport/ImportList";
import { RestrictionNotice } from "@/components/spotDetail/RestrictionNotice";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { ErrorNotice } from "@/components/ui/ErrorNotice";
import { QueryState } from "@/components/ui/QueryState";
import { ScreenLayout } from "@/components/ui/ScreenLayout";
import { PHOTO_IMPORT_TEXT } from "@/constants/text/photoImport";
import { useBatchImport } from "@/hooks/photoImport/useBatchImport";
import { useSpotDetail } from "@/hooks/spots/queries";
import { useHeaderTitle } from "@/hooks/ui/useHeader";
import { MAX_IMPORT_PHOTO_COUNT } from "@/lib/rules/photoImport/photoImport";
import type { RootScreenProps } from "@/types/navigation";
import type { SpotDetail } from "@/types/spotViews";

/** iOS cannot present the picker from a screen that is still being presented itself. */
const PICKER_DELAY_MS = 600;

export function ImportPhotosScreen({ route }: RootScreenProps<"ImportPhotos">): ReactElement {
  const query = useSpotDetail(route.params.spotId);

  return (
    <QueryState query={query}>
      {(detail) =>
        detail.photoRestriction === null ? (
          <>
            <HeaderSubtitle text={detail.spot.label} />
            <SpotImport detail={detail} />
          </>
        ) : (
          <ScreenLayout>
            <RestrictionNotice overview={detail} />
          </ScreenLayout>
        )
      }
    </QueryState>
  );
}

function SpotImport({ detail }: { detail: SpotDetail }): ReactElement {
  const navigation = useNavigation();
  const batch = useBatchImport(detail.spot.id, () => navigation.goBack());
  const photoCount = batch.items.length;
  useHeaderTitle(
    photoCount === 0 ? PHOTO_IMPORT_TEXT.title : PHOTO_IMPORT_TEXT.formatTitle(photoCount),
  );

  const openPicker = useEffectEvent(() => {
    if (navigation.isFocused() && photoCount === 0) batch.choosePhotos();
  });
  useEffect(() => {
    const timeoutId = setTimeout(() => openPicker(), PICKER_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  if (photoCount > 0) return <ImportList batch={batch} detail={detail} />;

  const footer = (
    <>
      <ErrorNotice error={batch.error} />
      <Button
        icon="image"
        label={PHOTO_IMPORT_TEXT.choosePhotos}
        isBusy={batch.isRunning}
        onPress={batch.choosePhotos}
      />
    </>
  );
  return (
    <ScreenLayout footer={footer}>
      <EmptyState
        illustration="camera"
        title={PHOTO_IMPORT_TEXT.emptyTitle}
        message={PHOTO_IMPORT_TEXT.formatEmptyMessage(MAX_IMPORT_PHOTO_COUNT)}
      />
    </ScreenLayout>
  );
}
