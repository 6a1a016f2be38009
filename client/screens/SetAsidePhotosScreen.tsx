import { chunk } from "es-toolkit";
import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { ErrorNotice } from "@/components/ui/ErrorNotice";
import { QueryState } from "@/components/ui/QueryState";
import { ScreenLayout } from "@/components/ui/ScreenLayout";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { VirtualList } from "@/components/ui/VirtualList";
import { RECOVERY_TEXT } from "@/constants/text/recovery";
import { RADII, SPACING } from "@/constants/theme";
import { useServices } from "@/contexts/ServicesContext";
import { useDeleteSetAsideData, useSetAsidePhotos } from "@/hooks/recovery/queries";
import { useSharePhoto } from "@/hooks/share/useSharePhoto";
import { useConfirmation } from "@/hooks/ui/useConfirmation";
import { useExclusiveAction } from "@/hooks/ui/useExclusiveAction";
import { getCalendarDay } from "@/lib/rules/photos/calendarDays";

const COLUMN_COUNT = 3;

export function SetAsidePhotosScreen(): ReactElement {
  const photosQuery = useSetAsidePhotos();

  return (
    <QueryState query={photosQuery}>
      {(paths) =>
        paths.length > 0 ? (
          <SetAsideGrid paths={paths} />
        ) : (
          <ScreenLayout>
            <EmptyState
              illustration="camera"
              title={RECOVERY_TEXT.noPhotosTitle}
              message={RECOVERY_TEXT.noPhotosMessage}
            />
          </ScreenLayout>
        )
      }
    </QueryState>
  );
}

function SetAsideGrid({ paths }: { paths: string[] }): ReactElement {
  const { fileStore, clock } = useServices();
  const { sharePhoto } = useSharePhoto();
  const deletion = useDeleteSetAsideData();
  const requestConfirmation = useConfirmation();
  const rows = chunk(paths, COLUMN_COUNT).map((rowPaths, rowIndex) => ({
    key: rowPaths[0],
    type: "row",
    rowPaths,
    rowIndex,
  }));

  const confirmDeletion = useExclusiveAction(async () => {
    const {
      deleteTitle: title,
      deleteMessage: message,
      deleteConfirm: confirmLabel,
    } = RECOVERY_TEXT;
    if (await requestConfirmation({ title, message, confirmLabel, isDestructive: true }))
      deletion.mutate();
  });

  function renderRow({ rowPaths, rowIndex }: (typeof rows)[number]): ReactElement {
    return (
      <View style={styles.row}>
        {rowPaths.map((path, index) => (
          <View key={path} style={styles.cell}>
            <SpringPressable
              aria-label={RECOVERY_TEXT.formatPhotoLabel(rowIndex * COLUMN_COUNT + index + 1)}
              onPress={() =>
                sharePhoto(
                  { filePath: path, takenOn: getCalendarDay(clock.getNow()) },
                  RECOVERY_TEXT.photoName,
                )
              }
            >
              <Image
                accessibilityLabel=""
                source={{ uri: fileStore.getUri(path) }}
                cachePolicy="memory"
                style={styles.photo}
              />
            </SpringPressable>
          </View>
        ))}
      </View>
    );
  }

  const footer = (
    <>
      <ErrorNotice error={deletion.error} />
      <Button
        label={RECOVERY_TEXT.deleteSetAside}
        icon="trash-2"
        variant="destructiveText"
        isBusy={deletion.isPending}
        onPress={confirmDeletion}
      />
    </>
  );

  return (
    <ScreenLayout isScrollable={false} footer={footer}>
      <VirtualList
        items={rows}
        renderItem={renderRow}
        header={<AppText color="textMuted">{RECOVERY_TEXT.setAsideExplanation}</AppText>}
        bottomInset={0}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", marginHorizontal: -SPACING.xs },
  cell: { width: `${100 / COLUMN_COUNT}%`, paddingHorizontal: SPACING.xs },
  photo: { aspectRatio: 1, borderRadius: RADII.row },
});
