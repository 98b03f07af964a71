import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { StyleSheet } from 'react-native';

import { colors } from '@/styles/tokens';
import { parseDate, toCalendarDate } from '@/utils/dates';

import type { DatePickerOptions, DatePickerProps } from '../types';

function toNativeOptions({ value, minimumDate, maximumDate }: DatePickerOptions) {
  return {
    mode: 'date' as const,
    value: parseDate(value),
    minimumDate: minimumDate ? parseDate(minimumDate) : undefined,
    maximumDate: maximumDate ? parseDate(maximumDate) : undefined,
  };
}

/** The inline calendar of iOS. */
export function DatePicker({ onChange, ...options }: DatePickerProps) {
  return (
    <DateTimePicker
      {...toNativeOptions(options)}
      display="inline"
      themeVariant="light"
      accentColor={colors.text}
      onValueChange={(_event, date) => onChange(toCalendarDate(date))}
      style={styles.calendar}
    />
  );
}

export function openAndroidDateDialog(options: DatePickerOptions) {
  return new Promise<string | null>((resolve) => {
    DateTimePickerAndroid.open({
      ...toNativeOptions(options),
      onValueChange: (_event, date) => resolve(toCalendarDate(date)),
      onDismiss: () => resolve(null),
      onError: () => resolve(null),
    });
  });
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
