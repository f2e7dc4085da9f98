import {QueryClient} from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import {buildStaffUser} from '../../../dev/fake-api/responses/company';
import {createMemoryStorage} from '../../../dev/fakes/createMemoryStorage';
import {endSession, startSession} from '../session/sessionStore';
import {createPersistOptions, MAX_CACHE_CHARACTER_COUNT} from './queryPersistence';

const user = buildStaffUser();
let queryClient: QueryClient;

beforeEach(() => {
  startSession({token: 'token', user});
  queryClient = new QueryClient();
  queryClient.setQueryDefaults(['persisted'], {meta: {isPersisted: true}});
});

async function saveAndRestore(restoringStaffId = user.id) {
  const storage = createMemoryStorage();
  const restoredClient = new QueryClient();
  await persistQueryClientSave({queryClient, ...createPersistOptions(storage, user.id)});
  await persistQueryClientRestore({
    queryClient: restoredClient,
    ...createPersistOptions(storage, restoringStaffId),
  });
  return restoredClient.getQueriesData({});
}

it('stores only queries marked as persisted', async () => {
  queryClient.setQueryData(['persisted'], 'kept');
  queryClient.setQueryData(['other'], 'dropped');

  expect(await saveAndRestore()).toEqual([[['persisted'], 'kept']]);
});

it('keeps one staff member’s cache from another', async () => {
  queryClient.setQueryData(['persisted'], 'private');

  expect(await saveAndRestore('another-staff-id')).toEqual([]);
});

it('writes nothing after sign-out', async () => {
  queryClient.setQueryData(['persisted'], 'private');

  endSession();

  expect(await saveAndRestore()).toEqual([]);
});

it('drops the oldest query when the cache is full', async () => {
  const largeText = 'x'.repeat(MAX_CACHE_CHARACTER_COUNT * 0.6);
  queryClient.setQueryData(['persisted', 'older'], largeText, {updatedAt: 1});
  queryClient.setQueryData(['persisted', 'newer'], largeText, {updatedAt: 2});

  expect((await saveAndRestore()).map(([queryKey]) => queryKey)).toEqual([['persisted', 'newer']]);
});

it('stores the first two pages of a paged list', async () => {
  queryClient.setQueryData(['persisted'], {pages: ['a', 'b', 'c'], pageParams: [0, 1, 2]});

  expect(await saveAndRestore()).toEqual([
    [['persisted'], {pages: ['a', 'b'], pageParams: [0, 1]}],
  ]);
});
