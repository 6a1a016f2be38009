import * as SplashScreen from "expo-splash-screen";
import { type ReactNode, useEffect } from "react";

import { useBackgroundWork, useLaunch } from "@/hooks/app/queries";
import type { LaunchResult } from "@/lib/operations/app/launchApp";

import { AppErrorScreen } from "./AppErrorScreen";

/** Mounts its children once the database is open. The splash screen stays until then. */
export function LaunchGate({ children }: { children: ReactNode }): ReactNode {
  const launch = useLaunch();

  if (launch.isError) {
    return <AppErrorScreen error={launch.error} onRetry={() => void launch.refetch()} />;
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
  useEffect(() => SplashScreen.hide(), []);

  return children;
}
