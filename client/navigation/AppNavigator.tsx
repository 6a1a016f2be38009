import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { without } from "es-toolkit";
import type { ComponentType, ReactElement } from "react";

import { useSettings } from "@/hooks/settings/queries";
import { useTheme } from "@/hooks/ui/useTheme";
import { APP_ROUTES } from "@/navigation/routes/app";
import { GUIDES_ROUTES } from "@/navigation/routes/guides";
import { PHOTOS_ROUTES } from "@/navigation/routes/photos";
import { REPORTS_ROUTES } from "@/navigation/routes/reports";
import { SKIN_CHECK_ROUTES } from "@/navigation/routes/skinCheck";
import { SPOT_FORM_ROUTES } from "@/navigation/routes/spotForm";
import { SPOTS_ROUTES } from "@/navigation/routes/spots";
import { ZONES_ROUTES } from "@/navigation/routes/zones";
import type { RootStackParamList } from "@/types/navigation";

import { getNavigationTheme } from "./navigationTheme";
import type { RouteTable } from "./routeTable";
import { getStackOptions } from "./stackOptions";

const Stack = createNativeStackNavigator<RootStackParamList>();

const ROUTES: RouteTable<RootStackParamList> = {
  ...APP_ROUTES,
  ...SPOTS_ROUTES,
  ...SPOT_FORM_ROUTES,
  ...PHOTOS_ROUTES,
  ...ZONES_ROUTES,
  ...SKIN_CHECK_ROUTES,
  ...REPORTS_ROUTES,
  ...GUIDES_ROUTES,
};

/** The first route of a stack is its initial one. */
const MAIN_ROUTE_NAMES = without(Object.keys(ROUTES) as (keyof RootStackParamList)[], "Disclaimer");

export function AppNavigator(): ReactElement {
  const theme = useTheme();
  const { disclaimerAcceptedAt } = useSettings();
  const routeNames = disclaimerAcceptedAt === null ? (["Disclaimer"] as const) : MAIN_ROUTE_NAMES;

  return (
    <NavigationContainer theme={getNavigationTheme(theme)} documentTitle={{ enabled: false }}>
      <Stack.Navigator>
        {routeNames.map((name) => (
          <Stack.Screen
            key={name}
            name={name}
            component={ROUTES[name].component as ComponentType<object>}
            options={({ navigation }) => getStackOptions(ROUTES[name], navigation)}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
