import {splitWords, STATE_NAMES, toTitleCase} from './addressWords.ts';

const MAX_WORD_COUNT = 12;
const STATE_CODES = Object.keys(STATE_NAMES).join('|');

/** The street number is the last number that is followed by a word other than a final state. */
const NUMBERED_ADDRESS = new RegExp(
  String.raw`^(?<premises>.*[ ,/])?(?<number>[a-z]{0,2}\d{1,6}[a-z]?(?:-\d{1,6}[a-z]?)?)[ ,]+` +
    String.raw`(?<street>(?!(?<=\d{4}[ ,]+)(?:${STATE_CODES})\W*$)(?:\p{L}|\d+(?:st|nd|rd|th)).*)$`,
  'u',
);
const UNIT_DESIGNATOR = /^(?:unit|u|apartment|apt|flat|no|#)?\.? ?(?=[a-z]{0,2}\d[\w.]*$|[a-z]$)/;
/** A number after one of these words is not a street number. */
const FINAL_DESIGNATOR = /\b(?:lot|unit|apartment|apt|flat|shop|suite|level)$/;
const POSTAL_ADDRESS = /\b(?:g?p\.? ?o\.? box|locked bag)\b/;

export interface AddressQuery {
  /** What precedes the street number in the address text: `3/`, `Level 2, ` or nothing. */
  premises: string;
  /** 45, 45A, 88-92, Lot 7, or empty. */
  numberLabel: string;
  firstNumber: number | null;
  /** The street, locality, state and postcode. */
  words: string[];
}

function normalizeQuery(text: string): string {
  let query = text
    .normalize('NFKC')
    .toLowerCase()
    .replaceAll(/\s+/g, ' ')
    .replaceAll(/ ?\p{Dash} ?/gu, '-')
    .replaceAll(/ ?[/\\] ?/g, '/')
    .replaceAll(/(?<=\d)(?=[a-z]{3})/g, ' ')
    .replaceAll(/(?<=\d) (?=[a-d][ ,]+[a-z]{2})/g, '');
  // A one-word state name stays, because it also names streets.
  for (const [code, name] of Object.entries(STATE_NAMES)) {
    query = name.includes(' ') ? query.replace(name, code) : query;
  }
  return query.replace(/(?<=[a-z].*)[ ,]+australia\W*$/, '').trim();
}

function formatPremises(text: string): string {
  const description = text.replace(/[ ,/]+$/, '');
  if (/^(?:no\.?)?$/.test(description)) {
    return '';
  }
  if (UNIT_DESIGNATOR.test(description)) {
    return `${description.replace(UNIT_DESIGNATOR, '').toUpperCase()}/`;
  }
  return toTitleCase(description) + (text.endsWith('/') ? '/' : ', ');
}

/** Splits an address as people type it. A postal box has no street, so it yields no words. */
export function parseAddressQuery(text: string): AddressQuery {
  const query = normalizeQuery(text);
  const {premises = '', number = '', street = query} = NUMBERED_ADDRESS.exec(query)?.groups ?? {};
  const words = POSTAL_ADDRESS.test(query) ? [] : splitWords(street).slice(0, MAX_WORD_COUNT);

  if (FINAL_DESIGNATOR.test(premises.trim())) {
    return {premises: '', numberLabel: toTitleCase(premises + number), firstNumber: null, words};
  }
  const digits = /\d+/.exec(number);
  return {
    premises: formatPremises(premises),
    numberLabel: number.toUpperCase(),
    firstNumber: digits && Number(digits[0]),
    words,
  };
}
