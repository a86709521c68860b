import { createNote, deleteNote, getNotes, updateNote } from '#src/services/notes.js';

/** Adds the routes under `/notes`. */
export function addNoteRoutes(router, dependencies) {
  router.get('/notes', async (req, res) => {
    res.json(await getNotes(dependencies, req.user, req.query));
  });

  router.post('/notes', async (req, res) => {
    const { isCreated, ...body } = await createNote(dependencies, req.user.id, req.body);
    res.status(isCreated ? 201 : 200).json(body);
  });

  router.put('/notes/:id', async (req, res) => {
    res.json(await updateNote(dependencies, req.user.id, req.params.id, req.body));
  });

  router.delete('/notes/:id', async (req, res) => {
    res.json(await deleteNote(dependencies, req.user.id, req.params.id));
  });
}
