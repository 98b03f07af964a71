import { screen } from '@testing-library/react-native';

import { buildPage, listRequestBodies, mockApi, pressControl, renderScreen } from '@/testing';
import { buildFolder, buildFolderItem } from '@/testing/folderFixtures';

import { SaveButton } from './SaveButton';

async function toggleFolder({ isSaved }: { isSaved: boolean }) {
  mockApi.onGet('/folders').reply(200, buildPage([buildFolder()]));
  mockApi.onGet('/folder-items').reply(200, isSaved ? [buildFolderItem()] : []);
  renderScreen(<SaveButton refType="product" refId="product-1" />);
  await pressControl(isSaved ? 'Saved to a folder' : 'Save to a folder');
  await pressControl('Summer wedding', 'checkbox');
}

test('ticking a folder saves the target to it', async () => {
  mockApi.onPost().reply(201, buildFolderItem());

  await toggleFolder({ isSaved: false });

  expect(listRequestBodies('post', '/folders/folder-1/items')).toEqual([{ refType: 'product', refId: 'product-1' }]);
});

test('unticking a folder removes the item', async () => {
  mockApi.onDelete().reply(204);

  await toggleFolder({ isSaved: true });

  expect(listRequestBodies('delete', '/folder-items/item-1')).toHaveLength(1);
});

test('a failed save leaves the folder unticked', async () => {
  mockApi.onPost().reply(409, { code: 'item_limit', message: 'This folder is full.' });

  await toggleFolder({ isSaved: false });
  await screen.findByText('This folder is full.');

  expect(await screen.findByRole('checkbox', { checked: false })).toBeOnTheScreen();
});
