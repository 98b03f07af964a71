import { screen } from '@testing-library/react-native';

import { FolderCommentsScreen } from '@/screens/folders/FolderCommentsScreen';
import { CommentsScreen } from '@/screens/looks/CommentsScreen';
import { LookDetailScreen } from '@/screens/looks/LookDetailScreen';
import { UserProfileScreen } from '@/screens/social/UserProfileScreen';
import {
  buildPage,
  fillField,
  listRequestBodies,
  mockApi,
  pressControl,
  pressDialogButton,
  renderScreen,
} from '@/testing';
import { buildFolderItem } from '@/testing/folderFixtures';
import { buildComment, buildLook, LOOK_AUTHOR } from '@/testing/lookFixtures';

import { BlockedAccountsScreen } from './BlockedAccountsScreen';

const COMMENT_MENU = "Options for noor's comment";
const PARAMS = { lookId: 'look-1', handle: 'noor', folderId: 'folder-1', itemId: 'item-1' };

async function sendReport(menuName: string) {
  await pressControl(menuName);
  await pressControl(/^Report /);
  await pressControl('Spam or a scam');
  await fillField('Anything else we should know?', 'Sells followers');
  await pressControl('Send report');
}

beforeEach(() => {
  mockApi.onGet('/looks/look-1').reply(200, buildLook());
  mockApi.onGet('/folder-items/item-1').reply(200, buildFolderItem());
  mockApi.onGet(/\/comments$/).reply(() => [200, buildPage(mockApi.history.put.length ? [] : [buildComment()])]);
  mockApi
    .onGet('/users/noor')
    .reply(200, { ...LOOK_AUTHOR, followStatus: 'none', followerCount: 0, followingCount: 0 });
  mockApi.onPost('/reports').reply(204);
  mockApi.onPut('/me/blocks/noor').reply(204);
});

test.each([
  ['look', 'look-1', LookDetailScreen, 'More options'],
  ['look_comment', 'comment-1', CommentsScreen, COMMENT_MENU],
  ['folder_comment', 'comment-1', FolderCommentsScreen, COMMENT_MENU],
  ['user', 'user-2', UserProfileScreen, 'More options'],
])('a %s can be reported', async (targetType, targetId, Screen, menuName) => {
  renderScreen(Screen, { params: PARAMS });

  await sendReport(menuName);

  expect(listRequestBodies('post', '/reports')).toEqual([
    { targetType, targetId, reason: 'spam', details: 'Sells followers' },
  ]);
});

test('a sent report offers to block the author', async () => {
  renderScreen(CommentsScreen, { params: PARAMS });

  await sendReport(COMMENT_MENU);

  expect(await screen.findByRole('button', { name: 'Block noor' })).toBeOnTheScreen();
});

test('a failed report keeps its details', async () => {
  mockApi.onPost('/reports').networkError();
  renderScreen(CommentsScreen, { params: PARAMS });

  await sendReport(COMMENT_MENU);
  await screen.findByText("You're offline");

  expect(screen.getByDisplayValue('Sells followers')).toBeOnTheScreen();
});

test("blocking removes the author's comments", async () => {
  renderScreen(CommentsScreen, { params: PARAMS });

  await pressControl(COMMENT_MENU);
  await pressControl('Block noor');
  await pressDialogButton('Block');

  expect(await screen.findByText('No comments yet')).toBeOnTheScreen();
});

test('unblocking removes the account from the list', async () => {
  mockApi.onGet('/me/blocks').replyOnce(200, buildPage([LOOK_AUTHOR]));
  mockApi.onGet('/me/blocks').replyOnce(200, buildPage([]));
  mockApi.onDelete('/me/blocks/noor').reply(204);
  renderScreen(BlockedAccountsScreen);

  await pressControl('Unblock noor');

  expect(await screen.findByText("You haven't blocked anyone")).toBeOnTheScreen();
});
