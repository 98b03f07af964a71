import { useState } from 'react';

import { getErrorMessage } from '@/api/errors';
import { Button, QueryView, Screen, ScrollContent, Sheet, Text, TextField } from '@/components/common';
import { DeletionWarnings } from '@/components/trust/DeletionWarnings';
import { type Fact, FactList } from '@/components/trust/FactList';
import { IntroCard, IntroSkeleton } from '@/components/trust/IntroCard';
import { useMe } from '@/hooks/auth/useMe';
import { useSheet } from '@/hooks/common/useSheet';
import { useDeleteAccount, useDeletionSummary } from '@/hooks/trust/useAccountDeletion';
import type { RootScreenProps } from '@/types/navigation';
import wardrobeIllustration from '@assets/illustrations/wardrobe.webp';

const CONSEQUENCES: Fact[] = [
  {
    icon: 'eye-off-outline',
    title: 'You disappear at once',
    description: "You're signed out everywhere, and nobody can see your profile or looks.",
  },
  {
    icon: 'trash-can-outline',
    title: 'Your data is erased',
    description: 'Photos, avatars, wardrobe, looks and comments are gone within 30 days.',
  },
  {
    icon: 'folder-account-outline',
    title: 'Shared folders carry on',
    description: 'Each passes to the member who joined first.',
  },
  {
    icon: 'package-variant-closed',
    title: 'Orders become anonymous',
    description: 'We keep them for accounting, without your name or address.',
  },
];

export function DeleteAccountScreen({ navigation }: RootScreenProps<'DeleteAccount'>) {
  const { data: me } = useMe();
  const query = useDeletionSummary();
  const confirmationSheet = useSheet();
  if (!me) return null;

  return (
    <Screen
      title="Delete account"
      footer={query.data && <Button label="Delete my account" variant="danger" onPress={confirmationSheet.open} />}
    >
      <QueryView query={query} skeleton={<IntroSkeleton />}>
        {(summary) => (
          <ScrollContent onRefresh={query.refetch}>
            <IntroCard
              illustration={wardrobeIllustration}
              title="Leaving Twirl?"
              message="Deleting your account can't be undone."
            />
            <DeletionWarnings summary={summary} />
            <FactList title="What happens" facts={CONSEQUENCES} />
            <Button
              label="Download my data first"
              icon="tray-arrow-down"
              variant="secondary"
              onPress={() => navigation.navigate('DataExport')}
            />
          </ScrollContent>
        )}
      </QueryView>
      <Sheet {...confirmationSheet.props} title="Delete for good?">
        <ConfirmationForm handle={me.handle} />
      </Sheet>
    </Screen>
  );
}

function ConfirmationForm({ handle }: { handle: string }) {
  const [typedText, setTypedText] = useState('');
  const deletion = useDeleteAccount();
  const typedHandle = typedText.trim().replace(/^@/, '').toLowerCase();
  return (
    <>
      <Text color="textSecondary">
        To confirm, type your username, <Text weight="bold">{handle}</Text>
      </Text>
      <TextField
        label="Username"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        value={typedText}
        onChangeText={setTypedText}
        error={deletion.isError ? getErrorMessage(deletion.error) : undefined}
      />
      <Button
        label="Delete for good"
        variant="danger"
        disabled={typedHandle !== handle}
        isLoading={deletion.isPending}
        onPress={() => deletion.mutate(typedHandle)}
      />
    </>
  );
}
