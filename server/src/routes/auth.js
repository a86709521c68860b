import { contentSecurityPolicy } from 'helmet';
import { getTranslator } from '#src/i18n.js';
import { createAddressLimiter } from '#src/middleware/addressLimiter.js';
import { signIn, signOut, signUp } from '#src/services/auth.js';
import { confirmPasswordReset, requestPasswordReset } from '#src/services/passwordReset.js';
import { renderResetPage, RESET_PAGE_SCRIPT_SOURCE } from '#src/views/resetPage.js';

const allowResetPageScript = contentSecurityPolicy({
  directives: { scriptSrc: [RESET_PAGE_SCRIPT_SOURCE] },
});

/** Adds the routes under `/auth`. */
export function addAuthRoutes(router, dependencies) {
  const limitByAddress = createAddressLimiter(dependencies);

  router.post('/auth/signup', limitByAddress, async (req, res) => {
    res.status(201).json(await signUp(dependencies, req.body, req.locale));
  });

  router.post('/auth/signin', limitByAddress, async (req, res) => {
    res.json(await signIn(dependencies, req.body));
  });

  router.post('/auth/signout', async (req, res) => {
    await signOut(dependencies, req.user.id, req.sessionId);
    res.status(204).end();
  });

  router.post('/auth/reset', limitByAddress, async (req, res) => {
    await requestPasswordReset(dependencies, req.body);
    res.status(202).end();
  });

  router.get('/auth/reset/link', allowResetPageScript, (req, res) => {
    res.send(renderResetPage({ t: getTranslator(req.locale), locale: req.locale }));
  });

  router.post('/auth/reset/confirm', limitByAddress, async (req, res) => {
    await confirmPasswordReset(dependencies, req.body);
    res.status(204).end();
  });
}
