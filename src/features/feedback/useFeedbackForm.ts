import { zodResolver } from '@hookform/resolvers/zod';
import { nanoid } from 'nanoid/non-secure';
import { useEffect, useState } from 'react';
import { type Control, useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod/v3';
import { useLeaveScreen } from '../../components/useLeaveScreen';
import { feedbackSchema } from '../../domain/feedbackSchema';
import { getIsoTimestamp } from '../../services/Clock';
import { useServices } from '../../services/ServicesContext';
import { useActions, useOutboxStore } from '../../store/StoresContext';
import { useDiscardConfirmation } from './useDiscardConfirmation';
import { useFeedbackDelivery, useSendingIds } from './useFeedbackDelivery';

const formSchema = feedbackSchema
  .pick({ category: true, message: true })
  .extend({ shouldIncludeVersion: z.boolean() });

export type FeedbackFormValues = z.infer<typeof formSchema>;

interface FeedbackForm {
  control: Control<FeedbackFormValues>;
  isSending: boolean;
  submitFeedback(): Promise<void>;
}

/** With `editedItemId`, the form edits that failed item and closes after sending. */
export function useFeedbackForm(editedItemId: string | undefined): FeedbackForm {
  const { appVersion, clock } = useServices();
  const { addOutboxItem } = useActions();
  const { sendPendingItems } = useFeedbackDelivery();
  const leaveScreen = useLeaveScreen();
  const sendingIds = useSendingIds();
  const editedItem = useOutboxStore(state => state.items.find(item => item.id === editedItemId));
  const [submittedId, setSubmittedId] = useState<string | null>(null);

  const { control, handleSubmit, reset } = useForm<FeedbackFormValues>({
    resolver: zodResolver(formSchema),
    defaultValues: {
      category: editedItem?.category ?? 'opinion',
      message: editedItem?.message ?? '',
      shouldIncludeVersion: editedItem?.appVersion !== '',
    },
  });
  const typedMessage = useWatch({ control, name: 'message' }).trim();
  const hasUnsentText = typedMessage !== '' && typedMessage !== editedItem?.message;
  useDiscardConfirmation(hasUnsentText);

  const isEditFinished = editedItemId !== undefined && submittedId !== null && !hasUnsentText;
  useEffect(() => {
    if (isEditFinished) {
      leaveScreen();
    }
  }, [isEditFinished, leaveScreen]);

  // A reset inside the submit handler would be overwritten by the submitted state.
  useEffect(() => {
    if (submittedId !== null) {
      reset(values => ({ ...values, message: '' }));
    }
  }, [submittedId, reset]);

  const submitFeedback = handleSubmit(({ category, message, shouldIncludeVersion }) => {
    const feedback = {
      id: `${clock.getEpochMs().toString(36)}-${nanoid()}`,
      category,
      message,
      appVersion: shouldIncludeVersion ? appVersion : '',
      createdAt: getIsoTimestamp(clock),
    };
    if (addOutboxItem(feedback, editedItemId)) {
      Keyboard.dismiss();
      setSubmittedId(feedback.id);
      sendPendingItems();
    }
  });

  return { control, isSending: sendingIds.some(id => id === submittedId), submitFeedback };
}
