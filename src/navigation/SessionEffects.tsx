import { useNotificationSession } from '@/hooks/notifications/useNotificationSession';
import { useSocketConnection } from '@/hooks/common/useSocket';
import { useMutationReplay } from '@/hooks/offline/useMutationReplay';
import { useOrdersSession } from '@/hooks/orders/useOrdersSession';
import { useSocialSession } from '@/hooks/social/useSocialSession';
import { useTryOnSession } from '@/hooks/tryon/useTryOnSession';
import { useWardrobeSession } from '@/hooks/wardrobe/useWardrobeSession';

/** Runs each area's effects for as long as a user is signed in. */
export function SessionEffects() {
  useSocketConnection();
  useMutationReplay();
  useNotificationSession();
  useOrdersSession();
  useSocialSession();
  useTryOnSession();
  useWardrobeSession();
  return null;
}
