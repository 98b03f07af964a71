import type { Me, NotificationKind } from '@/api/generated/api.schemas';
import { type IconName, SwitchRow } from '@/components/common';
import { useSetting } from '@/hooks/social/useSetting';
import { getServices } from '@/services/registry';
import { promptForSettings } from '@/stores/dialogStore';
import { toggleValue } from '@/utils/toggleValue';

const SWITCHES: { kind: NotificationKind; title: string; icon: IconName }[] = [
  { kind: 'price_drop', title: 'Price drops', icon: 'tag-arrow-down-outline' },
  { kind: 'back_in_stock', title: 'Back in stock', icon: 'hanger' },
  { kind: 'drop', title: 'Drop reminders', icon: 'timer-outline' },
  { kind: 'social', title: 'Likes, comments and follows', icon: 'heart-outline' },
  { kind: 'folder', title: 'Folder activity', icon: 'folder-heart-outline' },
  { kind: 'order', title: 'Order updates', icon: 'package-variant-closed' },
  { kind: 'earnings', title: 'Earnings', icon: 'wallet-outline' },
];

async function requestNotificationPermission() {
  if (await getServices().push.register()) return;
  await promptForSettings({
    title: 'Notifications are off',
    message: 'Allow notifications for Twirl in Settings to get these on your phone.',
  });
}

type Props = { me: Me };

export function NotificationSwitches({ me }: Props) {
  const [mutedKinds, setMutedKinds] = useSetting(me, 'mutedNotificationKinds');
  return SWITCHES.map(({ kind, title, icon }) => (
    <SwitchRow
      key={kind}
      title={title}
      icon={icon}
      value={!mutedKinds.includes(kind)}
      onChange={(isEnabled) => {
        setMutedKinds(toggleValue(mutedKinds, kind));
        if (isEnabled) void requestNotificationPermission();
      }}
    />
  ));
}
