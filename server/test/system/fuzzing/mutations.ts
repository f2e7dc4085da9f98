import {cloneDeep, get, set} from 'es-toolkit/compat';
import {z} from 'zod';
import {UNKNOWN_ID} from '../operations.ts';

export type JsonSchema = z.core.JSONSchema.JSONSchema;

export interface Mutation {
  path: string[];
  getValue: (validValue: unknown) => unknown;
  isUnknownId?: boolean;
}

const WRONG_TYPES: unknown[] = [undefined, null, true, 7, 'text', [], [[]], {}, {toString: null}];
const TEXTS = ['', ' ', 'a\0b', '\ud800', `%_\\'";--:*&|!({`, '=王芳🚚\r\n\u202e'];
const NUMBERS = [-1, 0, 0.5, 5e-324, 2 ** 31, 2 ** 53, 1e308];
const TIMES = ['00:00', '23:59', '24:00', '09:60', '2027-13'];
const VALUES_BY_FORMAT: Record<string, string[]> = {
  uuid: [UNKNOWN_ID, '00000000-0000-0000-0000-000000000000', 'a\0b', '1'],
  date: ['2000-01-01', '2099-12-31', '2027-10-03', '2027-02-30', '0000-00-00', '9999-12-31'],
  'date-time': [
    '1970-01-01T00:00:00+23:59',
    '2099-12-31T23:59:59.999999999-23:59',
    '2027-02-30T00:00:00Z',
    '0000-01-01T00:00:00Z',
  ],
};

export function toJsonSchema(schema: z.ZodType) {
  return z.toJSONSchema(schema, {io: 'input', unrepresentable: 'any', metadata: z.registry()});
}

/** Returns the members of a union apart from null, or `schema` itself. */
export function listVariants(schema: JsonSchema): JsonSchema[] {
  const members = Array.isArray(schema.type)
    ? schema.type.map(type => ({...schema, type}))
    : (schema.anyOf ?? schema.oneOf);
  return members?.flatMap(listVariants).filter(({type}) => type !== 'null') ?? [schema];
}

function listBoundaryValues(schema: JsonSchema): unknown[] {
  const {type, format = '', pattern, minimum, maximum, maxLength = 1000} = schema;
  if (schema.enum) {
    return schema.enum;
  }
  if (type === 'number' || type === 'integer') {
    return [minimum, maximum, ...NUMBERS];
  }
  if (type !== 'string') {
    return [false];
  }
  const longTexts = ['9'.repeat(maxLength), 'ﷺ'.repeat(maxLength), 'x'.repeat(maxLength + 1)];
  return VALUES_BY_FORMAT[format] ?? [...TEXTS, ...(pattern ? TIMES : longTexts)];
}

/** Lists the malformed and boundary replacements of every value that `schema` describes. */
export function listMutations(schema: JsonSchema, path: string[]): Mutation[] {
  const variants = listVariants(schema);
  const values = new Set([...WRONG_TYPES, ...variants.flatMap(listBoundaryValues)]);
  const mutations: Mutation[] = [...values].map(value => ({
    path,
    getValue: () => value,
    isUnknownId: value === UNKNOWN_ID,
  }));

  for (const {properties = {}, items, maxItems = 1000} of variants) {
    for (const [name, property] of Object.entries(properties)) {
      mutations.push(...listMutations(property as JsonSchema, [...path, name]));
    }
    if (items) {
      mutations.push(...listMutations(items as JsonSchema, [...path, '0']));
      for (const length of [2, maxItems, maxItems + 1]) {
        mutations.push({path, getValue: array => Array.from({length}, () => get(array, 0))});
      }
    }
  }
  return mutations;
}

export function applyMutations<Input extends object>(validInput: Input, mutations: Mutation[]) {
  const input = cloneDeep(validInput);
  for (const {path, getValue} of mutations) {
    set(input, path, cloneDeep(getValue(get(validInput, path))));
  }
  return input;
}

export function describeMutations(input: object, mutations: Mutation[]) {
  return mutations
    .map(({path}) => `${path.join('.')}=${JSON.stringify(get(input, path))}`.slice(0, 100))
    .join(', ');
}
