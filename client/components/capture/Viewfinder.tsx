import { useKeepAwake } from "expo-keep-awake";
import type { ReactElement, ReactNode, Ref } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { RADII, SPACING } from "@/constants/theme";
import { useServices } from "@/contexts/ServicesContext";
import type { CameraSession } from "@/hooks/capture/useCameraSession";
import { useLayoutSize } from "@/hooks/ui/useLayoutSize";
import { useTheme } from "@/hooks/ui/useTheme";
import type { CameraHandle, FrameShape } from "@/types/services";

import { CameraFailure, CameraStarting } from "./CameraPlaceholder";
import { ViewfinderOverlays } from "./ViewfinderOverlays";

/** Width over height. */
const ASPECT_RATIOS: Record<FrameShape, number> = { square: 1, whole: 3 / 4 };

interface ViewfinderProps {
  cameraRef: Ref<CameraHandle>;
  session: CameraSession;
  /** An earlier photo's file, or null to show no ghost. */
  ghostPath: string | null;
  /** Stacked in the top right corner of the running preview. */
  buttons?: ReactNode;
  /** Shown above the running preview. */
  children: ReactNode;
}

/** The largest preview that the controls leave room for. */
export function Viewfinder({
  cameraRef,
  session,
  ghostPath,
  buttons,
  children,
}: ViewfinderProps): ReactElement {
  const { CameraPreview } = useServices();
  const { colors } = useTheme();
  const { frameShape, settings, previewKey, cameraStatus, setCameraStatus } = session;
  const aspectRatio = ASPECT_RATIOS[frameShape];
  const maxHeight = (useWindowDimensions().width - 2 * SPACING.gutter) / aspectRatio;
  const container = useLayoutSize();
  const width = Math.floor(Math.min(container.width, container.height * aspectRatio));
  const height = Math.round(width / aspectRatio);

  return (
    <View onLayout={container.onLayout} style={[styles.container, { maxHeight }]}>
      <View style={[styles.frame, { width, height, backgroundColor: colors.cameraControl }]}>
        {width > 0 && previewKey !== null && cameraStatus !== "failed" && (
          <CameraPreview
            key={previewKey}
            ref={cameraRef}
            frameShape={frameShape}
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
          <ViewfinderOverlays
            session={session}
            frame={{ x: 0, y: 0, width, height }}
            ghostPath={ghostPath}
            buttons={buttons}
          >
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
