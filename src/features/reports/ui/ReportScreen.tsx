import type {ComponentType, ReactElement} from 'react';
import type {ScreenProps} from '@/shared/navigation/paramLists';
import type {ReportName} from '@/shared/navigation/params/reportParams';
import {BookingsReportScreen} from './BookingsReportScreen';
import {CapacityReportScreen} from './CapacityReportScreen';
import {CodReportScreen} from './CodReportScreen';
import {DailyReportScreen} from './DailyReportScreen';
import {DeliveryTimeReportScreen} from './DeliveryTimeReportScreen';
import {DriversReportScreen} from './DriversReportScreen';
import {FailedByDriverReportScreen} from './FailedByDriverReportScreen';
import {FailedByReasonReportScreen} from './FailedByReasonReportScreen';
import {FeedbackReportScreen} from './FeedbackReportScreen';
import {StaffReportScreen} from './StaffReportScreen';

const REPORT_SCREENS: Record<ReportName, ComponentType> = {
  bookings: BookingsReportScreen,
  capacity: CapacityReportScreen,
  cod: CodReportScreen,
  daily: DailyReportScreen,
  deliveryTime: DeliveryTimeReportScreen,
  drivers: DriversReportScreen,
  failedByDriver: FailedByDriverReportScreen,
  failedByReason: FailedByReasonReportScreen,
  feedback: FeedbackReportScreen,
  staff: StaffReportScreen,
};

export function ReportScreen({route}: ScreenProps<'Report'>): ReactElement {
  const NamedReportScreen = REPORT_SCREENS[route.params.name];
  return <NamedReportScreen />;
}
