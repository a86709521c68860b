import { exportCsv } from '#src/services/export.js';
import { getBalance, getBalanceBreakdown, getEvents, getStats } from '#src/services/ledger.js';

/** Adds the read-only views of the ledger: balance, events, statistics and the export. */
export function addLedgerRoutes(router, dependencies) {
  router.get('/balance', async (req, res) => {
    res.json(await getBalance(dependencies, req.user, req.query.as_of));
  });

  router.get('/balance/breakdown', async (req, res) => {
    res.json(await getBalanceBreakdown(dependencies, req.user, req.query.as_of));
  });

  router.get('/events', async (req, res) => {
    res.json(await getEvents(dependencies, req.user, req.query));
  });

  router.get('/stats', async (req, res) => {
    res.json(await getStats(dependencies, req.user));
  });

  router.get('/export.csv', async (req, res) => {
    const { fileName, csv } = await exportCsv(dependencies, req.user, req.locale);
    res.attachment(fileName).send(csv);
  });
}
