import { selectIds, startServer } from './fixtures';
import { fetchJson, postFeedback } from './requests';

function postForwardedFeedback(url, forwardedFor) {
  return postFeedback(url, {}, { 'x-forwarded-for': forwardedFor });
}

test('answers a post above the limit with 503 and Retry-After', async () => {
  const { url } = await startServer({ RATE_LIMIT_PER_MINUTE: '1' });
  await postFeedback(url);

  expect(await postFeedback(url)).toMatchObject({
    status: 503,
    headers: { 'retry-after': expect.stringMatching(/^[1-9]\d?$/) },
  });
});

test('stores only the posts within the limit', async () => {
  const { database, url } = await startServer({ RATE_LIMIT_PER_MINUTE: '2' });

  await postFeedback(url, { id: 'feedback-1' });
  await postFeedback(url, { id: 'feedback-2' });
  await postFeedback(url, { id: 'feedback-3' });

  expect(await selectIds(database)).toEqual(['feedback-1', 'feedback-2']);
});

test('does not limit GET /health', async () => {
  const { url } = await startServer({ RATE_LIMIT_PER_MINUTE: '1' });
  await fetchJson(`${url}/health`);

  expect(await fetchJson(`${url}/health`)).toMatchObject({ status: 200 });
});

test.each([
  ['by default', {}],
  ['from a peer outside TRUSTED_PROXIES', { TRUSTED_PROXIES: '192.0.2.0/24' }],
])('ignores X-Forwarded-For %s', async (_description, environment) => {
  const { url } = await startServer({ RATE_LIMIT_PER_MINUTE: '1', ...environment });
  await postForwardedFeedback(url, '203.0.113.1');

  expect(await postForwardedFeedback(url, '203.0.113.2')).toMatchObject({ status: 503 });
});

describe('behind a trusted proxy', () => {
  const environment = { RATE_LIMIT_PER_MINUTE: '1', TRUSTED_PROXIES: '127.0.0.1' };

  test('limits each client separately', async () => {
    const { url } = await startServer(environment);
    await postForwardedFeedback(url, '203.0.113.1');

    expect(await postForwardedFeedback(url, '203.0.113.2')).toMatchObject({ status: 200 });
  });

  test('ignores an address that the client prepends to X-Forwarded-For', async () => {
    const { url } = await startServer(environment);
    await postForwardedFeedback(url, '203.0.113.1');

    const response = await postForwardedFeedback(url, '203.0.113.2, 203.0.113.1');

    expect(response.status).toBe(503);
  });
});
