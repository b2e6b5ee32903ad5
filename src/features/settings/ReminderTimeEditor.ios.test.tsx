import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, openSettings, pressButton } from '../../../test/renderApp';

test.each([
  ['Save', '2027-03-10T17:30:00.000Z'],
  ['Close', '2027-03-10T19:00:00.000Z'],
])(
  'after the wheel is set to 18:30, "%s" leaves the reminder at %s',
  async (buttonName, expectedTime) => {
    const services = await openSettings();
    await pressButton(/^Time:/);

    fireEvent(screen.getByLabelText('Reminder time'), 'change', '18:30');
    await advanceTime(0);
    await pressButton(buttonName);

    expect(services.notifier.getNextReminderTime()).toBe(expectedTime);
  },
);
