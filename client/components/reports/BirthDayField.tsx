import { parseISO } from "date-fns";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { DateField } from "@/components/ui/DateField";
import { IconButton } from "@/components/ui/IconButton";
import { REPORT_PERSON_TEXT } from "@/constants/text/reports";
import { SPACING } from "@/constants/theme";
import { getCalendarDay } from "@/lib/rules/photos/calendarDays";
import type { CalendarDay } from "@/types/calendarDay";

interface BirthDayFieldProps {
  value: CalendarDay | null;
  onChange: (value: CalendarDay | null) => void;
}

export function BirthDayField({ value, onChange }: BirthDayFieldProps): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <DateField
          label={REPORT_PERSON_TEXT.birthDay}
          placeholder={REPORT_PERSON_TEXT.birthDayPlaceholder}
          value={value === null ? null : parseISO(value)}
          isPickerOpen={isPickerOpen}
          setIsPickerOpen={setIsPickerOpen}
          onChange={(date) => onChange(getCalendarDay(date))}
        />
      </View>
      {value !== null && (
        <IconButton
          icon="x"
          label={REPORT_PERSON_TEXT.clearBirthDay}
          color="textMuted"
          onPress={() => onChange(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-end", gap: SPACING.xs },
  field: { flex: 1 },
});
