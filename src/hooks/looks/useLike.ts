import { useMutation } from '@tanstack/react-query';

import type { LookCard } from '@/api/generated/api.schemas';
import { likeLook, unlikeLook } from '@/api/generated/looks';
import { queryClient } from '@/api/queryClient';
import { updateLikeState, useLikeStore } from '@/stores/likeStore';
import { showErrorToast } from '@/stores/toastStore';

/** The like state of `look`, which changes at once and rolls back when the request fails. */
export function useLike(look: LookCard) {
  const { id } = look;
  const mutationKey = ['like', id];
  const isLiked = useLikeStore((likes) => likes[id]?.pending ?? likes[id]?.confirmed) ?? look.isLiked;

  const { mutate } = useMutation({
    mutationKey,
    // Requests in one scope are sent in order, so the last tap wins.
    scope: { id: `like-${id}` },
    mutationFn: (value: boolean) => (value ? likeLook(id) : unlikeLook(id)),
    onMutate: (value) => updateLikeState(id, { pending: value }),
    onSuccess: (_response, value) => updateLikeState(id, { confirmed: value }),
    onError: showErrorToast,
    onSettled: () => {
      const isLastRequest = queryClient.isMutating({ mutationKey }) === 1;
      if (isLastRequest) updateLikeState(id, { pending: undefined });
    },
  });

  return { isLiked, likeCount: look.likeCount + Number(isLiked) - Number(look.isLiked), setIsLiked: mutate };
}
