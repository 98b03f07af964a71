import { AnimatedListItem, Column, IconButton, Notice, Row, SectionHeader, Text } from '@/components/common';
import { TaggedItemSummary } from '@/components/looks/TaggedItemSummary';
import type { DraftTag } from '@/utils/lookDraft';

type Props = { tags: DraftTag[]; onAdd: () => void; onRemove: (tag: DraftTag) => void };

export function DraftTagList({ tags, onAdd, onRemove }: Props) {
  return (
    <Column>
      <SectionHeader title="Tagged items" action={{ label: 'Add a tag', onPress: onAdd }} />
      {tags.length === 0 ? (
        <Notice icon="tag-outline" message="People can try on what you tag, and you earn 10% when they buy it." />
      ) : (
        <Column gap="sm">
          {tags.map((tag) => (
            <AnimatedListItem key={tag.id}>
              <Row gap="sm">
                <Column flex={1}>
                  <TaggedItemSummary item={tag} />
                </Column>
                <IconButton
                  icon="close"
                  color="textSecondary"
                  accessibilityLabel={`Remove tag: ${tag.product.title}`}
                  onPress={() => onRemove(tag)}
                />
              </Row>
            </AnimatedListItem>
          ))}
          <Text variant="caption" color="textSecondary">
            Drag a pin to move it. Tap another garment to tag it too.
          </Text>
        </Column>
      )}
    </Column>
  );
}
