import { TODAY } from '../../test/createTestServices';
import { buildStepData } from '../../test/seedStorage';
import { en } from '../i18n/en';
import {
  getDebtLevel,
  getMascotMood,
  getMascotStage,
  MASCOT_MOODS,
  pickMascotLine,
} from './mascot';

test.each([
  [0, 'cheerful'],
  [1, 'nudge'],
  [4999, 'nudge'],
  [5000, 'worried'],
  [19_999, 'worried'],
  [20_000, 'pleading'],
  [49_999, 'pleading'],
  [50_000, 'determined'],
])('the stage for a debt of %i is %s', (balance, expected) => {
  expect(getDebtLevel(balance).stage).toBe(expected);
});

test('a met quota overrides the debt stage', () => {
  expect(getMascotStage(buildStepData({ today: TODAY, pastDays: [0, 0], todaySteps: 6000 }))).toBe(
    'celebrating',
  );
});

test('pending steps do not affect the stage', () => {
  expect(getMascotStage(buildStepData({ today: TODAY, pastDays: [4000] }))).toBe('nudge');
});

test('a milestone day uses milestone lines, also after the celebration', () => {
  const stepData = buildStepData({
    today: TODAY,
    pastDays: [6000, 6000],
    todaySteps: 6000,
    isCelebrated: true,
  });

  expect(getMascotMood(stepData)).toBe('milestone');
});

test.each(MASCOT_MOODS)('%s has at least 5 distinct lines', mood => {
  expect(new Set(en.mascot.lines[mood]).size).toBeGreaterThanOrEqual(5);
});

test('picks every line except the previous one', () => {
  const lines = Array.from({ length: 200 }, () =>
    pickMascotLine('nudge', 3, { mood: 'nudge', index: 1 }),
  );

  expect(new Set(lines.map(line => line.index))).toEqual(new Set([0, 2]));
});
