import type {Feature} from './Feature.ts';
import {attachmentsFeature} from './attachments/router.ts';
import {attentionFeature} from './attention/router.ts';
import {authFeature} from './auth/router.ts';
import {biometricsFeature} from './biometrics/router.ts';
import {bookingEditorFeature} from './booking-editor/router.ts';
import {bookingsFeature} from './bookings/router.ts';
import {calendarFeature} from './calendar/router.ts';
import {chatFeature} from './chat/router.ts';
import {companyFeature} from './company/router.ts';
import {customerApiFeature} from './customer-api/router.ts';
import {customersFeature} from './customers/router.ts';
import {dayPlansFeature} from './day-plans/router.ts';
import {dispatchFeature} from './dispatch/router.ts';
import {driverApiFeature} from './driver-api/router.ts';
import {driversFeature} from './drivers/router.ts';
import {healthFeature} from './health/router.ts';
import {labelsFeature} from './labels/router.ts';
import {liveEtasFeature} from './live-etas/router.ts';
import {notificationsFeature} from './notifications/router.ts';
import {placesFeature} from './places/router.ts';
import {rateCardsFeature} from './rate-cards/router.ts';
import {reportsFeature} from './reports/router.ts';
import {routesFeature} from './routes/router.ts';
import {runSheetsFeature} from './run-sheets/router.ts';
import {smsFeature} from './sms/router.ts';
import {staffFeature} from './staff/router.ts';
import {trackingFeature} from './tracking/router.ts';
import {travelTimesFeature} from './travel-times/router.ts';
import {vehiclesFeature} from './vehicles/router.ts';
import {weatherFeature} from './weather/router.ts';

export const features: Feature[] = [
  attachmentsFeature,
  attentionFeature,
  authFeature,
  biometricsFeature,
  bookingEditorFeature,
  bookingsFeature,
  calendarFeature,
  chatFeature,
  companyFeature,
  customerApiFeature,
  customersFeature,
  dayPlansFeature,
  dispatchFeature,
  driverApiFeature,
  driversFeature,
  healthFeature,
  labelsFeature,
  liveEtasFeature,
  notificationsFeature,
  placesFeature,
  rateCardsFeature,
  reportsFeature,
  routesFeature,
  runSheetsFeature,
  smsFeature,
  staffFeature,
  trackingFeature,
  travelTimesFeature,
  vehiclesFeature,
  weatherFeature,
];
