// Importing this module registers an afterEach hook that releases whatever a test acquired here.
import { Client } from 'pg';
import { DatabaseProxy } from './DatabaseProxy';
import { ServerProcess } from './ServerProcess';
import { createTemporaryDatabase } from './temporaryDatabase';
import { waitUntil } from './waitUntil';

const cleanupCallbacks = [];

afterEach(async () => {
  for (const cleanUp of cleanupCallbacks.splice(0).reverse()) {
    await cleanUp();
  }
});

export async function createDatabase() {
  const database = await createTemporaryDatabase();
  cleanupCallbacks.push(database.drop);
  return database;
}

export function spawnServer(environment) {
  const server = new ServerProcess(['server/main.ts'], environment);
  cleanupCallbacks.push(() => server.stop('SIGKILL'));
  return server;
}

/** Starts a server on a new database. */
export async function startServer(environment = {}) {
  const database = await createDatabase();
  const server = spawnServer({ DATABASE_URL: database.url, ...environment });
  return { database, server, url: await server.waitForUrl() };
}

export async function startDatabaseProxy(database) {
  const proxy = new DatabaseProxy(database.url);
  await proxy.listen();
  cleanupCallbacks.push(() => proxy.close());
  return proxy;
}

/** Starts a server that reaches a new database through a `DatabaseProxy`. */
export async function startServerWithDatabaseProxy() {
  const database = await createDatabase();
  const proxy = await startDatabaseProxy(database);
  const server = spawnServer({ DATABASE_URL: proxy.url });
  return { database, proxy, server, url: await server.waitForUrl() };
}

/** Runs `sql` in a transaction that holds its locks until `release` is called. */
export async function acquireLock(database, sql = 'LOCK TABLE feedback IN SHARE MODE') {
  const client = new Client({ connectionString: database.url });
  await client.connect();
  cleanupCallbacks.push(() => client.end());
  await client.query(`BEGIN; ${sql}`);
  return { release: () => client.query('COMMIT') };
}

export async function countBlockedQueries(database) {
  const rows = await database.runQuery(
    `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
  );
  return rows.length;
}

export function waitForBlockedQueries(database, queryCount) {
  return waitUntil(async () => (await countBlockedQueries(database)) === queryCount);
}

export async function selectIds(database) {
  const rows = await database.runQuery('SELECT id FROM feedback ORDER BY id');
  return rows.map(row => row.id);
}
