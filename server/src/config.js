import { isIP } from 'node:net';
import { cleanEnv, makeValidator, str } from 'envalid';
import { INTEGRATION_VARIABLES } from '#src/integrationConfig.js';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];
// Express's names for groups of addresses.
const SUBNET_NAMES = ['loopback', 'linklocal', 'uniquelocal'];

function createIntegerValidator(minimum, maximum = Number.MAX_SAFE_INTEGER) {
  return makeValidator((text) => {
    if (!/^\d+$/.test(text) || Number(text) < minimum || Number(text) > maximum) {
      throw new Error(`Set it to an integer from ${minimum} to ${maximum}, not "${text}".`);
    }
    return Number(text);
  });
}

// envalid's own url() prints the rejected value, which may hold a password.
function createUrlValidator(schemes) {
  return makeValidator((text) => {
    if (!schemes.some((scheme) => text.startsWith(scheme))) {
      throw new Error(`Set it to a URL that starts with ${schemes.join(' or ')}.`);
    }
    return text;
  });
}

const publicUrl = makeValidator((text) => {
  const url = URL.parse(text);
  const isLoopback = url?.protocol === 'http:' && LOOPBACK_HOSTNAMES.includes(url.hostname);
  if (url?.protocol !== 'https:' && !isLoopback) {
    throw new Error(`Set it to the https:// address of this API, not "${text}".`);
  }
  return url.href.replace(/\/$/, '');
});

const trustedProxies = makeValidator((text) => {
  if (/^\d+$/.test(text)) return Number(text);
  const subnets = text.split(',').map((subnet) => subnet.trim());
  if (subnets.every((subnet) => SUBNET_NAMES.includes(subnet) || isIP(subnet.split('/')[0]))) {
    return subnets;
  }
  throw new Error('Set it to the number of proxies in front of the API, or to their addresses.');
});

export const DATABASE_VARIABLES = {
  DATABASE_URL: createUrlValidator(['postgres://', 'postgresql://'])({
    desc: 'Set it to the PostgreSQL connection URL',
    example: 'postgres://nokori:password@localhost:5432/nokori',
  }),
};

export const API_VARIABLES = {
  HOST: str({ default: undefined }),
  PORT: createIntegerValidator(0, 65535)({ default: 3000 }),
  LOG_LEVEL: str({
    choices: ['fatal', 'error', 'warn', 'info', 'debug', 'trace', 'silent'],
    default: 'info',
  }),
  TRUST_PROXY: trustedProxies({ default: 0 }),
  TRIAL_DAYS: createIntegerValidator(0, 3650)({ default: 90 }),
  AUTH_RATE_LIMIT: createIntegerValidator(1)({ default: 20 }),
  API_RATE_LIMIT: createIntegerValidator(1)({ default: 600 }),
};

const MAIL_VARIABLES = {
  PUBLIC_URL: publicUrl({
    desc: 'Set it to the address at which phones reach this API',
    example: 'https://api.example.com',
  }),
  SMTP_URL: createUrlValidator(['smtp://', 'smtps://'])({
    desc: 'Set it to the SMTP server that sends password reset mail',
    example: 'smtps://user:password@smtp.example.com',
  }),
  MAIL_FROM: str({
    desc: 'Set it to the sender of password reset mail',
    example: 'Nokori <no-reply@example.com>',
  }),
};

const ALL_VARIABLES = {
  ...DATABASE_VARIABLES,
  ...API_VARIABLES,
  ...MAIL_VARIABLES,
  ...INTEGRATION_VARIABLES,
};

/** Reads `variables` from the environment, or exits with a list of the missing and invalid ones. */
export function loadConfig(variables = ALL_VARIABLES, environment = process.env) {
  // `PORT=` in an environment file means "not set".
  const definedEntries = Object.entries(environment).filter(([, value]) => value !== '');
  return cleanEnv(Object.fromEntries(definedEntries), variables);
}
