import type {Dependencies} from '../../dependencies.ts';
import {renderPdf} from '../../documents/renderPdf.ts';
import type {Download} from '../../http/sendDownload.ts';
import {buildRunSheetPdf} from './buildRunSheetPdf.ts';
import {getRunSheet} from './getRunSheet.ts';
import {writeRunSheetWorkbook} from './writeRunSheetWorkbook.ts';

export async function exportRunSheet(
  {database, clock}: Dependencies,
  routeId: string,
  format: 'pdf' | 'xlsx',
): Promise<Download> {
  const runSheet = await getRunSheet(database, routeId);
  const content =
    format === 'pdf'
      ? await renderPdf(buildRunSheetPdf(runSheet, clock.now()))
      : await writeRunSheetWorkbook(runSheet);
  return {fileName: `run-sheet-${runSheet.route.date}.${format}`, content};
}
