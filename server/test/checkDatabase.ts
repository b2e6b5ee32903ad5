import { runAdminQuery } from './temporaryDatabase';

/** Jest's global setup: a missing or unreachable `DATABASE_URL` fails the run with one error. */
export default async function checkDatabase() {
  await runAdminQuery('SELECT 1').catch(error => {
    throw new Error(`Cannot connect to DATABASE_URL: ${error.message || error.code}`);
  });
}
