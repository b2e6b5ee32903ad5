import {
  acquireLock,
  createDatabase,
  selectIds,
  spawnServer,
  startDatabaseProxy,
  startServer,
  waitForBlockedQueries,
} from './fixtures';
import { postFeedback } from './requests';

// PG_MIGRATE_LOCK_ID of node-pg-migrate, an ES module that Jest cannot load.
const MIGRATION_LOCK_ID = 7241865325823964;

async function runUntilExit(environment) {
  const server = spawnServer(environment);
  const exitCode = await server.waitForExit();
  return { exitCode, output: server.stdout + server.stderr };
}

test('listens on loopback by default and logs the address on stdout', async () => {
  const { server } = await startServer();

  expect(server.stdout.match(/Server listening at http:\/\/[^:]+/g)).toEqual([
    'Server listening at http://127.0.0.1',
  ]);
});

test('exits with one error line when DATABASE_URL is missing', async () => {
  expect(await runUntilExit({})).toEqual({
    exitCode: 1,
    output:
      'Feedback server failed to start: DATABASE_URL must be set to postgres://user:password@host:port/database\n',
  });
});

test('exits with one error line when the database refuses connections', async () => {
  const proxy = await startDatabaseProxy(await createDatabase());
  proxy.close();

  expect(await runUntilExit({ DATABASE_URL: proxy.url })).toEqual({
    exitCode: 1,
    output: expect.stringMatching(/^.* at DATABASE_URL: connect ECONNREFUSED 127.0.0.1:\d+\n$/),
  });
});

test('exits with one error line when the database is unresponsive', async () => {
  const proxy = await startDatabaseProxy(await createDatabase());
  proxy.isUnresponsive = true;

  expect(await runUntilExit({ DATABASE_URL: proxy.url })).toEqual({
    exitCode: 1,
    output: expect.stringMatching(/^.* at DATABASE_URL: timeout expired\n$/),
  });
});

test('exits with one error line when PORT is in use', async () => {
  const { database, url } = await startServer();

  const server = spawnServer({ DATABASE_URL: database.url, PORT: new URL(url).port });

  expect(await server.waitForExit()).toBe(1);
  expect(server.stderr).toMatch(/^.* cannot listen on HOST=127.0.0.1 PORT=\d+: .*EADDRINUSE.*\n$/);
});

test('omits the password from a connection error', async () => {
  const proxy = await startDatabaseProxy(await createDatabase());
  proxy.close();

  const { output } = await runUntilExit({
    DATABASE_URL: `postgres://trundle:secret@${new URL(proxy.url).host}/feedback`,
  });

  expect(output).toContain('ECONNREFUSED');
  expect(output).not.toContain('secret');
});

test('omits the password from a URL parse error', async () => {
  const { output } = await runUntilExit({
    DATABASE_URL: 'postgres://trundle:secret@127.0.0.1:port/feedback',
  });

  expect(output).toContain('DATABASE_URL: Invalid URL');
  expect(output).not.toContain('secret');
});

test('migrates once when three instances start concurrently', async () => {
  const database = await createDatabase();
  const lock = await acquireLock(database, `SELECT pg_advisory_xact_lock(${MIGRATION_LOCK_ID})`);
  const servers = Array.from({ length: 3 }, () => spawnServer({ DATABASE_URL: database.url }));
  await waitForBlockedQueries(database, 3);

  await lock.release();
  await Promise.all(servers.map(server => server.waitForUrl()));

  expect(await database.runQuery('SELECT name FROM pgmigrations')).toEqual([
    { name: '1799422400000_create-feedback' },
  ]);
});

test('keeps stored feedback across a restart', async () => {
  const { database, server, url } = await startServer();
  await postFeedback(url);
  await server.stop('SIGTERM');

  await spawnServer({ DATABASE_URL: database.url }).waitForUrl();

  expect(await selectIds(database)).toEqual(['feedback-1']);
});
