import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { BACKUP_TEXT, UNSAVED_BACKUP_TEXT } from "@/constants/text/backup";
import { useServices } from "@/contexts/ServicesContext";
import { useUpdateSettings } from "@/hooks/settings/queries";
import { useExclusiveAction } from "@/hooks/ui/useExclusiveAction";
import { useHaptics } from "@/hooks/ui/useHaptics";
import { useToast } from "@/hooks/ui/useToast";
import { useUnsavedWorkGuard } from "@/hooks/ui/useUnsavedWorkGuard";
import type { BackupFile } from "@/types/backup";

export interface BackupSharing {
  /** The share sheet has closed at least once, which says nothing about where the file went. */
  wasShared: boolean;
  isConfirming: boolean;
  error: unknown;
  shareFile: () => void;
  /** Undefined where the share sheet itself can save a file. */
  saveToDirectory: (() => void) | undefined;
  confirmSaved: () => void;
}

export function useBackupSharing(file: BackupFile): BackupSharing {
  const { shareSheet, fileStore } = useServices();
  const navigation = useNavigation();
  const settingsUpdate = useUpdateSettings();
  const { showToast } = useToast();
  const { playSuccess } = useHaptics();
  const { allowLeaving } = useUnsavedWorkGuard(true, UNSAVED_BACKUP_TEXT);
  const [wasShared, setWasShared] = useState(false);
  const [error, setError] = useState<unknown>(null);

  const uri = fileStore.getUri(file.path);
  const { saveToDirectory } = shareSheet;

  const shareFile = useExclusiveAction(() => {
    setError(null);
    return shareSheet
      .shareFile({ uri, kind: "backup", title: BACKUP_TEXT.shareTitle })
      .then(() => setWasShared(true), setError);
  });

  // The user still confirms, because a directory on this phone is lost with the phone.
  const copyFile = useExclusiveAction(async () => {
    setError(null);
    await saveToDirectory?.(uri).then((isSaved) => isSaved && setWasShared(true), setError);
  });

  const confirmSaved = useExclusiveAction(async () => {
    setError(null);
    try {
      await settingsUpdate.mutateAsync({ lastBackupAt: file.createdAt });
      playSuccess();
      showToast(BACKUP_TEXT.saved);
      allowLeaving();
      navigation.goBack();
    } catch (updateError) {
      setError(updateError);
    }
  });

  return {
    wasShared,
    isConfirming: settingsUpdate.isPending,
    error,
    shareFile,
    saveToDirectory: saveToDirectory && copyFile,
    confirmSaved,
  };
}
