import {partition} from 'es-toolkit';
import type {z} from 'zod';
import {createRandom} from '../../../dev/seed/random.ts';
import type {Caller} from '../accessTable.ts';
import {
  applyMutations,
  describeMutations,
  listMutations,
  listVariants,
  toJsonSchema,
  type JsonSchema,
  type Mutation,
} from './mutations.ts';
import {createRecords} from './records.ts';
import {buildValidInput} from './validInput.ts';

/** Another FUZZ_SEED selects other cases, and a higher FUZZ_CASE_COUNT selects more of each kind. */
const SEED = process.env.FUZZ_SEED ?? 'runboard';
const CASE_COUNT = Number(process.env.FUZZ_CASE_COUNT ?? 12);

export type InputParts = Record<string, unknown>;

interface Target {
  path: string;
  caller: Caller;
  /** The schemas of `params`, `query` and `body`. */
  schemas: Record<string, z.ZodType>;
  isReadOnly: boolean;
  /** Returns the HTTP status. */
  sendInput: (input: InputParts, token: string) => Promise<number>;
  /** Returns `input` as the server receives it. */
  toReceivedInput?: (input: InputParts) => InputParts;
}

function isValidInput({schemas, toReceivedInput}: Target, input: InputParts) {
  const receivedInput = JSON.parse(JSON.stringify(toReceivedInput?.(input) ?? input));
  return Object.entries(schemas).every(
    ([part, schema]) => schema.safeParse(receivedInput[part]).success,
  );
}

/** Selects mutations that fail validation, mutations that reach the handler, and pairs of the latter. */
function selectCases(target: Target, validInput: InputParts, mutations: Mutation[]) {
  const random = createRandom(SEED + target.path);
  const sampleItems = (items: Mutation[]) =>
    items
      .map(item => ({item, rank: random.getInteger(0, 2 ** 30)}))
      .sort((first, second) => first.rank - second.rank)
      .slice(0, CASE_COUNT)
      .map(({item}) => item);
  const [accepted, rejected] = partition(mutations, mutation =>
    isValidInput(target, applyMutations(validInput, [mutation])),
  );
  const singles = new Set([
    ...sampleItems(rejected),
    ...mutations.filter(mutation => mutation.isUnknownId),
    ...sampleItems(accepted),
  ]);
  const pairs = sampleItems(accepted)
    .slice(0, accepted.length / 4)
    .map(mutation => [mutation, random.pickItem(accepted)]);
  return [[], ...[...singles].map(mutation => [mutation]), ...pairs];
}

async function fuzzVariant(target: Target, parts: [part: string, schema: JsonSchema][]) {
  async function prepareRequest() {
    const context = {...createRecords(target.caller), path: target.path};
    const validInput: InputParts = {};
    for (const [part, schema] of parts) {
      validInput[part] = await buildValidInput(schema, [part], context);
    }
    return {validInput, token: await context.getToken()};
  }

  let request = await prepareRequest();
  const mutations = parts.flatMap(([part, schema]) =>
    listMutations(schema, [part]).filter(({path}) => part === 'body' || path.length > 1),
  );
  const failures = [];
  let hasSucceeded = false;
  for (const caseMutations of selectCases(target, request.validInput, mutations)) {
    const input = applyMutations(request.validInput, caseMutations);
    const status = await target.sendInput(input, request.token);
    const isSuccess = status < 300;
    if (status >= 500 || (isSuccess && !isValidInput(target, input))) {
      failures.push(`${status} for ${describeMutations(input, caseMutations)}`);
    }
    hasSucceeded ||= isSuccess;
    if (isSuccess && !target.isReadOnly) {
      request = await prepareRequest();
    }
  }
  return hasSucceeded ? failures : [...failures, 'No input succeeded: extend validInput.ts'];
}

/** Sends mutations of a valid input, and describes each that caused a 5xx or was wrongly accepted. */
export async function fuzzTarget(target: Target) {
  const {body, ...urlSchemas} = target.schemas;
  const urlParts = Object.entries(urlSchemas).map(([part, schema]): [string, JsonSchema] => [
    part,
    toJsonSchema(schema),
  ]);
  if (!body) {
    return fuzzVariant(target, urlParts);
  }
  const failures = [];
  for (const bodySchema of listVariants(toJsonSchema(body))) {
    failures.push(...(await fuzzVariant(target, [...urlParts, ['body', bodySchema]])));
  }
  return failures;
}
