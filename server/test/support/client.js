import { randomUUID } from 'node:crypto';
import request from 'supertest';
import { PASSWORD } from './fixtures.js';

/** Creates a supertest client for a base URL, which sends `token` if one is given. */
export function createClient(url, token) {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  const createMethod = (method) => (path, body) =>
    request(url)[method](path).set(headers).send(body);
  return {
    get: createMethod('get'),
    post: createMethod('post'),
    put: createMethod('put'),
    delete: createMethod('delete'),
  };
}

/** Signs up a new user, saves `ruleSets` if given, and returns a client with `token` and `user`. */
export async function signUpUser(url, { ruleSets, locale = 'en', ...account } = {}) {
  const { body } = await createClient(url)
    .post('/auth/signup', { email: `${randomUUID()}@example.com`, password: PASSWORD, ...account })
    .set('Accept-Language', locale)
    .expect(201);
  const client = createClient(url, body.token);
  if (ruleSets) await client.put('/rules', { rule_sets: ruleSets }).expect(200);
  return { ...client, ...body };
}
