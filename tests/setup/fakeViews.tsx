import { useFakeCapture } from "@dev/fakes/useFakeCapture";
import { renderWideScene } from "@dev/syntheticSkin/wide/renderWideScene";
import { fireEvent, screen } from "@testing-library/react-native";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { CameraPreviewProps } from "@/types/services";

import type { TestServices } from "./createTestServices";
import { renderCachedSkin } from "./skinImages";

const WHOLE_FRAME = { width: 576, height: 768 };

function FakeCameraPreview(props: CameraPreviewProps & { services: TestServices }): ReactElement {
  const { camera, imageProcessor } = props.services;

  useFakeCapture(
    camera,
    {
      loadSquareFrame: async (scene) => imageProcessor.createImage(renderCachedSkin(scene)),
      loadWholeFrame: async (scene) =>
        imageProcessor.createImage(renderWideScene(scene, WHOLE_FRAME.width, WHOLE_FRAME.height)),
    },
    props,
  );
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
