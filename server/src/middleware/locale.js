import { LOCALES } from '#src/i18n.js';

/** Sets `req.locale` from `Accept-Language`. */
export function resolveLocale(req, _res, next) {
  req.locale = req.acceptsLanguages(...LOCALES) || LOCALES[0];
  next();
}
