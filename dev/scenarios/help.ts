import { en } from '../../src/i18n/en';
import type { Scenarios } from './Scenario';
import { BOARD_SEED as seed } from './seeds';

export const helpScenarios: Scenarios = {
  'how-it-works': {
    seed,
    actions: [{ press: en.tabs.settings }, { press: en.howItWorks.title }],
    expectedText: en.howItWorks.shortfall.title,
  },
  privacy: {
    seed,
    actions: [{ press: en.tabs.settings }, { press: en.privacy.title }],
    expectedText: en.privacy.headline,
  },
};
