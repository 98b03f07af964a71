import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';
import { Touchable } from './Touchable';

type Props<Value extends string> = Omit<SheetProps, 'children'> & {
  options: readonly { value: Value; label: string; description?: string; leading?: ReactNode }[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** Shown below the options. */
  children?: ReactNode;
};

/** A sheet that picks one value. It closes when one is chosen. */
export function SelectSheet<Value extends string>({ options, value, onChange, children, ...sheetProps }: Props<Value>) {
  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup">
        {options.map((option, index) => (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            accessibilityLabel={option.label}
            haptic="selection"
            onPress={() => {
              sheetProps.onClose();
              onChange(option.value);
            }}
          >
            <ListRow
              title={option.label}
              description={option.description}
              leading={option.leading}
              hasDivider={index < options.length - 1}
              trailing={
                option.value === value ? (
                  <Icon name="check-circle" />
                ) : (
                  <Icon name="circle-outline" color="borderStrong" />
                )
              }
            />
          </Touchable>
        ))}
      </View>
      {children}
    </Sheet>
  );
}
