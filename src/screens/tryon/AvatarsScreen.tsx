import { Button, EmptyState, List, Notice, QueryView, Screen, SkeletonGrid, Text } from '@/components/common';
import { AvatarCard } from '@/components/tryon/AvatarCard';
import { MAX_AVATAR_COUNT, useAvatars } from '@/hooks/tryon/useAvatars';
import { PORTRAIT_ASPECT_RATIO } from '@/styles/tokens';
import type { RootScreenProps } from '@/types/navigation';
import avatarsIllustration from '@assets/illustrations/avatars.webp';

export function AvatarsScreen({ navigation }: RootScreenProps<'Avatars'>) {
  const query = useAvatars();
  const avatars = query.data ?? [];
  const usedCount = avatars.filter((avatar) => avatar.status !== 'rejected').length;
  const addAction = { label: 'Add an avatar', onPress: () => navigation.navigate('AddAvatar') };

  const footer =
    usedCount < MAX_AVATAR_COUNT ? (
      <>
        <Text variant="caption" color="textSecondary" align="center">
          {usedCount} of {MAX_AVATAR_COUNT} used · Only you can see your avatars
        </Text>
        <Button {...addAction} icon="plus" />
      </>
    ) : (
      <Notice message={`You can keep up to ${MAX_AVATAR_COUNT} avatars. Delete one to add another.`} />
    );

  return (
    <Screen title="Avatars" footer={avatars.length > 0 && footer}>
      <QueryView
        query={query}
        skeleton={<SkeletonGrid rowCount={2} aspectRatio={PORTRAIT_ASPECT_RATIO} hasCaption />}
        empty={
          <EmptyState
            illustration={avatarsIllustration}
            title="No avatars yet"
            message="Add a full-body photo of you, or of a friend who agrees, and try clothes on it."
            action={addAction}
          />
        }
      >
        {() => (
          <List
            data={avatars}
            numColumns={2}
            keyExtractor={(avatar) => avatar.id}
            renderItem={(avatar) => <AvatarCard key={avatar.id} avatar={avatar} />}
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
    </Screen>
  );
}
