import { TODAY } from '../../test/createTestServices';
import { buildStepData } from '../../test/seedStorage';
import { summarizeAbsence } from './absence';

const stepData = buildStepData({
  today: TODAY,
  pastDays: [1000, { steps: 0, source: 'manual' }, 4000, null, 9000],
  todaySteps: 7000,
});

test('two days are not an absence', () => {
  expect(summarizeAbsence(stepData, '2027-03-08')).toBeNull();
});

test('three days are summarized, with days without data apart from missed days', () => {
  expect(summarizeAbsence(stepData, '2027-03-07')).toEqual({
    dayCount: 3,
    metDayCount: 1,
    missedDayCount: 1,
    noDataDayCount: 1,
    addedSteps: 8000,
    walkbackSteps: 3000,
  });
});

test('an entered 0 is a missed day', () => {
  expect(summarizeAbsence(stepData, '2027-03-06')).toMatchObject({
    missedDayCount: 2,
    noDataDayCount: 1,
  });
});

test('a last foreground date after today is not an absence', () => {
  expect(summarizeAbsence(stepData, '2027-04-09')).toBeNull();
});
