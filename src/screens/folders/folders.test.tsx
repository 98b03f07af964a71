import { renderHook, screen } from '@testing-library/react-native';

import { useFolderEvents } from '@/hooks/folders/useFolderEvents';
import {
  buildPage,
  emitSocketEvent,
  fakeServices,
  fillField,
  listRequestBodies,
  mockApi,
  pressControl,
  pressDialogButton,
  renderScreen,
} from '@/testing';
import { fakeSocket } from '@/testing/fakeSocket';
import { buildFolder, buildFolderItem } from '@/testing/folderFixtures';
import { buildComment } from '@/testing/lookFixtures';

import { FolderCommentsScreen } from './FolderCommentsScreen';
import { FolderDetailScreen } from './FolderDetailScreen';
import { FolderMembersScreen } from './FolderMembersScreen';
import { FoldersScreen } from './FoldersScreen';
import { InviteScreen } from './InviteScreen';

const VOTE_URL = '/folder-items/item-1/vote';
const params = { folderId: 'folder-1', itemId: 'item-1', inviteCode: 'abc123' };

function renderFolder(folder = buildFolder(), item = buildFolderItem()) {
  mockApi.onGet('/folders/folder-1').reply(200, folder);
  mockApi.onGet('/folders/folder-1/items').reply(200, buildPage([item]));
  return renderScreen(FolderDetailScreen, { params });
}

const findUpvoteButton = (countText: string) =>
  screen.findByRole('radio', { name: `Vote for Wool coat, ${countText}` });

test('creating the first folder opens it', async () => {
  mockApi.onGet('/folders').reply(200, buildPage([]));
  mockApi.onPost('/folders', { name: 'Coats' }).reply(201, buildFolder());
  const { onNavigate } = renderScreen(FoldersScreen);

  await pressControl('Create a folder');
  await fillField('Folder name', ' Coats ');
  await pressControl('Create folder');

  expect(onNavigate).toHaveBeenCalledWith('FolderDetail', { folderId: 'folder-1' });
});

test('a vote is counted before the server answers', async () => {
  mockApi.onPut(VOTE_URL).reply(() => new Promise(() => undefined));
  renderFolder();

  await pressControl(/^Vote for/, 'radio');

  expect(await findUpvoteButton('2 votes')).toBeChecked();
});

test('a failed vote rolls back', async () => {
  mockApi.onPut(VOTE_URL).networkError();
  renderFolder();

  await pressControl(/^Vote for/, 'radio');
  await screen.findByText("You're offline");

  expect(await findUpvoteButton('1 vote')).not.toBeChecked();
});

test('a repeated vote only offers to remove it', async () => {
  mockApi.onPut(VOTE_URL).reply(200, buildFolderItem({ upVotes: 0 }));
  renderFolder(buildFolder(), buildFolderItem({ myVote: 1 }));

  await pressControl(/^Vote for/, 'radio');
  await pressControl('Remove vote');

  expect(listRequestBodies('put', VOTE_URL)).toEqual([{ value: 0 }]);
});

test("another member's vote arrives live", async () => {
  renderHook(useFolderEvents);
  renderFolder();
  await findUpvoteButton('1 vote');

  emitSocketEvent('folder:vote', { id: 'item-1', folderId: 'folder-1', upVotes: 3, downVotes: 0 });

  expect(await findUpvoteButton('3 votes')).toBeOnTheScreen();
});

test("another member's vote that overtakes the response stays counted", async () => {
  mockApi.onPut(VOTE_URL).reply(() => {
    fakeSocket.emit('folder:vote', { id: 'item-1', folderId: 'folder-1', upVotes: 3, downVotes: 0 });
    return [200, buildFolderItem({ upVotes: 2, myVote: 1 })];
  });
  renderFolder();

  await pressControl(/^Vote for/, 'radio');

  expect(await findUpvoteButton('3 votes')).toBeChecked();
});

test("another member's comment arrives live", async () => {
  mockApi.onGet('/folder-items/item-1').reply(200, buildFolderItem());
  mockApi.onGet('/folder-items/item-1/comments').reply(200, buildPage([]));
  renderHook(useFolderEvents);
  renderScreen(FolderCommentsScreen, { params });
  await screen.findByText('No comments yet');
  mockApi.onGet('/folder-items/item-1/comments').reply(200, buildPage([buildComment()]));

  emitSocketEvent('folder:comment', { id: 'item-1', folderId: 'folder-1' });

  expect(await screen.findByText('Lovely coat')).toBeOnTheScreen();
});

test('Invite creates a link that can be copied', async () => {
  mockApi.onPut('/folders/folder-1/invite').reply(200, buildFolder());
  renderFolder(buildFolder({ inviteCode: null }));
  await findUpvoteButton('1 vote');
  mockApi.onGet('/folders/folder-1').reply(200, buildFolder());

  await pressControl('Invite');
  await pressControl('Copy link');

  expect(fakeServices.sharing.copyText).toHaveBeenCalledWith(`${fakeServices.apiUrl}/share/invites/abc123`);
});

test('a member is offered no deletion of the folder or of other items', async () => {
  renderFolder(buildFolder({ ownerId: 'user-2' }));
  await findUpvoteButton('1 vote');

  await pressControl('Folder options');

  expect(screen.queryAllByRole('button', { name: /^(Delete folder|Remove Wool coat)$/ })).toEqual([]);
});

test('a folder without access says that it is unavailable', async () => {
  renderScreen(FolderDetailScreen, { params });

  expect(await screen.findByText("This folder isn't available")).toBeOnTheScreen();
});

test('the owner removes a member after confirming', async () => {
  mockApi.onGet('/folders/folder-1').reply(200, buildFolder());
  mockApi.onDelete().reply(204);
  renderScreen(FolderMembersScreen, { params });

  await pressControl('Remove noor');
  await pressDialogButton('Remove');

  expect(listRequestBodies('delete', '/folders/folder-1/members/user-2')).toHaveLength(1);
});

test('a revoked invite says that the link no longer works', async () => {
  renderScreen(InviteScreen, { params });

  expect(await screen.findByText('This link no longer works')).toBeOnTheScreen();
});
