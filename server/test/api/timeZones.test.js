import { beforeEach, describe, expect, it } from 'vitest';
import { parseTimeZone } from '#src/services/account.js';
import { startTestApi } from '#test/support/api.js';

const api = await startTestApi();
let client;

beforeEach(async () => {
  client = await api.signUpUser();
});

async function findTimeZone(name, locale = 'en') {
  const { body } = await client.get('/time-zones').set('Accept-Language', locale);
  return body.time_zones.find((timeZone) => timeZone.name === name);
}

describe('GET /time-zones', () => {
  it.each([
    ['en', 'Japan Standard Time'],
    ['ja', '日本標準時'],
  ])('names a zone in %s', async (locale, expectedName) => {
    expect(await findTimeZone('Asia/Tokyo', locale)).toEqual({
      name: 'Asia/Tokyo',
      display_name: expectedName,
      utc_offset: '+09:00',
    });
  });

  it('includes daylight saving time in the offset', async () => {
    expect(await findTimeZone('America/New_York')).toMatchObject({ utc_offset: '-04:00' });
  });

  it('offers only zones that an account accepts', async () => {
    const { body } = await client.get('/time-zones');
    const names = body.time_zones.map((timeZone) => timeZone.name);

    expect(names.map(parseTimeZone)).toEqual(names);
  });
});
