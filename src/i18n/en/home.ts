export const onboarding = {
  tagline: "Counts the steps you didn't take. Walk to win them back.",
  start: 'Start',
  waiting: 'Waiting for your phone',
  nextStep: 'Today counts too. Next, your phone asks about motion access and reminders.',
  permissionHint: 'Saying no is fine. You can enter steps yourself and skip the reminder.',
};

export const home = {
  pending: 'Pending today: −{{steps, number}}',
  winningBack: 'Winning back {{steps, number}} tonight',
  nothingPending: 'Nothing pending today',
  ofQuota: 'of {{quota, number}} steps',
  percent: '{{percent}}%',
  ringDescription: 'You have walked {{steps, number}} of {{quota, number}} steps today.',
  minutesToGo: 'about {{minutes, number}} min',
  wellWalked: 'Well walked',
  calories: '{{calories, number}} kcal',
  estimate: 'estimate',
  resetWithAd: 'Reset with ad',
  adLoading: 'Loading ad',
  adUnavailable: 'Ad unavailable',
  readFailed: "Couldn't read your steps. Those days won't count until we can.",
  partialDay: 'Your phone began counting today. Earlier steps are missing.',
  enteredPartialDay: "New steps aren't added to your entry. Update it tonight.",
  beforeStart: "Your phone's date is before your first day. Counting resumes on {{date}}.",
};

export const streak = {
  badge: '{{count, number}} days in a row',
  badgeDescription: '{{count, number}} days in a row. You hold the {{tier}} badge.',
  nextBadge_one: '{{count}} more day to the {{tier}} badge',
  nextBadge_other: '{{count}} more days to the {{tier}} badge',
  allBadges: 'Every badge earned. Keep rolling!',
  earnedDescription: 'You earned the {{tier}} badge for {{count}} days in a row.',
  lockedDescription: 'The {{tier}} badge takes {{count}} days in a row. Not earned yet.',
  tier: { bronze: 'bronze', silver: 'silver', gold: 'gold', rainbow: 'rainbow' },
  tierTitle: { bronze: 'Bronze', silver: 'Silver', gold: 'Gold', rainbow: 'Rainbow' },
  celebrationTitle: '{{count}} days in a row!',
  celebrationMessage: {
    bronze: 'Three in a row is how habits hatch. The bronze badge is yours.',
    silver: 'A whole week! That silver badge looks good on you.',
    gold: 'Two full weeks! Tuck is polishing your gold badge right now.',
    rainbow: 'A month without a miss. You walked all the way to the rainbow.',
  },
  keepGoing: 'Keep going',
};

export const manualEntry = {
  dates: 'Day',
  stepsLabel: 'Steps on {{date}}',
  countedDate: '{{date}}, counted by your phone',
  countedDays: "Locked days come from your phone's step counter.",
  replacesCount: 'This replaces the {{steps, number}} saved for that day.',
  preview: {
    todayWalkback: 'Meets your quota and wins back {{steps, number}} tonight',
    met: 'Meets your quota of {{quota, number}}',
    unmet: '{{steps, number}} short of your quota',
  },
};

export const adReset = {
  title: 'Clear your reverse steps?',
  explanation: 'Watch the whole video and they go to 0. Your streak and history stay as they are.',
  comparison: 'Your {{balance, number}} reverse steps would become 0.',
  watch: 'Watch',
  decline: "I'll walk them off",
  timeLeft: '{{seconds}} s left',
  playerHint: 'Watch to the end to reset to 0',
  mute: 'Mute',
  unmute: 'Unmute',
  closeVideo: 'Close video',
};
