import { StyleSheet } from 'react-native';

import type { Folder } from '@/api/generated/api.schemas';
import { createFolderInvite, revokeFolderInvite } from '@/api/generated/folders';
import { Button, Icon, IconButton, Row, Sheet, Text } from '@/components/common';
import { confirmAndSend } from '@/hooks/common/confirmAndSend';
import { useSheet } from '@/hooks/common/useSheet';
import { folderKeys } from '@/hooks/folders/folderCache';
import { useFolderMutation, useIsFolderOwner } from '@/hooks/folders/useFolders';
import { useShareLink } from '@/hooks/social/useShareLink';
import { showErrorToast, showToast } from '@/stores/toastStore';
import { colors, radii, spacing } from '@/styles/tokens';

type Props = { folder: Folder; size?: 'small'; variant?: 'primary' | 'dark' };

/** Any member can pass on the invite link. Only the owner can create it or turn it off. */
export function InviteButton({ folder, ...appearanceProps }: Props) {
  const { id, name, inviteCode } = folder;
  const isOwner = useIsFolderOwner(folder);
  const creation = useFolderMutation(() => createFolderInvite(id));
  const sheet = useSheet();
  if (!isOwner && !inviteCode) return null;

  function openSheet() {
    if (inviteCode) sheet.open();
    else creation.mutate(undefined, { onSuccess: sheet.open, onError: showErrorToast });
  }

  async function confirmAndRevokeLink() {
    sheet.close();
    const isRevoked = await confirmAndSend(() => revokeFolderInvite(id), folderKeys.all, {
      title: 'Turn off this link?',
      message: 'Nobody else will be able to join with it. Current members stay.',
      confirmLabel: 'Turn off',
    });
    if (isRevoked) showToast('Invite link turned off');
  }

  return (
    <>
      <Button
        label="Invite"
        icon="link-variant"
        {...appearanceProps}
        isLoading={creation.isPending}
        onPress={openSheet}
      />
      <Sheet {...sheet.props} title="Invite friends">
        {!!inviteCode && <InviteLink inviteCode={inviteCode} folderName={name} />}
        {isOwner && <Button label="Turn off this link" variant="text" size="small" onPress={confirmAndRevokeLink} />}
      </Sheet>
    </>
  );
}

function InviteLink({ inviteCode, folderName }: { inviteCode: string; folderName: string }) {
  const { url, shareLink, copyLink } = useShareLink(`/invites/${inviteCode}`, `Join ${folderName} on Twirl`);
  return (
    <>
      <Text color="textSecondary">Anyone with this link can join {folderName} to add items, vote and comment.</Text>
      <Row gap="sm" style={styles.link}>
        <Icon name="link-variant" size={20} color="textSecondary" />
        <Text variant="secondary" numberOfLines={1} style={styles.url}>
          {url}
        </Text>
        <IconButton icon="content-copy" accessibilityLabel="Copy link" onPress={copyLink} />
      </Row>
      <Button label="Share link" icon="export-variant" onPress={shareLink} />
    </>
  );
}

const styles = StyleSheet.create({
  link: { padding: spacing.xs, paddingLeft: spacing.md, borderRadius: radii.card, backgroundColor: colors.surface },
  url: { flex: 1 },
});
