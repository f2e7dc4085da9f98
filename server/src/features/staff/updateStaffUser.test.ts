import {expect, it} from 'vitest';
import {TEST_PASSWORD} from '../../../dev/testLogins.ts';
import {insertStaffUser} from '../../../test/factories.ts';
import {server, setUpTestServer} from '../../../test/testServer.ts';
import {openSocket} from '../../../test/testSocket.ts';
import {updateStaffUser} from './updateStaffUser.ts';

setUpTestServer();

function patchUser({id, updatedAt}: {id: string; updatedAt: Date}, changes: object) {
  return server.adminApi.patch(`/staff/${id}`).send({...changes, updatedAt});
}

it('applies a new role to an open session', async () => {
  await patchUser(server.dispatcher, {role: 'admin'});

  expect((await server.dispatcherApi.get('/staff')).status).toBe(200);
});

it('refuses a stale edit', async () => {
  await patchUser(server.dispatcher, {name: 'Samuel Reid'});

  expect((await patchUser(server.dispatcher, {role: 'admin'})).status).toBe(409);
});

it("refuses another account's email", async () => {
  const response = await patchUser(server.dispatcher, {email: server.admin.email});

  expect(response.body.errors).toMatchObject([{field: 'email', code: 'email_in_use'}]);
});

it('ends the session of a disabled account', async () => {
  await patchUser(server.dispatcher, {active: false});

  expect((await server.dispatcherApi.get('/auth/me')).status).toBe(401);
});

it('closes the socket of a disabled account', async () => {
  const socket = await openSocket(server.dispatcher.token);

  await patchUser(server.dispatcher, {active: false});

  expect(await socket.waitForCloseCode()).toBe(4401);
});

it('lets an enabled account sign in again', async () => {
  const user = await insertStaffUser({active: false});

  await patchUser(user, {active: true});

  const response = await server.anonymousApi
    .post('/auth/login')
    .send({email: user.email, password: TEST_PASSWORD});
  expect(response.status).toBe(200);
});

it('does not restore the old session of an enabled account', async () => {
  const {body: disabledUser} = await patchUser(server.dispatcher, {active: false});

  await patchUser(disabledUser, {active: true}).expect(200);

  expect((await server.dispatcherApi.get('/auth/me')).status).toBe(401);
});

it.each([{active: false}, {role: 'dispatcher'}])(
  'refuses %j for the last active administrator',
  async changes => {
    await insertStaffUser({role: 'admin', active: false});

    const response = await patchUser(server.admin, changes);

    expect(response.body).toMatchObject({status: 422, code: 'last_administrator'});
    expect((await server.adminApi.get('/auth/me')).body.role).toBe('admin');
  },
);

it('keeps one administrator when all are demoted concurrently', async () => {
  const otherAdmins = await Promise.all([1, 2, 3, 4].map(() => insertStaffUser({role: 'admin'})));

  const results = await Promise.allSettled(
    [server.admin, ...otherAdmins].map(({id, updatedAt}) =>
      updateStaffUser(server.database, id, {role: 'dispatcher', updatedAt}),
    ),
  );

  expect(results.filter(result => result.status === 'rejected')).toMatchObject([
    {reason: {code: 'last_administrator'}},
  ]);
});
