import { act, fireEvent, screen } from '@testing-library/react-native';

import { useRecentSearchStore } from '@/stores/recentSearchStore';
import { buildPage, fillField, mockApi, pressControl, renderScreen, setOnline } from '@/testing';
import { LOOK_AUTHOR } from '@/testing/lookFixtures';

import { SearchScreen } from './SearchScreen';

const FIELD_LABEL = 'Search Twirl';

const listSentQueries = () =>
  mockApi.history.get.filter(({ url }) => url === '/search').map(({ params }) => params.query);

async function typeAndWait(text: string, delayMs: number) {
  await fillField(FIELD_LABEL, text);
  await act(() => jest.advanceTimersByTimeAsync(delayMs));
}

beforeEach(() => {
  jest.useFakeTimers();
  useRecentSearchStore.setState({ queries: [] });
  mockApi.onGet('/search').reply(200, buildPage([]));
});
afterEach(() => jest.useRealTimers());

test('one character sends no request', async () => {
  renderScreen(SearchScreen);

  await typeAndWait('c', 300);

  expect(listSentQueries()).toEqual([]);
});

test('text that changes within 300 ms is not sent', async () => {
  renderScreen(SearchScreen);

  await typeAndWait('co', 299);
  await typeAndWait('coat', 300);
  await screen.findByText('No looks found');

  expect(listSentQueries()).not.toContain('co');
});

test('a leading # searches hashtags, which open their feed', async () => {
  mockApi.onGet('/search').reply(200, buildPage([{ name: 'layers', lookCount: 3 }]));
  const { onNavigate } = renderScreen(SearchScreen);

  await typeAndWait('#lay', 300);
  await pressControl('#layers');

  expect(onNavigate).toHaveBeenCalledWith('HashtagFeed', { hashtag: 'layers' });
});

test('a submitted query is listed as recent after a restart', async () => {
  const { unmount } = renderScreen(SearchScreen);
  await typeAndWait('linen', 300);
  await act(async () => fireEvent(screen.getByLabelText(FIELD_LABEL), 'submitEditing'));
  unmount();
  useRecentSearchStore.setState({ queries: [] });

  renderScreen(SearchScreen);

  expect(await screen.findByRole('button', { name: 'linen' })).toBeOnTheScreen();
});

test('an offline search says so instead of showing no results', async () => {
  setOnline(false);
  renderScreen(SearchScreen);

  await typeAndWait('coat', 300);

  expect(screen.getByRole('heading', { name: "You're offline" })).toBeOnTheScreen();
});

test('an empty tab leads to a tab with results', async () => {
  mockApi.onGet('/search').reply(({ params }) => [200, buildPage(params.type === 'users' ? [LOOK_AUTHOR] : [])]);
  renderScreen(SearchScreen);
  await typeAndWait('noor', 300);

  await pressControl('Show users');

  expect(await screen.findByRole('button', { name: 'noor' })).toBeOnTheScreen();
});
