import { selectIds } from './fixtures';
import { buildFeedback, fetchJson, postBody, postFeedback } from './requests';
import { ServerProcess } from './ServerProcess';
import { createTemporaryDatabase } from './temporaryDatabase';

let database;
let server;
let url;

beforeAll(async () => {
  database = await createTemporaryDatabase();
  server = new ServerProcess(['server/main.ts'], {
    DATABASE_URL: database.url,
    RATE_LIMIT_PER_MINUTE: '1000',
  });
  url = await server.waitForUrl();
});

beforeEach(() => database.runQuery('DELETE FROM feedback'));

afterAll(async () => {
  await server.stop('SIGKILL');
  await database.drop();
});

test('answers GET /health with 200', async () => {
  expect(await fetchJson(`${url}/health`)).toMatchObject({ status: 200, body: { status: 'ok' } });
});

describe('valid feedback', () => {
  test('is answered with 200', async () => {
    expect(await postFeedback(url)).toMatchObject({ status: 200, body: { status: 'ok' } });
  });

  test('is stored with every field', async () => {
    await postFeedback(url);

    expect(await database.runQuery('SELECT * FROM feedback')).toEqual([
      {
        id: 'feedback-1',
        category: 'bug',
        message: 'The ring stays empty.',
        app_version: '1.0.0',
        created_at: new Date('2027-03-01T00:00:00Z'),
        received_at: expect.any(Date),
      },
    ]);
  });

  test.each([
    ['the category opinion', { category: 'opinion' }, { category: 'opinion' }],
    ['an empty appVersion', { appVersion: '' }, { app_version: '' }],
    ['its message trimmed', { message: ' 0123456789\n' }, { message: '0123456789' }],
    ['quotes and backslashes', { message: `It's "$1"; \\n` }, { message: `It's "$1"; \\n` }],
    ['2,000 emoji', { message: '👟'.repeat(2000) }, { message: '👟'.repeat(2000) }],
  ])('is stored with %s', async (_description, overrides, expectedRow) => {
    await postFeedback(url, overrides);

    expect(await database.runQuery('SELECT * FROM feedback')).toMatchObject([expectedRow]);
  });

  test('fits the body limit with 2,000 emoji as JSON escapes', async () => {
    const body = JSON.stringify(buildFeedback({ message: '👟'.repeat(2000) }));

    const response = await postBody(url, body.replaceAll('👟', '\\ud83d\\udc5f'));

    expect(response.status).toBe(200);
  });
});

describe('a repeated id', () => {
  test('is answered with 200 and changes nothing', async () => {
    await postFeedback(url, { message: 'The first message.' });

    const response = await postFeedback(url, { message: 'The second message.' });

    expect(response.status).toBe(200);
    expect(await database.runQuery('SELECT message FROM feedback')).toEqual([
      { message: 'The first message.' },
    ]);
  });

  test('leaves one row after 100 concurrent posts', async () => {
    const responses = await Promise.all(Array.from({ length: 100 }, () => postFeedback(url)));

    expect(responses).toMatchObject(Array(100).fill({ status: 200 }));
    expect(await selectIds(database)).toEqual(['feedback-1']);
  });
});

describe('an invalid request', () => {
  test.each([
    ['id', 'missing', undefined],
    ['id', 'empty', ''],
    ['id', 'too long', 'x'.repeat(129)],
    ['id', 'text with NUL', 'a\0'],
    ['category', 'unknown', 'praise'],
    ['message', 'a number', 1234567890],
    ['message', 'too short after trimming', ' 123456789 '],
    ['message', 'too long', '👟'.repeat(2001)],
    ['message', 'text with NUL', 'The ring\0stays empty.'],
    ['message', 'text with an unpaired surrogate', 'The ring \ud83d stays empty.'],
    ['appVersion', 'null', null],
    ['appVersion', 'text with NUL', '1\0'],
    ['createdAt', 'not ISO 8601', 'yesterday'],
    ['createdAt', 'a nonexistent date', '2027-02-30T00:00:00Z'],
    ['createdAt', 'in year 0000', '0000-01-01T00:00:00Z'],
    ['createdAt', 'offset by 16 hours', '2027-03-01T00:00:00+16:00'],
    ['createdAt', 'too long', `2027-03-01T00:00:00.${'1'.repeat(500)}Z`],
  ])('gets 400 naming %s when it is %s', async (field, _description, value) => {
    const response = await postFeedback(url, { [field]: value });

    expect(response).toMatchObject({
      status: 400,
      body: { error: expect.stringMatching(`^${field}: `) },
    });
  });

  test('gets 400 naming an unknown field', async () => {
    expect(await postFeedback(url, { steps: 4000 })).toMatchObject({
      status: 400,
      body: { error: "body: Unrecognized key(s) in object: 'steps'" },
    });
  });

  test.each(['{"id":', '', 'null', '[]'])(
    "gets 400 naming the body when it is '%s'",
    async body => {
      expect(await postBody(url, body)).toMatchObject({
        status: 400,
        body: { error: expect.stringMatching(/^body: /) },
      });
    },
  );

  test('gets 413 for a body over 32 KiB', async () => {
    const response = await postBody(url, JSON.stringify(buildFeedback()).padEnd(32_769));

    expect(response.status).toBe(413);
  });

  test('gets 415 for an unsupported content type', async () => {
    const response = await postFeedback(url, {}, { 'content-type': 'application/xml' });

    expect(response.status).toBe(415);
  });

  test('stores nothing', async () => {
    await postFeedback(url, { category: 'praise' });

    expect(await selectIds(database)).toEqual([]);
  });
});
