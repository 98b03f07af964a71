import { useEffect, useRef } from 'react';

import type { Garment } from '@/api/generated/api.schemas';
import { buildMediaSource } from '@/api/mediaFiles';
import { useIsOnline } from '@/hooks/common/useIsOnline';
import { getServices } from '@/services/registry';
import { useAuthStore } from '@/stores/authStore';

/** Downloads the thumbnails one at a time, so that a garment that was never on screen has a picture offline. */
export function useThumbnailCache(garments: Garment[] | undefined) {
  const token = useAuthStore((state) => state.token);
  const isOnline = useIsOnline();
  const requestedUrlsRef = useRef(new Set<string>());

  useEffect(() => {
    const requestedUrls = requestedUrlsRef.current;
    let isCancelled = false;

    async function cacheThumbnails() {
      for (const { thumbnailUrl } of garments ?? []) {
        if (isCancelled) return;
        if (requestedUrls.has(thumbnailUrl)) continue;
        requestedUrls.add(thumbnailUrl);
        // After a failure, the image is fetched when it is first shown.
        await getServices()
          .files.cacheImage(buildMediaSource(thumbnailUrl, token))
          .catch(() => undefined);
      }
    }

    // Requests fail as the connection drops, so all of them are checked again when it returns.
    if (isOnline) void cacheThumbnails();
    else requestedUrls.clear();
    return () => {
      isCancelled = true;
    };
  }, [garments, isOnline, token]);
}
