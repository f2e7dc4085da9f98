import {STATE_NAMES} from '../addressWords.ts';

const REQUIRED_COLUMNS = [
  'NUMBER_FIRST',
  'STREET_NAME',
  'STREET_TYPE',
  'LOCALITY_NAME',
  'STATE',
  'POSTCODE',
  'LONGITUDE',
  'LATITUDE',
] as const;

/** Australia with its external territories. */
const COORDINATE_RANGES = {LATITUDE: {min: -56, max: -9}, LONGITUDE: {min: 72, max: 169}};

type Column = (typeof REQUIRED_COLUMNS)[number] | 'NUMBER_LAST' | 'LOT_NUMBER' | 'STREET_SUFFIX';

export type StreetParts = [
  name: string,
  type: string,
  suffix: string,
  locality: string,
  state: string,
  postcode: string,
];

export interface GnafAddress {
  street: StreetParts;
  numberLabel: string;
  lat: number;
  lng: number;
}

/** No G-NAF value contains a pipe, and its quotation marks are not escaped, so CSV quoting does not apply. */
function splitLine(line: string): string[] {
  return line.toUpperCase().split('|');
}

function normalizeValue(value: string): string {
  return value
    .replaceAll(/[\s"]+/g, ' ')
    .replaceAll('’', "'")
    .trim();
}

/** Undoes the formatting of a spreadsheet or data frame, as in 1,205 and 12.0. */
function removeNumberFormat(text: string): string {
  return text.replaceAll(/,(?=\d{3}\b)|\.0+$/g, '');
}

function parsePostcode(text: string): string {
  // A spreadsheet also removes the leading zero of a Northern Territory postcode.
  const postcode = removeNumberFormat(text).replace(/^\d{3}$/, '0$&');
  if (!/^(\d{4})?$/.test(postcode)) {
    throw new Error(`POSTCODE "${text}" does not have 4 digits`);
  }
  return postcode;
}

function parseState(text: string): string {
  if (!Object.hasOwn(STATE_NAMES, text.toLowerCase())) {
    throw new Error(`STATE "${text}" is not a code such as NSW`);
  }
  return text;
}

/** Returns the column names in `line`, or throws if a required one is missing. */
export function parseGnafHeader(line: string): string[] {
  const header = splitLine(line).map(value => normalizeValue(value).replaceAll(' ', '_'));
  const missingColumns = REQUIRED_COLUMNS.filter(column => !header.includes(column));
  if (missingColumns.length > 0) {
    throw new Error(
      `expected G-NAF Core as pipe-separated UTF-8, but the header lacks ${missingColumns.join(', ')}`,
    );
  }
  return header;
}

export function parseGnafRecord(header: string[], line: string): GnafAddress {
  const record = splitLine(line);
  if (record.length !== header.length) {
    throw new Error(`expected ${header.length} columns, found ${record.length}`);
  }

  function getText(column: Column): string {
    const text = normalizeValue(record[header.indexOf(column)] ?? '');
    if (/[\0\uFFFD]/.test(text)) {
      throw new Error(`${column} is not valid UTF-8 text`);
    }
    return text;
  }

  function getRequiredText(column: Column): string {
    const text = getText(column);
    if (text === '') {
      throw new Error(`${column} is empty`);
    }
    return text;
  }

  function getCoordinate(column: keyof typeof COORDINATE_RANGES): number {
    const {min, max} = COORDINATE_RANGES[column];
    const text = getRequiredText(column);
    const degrees = Number(text);
    if (Number.isNaN(degrees) || degrees < min || degrees > max) {
      throw new Error(`${column} "${text}" is not a decimal number from ${min} to ${max}`);
    }
    return degrees;
  }

  const streetNumber = [getText('NUMBER_FIRST'), getText('NUMBER_LAST')]
    .filter(Boolean)
    .map(removeNumberFormat)
    .join('-');
  const lotNumber = removeNumberFormat(getText('LOT_NUMBER'));
  return {
    street: [
      getRequiredText('STREET_NAME'),
      getText('STREET_TYPE'),
      getText('STREET_SUFFIX'),
      getRequiredText('LOCALITY_NAME'),
      parseState(getText('STATE')),
      parsePostcode(getText('POSTCODE')),
    ],
    numberLabel: streetNumber || (lotNumber && `LOT ${lotNumber}`),
    lat: getCoordinate('LATITUDE'),
    lng: getCoordinate('LONGITUDE'),
  };
}
