import { sumBy } from "es-toolkit";
import { type ReactElement, useState } from "react";

import { Button } from "@/components/ui/Button";
import { ListRow } from "@/components/ui/ListRow";
import { Notice } from "@/components/ui/Notice";
import { ScreenLayout } from "@/components/ui/ScreenLayout";
import { SectionCard } from "@/components/ui/SectionCard";
import { TextField } from "@/components/ui/TextField";
import { DELETE_ALL_TEXT } from "@/constants/text/deleteAllData";
import { getErrorText } from "@/constants/text/errors";
import { formatCount } from "@/constants/text/formats";
import { useDeleteAllData, useSettings } from "@/hooks/settings/queries";
import { useSpotList } from "@/hooks/spots/queries";
import type { RootScreenProps } from "@/types/navigation";

export function DeleteAllDataScreen({
  navigation,
}: RootScreenProps<"DeleteAllData">): ReactElement {
  const overviews = useSpotList().data;
  const { isRecoveryKeyConfirmed } = useSettings();
  const deletion = useDeleteAllData();
  const [typedText, setTypedText] = useState("");
  const isConfirmed = typedText.trim().toUpperCase() === DELETE_ALL_TEXT.confirmationWord;
  const recordsText =
    overviews === undefined
      ? DELETE_ALL_TEXT.allRecords
      : DELETE_ALL_TEXT.formatRecords(
          formatCount(overviews.length, "spot"),
          formatCount(
            sumBy(overviews, ({ photoCount }) => photoCount),
            "photo",
          ),
        );

  const footer = (
    <>
      {deletion.isError && <Notice tone="error" {...getErrorText(deletion.error)} />}
      <Button
        label={DELETE_ALL_TEXT.action}
        variant="destructive"
        icon="trash-2"
        isDisabled={!isConfirmed}
        isBusy={deletion.isPending}
        onPress={() => deletion.mutate()}
      />
    </>
  );

  return (
    <ScreenLayout footer={footer}>
      <Notice
        tone="warning"
        title={DELETE_ALL_TEXT.heading}
        message={DELETE_ALL_TEXT.message}
        actions={[
          { label: DELETE_ALL_TEXT.backUpFirst, onPress: () => navigation.navigate("Backup") },
        ]}
      />
      {isRecoveryKeyConfirmed && (
        <Notice
          icon="key"
          title={DELETE_ALL_TEXT.keyTitle}
          message={DELETE_ALL_TEXT.keyMessage}
          actions={[
            { label: DELETE_ALL_TEXT.showKey, onPress: () => navigation.navigate("RecoveryKey") },
          ]}
        />
      )}
      <SectionCard title={DELETE_ALL_TEXT.listTitle} isList>
        <ListRow icon="image" title={recordsText} />
        <ListRow icon="edit-3" title={DELETE_ALL_TEXT.details} />
        <ListRow icon="file-text" title={DELETE_ALL_TEXT.reports} />
        <ListRow icon="key" title={DELETE_ALL_TEXT.settings} />
      </SectionCard>
      <TextField
        label={DELETE_ALL_TEXT.fieldLabel}
        hint={DELETE_ALL_TEXT.keptMessage}
        value={typedText}
        onChangeText={setTypedText}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </ScreenLayout>
  );
}
