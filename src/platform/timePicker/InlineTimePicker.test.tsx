import { fireEvent, render, screen } from '@testing-library/react-native';
import { InlineTimePicker } from './InlineTimePicker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

test('shows the time as a UTC instant', () => {
  render(<InlineTimePicker time="20:00" accessibilityLabel="Reminder time" onChange={jest.fn()} />);

  expect(screen.getByLabelText('Reminder time').props).toMatchObject({
    timeZoneName: 'UTC',
    value: new Date('2000-01-01T20:00Z'),
  });
});

test('reports the selected time', () => {
  const onChange = jest.fn();
  render(<InlineTimePicker time="20:00" accessibilityLabel="Reminder time" onChange={onChange} />);

  fireEvent(
    screen.getByLabelText('Reminder time'),
    'valueChange',
    {},
    new Date('2000-01-01T07:05Z'),
  );

  expect(onChange.mock.calls).toEqual([['07:05']]);
});
