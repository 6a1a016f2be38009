import { registerRootComponent } from "expo";
import * as SplashScreen from "expo-splash-screen";
import type { ReactElement } from "react";

import type { Services } from "@/types/services";

import { App } from "./App";

export function registerApp(services: Services): void {
  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(function Root(): ReactElement {
    return <App services={services} />;
  });
}
