import { useKeepAwake } from "expo-keep-awake";
import type { ReactElement, ReactNode, Ref } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { RADII, SPACING } from "@/constants/theme";
import { useServices } from "@/contexts/ServicesContext";
import type { CameraSession } from "@/hooks/capture/useCameraSession";
import { useLayoutSize } from "@/hooks/ui/useLayoutSize";
import { useTheme } from "@/hooks/ui/useTheme";
import type { CameraHandle } from "@/types/services";

import { CameraFailure, CameraStarting } from "./CameraPlaceholder";
import { ViewfinderOverlays } from "./ViewfinderOverlays";

interface ViewfinderProps {
  cameraRef: Ref<CameraHandle>;
  session: CameraSession;
  /** The baseline's file, or null to show no ghost. */
  ghostPath: string | null;
  /** Shown above the running preview. */
  children: ReactNode;
}

/** The largest square that the controls leave room for. */
export function Viewfinder({
  cameraRef,
  session,
  ghostPath,
  children,
}: ViewfinderProps): ReactElement {
  const { CameraPreview } = useServices();
  const { colors } = useTheme();
  const maxSide = useWindowDimensions().width - 2 * SPACING.gutter;
  const { width, height, onLayout } = useLayoutSize();
  const side = Math.floor(Math.min(width, height));
  const { settings, previewKey, cameraStatus, setCameraStatus } = session;

  return (
    <View onLayout={onLayout} style={[styles.container, { maxHeight: maxSide }]}>
      <View
        style={[styles.frame, { width: side, height: side, backgroundColor: colors.cameraControl }]}
      >
        {side > 0 && previewKey !== null && cameraStatus !== "failed" && (
          <CameraPreview
            key={previewKey}
            ref={cameraRef}
            facing={settings.cameraFacing}
            zoom={settings.cameraZoom}
            isTorchOn={settings.isTorchOn}
            onReady={() => setCameraStatus("ready")}
            onError={() => setCameraStatus("failed")}
            style={StyleSheet.absoluteFill}
          />
        )}
        {cameraStatus === "ready" && <WakeLock />}
        {cameraStatus === "starting" && previewKey !== null && <CameraStarting />}
        {cameraStatus === "failed" && <CameraFailure onRetry={() => setCameraStatus("starting")} />}
        {cameraStatus === "ready" && (
          <ViewfinderOverlays session={session} frameSide={side} ghostPath={ghostPath}>
            {children}
          </ViewfinderOverlays>
        )}
      </View>
    </View>
  );
}

/** A hands-free user does not touch the screen, which would otherwise turn off. */
function WakeLock(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: "center", justifyContent: "center" },
  // Absolute, so that its size does not feed back into the container's measured size.
  frame: { position: "absolute", borderRadius: RADII.card, overflow: "hidden" },
});
