import { act, screen } from '@testing-library/react-native';
import {
  advanceTime,
  createOnboardedServices,
  fillField,
  openSettings,
  pressButton,
  pressControl,
  simulateForeground,
} from '../../../test/renderApp';
import { readStoredValue } from '../../store/persistence/storedValues';

const MESSAGE_FIELD = 'Your message';
const MESSAGE = 'Could Tuck wear a scarf in winter?';

async function writeMessage(message, outcome = 'success') {
  const services = createOnboardedServices();
  services.feedbackClient.setOutcome(outcome);
  await openSettings(services);
  await pressButton('Send feedback');
  await fillField(MESSAGE_FIELD, message);
  return services;
}

function getReceivedFeedback({ feedbackClient }) {
  return [...feedbackClient.receivedFeedback.values()];
}

test('sends exactly the five fields, with the message trimmed', async () => {
  const services = await writeMessage(`  ${MESSAGE}\n`);

  await pressControl('radio', 'Bug');
  await pressButton('Send');

  expect(getReceivedFeedback(services)).toStrictEqual([
    {
      id: expect.any(String),
      category: 'bug',
      message: MESSAGE,
      appVersion: '1.0.0',
      createdAt: expect.stringMatching(/^2027-03-10T11:00:0\d\.\d{3}Z$/),
    },
  ]);
});

test('leaves out the app version on request', async () => {
  const services = await writeMessage(MESSAGE);

  await pressControl('checkbox', 'Include app version 1.0.0');
  await pressButton('Send');

  expect(getReceivedFeedback(services)).toMatchObject([{ appVersion: '' }]);
});

test('counts an emoji as one character', async () => {
  await writeMessage('🐢🐢🐢');

  expect(screen.getByText('3 / 2,000')).toBeOnTheScreen();
});

test.each([
  ['Write at least 10 characters', 'Too short'],
  ['Keep it to 2,000 characters', 'a'.repeat(2001)],
])('says "%s" and keeps the text', async (expectedError, message) => {
  await writeMessage(message);

  await pressButton('Send');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
  expect(screen.getByLabelText(MESSAGE_FIELD)).toHaveDisplayValue(message);
});

test('moves a sent message from the form to the list', async () => {
  await writeMessage(MESSAGE);

  await pressButton('Send');

  expect(screen.getByLabelText(MESSAGE_FIELD)).toHaveDisplayValue('');
  expect(screen.getByText(/^Sent/)).toBeOnTheScreen();
});

test('stores the message before the request ends', async () => {
  const { storage } = await writeMessage(MESSAGE, 'timeout');

  await pressButton('Send');

  expect(screen.getByRole('button', { name: 'Sending' })).toBeBusy();
  expect(readStoredValue(storage, 'feedbackOutbox')).toMatchObject([
    { message: MESSAGE, status: 'pending' },
  ]);
});

test('lists a message as waiting after a timeout', async () => {
  await writeMessage(MESSAGE, 'timeout');
  await pressButton('Send');

  await advanceTime(10_000);

  expect(screen.getByText(/^Waiting/)).toBeOnTheScreen();
});

test('sends a waiting message on foreground', async () => {
  const services = await writeMessage(MESSAGE, 'offline');
  await pressButton('Send');
  await advanceTime(5000);

  services.feedbackClient.setOutcome('success');
  await simulateForeground(services);

  expect(getReceivedFeedback(services)).toMatchObject([{ message: MESSAGE }]);
});

test('starts no second request for a message that is in flight', async () => {
  const services = await writeMessage(MESSAGE, 'timeout');
  const sendFeedback = jest.spyOn(services.feedbackClient, 'sendFeedback');
  await pressButton('Send');

  await simulateForeground(services);

  expect(sendFeedback).toHaveBeenCalledTimes(1);
});

test('replaces a refused message with its edited copy', async () => {
  const services = await writeMessage(MESSAGE, 'refusal');
  await pressButton('Send');
  await pressButton(MESSAGE);
  expect(screen.getByLabelText(MESSAGE_FIELD)).toHaveDisplayValue(MESSAGE);

  services.feedbackClient.setOutcome('success');
  await fillField(MESSAGE_FIELD, 'Could Tuck wear a hat?');
  await pressButton('Send');

  expect(screen.getByRole('heading', { name: 'Your messages' })).toBeOnTheScreen();
  expect(readStoredValue(services.storage, 'feedbackOutbox')).toMatchObject([
    { message: 'Could Tuck wear a hat?', status: 'sent' },
  ]);
});

test('keeps the text and sends nothing when the outbox cannot be written', async () => {
  const services = await writeMessage(MESSAGE);
  services.storage.setString = () => {
    throw new Error('disk full');
  };

  await pressButton('Send');

  expect(screen.getByLabelText(MESSAGE_FIELD)).toHaveDisplayValue(MESSAGE);
  expect(getReceivedFeedback(services)).toEqual([]);
});

describe('leaving', () => {
  test('needs no confirmation with an empty form', async () => {
    await writeMessage('');

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });

  test('keeps unsent text when the user chooses to keep writing', async () => {
    await writeMessage(MESSAGE);

    await pressButton('Back');
    await pressButton('Keep writing');

    expect(screen.getByLabelText(MESSAGE_FIELD)).toHaveDisplayValue(MESSAGE);
  });

  test('by a reminder tap opens Home once the text is discarded', async () => {
    const { notifier } = await writeMessage(MESSAGE);
    act(() => notifier.pressReminder());
    await advanceTime(500);

    await pressButton('Discard');

    expect(screen.getByTestId('tab-home')).toBeSelected();
  });

  test('returns to Settings when the user discards unsent text', async () => {
    await writeMessage(MESSAGE);

    await pressButton('Back');
    await pressButton('Discard');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });
});
