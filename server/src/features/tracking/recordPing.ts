import type {Database} from '../../db/database.ts';
import {memoizeByDatabase} from '../../db/memoizeByDatabase.ts';
import type {Dependencies} from '../../dependencies.ts';
import {commonErrors} from '../../http/commonErrors.ts';
import {hashToken} from '../auth/accessTokens.ts';
import {createBatcher} from './createBatcher.ts';
import type {TrackerReport} from './osmandProtocol.ts';
import {MAX_SPEED_KMH, validateReport, type Ping} from './validateReport.ts';

/** A discarded ping has only `tokenHash`, which is still authenticated. */
type PingRow = Partial<Ping> & {tokenHash: string};

// The fixed order keeps the batches of two server processes from deadlocking.
const RECORD_PINGS_SQL = `
  select "tokenHash", record_ping("tokenHash", at, lat, lng, "speedKmh", "batteryPct", $2) as "isAuthenticated"
  from json_to_recordset($1)
    as ping("tokenHash" text, at timestamptz, lat float8, lng float8, "speedKmh" real, "batteryPct" smallint)
  order by "tokenHash", at`;

/** Returns the token hashes of `pingRows` that belong to a tracker. */
async function recordPingRows(database: Database, pingRows: PingRow[]): Promise<Set<string>> {
  const {rows} = await database.$client.query<{tokenHash: string; isAuthenticated: boolean}>({
    name: 'record_pings',
    text: RECORD_PINGS_SQL,
    values: [JSON.stringify(pingRows), MAX_SPEED_KMH],
  });
  return new Set(rows.filter(row => row.isAuthenticated).map(row => row.tokenHash));
}

/** Batching gives concurrent pings one commit, and leaves the rest of the pool to other requests. */
const getPingBatcher = memoizeByDatabase((database: Database) =>
  createBatcher((rows: PingRow[]) => recordPingRows(database, rows)),
);

/** Stores a valid `report` and ignores an invalid one. Throws 401 for an unknown token. */
export async function recordPing(
  {database, clock}: Dependencies,
  report: TrackerReport,
): Promise<void> {
  const recordPingRow = getPingBatcher(database);
  const tokenHash = hashToken(report.token);
  const authenticatedHashes = await recordPingRow({
    tokenHash,
    ...validateReport(report, clock.now()),
  });
  if (!authenticatedHashes.has(tokenHash)) {
    throw commonErrors.create('unauthenticated', 'The tracker token in id is missing or revoked');
  }
}
