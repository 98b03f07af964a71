import { act, screen } from '@testing-library/react-native';
import { create } from 'zustand';

import { renderScreen } from '@/testing';
import { getCellStyle } from '@/testing/listCells';

import { List, Text } from '.';

const FRAME_DURATION_MS = 17;

const useNames = create<{ names: string[] }>(() => ({ names: [] }));

function NameList() {
  return <List data={useNames().names} keyExtractor={(name) => name} renderItem={(name) => <Text>{name}</Text>} />;
}

function setNames(names: string[], elapsedMs = 2 * FRAME_DURATION_MS) {
  act(() => useNames.setState({ names }));
  act(() => jest.advanceTimersByTime(elapsedMs));
}

beforeEach(() => {
  jest.useFakeTimers();
  useNames.setState({ names: ['Ines', 'Marco'] });
  renderScreen(NameList);
});

afterEach(() => {
  jest.useRealTimers();
});

test('the item after a removed one slides up from its old position', () => {
  setNames(['Marco']);

  expect(getCellStyle(screen.getByText('Marco')).translateY).toBeGreaterThan(50);
});

test('an inserted item fades in', () => {
  setNames(['Noor', 'Ines', 'Marco']);

  expect(getCellStyle(screen.getByText('Noor')).opacity).toBeLessThan(0.5);
});

test('an item of the next page appears at once', () => {
  setNames(['Ines', 'Marco', 'Noor']);

  expect(getCellStyle(screen.getByText('Noor'))).toEqual({ opacity: 1, translateX: 0, translateY: 0 });
});

test.each(['Noor', 'Ines'])('%s is at rest after an insertion', (name) => {
  setNames(['Noor', 'Ines', 'Marco'], 1000);

  expect(getCellStyle(screen.getByText(name))).toEqual({ opacity: 1, translateX: 0, translateY: 0 });
});
