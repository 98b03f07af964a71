import type { Visibility } from '@/api/generated/api.schemas';
import { IconCircle, type IconName } from '@/components/common';
import { toOptions, VISIBILITY_LABELS } from '@/utils/labels';

const ICONS: Record<Visibility, IconName> = {
  public: 'earth',
  followers: 'account-multiple-outline',
  private: 'lock-outline',
};

/** Returns the options of a `SelectSheet` that chooses an audience. */
export function buildVisibilityOptions(descriptions: Record<Visibility, string>) {
  return toOptions(VISIBILITY_LABELS).map((option) => ({
    ...option,
    description: descriptions[option.value],
    leading: <IconCircle icon={ICONS[option.value]} fill="accentSubtle" />,
  }));
}
