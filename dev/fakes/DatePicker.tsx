import type { DatePickerProps } from '@/services/types';
import { colors, fontFamilies, radii, spacing, typography } from '@/styles/tokens';

const INPUT_STYLE = {
  padding: spacing.lg,
  border: 'none',
  borderRadius: radii.card,
  backgroundColor: colors.surface,
  fontFamily: fontFamilies.medium,
  fontSize: typography.body.fontSize,
};

export function FakeDatePicker({ value, onChange, minimumDate, maximumDate }: DatePickerProps) {
  return (
    <input
      type="date"
      aria-label="Date"
      defaultValue={value}
      min={minimumDate}
      max={maximumDate}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={INPUT_STYLE}
    />
  );
}
