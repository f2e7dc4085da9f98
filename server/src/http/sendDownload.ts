import type {Response} from 'express';

export const PDF_TYPE = 'application/pdf';
export const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export interface Download {
  /** The extension selects the Content-Type. */
  fileName: string;
  content: Buffer;
}

export function sendDownload(response: Response, {fileName, content}: Download): void {
  response.attachment(fileName).send(content);
}
