import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { DatePicker, openAndroidDateDialog } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const JUST_AFTER_MIDNIGHT = new Date(2027, 4, 13, 0, 30);

test('the inline calendar reports the local date', () => {
  const onChange = jest.fn();
  render(<DatePicker value="2027-05-01" onChange={onChange} />);

  fireEvent(screen.root, 'valueChange', {}, JUST_AFTER_MIDNIGHT);

  expect(onChange).toHaveBeenCalledWith('2027-05-13');
});

test('a confirmed dialog resolves to the local date', async () => {
  jest
    .mocked(DateTimePickerAndroid.open)
    .mockImplementation(({ onValueChange }) => onValueChange({}, JUST_AFTER_MIDNIGHT));

  expect(await openAndroidDateDialog({ value: '2027-05-01' })).toBe('2027-05-13');
});

test('a dismissed dialog resolves to null', async () => {
  jest.mocked(DateTimePickerAndroid.open).mockImplementation(({ onDismiss }) => onDismiss());

  expect(await openAndroidDateDialog({ value: '2027-05-01' })).toBeNull();
});
