import type { ReactNode } from 'react';

import { Card, Column, IconCircle, type IconName, Row, Text } from '@/components/common';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';

type Props = { icon: IconName; title: string; text: string; action?: ReactNode };

export function InfoCard({ icon, title, text, action }: Props) {
  const isLargeText = useIsLargeText();
  return (
    <Card>
      <Row gap="md">
        {!isLargeText && <IconCircle icon={icon} size={40} fill="background" />}
        <Column flex={1}>
          <Text variant="secondary" weight="semibold">
            {title}
          </Text>
          <Text selectable variant="secondary" color="textSecondary">
            {text}
          </Text>
        </Column>
        {action}
      </Row>
    </Card>
  );
}
