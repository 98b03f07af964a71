import { StyleSheet } from 'react-native';

import { sizes } from '@/styles/tokens';

import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = { title: string; action?: { label: string; accessibilityLabel?: string; onPress: () => void } };

export function SectionHeader({ title, action }: Props) {
  return (
    <Row gap="md" style={styles.header}>
      <Text role="heading" variant="subheading" style={styles.title}>
        {title}
      </Text>
      {action && (
        <Touchable
          accessibilityLabel={action.accessibilityLabel ?? action.label}
          onPress={() => action.onPress()}
          style={styles.action}
        >
          <Text variant="secondary" weight="semibold">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.touchTarget },
  title: { flex: 1 },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
