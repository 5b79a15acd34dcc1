import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { setTimeZone } from '../../test/time-zone';
import { MAX_DATE, MIN_DATE, toCalendarDate } from '../domain/calendar-date';
import type { DatePickerProps } from '../services/native-views';

import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

beforeEach(() => jest.clearAllMocks());

function buildPicker(props: Partial<DatePickerProps> = {}) {
  return (
    <DatePicker
      value="2026-06-07"
      languageTag="de"
      colorScheme="light"
      accentColor="#000"
      onChange={jest.fn()}
      onDismiss={jest.fn()}
      {...props}
    />
  );
}

function getNativeProps() {
  const nativePicker = Platform.OS === 'ios' ? DateTimePicker : DateTimePickerAndroid.open;
  return (nativePicker as jest.Mock).mock.lastCall[0];
}

describe.each(['Europe/Berlin', 'Pacific/Honolulu', 'Pacific/Auckland'])('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  test('passes the value and the bounds as local days', () => {
    render(buildPicker());
    const { value, minimumDate, maximumDate } = getNativeProps();
    expect([value, minimumDate, maximumDate].map(toCalendarDate)).toEqual([
      '2026-06-07',
      MIN_DATE,
      MAX_DATE,
    ]);
  });

  test.each([0, 23])('reports the local day of a selection at hour %d', (hour) => {
    const onChange = jest.fn();
    render(buildPicker({ onChange }));
    getNativeProps().onValueChange({}, new Date(2026, 5, 8, hour, 30));
    expect(onChange).toHaveBeenCalledWith('2026-06-08');
  });
});

test('reports to the latest onChange', () => {
  const onChange = jest.fn();
  render(buildPicker()).rerender(buildPicker({ onChange }));
  getNativeProps().onValueChange({}, new Date(2026, 5, 8));
  expect(onChange).toHaveBeenCalledTimes(1);
});

if (Platform.OS === 'android') {
  test('does not reopen the dialog when the value and callbacks change', () => {
    render(buildPicker()).rerender(buildPicker({ value: '2026-06-08' }));
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('reports a closed dialog', () => {
    const onDismiss = jest.fn();
    render(buildPicker({ onDismiss }));
    getNativeProps().onDismiss();
    expect(onDismiss).toHaveBeenCalled();
  });

  test('closes the dialog on unmount without reporting a dismissal', () => {
    const onDismiss = jest.fn();
    render(buildPicker({ onDismiss })).unmount();
    getNativeProps().onDismiss();
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
    expect(onDismiss).not.toHaveBeenCalled();
  });
}
