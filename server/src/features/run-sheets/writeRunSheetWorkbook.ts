import {sumBy} from 'es-toolkit';
import {writeWorkbook, type WorkbookColumn} from '../../documents/writeWorkbook.ts';
import type {RunSheet, RunSheetRow} from './getRunSheet.ts';

const PAYMENT_LABELS = {prepaid: 'Prepaid', cod: 'Cash on delivery', account: 'Account'};

const STOP_COLUMNS: WorkbookColumn<RunSheetRow>[] = [
  {header: 'Stop', width: 8, type: 'integer', getValue: row => row.stop.seq},
  {header: 'Type', width: 10, type: 'text', getValue: row => row.kindLabel},
  {header: 'Reference', width: 13, type: 'text', getValue: row => row.booking?.ref},
  {header: 'Customer', width: 26, type: 'text', getValue: row => row.name},
  {header: 'Contact', width: 18, type: 'text', getValue: row => row.booking?.contactName},
  {header: 'Phone', width: 16, type: 'text', getValue: row => row.phones.join(', ')},
  {header: 'Address', width: 42, type: 'text', getValue: row => row.stop.address.text},
  {header: 'Window start', width: 16, type: 'time', getValue: row => row.stop.windowStart},
  {header: 'Window end', width: 15, type: 'time', getValue: row => row.stop.windowEnd},
  {header: 'ETA', width: 8, type: 'time', getValue: row => row.eta},
  {header: 'Items', width: 34, type: 'text', getValue: row => row.items.join(', ')},
  {
    header: 'Units',
    width: 9,
    type: 'integer',
    getValue: row => row.booking && sumBy(row.booking.items, item => item.qty),
  },
  {header: 'Weight (kg)', width: 14, type: 'decimal', getValue: row => row.booking?.totalWeightKg},
  {header: 'Volume (m³)', width: 15, type: 'decimal', getValue: row => row.booking?.totalVolumeM3},
  {
    header: 'Payment',
    width: 17,
    type: 'text',
    getValue: row => row.booking && PAYMENT_LABELS[row.booking.paymentType],
  },
  {header: 'COD', width: 12, type: 'money', getValue: row => row.codAmount},
  {header: 'Amount', width: 12, type: 'money', getValue: row => row.amount},
  {header: 'Other address', width: 42, type: 'text', getValue: row => row.otherEnd},
  {header: 'Notes', width: 42, type: 'text', getValue: row => row.booking?.notes},
];

export function writeRunSheetWorkbook({route, rows}: RunSheet): Promise<Buffer> {
  return writeWorkbook({
    sheetName: 'Run sheet',
    columns: [
      ...STOP_COLUMNS,
      {header: 'Date', width: 12, type: 'date', getValue: () => route.date},
      {header: 'Driver', width: 20, type: 'text', getValue: () => route.driver?.name},
      {header: 'Jockey', width: 20, type: 'text', getValue: () => route.jockey?.name},
      {header: 'Vehicle', width: 11, type: 'text', getValue: () => route.vehicle?.rego},
    ],
    rows,
  });
}
