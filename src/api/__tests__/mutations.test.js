import { waitFor } from '@testing-library/react-native';

import {
  createAccount,
  holdRequests,
  renderAppHook,
  setOnline,
  timeOutRequests,
  waitForIdleNetwork,
} from '../../../test';
import { useBalance } from '../balance';
import { useCreateEntry, useDeleteEntry, useEntries, useUpdateEntry } from '../entries';
import { useIsRecalculating } from '../mutations';

const ENTRY = {
  id: '7b0c7f0e-5a54-4c56-9a55-0d6f1f0a0001',
  date: '2027-05-20',
  type: 'paid',
  unit: 'full',
};

function useLedger() {
  return {
    remainingDays: useBalance().data?.remaining_days,
    entries: useEntries(2027).data,
    nextYearEntries: useEntries(2028).data,
    isRecalculating: useIsRecalculating(),
    createEntry: useCreateEntry().mutateAsync,
    updateEntry: useUpdateEntry().mutateAsync,
    deleteEntry: useDeleteEntry().mutateAsync,
  };
}

async function renderLedger(entries = []) {
  const account = await createAccount({ entries });
  const { result } = await renderAppHook(useLedger, { account });
  await waitFor(() =>
    expect(result.current).toMatchObject({ entries, nextYearEntries: [], isRecalculating: false }),
  );
  return { result, account };
}

describe('without waiting for a refetch', () => {
  test('a created entry and its balance are cached', async () => {
    const { result } = await renderLedger();
    holdRequests('GET *');

    await result.current.createEntry(ENTRY);

    await waitFor(() =>
      expect(result.current).toMatchObject({ remainingDays: 9, entries: [ENTRY] }),
    );
  });

  test('an AM half is cached before the PM half of its date', async () => {
    const { result } = await renderLedger([{ date: ENTRY.date, unit: 'pm' }]);
    holdRequests('GET *');

    await result.current.createEntry({ ...ENTRY, unit: 'am' });

    await waitFor(() =>
      expect(result.current.entries).toMatchObject([{ unit: 'am' }, { unit: 'pm' }]),
    );
  });

  test('an entry moves to the cache of its new year', async () => {
    const { result } = await renderLedger([ENTRY]);
    holdRequests('GET *');

    await result.current.updateEntry({ ...result.current.entries[0], date: '2028-01-20' });

    await waitFor(() =>
      expect(result.current).toMatchObject({ entries: [], nextYearEntries: [{ id: ENTRY.id }] }),
    );
  });

  test('a deleted entry leaves the cache', async () => {
    const { result } = await renderLedger([ENTRY]);
    holdRequests('GET *');

    await result.current.deleteEntry(ENTRY.id);

    await waitFor(() => expect(result.current).toMatchObject({ remainingDays: 10, entries: [] }));
  });
});

test('the balance is recalculating while a write is pending', async () => {
  const { result } = await renderLedger();
  holdRequests('POST /entries');

  result.current.createEntry(ENTRY);

  await waitFor(() => expect(result.current.isRecalculating).toBe(true));
});

test('a write that fails offline is not sent on reconnection', async () => {
  const { result, account } = await renderLedger();
  setOnline(false);
  await expect(result.current.createEntry(ENTRY)).rejects.toThrow('Connection required');

  setOnline(true);
  await waitForIdleNetwork();

  expect(await account.api.get('/entries')).toEqual({ entries: [] });
});

test('a write that was stored although it timed out reaches the cache', async () => {
  const { result } = await renderLedger();
  timeOutRequests('POST /entries', { reachesServer: true });

  await expect(result.current.createEntry(ENTRY)).rejects.toThrow('Connection required');

  await waitFor(() => expect(result.current).toMatchObject({ remainingDays: 9, entries: [ENTRY] }));
});

test("a stale update is refused, and the other phone's change is fetched", async () => {
  const { result, account } = await renderLedger([ENTRY]);
  await account.api.put(`/entries/${ENTRY.id}`, { ...ENTRY, unit: 'pm' });

  const update = result.current.updateEntry({ ...result.current.entries[0], unit: 'am' });

  await expect(update).rejects.toMatchObject({ code: 'stale_record' });
  await waitFor(() => expect(result.current.entries).toMatchObject([{ unit: 'pm' }]));
});

test("a refusal carries the server's code, status and message", async () => {
  const { result } = await renderLedger();

  await expect(result.current.createEntry({ ...ENTRY, date: '2027-05-12' })).rejects.toMatchObject({
    code: 'insufficient_balance',
    status: 422,
    message: 'Not enough leave remaining',
  });
});
