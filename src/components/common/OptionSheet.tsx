import { View } from 'react-native';

import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { ListRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

export type SheetOption = {
  icon: IconName;
  title: string;
  description?: string;
  isDestructive?: boolean;
  onPress: () => void;
};

type Props = Omit<SheetProps, 'children'> & { options: SheetOption[] };

/** A sheet of actions. It closes when one is chosen. */
export function OptionSheet({ options, ...sheetProps }: Props) {
  return (
    <Sheet {...sheetProps}>
      <View>
        {options.map(({ icon, onPress, ...rowProps }) => (
          <ListRow
            key={rowProps.title}
            {...rowProps}
            hasDivider={false}
            leading={
              rowProps.isDestructive ? (
                <IconCircle icon={icon} fill="dangerSubtle" color="danger" />
              ) : (
                <IconCircle icon={icon} fill="accentSubtle" />
              )
            }
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
