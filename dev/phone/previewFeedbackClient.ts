import { createHttpFeedbackClient } from '../../src/platform/httpFeedbackClient';
import type { FeedbackClient } from '../../src/services/FeedbackClient';
import { createFakeFeedbackClient } from '../../test/fakeFeedbackClient';
import type { Device } from './device';

declare global {
  interface Window {
    /** Set by the preview server's `/config.js`. */
    hasFeedbackServer: boolean;
  }
}

/** Requests fail while the device is offline and after `exitSignal` is aborted. */
export function createPreviewFeedbackClient(
  { deviceStore }: Device,
  exitSignal: AbortSignal,
): FeedbackClient {
  const httpClient = createHttpFeedbackClient('/feedback');
  const fakeClient = createFakeFeedbackClient();

  return {
    async sendFeedback(feedback) {
      const { networkStatus, feedbackOutcome } = deviceStore.getState();
      if (networkStatus === 'offline' || exitSignal.aborted) {
        throw new TypeError('network request failed');
      }
      if (window.hasFeedbackServer && feedbackOutcome === null) {
        return httpClient.sendFeedback(feedback);
      }
      fakeClient.setOutcome(feedbackOutcome ?? 'success');
      return fakeClient.sendFeedback(feedback);
    },
  };
}
