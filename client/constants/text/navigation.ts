import type { TabParamList } from "@/types/navigation/app";

export const TAB_TITLES: Record<keyof TabParamList, string> = {
  Spots: "Spots",
  Body: "Body",
  Reports: "Reports",
  Settings: "Settings",
};

export const BACK_LABEL = "Back";

export const APP_TITLES = {
  Backup: "Back up",
  Restore: "Restore",
  RecoveryKey: "Recovery key",
  DamagedRecords: "Damaged records",
  SetAsidePhotos: "Set-aside photos",
  DeleteAllData: "Delete all data",
} as const;
