import { en } from '../../src/i18n/en';
import type { Scenarios } from './Scenario';
import { BOARD_SEED, generateDays } from './seeds';

const actions = [{ press: /^Reverse steps: / }];

export const ledgerScenarios: Scenarios = {
  'ledger-default': {
    seed: BOARD_SEED,
    actions: [...actions, { press: '+2,000' }],
    expectedText: 'Back to zero in 7 days',
  },
  'ledger-empty': { seed: { todaySteps: 2315 }, actions, expectedText: en.ledger.emptyTitle },
  'ledger-reset-entry': {
    seed: {
      pastDays: [4520, 3340, 6410, 2485, null, 4835, 6900, 2100, 3600, 5140, 3275, 6850],
      resetDates: ['2027-01-06'],
      todaySteps: 1975,
    },
    actions,
    expectedText: en.ledger.videoWatched,
  },
  'ledger-lighter-stage-plan': {
    seed: { pastDays: generateDays(32, 900, 4600), todaySteps: 640 },
    actions,
    expectedText: /^One parcel lighter/,
  },
  'ledger-ten-years': {
    seed: { pastDays: generateDays(3650, 2400, 9500), todaySteps: 3840 },
    actions: [...actions, { press: en.ledger.allTime }],
    expectedText: en.ledger.allTime,
  },
};
