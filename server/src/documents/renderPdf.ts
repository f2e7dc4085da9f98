import type {TDocumentDefinitions} from 'pdfmake/interfaces.js';
import {closeProcessPool, createProcessPool, runProcessTask} from '../lib/processPool.ts';

const RENDER_TIMEOUT_MS = 60_000;

/** It is sent to a child process as JSON, so it cannot contain functions. */
export interface PdfDefinition extends TDocumentDefinitions {
  /** Printed beside the page number. Without it, pages have no footer. */
  footerCaption?: string;
}

const pool = createProcessPool({
  parentUrl: import.meta.url,
  workerName: 'pdfWorker',
  maxProcessCount: 2,
});

export async function renderPdf(definition: PdfDefinition): Promise<Buffer> {
  const task = {method: 'renderBase64', input: definition, timeoutMs: RENDER_TIMEOUT_MS};
  const base64 = (await runProcessTask(pool, task)) as string;
  return Buffer.from(base64, 'base64');
}

/** Ends the child processes, which otherwise keep this process alive. A later render starts a new one. */
export function closePdfProcesses(): Promise<void> {
  return closeProcessPool(pool);
}
