import CirclePlay from 'lucide-react-native/icons/circle-play';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useSheet } from '../../components/useSheet';
import { selectBalance } from '../../store/stepStore';
import { useActions, useStepStore } from '../../store/StoresContext';
import { ResetComparison } from './ResetComparison';

export function AdResetSheet(): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet();
  const { watchAd } = useActions();
  const balance = useStepStore(selectBalance);
  const { closeSheet } = sheet;

  // Midnight can clear the debt while the sheet is open.
  useEffect(() => {
    if (balance === 0) {
      closeSheet();
    }
  }, [balance, closeSheet]);

  /** On iOS the sheet is a native modal, which would cover the player. */
  async function startAd(): Promise<void> {
    await closeSheet();
    await watchAd();
  }

  return (
    <ConfirmSheet
      controller={sheet}
      title={t('adReset.title')}
      message={t('adReset.explanation')}
      confirmButton={{ label: t('adReset.watch'), icon: CirclePlay, onPress: startAd }}
      cancelLabel={t('adReset.decline')}
    >
      <ResetComparison balance={balance} />
    </ConfirmSheet>
  );
}
