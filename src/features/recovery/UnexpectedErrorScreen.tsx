import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecoveryLayout } from './RecoveryLayout';

export function UnexpectedErrorScreen({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <RecoveryLayout
      title={t('recovery.crashTitle')}
      message={t('recovery.crashMessage')}
      onRetry={onRetry}
    />
  );
}
