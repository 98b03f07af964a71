import type { LookStatus } from '@/api/generated/api.schemas';
import { Badge, type IconName, Notice, type Tone } from '@/components/common';

type Appearance = { label: string; message: string; icon: IconName; tone: Tone };

const APPEARANCES: Record<Exclude<LookStatus, 'published'>, Appearance> = {
  pending: {
    label: 'Posting',
    message: "We're getting your look ready. Others will see it in a moment.",
    icon: 'progress-clock',
    tone: 'accent',
  },
  rejected: {
    label: 'Not posted',
    message: "It seems to show something that isn't allowed on Twirl. Only you can see it.",
    icon: 'alert-circle-outline',
    tone: 'danger',
  },
  failed: {
    label: 'Not posted',
    message: "We couldn't process this video. Delete this look and try another one.",
    icon: 'alert-circle-outline',
    tone: 'danger',
  },
  hidden: {
    label: 'Hidden',
    message: 'A moderator hid this look. Only you can see it.',
    icon: 'eye-off-outline',
    tone: 'danger',
  },
};

type Props = { status: LookStatus };

export function LookStatusBadge({ status }: Props) {
  if (status === 'published') return null;
  const { label, icon, tone } = APPEARANCES[status];
  return <Badge label={label} icon={icon} tone={tone} />;
}

export function LookStatusNotice({ status }: Props) {
  if (status === 'published') return null;
  const { label, ...noticeProps } = APPEARANCES[status];
  return <Notice title={label} {...noticeProps} />;
}
