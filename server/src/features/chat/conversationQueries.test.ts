import {sql} from 'drizzle-orm';
import {expect, it} from 'vitest';
import {
  createDriverChat,
  openConversationAsAdmin,
  sendAsAdmin,
} from '../../../test/chatFactories.ts';
import {
  insertCustomer,
  insertDriver,
  insertStaffUser,
  insertVehicle,
} from '../../../test/factories.ts';
import {server, setUpTestServer} from '../../../test/testServer.ts';

setUpTestServer();

it('lists a conversation with its participant, last message and unread count', async () => {
  const {api, driver, sendText} = await createDriverChat();
  await insertVehicle({rego: 'CX81LM', driverId: driver.id});
  await api.post('/driver-api/heartbeat');
  await sendText('First');
  await sendText('Second');

  const response = await server.adminApi.get('/conversations');

  expect(response.body.items).toMatchObject([
    {name: "Jack O'Brien", rego: 'CX81LM', online: true, unread: 2, lastMessage: {text: 'Second'}},
  ]);
});

it('omits a conversation without messages', async () => {
  await createDriverChat();

  expect((await server.adminApi.get('/conversations')).body.items).toEqual([]);
});

it('pages conversations, most recent first', async () => {
  await (await createDriverChat({name: 'Earlier'})).sendText('Hello');
  server.clock.advanceMinutes(1);
  await (await createDriverChat({name: 'Later'})).sendText('Hello');

  const first = await server.adminApi.get('/conversations').query({limit: 1});
  const second = await server.adminApi.get('/conversations').query({cursor: first.body.nextCursor});

  expect([...first.body.items, ...second.body.items]).toMatchObject([
    {name: 'Later'},
    {name: 'Earlier'},
  ]);
});

it.each(['nguyen', 'Ng', 'l'])('finds Linh Nguyễn by "%s"', async q => {
  await (await createDriverChat({name: 'Linh Nguyễn'})).sendText('Hello');
  await (await createDriverChat()).sendText('Hello');

  const response = await server.adminApi.get('/conversations').query({q});

  expect(response.body.items).toMatchObject([{name: 'Linh Nguyễn'}]);
});

it('pages the matches of a name, most recent first', async () => {
  for (const name of ['Linh Nguyễn', 'Grace Wu', 'Linh Tran']) {
    await (await createDriverChat({name})).sendText('Hello');
    server.clock.advanceMinutes(1);
  }
  const query = {q: 'linh', participantType: 'driver', limit: 1};

  const firstPage = (await server.adminApi.get('/conversations').query(query)).body;
  const secondPage = (
    await server.adminApi.get('/conversations').query({...query, cursor: firstPage.nextCursor})
  ).body;

  expect(firstPage.items).toMatchObject([{name: 'Linh Tran'}]);
  expect(secondPage).toMatchObject({items: [{name: 'Linh Nguyễn'}], nextCursor: null});
});

it('orders the matches of all participant types by recency', async () => {
  await (await createDriverChat({name: 'Linh Tran'})).sendText('Hello');
  server.clock.advanceMinutes(1);
  const {id} = await insertCustomer({name: 'Linh Nguyễn'});
  await sendAsAdmin(await openConversationAsAdmin('customer', id));

  const response = await server.adminApi.get('/conversations').query({q: 'linh'});

  expect(response.body.items).toMatchObject([{name: 'Linh Nguyễn'}, {name: 'Linh Tran'}]);
});

it('finds a conversation by a name that 3,000 customers have', async () => {
  await (await createDriverChat({name: 'Linh Nguyễn'})).sendText('Hello');
  await (await createDriverChat()).sendText('Hello');
  await server.database.execute(sql`
    insert into customers (name, phone) select 'Linh ' || n, '+61491570006' from generate_series(1, 3000) as n`);

  const response = await server.adminApi.get('/conversations').query({q: 'linh'});

  expect(response.body.items).toMatchObject([{name: 'Linh Nguyễn'}]);
});

it.each([
  ['adminApi', 'Sam', 1],
  ['dispatcherApi', 'Priya', 1],
  ['adminApi', 'Priya', 0],
] as const)(
  "matches only the other staff member's name (%s, %s)",
  async (api, q, expectedCount) => {
    await sendAsAdmin(await openConversationAsAdmin('staff', server.dispatcher.id));

    const response = await server[api].get('/conversations').query({q});

    expect(response.body.items).toHaveLength(expectedCount);
  },
);

it('gives two staff members one conversation, named after the other', async () => {
  const id = await openConversationAsAdmin('staff', server.dispatcher.id);

  const response = await server.dispatcherApi
    .post('/conversations')
    .send({participantType: 'staff', participantId: server.admin.id});

  expect(response.body).toMatchObject({id, name: 'Priya Nair'});
  expect((await server.adminApi.get(`/conversations/${id}`)).body.name).toBe('Sam Reid');
});

it('hides a staff conversation from other staff', async () => {
  const id = await openConversationAsAdmin('staff', (await insertStaffUser()).id);
  await sendAsAdmin(id);

  expect((await server.dispatcherApi.get('/conversations')).body.items).toEqual([]);
  expect((await server.dispatcherApi.get(`/conversations/${id}/messages`)).status).toBe(404);
});

it("does not find other staff members' conversation", async () => {
  const {id} = await insertStaffUser({name: 'Robin Hale'});
  await sendAsAdmin(await openConversationAsAdmin('staff', id));

  const response = await server.dispatcherApi.get('/conversations').query({q: 'robin'});

  expect(response.body.items).toEqual([]);
});

it('refuses a participantId of another type', async () => {
  const response = await server.adminApi
    .post('/conversations')
    .send({participantType: 'driver', participantId: (await insertCustomer()).id});

  expect(response.status).toBe(404);
});

it('pages messages, newest first', async () => {
  const {conversationId, sendText} = await createDriverChat();
  await sendText('First');
  await sendText('Second');
  const path = `/conversations/${conversationId}/messages`;

  const first = await server.adminApi.get(path).query({limit: 1});
  const second = await server.adminApi.get(path).query({cursor: first.body.nextCursor});

  expect([...first.body.items, ...second.body.items]).toMatchObject([
    {text: 'Second'},
    {text: 'First'},
  ]);
});

it('pages contacts by name, without the caller or removed drivers', async () => {
  await insertDriver({active: false});
  await insertCustomer();

  const first = await server.dispatcherApi.get('/conversations/contacts').query({limit: 1});
  const second = await server.dispatcherApi
    .get('/conversations/contacts')
    .query({cursor: first.body.nextCursor});

  expect([...first.body.items, ...second.body.items]).toMatchObject([
    {name: 'Linh Nguyen'},
    {name: 'Priya Nair'},
  ]);
});
