import { type QueryKey, useMutation } from '@tanstack/react-query';

import type { Comment } from '@/api/generated/api.schemas';
import { queryClient } from '@/api/queryClient';
import { type CursorPage, updateCachedPages, useCursorQuery } from '@/hooks/common/useCursorQuery';
import { showErrorToast } from '@/stores/toastStore';

/** The API of the comments on one target, such as a look or a folder item. */
export type CommentSource = {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined) => Promise<CursorPage<Comment>>;
  createComment: (comment: Comment) => Promise<unknown>;
  updateComment: (comment: Comment) => Promise<unknown>;
  deleteComment: (comment: Comment) => Promise<unknown>;
  /** The query that holds the target's comment count. */
  targetQueryKey: QueryKey;
};

type PageUpdate = (comment: Comment, comments: Comment[], pageIndex: number) => Comment[];

const omitComment: PageUpdate = (comment, comments) => comments.filter(({ id }) => id !== comment.id);

const replaceComment: PageUpdate = (comment, comments) =>
  comments.map((item) => (item.id === comment.id ? comment : item));

const prependComment: PageUpdate = (comment, comments, pageIndex) =>
  pageIndex === 0 ? [comment, ...omitComment(comment, comments, pageIndex)] : comments;

function useOptimisticMutation(
  { queryKey, targetQueryKey }: CommentSource,
  sendRequest: (comment: Comment) => Promise<unknown>,
  updatePage: PageUpdate,
) {
  return useMutation({
    mutationKey: queryKey,
    mutationFn: sendRequest,
    onMutate: async (comment) => {
      await queryClient.cancelQueries({ queryKey });
      const previousData = queryClient.getQueryData(queryKey);
      updateCachedPages<Comment>(queryKey, (comments, pageIndex) => updatePage(comment, comments, pageIndex));
      return previousData;
    },
    onError: (error, _comment, previousData) => {
      queryClient.setQueryData(queryKey, previousData);
      showErrorToast(error);
    },
    onSettled: () => {
      // A refetch would drop the optimistic changes of the requests that are still in flight.
      if (queryClient.isMutating({ mutationKey: queryKey }) > 1) return;
      void queryClient.invalidateQueries({ queryKey });
      void queryClient.invalidateQueries({ queryKey: targetQueryKey });
    },
  });
}

/** A target's comments, newest first. Each change shows at once and rolls back when its request fails. */
export function useComments(source: CommentSource) {
  return {
    query: useCursorQuery({ queryKey: source.queryKey, fetchPage: source.fetchPage }),
    createMutation: useOptimisticMutation(source, source.createComment, prependComment),
    updateMutation: useOptimisticMutation(source, source.updateComment, replaceComment),
    deleteMutation: useOptimisticMutation(source, source.deleteComment, omitComment),
  };
}
