import {compact} from 'es-toolkit';
import type {Content, Style, TableCell} from 'pdfmake/interfaces.js';
import {buildText} from '../../documents/buildText.ts';
import {formatMoney, formatQuantity, splitAddress} from '../../documents/formatters.ts';
import {PALETTE} from '../../documents/palette.ts';
import type {RunSheetRow} from './getRunSheet.ts';

const SIGNATURE_WIDTH = 112;
const MAX_ITEM_LINE_COUNT = 5;

const SECONDARY_STYLE: Style = {fontSize: 8, color: PALETTE.secondaryText};
const EMPHASIS_STYLE: Style = {fontSize: 10, bold: true};

function buildStopCell({stop, kindLabel}: RunSheetRow): Content[] {
  return [
    {
      text: String(stop.seq),
      fontSize: 15,
      bold: true,
      color: PALETTE.brand,
      alignment: 'center',
      marginTop: -3,
    },
    {text: kindLabel, ...SECONDARY_STYLE, alignment: 'center'},
  ];
}

function buildTimeCell({stop, eta}: RunSheetRow): Content[] {
  const isLate = !stop.isFinished && stop.lateMinutes > 0;
  return compact([
    {
      text: stop.windowStart ? `${stop.windowStart}–${stop.windowEnd}` : 'Any time',
      ...EMPHASIS_STYLE,
    },
    eta && `ETA ${eta}`,
    isLate && {
      text: `${stop.lateMinutes} min late`,
      fontSize: 8,
      bold: true,
      color: PALETTE.dangerText,
    },
  ]);
}

function buildAddressCell({stop, name, otherEnd}: RunSheetRow): Content[] {
  const {street, locality} = splitAddress(stop.address.text);
  return compact([
    name && buildText(name, EMPHASIS_STYLE),
    buildText(street),
    buildText(locality),
    otherEnd &&
      buildText(otherEnd, {fontSize: 8, bold: true, color: PALETTE.warningText, marginTop: 2}),
  ]);
}

function buildContactCell({booking, phones}: RunSheetRow): Content[] {
  return compact([
    booking && {text: booking.ref, ...EMPHASIS_STYLE},
    booking?.contactName && buildText(booking.contactName),
    ...phones,
  ]);
}

function buildItemsCell({booking, items}: RunSheetRow): Content[] {
  if (!booking) {
    return [];
  }
  const lines = items.length > MAX_ITEM_LINE_COUNT ? [items.join(', ')] : items;
  const load = `${formatQuantity(booking.totalWeightKg, 'kg')} · ${formatQuantity(booking.totalVolumeM3, 'm³')}`;
  return [...lines.map(line => buildText(line)), {text: load, ...SECONDARY_STYLE}];
}

function buildNotesCell({booking}: RunSheetRow): Content[] {
  return booking?.notes ? [buildText(booking.notes, {fontSize: 8})] : [];
}

function buildCodCell({codAmount}: RunSheetRow): TableCell {
  return codAmount === null
    ? {text: '–', color: PALETTE.secondaryText, alignment: 'center'}
    : {
        text: formatMoney(codAmount),
        ...EMPHASIS_STYLE,
        fillColor: PALETTE.warningFill,
        alignment: 'center',
      };
}

function buildSignatureCell(): Content[] {
  return [
    {
      canvas: [
        {
          type: 'line',
          x1: 0,
          y1: 26,
          x2: SIGNATURE_WIDTH,
          y2: 26,
          lineWidth: 0.5,
          lineColor: PALETTE.secondaryText,
        },
      ],
    },
    {text: 'Sign and print name', ...SECONDARY_STYLE, fontSize: 6.5, marginTop: 1},
  ];
}

/** The widths, plus 8 points of padding each, fill the page between its margins. */
const COLUMNS: {
  header: string;
  width: number;
  isCentred?: boolean;
  buildCell: (row: RunSheetRow) => TableCell;
}[] = [
  {header: 'Stop', width: 36, isCentred: true, buildCell: buildStopCell},
  {header: 'Window', width: 64, buildCell: buildTimeCell},
  {header: 'Customer and address', width: 156, buildCell: buildAddressCell},
  {header: 'Booking, contact', width: 80, buildCell: buildContactCell},
  {header: 'Items', width: 110, buildCell: buildItemsCell},
  {header: 'Notes', width: 107, buildCell: buildNotesCell},
  {header: 'COD', width: 57, isCentred: true, buildCell: buildCodCell},
  {header: 'Signature', width: SIGNATURE_WIDTH, buildCell: buildSignatureCell},
];

export function buildStopTable(rows: RunSheetRow[]): Content {
  const headerCells = COLUMNS.map(({header, isCentred}): TableCell => ({
    text: header,
    alignment: isCentred ? 'center' : 'left',
    fontSize: 8,
    bold: true,
    color: PALETTE.onBrand,
    fillColor: PALETTE.brand,
  }));
  return {
    layout: 'dividedRows',
    table: {
      headerRows: 1,
      dontBreakRows: true,
      widths: COLUMNS.map(column => column.width),
      body: [headerCells, ...rows.map(row => COLUMNS.map(column => column.buildCell(row)))],
    },
  };
}
