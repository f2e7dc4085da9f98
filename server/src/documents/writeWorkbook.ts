import writeXlsxFile, {type Cell} from 'write-excel-file/node';
import {toMinuteOfDay} from '../lib/businessTime.ts';
import {PALETTE} from './palette.ts';

const MINUTES_PER_DAY = 24 * 60;

/** `money` takes cents, `percent` a fraction of 1, `date` YYYY-MM-DD and `time` HH:mm. */
type ColumnType = 'text' | 'integer' | 'decimal' | 'money' | 'percent' | 'date' | 'time';

export interface WorkbookColumn<Row> {
  header: string;
  /** In characters. */
  width: number;
  type: ColumnType;
  getValue: (row: Row) => string | number | null | undefined;
}

interface Sheet<Row> {
  /** At most 31 characters, and none of []/\:*? */
  sheetName: string;
  columns: WorkbookColumn<Row>[];
  rows: Row[];
}

function buildCell<Row>({type, getValue}: WorkbookColumn<Row>, row: Row): Cell {
  const value = getValue(row) ?? '';
  if (value === '') {
    return null;
  }
  const style = {alignVertical: 'top'} as const;
  switch (type) {
    case 'text':
      // The Text format keeps a value such as =1+1 literal even after someone edits the cell.
      return {...style, type: String, value: String(value), format: '@', wrap: true};
    case 'integer':
      return {...style, value: Number(value), format: '#,##0'};
    case 'decimal':
      return {...style, value: Number(value), format: '#,##0.0##'};
    case 'money':
      return {...style, value: Number(value) / 100, format: '$#,##0.00'};
    case 'percent':
      return {...style, value: Number(value), format: '0.0%'};
    case 'date':
      return {...style, value: new Date(value), format: 'dd/mm/yyyy'};
    case 'time':
      return {...style, value: toMinuteOfDay(String(value)) / MINUTES_PER_DAY, format: 'hh:mm'};
  }
}

function buildHeaderCell<Row>({header}: WorkbookColumn<Row>): Cell {
  return {
    value: header,
    height: 24,
    alignVertical: 'center',
    fontWeight: 'bold',
    textColor: PALETTE.onBrand,
    backgroundColor: PALETTE.brand,
  };
}

/** Writes an Excel file. Each sheet has a frozen header row with filters, then `rows` as typed cells. */
export function writeWorkbook<Row>(...sheets: Sheet<Row>[]): Promise<Buffer> {
  return writeXlsxFile(
    sheets.map(({sheetName, columns, rows}) => ({
      sheet: sheetName,
      data: [
        columns.map(buildHeaderCell),
        ...rows.map(row => columns.map(column => buildCell(column, row))),
      ],
      columns: columns.map(({width}) => ({width})),
      orientation: 'landscape' as const,
      stickyRowsCount: 1,
      autoFilter: {from: {row: 1, column: 1}, to: {row: rows.length + 1, column: columns.length}},
    })),
  ).toBuffer();
}
