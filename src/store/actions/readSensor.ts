import pTimeout from 'p-timeout';
import type { LocalDate } from '../../domain/localDate';
import type { DayInput } from '../../domain/model';
import { applyReading, type ReadingContext, shouldReadDay } from '../../domain/readings';
import type { ActionContext } from './ActionContext';

/** Actions run one at a time, so a sensor call that never settles would block all later ones. */
const SENSOR_TIMEOUT_MS = 5000;

export interface SensorResult {
  days: DayInput[];
  /** The unfinalized dates whose read failed, oldest first. */
  waitingDates: LocalDate[];
}

export function callSensor<Value>(request: Promise<Value>): Promise<Value | 'failed'> {
  return pTimeout(request, { milliseconds: SENSOR_TIMEOUT_MS }).catch(() => 'failed' as const);
}

/** Returns `days` with the result of `readSteps` applied to each day that is due for a reading. */
export async function readSensor(
  { services, stepStore }: ActionContext,
  today: LocalDate,
  days: DayInput[],
  readSteps: (date: LocalDate) => Promise<number | null>,
): Promise<SensorResult> {
  const { lastFinalizedDate } = stepStore.getState().stepData.history;
  const unfinalizedDates = days
    .map(day => day.date)
    .filter(date => date === today || (date < today && date > lastFinalizedDate));

  const coverageStartDate = await callSensor(services.stepSource.getCoverageStartDate());
  if (coverageStartDate === 'failed') {
    return { days, waitingDates: unfinalizedDates };
  }
  stepStore.setState({ coverageStartDate });

  const timeZone = services.clock;
  const readingContext: ReadingContext = { today, lastFinalizedDate, coverageStartDate, timeZone };
  const failedDates = new Set<LocalDate>();

  async function readDay(day: DayInput): Promise<DayInput> {
    if (!shouldReadDay(day, readingContext)) {
      return day;
    }
    const reading = await callSensor(readSteps(day.date));
    if (reading === 'failed') {
      failedDates.add(day.date);
      return day;
    }
    return applyReading(day, reading, readingContext);
  }

  const updatedDays = await Promise.all(days.map(readDay));
  return {
    days: updatedDays,
    waitingDates: unfinalizedDates.filter(date => failedDates.has(date)),
  };
}
