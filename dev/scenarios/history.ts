import { en } from '../../src/i18n/en';
import type { Scenarios } from './Scenario';
import { BOARD_SEED as seed, generateDays } from './seeds';

const openHistory = { press: en.tabs.history };

export const historyScenarios: Scenarios = {
  'history-empty': { seed: {}, actions: [openHistory], expectedText: en.history.emptyTitle },
  'history-first-day': {
    seed: { todaySteps: 2315 },
    actions: [openHistory],
    expectedText: en.history.dailyAverage,
  },
  'history-7-days': { seed, actions: [openHistory], expectedText: en.history.dailyAverage },
  'history-14-days': { seed, actions: [openHistory, { press: '14 days' }], expectedText: /Dec 26/ },
  'history-30-days': { seed, actions: [openHistory, { press: '30 days' }], expectedText: /Dec 10/ },
  'history-quota-changed': {
    seed: {
      pastDays: [
        ...generateDays(7, 4200, 8600).map(steps => ({
          steps,
          quota: 6000,
          hasSensorRecord: true,
        })),
        ...[8240, 6930, 9105, 7480, 8615, 10_270],
      ],
      todaySteps: 3840,
      settings: { dailyQuota: 8000 },
    },
    actions: [openHistory, { press: '14 days' }],
    expectedText: /Dec 26/,
  },
  'history-selected-bar': {
    seed,
    actions: [openHistory, { press: '14 days' }, { press: /^Thursday, Jan 7/ }],
    expectedText: '2,450 won back',
  },
  'history-day-without-data': {
    seed: { pastDays: [6820, 4310, 7255, 6140, null, 5120, 7930], todaySteps: 2480 },
    actions: [openHistory, { press: /^Tuesday, Jan 5/ }],
    expectedText: en.history.noDataHint,
  },
  'history-earlier-period': {
    seed,
    actions: [openHistory, { press: en.history.earlierPeriod }],
    expectedText: /Jan 1$/,
  },
};
