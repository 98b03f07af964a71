import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/styles/tokens';

import { FirstLineIcon } from './FirstLineIcon';
import type { IconName } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import { type Tone, TONES } from './tones';

type Props = { message: string; title?: string; tone?: Tone; icon?: IconName; children?: ReactNode };

/** An inline message. The `danger` tone is announced by screen readers. */
export function Notice({ message, title, tone = 'accent', icon, children }: Props) {
  const { backgroundColor, color } = TONES[tone];
  const isError = tone === 'danger';
  return (
    <View role={isError ? 'alert' : undefined} aria-live="polite" style={[styles.notice, { backgroundColor }]}>
      <FirstLineIcon name={icon ?? (isError ? 'alert-circle-outline' : 'information-outline')} color={color} />
      <Column flex={1} gap="xs">
        {!!title && (
          <Text variant="secondary" weight="bold" color={color}>
            {title}
          </Text>
        )}
        <Text variant="secondary" color={color}>
          {message}
        </Text>
        {children}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md, borderRadius: radii.card },
});
