export const howItWorks = {
  title: 'How it works',
  shortfall: {
    title: 'Missed steps pile up',
    message:
      'At midnight, whatever is left of your quota becomes reverse steps. Walk 4,000 of 6,000 and Tuck carries 2,000.',
  },
  walkback: {
    title: 'Extra steps win them back',
    message:
      "Steps over your quota come off the pile that night. They can't be saved up for later. A video clears the pile too.",
  },
  streak: {
    title: 'Streaks earn badges',
    message: 'Meet your quota 3, 7, 14 and 30 days in a row. After a missed day, you start anew.',
  },
  sensor: {
    title: 'Your phone does the counting',
    message:
      'It remembers about a week, and Trundle saves your days in the background when your phone lets it. Drop by once a week to be sure.',
  },
  repair: {
    title: 'You can fix a day',
    message:
      'If your phone missed one of the last six days, pick it in History and enter your steps.',
  },
};

export const privacy = {
  title: 'Privacy',
  headline: 'Your steps never leave this phone',
  summary: 'No account, no analytics and no tracking.',
  localSection: 'Stays on this phone',
  remoteSection: 'Leaves this phone',
  steps: {
    title: 'Steps, weight and settings',
    message: 'They are left out of cloud backups and transfers to a new phone.',
  },
  reminders: {
    title: 'Reminders',
    message: 'Your phone schedules them itself. No server is involved.',
  },
  feedback: {
    title: 'Feedback that you send',
    message:
      "Your message, its category, when you wrote it, a random message ID and, if you choose, the app version. Our server sees your IP address and doesn't save it.",
  },
  video: {
    title: 'A request for the video',
    message:
      'If the reset video comes from the internet, Trundle loads it in advance and its host sees your IP address. No steps, weight or ID go with it.',
  },
};

export const recovery = {
  unreadableTitle: "Trundle can't read your data",
  unreadableMessage:
    'It may be damaged, or saved by a newer version of Trundle. Nothing has been changed. Update the app or restart your phone, then try again.',
  startOver: 'Start over',
  crashTitle: 'Tuck tripped',
  crashMessage: 'Something unexpected went wrong. Your saved steps are safe.',
};
