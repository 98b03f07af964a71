import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { AlertKind, type NotificationKind } from '@/api/generated/api.schemas';
import { EmptyState, HorizontalScroll, PaginatedList, Pill, SkeletonRows } from '@/components/common';
import { useOpenTab } from '@/hooks/common/useAppNavigation';
import { useNotifications, useReadTracking } from '@/hooks/notifications/useNotifications';
import alertsIllustration from '@assets/illustrations/alerts.webp';

import { NotificationRow } from './NotificationRow';
import { PushPermissionCard } from './PushPermissionCard';

type Filter = { label: string; kinds?: NotificationKind[]; emptyMessage: string };

const NO_FILTER: Filter = {
  label: 'All',
  emptyMessage: 'Price drops, likes, comments and news about your orders show up here.',
};
const FILTERS: Filter[] = [
  NO_FILTER,
  { label: 'Shop', kinds: Object.values(AlertKind), emptyMessage: 'Price drops, restocks and drops show up here.' },
  { label: 'Social', kinds: ['social', 'folder'], emptyMessage: 'Likes, comments and new followers show up here.' },
  { label: 'Orders', kinds: ['order', 'earnings'], emptyMessage: 'Deliveries, refunds and earnings show up here.' },
];

export function NotificationList() {
  const openTab = useOpenTab();
  const [filter, setFilter] = useState(NO_FILTER);
  const query = useNotifications(filter.kinds);
  const isUnread = useReadTracking(useIsFocused() && filter === NO_FILTER);
  return (
    <>
      <HorizontalScroll>
        {FILTERS.map((option) => (
          <Pill
            key={option.label}
            label={option.label}
            isSelected={option === filter}
            onPress={() => setFilter(option)}
          />
        ))}
      </HorizontalScroll>
      <PaginatedList
        // Another filter starts at the top.
        key={filter.label}
        query={query}
        header={<PushPermissionCard />}
        keyExtractor={(notification) => notification.id}
        renderItem={(notification) => <NotificationRow notification={notification} isUnread={isUnread(notification)} />}
        skeleton={<SkeletonRows />}
        empty={
          <EmptyState
            illustration={alertsIllustration}
            title="Nothing new"
            message={filter.emptyMessage}
            action={{ label: 'Browse looks', onPress: () => openTab('Feed') }}
          />
        }
      />
    </>
  );
}
