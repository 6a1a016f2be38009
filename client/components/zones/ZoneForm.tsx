import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { Controller, type DefaultValues, useForm } from "react-hook-form";
import { StyleSheet } from "react-native";

import { BodyAreaField, ReminderField, SideField } from "@/components/spotForm/SelectFields";
import { Button } from "@/components/ui/Button";
import { ErrorNotice } from "@/components/ui/ErrorNotice";
import { ScreenLayout } from "@/components/ui/ScreenLayout";
import { TextField } from "@/components/ui/TextField";
import { getZoneValidationText, ZONE_FORM_TEXT } from "@/constants/text/zones";
import { SPACING } from "@/constants/theme";
import type { ZoneSuggestion } from "@/constants/zoneSuggestions";
import { useFormSaving } from "@/hooks/spotForm/useFormSaving";
import { zoneFormSchema, type ZoneFormValues } from "@/types/zone";

import { PoseCard } from "./PoseCard";

interface ZoneFormProps<Result> {
  defaultValues: DefaultValues<ZoneFormValues>;
  suggestion: ZoneSuggestion | undefined;
  submitLabel: string;
  saveZone: (values: ZoneFormValues) => Promise<Result>;
  onSaved: (result: Result) => void;
  saveError: Error | null;
  isBusy: boolean;
}

export function ZoneForm<Result>({
  defaultValues,
  suggestion,
  submitLabel,
  saveZone,
  onSaved,
  saveError,
  isBusy,
}: ZoneFormProps<Result>): ReactElement {
  const form = useForm<ZoneFormValues>({
    defaultValues,
    resolver: zodResolver(zoneFormSchema, { error: getZoneValidationText }),
  });
  const { submitForm } = useFormSaving(form, saveZone, onSaved);
  const { control } = form;

  return (
    <ScreenLayout
      contentStyle={styles.content}
      footer={
        <>
          <ErrorNotice error={saveError} />
          <Button label={submitLabel} isBusy={isBusy} onPress={submitForm} />
        </>
      }
    >
      {suggestion && <PoseCard suggestion={suggestion} />}
      <Controller
        control={control}
        name="name"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={ZONE_FORM_TEXT.name}
            placeholder={ZONE_FORM_TEXT.namePlaceholder}
            error={fieldState.error?.message}
            value={field.value}
            onChangeText={field.onChange}
            autoComplete="off"
            returnKeyType="done"
          />
        )}
      />
      {suggestion === undefined && (
        <>
          <Controller
            control={control}
            name="bodyArea"
            render={({ field, fieldState }) => (
              <BodyAreaField
                value={field.value}
                error={fieldState.error?.message}
                onChange={field.onChange}
              />
            )}
          />
          <Controller
            control={control}
            name="side"
            render={({ field }) => <SideField value={field.value} onChange={field.onChange} />}
          />
        </>
      )}
      <Controller
        control={control}
        name="reminderMonths"
        render={({ field }) => <ReminderField value={field.value} onChange={field.onChange} />}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.lg } });
