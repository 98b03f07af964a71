import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Outfit } from '@/api/generated/api.schemas';
import {
  Button,
  Column,
  IconButton,
  QueryView,
  Screen,
  ScrollContent,
  SectionHeader,
  Sheet,
  Skeleton,
  SkeletonGrid,
} from '@/components/common';
import { DayOutfits } from '@/components/calendar/DayOutfits';
import { MonthBar } from '@/components/calendar/MonthBar';
import { MonthGrid } from '@/components/calendar/MonthGrid';
import { PlanList } from '@/components/calendar/PlanList';
import { SummaryCard } from '@/components/calendar/SummaryCard';
import { useSheet } from '@/hooks/common/useSheet';
import { useOutfits, usePlans } from '@/hooks/wardrobe/queries';
import { useToday } from '@/hooks/wardrobe/useToday';
import { spacing } from '@/styles/tokens';
import type { RootScreenProps } from '@/types/navigation';
import { formatLongDay, getMonth, groupOutfitsByDate, includesDate } from '@/utils/wardrobe/calendar';

export function CalendarScreen({ navigation }: RootScreenProps<'Calendar'>) {
  const outfits = useOutfits();
  const plans = usePlans();
  const today = useToday();
  const daySheet = useSheet();
  const [month, setMonth] = useState(getMonth(today));
  const [sheetDate, setSheetDate] = useState(today);
  const outfitsByDate = useMemo(() => groupOutfitsByDate(outfits.data ?? []), [outfits.data]);
  const todaysOutfits = outfitsByDate[today];

  function openOutfit(outfit: Outfit) {
    daySheet.close();
    navigation.navigate('OutfitEditor', { outfitId: outfit.id });
  }

  function getCalendarDay(date: string) {
    return { date, planId: plans.data?.find((plan) => includesDate(plan, date))?.id };
  }

  function createOutfit(date: string) {
    daySheet.close();
    navigation.navigate('OutfitEditor', getCalendarDay(date));
  }

  function openDay(date: string) {
    const [outfit, ...otherOutfits] = outfitsByDate[date] ?? [];
    if (!outfit) return createOutfit(date);
    if (otherOutfits.length === 0) {
      return navigation.navigate('OutfitEditor', { outfitId: outfit.id, calendarDay: getCalendarDay(date) });
    }
    setSheetDate(date);
    daySheet.open();
  }

  return (
    <Screen
      title="Calendar"
      actions={
        <IconButton icon="plus" accessibilityLabel="Add an outfit for today" onPress={() => createOutfit(today)} />
      }
    >
      <QueryView query={outfits} skeleton={<CalendarSkeleton />}>
        {(allOutfits) => (
          <ScrollContent
            onRefresh={() => Promise.all([outfits.refetch(), plans.refetch()])}
            contentContainerStyle={styles.content}
          >
            <Column>
              <MonthBar month={month} onChange={setMonth} />
              <MonthGrid month={month} outfitsByDate={outfitsByDate} plans={plans.data ?? []} onPressDay={openDay} />
            </Column>
            <Column>
              <SectionHeader title="Today" />
              <Column gap="sm">
                {todaysOutfits ? (
                  <DayOutfits date={today} outfits={todaysOutfits} onOpen={openOutfit} />
                ) : (
                  <SummaryCard
                    icon="hanger"
                    title="Nothing planned"
                    description="Choose what to wear today"
                    onPress={() => createOutfit(today)}
                  />
                )}
              </Column>
            </Column>
            <PlanList outfits={allOutfits} />
          </ScrollContent>
        )}
      </QueryView>
      <Sheet {...daySheet.props} title={formatLongDay(sheetDate)}>
        <DayOutfits date={sheetDate} outfits={outfitsByDate[sheetDate] ?? []} onOpen={openOutfit} />
        <Button label="Add another outfit" icon="plus" variant="secondary" onPress={() => createOutfit(sheetDate)} />
      </Sheet>
    </Screen>
  );
}

function CalendarSkeleton() {
  return (
    <>
      <Skeleton width="35%" height={20} style={styles.monthSkeleton} />
      <SkeletonGrid columnCount={7} rowCount={5} aspectRatio={0.6} />
    </>
  );
}

const styles = StyleSheet.create({
  monthSkeleton: { marginLeft: spacing.page, marginTop: spacing.md, marginBottom: spacing.xl },
  content: { gap: spacing.sm },
});
