import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { z } from 'zod';

import type { Avatar, AvatarCreateRequest } from '@/api/generated/api.schemas';
import { createAvatar, deleteAvatar, listAvatars, renameAvatar } from '@/api/generated/avatars';
import { givePhotoConsent } from '@/api/generated/me';
import { uploadFile } from '@/api/mediaFiles';
import { queryClient } from '@/api/queryClient';
import { setCachedMe } from '@/hooks/auth/useMe';
import type { LocalMedia } from '@/services/types';
import { showErrorToast } from '@/stores/toastStore';
import { useTryOnStore } from '@/stores/tryOnStore';

import { tryOnKeys } from './useTryOnJobs';

export const MAX_AVATAR_COUNT = 5;
export const MAX_AVATAR_NAME_LENGTH = 40;
const ANALYSIS_POLL_INTERVAL_MS = 1000;

export const avatarsQueryKey = ['avatars'];

export const avatarNameSchema = z.string().trim().min(1, 'Give this avatar a name.');

function updateCachedAvatars(updateAvatars: (avatars: Avatar[]) => Avatar[]) {
  queryClient.setQueryData<Avatar[]>(avatarsQueryKey, (avatars = []) => updateAvatars(avatars));
  // Replaces a fetch that started before the change.
  void queryClient.invalidateQueries({ queryKey: avatarsQueryKey });
}

/** Polls while a photo is being analysed. */
export function useAvatars() {
  return useQuery({
    queryKey: avatarsQueryKey,
    queryFn: () => listAvatars(),
    refetchInterval: ({ state }) =>
      state.data?.some((avatar) => avatar.status === 'pending') ? ANALYSIS_POLL_INTERVAL_MS : false,
  });
}

/** `selectedAvatar` is the chosen one, else the user's own, else the first that is ready. */
export function useReadyAvatars() {
  const avatarId = useTryOnStore((state) => state.avatarId);
  const readyAvatars = useAvatars().data?.filter((avatar) => avatar.status === 'ready') ?? [];
  const selectedAvatar =
    readyAvatars.find(({ id }) => id === avatarId) ?? readyAvatars.find(({ isSelf }) => isSelf) ?? readyAvatars[0];
  return { readyAvatars, selectedAvatar };
}

type NewAvatar = Omit<AvatarCreateRequest, 'mediaId'> & { photo: LocalMedia; shouldRecordConsent: boolean };

export function useCreateAvatar() {
  const [uploadProgress, setUploadProgress] = useState(0);
  const creation = useMutation({
    async mutationFn({ photo, shouldRecordConsent, ...fields }: NewAvatar) {
      setUploadProgress(0);
      if (shouldRecordConsent) setCachedMe(await givePhotoConsent());
      const media = await uploadFile(photo, setUploadProgress);
      return createAvatar({ ...fields, mediaId: media.id });
    },
    onSuccess: (avatar) => updateCachedAvatars((avatars) => [...avatars.filter(({ id }) => id !== avatar.id), avatar]),
  });
  return { creation, uploadProgress };
}

export function useRenameAvatar(avatarId: string) {
  return useMutation({
    mutationFn: (name: string) => renameAvatar(avatarId, { name }),
    onSuccess: (renamed) =>
      updateCachedAvatars((avatars) => avatars.map((avatar) => (avatar.id === avatarId ? renamed : avatar))),
  });
}

export function useDeleteAvatar(avatarId: string) {
  return useMutation({
    mutationFn: () => deleteAvatar(avatarId),
    onSuccess() {
      updateCachedAvatars((avatars) => avatars.filter(({ id }) => id !== avatarId));
      // The avatar's try-on results were deleted with it.
      void queryClient.resetQueries({ queryKey: tryOnKeys.all });
    },
    onError: showErrorToast,
  });
}
