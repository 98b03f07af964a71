import { act, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { garmentsQuery, outfitsQuery } from '@/hooks/wardrobe/queries';
import { useTryOnStore } from '@/stores/tryOnStore';
import { buildPage, fakeServices, fillField, mockApi, pressControl, renderScreen, setOnline } from '@/testing';
import { buildGarment, buildOutfit, buildPlan, seedWardrobe } from '@/testing/wardrobe';

import { OutfitEditorScreen } from './OutfitEditorScreen';

const SHIRT = buildGarment('Shirt');
const JEANS = buildGarment('Jeans', { category: 'bottom' });
const OUTFIT = buildOutfit([SHIRT, JEANS]);

function renderEditor(params?: object) {
  seedWardrobe({ garments: [SHIRT, JEANS], outfits: [OUTFIT], plans: [buildPlan()] });
  return renderScreen(OutfitEditorScreen, { params });
}

/** Saves offline and returns the first outfit of the list. */
async function saveOutfit() {
  setOnline(false);
  await pressControl('Save outfit');
  await screen.findByText('Outfit saved');
  return outfitsQuery.getData()[0];
}

test('an empty outfit cannot be saved', () => {
  renderEditor();

  expect(screen.getByRole('button', { name: 'Save outfit' })).toBeDisabled();
});

test('combines wardrobe garments with products', async () => {
  mockApi
    .onGet('/products')
    .reply(200, buildPage([{ id: 'boots', title: 'Boots', category: 'shoes', priceMinor: 9900 }]));
  renderEditor();
  await pressControl('Add pieces');
  await pressControl('Shirt', 'checkbox');
  await pressControl('From the shop', 'tab');
  await pressControl('Boots', 'checkbox');
  await pressControl('Use 2 pieces');

  const { itemRefs } = await saveOutfit();

  expect(itemRefs).toMatchObject([
    { type: 'garment', id: 'shirt' },
    { type: 'product', id: 'boots' },
  ]);
});

test('a suggestion fills the canvas', async () => {
  renderEditor();

  await pressControl('Suggest an outfit');

  expect(screen.getAllByRole('button', { name: /^(Shirt|Jeans)$/ })).toHaveLength(2);
});

test('a saved outfit can be given the chosen day', async () => {
  renderEditor({ date: '2027-05-13' });
  await pressControl('Use a saved outfit');
  await pressControl('Gallery day');

  expect(await saveOutfit()).toMatchObject({ id: 'outfit-1', dates: ['2027-05-13'] });
});

test('attaches a plan', async () => {
  renderEditor({ outfitId: 'outfit-1' });
  await pressControl('Plan: None');
  await pressControl('Berlin', 'radio');

  expect(await saveOutfit()).toMatchObject({ planId: 'plan-1' });
});

test('marking a day as worn counts one wear for each garment', async () => {
  renderEditor({ outfitId: 'outfit-1' });
  await pressControl('Add today');
  await pressControl(/^Worn on/, 'checkbox');

  await saveOutfit();

  expect(garmentsQuery.getData().map((garment) => garment.wearCount)).toEqual([1, 1]);
});

test.each([
  ['drag-shirt', { translationX: 0 }, { translationX: 5000 }, { x: 1, y: 0.5 }],
  ['pinch', { scale: 1 }, { scale: 1.5 }, { size: 0.75 }],
  ['twist', { rotation: 0 }, { rotation: Math.PI / 2 }, { rotation: 90 }],
])('the %s gesture changes the selected piece', async (gestureId, firstEvent, lastEvent, expected) => {
  renderEditor({ outfitId: 'outfit-1' });
  await pressControl('Shirt');
  // Gesture Handler applies a render's callbacks on the next tick.
  await act(() => new Promise(setImmediate));

  await act(async () => fireGestureHandler(getByGestureTestId(gestureId), [firstEvent, lastEvent]));

  expect((await saveOutfit()).itemRefs.at(-1)).toMatchObject({ id: 'shirt', ...expected });
});

test('removes the selected piece', async () => {
  renderEditor({ outfitId: 'outfit-1' });
  await pressControl('Shirt');

  await pressControl('Remove Shirt');

  expect((await saveOutfit()).itemRefs).toMatchObject([{ id: 'jeans' }]);
});

test('Try on selects the whole outfit in the studio', async () => {
  renderEditor({ outfitId: 'outfit-1' });

  await pressControl('Try on');

  await waitFor(() => expect(useTryOnStore.getState().items.map((item) => item.id)).toEqual(['shirt', 'jeans']));
});

test('Try on asks before it overwrites a saved outfit', async () => {
  renderEditor({ outfitId: 'outfit-1' });
  await pressControl('Suggest an outfit');

  await pressControl('Try on');

  expect(screen.getByText('Save your changes?')).toBeOnTheScreen();
});

test('Duplicate opens a new outfit with the same pieces', async () => {
  const { onNavigate } = renderEditor({ outfitId: 'outfit-1' });
  await pressControl('Outfit options');

  await pressControl('Duplicate');

  await waitFor(() =>
    expect(onNavigate).toHaveBeenCalledWith('OutfitEditor', { name: 'Copy of Gallery day', items: OUTFIT.itemRefs }),
  );
});

test('leaving with unsaved changes asks first', async () => {
  renderEditor({ outfitId: 'outfit-1' });
  await fillField('Name', 'Rainy day');

  await pressControl('Back');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('a plan that is created from the editor becomes the plan of the outfit', async () => {
  const { onNavigate } = renderEditor({ outfitId: OUTFIT.id });
  await pressControl('Plan: None');
  await pressControl('New plan');
  const [, { newPlanId }] = onNavigate.mock.lastCall;

  act(() => seedWardrobe({ garments: [SHIRT, JEANS], outfits: [OUTFIT], plans: [buildPlan({ id: newPlanId })] }));

  expect(await screen.findByRole('button', { name: 'Plan: Berlin' })).toBeOnTheScreen();
});

test('a picture that cannot be shared is reported', async () => {
  fakeServices.sharing.shareView.mockRejectedValue(new Error('capture failed'));
  renderEditor({ outfitId: OUTFIT.id });
  await pressControl('Outfit options');

  await pressControl('Share');

  expect(await screen.findByTestId('toast')).toHaveTextContent(/Something went wrong/);
});

describe('an outfit that was opened from a calendar day', () => {
  const calendarDay = { date: '2027-10-30', planId: 'plan-1' };

  test('offers a new outfit for that day', async () => {
    const { onNavigate } = renderEditor({ outfitId: OUTFIT.id, calendarDay });

    await pressControl('Add another outfit');

    expect(onNavigate).toHaveBeenCalledWith('OutfitEditor', calendarDay);
  });

  test('can be saved after a change', async () => {
    renderEditor({ outfitId: OUTFIT.id, calendarDay });

    await fillField('Name', 'Dinner');

    expect(await saveOutfit()).toMatchObject({ id: OUTFIT.id, name: 'Dinner' });
  });
});
