import { useIsFocused, useNavigation, useRoute } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";

import { CameraPermissionGate } from "@/components/capture/CameraPermissionGate";
import { CameraStarting } from "@/components/capture/CameraPlaceholder";
import { CaptureLayout } from "@/components/capture/CaptureLayout";
import { CaptureRestriction } from "@/components/capture/CaptureRestriction";
import { LiveCamera } from "@/components/capture/LiveCamera";
import { ErrorState } from "@/components/ui/ErrorState";
import { ColorSchemeContext } from "@/contexts/ColorSchemeContext";
import { useImageSource } from "@/hooks/capture/useImageSource";
import { usePhotoDraft } from "@/hooks/review/usePhotoDraft";
import { useSpotDetail } from "@/hooks/spots/queries";
import { DEFAULT_CAPTURE_SETTINGS } from "@/lib/rules/capture/cameraControls";
import type { RootScreenProps } from "@/types/navigation";
import type { SpotDetail } from "@/types/spotViews";

export function CaptureScreen({ route }: RootScreenProps<"Capture">): ReactElement {
  const { data: detail, error, refetch } = useSpotDetail(route.params.spotId);
  const isFocused = useIsFocused();

  return (
    <ColorSchemeContext value="dark">
      {isFocused && <StatusBar style="light" />}
      {detail === undefined && (
        <CaptureLayout>
          {error ? <ErrorState error={error} onRetry={() => void refetch()} /> : <CameraStarting />}
        </CaptureLayout>
      )}
      {detail?.photoRestriction === null && <SpotCamera detail={detail} />}
      {detail?.photoRestriction && <CaptureRestriction overview={detail} />}
    </ColorSchemeContext>
  );
}

function SpotCamera({ detail }: { detail: SpotDetail }): ReactElement {
  const navigation = useNavigation<RootScreenProps<"Capture">["navigation"]>();
  const { params } = useRoute<RootScreenProps<"Capture">["route"]>();
  const setDraft = usePhotoDraft((store) => store.setDraft);

  const photoSource = useImageSource((acquired) => {
    setDraft({
      ...acquired,
      captureSettings: acquired.captureSettings ?? DEFAULT_CAPTURE_SETTINGS,
    });
    navigation.push("Review", params);
  });

  function openImport(): void {
    navigation.navigate("ImportPhotos", { spotId: params.spotId });
  }

  return (
    <CameraPermissionGate
      title={detail.spot.label}
      photoSource={photoSource}
      onImportSeveral={openImport}
    >
      <LiveCamera detail={detail} photoSource={photoSource} onImportSeveral={openImport} />
    </CameraPermissionGate>
  );
}
