import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import {
  answerRequests,
  createAccount,
  holdRequests,
  listRequests,
  openScreen,
  renderApp,
  setOnline,
  timeOutRequests,
  waitForIdleNetwork,
} from '../../../../test';
import { endTrial, pressButton } from '../../settings/__tests__/renderSettings';

async function renderPremium(options = {}) {
  const app = await renderApp({ ...options, account: options.account ?? (await createAccount()) });
  await openScreen('Premium');
  await screen.findByText('Google Calendar sync');
  await waitForIdleNetwork();
  return app;
}

describe('the status', () => {
  test('of a trial has its last day', async () => {
    await renderPremium();

    expect(screen.getByText('Free until 10 Aug 2027')).toBeOnTheScreen();
    expect(screen.getByText('90 days left')).toBeOnTheScreen();
  });

  test('of an ended trial has its last day', async () => {
    const account = await createAccount();
    await endTrial();

    await renderPremium({ account });

    expect(screen.getByText('Your trial ended on 10 Aug 2027')).toBeOnTheScreen();
  });

  test('of an ended subscription has its last paid day', async () => {
    const account = await createAccount();
    const user = {
      ...account.user,
      premium_status: 'ended',
      trial_ends_at: '2026-01-31',
      premium_until: '2027-04-30',
    };
    answerRequests('GET /account', { user });

    await renderPremium({ account });

    expect(screen.getByText('Your subscription ended on 30 Apr 2027')).toBeOnTheScreen();
  });
});

describe('Purchase', () => {
  test('activates Premium', async () => {
    const { user } = await renderPremium();

    await pressButton(user, 'Purchase');

    expect(await screen.findByText('Purchase complete')).toBeOnTheScreen();
    expect(screen.getByText('Paid until 13 May 2028')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Purchase' })).not.toBeOnTheScreen();
  });

  test('cannot be pressed again while the receipt is being checked', async () => {
    const { user } = await renderPremium();
    holdRequests('POST /billing/receipts');

    await pressButton(user, 'Purchase');

    expect(await screen.findByRole('button', { name: 'Purchase', busy: true })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Restore' })).toBeDisabled();
  });

  test.each([
    ['pending', 'Purchase pending'],
    ['cancelled', 'Purchase cancelled'],
    ['failed', "The store couldn't complete this"],
  ])('reports the outcome %s and sends no receipt', async (purchaseOutcome, expectedMessage) => {
    const { user } = await renderPremium({ billing: { purchaseOutcome } });

    await pressButton(user, 'Purchase');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(listRequests('POST /billing/receipts')).toEqual([]);
  });

  test('is disabled when the store is unavailable', async () => {
    await renderPremium({ billing: { isAvailable: false } });

    expect(screen.getByText('The store is unavailable')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Purchase' })).toBeDisabled();
  });

  test('is disabled when the server could not check the receipt', async () => {
    answerRequests('GET /capabilities', { push_platforms: [], billing_platforms: [] });

    await renderPremium();

    expect(screen.getByRole('button', { name: 'Purchase' })).toBeDisabled();
  });

  test('is disabled offline', async () => {
    await renderPremium();

    setOnline(false);

    expect(screen.getByRole('button', { name: 'Purchase' })).toBeDisabled();
  });
});

describe('a receipt that could not be sent', () => {
  async function purchaseWithTimeout() {
    const app = await renderPremium();
    const restoreRequests = timeOutRequests('POST /billing/receipts');
    await pressButton(app.user, 'Purchase');
    await screen.findByText("Your purchase isn't confirmed yet");
    restoreRequests();
    return app;
  }

  test('is sent again without a second payment', async () => {
    const { user } = await purchaseWithTimeout();
    expect(screen.queryByRole('button', { name: 'Purchase' })).not.toBeOnTheScreen();

    await pressButton(user, 'Finish purchase');

    await screen.findByText('Premium is active');
    const [firstRequest, secondRequest] = listRequests('POST /billing/receipts');
    expect(secondRequest.body).toEqual(firstRequest.body);
  });

  test('survives a restart', async () => {
    const { phone } = await purchaseWithTimeout();
    const { user } = await renderPremium({ phone });

    await pressButton(user, 'Finish purchase');

    expect(await screen.findByText('Premium is active')).toBeOnTheScreen();
  });

  test('needs no second attempt if only the response was lost', async () => {
    const { user } = await renderPremium();
    timeOutRequests('POST /billing/receipts', { reachesServer: true });

    await pressButton(user, 'Purchase');

    expect(await screen.findByText('Purchase complete')).toBeOnTheScreen();
  });
});

describe('Restore', () => {
  test('activates an earlier purchase', async () => {
    const { user } = await renderPremium({ billing: { ownedReceipt: 'dev-receipt-1' } });

    await pressButton(user, 'Restore');

    expect(await screen.findByText('Purchase restored')).toBeOnTheScreen();
    expect(screen.getByText('Premium is active')).toBeOnTheScreen();
  });

  test('says when there is nothing to restore', async () => {
    const { user } = await renderPremium();

    await pressButton(user, 'Restore');

    expect(await screen.findByText('Nothing to restore')).toBeOnTheScreen();
  });

  test('says when another account owns the purchase', async () => {
    const owner = await createAccount();
    await owner.api.post('/billing/receipts', { platform: Platform.OS, receipt: 'dev-receipt-2' });
    const { user } = await renderPremium({ billing: { ownedReceipt: 'dev-receipt-2' } });

    await pressButton(user, 'Restore');

    expect(
      await screen.findByText('This purchase belongs to another Nokori account.'),
    ).toBeOnTheScreen();
  });

  test('offers Purchase again after a refused receipt', async () => {
    const { user } = await renderPremium({ billing: { ownedReceipt: 'unknown-receipt' } });

    await pressButton(user, 'Restore');

    await screen.findByText('The store could not confirm this purchase.');
    expect(screen.getByRole('button', { name: 'Purchase' })).toBeEnabled();
  });
});
