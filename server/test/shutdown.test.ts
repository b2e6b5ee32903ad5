import {
  acquireLock,
  startServer,
  startServerWithDatabaseProxy,
  waitForBlockedQueries,
} from './fixtures';
import { postFeedback, startIncompleteRequest } from './requests';
import { waitUntil } from './waitUntil';

/** Sends `signal` while a post waits for a table lock, then releases the lock. */
async function sendSignalDuringPost(signal) {
  const { database, server, url } = await startServer();
  const lock = await acquireLock(database);
  const pendingResponse = postFeedback(url);
  await waitForBlockedQueries(database, 1);

  server.sendSignal(signal);
  await waitUntil(() => server.stdout.includes('Draining requests'));
  await lock.release();

  return { server, response: await pendingResponse };
}

test.each(['SIGTERM', 'SIGINT'])(
  'finishes an active request before exiting on %s',
  async signal => {
    const { server, response } = await sendSignalDuringPost(signal);

    expect(response.status).toBe(200);
    expect(await server.waitForExit()).toBe(0);
  },
);

test('disables keep-alive for a response sent while draining', async () => {
  const { response } = await sendSignalDuringPost('SIGTERM');

  expect(response.headers.connection).toBe('close');
});

test('disconnects a client that never sends its body in order to exit', async () => {
  const { server, url } = await startServer();
  const { connectionError } = await startIncompleteRequest(url);

  expect(await server.stop('SIGTERM')).toBe(0);
  expect(await connectionError).toMatchObject({ code: 'ECONNRESET' });
});

test('exits on SIGTERM while the database is unresponsive', async () => {
  const { proxy, server, url } = await startServerWithDatabaseProxy();
  await postFeedback(url);
  proxy.isUnresponsive = true;

  expect(await server.stop('SIGTERM')).toBe(0);
});
