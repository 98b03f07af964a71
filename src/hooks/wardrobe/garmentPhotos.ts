import { queryOptions } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import type { GarmentPhoto } from '@/api/generated/api.schemas';
import { createGarmentPhoto, getGarmentPhoto } from '@/api/generated/wardrobe';
import { uploadFile } from '@/api/mediaFiles';
import { queryClient } from '@/api/queryClient';
import type { RequestOptions } from '@/hooks/offline/mutationQueue';
import { getServices } from '@/services/registry';
import type { LocalFile } from '@/services/types';
import { useAuthStore } from '@/stores/authStore';
import { createSerialRunner } from '@/utils/serialRunner';

const POLL_INTERVAL_MS = 600;

/** A photo on the device, with the id that it has or will have on the server. */
export type DraftPhoto = { id: string; file: LocalFile };

/** A photo in the mutation queue: a file in the document directory, or one that is already uploaded. */
export type QueuedPhoto = DraftPhoto | { id: string; previewUrl: string };

export function createDraftPhoto(file: LocalFile): DraftPhoto {
  return { id: randomUUID(), file };
}

async function uploadPhoto({ id, file }: DraftPhoto, options: RequestOptions) {
  if (options.signal.aborted) throw new Error(`upload of photo ${id} was cancelled`);
  const media = await uploadFile(file, undefined, options.signal);
  return createGarmentPhoto({ id, mediaId: media.id }, options);
}

/** One upload at a time, so that the first photo of a batch is detected while the others wait. */
const runUpload = createSerialRunner();

const getDetectionQueryKey = (photo: DraftPhoto) => ['garment-photo', photo.id];

function getCachedDetection(photo: DraftPhoto) {
  return queryClient.getQueryData<GarmentPhoto>(getDetectionQueryKey(photo));
}

/** The first fetch uploads the photo; later ones poll its detection. Offline, the query waits for a connection. */
export function buildDetectionQuery(photo: DraftPhoto) {
  return queryOptions<GarmentPhoto>({
    queryKey: getDetectionQueryKey(photo),
    queryFn: ({ signal }) =>
      getCachedDetection(photo) ? getGarmentPhoto(photo.id) : runUpload(() => uploadPhoto(photo, { signal })),
    refetchInterval: ({ state }) => !!state.data?.isDetecting && POLL_INTERVAL_MS,
    staleTime: Infinity,
  });
}

export async function toQueuedPhoto(photo: DraftPhoto): Promise<QueuedPhoto> {
  const detection = getCachedDetection(photo);
  if (detection) return { id: photo.id, previewUrl: detection.thumbnailUrl ?? photo.file.uri };
  const { userId } = useAuthStore.getState();
  if (!userId) throw new Error(`photo ${photo.id} cannot be queued without a session`);
  return { id: photo.id, file: await getServices().files.copyToDocuments(photo.file, userId) };
}

export function getPreviewUrl(photo: QueuedPhoto) {
  return 'file' in photo ? getServices().files.resolveFileUri(photo.file.uri) : photo.previewUrl;
}

export async function uploadQueuedPhoto(photo: QueuedPhoto | undefined, options: RequestOptions) {
  if (photo && 'file' in photo) await uploadPhoto(photo, options);
}

export async function deleteQueuedPhoto(photo: QueuedPhoto | undefined) {
  if (photo && 'file' in photo) await getServices().files.deleteFile(photo.file.uri);
}
