import { describe, expect, it } from 'vitest';
import { getNetworkUrl } from '#dev/addresses.js';

const LOOPBACK = { lo: [{ address: '127.0.0.1', family: 'IPv4', internal: true }] };
const WIFI = {
  ...LOOPBACK,
  en0: [
    { address: 'fe80::1', family: 'IPv6', internal: false },
    { address: '192.0.2.7', family: 'IPv4', internal: false },
  ],
};

describe('getNetworkUrl', () => {
  it.each([
    ['the LAN address for a server on every interface', '::', WIFI, 'http://192.0.2.7:3000'],
    ['loopback for a server that is bound to it', '127.0.0.1', WIFI, 'http://127.0.0.1:3000'],
    ['loopback without a network', '::', LOOPBACK, 'http://127.0.0.1:3000'],
  ])('gives %s', (_name, address, interfaces, expectedUrl) => {
    expect(getNetworkUrl({ address, port: 3000 }, interfaces)).toBe(expectedUrl);
  });
});
