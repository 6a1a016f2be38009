import type { ReactElement, ReactNode } from "react";
import { Controller, type UseFormReturn } from "react-hook-form";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { ErrorNotice } from "@/components/ui/ErrorNotice";
import { ScreenLayout } from "@/components/ui/ScreenLayout";
import { SelectField } from "@/components/ui/SelectField";
import { TextField } from "@/components/ui/TextField";
import { COMMON_TEXT } from "@/constants/text/common";
import { REMINDER_INTERVAL_LABELS } from "@/constants/text/spot";
import { SPOT_FORM_TEXT } from "@/constants/text/spotForm";
import { SPACING } from "@/constants/theme";
import { REMINDER_INTERVALS, type SpotFormValues } from "@/types/spot";

import { SpotLocationFields } from "./SpotLocationFields";

const REMINDER_OPTIONS = REMINDER_INTERVALS.map((value) => ({
  value,
  label: REMINDER_INTERVAL_LABELS[value],
}));

interface SpotFormProps {
  form: UseFormReturn<SpotFormValues>;
  isBusy: boolean;
  saveError: Error | null;
  onSubmit: () => void;
  /** Shown below the fields. */
  children?: ReactNode;
}

export function SpotForm({
  form,
  isBusy,
  saveError,
  onSubmit,
  children,
}: SpotFormProps): ReactElement {
  return (
    <ScreenLayout
      contentStyle={styles.content}
      footer={
        <>
          <ErrorNotice error={saveError} />
          <Button label={COMMON_TEXT.save} isBusy={isBusy} onPress={onSubmit} />
        </>
      }
    >
      <Controller
        control={form.control}
        name="label"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={SPOT_FORM_TEXT.label}
            placeholder={SPOT_FORM_TEXT.labelPlaceholder}
            error={fieldState.error?.message}
            autoComplete="off"
            returnKeyType="done"
            value={field.value}
            onChangeText={field.onChange}
          />
        )}
      />
      <SpotLocationFields form={form} />
      <Controller
        control={form.control}
        name="reminderMonths"
        render={({ field }) => (
          <SelectField
            label={SPOT_FORM_TEXT.reminder}
            hint={SPOT_FORM_TEXT.reminderHint}
            options={REMINDER_OPTIONS}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={form.control}
        name="notes"
        render={({ field, fieldState }) => (
          <TextField
            multiline
            ref={field.ref}
            label={SPOT_FORM_TEXT.notes}
            placeholder={SPOT_FORM_TEXT.notesPlaceholder}
            error={fieldState.error?.message}
            value={field.value}
            onChangeText={field.onChange}
          />
        )}
      />
      {children}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.lg } });
