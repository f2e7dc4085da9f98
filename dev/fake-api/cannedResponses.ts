import type {CannedResponses} from './createFakeApi';
import {bookingFormResponses} from './responses/bookingForm';
import {bookingResponses} from './responses/bookings';
import {chatResponses} from './responses/chat';
import {companyResponses} from './responses/company';
import {dayPlanResponses} from './responses/dayPlans';
import {dispatchResponses} from './responses/dispatch';
import {fleetResponses} from './responses/fleet';
import {routeResponses} from './responses/routes';
import {smsResponses} from './responses/sms';

export const cannedResponses: CannedResponses = {
  ...bookingFormResponses,
  ...bookingResponses,
  ...chatResponses,
  ...companyResponses,
  ...dayPlanResponses,
  ...dispatchResponses,
  ...fleetResponses,
  ...routeResponses,
  ...smsResponses,
};
