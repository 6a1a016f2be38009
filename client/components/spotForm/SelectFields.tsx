import type { ReactElement } from "react";

import { SelectField } from "@/components/ui/SelectField";
import {
  BODY_AREA_LABELS,
  BODY_SIDE_LABELS,
  REMINDER_INTERVAL_LABELS,
} from "@/constants/text/spot";
import { SPOT_FORM_TEXT } from "@/constants/text/spotForm";
import { useReminderPermissionNote } from "@/hooks/reminders/useReminderPermissionNote";
import {
  BODY_AREAS,
  BODY_SIDES,
  type BodyArea,
  type BodySide,
  REMINDER_INTERVALS,
  type ReminderMonths,
} from "@/types/spot";

const BODY_AREA_OPTIONS = BODY_AREAS.map((value) => ({ value, label: BODY_AREA_LABELS[value] }));
const SIDE_OPTIONS = BODY_SIDES.map((value) => ({ value, label: BODY_SIDE_LABELS[value] }));
const REMINDER_OPTIONS = REMINDER_INTERVALS.map((value) => ({
  value,
  label: REMINDER_INTERVAL_LABELS[value],
}));

interface ChoiceProps<Value> {
  /** Undefined until the user chooses. */
  value: Value | undefined;
  error?: string;
  onChange: (value: Value) => void;
}

export function BodyAreaField({ value, ...props }: ChoiceProps<BodyArea>): ReactElement {
  return (
    <SelectField
      {...props}
      label={SPOT_FORM_TEXT.bodyArea}
      placeholder={SPOT_FORM_TEXT.bodyAreaPlaceholder}
      options={BODY_AREA_OPTIONS}
      value={value ?? null}
    />
  );
}

export function SideField({ value, ...props }: ChoiceProps<BodySide>): ReactElement {
  return (
    <SelectField
      {...props}
      label={SPOT_FORM_TEXT.side}
      hint={SPOT_FORM_TEXT.sideHint}
      options={SIDE_OPTIONS}
      value={value ?? null}
    />
  );
}

export function ReminderField({ value, ...props }: ChoiceProps<ReminderMonths>): ReactElement {
  const permissionNote = useReminderPermissionNote();
  const hint = (value !== 0 && permissionNote) || SPOT_FORM_TEXT.reminderHint;
  return (
    <SelectField
      {...props}
      label={SPOT_FORM_TEXT.reminder}
      hint={hint}
      options={REMINDER_OPTIONS}
      value={value ?? null}
    />
  );
}
