export const history = {
  range: 'Period length',
  earlierPeriod: 'Earlier period',
  laterPeriod: 'Later period',
  emptyTitle: 'Walk today to see your first bar',
  emptyMessage: 'Tuck has laced up already.',
  axisThousands: '{{thousands, number}}k',
  waitingForSensor: 'Not counted yet',
  noDataHint: 'No steps were recorded, so the day counts as 0.',
  dailyAverage: 'Daily average',
  bestDay: 'Best day',
  bestDayOn: 'Best day, {{date}}',
  totalSteps: 'Total steps',
  longestStreak: 'Longest streak',
  achievementRate: 'Achievement rate',
  rate: '{{rate}}%',
};

export const ledger = {
  range: 'Chart period',
  lastDays_one: 'Since yesterday',
  lastDays_other: 'Last {{count, number}} days',
  allTime: 'All time',
  chartDescription:
    'Your reverse steps went from {{startBalance, number}} to {{endBalance, number}} in this period.',
  planToZero_one: 'Back to zero in {{count, number}} day',
  planToZero_other: 'Back to zero in {{count, number}} days',
  planToLighterStage_one: 'One parcel lighter in {{count, number}} day',
  planToLighterStage_other: 'One parcel lighter in {{count, number}} days',
  planEffort: 'Walk {{steps, number}} over your quota, about {{minutes}} min a day.',
  planTarget: 'Tuck drops a parcel once you are under {{balance, number}}.',
  planPace: 'Extra steps a day',
  daySteps: '{{steps, number}} of {{quota, number}} steps',
  dayWithoutData: 'No steps recorded',
  videoWatched: 'You watched a video',
  stepsCleared: '{{steps, number}} cleared',
  balanceAfter: '{{balance, number}} left',
  rowDescription: '{{date}}. {{cause}}. {{change}}, {{balance}}.',
  emptyTitle: 'Nothing to carry',
  emptyMessage: 'Each day that adds reverse steps or wins them back will be listed here.',
};

export const absence = {
  title: 'Welcome back!',
  greeting:
    "There you are! I'm so glad to see you. Here's how the last {{count, number}} days went.",
  metDayCount: 'Days met',
  missedDayCount: 'Days missed',
  noDataDayCount: 'Days with no data',
  addedSteps: 'Reverse steps added',
  walkbackSteps: 'Steps won back',
  noDataHint: 'A day with no data counts as 0 steps. You can fill in the last six days in History.',
  dismiss: "Let's go",
};
