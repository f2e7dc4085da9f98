import type pg from 'pg';
import {isStreetType, listSpellings, toTitleCase} from '../addressWords.ts';
import type {StreetParts} from './parseGnafRecord.ts';

const BATCH_SIZE = 5000;

interface StagedStreet {
  id: number;
  street: StreetParts;
  lat: number;
  lng: number;
}

function joinWords(...words: string[]): string {
  return words.filter(Boolean).join(' ');
}

function toRankingText(text: string): string {
  return listSpellings(text)
    .map(word => `[${word}]`)
    .join('');
}

/** Returns a row of `streets`, keyed by column name. */
function toStreetRow({id, street, lat, lng}: StagedStreet): Record<string, string | number> {
  const [name, type, suffix, locality, state, postcode] = street;
  const streetLabel = toTitleCase(joinWords(name, type, suffix));
  const localityLabel = joinWords(toTitleCase(locality), state, postcode);
  const indexedType = isStreetType(type.toLowerCase()) ? '' : type;
  const indexedWords = listSpellings(joinWords(name, indexedType, suffix, locality, postcode));
  return {
    id,
    label: `${streetLabel}, ${localityLabel}`,
    locality: toTitleCase(locality),
    lat,
    lng,
    search_vector: indexedWords.join(' '),
    ranking_text: `${toRankingText(streetLabel)},${toRankingText(localityLabel)}`,
  };
}

/** Groups `staged_addresses` into `staged_streets`, fills `streets` from it, and returns the street count. */
export async function insertStreets(client: pg.ClientBase): Promise<number> {
  // Ids in name order store the matches of a prefix on neighbouring pages.
  const {rowCount} = await client.query(`
    create temporary table staged_streets on commit drop as
    select row_number() over (order by street)::integer as id, street, avg(lat) as lat, avg(lng) as lng
    from staged_addresses
    group by street`);
  const streetCount = rowCount ?? 0;

  await client.query(
    'declare street_cursor cursor for select id, street::json, lat, lng from staged_streets',
  );
  for (let offset = 0; offset < streetCount; offset += BATCH_SIZE) {
    const {rows} = await client.query<StagedStreet>(`fetch ${BATCH_SIZE} from street_cursor`);
    await client.query(
      'insert into streets select * from json_populate_recordset(null::streets, $1)',
      [JSON.stringify(rows.map(toStreetRow))],
    );
  }
  await client.query('close street_cursor');
  return streetCount;
}
