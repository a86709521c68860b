import { getTranslator } from '#src/i18n.js';
import {
  createEntries,
  createEntry,
  deleteEntries,
  getEntries,
  updateEntry,
} from '#src/services/entries.js';

/** Sends the result of a save. `savedRecords` is `{ entry }` or `{ entries }`. */
function sendSaveResult(req, res, result, savedRecords) {
  const t = getTranslator(req.locale);
  res.status(result.isCreated ? 201 : 200).json({
    ...savedRecords,
    balance: result.balance,
    warnings: result.warningCodes.map((code) => ({ code, message: t(`warnings.${code}`) })),
    later_grant_year: result.laterGrantYear,
  });
}

/** Adds the routes under `/entries`. */
export function addEntryRoutes(router, dependencies) {
  router.get('/entries', async (req, res) => {
    res.json(await getEntries(dependencies, req.user, req.query));
  });

  router.post('/entries', async (req, res) => {
    const result = await createEntry(dependencies, req.user.id, req.body);
    sendSaveResult(req, res, result, { entry: result.entries[0] });
  });

  router.post('/entries/batch', async (req, res) => {
    const result = await createEntries(dependencies, req.user.id, req.body.entries);
    sendSaveResult(req, res, result, { entries: result.entries });
  });

  router.post('/entries/batch/delete', async (req, res) => {
    res.json(await deleteEntries(dependencies, req.user.id, req.body.ids));
  });

  router.put('/entries/:id', async (req, res) => {
    const result = await updateEntry(dependencies, req.user.id, req.params.id, req.body);
    sendSaveResult(req, res, result, { entry: result.entries[0] });
  });

  router.delete('/entries/:id', async (req, res) => {
    res.json(await deleteEntries(dependencies, req.user.id, [req.params.id]));
  });
}
