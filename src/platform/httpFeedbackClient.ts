import type { FeedbackClient } from '../services/FeedbackClient';

const TIMEOUT_MS = 10_000;

/** `url` is the full address of `POST /feedback`. */
export function createHttpFeedbackClient(url: string): FeedbackClient {
  return {
    async sendFeedback(feedback) {
      const abortController = new AbortController();
      const timer = setTimeout(() => abortController.abort(), TIMEOUT_MS);
      const { status } = await fetch(url, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(feedback),
        credentials: 'omit',
        signal: abortController.signal,
      }).finally(() => clearTimeout(timer));

      if (status === 200) {
        return 'sent';
      }
      if (status >= 400 && status < 500) {
        return 'failed';
      }
      throw new Error(`POST ${url} returned status ${status}`);
    },
  };
}
