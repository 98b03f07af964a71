import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/styles/tokens';

import { RemoteImage } from './RemoteImage';
import { Text } from './Text';

const INITIAL_SIZE_RATIO = 0.42;

type Props = { url: string | null | undefined; name: string; size?: number };

/** A round profile picture, or the name's initial when there is none. */
export function UserAvatar({ url, name, size = 40 }: Props) {
  const dimensions = { width: size, height: size };
  if (url) return <RemoteImage url={url} radius={radii.circle} style={dimensions} />;
  const [initial = ''] = name.trim();
  return (
    <View aria-hidden style={[styles.circle, dimensions]}>
      <Text weight="bold" allowFontScaling={false} style={{ fontSize: size * INITIAL_SIZE_RATIO, lineHeight: size }}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', borderRadius: radii.circle, backgroundColor: colors.accentSubtle },
});
