import { createGrant, deleteGrant, getGrants, updateGrant } from '#src/services/grants.js';

/** Adds the routes under `/grants`. */
export function addGrantRoutes(router, dependencies) {
  router.get('/grants', async (req, res) => {
    res.json(await getGrants(dependencies, req.user));
  });

  router.post('/grants', async (req, res) => {
    const { isCreated, ...body } = await createGrant(dependencies, req.user.id, req.body);
    res.status(isCreated ? 201 : 200).json(body);
  });

  router.put('/grants/:id', async (req, res) => {
    res.json(await updateGrant(dependencies, req.user.id, req.params.id, req.body));
  });

  router.delete('/grants/:id', async (req, res) => {
    res.json(await deleteGrant(dependencies, req.user.id, req.params.id));
  });
}
