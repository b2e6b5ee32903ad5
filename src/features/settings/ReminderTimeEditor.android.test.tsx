import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, openSettings, pressButton } from '../../../test/renderApp';

test.each([
  ['change', '2027-03-10T17:30:00.000Z'],
  ['dismiss', '2027-03-10T19:00:00.000Z'],
])(
  'a %s event at 18:30 closes the dialog with the reminder at %s',
  async (eventName, expectedTime) => {
    const services = await openSettings();
    await pressButton(/^Time:/);

    fireEvent(screen.getByLabelText('Reminder time'), eventName, '18:30');
    await advanceTime(0);

    expect(screen.queryByLabelText('Reminder time')).toBeNull();
    expect(services.notifier.getNextReminderTime()).toBe(expectedTime);
  },
);
