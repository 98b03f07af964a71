import { StyleSheet } from 'react-native';

import { Card, IconCircle, type IconName, ListRow } from '@/components/common';
import { type ColorName, spacing } from '@/styles/tokens';

type Props = { icon: IconName; iconFill?: ColorName; title: string; description: string; onPress: () => void };

export function SummaryCard({ icon, iconFill = 'background', ...rowProps }: Props) {
  return (
    <Card style={styles.card}>
      <ListRow {...rowProps} leading={<IconCircle icon={icon} size={44} fill={iconFill} />} hasDivider={false} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
});
