import { en } from '../../src/i18n/en';
import type { Scenarios } from './Scenario';
import { BOARD_SEED as seed } from './seeds';

const openSheet = { press: en.home.resetWithAd };
const actions = [openSheet, { press: en.adReset.watch }];

export const resetScenarios: Scenarios = {
  'reset-confirm': { seed, actions: [openSheet], expectedText: en.adReset.title },
  'reset-video': {
    seed,
    actions: [
      openSheet,
      { muteVideo: true },
      { press: en.adReset.watch },
      { press: en.adReset.mute },
    ],
    expectedText: en.adReset.playerHint,
  },
  'reset-cleared-toast': {
    seed,
    device: { adOutcome: 'rewarded' },
    actions,
    expectedText: en.toast.debtCleared,
  },
  'reset-dismissed-toast': {
    seed,
    device: { adOutcome: 'dismissed' },
    actions,
    expectedText: en.toast.adDismissed,
  },
  'reset-failed-toast': {
    seed,
    device: { adOutcome: 'error' },
    actions,
    expectedText: en.toast.adFailed,
  },
};
