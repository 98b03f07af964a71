import type { Me } from '@/api/generated/api.schemas';
import { SelectSheet, ValueRow } from '@/components/common';
import { useSheet } from '@/hooks/common/useSheet';
import { useSetting } from '@/hooks/social/useSetting';
import { VISIBILITY_LABELS } from '@/utils/labels';

import { buildVisibilityOptions } from './visibilityOptions';

const OPTIONS = buildVisibilityOptions({
  public: "Anyone you haven't blocked",
  followers: 'New followers need your approval',
  private: 'Hidden from everyone else',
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
