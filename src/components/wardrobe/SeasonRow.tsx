import type { Season } from '@/api/generated/api.schemas';
import { Button, Icon, type IconName, SelectSheet, ValueRow } from '@/components/common';
import { useSheet } from '@/hooks/common/useSheet';
import { SEASON_LABELS, toOptions } from '@/utils/labels';

const SEASON_ICONS: Record<Season, IconName> = {
  spring: 'flower-tulip-outline',
  summer: 'white-balance-sunny',
  autumn: 'leaf-maple',
  winter: 'snowflake',
  all: 'calendar-sync-outline',
};

const SEASON_OPTIONS = toOptions(SEASON_LABELS).map((option) => ({
  ...option,
  leading: <Icon name={SEASON_ICONS[option.value]} />,
}));

type Props = { season: Season | null; onChange: (season: Season | null) => void };

export function SeasonRow({ season, onChange }: Props) {
  const sheet = useSheet();

  function removeSeason() {
    sheet.close();
    onChange(null);
  }

  return (
    <>
      <ValueRow label="Season" value={season && SEASON_LABELS[season]} placeholder="Add season" onPress={sheet.open} />
      <SelectSheet {...sheet.props} title="Season" options={SEASON_OPTIONS} value={season} onChange={onChange}>
        {season && <Button label="Remove season" variant="secondary" onPress={removeSeason} />}
      </SelectSheet>
    </>
  );
}
