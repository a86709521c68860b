import { createTable, omitUserId, sortRows } from './table.js';

const isDue = (instant, now) => instant !== null && instant <= now;

function getDeliveryKey(userId, { token, due_date, reminder_key }) {
  return { user_id: userId, token, due_date, reminder_key };
}

/** Creates the in-memory counterpart of the device repository. */
export function createDeviceRepository(tables) {
  const devices = createTable(tables, 'device_tokens');
  const sessions = createTable(tables, 'sessions');
  return {
    listDevices: async (userId) =>
      sortRows(devices.listRows({ user_id: userId }), 'token').map(omitUserId),
    async upsertDevice(userId, device) {
      if (!sessions.findRow({ user_id: userId, id: device.session_id })) return;
      const key = { token: device.token };
      const id = devices.findRow(key)?.id ?? device.id;
      devices.upsertRow(key, { ...device, id, user_id: userId, refusal_count: 0 });
    },
    async incrementRefusalCount(token) {
      const device = devices.findRow({ token });
      if (!device) return 0;
      devices.updateRows({ token }, { refusal_count: device.refusal_count + 1 });
      return device.refusal_count + 1;
    },
    resetRefusalCount: async (token) => devices.updateRows({ token }, { refusal_count: 0 }),
    deleteDevice: async (token) => devices.deleteRows({ token }),
  };
}

/** Creates the in-memory counterpart of the reminder repository. */
export function createReminderRepository(tables) {
  const users = createTable(tables, 'users');
  const checks = createTable(tables, 'reminder_checks');
  const deliveries = createTable(tables, 'reminder_deliveries');

  function listDueUserIds(now) {
    const dueRows = [
      ...checks.listRows((row) => isDue(row.check_at, now)),
      ...deliveries.listRows((row) => isDue(row.next_attempt_at, now)),
    ];
    return [...new Set(dueRows.map((row) => row.user_id))];
  }

  function hasLaterDelivery({ due_date: dueDate, ...otherColumns }) {
    return deliveries.listRows(otherColumns).some((row) => row.due_date > dueDate);
  }

  return {
    async setNextCheck(userId, checkAt) {
      checks.upsertRow({ user_id: userId }, { check_at: checkAt });
    },
    async advanceNextCheck(userId, checkAt) {
      const isLater = (row) => row.check_at !== null && row.check_at > checkAt;
      checks.updateRows((row) => row.user_id === userId && isLater(row), { check_at: checkAt });
    },
    listDueUserIds: async (now) => listDueUserIds(now),
    lockDueUser: async (userId, now) =>
      listDueUserIds(now).includes(userId) ? users.findRow({ id: userId }) : undefined,
    async claimDeliveries(userId, candidates, { now, leaseExpiresAt }) {
      return candidates.flatMap((candidate) => {
        const key = getDeliveryKey(userId, candidate);
        if (hasLaterDelivery(key)) return [];
        const storedRow = deliveries.findRow(key);
        if (storedRow && !isDue(storedRow.next_attempt_at, now)) return [];
        const attempt_count = (storedRow?.attempt_count ?? 0) + 1;
        deliveries.upsertRow(key, { attempt_count, next_attempt_at: leaseExpiresAt });
        return [{ ...omitUserId(key), attempt_count }];
      });
    },
    async setNextAttempt(userId, delivery, attemptAt) {
      deliveries.updateRows(getDeliveryKey(userId, delivery), { next_attempt_at: attemptAt });
    },
    async copyDeliveries(userId, { fromToken, toToken }) {
      const copies = deliveries
        .listRows({ user_id: userId, token: fromToken })
        .map((row) => ({ ...row, token: toToken }));
      deliveries.insertRows(
        copies.filter((copy) => !deliveries.findRow(getDeliveryKey(userId, copy))),
      );
    },
    async deleteDueDeliveries(userId, now) {
      deliveries.deleteRows((row) => row.user_id === userId && isDue(row.next_attempt_at, now));
    },
    deleteDeliveriesBefore: async (date) => deliveries.deleteRows((row) => row.due_date < date),
  };
}
