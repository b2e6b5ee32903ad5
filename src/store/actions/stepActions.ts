import type { LocalDate } from '../../domain/localDate';
import { findEditableRecord, listEntryOptions } from '../../domain/manualEntry';
import type { DayInput } from '../../domain/model';
import { stepsSchema } from '../../domain/numberSchemas';
import { recordReset, updateStepData } from '../../domain/stepData';
import { markCelebrated, type Milestone } from '../../domain/streak';
import { getIsoTimestamp } from '../../services/Clock';
import type { ActionContext } from './ActionContext';
import { refreshSteps } from './refreshActions';
import { syncReminder } from './reminderActions';

export class DateNotEditableError extends Error {}

export async function saveManualEntry(
  context: ActionContext,
  date: LocalDate,
  steps: number,
): Promise<void> {
  await refreshSteps(context);
  const { stepData, coverageStartDate, saveStepData } = context.stepStore.getState();
  const { stepSource } = context.settingsStore.getState().settings;
  const options = listEntryOptions(stepData, { stepSource, coverageStartDate });
  const record = findEditableRecord(options, date);
  if (record === null) {
    throw new DateNotEditableError(`date "${date}" is closed to manual entry`);
  }
  const day: DayInput = { ...record, steps: stepsSchema.parse(steps), source: 'manual' };
  const updatedAt = getIsoTimestamp(context.services.clock);
  saveStepData(updateStepData(stepData, { days: [day], updatedAt }));
  await syncReminder(context);
}

export async function resetDebt(context: ActionContext): Promise<void> {
  await refreshSteps(context);
  const { stepData, saveStepData } = context.stepStore.getState();
  saveStepData(recordReset(stepData, getIsoTimestamp(context.services.clock)));
  context.toastStore.getState().showToast('debtCleared');
  context.services.triggerHaptic('success');
}

export function recordCelebration({ stepStore }: ActionContext, milestone: Milestone): void {
  const { stepData, saveStepData } = stepStore.getState();
  saveStepData(markCelebrated(stepData, milestone));
}
