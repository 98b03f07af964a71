import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildPage, fillField, mockApi, pressControl, renderScreen, setOnline } from '@/testing';
import { buildLook } from '@/testing/lookFixtures';

import { FeedScreen } from './FeedScreen';
import { HashtagFeedScreen } from './HashtagFeedScreen';

const FIRST_CARD = 'Look by noor: look-1';

function getLastFeedParameters() {
  return mockApi.history.get.findLast((request) => request.url === '/feed')?.params;
}

function mockFeed(...lookIds: string[]) {
  mockApi.onGet('/feed').reply(200, buildPage(lookIds.map((id) => buildLook({ id }))));
}

async function markFirstCardNotInterested() {
  fireEvent(await screen.findByRole('button', { name: FIRST_CARD }), 'longPress');
  await pressControl('Not interested');
}

test('a card shows the creator, the item count and the try-on count', async () => {
  mockFeed('look-1');
  renderScreen(FeedScreen);

  expect(await screen.findByRole('button', { name: FIRST_CARD })).toHaveTextContent(/1 item.*noor.*12/);
});

test('pressing a card opens its look', async () => {
  mockFeed('look-1');
  const { onNavigate } = renderScreen(FeedScreen);

  await pressControl(FIRST_CARD);

  expect(onNavigate).toHaveBeenCalledWith('LookDetail', { lookId: 'look-1' });
});

test('a sort pill requests that order', async () => {
  mockFeed();
  renderScreen(FeedScreen);

  await pressControl('Most tried-on', 'radio');

  await screen.findByText('No looks yet');
  expect(getLastFeedParameters()).toEqual({ sort: 'most_tried_on' });
});

test('the filter sheet applies all four filters', async () => {
  mockFeed();
  renderScreen(FeedScreen);

  await pressControl('Filters');
  for (const label of ['Boho', 'Under €50', 'Holiday']) await pressControl(label, 'checkbox');
  await fillField('Hashtag', '#Linen');
  await pressControl('Show looks');

  await screen.findByText('No looks match');
  expect(getLastFeedParameters()).toEqual({
    sort: 'for_you',
    style: 'boho',
    priceBand: 'under_50',
    occasion: 'holiday',
    hashtag: 'linen',
  });
});

test('a feed that failed to load offers a retry', async () => {
  mockApi.onGet('/feed').replyOnce(400, { code: 'invalid', message: 'Failed' });
  mockFeed('look-1');
  renderScreen(FeedScreen);

  await pressControl('Retry');

  expect(await screen.findByRole('button', { name: FIRST_CARD })).toBeOnTheScreen();
});

test('an offline feed does not claim to be empty', async () => {
  setOnline(false);
  renderScreen(FeedScreen);

  await screen.findAllByText(/offline/);

  expect(screen.queryByText('No looks yet')).toBeNull();
});

test('an expired cursor continues without repeating a look', async () => {
  mockApi.onGet('/feed').replyOnce(200, buildPage([buildLook()], 'expired'));
  mockApi.onGet('/feed').replyOnce(410, { code: 'feed_cursor_expired', message: 'Expired' });
  mockApi.onGet('/feed').replyOnce(200, buildPage([buildLook()], 'fresh'));
  mockFeed('look-2');
  renderScreen(FeedScreen);

  await screen.findByRole('button', { name: 'Look by noor: look-2' });

  expect(screen.getAllByRole('button', { name: FIRST_CARD })).toHaveLength(1);
});

test('"Not interested" removes the card', async () => {
  mockFeed('look-1');
  mockApi.onPut('/looks/look-1/not-interested').reply(204);
  renderScreen(FeedScreen);

  await markFirstCardNotInterested();

  await waitFor(() => expect(screen.queryByRole('button', { name: FIRST_CARD })).toBeNull());
});

test('"Undo" brings a dismissed card back', async () => {
  mockFeed('look-1');
  mockApi.onAny('/looks/look-1/not-interested').reply(204);
  renderScreen(FeedScreen);
  await markFirstCardNotInterested();
  await screen.findByText('No looks yet');

  await pressControl('Undo');

  expect(await screen.findByRole('button', { name: FIRST_CARD })).toBeOnTheScreen();
});

test("a hashtag's feed lists its trending looks", async () => {
  mockFeed('look-1');
  renderScreen(HashtagFeedScreen, { params: { hashtag: 'linen' } });

  await screen.findByRole('button', { name: FIRST_CARD });

  expect(getLastFeedParameters()).toEqual({ sort: 'trending', hashtag: 'linen' });
});

test('the last page is followed by a closing note', async () => {
  mockFeed('look-1');

  renderScreen(FeedScreen);

  expect(await screen.findByText("You're all caught up")).toBeOnTheScreen();
});
