import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, radii } from '@/styles/tokens';

import { Icon } from './Icon';
import { RemoteImage } from './RemoteImage';
import { SelectionOutline } from './SelectionOutline';
import { Touchable } from './Touchable';

type Props = {
  imageUrl: string | null | undefined;
  accessibilityLabel: string;
  onPress?: () => void;
  onLongPress?: () => void;
  /** Leave undefined outside a selection mode. */
  isSelected?: boolean;
  /** Width in points. Defaults to the parent's width. */
  size?: number;
  aspectRatio?: number;
  /** Overlays, such as a badge. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

/** A garment's cut-out on a `surface` tile. */
export function GarmentTile({
  imageUrl,
  accessibilityLabel,
  onPress,
  onLongPress,
  isSelected,
  size,
  aspectRatio = 1,
  children,
  style,
}: Props) {
  const tileStyle = [styles.tile, { width: size, aspectRatio }, style];
  const content = (
    <>
      <RemoteImage
        url={imageUrl}
        isTransparent
        contentFit="contain"
        accessibilityLabel={onPress ? '' : accessibilityLabel}
        style={styles.image}
      />
      {!imageUrl && (
        <View style={styles.placeholder}>
          <Icon name="hanger" color="borderStrong" />
        </View>
      )}
      {children}
      {isSelected && <SelectionOutline />}
    </>
  );
  if (!onPress) return <View style={tileStyle}>{content}</View>;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      style={tileStyle}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.surface },
  placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  image: { position: 'absolute', top: '9%', right: '9%', bottom: '9%', left: '9%' },
});
