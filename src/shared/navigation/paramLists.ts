import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import {
  useNavigation,
  type CompositeScreenProps,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type {LocalFile} from '../services/FileSharing';
import type {BookingFormParams} from './params/bookingFormParams';
import type {BookingParams, BookingsTabParams} from './params/bookingParams';
import type {ChatParams} from './params/chatParams';
import type {CompanyParams} from './params/companyParams';
import type {CustomerParams} from './params/customerParams';
import type {DayPlanParams} from './params/dayPlanParams';
import type {FleetParams} from './params/fleetParams';
import type {ReportParams} from './params/reportParams';
import type {RouteParams, RoutesTabParams} from './params/routeParams';

export type TabParamList = {
  Dispatch: undefined;
  Bookings: BookingsTabParams;
  Routes: RoutesTabParams;
  Vehicles: undefined;
  Inbox: undefined;
};

export type DrawerParamList = {Tabs: NavigatorScreenParams<TabParamList> | undefined};

export type RootStackParamList = {
  Home: NavigatorScreenParams<DrawerParamList> | undefined;
  DocumentViewer: {title: string; file: LocalFile};
} & BookingFormParams &
  BookingParams &
  ChatParams &
  CompanyParams &
  CustomerParams &
  DayPlanParams &
  FleetParams &
  ReportParams &
  RouteParams;

export type AppNavigation = NativeStackNavigationProp<RootStackParamList>;

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<RootStackParamList>
>;

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
