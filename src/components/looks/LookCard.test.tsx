import { act, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Profiler } from 'react';
import { create } from 'zustand';

import { clearLikeStates } from '@/stores/likeStore';
import { mockApi, pressControl, renderScreen } from '@/testing';
import { buildLook } from '@/testing/lookFixtures';

import { LookCard } from './LookCard';

const SECOND_LOOK = buildLook({ id: 'look-2', likeCount: 8 });

beforeEach(() => {
  clearLikeStates();
  mockApi.onAny('/looks/look-1/like').reply(200, {});
});

test("a cell recycled from a liked look shows the second look's image and state", async () => {
  const useCellLook = create(() => buildLook());
  renderScreen(() => <LookCard look={useCellLook()} />);
  await pressControl('Like, 3 likes');

  act(() => useCellLook.setState(SECOND_LOOK));

  expect(await screen.findByRole('button', { name: 'Like, 8 likes' })).toBeOnTheScreen();
  expect(screen.UNSAFE_getByType(Image).props.recyclingKey).toBe('https://api.test/look-media/look-2?size=list');
});

test('a like re-renders no other card', async () => {
  const onRender = jest.fn();
  renderScreen(
    <>
      <LookCard look={buildLook()} />
      <Profiler id="second-card" onRender={onRender}>
        <LookCard look={SECOND_LOOK} />
      </Profiler>
    </>,
  );
  await screen.findByRole('button', { name: 'Like, 8 likes' });
  onRender.mockClear();

  await pressControl('Like, 3 likes');

  await screen.findByRole('button', { name: 'Unlike, 4 likes' });
  expect(onRender).not.toHaveBeenCalled();
});

test('a failed like is rolled back', async () => {
  mockApi.onPut('/looks/look-2/like').networkError();
  renderScreen(<LookCard look={SECOND_LOOK} />);

  await pressControl('Like, 8 likes');

  await screen.findByText("You're offline");
  expect(await screen.findByRole('button', { name: 'Like, 8 likes' })).toBeOnTheScreen();
});
