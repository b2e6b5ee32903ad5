import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { Feedback } from '../../domain/feedbackSchema';
import { useServices } from '../../services/ServicesContext';
import { useStores } from '../../store/StoresContext';

const MUTATION_KEY = ['feedback'];

interface FeedbackDelivery {
  /** Sends each pending outbox item that has no request in flight and no retry scheduled. */
  sendPendingItems(): void;
}

function getFeedbackId(mutation: { state: { variables: unknown } }): string {
  return (mutation.state.variables as Feedback).id;
}

export function useFeedbackDelivery(): FeedbackDelivery {
  const queryClient = useQueryClient();
  const { feedbackClient } = useServices();
  const { outboxStore, actions } = useStores();

  const { mutate: sendFeedback } = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: (feedback: Feedback) => feedbackClient.sendFeedback(feedback),
    onSuccess: (status, feedback) => actions.recordDelivery(feedback.id, status),
    // An item that still fails stays pending until the next launch or foreground.
    retry: 2,
  });

  const sendPendingItems = useCallback(() => {
    const activeMutations = queryClient
      .getMutationCache()
      .findAll({ mutationKey: MUTATION_KEY, status: 'pending' });
    const activeIds = activeMutations.map(getFeedbackId);
    for (const { status, ...feedback } of outboxStore.getState().items) {
      if (status === 'pending' && !activeIds.includes(feedback.id)) {
        sendFeedback(feedback);
      }
    }
  }, [queryClient, outboxStore, sendFeedback]);

  return { sendPendingItems };
}

/** Returns the ids of the items whose first attempt is in flight. */
export function useSendingIds(): string[] {
  return useMutationState({
    filters: {
      mutationKey: MUTATION_KEY,
      status: 'pending',
      predicate: mutation => mutation.state.failureCount === 0,
    },
    select: getFeedbackId,
  });
}
