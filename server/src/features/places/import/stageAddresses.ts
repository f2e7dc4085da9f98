import type {Readable} from 'node:stream';
import {pipeline} from 'node:stream/promises';
import {parse} from 'csv-parse';
import type pg from 'pg';
import {from as copyFrom} from 'pg-copy-streams';
import {parseGnafHeader, parseGnafRecord, type GnafAddress} from './parseGnafRecord.ts';

const PROGRESS_INTERVAL_ROWS = 250_000;
const COPY_CHUNK_LENGTH = 64 * 1024;
const MAX_LINE_BYTES = 64 * 1024;

export type ProgressListener = (message: string) => void;

function quoteCsvValue(value: string): string {
  return `"${value.replaceAll('"', '""')}"`;
}

function toCopyLine({street, numberLabel, lat, lng}: GnafAddress): string {
  return `${quoteCsvValue(JSON.stringify(street))},${quoteCsvValue(numberLabel)},${lat},${lng}\n`;
}

/** Streams G-NAF Core from `source` into the temporary table `staged_addresses`, and returns the row count. */
export async function stageAddresses(
  client: pg.ClientBase,
  source: Readable,
  onProgress: ProgressListener,
): Promise<number> {
  let header: string[] | undefined;
  let rowCount = 0;

  function convertRecord(record: string[]): string {
    if (record.every(value => value.trim() === '')) {
      return '';
    }
    if (!header) {
      header = parseGnafHeader(record);
      return '';
    }
    rowCount++;
    if (rowCount % PROGRESS_INTERVAL_ROWS === 0) {
      onProgress(`Read ${rowCount.toLocaleString('en-AU')} rows`);
    }
    return toCopyLine(parseGnafRecord(header, record));
  }

  async function* convertRecords(records: AsyncIterable<string[]>): AsyncGenerator<string> {
    let lineNumber = 0;
    let chunk = '';
    for await (const record of records) {
      lineNumber++;
      try {
        chunk += convertRecord(record);
      } catch (cause) {
        throw new Error(`Line ${lineNumber}: ${(cause as Error).message}`, {cause});
      }
      if (chunk.length >= COPY_CHUNK_LENGTH) {
        yield chunk;
        chunk = '';
      }
    }
    yield chunk;
  }

  await client.query(`
    create temporary table staged_addresses (
      street text collate "C", label text collate "C", lat float, lng float
    ) on commit drop`);
  await pipeline(
    source,
    // G-NAF does not escape the quotation marks in property names, so each line is one record.
    parse({
      delimiter: '|',
      quote: false,
      bom: true,
      relax_column_count: true,
      max_record_size: MAX_LINE_BYTES,
    }),
    convertRecords,
    client.query(copyFrom('copy staged_addresses from stdin (format csv)')),
  );
  return rowCount;
}
