import { useEffect, useState } from "react";

import { useServices } from "@/contexts/ServicesContext";
import { useExclusiveAction } from "@/hooks/ui/useExclusiveAction";
import { closeBackupReader, findStoredKey, pickBackup } from "@/lib/operations/backup/pickBackup";
import type { PickedBackup } from "@/types/backup";

export interface BackupSelection {
  backup: PickedBackup;
  /** This phone's recovery key, if it opens `backup`. */
  storedKey: string | null;
}

export interface BackupPicker {
  selection: BackupSelection | null;
  isPicking: boolean;
  error: unknown;
  pickFile: () => void;
}

/** Closes the picked file, which deletes its copy, once it is replaced or unmounted. */
export function useBackupPicker(onPicked: (selection: BackupSelection) => void): BackupPicker {
  const services = useServices();
  const [selection, setSelection] = useState<BackupSelection | null>(null);
  const [isPicking, setIsPicking] = useState(false);
  const [error, setError] = useState<unknown>(null);

  useEffect(() => {
    if (selection === null) return;
    return () => void closeBackupReader(selection.backup.reader);
  }, [selection]);

  async function updateSelection(): Promise<void> {
    const backup = await pickBackup(services);
    if (backup === null) return;
    const newSelection = { backup, storedKey: await findStoredKey(services, backup) };
    setSelection(newSelection);
    onPicked(newSelection);
  }

  const pickFile = useExclusiveAction(async () => {
    setError(null);
    setIsPicking(true);
    try {
      await updateSelection();
    } catch (pickError) {
      setSelection(null);
      setError(pickError);
    }
    setIsPicking(false);
  });

  return { selection, isPicking, error, pickFile };
}
