import type {Feature} from '../Feature.ts';
import {bookingsReport} from './bookingsReport.ts';
import {capacityReport} from './capacityReport.ts';
import {codReport} from './codReport.ts';
import {dailyReport} from './dailyReport.ts';
import {deliveryTimeReport} from './deliveryTimeReport.ts';
import {driversReport} from './driversReport.ts';
import {failedByDriverReport} from './failedByDriverReport.ts';
import {failedByReasonReport} from './failedByReasonReport.ts';
import {feedbackReport} from './feedbackReport.ts';
import {staffReport} from './staffReport.ts';
import {reportErrors} from './errors.ts';

export const reportsFeature: Feature = {
  name: 'reports',
  errorCodes: reportErrors.codes,
  operations: [
    bookingsReport,
    capacityReport,
    codReport,
    dailyReport,
    deliveryTimeReport,
    driversReport,
    failedByDriverReport,
    failedByReasonReport,
    feedbackReport,
    staffReport,
  ].flat(),
};
