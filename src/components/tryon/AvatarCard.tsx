import type { Avatar } from '@/api/generated/api.schemas';
import { Badge, Column, Icon, OptionSheet, Row, Sheet, type SheetOption, Text, Touchable } from '@/components/common';
import { useOpenTab } from '@/hooks/common/useAppNavigation';
import { useSheet } from '@/hooks/common/useSheet';
import { useDeleteAvatar } from '@/hooks/tryon/useAvatars';
import { confirmAction } from '@/stores/dialogStore';
import { selectAvatar } from '@/stores/tryOnStore';

import { AvatarPhoto } from './AvatarPhoto';
import { RenameAvatarForm } from './RenameAvatarForm';

type Props = { avatar: Avatar };

export function AvatarCard({ avatar }: Props) {
  const openTab = useOpenTab();
  const menuSheet = useSheet();
  const renameSheet = useSheet();
  const deletion = useDeleteAvatar(avatar.id);

  function openStudio() {
    selectAvatar(avatar.id);
    openTab('TryOn');
  }

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: `Delete “${avatar.name}”?`,
      message: "The photo and every try-on made with it will be deleted. You can't undo this.",
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  const readyOptions: SheetOption[] = [
    {
      icon: 'auto-fix',
      title: 'Try on clothes',
      description: 'Use this avatar for your next try-on',
      onPress: openStudio,
    },
    { icon: 'pencil-outline', title: 'Rename', description: 'Only you see this name', onPress: renameSheet.open },
  ];
  const deleteOption: SheetOption = {
    icon: 'trash-can-outline',
    title: 'Delete',
    description: 'Remove the photo and its try-ons',
    isDestructive: true,
    onPress: confirmDeletion,
  };
  const analysisCaption = avatar.status === 'pending' ? 'Checking photo' : undefined;

  return (
    <Column>
      <Touchable accessibilityLabel={`Options for ${avatar.name}`} onPress={menuSheet.open}>
        <Column gap="sm">
          <AvatarPhoto
            url={avatar.framedPhotoUrl ?? avatar.thumbnailUrl}
            processingCaption={deletion.isPending ? 'Deleting' : analysisCaption}
          >
            {avatar.status === 'rejected' && <Badge label="Can't be used" icon="alert-circle-outline" tone="danger" />}
          </AvatarPhoto>
          <Row gap="xs">
            <Column flex={1}>
              <Text variant="subheading" numberOfLines={1}>
                {avatar.name}
              </Text>
            </Column>
            <Icon name="dots-horizontal" color="textSecondary" />
          </Row>
        </Column>
      </Touchable>
      <Text variant="caption" color={avatar.rejectionMessage ? 'danger' : 'textSecondary'}>
        {avatar.rejectionMessage ?? (avatar.isSelf ? 'Your photo' : 'Added with their consent')}
      </Text>
      <OptionSheet
        {...menuSheet.props}
        title={avatar.name}
        options={avatar.status === 'ready' ? [...readyOptions, deleteOption] : [deleteOption]}
      />
      <Sheet {...renameSheet.props} title="Rename avatar">
        <RenameAvatarForm avatar={avatar} onRenamed={renameSheet.close} />
      </Sheet>
    </Column>
  );
}
