import { View } from 'react-native';

import { useIsOnline } from '@/hooks/common/useIsOnline';
import { removeMutation, replayMutations } from '@/hooks/offline/mutationQueue';
import { confirmAction } from '@/stores/dialogStore';
import { dismissRejectedMutations, type PendingMutation, useMutationQueueStore } from '@/stores/mutationQueueStore';
import { formatPlural } from '@/utils/format';

import { Button } from './Button';
import { ListRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

const MAX_LISTED_COUNT = 20;

type Props = Pick<SheetProps, 'isOpen' | 'onClose'>;

async function discardMutation(mutation: PendingMutation) {
  const isConfirmed = await confirmAction({
    title: 'Discard this change?',
    message: `"${mutation.description}" won't be saved. Your other changes will carry on syncing.`,
    confirmLabel: 'Discard',
    isDestructive: true,
  });
  if (isConfirmed) await removeMutation(mutation);
}

export function PendingChangesSheet(props: Props) {
  const mutations = useMutationQueueStore((state) => state.pendingMutations);
  const isOnline = useIsOnline();
  const unlistedCount = mutations.length - MAX_LISTED_COUNT;
  return (
    <Sheet {...props} title="Waiting to sync">
      <Text variant="secondary" color="textSecondary">
        These changes are saved on your phone. They will sync as soon as we can reach Twirl.
      </Text>
      <View>
        {mutations.slice(0, MAX_LISTED_COUNT).map((mutation, index) => (
          <ListRow
            key={mutation.id}
            icon="clock-outline"
            title={mutation.description}
            hasDivider={index < mutations.length - 1}
            // Online, the first mutation is the one that keeps failing and holds up the others.
            trailing={
              isOnline &&
              index === 0 && (
                <Button label="Discard" variant="secondary" size="small" onPress={() => discardMutation(mutation)} />
              )
            }
          />
        ))}
        {unlistedCount > 0 && (
          <ListRow icon="dots-horizontal" title={formatPlural(unlistedCount, 'more change')} hasDivider={false} />
        )}
      </View>
      {isOnline && <Button label="Try again now" onPress={replayMutations} />}
    </Sheet>
  );
}

export function RejectedChangesSheet(props: Props) {
  const mutations = useMutationQueueStore((state) => state.rejectedMutations);
  return (
    <Sheet {...props} title="Not saved">
      <View>
        {mutations.map(({ id, description, message }, index) => (
          <ListRow
            key={id}
            icon="alert-circle-outline"
            title={description}
            description={message}
            hasDivider={index < mutations.length - 1}
          />
        ))}
      </View>
      <Button label="Dismiss" onPress={dismissRejectedMutations} />
    </Sheet>
  );
}
