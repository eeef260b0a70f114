import type { NavigatorScreenParams } from '@react-navigation/native';

import type { LatLon } from '@core/model';

export type TabParamList = {
  Map: undefined;
  Library: undefined;
  History: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Planner: undefined;
  RouteReady: undefined;
  Discover: { around?: LatLon } | undefined;
  Navigation: undefined;
  RideSummary: undefined;
  RideDetail: { rideId: string };
  About: undefined;
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
