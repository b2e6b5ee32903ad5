import { acquireLock, selectIds, startServer, waitForBlockedQueries } from './fixtures';
import { postFeedback, startLoad } from './requests';
import { waitUntil } from './waitUntil';

test('answers 503 when the INSERT succeeds and its commit fails', async () => {
  const { database, url } = await startServer();
  await database.runQuery('ALTER TABLE feedback ADD UNIQUE (message) INITIALLY DEFERRED');
  await postFeedback(url, { id: 'feedback-1' });

  expect(await postFeedback(url, { id: 'feedback-2' })).toMatchObject({ status: 503 });
  expect(await selectIds(database)).toEqual(['feedback-1']);
});

test('has stored every acknowledged id after SIGKILL under load', async () => {
  const { database, server, url } = await startServer({ RATE_LIMIT_PER_MINUTE: '1000000' });
  const load = startLoad(url, 50);
  await waitUntil(() => load.acknowledgedIds.length >= 500);
  // With every pool connection blocked, uncommitted INSERTs are certain to exist at the kill.
  await acquireLock(database);
  await waitForBlockedQueries(database, 10);

  await server.stop('SIGKILL');
  await load.completion;

  expect(await selectIds(database)).toEqual(expect.arrayContaining(load.acknowledgedIds));
});
