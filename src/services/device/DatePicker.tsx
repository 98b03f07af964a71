import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Button, Platform } from 'react-native';

import { colors } from '@/styles/tokens';
import { formatDate, parseDate, toCalendarDate } from '@/utils/dates';

import type { DatePickerProps } from '../types';

/** An inline calendar on iOS. On Android, the system dialog and a button that reopens it. */
export function DatePicker({ value, onChange, minimumDate, maximumDate }: DatePickerProps) {
  const isDialog = Platform.OS === 'android';
  const [isDialogOpen, setIsDialogOpen] = useState(true);

  if (isDialog && !isDialogOpen) {
    return <Button title={formatDate(value)} color={colors.surfaceInverse} onPress={() => setIsDialogOpen(true)} />;
  }
  return (
    <DateTimePicker
      mode="date"
      display={isDialog ? 'default' : 'inline'}
      themeVariant="light"
      accentColor={colors.text}
      value={parseDate(value)}
      minimumDate={minimumDate ? parseDate(minimumDate) : undefined}
      maximumDate={maximumDate ? parseDate(maximumDate) : undefined}
      onValueChange={(_event, date) => {
        setIsDialogOpen(false);
        onChange(toCalendarDate(date));
      }}
      onDismiss={() => setIsDialogOpen(false)}
    />
  );
}
