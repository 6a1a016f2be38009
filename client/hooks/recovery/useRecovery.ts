import { useNavigation } from "@react-navigation/native";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { noop } from "es-toolkit";
import { useEffect } from "react";
import { create } from "zustand";

import { RECOVERY_TEXT } from "@/constants/text/recovery";
import { useServices } from "@/contexts/ServicesContext";
import { RECORDS_KEY } from "@/hooks/app/useRecordMutation";
import { useConfirmation } from "@/hooks/ui/useConfirmation";
import { useExclusiveAction } from "@/hooks/ui/useExclusiveAction";
import { setDataAside } from "@/lib/operations/recovery/setAside";
import { hasErrorCode } from "@/types/errors";

interface RecoveryStore {
  /** The error for which the user asked to restore or start over, after the app had launched. */
  requestedError: unknown;
  /** The user chose to restore, so Restore opens once the disclaimer is accepted. */
  shouldOpenRestore: boolean;
}

export const useRecoveryStore = create<RecoveryStore>()(() => ({
  requestedError: null,
  shouldOpenRestore: false,
}));

export function isRecoverableError(error: unknown): boolean {
  return hasErrorCode(error, "databaseUnreadable") || hasErrorCode(error, "databaseEmpty");
}

export interface Recovery {
  startRecovery: (choice: "restore" | "startOver") => void;
  isRunning: boolean;
  error: unknown;
}

export function useRecovery(): Recovery {
  const services = useServices();
  const queryClient = useQueryClient();
  const requestConfirmation = useConfirmation();
  const { mutateAsync, isPending, error } = useMutation({
    mutationFn: async (shouldOpenRestore: boolean) => {
      // The app lock's setting is unreadable, and the set-aside photos become viewable.
      const { authenticator } = services;
      const isSecured = await authenticator.isDeviceSecured();
      if (isSecured && !(await authenticator.authenticateOwner(RECOVERY_TEXT.authenticationPrompt)))
        return;
      await setDataAside(services);
      queryClient.removeQueries({ queryKey: [RECORDS_KEY] });
      await queryClient.resetQueries();
      useRecoveryStore.setState({ requestedError: null, shouldOpenRestore });
    },
  });

  const startRecovery = useExclusiveAction(async (choice: "restore" | "startOver") => {
    const isConfirmed = await requestConfirmation({
      title: choice === "restore" ? RECOVERY_TEXT.restoreTitle : RECOVERY_TEXT.startOverTitle,
      message: RECOVERY_TEXT.setAsideMessage,
      confirmLabel: RECOVERY_TEXT.continue,
    });
    // A failure shows through `error`.
    if (isConfirmed) await mutateAsync(choice === "restore").catch(noop);
  });
  return { startRecovery, isRunning: isPending, error };
}

export function useRequestedRestore(): void {
  const navigation = useNavigation();

  useEffect(() => {
    if (!useRecoveryStore.getState().shouldOpenRestore) return;
    useRecoveryStore.setState({ shouldOpenRestore: false });
    navigation.navigate("Restore");
  }, [navigation]);
}
