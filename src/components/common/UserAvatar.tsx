import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/styles/tokens';

import { RemoteImage } from './RemoteImage';
import { Text } from './Text';

const INITIAL_SIZE_RATIO = 0.42;

type Props = { url: string | null | undefined; name: string; size?: number };

/** A round profile picture, or the name's initial when there is none or it fails to load. */
export function UserAvatar({ url, name, size = 40 }: Props) {
  const dimensions = { width: size, height: size };
  const [initial = ''] = name.trim();
  const initialCircle = (
    <View aria-hidden style={[styles.circle, dimensions]}>
      <Text weight="bold" allowFontScaling={false} style={{ fontSize: size * INITIAL_SIZE_RATIO, lineHeight: size }}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
  return url ? (
    <RemoteImage url={url} fallback={initialCircle} radius={radii.circle} style={dimensions} />
  ) : (
    initialCircle
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', borderRadius: radii.circle, backgroundColor: colors.accentSubtle },
});
