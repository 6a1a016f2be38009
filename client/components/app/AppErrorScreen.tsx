import * as SplashScreen from "expo-splash-screen";
import { useEffect, type ReactElement } from "react";

import { ErrorState } from "@/components/ErrorState";
import { ScreenLayout } from "@/components/ScreenLayout";

interface AppErrorScreenProps {
  error: unknown;
  onRetry: () => void;
}

/** Replaces the whole app after a failed launch or a render error. It offers no way to reset data. */
export function AppErrorScreen({ error, onRetry }: AppErrorScreenProps): ReactElement {
  useEffect(() => SplashScreen.hide(), []);

  return (
    <ScreenLayout hasHeader={false}>
      <ErrorState error={error} onRetry={onRetry} />
    </ScreenLayout>
  );
}
