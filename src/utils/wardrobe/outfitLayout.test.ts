import { arrangePieces, constrainPlacement, placeNewPieces } from './outfitLayout';
import { createGarmentItem } from './outfits';

const buildPiece = (id, category) => ({ ...createGarmentItem(id), title: id, category, thumbnailUrl: null });

test('a piece cannot leave the canvas', () => {
  expect(constrainPlacement({ x: -2, y: 3, size: 0.5, rotation: 0 })).toMatchObject({ x: 0, y: 1 });
});

test('two pieces of one category get different positions', () => {
  const [first, second] = arrangePieces([buildPiece('shirt', 'top'), buildPiece('jumper', 'top')]);

  expect(first.x).not.toBe(second.x);
});

test('adding a piece does not move one that the user has placed', () => {
  const shirt = { ...buildPiece('shirt', 'top'), x: 0.1, y: 0.9 };

  expect(placeNewPieces([shirt], [shirt, buildPiece('jeans', 'bottom')])[0]).toEqual(shirt);
});
