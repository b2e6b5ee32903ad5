export const common = {
  appName: 'Trundle',
  back: 'Back',
  close: 'Close',
  save: 'Save',
  tryAgain: 'Try again',
  enterSteps: 'Enter steps',
  reverseSteps: 'Reverse steps',
  openLedger: 'Reverse steps: {{balance, number}}. See where they came from.',
  dailyQuota: 'Daily quota',
  weight: 'Weight',
  weightHint: 'for the calorie estimate',
  stepsUnit: 'steps',
  weightUnit: 'kg',
  today: 'Today',
  noData: 'No data',
  noValue: '—',
  labelledValue: '{{label}}: {{value}}',
  stepCount_one: '{{count, number}} step',
  stepCount_other: '{{count, number}} steps',
  dayCount_one: '{{count, number}} day',
  dayCount_other: '{{count, number}} days',
  surplus: '+{{steps, number}}',
  stepsToGo: '{{steps, number}} to go',
  stepsAdded: '{{steps, number}} added',
  stepsWonBack: '{{steps, number}} won back',
  quotaMet: 'Quota met',
  dayDescription: {
    met: '{{date}}: {{steps, number}} of {{quota, number}} steps. Quota met.',
    missed: '{{date}}: {{steps, number}} of {{quota, number}} steps. Quota missed.',
    pending: '{{date}}: {{steps, number}} of {{quota, number}} steps so far.',
    noData: '{{date}}: no steps were recorded.',
  },
};

export const tabs = {
  home: 'Home',
  history: 'History',
  settings: 'Settings',
};

export const numberError = {
  quotaOutOfRange: 'Quota must be 1,000–50,000',
  quotaIncrement: 'Quota must be a multiple of 100',
  weightOutOfRange: 'Weight must be 20–300 kg',
  weightPrecision: 'Use one decimal at most, like 72.5',
  weightFormat: 'Use a number, like 72.5',
  stepsOutOfRange: 'Steps must be 0–100,000',
  stepsRequired: 'Enter the number of steps',
  integerRequired: 'Use a whole number, like 6000',
  digitsRequired: 'Use digits only, like 6000',
};

export const toast = {
  debtCleared: 'Reverse steps cleared',
  adDismissed: 'Video closed early, so your reverse steps stay.',
  adFailed: "The video couldn't play, so your reverse steps stay.",
  entryReplaced: "Your phone's count replaced the steps you entered.",
  dateNotEditable: 'That day is already counted or too long ago. Pick another day.',
  saveFailed: "Couldn't save. Free up some space on your phone and try again.",
  reminderFailed: "Couldn't set your reminder. We'll try again next time you open Trundle.",
  stillUnreadable: "Your data still can't be read. Nothing has been changed.",
  unexpectedError: 'Something went wrong. Please try again.',
};
