import {readdir, rm} from 'node:fs/promises';
import {expect, it} from 'vitest';
import {
  createDriverChat,
  openConversationAsAdmin,
  sendAsAdmin,
} from '../../../test/chatFactories.ts';
import {insertStaffUser} from '../../../test/factories.ts';
import {server, setUpTestServer} from '../../../test/testServer.ts';
import {deleteUnsentAttachments} from './deleteUnsentAttachments.ts';
import {MAX_ATTACHMENT_BYTES} from './receiveUpload.ts';
import {attachments} from './tables.ts';

const PDF_CONTENT = Buffer.from('%PDF-1.7\n%%EOF');

setUpTestServer();

function uploadFile(content = PDF_CONTENT, filename = 'Run sheet.pdf') {
  return server.adminApi.post('/attachments').attach('file', content, filename);
}

async function sendFile(conversationId: string) {
  const attachmentId: string = (await uploadFile()).body.id;
  await sendAsAdmin(conversationId, {attachmentId});
  return attachmentId;
}

function listStoredFiles() {
  return readdir(server.dependencies.attachmentsDirectory);
}

it('lets the recipient download a file from its attachmentUrl', async () => {
  const {api, conversationId} = await createDriverChat();
  await sendFile(conversationId);
  const [message] = (await api.get('/driver-api/messages')).body.items;

  const response = await api.get(message.attachmentUrl);

  expect(response.body).toEqual(PDF_CONTENT);
});

it('hides a file from another driver', async () => {
  const id = await sendFile((await createDriverChat()).conversationId);
  const {api} = await createDriverChat();

  expect((await api.get(`/attachments/${id}`)).status).toBe(404);
});

it("hides a staff conversation's file from other staff", async () => {
  const id = await sendFile(await openConversationAsAdmin('staff', (await insertStaffUser()).id));

  expect((await server.dispatcherApi.get(`/attachments/${id}`)).status).toBe(404);
});

it("refuses to send someone else's upload", async () => {
  const {api} = await createDriverChat();
  const attachmentId = (await uploadFile()).body.id;

  const response = await api
    .post('/driver-api/messages')
    .send({clientId: 'client-1', attachmentId});

  expect(response.body.code).toBe('unknown_attachment');
});

it('keeps a file name that is not ASCII', async () => {
  expect((await uploadFile(PDF_CONTENT, 'Nguyễn 王芳.pdf')).body.name).toBe('Nguyễn 王芳.pdf');
});

it('accepts a file of exactly 20 MB', async () => {
  expect((await uploadFile(Buffer.alloc(MAX_ATTACHMENT_BYTES))).status).toBe(201);
});

it.each([1, 1024 * 1024])(
  'refuses a file %i bytes over 20 MB and keeps nothing',
  async excessByteCount => {
    const response = await uploadFile(Buffer.alloc(MAX_ATTACHMENT_BYTES + excessByteCount));

    expect(response.body).toMatchObject({status: 413, code: 'attachment_too_large'});
    expect(await listStoredFiles()).toEqual([]);
  },
);

it.each([
  ['page.html', '<!doctype html><p>Hello</p>'],
  ['image.svg', '<?xml version="1.0"?><svg xmlns="http://www.w3.org/2000/svg"/>'],
])('serves %s as an opaque download', async (filename, text) => {
  const {id} = (await uploadFile(Buffer.from(text), filename)).body;

  const response = await server.adminApi.get(`/attachments/${id}`);

  expect(response.type).toBe('application/octet-stream');
  expect(response.get('content-disposition')).toMatch(/^attachment/);
});

it('stores a repeated upload once', async () => {
  const id = crypto.randomUUID();
  await uploadFile().field('id', id);

  const response = await uploadFile().field('id', id);

  expect(response.body.id).toBe(id);
  expect(await listStoredFiles()).toHaveLength(1);
});

it('refuses a request without a file', async () => {
  expect((await server.adminApi.post('/attachments').send({})).body.code).toBe('required');
});

it('deletes only unsent uploads after 7 days', async () => {
  const id = await sendFile((await createDriverChat()).conversationId);
  await uploadFile();
  server.clock.advanceMinutes(7 * 24 * 60 + 1);

  await deleteUnsentAttachments(server.dependencies);

  expect(await server.database.select().from(attachments)).toMatchObject([{id}]);
  expect(await listStoredFiles()).toHaveLength(1);
});

it('answers 404 for an attachment whose file is missing', async () => {
  const {id} = (await uploadFile()).body;
  await rm(server.dependencies.attachmentsDirectory, {recursive: true});

  const response = await server.adminApi.get(`/attachments/${id}`);

  expect(response.body).toMatchObject({status: 404, code: 'not_found'});
});
