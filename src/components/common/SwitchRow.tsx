import { Switch } from 'react-native';

import { triggerHaptic } from '@/services/haptics';
import { colors } from '@/styles/tokens';

import { ListRow, type ListRowProps } from './ListRow';

const SWITCH_COLORS = {
  trackColor: { false: colors.borderStrong, true: colors.surfaceInverse },
  ios_backgroundColor: colors.borderStrong,
  thumbColor: colors.background,
  activeThumbColor: colors.background,
};

type Props = Pick<ListRowProps, 'title' | 'description' | 'icon' | 'hasDivider'> & {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
};

export function SwitchRow({ value, onChange, disabled, ...rowProps }: Props) {
  function handleValueChange(nextValue: boolean) {
    triggerHaptic('selection');
    onChange(nextValue);
  }

  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          accessible
          accessibilityLabel={rowProps.title}
          accessibilityState={{ checked: value }}
          value={value}
          disabled={disabled}
          onValueChange={handleValueChange}
          {...SWITCH_COLORS}
        />
      }
    />
  );
}
