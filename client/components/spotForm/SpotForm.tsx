import type { ReactElement, ReactNode } from "react";
import { Controller, type UseFormReturn } from "react-hook-form";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { ErrorNotice } from "@/components/ui/ErrorNotice";
import { ScreenLayout } from "@/components/ui/ScreenLayout";
import { TextField } from "@/components/ui/TextField";
import { COMMON_TEXT } from "@/constants/text/common";
import { SPOT_FORM_TEXT } from "@/constants/text/spotForm";
import { SPACING } from "@/constants/theme";
import type { SpotFormValues } from "@/types/spot";

import { ReminderField } from "./SelectFields";
import { SpotLocationFields } from "./SpotLocationFields";

interface SpotFormProps {
  form: UseFormReturn<SpotFormValues>;
  isBusy: boolean;
  saveError: Error | null;
  onSubmit: () => void;
  /** Shown above the fields. */
  header?: ReactNode;
  /** Shown below the fields. */
  children?: ReactNode;
}

export function SpotForm({
  form,
  isBusy,
  saveError,
  onSubmit,
  header,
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
      {header}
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
        render={({ field }) => <ReminderField value={field.value} onChange={field.onChange} />}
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
