import { StyleSheet } from 'react-native';

import { Card, IconCircle, type IconName, ListRow } from '@/components/common';
import { spacing } from '@/styles/tokens';

type Props = { icon: IconName; title: string; description: string; onPress: () => void };

export function SummaryCard({ icon, ...rowProps }: Props) {
  return (
    <Card style={styles.card}>
      <ListRow {...rowProps} leading={<IconCircle icon={icon} size={44} fill="background" />} hasDivider={false} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
});
