import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type { CompositeScreenProps } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { AppParamList, TabParamList } from "./app";
import type { GuidesParamList } from "./guides";
import type { PhotosParamList } from "./photos";
import type { ReportsParamList } from "./reports";
import type { SkinCheckParamList } from "./skinCheck";
import type { SpotFormParamList } from "./spotForm";
import type { SpotsParamList } from "./spots";
import type { ZonesParamList } from "./zones";

export type RootStackParamList = AppParamList &
  SpotsParamList &
  SpotFormParamList &
  PhotosParamList &
  ZonesParamList &
  SkinCheckParamList &
  ReportsParamList &
  GuidesParamList;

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
