import { describe, it } from 'vitest';
import { startTestApi } from '#test/support/api.js';

const api = await startTestApi();

describe('GET /health', () => {
  it('answers 200 while the database does', async () => {
    await api.anonymous.get('/health').expect(200, { status: 'ok' });
  });

  it('ignores a cache-busting parameter', async () => {
    await api.anonymous.get('/health?_=1780282800000').expect(200);
  });
});
