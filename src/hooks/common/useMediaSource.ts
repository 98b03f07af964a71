import { useMemo } from 'react';

import { buildMediaSource } from '@/api/mediaFiles';
import { useAuthStore } from '@/stores/authStore';

/** Returns the `{uri, headers}` source of a media URL, for expo-image or expo-video. */
export function useMediaSource(url: string | null | undefined) {
  const token = useAuthStore((state) => state.token);
  return useMemo(() => (url ? buildMediaSource(url, token) : null), [url, token]);
}
