import { screen } from '@testing-library/react-native';

import { sendRequest } from '@/api/client';
import { type CursorPage, useCursorQuery } from '@/hooks/common/useCursorQuery';
import { buildPage, mockApi, pressControl, renderScreen, setOnline } from '@/testing';

import { PaginatedList, SkeletonRows, Text } from '.';

function NameList() {
  const query = useCursorQuery({
    queryKey: ['names'],
    fetchPage: (cursor) => sendRequest<CursorPage<string>>({ url: '/names', params: { cursor } }),
  });
  return (
    <PaginatedList
      query={query}
      keyExtractor={(name) => name}
      renderItem={(name) => <Text>{name}</Text>}
      skeleton={<SkeletonRows />}
      empty={<Text>No names</Text>}
    />
  );
}

test('shows the skeleton while the first page loads', () => {
  mockApi.onGet('/names').reply(() => new Promise(() => undefined));

  renderScreen(NameList);

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('shows the empty state for an empty first page', async () => {
  mockApi.onGet('/names').reply(200, buildPage([]));

  renderScreen(NameList);

  expect(await screen.findByText('No names')).toBeOnTheScreen();
});

test('loads the next page when the end of the list is visible', async () => {
  mockApi
    .onGet('/names')
    .reply(({ params }) => [200, params.cursor ? buildPage(['Marco']) : buildPage(['Ines'], 'page-2')]);

  renderScreen(NameList);

  expect(await screen.findByText('Marco')).toBeOnTheScreen();
});

test('Retry reloads a list that failed', async () => {
  mockApi
    .onGet('/names')
    .replyOnce(500)
    .onGet('/names')
    .reply(200, buildPage(['Ines']));
  renderScreen(NameList);

  await pressControl('Retry');

  expect(await screen.findByText('Ines')).toBeOnTheScreen();
});

test('shows the offline state when nothing is cached', async () => {
  setOnline(false);

  renderScreen(NameList);

  expect(await screen.findByRole('heading', { name: "You're offline" })).toBeOnTheScreen();
});
