import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { IconCircle, PhotoSourceSheet, type SheetOption, Touchable, UserAvatar } from '@/components/common';
import { useSheet } from '@/hooks/common/useSheet';
import type { LocalMedia } from '@/services/types';
import { colors, radii } from '@/styles/tokens';

const PHOTO_SIZE = 104;

type Props = { url: string | null; isUploading: boolean; onPick: (photo: LocalMedia) => void; onRemove: () => void };

export function ProfilePhotoField({ url, isUploading, onPick, onRemove }: Props) {
  const sheet = useSheet();
  const removeOption: SheetOption = {
    icon: 'trash-can-outline',
    title: 'Remove photo',
    description: 'Show your initial instead',
    isDestructive: true,
    onPress: onRemove,
  };
  return (
    <>
      <Touchable
        accessibilityLabel={url ? 'Change profile photo' : 'Add a profile photo'}
        disabled={isUploading}
        onPress={sheet.open}
        style={styles.button}
      >
        {url ? (
          <UserAvatar url={url} name="" size={PHOTO_SIZE} />
        ) : (
          <IconCircle icon="account-outline" size={PHOTO_SIZE} fill="accentSubtle" />
        )}
        {isUploading && (
          <ActivityIndicator aria-hidden color={colors.textInverse} style={[StyleSheet.absoluteFill, styles.spinner]} />
        )}
        <View style={styles.cameraBadge}>
          <IconCircle icon="camera-outline" size={32} fill="surfaceInverse" color="textInverse" />
        </View>
      </Touchable>
      <PhotoSourceSheet
        {...sheet.props}
        title="Profile photo"
        extraOptions={url ? [removeOption] : []}
        onPick={([photo]) => photo && onPick(photo)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center' },
  spinner: { borderRadius: radii.circle, backgroundColor: colors.backdrop },
  cameraBadge: {
    position: 'absolute',
    right: -3,
    bottom: -3,
    padding: 3,
    borderRadius: radii.circle,
    backgroundColor: colors.background,
  },
});
