import {sumBy} from 'es-toolkit';
import type {Queryable} from '../../db/database.ts';
import {renderPdf} from '../../documents/renderPdf.ts';
import type {Download} from '../../http/sendDownload.ts';
import {getBooking} from '../bookings/getBooking.ts';
import {getCompany} from '../company/getCompany.ts';
import {buildLabelsPdf} from './buildLabelsPdf.ts';
import {labelErrors} from './errors.ts';

const MAX_LABEL_COUNT = 500;

export async function getBookingLabels(database: Queryable, bookingId: string): Promise<Download> {
  const booking = await getBooking(database, bookingId);
  if (!booking.shippingLabel) {
    throw labelErrors.create('labels_not_enabled', `shippingLabel is false for ${booking.ref}`);
  }
  const unitCount = sumBy(booking.items, item => item.qty);
  if (unitCount > MAX_LABEL_COUNT) {
    throw labelErrors.create(
      'too_many_labels',
      `${booking.ref} has ${unitCount} units; the limit is ${MAX_LABEL_COUNT}`,
    );
  }
  const content = await renderPdf(buildLabelsPdf(booking, await getCompany(database)));
  return {fileName: `labels-${booking.ref}.pdf`, content};
}
