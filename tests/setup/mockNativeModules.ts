import { jest } from "@jest/globals";
import type { ComponentClass } from "react";
import type { LayoutChangeEvent, ViewProps } from "react-native";

jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual<{ default: object }>("react-native-safe-area-context/jest/mock").default,
);

// FlashList's own jestSetup.js replaces `FlashList` with an export that version 2.0.2 lacks.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const viewportLayout = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual<object>("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: () => viewportLayout,
    measureFirstChildLayout: () => viewportLayout,
    measureItemLayout: () => ({ ...viewportLayout, height: 80 }),
  };
});

// Jest has no layout engine, so every view reports one layout, a square as wide as the content.
jest.mock("react-native/Libraries/Components/View/View", () => {
  const { default: MockView } = jest.requireActual<{ default: ComponentClass<ViewProps> }>(
    "@react-native/jest-preset/jest/mocks/View",
  );
  const layout = { x: 0, y: 0, width: 358, height: 358 };

  class View extends MockView {
    override componentDidMount(): void {
      this.props.onLayout?.({ nativeEvent: { layout } } as LayoutChangeEvent);
    }
  }
  return { __esModule: true, default: View };
});
