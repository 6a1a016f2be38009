import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { Controller, useForm } from "react-hook-form";
import { StyleSheet } from "react-native";

import { BirthDayField } from "@/components/reports/BirthDayField";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { ErrorNotice } from "@/components/ui/ErrorNotice";
import { ScreenLayout } from "@/components/ui/ScreenLayout";
import { TextField } from "@/components/ui/TextField";
import { COMMON_TEXT } from "@/constants/text/common";
import { REPORT_PERSON_TEXT } from "@/constants/text/reports";
import { SPACING } from "@/constants/theme";
import { useReportPerson } from "@/hooks/reports/queries";
import { useUpdateSettings } from "@/hooks/settings/queries";
import { useFormSaving } from "@/hooks/spotForm/useFormSaving";
import type { RootScreenProps } from "@/types/navigation";
import { type ReportPerson, reportPersonSchema } from "@/types/report";
import { MAX_LABEL_LENGTH, MAX_NOTE_LENGTH } from "@/types/spot";

export function ReportPersonScreen({ navigation }: RootScreenProps<"ReportPerson">): ReactElement {
  const settingsUpdate = useUpdateSettings();
  const form = useForm<ReportPerson>({
    defaultValues: useReportPerson(),
    resolver: zodResolver(reportPersonSchema),
  });
  const { submitForm } = useFormSaving(
    form,
    ({ personName, birthDay, history }) =>
      settingsUpdate.mutateAsync({
        reportPersonName: personName,
        reportBirthDay: birthDay,
        reportHistory: history,
      }),
    () => navigation.goBack(),
  );

  return (
    <ScreenLayout
      contentStyle={styles.content}
      footer={
        <>
          <ErrorNotice error={settingsUpdate.error} />
          <Button label={COMMON_TEXT.save} isBusy={settingsUpdate.isPending} onPress={submitForm} />
        </>
      }
    >
      <AppText variant="small" color="textMuted">
        {REPORT_PERSON_TEXT.introduction}
      </AppText>
      <Controller
        control={form.control}
        name="personName"
        render={({ field, fieldState }) => (
          <TextField
            label={REPORT_PERSON_TEXT.name}
            hint={REPORT_PERSON_TEXT.nameHint}
            error={fieldState.error?.message}
            maxLength={MAX_LABEL_LENGTH}
            autoComplete="name"
            autoCapitalize="words"
            autoCorrect={false}
            returnKeyType="done"
            value={field.value}
            onChangeText={field.onChange}
          />
        )}
      />
      <Controller
        control={form.control}
        name="birthDay"
        render={({ field }) => <BirthDayField value={field.value} onChange={field.onChange} />}
      />
      <Controller
        control={form.control}
        name="history"
        render={({ field, fieldState }) => (
          <TextField
            multiline
            label={REPORT_PERSON_TEXT.history}
            hint={REPORT_PERSON_TEXT.historyHint}
            placeholder={REPORT_PERSON_TEXT.historyPlaceholder}
            error={fieldState.error?.message}
            maxLength={MAX_NOTE_LENGTH}
            value={field.value}
            onChangeText={field.onChange}
          />
        )}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.lg } });
