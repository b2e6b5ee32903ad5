import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ZodError, type ZodIssue } from 'zod/v3';
import { isTimestampError } from './database';

const OUTAGE_RETRY_AFTER_SECONDS = 5;

interface Rejection {
  statusCode: number;
  description: string;
}

function describeIssue(issue: ZodIssue): string {
  return `${issue.path[0] ?? 'body'}: ${issue.message}`;
}

/** Returns the response to an `error` that the client caused, or null for a server failure. */
function findRejection(error: FastifyError): Rejection | null {
  if (error instanceof ZodError) {
    return { statusCode: 400, description: error.issues.map(describeIssue).join('; ') };
  }
  if (isTimestampError(error)) {
    return { statusCode: 400, description: 'createdAt: must be within the range of timestamptz' };
  }
  if (error.statusCode === 429) {
    // The app retries a 5xx but not a 4xx. The rate limiter has already set Retry-After.
    return { statusCode: 503, description: error.message };
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return { statusCode: error.statusCode, description: `body: ${error.message}` };
  }
  return null;
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const rejection = findRejection(error);
  if (rejection !== null) {
    // `description` can quote the request body, so it is not logged.
    request.log.info({ statusCode: rejection.statusCode }, 'Request rejected');
    return reply.code(rejection.statusCode).send({ error: rejection.description });
  }
  request.log.error({ err: error }, 'Request failed');
  return reply
    .code(503)
    .header('retry-after', OUTAGE_RETRY_AFTER_SECONDS)
    .send({ error: 'Service unavailable' });
}
