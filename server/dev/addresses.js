import { networkInterfaces } from 'node:os';

const WILDCARD_ADDRESSES = ['::', '0.0.0.0'];

/** Returns the URL at which this machine reaches a server, given its `server.address()`. */
export function getLocalUrl({ address, family, port }) {
  if (WILDCARD_ADDRESSES.includes(address)) return `http://127.0.0.1:${port}`;
  return family === 'IPv6' ? `http://[${address}]:${port}` : `http://${address}:${port}`;
}

/** Returns the URL at which a phone on the same network reaches a server, or else the local one. */
export function getNetworkUrl(serverAddress, interfaces = networkInterfaces()) {
  const lanInterface = Object.values(interfaces)
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  return lanInterface && WILDCARD_ADDRESSES.includes(serverAddress.address)
    ? `http://${lanInterface.address}:${serverAddress.port}`
    : getLocalUrl(serverAddress);
}
