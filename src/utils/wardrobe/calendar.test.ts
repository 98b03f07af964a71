import { listWeeks, shiftMonth } from './calendar';

test('weeks run from the Monday before the month to the Sunday after it', () => {
  const dates = listWeeks('2027-05').flat();

  expect([dates[0], dates.at(-1), dates.length]).toEqual(['2027-04-26', '2027-06-06', 42]);
});

test('the month before January is in the previous year', () => {
  expect(shiftMonth('2027-01', -1)).toBe('2026-12');
});
