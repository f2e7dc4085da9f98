import type {Readable} from 'node:stream';
import {noop} from 'es-toolkit';
import type pg from 'pg';
import type {Database} from '../../../db/database.ts';
import {insertStreets} from './insertStreets.ts';
import {stageAddresses, type ProgressListener} from './stageAddresses.ts';

interface ImportSummary {
  rowCount: number;
  streetCount: number;
}

const INSERT_STREET_NUMBERS = String.raw`
  insert into street_numbers (street_id, label, first_number, last_number, lat, lng)
  select id, label,
    substring(label from '^[A-Z]*(\d{1,6})')::integer,
    substring(split_part(label, '-', -1) from '^[A-Z]*(\d{1,6})')::integer,
    avg(address.lat), avg(address.lng)
  from staged_addresses as address join staged_streets using (street)
  group by id, label
  order by id`;

const INSERT_STREET_WORDS = `
  insert into street_words (word)
  select word
  from streets, string_to_table(translate(ranking_text, '[,', ''), ']') as word
  group by word
  having word ~ '^[a-z]{3}'
  order by word`;

async function replaceAddresses(
  client: pg.ClientBase,
  source: Readable,
  onProgress: ProgressListener,
): Promise<ImportSummary> {
  // This mode excludes a second import, but not readers.
  await client.query('lock table streets in exclusive mode');
  await client.query("set local work_mem = '128MB'");
  const rowCount = await stageAddresses(client, source, onProgress);
  if (rowCount === 0) {
    throw new Error('The file has no address rows');
  }
  await client.query('analyze staged_addresses');
  await client.query('delete from streets; delete from street_numbers; delete from street_words');
  onProgress('Indexing streets');
  const streetCount = await insertStreets(client);
  await client.query(INSERT_STREET_WORDS);
  onProgress('Indexing street numbers');
  await client.query(INSERT_STREET_NUMBERS);
  return {rowCount, streetCount};
}

/**
 * Replaces all addresses with the G-NAF Core rows of `source`, in one transaction. Searches use the
 * old addresses until it commits, and a failure keeps them.
 */
export async function importAddresses(
  database: Database,
  source: Readable,
  onProgress: ProgressListener = noop,
): Promise<ImportSummary> {
  const client = await database.$client.connect();
  try {
    await client.query('begin');
    const summary = await replaceAddresses(client, source, onProgress);
    await client.query('commit');
    await client.query('vacuum analyze streets, street_numbers, street_words');
    return summary;
  } finally {
    // Closing the connection rolls back an unfinished transaction, even during COPY.
    client.release(true);
  }
}
