import { useFakeCapture } from "@dev/fakes/useFakeCapture";
import type { SkinScene } from "@dev/syntheticSkin";
import { fireEvent, screen } from "@testing-library/react-native";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { CameraPreviewProps, LoadedImage } from "@/types/services";

import type { TestServices } from "./createTestServices";
import { renderCachedSkin } from "./skinImages";

function FakeCameraPreview(props: CameraPreviewProps & { services: TestServices }): ReactElement {
  const { camera, imageProcessor } = props.services;

  async function loadFrame(scene: SkinScene): Promise<LoadedImage> {
    return imageProcessor.createImage(renderCachedSkin(scene));
  }

  useFakeCapture(camera, loadFrame, props);
  return <View testID="camera-preview" style={props.style} />;
}

/** The picker and the HTML preview pass their props on, so that a test can read them. */
export function addFakeViews(services: TestServices): TestServices {
  return {
    ...services,
    CameraPreview: (props) => <FakeCameraPreview {...props} services={services} />,
    DateTimePicker: (props) => <View testID="date-time-picker" {...props} />,
    HtmlPreview: (props) => <View testID="html-preview" {...props} />,
  };
}

/** Chooses `value` in the open date or time picker. */
export async function pickDateTime(value: Date): Promise<void> {
  fireEvent(await screen.findByTestId("date-time-picker"), "change", value);
}
