import {deburr} from 'es-toolkit';

/** The common street types and their abbreviations. A rarer type is indexed like a word of the name. */
const STREET_TYPES = new Map([
  ['avenue', ['av', 'ave']],
  ['boulevard', ['bvd', 'blvd', 'boulevarde']],
  ['boulevarde', ['bvd', 'blvd', 'boulevard']],
  ['circuit', ['cct']],
  ['close', ['cl']],
  ['court', ['ct', 'crt']],
  ['crescent', ['cr', 'cres']],
  ['drive', ['dr', 'drv', 'dve']],
  ['esplanade', ['esp']],
  ['grove', ['gr', 'gve']],
  ['highway', ['hwy']],
  ['lane', ['ln']],
  ['parade', ['pde']],
  ['place', ['pl']],
  ['road', ['rd']],
  ['street', ['st']],
  ['terrace', ['tce']],
  ['way', ['wy']],
]);

const SYNONYMS = new Map([
  ...STREET_TYPES,
  ['creek', ['ck']],
  ['freeway', ['fwy']],
  ['gardens', ['gdns']],
  ['great', ['gt']],
  ['heights', ['hts']],
  ['junction', ['jct', 'jn']],
  ['little', ['lt']],
  ['mount', ['mt']],
  ['mt', ['mount']],
  ['north', ['nth']],
  ['park', ['pk']],
  ['parkway', ['pkwy', 'pwy']],
  ['point', ['pt']],
  ['port', ['pt']],
  ['saint', ['st']],
  ['south', ['sth']],
  ['st', ['saint']],
  ['first', ['1st']],
  ['second', ['2nd']],
  ['third', ['3rd']],
  ['fourth', ['4th']],
  ['fifth', ['5th']],
  ['sixth', ['6th']],
  ['seventh', ['7th']],
  ['eighth', ['8th']],
  ['ninth', ['9th']],
  ['tenth', ['10th']],
]);

export const STATE_NAMES = {
  act: 'australian capital territory',
  nsw: 'new south wales',
  nt: 'northern territory',
  ot: 'other territories',
  qld: 'queensland',
  sa: 'south australia',
  tas: 'tasmania',
  vic: 'victoria',
  wa: 'western australia',
};

const UNINDEXED_WORDS = [...STREET_TYPES, ...Object.entries(STATE_NAMES)].flat(2);

export function isStreetType(word: string): boolean {
  return STREET_TYPES.has(word);
}

/** Returns true if `prefix` could be the start of a common street type or a state. */
export function isUnindexedPrefix(prefix: string): boolean {
  return UNINDEXED_WORDS.some(word => word.startsWith(prefix));
}

/** Returns the lower-case ASCII words of `text`, without accents. O'Dea and O Dea are one word. */
export function splitWords(text: string): string[] {
  const plainText = deburr(text)
    .toLowerCase()
    .replaceAll(/['‘’`]/g, '')
    .replaceAll(/(?<=\b(?:o|mc)) +/g, '');
  return plainText.match(/[a-z\d]+/g) ?? [];
}

/** Returns each word of `text` followed by its synonyms. */
export function listSpellings(text: string): string[] {
  return splitWords(text).flatMap(word => [word, ...(SYNONYMS.get(word) ?? [])]);
}

/** Returns the words that `abbreviation` can stand for. */
export function listFullWords(abbreviation: string): string[] {
  const key = splitWords(abbreviation).join(' ');
  return [...SYNONYMS].filter(([, synonyms]) => synonyms.includes(key)).map(([word]) => word);
}

/** Capitalises names such as Kippa-Ring, O'Dea and McEvoy. */
export function toTitleCase(text: string): string {
  return text
    .toLowerCase()
    .replaceAll(/(?<=^|[ (/-]|\b[od]'|\bmc)\p{L}|(?<=\d)[a-z]\b/gu, letter => letter.toUpperCase());
}
