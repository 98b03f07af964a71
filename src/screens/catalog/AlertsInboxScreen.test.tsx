import { LinkingContext } from '@react-navigation/native';
import { screen, waitFor } from '@testing-library/react-native';

import { buildPage, fakeServices, listRequestBodies, mockApi, pressControl, renderScreen } from '@/testing';
import { buildAlert, buildNotification, mockAlertApi } from '@/testing/catalogFixtures';

import { AlertsInboxScreen } from './AlertsInboxScreen';

const LINKING = { options: { prefixes: [], config: { screens: { Product: 'products/:productId' } } } };

function renderInbox(notifications = [buildNotification()]) {
  mockApi.onGet('/notifications').reply(200, buildPage(notifications));
  return renderScreen(
    <LinkingContext value={LINKING}>
      <AlertsInboxScreen />
    </LinkingContext>,
  );
}

test('a notification opens its link', async () => {
  const { onNavigate } = renderInbox();

  await pressControl(/Back in stock/);

  expect(onNavigate).toHaveBeenCalledWith('Product', { productId: 'coat' });
});

test('only unread notifications are labelled as unread', async () => {
  renderInbox([buildNotification(), buildNotification({ id: 'notification-2', readAt: '2020-01-01T00:00:00Z' })]);

  expect(await screen.findAllByRole('button', { name: /^Unread/ })).toHaveLength(1);
});

test('opening the inbox marks it as read up to its newest notification', async () => {
  renderInbox();

  await waitFor(() =>
    expect(listRequestBodies('post', '/notifications/read')).toEqual([{ until: '2027-01-02T10:00:00Z' }]),
  );
});

test('a filter requests its kinds', async () => {
  renderInbox([]);

  await pressControl('Social', 'radio');

  await screen.findByText('Likes, comments and new followers show up here.');
  expect(mockApi.history.get.map(({ params }) => params)).toContainEqual({ kind: ['social', 'folder'] });
});

test('the inbox offers to turn notifications on', async () => {
  jest.mocked(fakeServices.push.register).mockResolvedValue(null);
  renderInbox([]);

  await pressControl('Turn on notifications');

  expect(fakeServices.push.register).toHaveBeenLastCalledWith({ canRequestPermission: true });
});

test('an alert that is turned off leaves the Watching tab', async () => {
  mockAlertApi(buildAlert());
  renderInbox([]);

  await pressControl('Watching', 'tab');
  await pressControl('Turn off alert for Wool coat');

  expect(await screen.findByText("You're not watching anything")).toBeOnTheScreen();
});
