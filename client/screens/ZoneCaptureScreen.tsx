import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";

import { CameraPermissionGate } from "@/components/capture/CameraPermissionGate";
import { CameraStarting } from "@/components/capture/CameraPlaceholder";
import { CaptureLayout } from "@/components/capture/CaptureLayout";
import { WideCamera } from "@/components/capture/WideCamera";
import { ErrorState } from "@/components/ui/ErrorState";
import { MarkSearchDialog } from "@/components/zones/MarkSearchDialog";
import { ZonePhotoPreview } from "@/components/zones/ZonePhotoPreview";
import { ZONE_CAPTURE_TEXT, ZONE_FORM_TEXT } from "@/constants/text/zones";
import { ZONE_SUGGESTION_TEXT } from "@/constants/text/zoneSuggestions";
import { ColorSchemeContext } from "@/contexts/ColorSchemeContext";
import { useZoneDetail } from "@/hooks/zones/queries";
import { useZoneCapture } from "@/hooks/zones/useZoneCapture";
import { getSearchCandidates } from "@/lib/rules/zones/markSearch";
import { findSuggestion } from "@/lib/rules/zones/suggestions";
import type { RootScreenProps } from "@/types/navigation";
import type { ZoneDetail } from "@/types/zone";

export function ZoneCaptureScreen({ route }: RootScreenProps<"ZoneCapture">): ReactElement {
  const { data: detail, error, refetch } = useZoneDetail(route.params.zoneId);
  const isFocused = useIsFocused();

  return (
    <ColorSchemeContext value="dark">
      {isFocused && <StatusBar style="light" />}
      {detail ? (
        <ZoneCamera detail={detail} />
      ) : (
        <CaptureLayout>
          {error ? <ErrorState error={error} onRetry={() => void refetch()} /> : <CameraStarting />}
        </CaptureLayout>
      )}
    </ColorSchemeContext>
  );
}

function ZoneCamera({ detail }: { detail: ZoneDetail }): ReactElement {
  const capture = useZoneCapture();
  const { zone, photos } = detail;
  const { draft, photoSource } = capture;

  if (draft !== null) {
    return (
      <>
        <ZonePhotoPreview detail={detail} draft={draft} capture={capture} />
        <MarkSearchDialog search={capture.search} />
      </>
    );
  }

  // The ghost is the photo that the search will try first.
  const ghost = getSearchCandidates(photos).find(({ isFileMissing }) => !isFileMissing);
  const suggestion = findSuggestion(zone.suggestionId);
  const firstTip = suggestion
    ? ZONE_SUGGESTION_TEXT[suggestion.id].pose
    : ZONE_FORM_TEXT.generalPose;

  return (
    <CameraPermissionGate title={zone.name} photoSource={photoSource}>
      <WideCamera
        title={zone.name}
        tip={ghost ? ZONE_CAPTURE_TEXT.followUpTip : firstTip}
        ghostPath={ghost ? (ghost.thumbnailPath ?? ghost.filePath) : null}
        photoSource={photoSource}
      />
    </CameraPermissionGate>
  );
}
