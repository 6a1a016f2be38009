import { APP_TITLES } from "@/constants/text/navigation";
import type { RouteTable } from "@/navigation/routeTable";
import { TabNavigator } from "@/navigation/TabNavigator";
import { BackupScreen } from "@/screens/BackupScreen";
import { DamagedRecordsScreen } from "@/screens/DamagedRecordsScreen";
import { DeleteAllDataScreen } from "@/screens/DeleteAllDataScreen";
import { DisclaimerScreen } from "@/screens/DisclaimerScreen";
import { PaywallScreen } from "@/screens/PaywallScreen";
import { RecoveryKeyScreen } from "@/screens/RecoveryKeyScreen";
import { RestoreScreen } from "@/screens/RestoreScreen";
import { SetAsidePhotosScreen } from "@/screens/SetAsidePhotosScreen";
import type { AppParamList } from "@/types/navigation/app";

export const APP_ROUTES: RouteTable<AppParamList> = {
  Disclaimer: { component: DisclaimerScreen, hasHeader: false },
  Tabs: { component: TabNavigator, hasHeader: false },
  Paywall: { component: PaywallScreen, presentation: "modal" },
  Backup: { component: BackupScreen, title: APP_TITLES.Backup },
  Restore: { component: RestoreScreen, title: APP_TITLES.Restore },
  RecoveryKey: { component: RecoveryKeyScreen, title: APP_TITLES.RecoveryKey },
  DamagedRecords: { component: DamagedRecordsScreen, title: APP_TITLES.DamagedRecords },
  SetAsidePhotos: { component: SetAsidePhotosScreen, title: APP_TITLES.SetAsidePhotos },
  DeleteAllData: { component: DeleteAllDataScreen, title: APP_TITLES.DeleteAllData },
};
