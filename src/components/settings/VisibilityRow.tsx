import type { Me, Visibility } from '@/api/generated/api.schemas';
import { IconCircle, type IconName, SelectSheet, ValueRow } from '@/components/common';
import { useSheet } from '@/hooks/common/useSheet';
import { useSetting } from '@/hooks/social/useSetting';
import { toOptions, VISIBILITY_LABELS } from '@/utils/labels';

const DETAILS: Record<Visibility, { icon: IconName; description: string }> = {
  public: { icon: 'earth', description: "Anyone you haven't blocked" },
  followers: { icon: 'account-multiple-outline', description: 'Your followers. New ones need your approval.' },
  private: { icon: 'lock-outline', description: 'Hidden from everyone else' },
};

const OPTIONS = toOptions(VISIBILITY_LABELS).map((option) => {
  const { icon, description } = DETAILS[option.value];
  return { ...option, description, leading: <IconCircle icon={icon} fill="accentSubtle" /> };
});

type Props = { me: Me; name: 'profileVisibility' | 'wardrobeVisibility'; label: string };

export function VisibilityRow({ me, name, label }: Props) {
  const [visibility, setVisibility] = useSetting(me, name);
  const sheet = useSheet();
  return (
    <>
      <ValueRow label={label} value={VISIBILITY_LABELS[visibility]} onPress={sheet.open} />
      <SelectSheet {...sheet.props} title={label} options={OPTIONS} value={visibility} onChange={setVisibility} />
    </>
  );
}
