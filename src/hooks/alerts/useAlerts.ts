import { useMutation, useQuery } from '@tanstack/react-query';

import { hasErrorCode } from '@/api/errors';
import { listAlerts, setAlert } from '@/api/generated/alerts';
import type { AlertRequest, ListAlertsParams } from '@/api/generated/api.schemas';
import { queryClient } from '@/api/queryClient';
import { invalidateCatalog } from '@/hooks/catalog/useProducts';
import { useCursorQuery } from '@/hooks/common/useCursorQuery';
import { requestPushPermission } from '@/hooks/notifications/pushRegistration';
import { showErrorToast, showToast } from '@/stores/toastStore';

const MAX_PAGE_SIZE = 500;

/** A back-in-stock alert without a `variantId` is for any size. */
export type AlertTarget = Omit<AlertRequest, 'active'>;

const alertsQueryKey = ['alerts'] as const;

export function invalidateAlerts() {
  return queryClient.invalidateQueries({ queryKey: alertsQueryKey });
}

export function useActiveAlertPages() {
  return useCursorQuery({
    queryKey: [...alertsQueryKey, 'pages'],
    fetchPage: (cursor) => listAlerts({ active: true, cursor }),
  });
}

/** Returns undefined until the alerts have loaded. */
export function useActiveAlerts(filter: Pick<ListAlertsParams, 'kind' | 'productId'>) {
  const { data } = useQuery({
    queryKey: [...alertsQueryKey, filter],
    queryFn: () => listAlerts({ ...filter, active: true, limit: MAX_PAGE_SIZE }),
  });
  return data?.results;
}

/** Whether an alert is active, and its setter. The value changes at once and rolls back when the request fails. */
export function useAlertToggle(target: AlertTarget) {
  const { kind, productId, variantId = null } = target;
  // All drops share one query, so that a list of them sends one request.
  const alerts = useActiveAlerts(kind === 'drop' ? { kind } : { productId }) ?? [];
  const mutation = useSetAlert(target);
  const isActive = alerts.some(
    (alert) => alert.kind === kind && alert.productId === productId && alert.variantId === variantId,
  );
  return [mutation.isPending ? mutation.variables : isActive, mutation.mutate] as const;
}

export function useSetAlert({ kind, productId, variantId }: AlertTarget) {
  return useMutation({
    // A change of key resets the pending state, which must not pass to another size or product.
    mutationKey: [...alertsQueryKey, kind, productId, variantId],
    // Requests in one scope are sent in order, so the last change wins.
    scope: { id: 'alerts' },
    mutationFn: (active: boolean) => setAlert({ kind, productId, variantId, active }),
    onSuccess({ active }) {
      if (active) void requestPushPermission();
      return invalidateAlerts();
    },
    onError: handleAlertError,
  });
}

function handleAlertError(error: Error) {
  if (!hasErrorCode(error, 'alert_not_applicable')) return showErrorToast(error);
  // The size is back or the drop has started, so the cached product is outdated.
  showToast(error.message, { kind: 'info' });
  void invalidateCatalog();
}
