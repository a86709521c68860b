import ipaddr from 'ipaddr.js';

const IPV6_PREFIX_PART_COUNT = 4;

/** An IPv6 subscriber holds a whole /64 prefix, so its addresses count as one. */
function getAddressKey(ip) {
  // `req.ip` is undefined once the client has disconnected.
  if (!ipaddr.isValid(ip)) return 'unknown';
  const address = ipaddr.process(ip);
  if (address.kind() === 'ipv4') return address.toString();
  return address.parts.slice(0, IPV6_PREFIX_PART_COUNT).join(':');
}

/** Creates the middleware that applies the rate limit per network address. */
export function createAddressLimiter({ rateLimiter }) {
  return async (req, _res, next) => {
    await rateLimiter.consumePoint('address', getAddressKey(req.ip));
    next();
  };
}
