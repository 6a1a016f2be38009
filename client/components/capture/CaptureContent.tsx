import { useNavigation, useRoute } from "@react-navigation/native";
import type { ReactElement } from "react";

import { useImageSource } from "@/hooks/capture/useImageSource";
import { usePhotoDraft } from "@/hooks/usePhotoDraft";
import { DEFAULT_CAPTURE_SETTINGS } from "@/lib/rules/cameraControls";
import type { RootScreenProps } from "@/types/navigation";
import type { SpotDetail } from "@/types/spotViews";

import { CameraPermissionGate } from "./CameraPermissionGate";
import { LiveCamera } from "./LiveCamera";

export function CaptureContent({ detail }: { detail: SpotDetail }): ReactElement {
  const navigation = useNavigation<RootScreenProps<"Capture">["navigation"]>();
  const { params } = useRoute<RootScreenProps<"Capture">["route"]>();
  const setDraft = usePhotoDraft((store) => store.setDraft);

  const photoSource = useImageSource((acquired) => {
    const importSettings = {
      ...DEFAULT_CAPTURE_SETTINGS,
      cropFraction: detail.baseline?.cropFraction ?? 1,
    };
    setDraft({ ...acquired, captureSettings: acquired.captureSettings ?? importSettings });
    navigation.push("Review", params);
  });

  return (
    <CameraPermissionGate title={detail.spot.label} photoSource={photoSource}>
      <LiveCamera detail={detail} photoSource={photoSource} />
    </CameraPermissionGate>
  );
}
