import { TODAY } from '../../test/createTestServices';
import { buildStepData } from '../../test/seedStorage';
import {
  getCurrentStreak,
  getNextMilestone,
  getReachedMilestone,
  getUncelebratedMilestone,
} from './streak';

function buildStreak(pastDayCount, todaySteps) {
  return buildStepData({ today: TODAY, pastDays: Array(pastDayCount).fill(6000), todaySteps });
}

test.each([
  [5999, 2],
  [6000, 3],
])('two met days and %i steps today are a streak of %i', (todaySteps, expected) => {
  expect(getCurrentStreak(buildStreak(2, todaySteps))).toMatchObject({
    current: expected,
    longest: expected,
  });
});

test.each([5999, null])('a day of %s steps ends the streak and keeps the longest', steps => {
  const stepData = buildStepData({ today: TODAY, pastDays: [...Array(10).fill(6000), steps] });

  expect(getCurrentStreak(stepData)).toMatchObject({
    current: 0,
    longest: 10,
    lastMetDate: '2027-03-08',
  });
});

test.each([
  [2, undefined],
  [3, 'bronze'],
  [6, 'bronze'],
  [7, 'silver'],
  [13, 'silver'],
  [14, 'gold'],
  [29, 'gold'],
  [30, 'rainbow'],
  [365, 'rainbow'],
])('the badge tier of %i days is %s', (dayCount, expected) => {
  expect(getReachedMilestone(dayCount)?.tier).toBe(expected);
});

test.each([
  [0, 3],
  [3, 7],
  [29, 30],
  [30, undefined],
])('the milestone after %i days is %s', (dayCount, expected) => {
  expect(getNextMilestone(dayCount)?.dayCount).toBe(expected);
});

test.each([3, 7, 14, 30])('celebrates when today completes %i days', dayCount => {
  expect(getUncelebratedMilestone(buildStreak(dayCount - 1, 6000))).toMatchObject({ dayCount });
});

test.each([2, 4, 6, 8, 13, 15, 29, 31, 60])('does not celebrate %i days', dayCount => {
  expect(getUncelebratedMilestone(buildStreak(dayCount - 1, 6000))).toBeNull();
});

test('does not celebrate a streak of 3 while today is unmet', () => {
  expect(getUncelebratedMilestone(buildStreak(3, 5999))).toBeNull();
});
