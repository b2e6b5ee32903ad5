import path from 'node:path';
import { runner } from 'node-pg-migrate';

const CONNECTION_TIMEOUT_MS = 5000;

/** Applies pending migrations and returns their names. Concurrent callers run one at a time. */
export async function migrateDatabase(databaseUrl: string): Promise<string[]> {
  const migrations = await runner({
    databaseUrl: { connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS },
    dir: path.join(__dirname, 'migrations'),
    migrationsTable: 'pgmigrations',
    direction: 'up',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    // The runner logs a dump of each error before it throws it. The caller reports it once.
    log: () => {},
  });
  return migrations.map(migration => migration.name);
}
