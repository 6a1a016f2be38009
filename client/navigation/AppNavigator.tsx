import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";

import { GUIDES } from "@/constants/text/guides";
import { useSettings } from "@/hooks/settings/queries";
import { useTheme } from "@/hooks/ui/useTheme";
import { BackupScreen } from "@/screens/BackupScreen";
import { CaptureScreen } from "@/screens/CaptureScreen";
import { CompareScreen } from "@/screens/CompareScreen";
import { DeleteAllDataScreen } from "@/screens/DeleteAllDataScreen";
import { DisclaimerScreen } from "@/screens/DisclaimerScreen";
import { EditSpotScreen } from "@/screens/EditSpotScreen";
import { GuideScreen } from "@/screens/GuideScreen";
import { LocationPhotoScreen } from "@/screens/LocationPhotoScreen";
import { NewSpotScreen } from "@/screens/NewSpotScreen";
import { PaywallScreen } from "@/screens/PaywallScreen";
import { PhotoDetailScreen } from "@/screens/PhotoDetailScreen";
import { RecoveryKeyScreen } from "@/screens/RecoveryKeyScreen";
import { ReportBuilderScreen } from "@/screens/ReportBuilderScreen";
import { ReportPreviewScreen } from "@/screens/ReportPreviewScreen";
import { RestoreScreen } from "@/screens/RestoreScreen";
import { ReviewScreen } from "@/screens/ReviewScreen";
import { SkinCheckScreen } from "@/screens/SkinCheckScreen";
import { SpotDetailScreen } from "@/screens/SpotDetailScreen";
import type { RootStackParamList } from "@/types/navigation";

import { getNavigationTheme } from "./navigationTheme";
import { getStackOptions } from "./stackOptions";
import { TabNavigator } from "./TabNavigator";

const Stack = createNativeStackNavigator<RootStackParamList>();

export function AppNavigator(): ReactElement {
  const theme = useTheme();
  const { disclaimerAcceptedAt } = useSettings();

  return (
    <NavigationContainer theme={getNavigationTheme(theme)} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={getStackOptions}>
        {disclaimerAcceptedAt === null ? (
          <Stack.Screen name="Disclaimer" component={DisclaimerScreen} />
        ) : (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="NewSpot" component={NewSpotScreen} />
            <Stack.Screen name="EditSpot" component={EditSpotScreen} />
            <Stack.Screen name="SpotDetail" component={SpotDetailScreen} />
            <Stack.Screen name="PhotoDetail" component={PhotoDetailScreen} />
            <Stack.Screen name="LocationPhoto" component={LocationPhotoScreen} />
            <Stack.Screen name="Capture" component={CaptureScreen} />
            <Stack.Screen name="Review" component={ReviewScreen} />
            <Stack.Screen name="SkinCheck" component={SkinCheckScreen} />
            <Stack.Screen name="Compare" component={CompareScreen} />
            <Stack.Screen name="ReportBuilder" component={ReportBuilderScreen} />
            <Stack.Screen name="ReportPreview" component={ReportPreviewScreen} />
            <Stack.Screen name="Paywall" component={PaywallScreen} />
            <Stack.Screen name="Backup" component={BackupScreen} />
            <Stack.Screen name="Restore" component={RestoreScreen} />
            <Stack.Screen name="RecoveryKey" component={RecoveryKeyScreen} />
            <Stack.Screen name="DeleteAllData" component={DeleteAllDataScreen} />
            <Stack.Screen
              name="Guide"
              component={GuideScreen}
              options={({ route }) => ({ title: GUIDES[route.params.topic].title })}
            />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
