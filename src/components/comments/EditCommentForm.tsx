import type { Comment } from '@/api/generated/api.schemas';
import { Column, SectionHeader } from '@/components/common';

import { CommentInput } from './CommentInput';

type Props = {
  comment: Comment;
  onChange: (comment: Comment) => void;
  onSubmit: (comment: Comment) => void;
  onCancel: () => void;
};

export function EditCommentForm({ comment, onChange, onSubmit, onCancel }: Props) {
  return (
    <Column>
      <SectionHeader title="Edit comment" action={{ label: 'Cancel', onPress: onCancel }} />
      <CommentInput
        isEditing
        value={comment.body}
        onChange={(body) => onChange({ ...comment, body })}
        onSubmit={(body) => onSubmit({ ...comment, body })}
      />
    </Column>
  );
}
