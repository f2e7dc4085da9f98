import {sql, type SQL} from 'drizzle-orm';
import type {Queryable} from '../../db/database.ts';
import type {Address} from '../../http/schemas.ts';
import type {Coordinates} from '../../lib/geo.ts';
import {listFullWords} from './addressWords.ts';
import type {AddressQuery} from './parseAddressQuery.ts';
import type {SearchTerm} from './searchTerms.ts';

const MAX_STREET_COUNT = 30;
const MAX_ADDRESS_COUNT = 8;
/** A street that lacks the typed number ranks as if it were about 30 km further away. */
const APPROXIMATE_PENALTY_DEGREES = 0.3;

type AddressRow = {streetLabel: string; lat: number; lng: number; isExact: boolean};

/**
 * Two letters alone start a word of thousands of streets and suburbs, so they match only the start
 * of a street's name, unless they are an abbreviation such as Mt.
 */
function buildMatchCondition(terms: SearchTerm[]): SQL {
  const text = terms.map(term => term.word).join(' ');
  if (text.length === 2 && listFullWords(text).length === 0) {
    return sql`ranking_text like ${`[${text}%`}`;
  }
  const textQuery = terms
    .filter(term => term.isRequired)
    .map(({word, corrections}) => `(${[`${word}:*`, ...corrections].join(' | ')})`)
    .join(' & ');
  return sql`search_vector @@ ${textQuery}::tsquery`;
}

/** Returns the fragments of `streets.rankingText` that match `term`. */
function listFragments({word, corrections}: SearchTerm): string[] {
  return [`[${word}`, ...corrections.map(correction => `[${correction}]`)];
}

/** Counts the criteria that a street meets. Each criterion is a list of alternative LIKE patterns. */
function buildScore(terms: SearchTerm[]): SQL {
  const fragments = terms.map(listFragments);
  const [firstFragments = []] = fragments;
  const startsWithFirstWord = firstFragments.map(fragment => `${fragment}%`);
  const hasWordInStreet = fragments
    .slice(0, 2)
    .map(alternatives => alternatives.map(fragment => `%${fragment}%,%`));
  const hasWord = fragments
    .slice(1)
    .map(alternatives => alternatives.map(fragment => `%${fragment}%`));
  // The last word may be unfinished.
  const hasWholeWord = terms.slice(0, -1).map(({word}) => [`%[${word}]%`]);
  const hasWordsInOrder = [`%${terms.map(({word}) => `[${word}%`).join('')}`];

  const criteria = [
    startsWithFirstWord,
    ...hasWordInStreet,
    ...hasWord,
    ...hasWholeWord,
    hasWordsInOrder,
  ];
  return sql.join(
    criteria.map(patterns => sql`(ranking_text like any(${sql.param(patterns)}))::integer`),
    sql` + `,
  );
}

/** Returns the best matching streets, each located at the typed number or the nearest known one. */
export async function findAddresses(
  database: Queryable,
  {premises, numberLabel, firstNumber}: AddressQuery,
  terms: SearchTerm[],
  origin: Coordinates,
): Promise<Address[]> {
  if (!terms.some(term => term.isRequired)) {
    return [];
  }
  const typedLabel = numberLabel.toUpperCase();
  const plainNumber = /[A-Z]/.test(typedLabel) ? null : firstNumber;

  const {rows} = await database.execute<AddressRow>(sql`
    select street.label as "streetLabel", number.lat, number.lng, number.is_exact as "isExact"
    from (
      select id, label, lat, lng, ${buildScore(terms)} as score,
        point(lng, lat) <-> point(${origin.lng}, ${origin.lat}) as distance
      from streets
      where ${buildMatchCondition(terms)}
      order by score desc, distance
      limit ${MAX_STREET_COUNT}
    ) as street,
    lateral (
      select lat, lng,
        (
          label = nullif(${typedLabel}, '')
          or (${plainNumber} between first_number and last_number and (${plainNumber} - first_number) % 2 = 0)
        ) is true as is_exact
      from street_numbers
      where street_id = street.id
      order by is_exact desc, label = nullif(${typedLabel}, '') desc,
        least(abs(first_number - ${firstNumber}), abs(last_number - ${firstNumber})),
        point(lng, lat) <-> point(street.lng, street.lat)
      limit 1
    ) as number
    order by score desc,
      distance + case when is_exact then 0 else ${APPROXIMATE_PENALTY_DEGREES}::float end
    limit ${MAX_ADDRESS_COUNT}`);

  return rows.map(({streetLabel, lat, lng, isExact}) => {
    const placeId = `${numberLabel} ${streetLabel}`.trim();
    return {text: premises + placeId, lat, lng, placeId, isApproximate: !isExact};
  });
}
