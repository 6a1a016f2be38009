import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, useState } from "react";

import { CameraPermissionGate } from "@/components/capture/CameraPermissionGate";
import { LocationCamera } from "@/components/location/LocationCamera";
import { LocationPhotoActions } from "@/components/location/LocationPhotoActions";
import { LocationPhotoPrompt } from "@/components/location/LocationPhotoPrompt";
import { MarkerEditor } from "@/components/location/MarkerEditor";
import { Notice } from "@/components/ui/Notice";
import { QueryState } from "@/components/ui/QueryState";
import { ScreenLayout } from "@/components/ui/ScreenLayout";
import { PhotoSkeleton } from "@/components/ui/Skeleton";
import { LOCATION_PHOTO_TEXT } from "@/constants/text/locationPhoto";
import { ColorSchemeContext } from "@/contexts/ColorSchemeContext";
import { useServices } from "@/contexts/ServicesContext";
import { useLocationPhotoFlow } from "@/hooks/location/useLocationPhotoFlow";
import { useSpotDetail } from "@/hooks/spots/queries";
import type { RootScreenProps } from "@/types/navigation";
import type { SpotOverview } from "@/types/spotViews";

export function LocationPhotoScreen({ route }: RootScreenProps<"LocationPhoto">): ReactElement {
  const spotDetail = useSpotDetail(route.params.spotId);

  return (
    <QueryState query={spotDetail} skeleton={<PhotoSkeleton />}>
      {(detail) => <LocationPhotoEditor overview={detail} />}
    </QueryState>
  );
}

function LocationPhotoEditor({ overview }: { overview: SpotOverview }): ReactElement {
  const { spot, location } = overview;
  const { fileStore } = useServices();
  const isFocused = useIsFocused();
  const flow = useLocationPhotoFlow(spot.id, location);
  const [isFileMissing, setIsFileMissing] = useState(false);
  const { image, photoSource, marker } = flow;
  const text = LOCATION_PHOTO_TEXT;

  if (flow.isCameraOpen) {
    return (
      <ColorSchemeContext value="dark">
        {isFocused && <StatusBar style="light" />}
        <CameraPermissionGate title={text.title} photoSource={photoSource}>
          <LocationCamera photoSource={photoSource} />
        </CameraPermissionGate>
      </ColorSchemeContext>
    );
  }

  const storedPhoto = location && {
    source: { uri: fileStore.getUri(location.filePath) },
    aspectRatio: location.aspectRatio,
    onLoadError: () => setIsFileMissing(true),
  };
  const newPhoto = image && { source: image.source, aspectRatio: image.width / image.height };
  const photo = newPhoto ?? (isFileMissing ? null : storedPhoto);
  if (photo === null) return <LocationPhotoPrompt flow={flow} isFileMissing={isFileMissing} />;

  return (
    <ScreenLayout footer={<LocationPhotoActions flow={flow} />}>
      <MarkerEditor key={flow.imageKey} {...photo} marker={marker} onChange={flow.setMarker} />
      <Notice
        icon="crosshair"
        title={marker === null ? text.placeMarkerTitle : spot.label}
        message={marker === null ? text.placeMarkerMessage : text.moveMarkerMessage}
      />
    </ScreenLayout>
  );
}
