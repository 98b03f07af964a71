import type { Me, NotificationKind } from '@/api/generated/api.schemas';
import { NOTIFICATION_ICONS } from '@/components/alerts/notificationIcons';
import { SwitchRow } from '@/components/common';
import { requestPushPermission } from '@/hooks/notifications/pushRegistration';
import { useSetting } from '@/hooks/social/useSetting';
import { toggleValue } from '@/utils/toggleValue';

const SWITCHES: { kind: NotificationKind; title: string }[] = [
  { kind: 'price_drop', title: 'Price drops' },
  { kind: 'back_in_stock', title: 'Back in stock' },
  { kind: 'drop', title: 'Drop reminders' },
  { kind: 'social', title: 'Likes, comments and follows' },
  { kind: 'folder', title: 'Folder activity' },
  { kind: 'order', title: 'Order updates' },
  { kind: 'earnings', title: 'Earnings' },
];

type Props = { me: Me };

export function NotificationSwitches({ me }: Props) {
  const [mutedKinds, setMutedKinds] = useSetting(me, 'mutedNotificationKinds');
  return SWITCHES.map(({ kind, title }) => (
    <SwitchRow
      key={kind}
      title={title}
      icon={NOTIFICATION_ICONS[kind]}
      value={!mutedKinds.includes(kind)}
      onChange={(isEnabled) => {
        setMutedKinds(toggleValue(mutedKinds, kind));
        if (isEnabled) void requestPushPermission();
      }}
    />
  ));
}
