import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useRef, useState } from 'react';

import type { Comment, ReportTargetType } from '@/api/generated/api.schemas';
import { EmptyState, OptionSheet, PaginatedList, Screen, type SheetOption, SkeletonRows } from '@/components/common';
import { ReportSheet } from '@/components/trust/ReportSheet';
import { createBlockOption, createReportOption, type ReportTarget } from '@/components/trust/safetyOptions';
import { type CommentSource, useComments } from '@/hooks/comments/useComments';
import { useNewComment } from '@/hooks/comments/useNewComment';
import { useDiscardConfirmation } from '@/hooks/common/useDiscardConfirmation';
import { useSheet } from '@/hooks/common/useSheet';
import { useAuthStore } from '@/stores/authStore';
import { confirmAction } from '@/stores/dialogStore';
import { sizes, spacing } from '@/styles/tokens';
import commentsIllustration from '@assets/illustrations/comments.webp';

import { CommentInput } from './CommentInput';
import { CommentRow } from './CommentRow';
import { EditCommentForm } from './EditCommentForm';

type Props = {
  source: CommentSource;
  reportType: ReportTargetType;
  /** Whether the user may delete other people's comments. */
  canModerate: boolean;
  /** Scrolls above the comments, at full width. */
  header?: ReactElement;
};

/** A whole screen with the comments on one target and the input below them. */
export function CommentThread({ source, reportType, canModerate, header }: Props) {
  const userId = useAuthStore((state) => state.userId);
  const { query, createMutation, updateMutation, deleteMutation } = useComments(source);
  const listRef = useRef<FlashListRef<Comment>>(null);
  const [editedComment, setEditedComment] = useState<Comment>();
  const [selectedComment, setSelectedComment] = useState<Comment>();
  const optionSheet = useSheet();
  const reportSheet = useSheet();
  const newCommentProps = useNewComment(addComment);
  const savedBody = query.data?.find(({ id }) => id === editedComment?.id)?.body;
  useDiscardConfirmation(newCommentProps.value.trim() !== '' || editedComment?.body !== savedBody);
  const stopEditing = () => setEditedComment(undefined);
  const toReportTarget = ({ id, author }: Comment): ReportTarget => ({
    type: reportType,
    id,
    authorHandle: author.handle,
  });

  function addComment(comment: Comment) {
    listRef.current?.scrollToTop({ animated: true });
    return createMutation.mutateAsync(comment);
  }

  async function confirmDeletion(comment: Comment) {
    const isConfirmed = await confirmAction({
      title: 'Delete this comment?',
      message: "This can't be undone.",
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if (editedComment?.id === comment.id) stopEditing();
    deleteMutation.mutate(comment);
  }

  function listOptions(comment: Comment): SheetOption[] {
    const editOption: SheetOption = {
      icon: 'pencil-outline',
      title: 'Edit comment',
      description: 'Change what you wrote',
      onPress: () => setEditedComment(comment),
    };
    const deleteOption: SheetOption = {
      icon: 'trash-can-outline',
      title: 'Delete comment',
      description: 'Remove it for everyone',
      isDestructive: true,
      onPress: () => confirmDeletion(comment),
    };
    if (comment.author.id === userId) return [editOption, deleteOption];
    const target = toReportTarget(comment);
    const safetyOptions = [createReportOption(target, reportSheet.open), createBlockOption(target)];
    return canModerate ? [deleteOption, ...safetyOptions] : safetyOptions;
  }

  function openOptions(comment: Comment) {
    setSelectedComment(comment);
    optionSheet.open();
  }

  return (
    <Screen
      title="Comments"
      footer={
        editedComment ? (
          <EditCommentForm
            key={editedComment.id}
            comment={editedComment}
            onChange={setEditedComment}
            onSubmit={(comment) => updateMutation.mutate(comment, { onSuccess: stopEditing })}
            onCancel={stopEditing}
          />
        ) : (
          <CommentInput {...newCommentProps} />
        )
      }
    >
      <PaginatedList
        ref={listRef}
        query={query}
        header={header}
        gap={spacing.lg}
        keyExtractor={(comment) => comment.id}
        renderItem={(comment) => <CommentRow comment={comment} onOpenOptions={() => openOptions(comment)} />}
        skeleton={<SkeletonRows imageSize={sizes.touchTarget} isImageRound />}
        empty={
          <EmptyState
            illustration={commentsIllustration}
            title="No comments yet"
            message="Be the first to say what you think."
          />
        }
      />
      <OptionSheet
        {...optionSheet.props}
        title="Comment"
        options={selectedComment ? listOptions(selectedComment) : []}
      />
      {selectedComment && <ReportSheet {...reportSheet.props} target={toReportTarget(selectedComment)} />}
    </Screen>
  );
}
