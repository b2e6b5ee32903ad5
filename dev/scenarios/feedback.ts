import type { OutboxItem } from '../../src/domain/model';
import { en } from '../../src/i18n/en';
import type { Scenarios } from './Scenario';
import { BOARD_SEED as seed } from './seeds';

const outbox: OutboxItem[] = [
  {
    id: 'scenario-sent-item',
    category: 'opinion',
    message: 'First app that got me outside.',
    appVersion: '1.0.0',
    createdAt: '2027-01-03T17:20:00.000Z',
    status: 'sent',
  },
];

const openForm = [{ press: en.tabs.settings }, { press: en.feedback.title }];
const writeMessage = [
  ...openForm,
  { press: en.feedback.categories.bug },
  { fill: 'feedback-input', text: 'The reminder came an hour late after I got back from my trip.' },
];
const sendMessage = [...writeMessage, { press: en.feedback.send }];

export const feedbackScenarios: Scenarios = {
  'feedback-empty': { seed, actions: openForm, expectedText: en.feedback.privacyHint },
  'feedback-too-short': {
    seed,
    actions: [...openForm, { fill: 'feedback-input', text: 'Nice' }, { press: en.feedback.send }],
    expectedText: en.feedback.error.tooShort,
  },
  'feedback-sending': {
    seed,
    outbox,
    device: { feedbackOutcome: 'timeout' },
    actions: sendMessage,
    expectedText: en.feedback.status.sending,
  },
  'feedback-sent': {
    seed,
    outbox,
    device: { feedbackOutcome: 'success' },
    actions: sendMessage,
    expectedText: /^Sent.*Jan 8/,
  },
  'feedback-pending': {
    seed,
    outbox,
    device: { feedbackOutcome: 'success', networkStatus: 'offline' },
    actions: sendMessage,
    expectedText: en.feedback.status.pending,
  },
  'feedback-failed': {
    seed,
    outbox,
    device: { feedbackOutcome: 'refusal' },
    actions: sendMessage,
    expectedText: en.feedback.status.failed,
  },
  'feedback-discard-question': {
    seed,
    actions: [...writeMessage, { press: en.common.back }],
    expectedText: en.feedback.discardTitle,
  },
};
