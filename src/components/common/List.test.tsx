import { act, screen } from '@testing-library/react-native';
import { create } from 'zustand';

import { renderScreen } from '@/testing';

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

/** Reanimated's `getAnimatedStyle` throws on the undefined values in FlashList's cell style. */
function getCellStyle(name: string) {
  let cell = screen.getByText(name);
  while (!cell.props.jestAnimatedStyle) cell = cell.parent;
  const { opacity, transform } = cell.props.jestAnimatedStyle.value;
  return { opacity, translateY: transform[1].translateY };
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

  expect(getCellStyle('Marco').translateY).toBeGreaterThan(50);
});

test('an inserted item fades in', () => {
  setNames(['Noor', 'Ines', 'Marco']);

  expect(getCellStyle('Noor').opacity).toBeLessThan(0.5);
});

test('an item of the next page appears at once', () => {
  setNames(['Ines', 'Marco', 'Noor']);

  expect(getCellStyle('Noor')).toEqual({ opacity: 1, translateY: 0 });
});

test.each(['Noor', 'Ines'])('%s is at rest after an insertion', (name) => {
  setNames(['Noor', 'Ines', 'Marco'], 1000);

  expect(getCellStyle(name)).toEqual({ opacity: 1, translateY: 0 });
});
