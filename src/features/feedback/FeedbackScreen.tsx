import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FormScrollView } from '../../components/FormScrollView';
import { Hint } from '../../components/Hint';
import { ScreenContainer } from '../../components/ScreenContainer';
import { ScreenHeader } from '../../components/ScreenHeader';
import { CardColumn } from '../../components/ScreenLayout';
import { type RootScreenProps, Routes } from '../../routes';
import { FeedbackFields } from './FeedbackFields';
import { OutboxList } from './OutboxList';
import { useFeedbackForm } from './useFeedbackForm';

/** The height from the message field to the bottom of the Send button, with an error shown. */
const KEYBOARD_CLEARANCE = 108;

export function FeedbackScreen({
  route,
  navigation,
}: RootScreenProps<'feedback' | 'feedbackEditor'>): ReactElement {
  const editedItemId = route.params?.editedItemId;
  const { t } = useTranslation();
  const { control, isSending, submitFeedback } = useFeedbackForm(editedItemId);

  return (
    <ScreenContainer>
      <ScreenHeader
        title={t(editedItemId ? 'feedback.editTitle' : 'feedback.title')}
        hasBackButton
      />
      <FormScrollView bottomOffset={KEYBOARD_CLEARANCE}>
        <CardColumn>
          <FeedbackFields control={control} />
          <Button
            label={t(isSending ? 'feedback.sending' : 'feedback.send')}
            icon={Send}
            isBusy={isSending}
            onPress={submitFeedback}
          />
          <Hint align="center">{t('feedback.privacyHint')}</Hint>
          {!editedItemId && (
            <OutboxList
              onEdit={id => navigation.navigate(Routes.feedbackEditor, { editedItemId: id })}
            />
          )}
        </CardColumn>
      </FormScrollView>
    </ScreenContainer>
  );
}
