import { useLinkTo } from '@react-navigation/native';
import { useEffect } from 'react';

import { useSocketEvent } from '@/hooks/common/useSocket';
import { useFolderEvents } from '@/hooks/folders/useFolderEvents';
import { usePendingLinkStore } from '@/stores/pendingLinkStore';

import { invalidateUsers } from './userCache';

export function useSocialSession() {
  useFolderEvents();
  useSocketEvent('notification:new', ({ kind }) => kind === 'social' && invalidateUsers());

  const openLink = useLinkTo();
  const pendingPath = usePendingLinkStore((state) => state.path);
  useEffect(() => {
    if (!pendingPath) return;
    usePendingLinkStore.setState({ path: null });
    openLink(pendingPath);
  }, [pendingPath, openLink]);
}
