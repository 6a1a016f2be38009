import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type { CompositeScreenProps, NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { TierGate } from "./entitlement";
import type { BodyPin } from "./spot";

export type TabParamList = {
  Spots: undefined;
  Body: undefined;
  Reports: undefined;
  Settings: undefined;
};

export interface CaptureParams {
  spotId: string;
  /** Saving the photo returns to SkinCheck instead of opening SpotDetail. */
  isSkinCheck?: boolean;
}

export interface ReportOptions {
  spotIds: string[];
  photoIds: string[];
  personName: string;
  includeMeasurements: boolean;
  includeTrends: boolean;
}

export type RootStackParamList = {
  Disclaimer: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  NewSpot: { pin?: BodyPin } | undefined;
  EditSpot: { spotId: string };
  SpotDetail: { spotId: string };
  PhotoDetail: { spotId: string; photoId: string };
  LocationPhoto: { spotId: string };
  Capture: CaptureParams;
  Review: CaptureParams;
  SkinCheck: undefined;
  Compare: { spotId: string };
  ReportBuilder: { spotIds?: string[] } | undefined;
  ReportPreview: ReportOptions;
  Paywall: { gate?: TierGate } | undefined;
  Backup: undefined;
  Restore: undefined;
  RecoveryKey: undefined;
  DeleteAllData: undefined;
  Guide: { topic: "disclaimer" | "measurements" | "photos" };
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<RootStackParamList>
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RootStackParamList {}
  }
}
