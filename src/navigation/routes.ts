import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type { CompositeScreenProps, NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { SiteDraft } from "@/models/site";

export type TabParamList = {
  Tonight: undefined;
  /** `dsoId` selects that object and flies to it. */
  Sky: { dsoId?: string } | undefined;
  Conditions: undefined;
  Plan: undefined;
  Menu: undefined;
};

export type StackParamList = {
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Location: undefined;
  SiteForm: { draft: SiteDraft } | { siteId: string };
  Sites: undefined;
  ObjectDetail: { dsoId: string };
  /** `tracedAltitudesDeg` is the unsaved result of Trace my horizon. */
  HorizonEditor: { tracedAltitudesDeg?: readonly number[] } | undefined;
  /** Directions that the user does not sweep keep their value in `altitudesDeg`. */
  TraceHorizon: { altitudesDeg: readonly number[] };
  PointMode: { dsoId?: string } | undefined;
  Universe: undefined;
  Gear: undefined;
  /** Without `rigId` the form adds a rig. With `frameDsoId` it continues to Framing on save. */
  RigForm: { rigId?: string; frameDsoId?: string } | undefined;
  Framing: { dsoId: string; frameId?: string };
  Planner: { dsoId: string };
  Project: { projectId: string };
  Subscription: undefined;
  Settings: undefined;
  Credits: undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  StackScreenProps<"Tabs">
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
