import { useState } from 'react';

import { ActiveAlertList } from '@/components/alerts/ActiveAlertList';
import { NotificationList } from '@/components/alerts/NotificationList';
import { Column, Screen, UnderlineTabs } from '@/components/common';
import { toOptions } from '@/utils/labels';

const TAB_LABELS = { inbox: 'Inbox', watching: 'Watching' };

export function AlertsInboxScreen() {
  const [tab, setTab] = useState<keyof typeof TAB_LABELS>('inbox');
  return (
    <Screen title="Alerts">
      <Column flex={1} gap="sm">
        <Column hasPageMargin>
          <UnderlineTabs options={toOptions(TAB_LABELS)} value={tab} onChange={setTab} />
        </Column>
        <Column flex={1}>{tab === 'inbox' ? <NotificationList /> : <ActiveAlertList />}</Column>
      </Column>
    </Screen>
  );
}
