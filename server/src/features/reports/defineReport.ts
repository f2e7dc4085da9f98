import {capitalize, pascalCase} from 'es-toolkit';
import type {z} from 'zod';
import type {Database} from '../../db/database.ts';
import {writeWorkbook, type WorkbookColumn} from '../../documents/writeWorkbook.ts';
import {defineOperation, type Operation} from '../../http/operation.ts';
import {STAFF_ROLES, type Role} from '../../http/principal.ts';
import {sendDownload, XLSX_TYPE} from '../../http/sendDownload.ts';
import {dateRangeSchema, type DateRange} from './schemas.ts';

type SheetRow = Record<string, string | number | null | undefined>;

/** An `enum` value such as in_transit is written as "In transit". */
type ColumnFormat = [header: string, type: WorkbookColumn<SheetRow>['type'] | 'enum'];

/** Excel columns by row property. */
export type SheetColumns = Record<string, ColumnFormat>;

export interface ReportSheet {
  name: string;
  columns: SheetColumns;
  rows: SheetRow[];
}

interface ReportDefinition<Report> {
  /** The last segment of the path. */
  name: string;
  title: string;
  access?: readonly Role[];
  schema: z.ZodType<Report>;
  load: (database: Database, range: DateRange, role: Role) => Promise<NoInfer<Report>>;
  listSheets: (report: NoInfer<Report>) => ReportSheet[];
}

function formatEnumValue(value: SheetRow[string]): string {
  return value === 'cod' ? 'COD' : capitalize(String(value ?? '').replaceAll('_', ' '));
}

function toWorkbookColumn([property, [header, type]]: [
  string,
  ColumnFormat,
]): WorkbookColumn<SheetRow> {
  if (type === 'enum') {
    return {header, type: 'text', width: 20, getValue: row => formatEnumValue(row[property])};
  }
  return {header, type, width: type === 'text' ? 30 : 18, getValue: row => row[property]};
}

/** Returns a report's two operations: its figures as JSON, and the same figures as an Excel file. */
export function defineReport<Report>({
  name,
  title,
  access = STAFF_ROLES,
  schema,
  load,
  listSheets,
}: ReportDefinition<Report>): Operation[] {
  const typeName = `${pascalCase(name)}Report`;
  return [
    defineOperation({
      operationId: `get${typeName}`,
      method: 'get',
      path: `/reports/${name}`,
      summary: title,
      access,
      query: dateRangeSchema,
      response: schema.meta({id: typeName}),
      handle: ({query, principal}, {database}) => load(database, query, principal.role),
    }),
    defineOperation({
      operationId: `export${typeName}`,
      method: 'get',
      path: `/reports/${name}/export`,
      summary: `${title}, as an Excel file`,
      access,
      query: dateRangeSchema,
      fileTypes: [XLSX_TYPE],
      async handle({query, principal, response}, {database}) {
        const sheets = listSheets(await load(database, query, principal.role)).map(sheet => ({
          sheetName: sheet.name,
          columns: Object.entries(sheet.columns).map(toWorkbookColumn),
          rows: sheet.rows,
        }));
        sendDownload(response, {
          fileName: `${title} ${query.from} to ${query.to}.xlsx`,
          content: await writeWorkbook(...sheets),
        });
      },
    }),
  ];
}
