import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useSheet } from '../../components/useSheet';
import type { RootScreenProps } from '../../routes';

export function DiscardFeedbackSheet({
  navigation,
}: RootScreenProps<'discardFeedback'>): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet();

  function closeSheetAndForm(): void {
    navigation.pop(2);
  }

  return (
    <ConfirmSheet
      controller={sheet}
      title={t('feedback.discardTitle')}
      message={t('feedback.discardMessage')}
      confirmButton={{
        variant: 'destructive',
        label: t('feedback.discardConfirm'),
        onPress: closeSheetAndForm,
      }}
      cancelLabel={t('feedback.discardCancel')}
    />
  );
}
