import { en } from '../../src/i18n/en';
import type { Scenarios } from './Scenario';
import { BOARD_SEED as seed } from './seeds';

const openSettings = { press: en.tabs.settings };

export const settingsScenarios: Scenarios = {
  'settings-default': { seed, actions: [openSettings], expectedText: en.settings.remindMe },
  'settings-quota-editor': {
    seed,
    actions: [openSettings, { press: /^Daily quota: / }],
    expectedText: en.settings.quotaTitle,
  },
  'settings-weight-editor': {
    seed,
    actions: [openSettings, { press: /^Weight: / }],
    expectedText: en.settings.weightTitle,
  },
  'settings-time-editor': {
    seed,
    actions: [openSettings, { press: /^Time: / }],
    expectedText: en.settings.reminderTimeTitle,
  },
  'settings-motion-denied': {
    seed,
    device: { motionPermission: 'denied' },
    actions: [openSettings],
    expectedText: en.settings.motionDeniedHint,
  },
  'settings-no-sensor': {
    seed,
    device: { motionPermission: 'unavailable' },
    actions: [openSettings],
    expectedText: en.settings.noSensorHint,
  },
  'settings-notifications-denied': {
    seed,
    device: { notificationPermission: 'denied' },
    actions: [openSettings],
    expectedText: en.settings.allowNotifications,
  },
  'settings-exact-alarms-denied': {
    seed,
    device: { isExactAlarmAllowed: false },
    actions: [openSettings],
    expectedText: en.settings.allowExactAlarms,
  },
  'settings-erase-confirmation': {
    seed,
    actions: [openSettings, { press: en.settings.erase }],
    expectedText: en.settings.eraseTitle,
  },
};
