import { useState } from 'react';
import { View } from 'react-native';

import type { Outfit } from '@/api/generated/api.schemas';
import {
  AnimatedListItem,
  Button,
  Chip,
  DateSheet,
  HorizontalScroll,
  IconButton,
  ListRow,
  Row,
  SectionHeader,
} from '@/components/common';
import { useSheet } from '@/hooks/common/useSheet';
import { useToday } from '@/hooks/wardrobe/useToday';
import { formatDay, listOutfitDates, shiftDate } from '@/utils/wardrobe/calendar';
import { setMembership } from '@/utils/collections';

const COLLAPSED_ROW_COUNT = 4;

type Props = { outfit: Outfit; onChange: (changes: Partial<Outfit>) => void };

/** The days on which an outfit is planned or was worn, latest first. */
export function OutfitDates({ outfit, onChange }: Props) {
  const { dates, wornDates } = outfit;
  const today = useToday();
  const dateSheet = useSheet();
  const [isExpanded, setIsExpanded] = useState(false);
  const allDates = listOutfitDates(outfit).reverse();
  const listedDates = isExpanded ? allDates : allDates.slice(0, COLLAPSED_ROW_COUNT);
  const shortcuts = [
    { label: 'Today', date: today },
    { label: 'Tomorrow', date: shiftDate(today, 1) },
  ].filter(({ date }) => !allDates.includes(date));

  const addDate = (date: string) => onChange({ dates: setMembership(dates, date, true) });
  const removeDate = (date: string) =>
    onChange({ dates: setMembership(dates, date, false), wornDates: setMembership(wornDates, date, false) });
  const toggleWorn = (date: string) =>
    onChange({ wornDates: setMembership(wornDates, date, !wornDates.includes(date)) });

  return (
    <View>
      <SectionHeader title="Dates" />
      <HorizontalScroll isInsidePageMargin>
        {shortcuts.map(({ label, date }) => (
          <Chip
            key={label}
            label={label}
            icon="plus"
            accessibilityLabel={`Add ${label.toLowerCase()}`}
            onPress={() => addDate(date)}
          />
        ))}
        <Chip label="Pick a date" icon="calendar-blank-outline" onPress={dateSheet.open} />
      </HorizontalScroll>
      <DateSheet {...dateSheet.props} title="Pick a date" value={today} onChange={addDate} />
      {listedDates.map((date) => (
        <AnimatedListItem key={date}>
          <ListRow
            title={formatDay(date)}
            trailing={
              <Row>
                {date <= today && (
                  <Chip
                    label={wornDates.includes(date) ? 'Worn' : 'Mark worn'}
                    accessibilityLabel={`Worn on ${formatDay(date)}`}
                    isSelected={wornDates.includes(date)}
                    onPress={() => toggleWorn(date)}
                  />
                )}
                <IconButton
                  icon="close"
                  color="textSecondary"
                  accessibilityLabel={`Remove ${formatDay(date)}`}
                  onPress={() => removeDate(date)}
                />
              </Row>
            }
          />
        </AnimatedListItem>
      ))}
      {listedDates.length < allDates.length && (
        <Button
          label={`Show all ${allDates.length} dates`}
          variant="text"
          size="small"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}
