import sumBy from 'lodash/sumBy';
import { listDates } from '../../src/domain/localDate';

/** Asserts what holds for the step data of `app` after any sequence of events. */
export function assertInvariants(app) {
  const { history, todayRecord } = app.getStepData();
  const { dayRecords, debtEntries, debtLedger, streakState, lastFinalizedDate } = history;
  const missedDays = dayRecords.filter(
    day => day.date <= lastFinalizedDate && day.steps < day.quota,
  );
  const shortfalls = debtEntries.filter(entry => entry.kind === 'shortfall');

  expect(dayRecords.map(day => day.date)).toEqual(
    listDates(app.getSettings().onboardingDate, dayRecords.at(-1).date),
  );
  expect(shortfalls.map(entry => entry.date)).toEqual(missedDays.map(day => day.date));
  expect(debtEntries.filter(entry => entry.balanceAfter < 0)).toEqual([]);
  expect(sumBy(debtEntries, 'amount')).toBe(debtLedger.balance);
  expect(new Set(debtEntries.map(entry => entry.id)).size).toBe(debtEntries.length);
  expect(lastFinalizedDate < todayRecord.date).toBe(true);
  expect(todayRecord.quota).toBe(app.getSettings().dailyQuota);
  expect(streakState.longest).toBeGreaterThanOrEqual(streakState.current);
}

/** Returns each stored day by date, with `todayRecord` in place of the history's copy of today. */
export function getDaysByDate(app) {
  return Object.fromEntries(
    app.getStepData().history.dayRecords.map(({ date }) => [date, app.getDay(date)]),
  );
}

/** Returns the step data without the time of the last replay or a day before onboarding. */
export function getComparableState(app) {
  const { history, todayRecord } = app.getStepData();
  return {
    ...history,
    dayRecords: getDaysByDate(app),
    debtLedger: app.getBalance(),
    today: todayRecord.date,
  };
}
