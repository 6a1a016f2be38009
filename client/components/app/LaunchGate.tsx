import * as SplashScreen from "expo-splash-screen";
import { type ReactNode, useEffect } from "react";

import { RecoveryOptions } from "@/components/recovery/RecoveryOptions";
import { ConfirmationProvider } from "@/components/ui/ConfirmationProvider";
import { useBackgroundWork, useLaunch } from "@/hooks/app/queries";
import { useShareCleanup } from "@/hooks/app/useShareCleanup";
import { useSubscriptionCheck } from "@/hooks/paywall/queries";
import { useRepairFollowUp } from "@/hooks/recovery/queries";
import { isRecoverableError, useRecoveryStore } from "@/hooks/recovery/useRecovery";
import type { LaunchResult } from "@/lib/operations/app/launchApp";

import { AppErrorScreen } from "./AppErrorScreen";

/** Mounts its children once the database is open. The splash screen stays until then. */
export function LaunchGate({ children }: { children: ReactNode }): ReactNode {
  const launch = useLaunch();

  const error = useRecoveryStore((store) => store.requestedError) ?? launch.error;

  function retryLaunch(): void {
    useRecoveryStore.setState({ requestedError: null });
    void launch.refetch();
  }

  if (isRecoverableError(error)) {
    return (
      <ConfirmationProvider>
        <RecoveryOptions error={error} onRetry={retryLaunch} />
      </ConfirmationProvider>
    );
  }
  if (launch.isError) {
    return <AppErrorScreen error={launch.error} onRetry={retryLaunch} />;
  }
  return launch.isSuccess && <LaunchedApp launch={launch.data}>{children}</LaunchedApp>;
}

function LaunchedApp({
  launch,
  children,
}: {
  launch: LaunchResult;
  children: ReactNode;
}): ReactNode {
  useBackgroundWork(launch);
  useRepairFollowUp();
  useShareCleanup();
  useSubscriptionCheck();
  useEffect(() => SplashScreen.hide(), []);

  return children;
}
