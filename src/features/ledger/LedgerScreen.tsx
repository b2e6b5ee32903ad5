import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type ListRenderItemInfo } from 'react-native';
import { Card } from '../../components/Card';
import { IllustratedMessage } from '../../components/IllustratedMessage';
import { ScreenContainer, useScrollContentStyle } from '../../components/ScreenContainer';
import { ScreenHeader } from '../../components/ScreenHeader';
import { CardColumn } from '../../components/ScreenLayout';
import { findRecord } from '../../domain/dayRecords';
import type { DebtEntry } from '../../domain/model';
import { useStepStore } from '../../store/StoresContext';
import { BalanceCard } from './BalanceCard';
import { LedgerRow } from './LedgerRow';
import { PlanCard } from './PlanCard';

function isSameMonth(entry: DebtEntry, neighbor: DebtEntry | undefined): boolean {
  return entry.date.slice(0, 7) === neighbor?.date.slice(0, 7);
}

export function LedgerScreen(): ReactElement {
  const { t } = useTranslation();
  const stepData = useStepStore(state => state.stepData);
  const { debtEntries, debtLedger, dayRecords } = stepData.history;
  const newestFirstEntries = useMemo(() => debtEntries.slice().reverse(), [debtEntries]);

  function renderEntry({ item: entry, index }: ListRenderItemInfo<DebtEntry>): ReactElement {
    return (
      <LedgerRow
        entry={entry}
        record={findRecord(dayRecords, entry.date)}
        isFirstOfMonth={!isSameMonth(entry, newestFirstEntries[index - 1])}
        isLastOfMonth={!isSameMonth(entry, newestFirstEntries[index + 1])}
      />
    );
  }

  const header = (
    <CardColumn>
      {debtEntries.length === 0 ? (
        <Card>
          <IllustratedMessage
            stage="cheerful"
            title={t('ledger.emptyTitle')}
            message={t('ledger.emptyMessage')}
          />
        </Card>
      ) : (
        <BalanceCard stepData={stepData} />
      )}
      {debtLedger.balance > 0 && <PlanCard balance={debtLedger.balance} />}
    </CardColumn>
  );

  return (
    <ScreenContainer>
      <ScreenHeader title={t('common.reverseSteps')} hasBackButton />
      <FlatList
        testID="ledger-list"
        data={newestFirstEntries}
        keyExtractor={entry => entry.id}
        renderItem={renderEntry}
        ListHeaderComponent={header}
        windowSize={5}
        contentContainerStyle={useScrollContentStyle()}
      />
    </ScreenContainer>
  );
}
