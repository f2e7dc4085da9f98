import type {ErrorCode} from '../api/ApiError';
import {attention} from './en-AU/attention';
import {auth, authErrors} from './en-AU/auth';
import {bookingForm, bookingFormErrors} from './en-AU/bookingForm';
import {bookings, bookingErrors} from './en-AU/bookings';
import {bookingTerms} from './en-AU/bookingTerms';
import {calendar} from './en-AU/calendar';
import {chat, chatErrors} from './en-AU/chat';
import {common, commonErrors} from './en-AU/common';
import {company, companyErrors} from './en-AU/company';
import {customers, customerErrors} from './en-AU/customers';
import {dayPlan, dayPlanErrors} from './en-AU/dayPlan';
import {dispatch, dispatchErrors} from './en-AU/dispatch';
import {documents, documentErrors} from './en-AU/documents';
import {drivers, driverErrors} from './en-AU/drivers';
import {notifications} from './en-AU/notifications';
import {rateCards} from './en-AU/rateCards';
import {reports, reportErrors} from './en-AU/reports';
import {routes, routeErrors} from './en-AU/routes';
import {settings} from './en-AU/settings';
import {sms, smsErrors} from './en-AU/sms';
import {vehicles, vehicleErrors} from './en-AU/vehicles';

/** A code in the server's OpenAPI file that has no text here fails the type check. */
const errors = {
  ...authErrors,
  ...bookingFormErrors,
  ...bookingErrors,
  ...chatErrors,
  ...commonErrors,
  ...companyErrors,
  ...customerErrors,
  ...dayPlanErrors,
  ...dispatchErrors,
  ...documentErrors,
  ...driverErrors,
  ...reportErrors,
  ...routeErrors,
  ...smsErrors,
  ...vehicleErrors,
} satisfies Record<ErrorCode, string>;

export const resources = {
  attention,
  auth,
  bookingForm,
  bookings,
  bookingTerms,
  calendar,
  chat,
  common,
  company,
  customers,
  dayPlan,
  dispatch,
  documents,
  drivers,
  errors,
  notifications,
  rateCards,
  reports,
  routes,
  settings,
  sms,
  vehicles,
};
