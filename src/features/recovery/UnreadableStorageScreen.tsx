import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Routes } from '../../routes';
import { useActions } from '../../store/StoresContext';
import { RecoveryLayout } from './RecoveryLayout';

export function UnreadableStorageScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { retryLoadingData } = useActions();

  return (
    <RecoveryLayout
      title={t('recovery.unreadableTitle')}
      message={t('recovery.unreadableMessage')}
      onRetry={retryLoadingData}
    >
      <Button
        variant="plain"
        label={t('recovery.startOver')}
        onPress={() => navigate(Routes.eraseData)}
      />
    </RecoveryLayout>
  );
}
