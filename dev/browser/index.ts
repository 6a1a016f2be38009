import "@expo/metro-runtime";
import "./preview.css";

import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/module/web";
import canvasKitUri from "canvaskit-wasm/bin/full/canvaskit.wasm";
import { registerRootComponent } from "expo";

import { PreviewPage } from "./PreviewPage";

/** A narrower window shows the app alone. So does the page's own phone-sized iframe. */
const MIN_PANEL_WINDOW_WIDTH = 760;

async function loadApp(): Promise<void> {
  // Skia's modules read the CanvasKit global as they load.
  await LoadSkiaWeb({ locateFile: () => canvasKitUri });
  const { startApp } = await import("./startApp");
  await startApp();
}

if (window.innerWidth >= MIN_PANEL_WINDOW_WIDTH) registerRootComponent(PreviewPage);
else void loadApp();
