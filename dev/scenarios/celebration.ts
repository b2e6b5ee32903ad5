import type { Scenario, Scenarios } from './Scenario';
import { generateMetDays } from './seeds';

function buildCelebration(streakLength: number): Scenario {
  return {
    seed: { pastDays: generateMetDays(streakLength - 1), todaySteps: 6240 },
    expectedText: `${streakLength} days in a row!`,
  };
}

export const celebrationScenarios: Scenarios = {
  'celebration-3-days': buildCelebration(3),
  'celebration-7-days': buildCelebration(7),
  'celebration-14-days': buildCelebration(14),
  'celebration-30-days': buildCelebration(30),
};
