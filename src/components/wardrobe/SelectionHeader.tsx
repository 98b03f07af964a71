import { StyleSheet } from 'react-native';

import { IconButton, Row, Text } from '@/components/common';
import type { Selection } from '@/hooks/wardrobe/useSelection';
import { sizes, spacing } from '@/styles/tokens';

type Props = { selection: Selection };

export function SelectionHeader({ selection }: Props) {
  return (
    <Row gap="xs" style={styles.header}>
      <IconButton icon="close" accessibilityLabel="Cancel selection" onPress={selection.clear} />
      <Text role="heading" aria-live="polite" variant="heading">
        {selection.ids.length} selected
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.header, paddingHorizontal: spacing.xs },
});
