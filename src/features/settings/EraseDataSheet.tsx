import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useSheet } from '../../components/useSheet';
import { useActions } from '../../store/StoresContext';

export function EraseDataSheet(): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet();
  const { eraseAllData } = useActions();

  async function confirmErase(): Promise<void> {
    await sheet.closeSheet();
    await eraseAllData();
  }

  return (
    <ConfirmSheet
      controller={sheet}
      title={t('settings.eraseTitle')}
      message={t('settings.eraseMessage')}
      confirmButton={{
        variant: 'destructive',
        label: t('settings.eraseConfirm'),
        icon: Trash,
        onPress: confirmErase,
      }}
      cancelLabel={t('settings.eraseCancel')}
    />
  );
}
