import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';

import { hasErrorCode } from '@/api/errors';
import { createLook, updateLook } from '@/api/generated/looks';
import { copyTryOnResultToUpload } from '@/api/generated/tryon';
import { uploadFile } from '@/api/mediaFiles';
import { queryClient } from '@/api/queryClient';
import { buildLookFields, type DraftMedia, type LookDraft } from '@/utils/lookDraft';

import { invalidateUsers } from '@/hooks/social/userCache';
import { lookKeys, reloadLookLists, replaceCachedCard } from './lookCache';

function uploadDraftMedia({ source, url }: DraftMedia, onProgress: (progress: number) => void, signal: AbortSignal) {
  if (!source) throw new Error(`draft media ${url} has no source`);
  return 'file' in source ? uploadFile(source.file, onProgress, signal) : copyTryOnResultToUpload(source.tryOnJobId);
}

/** Posts a draft, or saves it to `editedLookId`. A retry skips finished uploads and cannot post twice. */
export function useSaveLook(editedLookId: string | undefined) {
  const [newLookId] = useState(() => randomUUID());
  const [uploadProgress, setUploadProgress] = useState(0);
  const mediaIdsByUrl = useRef(new Map<string, string>());
  const abortControllerRef = useRef<AbortController>(null);

  // A draft that is discarded during its upload must not be posted afterwards.
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function uploadAll(media: DraftMedia[], signal: AbortSignal) {
    const mediaIds = [];
    for (const [index, item] of media.entries()) {
      const reportProgress = (progress: number) => setUploadProgress((index + progress) / media.length);
      reportProgress(0);
      const mediaId = mediaIdsByUrl.current.get(item.url) ?? (await uploadDraftMedia(item, reportProgress, signal)).id;
      mediaIdsByUrl.current.set(item.url, mediaId);
      mediaIds.push(mediaId);
    }
    setUploadProgress(1);
    return mediaIds;
  }

  async function saveDraft(draft: LookDraft) {
    const fields = buildLookFields(draft);
    if (editedLookId) return updateLook(editedLookId, fields);
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    const mediaIds = await uploadAll(draft.media, signal);
    return createLook({ ...fields, id: newLookId, mediaType: draft.mediaType, mediaIds }, { signal });
  }

  const mutation = useMutation({
    mutationFn: saveDraft,
    onSuccess: (look) => {
      queryClient.setQueryData(lookKeys.detail(look.id), look);
      replaceCachedCard(look);
      void reloadLookLists(lookKeys.byAuthor(look.author.handle));
      void invalidateUsers();
    },
    onError: (error) => {
      if (hasErrorCode(error, 'upload_unavailable')) mediaIdsByUrl.current.clear();
    },
  });
  return { saveLook: mutation.mutate, isSaving: mutation.isPending, error: mutation.error, uploadProgress };
}
