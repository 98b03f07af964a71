import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import type { FolderItem } from '@/api/generated/api.schemas';
import { Icon, Row, Text, Touchable } from '@/components/common';
import { useBounce } from '@/hooks/common/useBounce';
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
      {DIRECTIONS.map(({ value, label, countField, icon }) => (
        <VoteButton
          key={value}
          label={`${label} ${item.title}`}
          icon={icon}
          voteCount={votedItem[countField]}
          isSelected={votedItem.myVote === value}
          onPress={votedItem.myVote === value ? offerVoteRemoval : () => setMyVote(value)}
        />
      ))}
    </Row>
  );
}

type VoteButtonProps = {
  label: string;
  icon: 'thumb-up' | 'thumb-down';
  voteCount: number;
  isSelected: boolean;
  onPress: () => void;
};

function VoteButton({ label, icon, voteCount, isSelected, onPress }: VoteButtonProps) {
  const { bounceStyle, startBounce } = useBounce();
  const color = isSelected ? 'textInverse' : 'textSecondary';

  function handlePress() {
    if (!isSelected) startBounce();
    onPress();
  }

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={`${label}, ${formatPlural(voteCount, 'vote')}`}
      haptic="selection"
      onPress={handlePress}
      style={styles.touchTarget}
    >
      <Row gap="xs" justify="center" style={[styles.chip, isSelected && styles.selectedChip]}>
        <Animated.View style={bounceStyle}>
          <Icon name={isSelected ? icon : `${icon}-outline`} size={16} color={isSelected ? 'accent' : color} />
        </Animated.View>
        <Text variant="secondary" weight="medium" color={color}>
          {voteCount}
        </Text>
      </Row>
    </Touchable>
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
