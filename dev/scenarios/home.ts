import { en } from '../../src/i18n/en';
import { type Scenarios, TODAY } from './Scenario';
import { BOARD_SEED, generateMetDays, MANUAL_SEED } from './seeds';

/** 29 days that fall 1,234,567 steps short of a quota of 50,000. */
const LARGE_DEBT_STEPS = [
  7210, 5480, 9050, 6920, 8640, 4790, 7310, 9150, 6480, 7930, 5650, 8460, 7020, 9900, 6300, 7840,
  5620, 8215, 7435, 6890, 9340, 7125, 5980, 8770, 7605, 6345, 9480, 8120, 6378,
];

export const homeScenarios: Scenarios = {
  'home-first-day': { seed: {}, expectedText: 'Pending today: −6,000' },
  'home-first-day-android': {
    seed: { todaySteps: 312 },
    device: { recordingStartDate: TODAY },
    expectedText: en.home.partialDay,
  },
  'home-first-day-android-entered': {
    seed: { todaySteps: 4000, settings: { stepSource: 'manual' } },
    device: { recordingStartDate: TODAY, sensorSteps: { [TODAY]: 312 } },
    expectedText: en.home.enteredPartialDay,
  },
  'home-cheerful': {
    seed: { pastDays: [6420, 7180, 6035, 5240, 7310, 6890], todaySteps: 2765 },
    expectedText: '2,765',
  },
  'home-nudge': {
    seed: { pastDays: [7040, 6310, 4870, 6480, 6125, 4185], todaySteps: 1930 },
    expectedText: '2,340',
  },
  'home-worried': { seed: BOARD_SEED, expectedText: '12,480' },
  'home-pleading': {
    seed: { pastDays: [2310, 1840, 3125, 960, 2780, 6240, 1455, 3390, 4280], todaySteps: 870 },
    expectedText: '27,620',
  },
  'home-determined': {
    seed: { pastDays: MANUAL_SEED.pastDays, todaySteps: 1200 },
    expectedText: '61,250',
  },
  'home-met-without-debt': {
    seed: { pastDays: [6420, 7180, 4935, 7640, 5710, 6890], todaySteps: 7420 },
    expectedText: en.home.nothingPending,
  },
  'home-met-with-debt': {
    seed: { ...BOARD_SEED, todaySteps: 6000 },
    expectedText: en.common.quotaMet,
  },
  'home-winning-back-tonight': {
    seed: { ...BOARD_SEED, todaySteps: 8315 },
    expectedText: 'Winning back 2,315 tonight',
  },
  'home-badge-bronze': {
    seed: { pastDays: [7215, 5480, ...generateMetDays(4)], todaySteps: 3840 },
    expectedText: '4 days in a row',
  },
  'home-badge-silver': {
    seed: { pastDays: generateMetDays(9), todaySteps: 4615 },
    expectedText: '9 days in a row',
  },
  'home-badge-gold': {
    seed: { pastDays: generateMetDays(15), todaySteps: 7420 },
    expectedText: '16 days in a row',
  },
  'home-badge-rainbow': {
    seed: { pastDays: generateMetDays(42), todaySteps: 5230 },
    expectedText: '42 days in a row',
  },
  'home-manual-mode': {
    seed: { ...MANUAL_SEED, todaySteps: 1200 },
    device: { motionPermission: 'denied' },
    expectedText: en.common.enterSteps,
  },
  'home-ad-loading': {
    seed: BOARD_SEED,
    device: { fault: 'stalledAdLoad' },
    expectedText: en.home.adLoading,
  },
  'home-ad-unavailable': {
    seed: BOARD_SEED,
    device: { adOutcome: 'unavailable' },
    expectedText: en.home.adUnavailable,
  },
  'home-sensor-read-failed': {
    seed: { pastDays: BOARD_SEED.pastDays.slice(0, -1), today: '2027-01-07', todaySteps: 2140 },
    device: { sensorSteps: { '2027-01-07': 'error', [TODAY]: 'error' } },
    expectedText: en.home.readFailed,
  },
  'home-large-numbers': {
    seed: { pastDays: LARGE_DEBT_STEPS, todaySteps: 100_000, settings: { dailyQuota: 50_000 } },
    expectedText: '1,234,567',
  },
  'home-entry-replaced-toast': {
    seed: { ...MANUAL_SEED, todaySteps: 5000 },
    device: { sensorSteps: { [TODAY]: 4200 } },
    expectedText: en.toast.entryReplaced,
  },
};
