import { expect, it, vi } from 'vitest';
import { createPushGateway } from '#src/adapters/push/pushGateway.js';

const createSender = () => ({ sendNotification: vi.fn(async () => ({ outcome: 'sent' })) });

it("a notification goes to its platform's sender only", async () => {
  const senders = { ios: createSender(), android: createSender() };

  await createPushGateway(senders).sendNotification({ platform: 'android', token: 'abc' });

  expect(senders.android.sendNotification).toHaveBeenCalledExactlyOnceWith({ token: 'abc' });
  expect(senders.ios.sendNotification).not.toHaveBeenCalled();
});

it('a platform without credentials says nothing about the token', async () => {
  const gateway = createPushGateway({ ios: createSender() });

  expect(await gateway.sendNotification({ platform: 'android', token: 'abc' })).toEqual({
    outcome: 'retry',
    reason: 'PlatformNotConfigured',
  });
});
