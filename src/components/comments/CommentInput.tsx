import { StyleSheet } from 'react-native';

import { IconButton, Row, TextField } from '@/components/common';
import { spacing } from '@/styles/tokens';
import { formatPlural } from '@/utils/format';

const MAX_COMMENT_LENGTH = 500;
/** The remaining length is shown from this number of characters. */
const LENGTH_HINT_THRESHOLD = 450;
const MAX_INPUT_HEIGHT = 120;

type Props = {
  value: string;
  onChange: (value: string) => void;
  onSubmit: (body: string) => void;
  isEditing?: boolean;
};

export function CommentInput({ value, onChange, onSubmit, isEditing }: Props) {
  const body = value.trim();
  const lengthHint = `${formatPlural(MAX_COMMENT_LENGTH - value.length, 'character')} left`;
  return (
    <Row gap="sm" align="flex-start">
      <TextField
        label={isEditing ? 'Edit your comment' : 'Add a comment'}
        isLabelHidden
        placeholder="Add a comment"
        value={value}
        onChangeText={onChange}
        hint={value.length >= LENGTH_HINT_THRESHOLD ? lengthHint : undefined}
        maxLength={MAX_COMMENT_LENGTH}
        autoFocus={isEditing}
        multiline
        containerStyle={styles.field}
        style={styles.input}
      />
      <IconButton
        icon={isEditing ? 'check' : 'arrow-up'}
        variant="accent"
        accessibilityLabel={isEditing ? 'Save comment' : 'Post comment'}
        disabled={body === ''}
        onPress={() => onSubmit(body)}
        style={styles.submitButton}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  input: { minHeight: 0, maxHeight: MAX_INPUT_HEIGHT },
  submitButton: { marginTop: spacing.xs / 2 },
});
