import { AlertKind } from '@/api/generated/api.schemas';
import { invalidateAlerts } from '@/hooks/alerts/useAlerts';
import { useSocketEvent, useSocketReconnect } from '@/hooks/common/useSocket';
import { invalidateNotifications } from '@/hooks/notifications/useNotifications';
import { usePushSession } from '@/hooks/notifications/usePushSession';

import { invalidateCatalog } from './useProducts';

const ALERT_KINDS: string[] = Object.values(AlertKind);

export function useCatalogSession() {
  usePushSession();
  useSocketReconnect(invalidateNotifications);
  useSocketReconnect(invalidateAlerts);
  useSocketEvent('notification:new', ({ kind }) => {
    void invalidateNotifications();
    if (!ALERT_KINDS.includes(kind)) return;
    // An alert that fires becomes inactive, and its product has changed.
    void invalidateAlerts();
    void invalidateCatalog();
  });
}
