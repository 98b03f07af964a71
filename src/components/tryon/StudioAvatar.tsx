import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { Badge, Button, RemoteImage, SelectSheet, Text, Touchable } from '@/components/common';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';
import { useSheet } from '@/hooks/common/useSheet';
import { useAvatars, useReadyAvatars } from '@/hooks/tryon/useAvatars';
import { selectAvatar } from '@/stores/tryOnStore';
import { colors, PORTRAIT_ASPECT_RATIO, radii, spacing } from '@/styles/tokens';
import avatarsIllustration from '@assets/illustrations/avatars.webp';

import { AvatarPhoto } from './AvatarPhoto';

/** The selected avatar, which opens a sheet of the others; or the prompt to add a first one. */
export function StudioAvatar() {
  const navigation = useAppNavigation();
  const { readyAvatars, selectedAvatar } = useReadyAvatars();
  const pendingAvatar = useAvatars().data?.find((avatar) => avatar.status === 'pending');
  const sheet = useSheet();

  if (!selectedAvatar) {
    if (pendingAvatar) return <AvatarPhoto url={pendingAvatar.thumbnailUrl} processingCaption="Checking photo" />;
    return (
      <Touchable
        accessibilityLabel="Start with a photo"
        onPress={() => navigation.navigate('AddAvatar')}
        style={styles.prompt}
      >
        <Image source={avatarsIllustration} accessibilityLabel="" contentFit="contain" style={styles.illustration} />
        <Text variant="subheading" align="center">
          Start with a photo
        </Text>
        <Text variant="secondary" color="textSecondary" align="center">
          Then try on anything.
        </Text>
      </Touchable>
    );
  }

  function openAvatarManager() {
    sheet.close();
    navigation.navigate('Avatars');
  }

  return (
    <>
      <Touchable accessibilityLabel={`Avatar: ${selectedAvatar.name}`} onPress={sheet.open}>
        <AvatarPhoto url={selectedAvatar.framedPhotoUrl}>
          <Badge label={selectedAvatar.name} trailingIcon="chevron-down" tone="overlay" />
        </AvatarPhoto>
      </Touchable>
      <SelectSheet
        {...sheet.props}
        title="Who's trying on?"
        value={selectedAvatar.id}
        onChange={selectAvatar}
        options={readyAvatars.map(({ id, name, framedPhotoUrl }) => ({
          value: id,
          label: name,
          leading: (
            <RemoteImage
              url={framedPhotoUrl}
              isPrivate
              aspectRatio={PORTRAIT_ASPECT_RATIO}
              radius={radii.chip}
              style={styles.thumbnail}
            />
          ),
        }))}
      >
        <Button
          label="Add or manage avatars"
          icon="account-multiple-plus-outline"
          variant="secondary"
          onPress={openAvatarManager}
        />
      </SelectSheet>
    </>
  );
}

const styles = StyleSheet.create({
  prompt: {
    aspectRatio: PORTRAIT_ASPECT_RATIO,
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  illustration: { flex: 1 },
  thumbnail: { width: 48 },
});
