import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;
const TIMEOUT_MS = 40_000;

export async function waitUntil(predicate: () => boolean | Promise<boolean>): Promise<void> {
  const deadline = Date.now() + TIMEOUT_MS;
  while (!(await predicate())) {
    if (Date.now() > deadline) {
      throw new Error(`predicate is still false after ${TIMEOUT_MS} ms: ${predicate}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}
