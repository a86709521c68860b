import { screen, waitFor } from '@testing-library/react-native';

import {
  holdRequests,
  listRequests,
  pickOption,
  setOnline,
  timeOutRequests,
  waitForIdleNetwork,
} from '../../../test';
import {
  listStoredEntries,
  listStoredNotes,
  openDay,
  pressControl,
  renderDayEditor,
  saveDay,
  waitForEditorToClose,
} from '../../../test/calendar';
import { navigationRef } from '../../navigation/navigationRef';

async function saveWithTimeout(user, route, options) {
  const restoreRequests = timeOutRequests(route, options);
  await pressControl(user, 'Save');
  await screen.findByText('Connection required');
  await waitForIdleNetwork();
  restoreRequests();
}

describe('refusals', () => {
  test('refuses one more hour when 40 are used', async () => {
    const entries = [17, 18, 19, 20, 21].map((day) => ({ date: `2027-05-${day}`, hours: 8 }));
    const { user } = await renderDayEditor('Monday 24 May', { entries });

    await pickOption(user, 'Length', 'Hours');
    await pressControl(user, 'Save');

    expect(await screen.findByText('Hourly leave cap reached')).toBeOnTheScreen();
    expect(screen.getByText('You have used 40 of 40 hours in that grant year.')).toBeOnTheScreen();
  });

  test('does not refuse moving the last half day of leave from PM to AM', async () => {
    const { account, user } = await renderDayEditor('Friday 14 May', {
      grants: [{ date: '2027-05-13', days: 0.5 }],
      entries: [
        { date: '2027-05-14', unit: 'am', type: 'special' },
        { date: '2027-05-14', unit: 'pm' },
      ],
    });
    await pressControl(user, 'Paid leave');
    await pressControl(user, 'PM · Paid leave');
    await pressControl(user, 'Special');

    await saveDay(user);

    expect(await listStoredEntries(account)).toEqual([
      '2027-05-14 paid am',
      '2027-05-14 special pm',
    ]);
  });

  test('keeps the typed note unsaved when the entry is refused', async () => {
    const { account, user } = await renderDayEditor('Wednesday 12 May');
    await pressControl(user, 'Paid leave');
    await user.paste(screen.getByLabelText('Note'), 'Dentist');

    await pressControl(user, 'Save');

    expect(await screen.findByText('Not enough leave remaining')).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Dentist');
    expect(await listStoredNotes(account)).toEqual([]);
  });
});

describe('network failures', () => {
  test('disables Save while it is pending', async () => {
    const { user } = await renderDayEditor('Friday 14 May');
    const releaseRequests = holdRequests('POST /entries');

    await pressControl(user, 'Save');

    await waitFor(() => expect(screen.getByLabelText('Save')).toBeDisabled());
    releaseRequests();
    await waitForEditorToClose();
  });

  test('keeps the next editor open when an abandoned save ends', async () => {
    const { user } = await renderDayEditor('Friday 14 May');
    const releaseRequests = holdRequests('POST /entries');
    await pressControl(user, 'Save');
    await pressControl(user, 'Close');
    await pressControl(user, 'Discard');
    await waitForEditorToClose();
    await openDay('Monday 17 May');

    releaseRequests();
    await screen.findByText('Paid leave added on 14 May');

    expect(navigationRef.getCurrentRoute().name).toBe('DayEditor');
  });

  test('disables Save and Delete when the phone goes offline', async () => {
    await renderDayEditor('Friday 14 May', { entries: [{ date: '2027-05-14' }] });
    await waitForIdleNetwork();

    setOnline(false);

    expect(screen.getByLabelText('Save')).toBeDisabled();
    expect(screen.getByLabelText('Delete entry')).toBeDisabled();
  });

  test.each([true, false])(
    'stores one entry after Retry (first reached the server: %s)',
    async (reachesServer) => {
      const { account, user } = await renderDayEditor('Friday 14 May');
      await saveWithTimeout(user, 'POST /entries', { reachesServer });

      await saveDay(user, 'Retry');

      expect(await listStoredEntries(account)).toEqual(['2027-05-14 paid full']);
    },
  );

  test('changes the entry that a timed-out save stored', async () => {
    const { account, user } = await renderDayEditor('Friday 14 May');
    await saveWithTimeout(user, 'POST /entries', { reachesServer: true });

    await pressControl(user, 'Special');
    await saveDay(user);

    expect(await listStoredEntries(account)).toEqual(['2027-05-14 special full']);
  });

  test('offers Delete in place of "Note only" for the entry that a timed-out save stored', async () => {
    const { user } = await renderDayEditor('Friday 14 May');

    await saveWithTimeout(user, 'POST /entries', { reachesServer: true });

    expect(await screen.findByLabelText('Delete entry')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Note only')).not.toBeOnTheScreen();
  });

  test('deletes an entry on Retry', async () => {
    const entries = [{ date: '2027-05-14' }];
    const { account, user } = await renderDayEditor('Friday 14 May', { entries });
    const restoreRequests = timeOutRequests('DELETE /entries/*');
    await pressControl(user, 'Delete entry');
    await pressControl(user, 'Delete');
    await screen.findByText('Connection required');
    restoreRequests();

    await saveDay(user, 'Retry');

    expect(await listStoredEntries(account)).toEqual([]);
  });

  test('retries only the note when the entry was saved', async () => {
    const { account, user } = await renderDayEditor('Friday 14 May');
    await pressControl(user, 'Paid leave');
    await user.paste(screen.getByLabelText('Note'), 'Dentist');
    await saveWithTimeout(user, 'POST /notes');
    expect(screen.getByText('The entry is saved, but the note is not yet.')).toBeOnTheScreen();

    await saveDay(user, 'Retry');

    expect(listRequests('POST /entries')).toHaveLength(1);
    expect(await listStoredEntries(account)).toEqual(['2027-05-14 paid full']);
    expect(await listStoredNotes(account)).toMatchObject([{ text: 'Dentist' }]);
  });
});

describe('an entry changed on another phone', () => {
  async function saveStaleEntry() {
    const app = await renderDayEditor('Friday 14 May', { entries: [{ date: '2027-05-14' }] });
    const [{ id, date }] = (await app.account.api.get('/entries')).entries;
    await app.account.api.put(`/entries/${id}`, { date, type: 'absence', unit: 'full' });
    await pressControl(app.user, 'Special');
    await app.user.paste(screen.getByLabelText('Note'), 'Dentist');
    await pressControl(app.user, 'Save');
    await screen.findByText(/changed on another phone/);
    return app;
  }

  test('is not overwritten', async () => {
    const { account } = await saveStaleEntry();

    expect(await listStoredEntries(account)).toEqual(['2027-05-14 absence full']);
  });

  test('loads without losing the typed note', async () => {
    const { user } = await saveStaleEntry();

    await pressControl(user, 'Load latest');

    expect(screen.getByRole('radio', { name: 'Absence' })).toBeChecked();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Dentist');
  });

  test('can be changed once it is loaded', async () => {
    const { account, user } = await saveStaleEntry();
    await pressControl(user, 'Load latest');

    await pressControl(user, 'Special');
    await saveDay(user);

    expect(await listStoredEntries(account)).toEqual(['2027-05-14 special full']);
  });
});
