import { persistQueryClientRestore, persistQueryClientSave } from '@tanstack/react-query-persist-client';

import { createFakeStorage } from '../../../../dev/standIns/fakes/fakeStorage';
import { ApiError } from '../../api/ApiError';
import { createQueryClient } from '../queryClient';
import { createQueryPersister } from '../queryPersister';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-03-08T00:00:00Z') }));

async function openCache(storage, { userId = 'user-a', role = 'worker', isSessionActive = () => true } = {}) {
  const queryClient = createQueryClient({ role });
  const persister = createQueryPersister({ storage, userId, role, isSessionActive });
  await persistQueryClientRestore({ queryClient, persister });

  return {
    getData: (name) => queryClient.getQueryData([name]),
    async runQuery(name, queryFn, meta = { persist: true }) {
      await queryClient.prefetchQuery({ queryKey: [name], queryFn, meta, staleTime: 0, retry: false });
      await persistQueryClientSave({ queryClient, persister });
    },
  };
}

async function createCacheWithShifts() {
  const storage = createFakeStorage();
  const cache = await openCache(storage);
  await cache.runQuery('shifts', () => ['shift-1']);
  return { storage, cache };
}

async function getRestoredData(storage, name, options) {
  const cache = await openCache(storage, options);
  return cache.getData(name);
}

test('restores a query 14 days later', async () => {
  const { storage } = await createCacheWithShifts();

  jest.setSystemTime(new Date('2027-03-22T00:00:00Z'));

  expect(await getRestoredData(storage, 'shifts')).toEqual(['shift-1']);
});

test('drops a query that is 16 days old', async () => {
  const { storage, cache } = await createCacheWithShifts();
  jest.setSystemTime(new Date('2027-03-24T00:00:00Z'));

  await cache.runQuery('alerts', () => []);

  expect(await getRestoredData(storage, 'shifts')).toBeUndefined();
});

test('restores nothing for another user', async () => {
  const { storage } = await createCacheWithShifts();

  expect(await getRestoredData(storage, 'shifts', { userId: 'user-b' })).toBeUndefined();
});

test('erases the queries of a previous role', async () => {
  const { storage } = await createCacheWithShifts();

  await openCache(storage, { role: 'coordinator' });

  expect(await storage.getAllKeys()).toEqual([]);
});

test('leaves out a query without meta.persist', async () => {
  const { storage, cache } = await createCacheWithShifts();

  await cache.runQuery('incidents', () => ['incident-1'], {});

  expect(await getRestoredData(storage, 'incidents')).toBeUndefined();
});

test('keeps the data of a query whose refetch failed offline', async () => {
  const { storage, cache } = await createCacheWithShifts();

  await cache.runQuery('shifts', () => Promise.reject(new ApiError({ kind: 'network' })));

  expect(await getRestoredData(storage, 'shifts')).toEqual(['shift-1']);
});

test('drops the data of a query that the API answers with 404', async () => {
  const { storage, cache } = await createCacheWithShifts();

  await cache.runQuery('shifts', () => Promise.reject(new ApiError({ kind: 'refusal', status: 404 })));

  expect(await getRestoredData(storage, 'shifts')).toBeUndefined();
});

test('does not bring back denied data when the next refetch fails offline', async () => {
  const { cache } = await createCacheWithShifts();
  await cache.runQuery('shifts', () => Promise.reject(new ApiError({ kind: 'refusal', status: 404 })));

  await cache.runQuery('shifts', () => Promise.reject(new ApiError({ kind: 'network' })));

  expect(cache.getData('shifts')).toBeUndefined();
});

test('leaves out a query that Android could not read back', async () => {
  const { storage, cache } = await createCacheWithShifts();

  await cache.runQuery('caseNotes', () => 'x'.repeat(2_000_000));

  expect(await storage.getAllKeys()).toEqual(['queries/user-a/worker/["shifts"]']);
});

test('writes only the query that changed', async () => {
  const { storage, cache } = await createCacheWithShifts();
  const setItem = jest.spyOn(storage, 'setItem');

  await cache.runQuery('alerts', () => []);

  expect(setItem.mock.calls.map(([key]) => key)).toEqual(['queries/user-a/worker/["alerts"]']);
});

test('writes nothing for a response that arrives after sign-out', async () => {
  const storage = createFakeStorage();
  const cache = await openCache(storage, { isSessionActive: () => false });

  await cache.runQuery('shifts', () => ['shift-1']);

  expect(await storage.getAllKeys()).toEqual([]);
});
