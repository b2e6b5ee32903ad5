import type { Feedback } from '../src/domain/feedbackSchema';
import type { FeedbackClient } from '../src/services/FeedbackClient';

const TIMEOUT_MS = 10_000;

export type FeedbackOutcome = 'success' | 'timeout' | 'refusal' | 'offline';

export interface FakeFeedbackClient extends FeedbackClient {
  /** The accepted request bodies by id. Like the server, the fake ignores a repeated id. */
  receivedFeedback: Map<string, Feedback>;
  setOutcome(outcome: FeedbackOutcome): void;
}

export function createFakeFeedbackClient(): FakeFeedbackClient {
  const receivedFeedback = new Map<string, Feedback>();
  let outcome: FeedbackOutcome = 'success';

  return {
    receivedFeedback,
    async sendFeedback(feedback) {
      if (outcome === 'offline') {
        throw new TypeError('network request failed');
      }
      if (outcome === 'timeout') {
        await new Promise<void>(resolve => setTimeout(resolve, TIMEOUT_MS));
        throw new Error(`request timed out after ${TIMEOUT_MS} ms`);
      }
      if (outcome === 'refusal') {
        return 'failed';
      }
      if (!receivedFeedback.has(feedback.id)) {
        receivedFeedback.set(feedback.id, feedback);
      }
      return 'sent';
    },
    setOutcome(newOutcome) {
      outcome = newOutcome;
    },
  };
}
