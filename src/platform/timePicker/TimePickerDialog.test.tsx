import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { TimePickerDialog } from './TimePickerDialog';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

function getDialogOptions() {
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

test('opens on mount with the time as a UTC instant', () => {
  render(<TimePickerDialog time="20:00" onChange={jest.fn()} />);

  expect(getDialogOptions()).toMatchObject({
    mode: 'time',
    timeZoneName: 'UTC',
    value: new Date('2000-01-01T20:00Z'),
  });
});

test('does not open again when its props change', () => {
  render(<TimePickerDialog time="20:00" onChange={jest.fn()} />);

  screen.rerender(<TimePickerDialog time="07:05" onChange={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('reports the confirmed time to the latest onChange', () => {
  const onChange = jest.fn();
  render(<TimePickerDialog time="20:00" onChange={jest.fn()} />);
  screen.rerender(<TimePickerDialog time="20:00" onChange={onChange} />);

  getDialogOptions().onValueChange({}, new Date('2000-01-01T07:05Z'));

  expect(onChange.mock.calls).toEqual([['07:05']]);
});

test('reports a cancelled dialog', () => {
  const onDismiss = jest.fn();
  render(<TimePickerDialog time="20:00" onChange={jest.fn()} onDismiss={onDismiss} />);

  getDialogOptions().onDismiss();

  expect(onDismiss).toHaveBeenCalledTimes(1);
});

test('closes on unmount', () => {
  render(<TimePickerDialog time="20:00" onChange={jest.fn()} />);

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss.mock.calls).toEqual([['time']]);
});
