import { estimateCalories, estimateWalkingMinutes, getQuotaProgress } from './estimates';

test.each([
  [3000, 60, 90],
  [7500, 67.6, 254],
  [49, 60, 1],
  [50, 60, 2],
  [0, 60, 0],
])('%i steps at %d kg are %i kcal', (steps, weightKg, expected) => {
  expect(estimateCalories(steps, weightKg)).toBe(expected);
});

test.each([
  [0, 0],
  [100, 1],
  [101, 2],
])('%i steps take %i minutes', (steps, expected) => {
  expect(estimateWalkingMinutes(steps)).toBe(expected);
});

test.each([
  [3000, { percent: 50, remainingSteps: 3000, surplusSteps: 0 }],
  [5999, { percent: 99, remainingSteps: 1, surplusSteps: 0 }],
  [6000, { percent: 100, remainingSteps: 0, surplusSteps: 0 }],
  [9000, { percent: 100, remainingSteps: 0, surplusSteps: 3000 }],
])('%i of 6,000 steps is %j', (steps, expected) => {
  expect(getQuotaProgress({ steps, quota: 6000 })).toEqual(expected);
});
