import { parseConfig } from '../config';

const DATABASE_URL = 'postgres://trundle:secret@127.0.0.1:5432/feedback';

test('applies defaults when only DATABASE_URL is set', () => {
  expect(parseConfig({ DATABASE_URL })).toEqual({
    databaseUrl: 'postgres://trundle:secret@127.0.0.1:5432/feedback',
    host: '127.0.0.1',
    port: 3000,
    rateLimitPerMinute: 60,
    trustedProxies: [],
  });
});

test.each([
  ['HOST', '::', { host: '::' }],
  ['PORT', '0', { port: 0 }],
  ['RATE_LIMIT_PER_MINUTE', '5', { rateLimitPerMinute: 5 }],
  ['TRUSTED_PROXIES', '192.0.2.0/24, ::1', { trustedProxies: ['192.0.2.0/24', '::1'] }],
  ['DATABASE_URL', 'postgresql:///db?host=/run', { databaseUrl: 'postgresql:///db?host=/run' }],
])('parses %s="%s"', (name, value, expected) => {
  expect(parseConfig({ DATABASE_URL, [name]: value })).toMatchObject(expected);
});

test.each([
  ['HOST', '', 'HOST must not be empty'],
  ['PORT', '', 'PORT must be an integer from 0 to 65535, received ""'],
  ['PORT', '65536', 'PORT must be an integer from 0 to 65535, received "65536"'],
  ['RATE_LIMIT_PER_MINUTE', '0', 'RATE_LIMIT_PER_MINUTE must be an integer from 1 to'],
  ['RATE_LIMIT_PER_MINUTE', '1.5', 'RATE_LIMIT_PER_MINUTE must be an integer from 1 to'],
  ['TRUSTED_PROXIES', 'true', 'TRUSTED_PROXIES must list IP addresses or CIDR ranges'],
  ['TRUSTED_PROXIES', '::1,0.0.0.0/0', 'narrower than /0, received "0.0.0.0/0"'],
])('rejects %s="%s"', (name, value, expectedMessage) => {
  expect(() => parseConfig({ DATABASE_URL, [name]: value })).toThrow(expectedMessage);
});

test.each([
  'mysql://trundle:secret@127.0.0.1/feedback',
  'postgres://trundle:12/secret@127.0.0.1/feedback',
  'postgres://trundle:a@secret#b@127.0.0.1/feedback',
])('rejects DATABASE_URL="%s" without quoting it', databaseUrl => {
  expect(() => parseConfig({ DATABASE_URL: databaseUrl })).toThrow(
    new Error(
      'DATABASE_URL must be postgres://user:password@host:port/database with each part percent-encoded',
    ),
  );
});

test('names every invalid variable in one error', () => {
  expect(() => parseConfig({ DATABASE_URL, HOST: '', PORT: 'http' })).toThrow(
    'HOST must not be empty; PORT must be an integer from 0 to 65535, received "http"',
  );
});
