import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Chip, Row, SectionHeader, Sheet, TextField } from '@/components/common';
import { useSheet } from '@/hooks/common/useSheet';
import { useGarments } from '@/hooks/wardrobe/queries';
import { spacing } from '@/styles/tokens';
import { setMembership } from '@/utils/collections';
import { listTags } from '@/utils/wardrobe/garments';

const MAX_TAG_COUNT = 20;
const MAX_TAG_LENGTH = 30;
const MAX_SUGGESTION_COUNT = 8;

type Props = { tags: string[]; onChange: (tags: string[]) => void };

export function TagField({ tags, onChange }: Props) {
  const sheet = useSheet();

  function addTag(tag: string) {
    sheet.close();
    onChange(setMembership(tags, tag, true));
  }

  return (
    <View>
      <SectionHeader title="Tags" />
      <Row wrap style={styles.chips}>
        {tags.map((tag) => (
          <Chip
            key={tag}
            label={tag}
            icon="close"
            accessibilityLabel={`Remove tag ${tag}`}
            onPress={() => onChange(setMembership(tags, tag, false))}
          />
        ))}
        {tags.length < MAX_TAG_COUNT && <Chip label="Add tag" icon="plus" onPress={sheet.open} />}
      </Row>
      <Sheet {...sheet.props} title="Add a tag">
        <NewTagForm currentTags={tags} onAdd={addTag} />
      </Sheet>
    </View>
  );
}

function NewTagForm({ currentTags, onAdd }: { currentTags: string[]; onAdd: (tag: string) => void }) {
  const [text, setText] = useState('');
  const newTag = text.trim().toLowerCase();
  const suggestions = listTags(useGarments().data ?? [])
    .filter((tag) => tag.includes(newTag) && !currentTags.includes(tag))
    .slice(0, MAX_SUGGESTION_COUNT);
  return (
    <>
      <TextField
        label="Tag"
        isLabelHidden
        icon="tag-outline"
        placeholder="Work, vintage, gym"
        autoCapitalize="none"
        maxLength={MAX_TAG_LENGTH}
        returnKeyType="done"
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => newTag && onAdd(newTag)}
      />
      {suggestions.length > 0 && (
        <Row wrap style={styles.chips}>
          {suggestions.map((tag) => (
            <Chip key={tag} label={tag} icon="plus" accessibilityLabel={`Add tag ${tag}`} onPress={() => onAdd(tag)} />
          ))}
        </Row>
      )}
      <Button label="Add" disabled={newTag === ''} onPress={() => onAdd(newTag)} />
    </>
  );
}

const styles = StyleSheet.create({
  chips: { columnGap: spacing.sm },
});
