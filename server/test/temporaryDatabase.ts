import { randomUUID } from 'node:crypto';
import { Client, type QueryResultRow } from 'pg';

export interface TemporaryDatabase {
  name: string;
  url: string;
  runQuery: (sql: string) => Promise<QueryResultRow[]>;
  drop: () => Promise<unknown>;
}

function getAdminUrl(): string {
  if (!process.env.DATABASE_URL) {
    throw new Error(
      'DATABASE_URL must be set to postgres://user:password@host:port/database, for a role with CREATEDB',
    );
  }
  return process.env.DATABASE_URL;
}

async function runQuery(databaseUrl: string, sql: string): Promise<QueryResultRow[]> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    return (await client.query(sql)).rows;
  } finally {
    await client.end();
  }
}

/** Runs `sql` in the database that `DATABASE_URL` names. */
export function runAdminQuery(sql: string): Promise<QueryResultRow[]> {
  return runQuery(getAdminUrl(), sql);
}

/** Creates an empty database in the cluster that `DATABASE_URL` names. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `trundle_${randomUUID().replaceAll('-', '')}`;
  await runAdminQuery(`CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`);
  const url = new URL(getAdminUrl());
  url.pathname = name;
  return {
    name,
    url: url.href,
    runQuery: sql => runQuery(url.href, sql),
    drop: () => runAdminQuery(`DROP DATABASE ${name} WITH (FORCE)`),
  };
}
