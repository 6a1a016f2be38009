import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import { TAB_TITLES } from "@/constants/text/navigation";
import { MAX_COMPACT_FONT_SCALE, SIZES, SPACING } from "@/constants/theme";
import { useRequestedRestore } from "@/hooks/recovery/useRecovery";
import { useDueRefresh } from "@/hooks/reminders/useDueRefresh";
import { useReminderTaps } from "@/hooks/reminders/useReminderTaps";
import { useHaptics } from "@/hooks/ui/useHaptics";
import { BodyScreen } from "@/screens/BodyScreen";
import { ReportsScreen } from "@/screens/ReportsScreen";
import { SettingsScreen } from "@/screens/SettingsScreen";
import { SpotsScreen } from "@/screens/SpotsScreen";
import type { TabParamList } from "@/types/navigation/app";

import { HeaderTitle } from "@/components/header/HeaderTitle";
import { TabBarBackground } from "./TabBarBackground";

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Spots: "target",
  Body: "user",
  Reports: "file-text",
  Settings: "settings",
};

export function TabNavigator(): ReactElement {
  const insets = useSafeAreaInsets();
  const { playSelection } = useHaptics();
  // The tabs mount only after the disclaimer is accepted, so a tap cannot skip it.
  useReminderTaps();
  useDueRefresh();
  useRequestedRestore();

  return (
    <Tab.Navigator
      screenListeners={{ tabPress: playSelection }}
      screenOptions={({ route }) => ({
        title: TAB_TITLES[route.name],
        headerTitleAlign: "center",
        headerShadowVisible: false,
        headerTitle: ({ children }) => <HeaderTitle title={children} />,
        headerRightContainerStyle: styles.headerRight,
        tabBarAccessibilityLabel: TAB_TITLES[route.name],
        tabBarLabelPosition: "below-icon",
        tabBarStyle: [styles.tabBar, { height: SIZES.tabBar + insets.bottom }],
        tabBarBackground: () => <TabBarBackground />,
        tabBarIcon: ({ focused }) => (
          <Icon
            name={TAB_ICONS[route.name]}
            size={SIZES.iconLarge}
            color={focused ? "accent" : "textMuted"}
          />
        ),
        tabBarLabel: ({ focused, children }) => (
          <AppText
            variant={focused ? "captionStrong" : "caption"}
            color={focused ? "accent" : "textMuted"}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {children}
          </AppText>
        ),
      })}
    >
      <Tab.Screen name="Spots" component={SpotsScreen} />
      <Tab.Screen name="Body" component={BodyScreen} />
      <Tab.Screen name="Reports" component={ReportsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  tabBar: { position: "absolute", borderTopWidth: 0, elevation: 0 },
  headerRight: { paddingRight: SPACING.xs },
});
