import { DatabaseError } from 'pg';

type SerializedError = { type: string; code?: string; message: string; stack: string };

/**
 * Returns the properties of `error` that are safe to log. PostgreSQL quotes row values in an
 * error's message and detail, and pg attaches the client to the error of an idle connection.
 */
export function serializeError(error: NodeJS.ErrnoException): SerializedError {
  if (error instanceof DatabaseError) {
    return { type: 'DatabaseError', message: `SQLSTATE ${error.code}`, stack: '' };
  }
  return { type: error.name, code: error.code, message: error.message, stack: error.stack ?? '' };
}
