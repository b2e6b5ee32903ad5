import { en } from '../../src/i18n/en';
import type { Scenarios } from './Scenario';
import { MANUAL_SEED, toManualDays } from './seeds';

const device = { motionPermission: 'denied' } as const;
const seed = { ...MANUAL_SEED, pastDays: toManualDays([5200, 6400, 3900, 7100, 4500, 6000]) };
const openSheet = { press: en.common.enterSteps };

export const manualEntryScenarios: Scenarios = {
  'manual-entry-default': {
    seed,
    device,
    actions: [openSheet],
    expectedText: 'Steps on Friday, Jan 8',
  },
  'manual-entry-sensor-dates': {
    seed: MANUAL_SEED,
    device,
    actions: [openSheet, { fill: 'steps-input', text: '7000' }],
    expectedText: en.manualEntry.countedDays,
  },
  'manual-entry-editing': {
    seed,
    device,
    actions: [openSheet, { press: /^Tuesday, Jan 5/ }, { fill: 'steps-input', text: '7800' }],
    expectedText: /replaces the 7,100/,
  },
  'manual-entry-error': {
    seed,
    device,
    actions: [openSheet, { fill: 'steps-input', text: '250000' }, { press: en.common.save }],
    expectedText: en.numberError.stepsOutOfRange,
  },
  'manual-entry-save-failed-toast': {
    seed,
    device,
    actions: [
      openSheet,
      { fill: 'steps-input', text: '7000' },
      { changeDevice: { fault: 'fullStorage' } },
      { press: en.common.save },
    ],
    expectedText: en.toast.saveFailed,
  },
};
