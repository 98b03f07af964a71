import { useQuery } from '@tanstack/react-query';

import { queryClient } from '@/api/queryClient';
import { useSocketEvent, useSocketReconnect } from '@/hooks/common/useSocket';

import { garmentsQuery, outfitsQuery, plansQuery } from './queries';
import { useThumbnailCache } from './useThumbnailCache';

const DETECTION_POLL_INTERVAL_MS = 3000;

/** Keeps the wardrobe cached for offline use, whichever screens the user opens. */
export function useWardrobeSession() {
  const { data: garments } = useQuery({
    ...garmentsQuery.options,
    refetchInterval: ({ state }) => !!state.data?.some((garment) => garment.isDetecting) && DETECTION_POLL_INTERVAL_MS,
  });
  useQuery(outfitsQuery.options);
  useQuery(plansQuery.options);
  useThumbnailCache(garments);

  // A delivery adds garments and a return removes them.
  const filters = { queryKey: garmentsQuery.queryKey };
  useSocketEvent('order:tracking', () => queryClient.invalidateQueries(filters));
  useSocketReconnect(() => queryClient.invalidateQueries(filters, { cancelRefetch: false }));
}
