import type { Feedback } from '../../domain/feedbackSchema';
import type { DeliveryResult } from '../../services/FeedbackClient';
import type { ActionContext } from './ActionContext';

/** `replacedId` names the failed item that `feedback` is an edited copy of. */
export function addOutboxItem(
  { outboxStore }: ActionContext,
  feedback: Feedback,
  replacedId?: string,
): void {
  const { items, saveItems } = outboxStore.getState();
  saveItems([{ ...feedback, status: 'pending' }, ...items.filter(item => item.id !== replacedId)]);
}

/** Writes nothing for an item that was erased while its request was in flight. */
export function recordDelivery(
  { outboxStore }: ActionContext,
  id: string,
  status: DeliveryResult,
): void {
  const { items, saveItems } = outboxStore.getState();
  if (items.some(item => item.id === id)) {
    saveItems(items.map(item => (item.id === id ? { ...item, status } : item)));
  }
}
