import type { Feedback } from '../domain/feedbackSchema';

export type DeliveryResult = 'sent' | 'failed';

export interface FeedbackClient {
  /** Resolves `sent` for 200 and `failed` for 4xx. Rejects when a retry may succeed. */
  sendFeedback(feedback: Feedback): Promise<DeliveryResult>;
}
