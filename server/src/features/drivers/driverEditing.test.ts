import {randomUUID} from 'node:crypto';
import {sql} from 'drizzle-orm';
import {describe, expect, it} from 'vitest';
import {insertDriver} from '../../../test/factories.ts';
import {server, setUpTestServer} from '../../../test/testServer.ts';
import {drivers} from './tables.ts';

setUpTestServer();

const newDriver = {
  name: 'Nguyễn Văn An',
  phone: '0491 570 006',
  licenceNo: 'ab1234',
  employmentType: 'contractor',
  tfn: '123 456 782',
  abn: '51 824 753 556',
  bankBsb: '062-000',
  bankAccount: '0098 765 432',
};
const FULL_NUMBER_PATTERN = /123 ?456 ?782|0098 ?765 ?432/;

function postDriver(overrides = {}) {
  return server.adminApi.post('/drivers').send({...newDriver, ...overrides});
}

function patchDriver({id, updatedAt}: {id: string; updatedAt: Date}, changes: object) {
  return server.adminApi.patch(`/drivers/${id}`).send({...changes, updatedAt});
}

it('normalises input as people type it', async () => {
  expect((await postDriver()).body).toMatchObject({
    phone: '+61491570006',
    licenceNo: 'AB1234',
    tfn: '••••••782',
    abn: '51824753556',
    bankBsb: '062000',
    bankAccount: '•••••••432',
  });
});

it('names each invalid number', async () => {
  const response = await postDriver({tfn: '123456789', abn: '1', bankBsb: '1', bankAccount: '1'});

  expect(response.body.errors).toMatchObject([
    {field: 'tfn', code: 'invalid_tfn'},
    {field: 'abn', code: 'invalid_abn'},
    {field: 'bankBsb', code: 'invalid_bsb'},
    {field: 'bankAccount', code: 'invalid_bank_account'},
  ]);
});

it('creates one driver when a request is retried', async () => {
  const id = randomUUID();
  await postDriver({id});

  await postDriver({id}).expect(201);

  expect(await server.database.$count(drivers)).toBe(1);
});

it.each([
  [{name: 'An Nguyen'}, {name: 'An Nguyen', tfn: '••••••782', bankAccount: '•••••••432'}],
  [
    {tfn: null, abn: null},
    {tfn: null, abn: null},
  ],
  [{bankAccount: '555 111'}, {bankAccount: '•••111'}],
])('applies the edit %j', async (changes, expectedFields) => {
  const {body: driver} = await postDriver();

  expect((await patchDriver(driver, changes)).body).toMatchObject(expectedFields);
});

it('refuses a stale edit', async () => {
  const driver = await insertDriver();
  await patchDriver(driver, {name: 'First edit'});

  expect((await patchDriver(driver, {name: 'Second edit'})).status).toBe(409);
});

it('refuses an edit of a removed driver', async () => {
  const driver = await insertDriver({active: false});

  expect((await patchDriver(driver, {name: 'Edited'})).status).toBe(404);
});

it.each([
  ['post', '/drivers'],
  ['patch', '/drivers/{id}'],
  ['delete', '/drivers/{id}'],
] as const)('refuses %s %s for a dispatcher', async (method, path) => {
  const {id} = await insertDriver();

  expect((await server.dispatcherApi[method](path.replace('{id}', id))).status).toBe(403);
});

describe('a full tax file or bank account number', () => {
  it('appears in no response', async () => {
    const creation = await postDriver().expect(201);
    const responses = [
      creation,
      await server.adminApi.get('/drivers').expect(200),
      await server.adminApi.get(`/drivers/${creation.body.id}`).expect(200),
      await patchDriver(creation.body, newDriver).expect(200),
      await postDriver({tfn: `${newDriver.tfn}x`, bankAccount: `${newDriver.bankAccount}x`}).expect(
        422,
      ),
    ];

    expect(responses.map(response => response.text).join()).not.toMatch(FULL_NUMBER_PATTERN);
  });

  it('appears in no column', async () => {
    await postDriver().expect(201);

    const {rows} = await server.database.execute(sql`select * from drivers`);

    expect(JSON.stringify(rows)).not.toMatch(FULL_NUMBER_PATTERN);
  });

  it('appears in no log line, even when the database refuses the row', async () => {
    await server.database.execute(sql`alter table drivers add check (name <> 'Refused')`);

    await postDriver().expect(201);
    await postDriver({name: 'Refused'}).expect(500);

    expect(server.logLines.join()).toContain('Request failed');
    expect(server.logLines.join()).not.toMatch(FULL_NUMBER_PATTERN);
  });
});
