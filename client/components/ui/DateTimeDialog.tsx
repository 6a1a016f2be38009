import { type ReactElement, useState } from "react";
import { Platform } from "react-native";

import { COMMON_TEXT } from "@/constants/text/common";
import { useServices } from "@/contexts/ServicesContext";
import { useOverlayDismissal } from "@/hooks/ui/useOverlayDismissal";

import { BottomSheet } from "./BottomSheet";
import { Button } from "./Button";

interface DateTimeDialogProps {
  isVisible: boolean;
  title: string;
  mode: "date" | "time";
  value: Date;
  maximumDate?: Date;
  /** Called once, with the confirmed value, after `onClose`. */
  onChange: (value: Date) => void;
  onClose: () => void;
}

/** The system dialog on Android, and an inline picker in a sheet elsewhere. */
export function DateTimeDialog({
  isVisible,
  title,
  mode,
  value,
  maximumDate,
  onChange,
  onClose,
}: DateTimeDialogProps): ReactElement | null {
  const { DateTimePicker } = useServices();
  const [draft, setDraft] = useState<Date | null>(null);

  function closeDialog(): void {
    setDraft(null);
    onClose();
  }

  function commitValue(confirmedValue: Date): void {
    closeDialog();
    onChange(confirmedValue);
  }

  // The system dialog of Android is no sheet, so it needs its own listener.
  useOverlayDismissal(isVisible, closeDialog);

  const pickerProps = { mode, maximumDate, accessibilityLabel: title, onDismiss: closeDialog };

  if (Platform.OS === "android") {
    return isVisible ? (
      <DateTimePicker {...pickerProps} value={value} onChange={commitValue} />
    ) : null;
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={title}
      onClose={closeDialog}
      footer={<Button label={COMMON_TEXT.done} onPress={() => commitValue(draft ?? value)} />}
    >
      <DateTimePicker {...pickerProps} value={draft ?? value} onChange={setDraft} />
    </BottomSheet>
  );
}
