import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../components/FormSheet';
import { Hint } from '../../components/Hint';
import { NumberField } from '../../components/NumberField';
import { hasStepCount } from '../../domain/dayRecords';
import { formatDate } from '../../i18n/format';
import type { RootScreenProps } from '../../routes';
import { DateOptions } from './DateOptions';
import { EntryPreview } from './EntryPreview';
import { useManualEntry } from './useManualEntry';

export function ManualEntrySheet({ route }: RootScreenProps<'manualEntry'>): ReactElement {
  const { t } = useTranslation();
  const { form, options, selectedRecord, typedSteps, selectRecord, saveEntry } = useManualEntry(
    route.params.date,
  );

  return (
    <FormSheet title={t('common.enterSteps')} form={form} onSave={saveEntry}>
      <DateOptions options={options} selectedDate={selectedRecord.date} onSelect={selectRecord} />
      {options.some(option => !option.isEditable) && <Hint>{t('manualEntry.countedDays')}</Hint>}
      <NumberField
        name="steps"
        label={t('manualEntry.stepsLabel', { date: formatDate(selectedRecord.date, 'long') })}
        unit={t('common.stepsUnit')}
        testID="steps-input"
        autoFocus
      />
      {typedSteps !== undefined && <EntryPreview day={{ ...selectedRecord, steps: typedSteps }} />}
      {hasStepCount(selectedRecord) && (
        <Hint>{t('manualEntry.replacesCount', { steps: selectedRecord.steps })}</Hint>
      )}
    </FormSheet>
  );
}
