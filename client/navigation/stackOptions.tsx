import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";

import { IconButton } from "@/components/ui/IconButton";
import { COMMON_TEXT } from "@/constants/text/common";
import { BACK_LABEL, ROUTE_TITLES } from "@/constants/text/navigation";
import type { RootScreenProps, RootStackParamList } from "@/types/navigation";

import { HeaderTitle } from "./HeaderTitle";
import { InlineHeader } from "./InlineHeader";

type RouteName = keyof RootStackParamList;

const MODAL_PRESENTATIONS: Partial<Record<RouteName, "modal" | "fullScreenModal">> = {
  NewSpot: "modal",
  EditSpot: "modal",
  Paywall: "modal",
  Capture: "fullScreenModal",
  Review: "fullScreenModal",
  SkinCheck: "fullScreenModal",
};

const HEADERLESS_ROUTES: RouteName[] = ["Disclaimer", "Tabs", "Capture"];

/**
 * These routes change `headerShown`. iOS presents any screen above a modal as a modal too, and
 * remounts a modal whose native header is shown or hidden.
 */
const INLINE_HEADER_ROUTES: RouteName[] = ["LocationPhoto"];

/** iOS 26 starts the back swipe anywhere on the screen, which conflicts with a horizontal drag. */
const EDGE_SWIPE_ROUTES: RouteName[] = [
  "SpotDetail",
  "PhotoDetail",
  "LocationPhoto",
  "Review",
  "Compare",
];

/**
 * Every header has the app's own left button. The native one is absent on iOS for any screen that
 * is opened above a modal.
 */
export function getStackOptions({
  route,
  navigation,
}: RootScreenProps<RouteName>): NativeStackNavigationOptions {
  const presentation = MODAL_PRESENTATIONS[route.name];

  return {
    presentation,
    fullScreenGestureEnabled: EDGE_SWIPE_ROUTES.includes(route.name) ? false : undefined,
    title: ROUTE_TITLES[route.name],
    headerShown: !HEADERLESS_ROUTES.includes(route.name),
    header: INLINE_HEADER_ROUTES.includes(route.name)
      ? (props) => <InlineHeader {...props} />
      : undefined,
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
