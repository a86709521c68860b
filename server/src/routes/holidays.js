import { getHolidays } from '#src/services/holidays.js';

/** Adds `/holidays`. */
export function addHolidayRoutes(router) {
  router.get('/holidays', (req, res) => {
    const body = getHolidays(req.query);
    res.set('Cache-Control', 'public, max-age=86400').json(body);
  });
}
