import type { NavigatorScreenParams } from "@react-navigation/native";

import type { TierGate } from "@/types/entitlement";

export type TabParamList = {
  Spots: undefined;
  Body: undefined;
  Reports: undefined;
  Settings: undefined;
};

export type AppParamList = {
  Disclaimer: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Paywall: { gate?: TierGate } | undefined;
  Backup: undefined;
  Restore: undefined;
  RecoveryKey: undefined;
  DamagedRecords: undefined;
  SetAsidePhotos: undefined;
  DeleteAllData: undefined;
};
