import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useEvent } from 'expo';
import { useVideoPlayer, type VideoPlayer } from 'expo-video';
import { useEffect } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useIsAppActive } from '@/hooks/common/useIsAppActive';
import { useMediaSource } from '@/hooks/common/useMediaSource';
import { getServices } from '@/services/registry';

function configurePlayer(player: VideoPlayer) {
  player.loop = true;
  player.muted = true;
  // With the default mode of iOS, even a muted video stops another app's music.
  player.audioMixingMode = 'auto';
}

function toggleMuted(player: VideoPlayer) {
  player.muted = !player.muted;
}

/** Plays a video muted while its screen is focused. With reduced motion it waits for `togglePlayback`. */
export function useLoopingVideo(url: string) {
  const source = useMediaSource(url);
  const sourceQuery = useQuery({
    queryKey: ['videoSource', url],
    queryFn: source ? () => getServices().files.resolveVideoSource(source) : skipToken,
    networkMode: 'always',
    staleTime: Infinity,
  });
  const player = useVideoPlayer(sourceQuery.data ?? null, configurePlayer);
  const { isPlaying } = useEvent(player, 'playingChange', { isPlaying: false });
  const { muted: isMuted } = useEvent(player, 'mutedChange', { muted: true });
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const isFocused = useIsFocused();
  // The player pauses in the background and does not resume by itself.
  const isAppActive = useIsAppActive();
  const prefersReducedMotion = useReducedMotion();
  const shouldAutoplay = sourceQuery.isSuccess && isFocused && isAppActive && !prefersReducedMotion;

  useEffect(() => {
    if (shouldAutoplay) player.play();
    else player.pause();
  }, [player, shouldAutoplay]);

  return {
    player,
    isPlaying,
    isMuted,
    hasFailed: sourceQuery.isError || status === 'error',
    togglePlayback: () => (isPlaying ? player.pause() : player.play()),
    toggleMuted: () => toggleMuted(player),
  };
}
