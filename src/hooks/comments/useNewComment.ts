import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';

import type { Comment } from '@/api/generated/api.schemas';
import { useMe } from '@/hooks/auth/useMe';

/** The `CommentInput` props of a new comment. The text clears at once, and returns when `sendComment` rejects. */
export function useNewComment(sendComment: (comment: Comment) => Promise<unknown>) {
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
      await sendComment(comment);
    } catch {
      failedCommentRef.current = comment;
      setText((laterText) => `${body} ${laterText}`.trim());
    }
  }

  return { value: text, onChange: setText, onSubmit: submitComment };
}
