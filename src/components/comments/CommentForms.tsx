import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';

import type { Comment } from '@/api/generated/api.schemas';
import { Column, SectionHeader } from '@/components/common';
import { useMe } from '@/hooks/auth/useMe';

import { CommentInput } from './CommentInput';

type NewCommentProps = { onSubmit: (comment: Comment) => Promise<unknown> };

/** Clears at once, and restores its text when `onSubmit` rejects. */
export function NewCommentForm({ onSubmit }: NewCommentProps) {
  const { data: me } = useMe();
  const [text, setText] = useState('');
  const failedCommentRef = useRef<Comment>(null);

  async function submitComment(body: string) {
    if (!me) return;
    // The failed request may have reached the server, so its retry keeps the id.
    const id = failedCommentRef.current?.body === body ? failedCommentRef.current.id : randomUUID();
    const comment = { id, body, author: me, isEdited: false, createdAt: new Date().toISOString() };
    failedCommentRef.current = null;
    setText('');
    try {
      await onSubmit(comment);
    } catch {
      failedCommentRef.current = comment;
      setText((laterText) => `${body} ${laterText}`.trim());
    }
  }

  return <CommentInput value={text} onChange={setText} onSubmit={submitComment} />;
}

type EditCommentProps = { comment: Comment; onSubmit: (comment: Comment) => void; onCancel: () => void };

export function EditCommentForm({ comment, onSubmit, onCancel }: EditCommentProps) {
  const [text, setText] = useState(comment.body);
  return (
    <Column>
      <SectionHeader title="Edit comment" action={{ label: 'Cancel', onPress: onCancel }} />
      <CommentInput isEditing value={text} onChange={setText} onSubmit={(body) => onSubmit({ ...comment, body })} />
    </Column>
  );
}
