import { submitReceipt } from '#src/services/billing.js';

/** Adds `/billing/receipts`. */
export function addBillingRoutes(router, dependencies) {
  router.post('/billing/receipts', async (req, res) => {
    res.json(await submitReceipt(dependencies, req.user.id, req.body));
  });
}
