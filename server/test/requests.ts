import { once } from 'node:events';
import { request } from 'node:http';

export function buildFeedback(overrides = {}) {
  return {
    id: 'feedback-1',
    category: 'bug',
    message: 'The ring stays empty.',
    appVersion: '1.0.0',
    createdAt: '2027-03-01T09:00:00+09:00',
    ...overrides,
  };
}

export async function fetchJson(url, options = {}) {
  const response = await fetch(url, options);
  return {
    status: response.status,
    headers: Object.fromEntries(response.headers),
    body: await response.json(),
  };
}

export function postBody(url, body, headers = {}) {
  return fetchJson(`${url}/feedback`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body,
  });
}

export function postFeedback(url, overrides = {}, headers = {}) {
  return postBody(url, JSON.stringify(buildFeedback(overrides)), headers);
}

/** Resolves once the server has read the headers of a request whose body is never sent. */
export async function startIncompleteRequest(url) {
  const incompleteRequest = request(`${url}/feedback`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'content-length': 100, expect: '100-continue' },
  });
  await once(incompleteRequest, 'continue');
  return { connectionError: once(incompleteRequest, 'error').then(([error]) => error) };
}

/** Posts unique ids from `clientCount` concurrent clients, each until its connection fails. */
export function startLoad(url, clientCount) {
  const acknowledgedIds = [];
  let requestCount = 0;

  async function runClient() {
    while (true) {
      const id = `feedback-${requestCount++}`;
      const { status } = await postFeedback(url, { id });
      if (status === 200) {
        acknowledgedIds.push(id);
      }
    }
  }

  const completion = Promise.allSettled(Array.from({ length: clientCount }, runClient));
  return { acknowledgedIds, completion };
}
