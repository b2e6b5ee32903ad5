import { en } from '../../src/i18n/en';
import type { Scenarios } from './Scenario';
import { BOARD_SEED as seed } from './seeds';

export const recoveryScenarios: Scenarios = {
  'unreadable-storage': {
    seed,
    rawValues: { stepHistory: '{"version":1,"data":{"dayRec' },
    expectedText: en.recovery.unreadableTitle,
  },
  'unexpected-error': {
    seed,
    device: { fault: 'renderError' },
    expectedText: en.recovery.crashTitle,
  },
};
