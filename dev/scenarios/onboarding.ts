import { en } from '../../src/i18n/en';
import type { Scenarios } from './Scenario';

export const onboardingScenarios: Scenarios = {
  'onboarding-default': { expectedText: en.onboarding.start },
  'onboarding-field-errors': {
    actions: [
      { fill: 'quota-input', text: '800' },
      { fill: 'weight-input', text: '60.25' },
      { press: en.onboarding.start },
    ],
    expectedText: en.numberError.quotaOutOfRange,
  },
  'onboarding-waiting-for-permissions': {
    device: { fault: 'unansweredPrompt' },
    actions: [{ press: en.onboarding.start }],
    expectedText: en.onboarding.waiting,
  },
};
