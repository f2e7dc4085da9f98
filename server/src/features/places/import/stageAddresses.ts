import {createInterface} from 'node:readline';
import type {Readable} from 'node:stream';
import {pipeline} from 'node:stream/promises';
import type pg from 'pg';
import {from as copyFrom} from 'pg-copy-streams';
import {parseGnafHeader, parseGnafRecord, type GnafAddress} from './parseGnafRecord.ts';

const PROGRESS_INTERVAL_ROWS = 250_000;
const COPY_CHUNK_LENGTH = 64 * 1024;
const EMPTY_LINE = /^[\s|"]*$/;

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

  function convertLine(line: string): string {
    if (EMPTY_LINE.test(line)) {
      return '';
    }
    if (!header) {
      header = parseGnafHeader(line);
      return '';
    }
    rowCount++;
    if (rowCount % PROGRESS_INTERVAL_ROWS === 0) {
      onProgress(`Read ${rowCount.toLocaleString('en-AU')} rows`);
    }
    return toCopyLine(parseGnafRecord(header, line));
  }

  async function* convertLines(): AsyncGenerator<string> {
    let lineNumber = 0;
    let chunk = '';
    for await (const line of createInterface({input: source, crlfDelay: Infinity})) {
      lineNumber++;
      try {
        chunk += convertLine(line);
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
    convertLines,
    client.query(copyFrom('copy staged_addresses from stdin (format csv)')),
  );
  return rowCount;
}
