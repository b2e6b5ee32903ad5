import { startServer } from './fixtures';
import { buildFeedback, fetchJson, postBody, postFeedback } from './requests';

const MESSAGE = 'secret message text';
const HEADERS = { 'x-forwarded-for': '203.0.113.7' };
const PRIVATE_DATA_PATTERN = /secret|203\.0\.113\.7|127\.0\.0\.1/;

let database;
let server;
let url;

beforeEach(async () => {
  ({ database, server, url } = await startServer({
    RATE_LIMIT_PER_MINUTE: '1',
    TRUSTED_PROXIES: '127.0.0.1',
  }));
});

/** Stops the server and returns its output without its own listening address. */
async function collectLogs() {
  await server.stop('SIGTERM');
  return (server.stdout + server.stderr).replace(`Server listening at ${url}`, '');
}

describe('logs neither message text nor client addresses', () => {
  test.each([
    ['valid feedback', 200, JSON.stringify(buildFeedback({ message: MESSAGE }))],
    ['invalid JSON', 400, `{"message": ${MESSAGE}}`],
    ['an invalid value', 400, JSON.stringify(buildFeedback({ category: MESSAGE }))],
    ['an unknown field', 400, JSON.stringify(buildFeedback({ [MESSAGE]: true }))],
    ['an oversized body', 413, JSON.stringify(buildFeedback({ message: MESSAGE.repeat(2000) }))],
  ])('for %s', async (_description, expectedStatus, body) => {
    const response = await postBody(url, body, HEADERS);

    expect(response.status).toBe(expectedStatus);
    expect(await collectLogs()).not.toMatch(PRIVATE_DATA_PATTERN);
  });

  test('for an unknown URL', async () => {
    const response = await fetchJson(`${url}/secret?message=secret`, { headers: HEADERS });

    expect(response.status).toBe(404);
    expect(await collectLogs()).not.toMatch(PRIVATE_DATA_PATTERN);
  });

  test('for a post above the rate limit', async () => {
    await postFeedback(url, {}, HEADERS);

    const response = await postFeedback(url, { message: MESSAGE }, HEADERS);

    expect(response.status).toBe(503);
    expect(await collectLogs()).not.toMatch(PRIVATE_DATA_PATTERN);
  });

  test.each([
    ['detail', 'ALTER TABLE feedback ADD CHECK (false)', 'SQLSTATE 23514'],
    ['message', 'ALTER TABLE feedback ALTER message TYPE integer USING 0', 'SQLSTATE 22P02'],
  ])('for a PostgreSQL error whose %s quotes the row', async (_property, sql, expectedLog) => {
    await database.runQuery(sql);

    await postFeedback(url, { message: MESSAGE }, HEADERS);

    const logs = await collectLogs();
    expect(logs).toContain(expectedLog);
    expect(logs).not.toMatch(PRIVATE_DATA_PATTERN);
  });
});
