import { createLookComment, deleteLookComment, listLookComments, updateLookComment } from '@/api/generated/looks';
import type { CommentSource } from '@/hooks/comments/useComments';

import { lookKeys } from './lookCache';

export function createLookCommentSource(lookId: string): CommentSource {
  return {
    queryKey: lookKeys.comments(lookId),
    targetQueryKey: lookKeys.detail(lookId),
    fetchPage: (cursor) => listLookComments(lookId, { cursor }),
    createComment: ({ id, body }) => createLookComment(lookId, { id, body }),
    updateComment: ({ id, body }) => updateLookComment(lookId, id, { body }),
    deleteComment: ({ id }) => deleteLookComment(lookId, id),
  };
}
