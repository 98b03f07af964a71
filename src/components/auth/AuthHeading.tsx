import type { ReactNode } from 'react';

import { Column, IconCircle, type IconName, Text } from '@/components/common';

type Props = { icon: IconName; title: string; children: ReactNode };

export function AuthHeading({ icon, title, children }: Props) {
  return (
    <Column gap="lg">
      <IconCircle icon={icon} size={56} fill="accentSubtle" />
      <Column gap="xs">
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text color="textSecondary">{children}</Text>
      </Column>
    </Column>
  );
}
