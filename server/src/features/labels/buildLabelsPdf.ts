import {compact, uniq} from 'es-toolkit';
import type {Content} from 'pdfmake/interfaces.js';
import {
  formatDate,
  formatMoney,
  formatPhone,
  formatQuantity,
  splitAddress,
} from '../../documents/formatters.ts';
import type {PdfDefinition} from '../../documents/renderPdf.ts';
import {getPrimaryStopKind} from '../bookings/bookingStops.ts';
import type {JobItem} from '../bookings/fieldSchemas.ts';
import type {Booking} from '../bookings/schemas.ts';
import type {Company} from '../company/schemas.ts';
import {buildBar, buildBarcode, buildCaption, buildTextBox, LABEL_SIZE} from './labelElements.ts';

/** Returns who is at one end of `booking`. The contact is at its primary stop. */
function getParty(
  booking: Booking,
  company: Company,
  stopKind: 'pickup' | 'dropoff',
): {name: string; phone: string} {
  const {customer, contactName, contactPhone, useWarehouse} = booking;
  if (stopKind === getPrimaryStopKind(booking)) {
    return {
      name: uniq(compact([contactName, customer.name])).join(', '),
      phone: contactPhone ?? customer.phone,
    };
  }
  return useWarehouse ? {name: company.name ?? 'Warehouse', phone: company.phone ?? ''} : customer;
}

function buildCompanySection({name, phone}: Company): Content[] {
  return [
    buildTextBox(name ?? '', {top: 12, width: 160, height: 18}, {fontSize: 12, bold: true}),
    buildTextBox(formatPhone(phone ?? ''), {top: 29, height: 13}, {fontSize: 9}),
    buildBar(48, 2),
  ];
}

function buildRecipientSection(booking: Booking, company: Company): Content[] {
  const {name, phone} = getParty(booking, company, 'dropoff');
  const {street, locality} = splitAddress(booking.dropoffAddress.text);
  return [
    buildCaption('Deliver to', 57),
    buildTextBox(name, {top: 66, height: 32}, {fontSize: 19, bold: true}),
    buildTextBox(formatPhone(phone), {top: 98, height: 17}, {fontSize: 12}),
    buildTextBox(street, {top: 129, height: 31}, {fontSize: 20}),
    buildBar(162, 34),
    buildTextBox(
      locality.toUpperCase(),
      {top: 167, height: 28},
      {fontSize: 17, bold: true, color: 'white', alignment: 'center'},
    ),
  ];
}

function buildSenderSection(booking: Booking, company: Company): Content[] {
  return [
    buildCaption('From', 203),
    buildTextBox(
      getParty(booking, company, 'pickup').name,
      {top: 212, height: 15},
      {fontSize: 10, bold: true},
    ),
    buildTextBox(booking.pickupAddress.text, {top: 226, height: 20}, {fontSize: 9}),
    buildBar(246, 0.75),
  ];
}

function buildScheduleSection({
  kind,
  deliveryDate,
  windowStart,
  windowEnd,
  paymentType,
  codAmount,
}: Booking): Content[] {
  const schedule = `${formatDate(deliveryDate, 'ccc d LLL')}, ${windowStart}–${windowEnd}`;
  const codText = paymentType === 'cod' ? formatMoney(codAmount ?? 0) : 'None';
  return [
    buildCaption(kind, 253),
    buildTextBox(schedule, {top: 262, width: 165, height: 17}, {fontSize: 12, bold: true}),
    buildCaption('Cash on delivery', 253, 172),
    buildTextBox(codText, {left: 172, top: 262, height: 17}, {fontSize: 12, bold: true}),
    buildBar(285, 0.75),
  ];
}

function buildReferenceSection({ref}: Booking): Content[] {
  return [
    buildBar(324, 2),
    buildBarcode(ref, 335),
    buildTextBox(ref, {top: 392, height: 22}, {fontSize: 16, bold: true, alignment: 'center'}),
  ];
}

function buildUnitPage(
  {description, weightKg}: JobItem,
  unitIndex: number,
  unitCount: number,
): Content {
  return [
    {text: '', pageBreak: unitIndex > 0 ? 'before' : undefined},
    buildTextBox(
      `${unitIndex + 1} of ${unitCount}`,
      {left: 160, top: 12, height: 30},
      {fontSize: 21, bold: true, alignment: 'right'},
    ),
    buildCaption('Item', 292),
    buildTextBox(description, {top: 301, width: 165, height: 22}, {fontSize: 12, bold: true}),
    buildCaption('Weight', 292, 172),
    buildTextBox(
      weightKg > 0 ? formatQuantity(weightKg, 'kg') : '–',
      {left: 172, top: 301, height: 17},
      {fontSize: 12, bold: true},
    ),
  ];
}

/** Builds one page per unit, in black only, for thermal printers. */
export function buildLabelsPdf(booking: Booking, company: Company): PdfDefinition {
  const units = booking.items.flatMap(item => Array<JobItem>(item.qty).fill(item));
  return {
    info: {title: `Shipping labels · ${booking.ref}`, creator: 'Runboard'},
    pageSize: LABEL_SIZE,
    pageMargins: 0,
    background: [
      buildCompanySection(company),
      buildRecipientSection(booking, company),
      buildSenderSection(booking, company),
      buildScheduleSection(booking),
      buildReferenceSection(booking),
    ],
    content: units.map((item, unitIndex) => buildUnitPage(item, unitIndex, units.length)),
  };
}
