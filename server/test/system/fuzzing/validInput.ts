import {randomUUID} from 'node:crypto';
import {TEST_PASSWORD} from '../../../dev/testLogins.ts';
import {DEVICE_PUBLIC_KEY} from '../../biometricDevice.ts';
import {buildAddress, DEPOT_ADDRESS, insertDriver} from '../../factories.ts';
import {NOW, TODAY} from '../../fakeClock.ts';
import {listVariants, type JsonSchema} from './mutations.ts';
import type {Records} from './records.ts';

interface InputContext extends Records {
  /** The operation's path, or the frame's type. */
  path: string;
}

/** Values for the fields whose rules a JSON schema does not express. */
const CONSTANT_FIELDS: [namePattern: RegExp, value: unknown][] = [
  [/password$/i, TEST_PASSWORD],
  [/phone$/i, '0491 570 006'],
  [/^publicKey$/, DEVICE_PUBLIC_KEY],
  [/^(windowStart|start|startTime)$/, '10:00'],
  [/^(windowEnd|end)$/, '12:00'],
  [/^month$/, '2027-01'],
  [/^timestamp$/, NOW.toISOString()],
  [/^(lat|latitude)$/, DEPOT_ADDRESS.lat],
  [/^(lng|lon|longitude)$/, DEPOT_ADDRESS.lng],
  [/^dropoffAddress$/, buildAddress(5)],
  [/^stops$/, [{kind: 'dropoff', index: 0}]],
  [/^tfn$/, '123 456 782'],
  [/^abn$/, '51 824 753 556'],
  [/^(bankBsb|bankAccount)$/, '062000'],
  [/^q$/, 'north'],
  [/^cursor$/, undefined],
];

/** Returns the record that the operation's path names. */
function getPathRecord(context: InputContext): Promise<{id: string; updatedAt?: Date}> {
  const gettersByResource = {
    attachments: context.getAttachment,
    'biometric-keys': context.getBiometricCredentials,
    bookings: context.getBooking,
    conversations: context.getConversation,
    customers: context.getCustomer,
    'day-plans': context.getDayPlan,
    drivers: context.getDriver,
    'rate-cards': context.getRateCard,
    routes: context.getRoute,
    staff: context.getStaffUser,
    vehicles: context.getVehicle,
  };
  const resource = context.path.split('/').find(segment => segment in gettersByResource);
  return gettersByResource[resource as keyof typeof gettersByResource]();
}

const RECORD_FIELDS: Record<string, (context: InputContext) => unknown> = {
  'params.id': async context => (await getPathRecord(context)).id,
  updatedAt: async context => (await getPathRecord(context)).updatedAt?.toISOString(),
  id: ({path, getToken}) => (path === '/tracking/osmand' ? getToken() : randomUUID()),
  device_id: ({getToken}) => getToken(),
  email: async ({path, getStaffUser}) =>
    path === '/auth/login' ? (await getStaffUser()).email : `${randomUUID()}@example.com`,
  name: () => randomUUID(),
  clientId: () => randomUUID(),
  rego: () => randomUUID().slice(0, 6),
  attachmentId: async ({getAttachment}) => (await getAttachment()).id,
  bookingId: async ({path, getBooking, getRoute}) =>
    path.endsWith('/stops') ? (await getRoute()).stops[0]!.bookingId : (await getBooking()).id,
  bookingIds: async ({getBooking}) => [(await getBooking()).id],
  bookingRef: async ({getBooking}) => (await getBooking()).ref,
  conversationId: async ({getConversation}) => (await getConversation()).id,
  customerId: async ({getCustomer}) => (await getCustomer()).id,
  driverId: async ({getDriver}) => (await getDriver()).id,
  participantId: async ({getDriver}) => (await getDriver()).id,
  jockeyId: async () => (await insertDriver()).id,
  rateCardId: async ({getRateCard}) => (await getRateCard()).id,
  routeId: async ({getRoute}) => (await getRoute()).id,
  stopId: async ({getRoute}) => (await getRoute()).stops[0]!.id,
  stopIds: async ({getRoute}) => (await getRoute()).stops.map(stop => stop.id),
  vehicleIds: async ({getVehicle}) => [(await getVehicle()).id],
  keyId: async context => (await context.getBiometricCredentials()).keyId,
  challenge: async context => (await context.getBiometricCredentials()).challenge,
  signature: async context => (await context.getBiometricCredentials()).signature,
};

function buildScalar(schema: JsonSchema) {
  const valuesByKind: Record<string, unknown> = {
    uuid: randomUUID(),
    date: TODAY,
    'date-time': NOW.toISOString(),
    string: '12',
    boolean: true,
  };
  const kind = schema.format ?? String(schema.type);
  return schema.const ?? schema.enum?.[0] ?? valuesByKind[kind] ?? 1;
}

/** Builds a value of `unionSchema` with every field set, whose ids name real records. */
export async function buildValidInput(
  unionSchema: JsonSchema,
  fieldPath: string[],
  context: InputContext,
): Promise<unknown> {
  const name = fieldPath.at(-1)!;
  const constantField = CONSTANT_FIELDS.find(([namePattern]) => namePattern.test(name));
  if (constantField) {
    return constantField[1];
  }
  const getRecordField = RECORD_FIELDS[fieldPath.join('.')] ?? RECORD_FIELDS[name];
  if (getRecordField) {
    return getRecordField(context);
  }

  const schema = listVariants(unionSchema)[0]!;
  if (schema.items) {
    return [await buildValidInput(schema.items as JsonSchema, [...fieldPath, '0'], context)];
  }
  if (!schema.properties) {
    return buildScalar(schema);
  }
  const fields: Record<string, unknown> = {};
  for (const [key, property] of Object.entries(schema.properties)) {
    fields[key] = await buildValidInput(property as JsonSchema, [...fieldPath, key], context);
  }
  return fields;
}
