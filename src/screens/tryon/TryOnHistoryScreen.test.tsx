import { buildPage, mockApi, pressControl, renderScreen } from '@/testing';
import { DONE_JOB } from '@/testing/tryOnFixtures';

import { TryOnHistoryScreen } from './TryOnHistoryScreen';

test('a result opens its screen', async () => {
  mockApi.onGet('/tryon').reply(200, buildPage([DONE_JOB]));
  const { onNavigate } = renderScreen(TryOnHistoryScreen);

  await pressControl('Try-on of Wool coat');

  expect(onNavigate).toHaveBeenCalledWith('TryOnResult', { jobId: 'job-1' });
});

test('an empty history leads to the Studio', async () => {
  mockApi.onGet('/tryon').reply(200, buildPage([]));
  const { onNavigate } = renderScreen(TryOnHistoryScreen);

  await pressControl('Try something on');

  expect(onNavigate).toHaveBeenCalledWith('Tabs', { screen: 'TryOn' });
});
