import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Button } from '../../components/Button';
import { TintedPanel } from '../../components/Card';
import { Hint } from '../../components/Hint';
import { Mascot } from '../../components/mascot/Mascot';
import { Sheet } from '../../components/Sheet';
import { SpeechRow } from '../../components/SpeechRow';
import { useLayoutClass } from '../../components/useLayoutClass';
import { useSheet } from '../../components/useSheet';
import { getDebtLevel } from '../../domain/mascot';
import type { RootScreenProps } from '../../routes';
import { selectBalance } from '../../store/stepStore';
import { useStepStore } from '../../store/StoresContext';
import { AbsenceFigures } from './AbsenceFigures';

export function AbsenceSummarySheet({ route }: RootScreenProps<'absenceSummary'>): ReactElement {
  const summary = route.params;
  const { t } = useTranslation();
  const sheet = useSheet();
  const { isNarrow } = useLayoutClass();
  const { parcelCount } = getDebtLevel(useStepStore(selectBalance));
  const footer = <Button label={t('absence.dismiss')} onPress={sheet.closeSheet} />;

  return (
    <Sheet controller={sheet} title={t('absence.title')} footer={footer}>
      <Greeting $tone="primary">
        <SpeechRow text={t('absence.greeting', { count: summary.dayCount })}>
          <Mascot
            stage="cheerful"
            parcelCount={parcelCount}
            width={isNarrow ? 104 : 140}
            isAnimated
            hopCount={1}
          />
        </SpeechRow>
      </Greeting>
      <AbsenceFigures summary={summary} />
      {summary.noDataDayCount > 0 && <Hint align="center">{t('absence.noDataHint')}</Hint>}
    </Sheet>
  );
}

const Greeting = styled(TintedPanel)`
  padding: 6px 8px 8px 14px;
`;
