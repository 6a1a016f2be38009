import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";

import { IconButton } from "@/components/ui/IconButton";
import { COMMON_TEXT } from "@/constants/text/common";
import { BACK_LABEL } from "@/constants/text/navigation";

import { HeaderTitle } from "@/components/header/HeaderTitle";
import type { RouteOptions } from "./routeTable";

/**
 * Every header has the app's own left button. The native one is absent on iOS for any screen that
 * is opened above a modal.
 */
export function getStackOptions(
  {
    title = "",
    presentation,
    hasHeader = true,

    hasHorizontalGesture,
  }: RouteOptions,
  navigation: { goBack: () => void },
): NativeStackNavigationOptions {
  return {
    presentation,
    fullScreenGestureEnabled: hasHorizontalGesture ? false : undefined,
    title,
    headerShown: hasHeader,

    headerTitleAlign: "center",
    headerShadowVisible: false,
    headerBackVisible: false,
    headerTitle: ({ children }) => <HeaderTitle title={children} />,
    headerLeft: () => (
      <IconButton
        icon={presentation ? "x" : "chevron-left"}
        label={presentation ? COMMON_TEXT.close : BACK_LABEL}
        onPress={() => navigation.goBack()}
      />
    ),
  };
}
