import { TODAY } from '../../test/createTestServices';
import { buildStepData } from '../../test/seedStorage';
import { calculateLifetimeStatistics, listPeriodDays, summarizePeriod } from './statistics';

test('total steps include today and the achievement rate does not', () => {
  const stepData = buildStepData({ today: TODAY, pastDays: [4000, 7000], todaySteps: 9000 });

  expect(calculateLifetimeStatistics(stepData)).toEqual({
    totalSteps: 20_000,
    longestStreak: 2,
    achievementRate: 50,
    balance: 1000,
  });
});

test.each([
  [23, 57, 28.8],
  [1, 2, 33.3],
  [2, 1, 66.7],
  [0, 1, 0],
  [1, 0, 100],
  [0, 0, null],
])('%i met and %i missed days give a rate of %s', (metCount, missedCount, expected) => {
  const pastDays = [...Array(metCount).fill(6000), ...Array(missedCount).fill(null)];

  expect(
    calculateLifetimeStatistics(buildStepData({ today: TODAY, pastDays })).achievementRate,
  ).toBe(expected);
});

test('a period holds today, each quota snapshot and no record before onboarding', () => {
  const stepData = buildStepData({
    today: TODAY,
    pastDays: [{ steps: 4000, quota: 3000 }],
    todaySteps: 500,
  });

  expect(listPeriodDays(stepData, TODAY, 3)).toMatchObject([
    { date: '2027-03-08', record: null },
    { date: '2027-03-09', record: { steps: 4000, quota: 3000 } },
    { date: '2027-03-10', record: { steps: 500, quota: 6000 } },
  ]);
});

test.each([
  ['skips a day without data and rounds half up', [7001, null, 4000], 5501],
  ['includes an entered 0', [7001, { steps: 0, source: 'manual' }, 4000], 3667],
])('the period summary %s', (_name, pastDays, averageSteps) => {
  const days = listPeriodDays(buildStepData({ today: TODAY, pastDays }), TODAY, 7);

  expect(summarizePeriod(days)).toMatchObject({ averageSteps, bestDay: { date: '2027-03-07' } });
});

test('a period without a count has no summary', () => {
  expect(summarizePeriod(listPeriodDays(buildStepData({ today: TODAY }), TODAY, 7))).toBeNull();
});
