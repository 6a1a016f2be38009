import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";

import { CameraStarting } from "@/components/capture/CameraPlaceholder";
import { CaptureContent } from "@/components/capture/CaptureContent";
import { CaptureLayout } from "@/components/capture/CaptureLayout";
import { CaptureRestriction } from "@/components/capture/CaptureRestriction";
import { ErrorState } from "@/components/ErrorState";
import { ColorSchemeContext } from "@/contexts/ColorSchemeContext";
import { useSpotDetail } from "@/hooks/queries/spots";
import type { RootScreenProps } from "@/types/navigation";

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
      {detail?.photoRestriction === null && <CaptureContent detail={detail} />}
      {detail?.photoRestriction && <CaptureRestriction overview={detail} />}
    </ColorSchemeContext>
  );
}
