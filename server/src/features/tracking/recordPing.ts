import type {Dependencies} from '../../dependencies.ts';
import {commonErrors} from '../../http/commonErrors.ts';
import {hashToken} from '../auth/accessTokens.ts';
import type {TrackerReport} from './osmandProtocol.ts';
import {MAX_SPEED_KMH, validateReport} from './validateReport.ts';

/** Stores a valid `report` and ignores an invalid one. Throws 401 for an unknown token. */
export async function recordPing(
  {database, clock}: Dependencies,
  report: TrackerReport,
): Promise<void> {
  const ping = validateReport(report, clock.now());
  const {rows} = await database.$client.query<{is_authenticated: boolean}>({
    name: 'record_ping',
    text: 'select record_ping($1, $2, $3, $4, $5, $6, $7) as is_authenticated',
    values: [
      hashToken(report.token),
      ping?.at,
      ping?.position?.lat,
      ping?.position?.lng,
      ping?.speedKmh,
      ping?.batteryPct,
      MAX_SPEED_KMH,
    ],
  });
  if (!rows[0]?.is_authenticated) {
    throw commonErrors.create('unauthenticated', 'The tracker token in id is missing or revoked');
  }
}
