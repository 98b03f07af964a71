import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import type { Outfit, Plan } from '@/api/generated/api.schemas';
import { Icon, Row, Text, Touchable } from '@/components/common';
import { OutfitCollage } from '@/components/outfits/OutfitCollage';
import { useToday } from '@/hooks/wardrobe/useToday';
import { colors, durationsMs, PORTRAIT_ASPECT_RATIO, radii, spacing } from '@/styles/tokens';
import { parseDate } from '@/utils/dates';
import { formatLongDay, getMonth, includesDate, listWeeks } from '@/utils/wardrobe/calendar';
import { getOutfitTitle } from '@/utils/wardrobe/outfits';

const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];
const CELL_GAP = 3;

type Props = {
  month: string;
  outfitsByDate: Partial<Record<string, Outfit[]>>;
  plans: Plan[];
  onPressDay: (date: string) => void;
};

export function MonthGrid({ month, outfitsByDate, plans, onPressDay }: Props) {
  return (
    <Animated.View key={month} entering={FadeIn.duration(durationsMs.normal)} style={styles.grid}>
      <Row aria-hidden>
        {WEEKDAY_INITIALS.map((initial, index) => (
          <Text key={index} variant="caption" color="textSecondary" align="center" style={styles.column}>
            {initial}
          </Text>
        ))}
      </Row>
      {listWeeks(month).map((dates) => (
        <Row key={dates[0]} align="stretch" style={styles.week}>
          {dates.map((date) => (
            <View key={date} style={styles.column}>
              {getMonth(date) === month && (
                <DayCell
                  date={date}
                  outfits={outfitsByDate[date] ?? []}
                  plan={plans.find((plan) => includesDate(plan, date))}
                  onPress={() => onPressDay(date)}
                />
              )}
            </View>
          ))}
        </Row>
      ))}
    </Animated.View>
  );
}

type DayCellProps = { date: string; outfits: Outfit[]; plan: Plan | undefined; onPress: () => void };

function DayCell({ date, outfits, plan, onPress }: DayCellProps) {
  const isToday = useToday() === date;
  const [outfit] = outfits;
  const isWorn = outfits.some(({ wornDates }) => wornDates.includes(date));
  const label = [formatLongDay(date), plan?.title, ...outfits.map(getOutfitTitle), isWorn && 'worn']
    .filter(Boolean)
    .join(', ');
  return (
    <Touchable
      accessibilityLabel={label}
      onPress={onPress}
      style={[styles.day, outfit && styles.filledDay, plan && styles.planDay]}
    >
      <Row>
        <Text variant="caption" weight={isToday ? 'bold' : 'medium'}>
          {parseDate(date).getDate()}
        </Text>
        {isWorn && <Icon name="check" size={12} color="success" />}
      </Row>
      {outfit ? <OutfitCollage outfit={outfit} style={styles.collage} /> : <View style={styles.collage} />}
      {outfits.length > 1 && (
        <Text variant="caption" weight="bold" color="textInverse" allowFontScaling={false} style={styles.count}>
          {outfits.length}
        </Text>
      )}
      {isToday && <View style={[StyleSheet.absoluteFill, styles.todayOutline]} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: { gap: CELL_GAP },
  week: { gap: CELL_GAP },
  column: { flex: 1 },
  day: {
    alignItems: 'center',
    paddingVertical: CELL_GAP,
    borderWidth: 1,
    borderColor: colors.surface,
    borderRadius: radii.chip,
  },
  filledDay: { backgroundColor: colors.surface },
  planDay: { borderColor: colors.accentSubtle, backgroundColor: colors.accentSubtle },
  todayOutline: { margin: -1, borderWidth: 2, borderColor: colors.accent, borderRadius: radii.chip },
  collage: { width: '82%', aspectRatio: PORTRAIT_ASPECT_RATIO },
  count: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    overflow: 'hidden',
    paddingHorizontal: spacing.xs,
    borderRadius: spacing.sm,
    backgroundColor: colors.surfaceInverse,
  },
});
