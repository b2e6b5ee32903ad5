import { DatabaseError, Pool } from 'pg';
import type { Feedback } from '../src/domain/feedbackSchema';

// A request waits for a connection and then for its query: at most 5 s, half the app's timeout.
const CONNECTION_TIMEOUT_MS = 2000;
const QUERY_TIMEOUT_MS = 3000;

// A backend that waits for a lock does not notice a disconnect, so PostgreSQL must cancel first.
const STATEMENT_TIMEOUT_MS = 2500;

const MAX_CONNECTION_COUNT = 10;

/** invalid_datetime_format, datetime_field_overflow, invalid_time_zone_displacement_value */
const TIMESTAMP_ERROR_CODES = ['22007', '22008', '22009'];

export function createPool(databaseUrl: string): Pool {
  return new Pool({
    connectionString: databaseUrl,
    max: MAX_CONNECTION_COUNT,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    // An unresponsive database never closes its end of an idle connection, which would block exit.
    allowExitOnIdle: true,
  });
}

/** Resolves once a row with `feedback.id` is committed. An existing row stays unchanged. */
export async function insertFeedback(pool: Pool, feedback: Feedback): Promise<void> {
  await pool.query(
    `INSERT INTO feedback (id, category, message, app_version, created_at)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (id) DO NOTHING`,
    [feedback.id, feedback.category, feedback.message, feedback.appVersion, feedback.createdAt],
  );
}

export async function pingDatabase(pool: Pool): Promise<void> {
  await pool.query('SELECT 1');
}

/** ISO 8601 allows values that `timestamptz` rejects, such as year 0000 and offset +16:00. */
export function isTimestampError(error: unknown): boolean {
  return error instanceof DatabaseError && TIMESTAMP_ERROR_CODES.includes(error.code ?? '');
}
