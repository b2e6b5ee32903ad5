import {
  acquireLock,
  countBlockedQueries,
  selectIds,
  startServer,
  startServerWithDatabaseProxy,
  waitForBlockedQueries,
} from './fixtures';
import { fetchJson, postFeedback } from './requests';
import { waitUntil } from './waitUntil';

const UNAVAILABLE_RESPONSE = { status: 503, headers: { 'retry-after': '5' } };

function terminateBackends(database, condition) {
  return database.runQuery(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND ${condition}`,
  );
}

describe('when the database refuses connections', () => {
  test('answers POST /feedback with 503', async () => {
    const { proxy, url } = await startServerWithDatabaseProxy();
    proxy.close();

    expect(await postFeedback(url)).toMatchObject(UNAVAILABLE_RESPONSE);
  });

  test('answers GET /health with 503', async () => {
    const { proxy, url } = await startServerWithDatabaseProxy();
    proxy.close();

    expect(await fetchJson(`${url}/health`)).toMatchObject(UNAVAILABLE_RESPONSE);
  });

  test('recovers without a restart', async () => {
    const { database, proxy, url } = await startServerWithDatabaseProxy();
    await postFeedback(url, { id: 'before' });
    proxy.close();
    await postFeedback(url, { id: 'during' });

    await proxy.listen();
    await postFeedback(url, { id: 'after' });

    expect(await selectIds(database)).toEqual(['after', 'before']);
  });
});

describe('when the database is unresponsive', () => {
  test('answers 503 to more concurrent posts than the pool has connections', async () => {
    const { proxy, url } = await startServerWithDatabaseProxy();
    proxy.isUnresponsive = true;

    const responses = await Promise.all(Array.from({ length: 30 }, () => postFeedback(url)));

    expect(responses).toMatchObject(Array(30).fill(UNAVAILABLE_RESPONSE));
  });

  test('answers 503 when a query on an open connection times out', async () => {
    const { proxy, url } = await startServerWithDatabaseProxy();
    await fetchJson(`${url}/health`);
    proxy.isUnresponsive = true;

    expect(await postFeedback(url)).toMatchObject(UNAVAILABLE_RESPONSE);
  });

  test('recovers without a restart', async () => {
    const { database, proxy, url } = await startServerWithDatabaseProxy();
    await postFeedback(url, { id: 'before' });
    proxy.isUnresponsive = true;
    await postFeedback(url, { id: 'during' });

    proxy.isUnresponsive = false;
    await postFeedback(url, { id: 'after' });

    expect(await selectIds(database)).toEqual(['after', 'before']);
  });
});

test('cancels an INSERT that a lock blocks before it answers 503', async () => {
  const { database, url } = await startServer();
  await acquireLock(database);

  expect(await postFeedback(url)).toMatchObject(UNAVAILABLE_RESPONSE);
  expect(await countBlockedQueries(database)).toBe(0);
});

test('answers 503 when PostgreSQL terminates the connection during an INSERT', async () => {
  const { database, url } = await startServer();
  await acquireLock(database);
  const pendingResponse = postFeedback(url);
  await waitForBlockedQueries(database, 1);

  await terminateBackends(database, "wait_event_type = 'Lock'");

  expect(await pendingResponse).toMatchObject(UNAVAILABLE_RESPONSE);
});

test('reconnects after PostgreSQL terminates an idle connection', async () => {
  const { database, server, url } = await startServer();
  await fetchJson(`${url}/health`);

  await terminateBackends(database, "state = 'idle'");
  await waitUntil(() => server.stdout.includes('Idle database connection closed'));

  expect(await postFeedback(url)).toMatchObject({ status: 200 });
});
