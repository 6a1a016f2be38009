import { parseISO } from "date-fns";
import { type ReactElement, useState } from "react";
import { Controller } from "react-hook-form";
import { StyleSheet } from "react-native";

import { HeaderSubtitle } from "@/components/header/HeaderSubtitle";
import { Button } from "@/components/ui/Button";
import { DateField } from "@/components/ui/DateField";
import { ErrorNotice } from "@/components/ui/ErrorNotice";
import { ScreenLayout } from "@/components/ui/ScreenLayout";
import { TextField } from "@/components/ui/TextField";
import { COMMON_TEXT } from "@/constants/text/common";
import { VISIT_TEXT } from "@/constants/text/visits";
import { SPACING } from "@/constants/theme";
import { useLastDefined } from "@/hooks/ui/useLastDefined";
import { useVisitForm } from "@/hooks/visits/useVisitForm";
import { getCalendarDay } from "@/lib/rules/photos/calendarDays";
import type { SpotDetail } from "@/types/spotViews";

import { VisitEffectNotice } from "./VisitEffectNotice";
import { VisitOutcomePicker } from "./VisitOutcomePicker";

interface VisitFormProps {
  detail: SpotDetail;
  /** Undefined for a new visit. */
  visitId: string | undefined;
}

export function VisitForm({ detail, visitId }: VisitFormProps): ReactElement {
  const visit = useLastDefined(detail.visits.find(({ id }) => id === visitId));
  const { control, isSaving, isDeleting, error, submitForm, confirmDeletion } = useVisitForm(
    detail.spot.id,
    visit,
  );
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <ScreenLayout
      contentStyle={styles.content}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button
            label={COMMON_TEXT.save}
            isBusy={isSaving}
            isDisabled={isDeleting}
            onPress={submitForm}
          />
        </>
      }
    >
      <HeaderSubtitle text={detail.spot.label} />
      <Controller
        control={control}
        name="outcome"
        render={({ field }) => <VisitOutcomePicker value={field.value} onChange={field.onChange} />}
      />
      <Controller
        control={control}
        name="visitedOn"
        render={({ field }) => (
          <DateField
            label={VISIT_TEXT.date}
            value={parseISO(field.value)}
            onChange={(date) => field.onChange(getCalendarDay(date))}
            isPickerOpen={isPickerOpen}
            setIsPickerOpen={setIsPickerOpen}
          />
        )}
      />
      <VisitEffectNotice detail={detail} control={control} />
      <Controller
        control={control}
        name="note"
        render={({ field, fieldState }) => (
          <TextField
            multiline
            ref={field.ref}
            label={VISIT_TEXT.note}
            placeholder={VISIT_TEXT.notePlaceholder}
            error={fieldState.error?.message}
            value={field.value}
            onChangeText={field.onChange}
          />
        )}
      />
      {visit && (
        <Button
          label={VISIT_TEXT.delete}
          icon="trash-2"
          variant="destructiveText"
          isBusy={isDeleting}
          isDisabled={isSaving}
          onPress={confirmDeletion}
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.lg } });
