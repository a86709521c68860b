import { deleteAccount, getAccount, updateAccount } from '#src/services/account.js';
import { listTimeZones } from '#src/services/timeZones.js';

/** Adds `/account` and `/time-zones`. */
export function addAccountRoutes(router, dependencies) {
  router.get('/account', (req, res) => {
    res.json(getAccount(dependencies, req.user));
  });

  router.put('/account', async (req, res) => {
    res.json(await updateAccount(dependencies, req.user.id, req.body));
  });

  router.delete('/account', async (req, res) => {
    await deleteAccount(dependencies, req.user);
    res.status(204).end();
  });

  router.get('/time-zones', (req, res) => {
    res.json(listTimeZones(dependencies, req.locale));
  });
}
