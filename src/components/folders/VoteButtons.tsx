import { StyleSheet } from 'react-native';

import type { FolderItem } from '@/api/generated/api.schemas';
import { Icon, Row, Text, Touchable } from '@/components/common';
import { useVote } from '@/hooks/folders/useFolderItems';
import { showToast } from '@/stores/toastStore';
import { colors, radii, sizes, spacing } from '@/styles/tokens';
import { formatPlural } from '@/utils/format';

const DIRECTIONS = [
  { value: 1, label: 'Vote for', countField: 'upVotes', icon: 'thumb-up' },
  { value: -1, label: 'Vote against', countField: 'downVotes', icon: 'thumb-down' },
] as const;

type Props = { item: FolderItem };

export function VoteButtons({ item }: Props) {
  const { votedItem, setMyVote } = useVote(item);

  function offerVoteRemoval() {
    showToast("You've already voted", { kind: 'info', action: { label: 'Remove vote', onPress: () => setMyVote(0) } });
  }

  return (
    <Row gap="xs">
      {DIRECTIONS.map(({ value, label, countField, icon }) => {
        const isSelected = votedItem.myVote === value;
        const color = isSelected ? 'textInverse' : 'textSecondary';
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={`${label} ${item.title}, ${formatPlural(votedItem[countField], 'vote')}`}
            haptic="selection"
            onPress={isSelected ? offerVoteRemoval : () => setMyVote(value)}
            style={styles.touchTarget}
          >
            <Row gap="xs" justify="center" style={[styles.chip, isSelected && styles.selectedChip]}>
              <Icon name={isSelected ? icon : `${icon}-outline`} size={16} color={isSelected ? 'accent' : color} />
              <Text variant="secondary" weight="medium" color={color}>
                {votedItem[countField]}
              </Text>
            </Row>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    minWidth: 50,
    minHeight: 34,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.chip,
    backgroundColor: colors.surface,
  },
  selectedChip: { backgroundColor: colors.surfaceInverse },
});
