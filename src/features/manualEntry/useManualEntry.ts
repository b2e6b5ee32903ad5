import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import { z } from 'zod/v3';
import { findDay, hasStepCount } from '../../domain/dayRecords';
import type { LocalDate } from '../../domain/localDate';
import { type EntryOption, listEntryOptions } from '../../domain/manualEntry';
import type { DayRecord } from '../../domain/model';
import { stepsTextSchema } from '../../domain/numberSchemas';
import { useActions, useStepStore } from '../../store/StoresContext';
import { useSensorState } from '../../store/useSensorState';

const entrySchema = z.object({ steps: stepsTextSchema });

interface ManualEntry {
  form: UseFormReturn<{ steps: string }, unknown, { steps: number }>;
  options: EntryOption[];
  selectedRecord: DayRecord;
  /** Undefined while the field does not hold a valid count. */
  typedSteps: number | undefined;
  selectRecord(record: DayRecord): void;
  saveEntry(values: { steps: number }): Promise<boolean>;
}

function getInitialText(record: DayRecord): string {
  return hasStepCount(record) ? `${record.steps}` : '';
}

export function useManualEntry(initialDate: LocalDate): ManualEntry {
  const { saveManualEntry } = useActions();
  const stepData = useStepStore(state => state.stepData);
  const [selectedDate, setSelectedDate] = useState(initialDate);
  const selectedRecord = findDay(stepData, selectedDate) ?? stepData.todayRecord;
  const form = useForm({
    resolver: zodResolver(entrySchema),
    defaultValues: { steps: getInitialText(selectedRecord) },
  });
  const stepsText = useWatch({ control: form.control, name: 'steps' });

  /** Keeps a count that the user typed before choosing the day. */
  function selectRecord(record: DayRecord): void {
    if (stepsText === getInitialText(selectedRecord)) {
      form.reset({ steps: getInitialText(record) });
    }
    setSelectedDate(record.date);
  }

  return {
    form,
    options: listEntryOptions(stepData, useSensorState()),
    selectedRecord,
    typedSteps: stepsTextSchema.safeParse(stepsText).data,
    selectRecord,
    saveEntry: ({ steps }) => saveManualEntry(selectedRecord.date, steps),
  };
}
