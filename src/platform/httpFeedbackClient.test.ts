import { createHttpFeedbackClient } from './httpFeedbackClient';

const FEEDBACK = {
  id: 'id-1',
  category: 'bug',
  message: 'The reminder came late.',
  appVersion: '1.0.0',
  createdAt: '2027-03-10T11:00:00.000Z',
};

function sendWithFetch(fetchImplementation) {
  jest.spyOn(globalThis, 'fetch').mockImplementation(fetchImplementation);
  return createHttpFeedbackClient('https://feedback.invalid/feedback').sendFeedback(FEEDBACK);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

test('posts the feedback as JSON', async () => {
  await sendWithFetch(async () => ({ status: 200 }));

  const [url, { method, body }] = fetch.mock.calls[0];
  expect([method, url, JSON.parse(body)]).toEqual([
    'POST',
    'https://feedback.invalid/feedback',
    FEEDBACK,
  ]);
});

test.each([
  [200, 'sent'],
  [400, 'failed'],
  [413, 'failed'],
])('status %i resolves %s', async (status, expectedResult) => {
  await expect(sendWithFetch(async () => ({ status }))).resolves.toBe(expectedResult);
});

test.each([204, 500, 503])('status %i rejects', async status => {
  await expect(sendWithFetch(async () => ({ status }))).rejects.toThrow(`status ${status}`);
});

test.each([
  [9999, false],
  [10_000, true],
])('after %i ms without a response, aborted is %s', (elapsedMs, expectedAborted) => {
  sendWithFetch(() => new Promise(() => {}));

  jest.advanceTimersByTime(elapsedMs);

  expect(fetch.mock.calls[0][1].signal.aborted).toBe(expectedAborted);
});
