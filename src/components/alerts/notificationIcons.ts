import type { NotificationKind } from '@/api/generated/api.schemas';
import type { IconName } from '@/components/common';

export const NOTIFICATION_ICONS: Record<NotificationKind, IconName> = {
  price_drop: 'tag-arrow-down-outline',
  back_in_stock: 'hanger',
  drop: 'timer-outline',
  social: 'heart-outline',
  folder: 'folder-heart-outline',
  order: 'package-variant-closed',
  earnings: 'wallet-outline',
  account: 'shield-account-outline',
};
