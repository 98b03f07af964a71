import { StyleSheet, View } from 'react-native';

import type { Store } from '@/api/generated/api.schemas';
import { Icon, Row, Text } from '@/components/common';

type Props = { store: Store };

export function StoreName({ store }: Props) {
  return (
    <Row gap="xs" style={styles.shrink}>
      <Text variant="subheading" numberOfLines={1} style={styles.shrink}>
        {store.name}
      </Text>
      {store.verified && (
        <View accessible role="img" aria-label="Verified store">
          <Icon name="check-decagram" size={16} color="success" />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  shrink: { flexShrink: 1 },
});
