import * as SplashScreen from "expo-splash-screen";
import { type ReactElement, useEffect } from "react";

import { ErrorState } from "@/components/ui/ErrorState";
import { ScreenLayout } from "@/components/ui/ScreenLayout";

interface AppErrorScreenProps {
  error: unknown;
  onRetry: () => void;
}

/** Replaces the whole app after a render error, or a launch failure that is not damage. */
export function AppErrorScreen({ error, onRetry }: AppErrorScreenProps): ReactElement {
  useEffect(() => SplashScreen.hide(), []);

  return (
    <ScreenLayout hasHeader={false}>
      <ErrorState error={error} onRetry={onRetry} />
    </ScreenLayout>
  );
}
