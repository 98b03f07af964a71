import { buildSelectionItem } from '@/testing/tryOnFixtures';

import { endSession } from './authStore';
import { replaceSelection, setSwappedItem, toggleItem, useTryOnStore } from './tryOnStore';

const shirt = buildSelectionItem('shirt', 'top');
const jumper = buildSelectionItem('jumper', 'top');
const jeans = buildSelectionItem('jeans', 'bottom');
const dress = buildSelectionItem('dress', 'dress');

const listSelectedIds = () => useTryOnStore.getState().items.map((item) => item.id);

test.each([
  ['a second top replaces the first', [shirt, jeans], jumper, ['jeans', 'jumper']],
  ['a dress replaces top and bottom', [shirt, jeans], dress, ['dress']],
  ['a bottom replaces a dress', [dress], jeans, ['jeans']],
  ['a selected item is deselected', [shirt, jeans], shirt, ['jeans']],
])('%s', (_title, selectedItems, item, expectedIds) => {
  replaceSelection(selectedItems);

  toggleItem(item);

  expect(listSelectedIds()).toEqual(expectedIds);
});

test('an item of a full selection can be swapped', () => {
  replaceSelection([shirt, jeans, buildSelectionItem('coat', 'outerwear'), buildSelectionItem('boots', 'shoes')]);
  setSwappedItem('shirt');

  toggleItem(jumper);

  expect(listSelectedIds()).toEqual(['jeans', 'coat', 'boots', 'jumper']);
});

test('a whole look loses its bag and its second top', () => {
  replaceSelection([shirt, buildSelectionItem('tote', 'bag'), jumper, jeans]);

  expect(listSelectedIds()).toEqual(['shirt', 'jeans']);
});

test('the source look is kept while one of its items is selected', () => {
  replaceSelection([shirt, jeans], 'look-1');

  toggleItem(jumper);

  expect(useTryOnStore.getState().lookId).toBe('look-1');
});

test('the source look is cleared with its last item', () => {
  replaceSelection([shirt, jeans], 'look-1');

  toggleItem(dress);

  expect(useTryOnStore.getState().lookId).toBeNull();
});

test('signing out clears the selection', async () => {
  replaceSelection([shirt]);

  await endSession();

  expect(listSelectedIds()).toEqual([]);
});
