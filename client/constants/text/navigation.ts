import type { RootStackParamList, TabParamList } from "@/types/navigation";

export const TAB_TITLES: Record<keyof TabParamList, string> = {
  Spots: "Spots",
  Body: "Body",
  Reports: "Reports",
  Settings: "Settings",
};

/** An empty title belongs to a screen that sets its own, or shows a heading in its content. */
export const ROUTE_TITLES: Record<keyof RootStackParamList, string> = {
  Disclaimer: "",
  Tabs: "",
  NewSpot: "New spot",
  EditSpot: "Edit spot",
  SpotDetail: "",
  PhotoDetail: "",
  LocationPhoto: "Location photo",
  Capture: "",
  Review: "Review photo",
  SkinCheck: "Skin check",
  Compare: "Compare",
  ReportBuilder: "New report",
  ReportPreview: "Preview",
  Paywall: "",
  Backup: "Back up",
  Restore: "Restore",
  RecoveryKey: "Recovery key",
  DeleteAllData: "Delete all data",
  Guide: "",
};

export const BACK_LABEL = "Back";
