import type { Category } from '@/api/generated/api.schemas';
import { PORTRAIT_ASPECT_RATIO } from '@/styles/tokens';

import { removeById } from '@/utils/collections';
import { type OutfitPiece, type Placement, toOutfitItem } from './outfits';

const MIN_PIECE_SIZE = 0.18;
const MAX_PIECE_SIZE = 1.3;
/** Offset of each further piece of a category, as a fraction of the canvas width. */
const FAN_OUT_OFFSET = 0.12;

type Layout = Record<Category, Omit<Placement, 'rotation'>>;

/** Back to front. */
const STACKING_ORDER: Category[] = ['outerwear', 'bottom', 'dress', 'top', 'bag', 'shoes', 'accessory'];

const LAYERED_LAYOUT: Layout = {
  outerwear: { x: 0.3, y: 0.27, size: 0.56 },
  top: { x: 0.72, y: 0.24, size: 0.46 },
  bottom: { x: 0.72, y: 0.68, size: 0.62 },
  dress: { x: 0.71, y: 0.5, size: 0.84 },
  accessory: { x: 0.43, y: 0.6, size: 0.2 },
  bag: { x: 0.19, y: 0.63, size: 0.28 },
  shoes: { x: 0.29, y: 0.85, size: 0.32 },
};

/** For an outfit without outerwear. */
const COLUMN_LAYOUT: Layout = {
  ...LAYERED_LAYOUT,
  top: { x: 0.38, y: 0.23, size: 0.5 },
  bottom: { x: 0.38, y: 0.69, size: 0.66 },
  dress: { x: 0.38, y: 0.48, size: 0.96 },
  accessory: { x: 0.8, y: 0.16, size: 0.24 },
  bag: { x: 0.79, y: 0.52, size: 0.3 },
  shoes: { x: 0.78, y: 0.84, size: 0.32 },
};

function clampValue(value: number, minimum: number, maximum: number) {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

/** Keeps a piece's centre on the canvas and its size within reach of a finger. */
export function constrainPlacement({ x, y, size, rotation }: Placement): Placement {
  'worklet';
  return {
    x: clampValue(x, 0, 1),
    y: clampValue(y, 0, 1),
    size: clampValue(size, MIN_PIECE_SIZE, MAX_PIECE_SIZE),
    rotation: rotation % 360,
  };
}

/** Returns the style of an absolutely positioned piece on a canvas of any size. */
export function getPlacementStyle({ x, y, size, rotation }: Placement) {
  'worklet';
  const height = size * PORTRAIT_ASPECT_RATIO;
  return {
    left: `${100 * (x - size / 2)}%` as const,
    top: `${100 * (y - height / 2)}%` as const,
    width: `${100 * size}%` as const,
    height: `${100 * height}%` as const,
    transform: [{ rotate: `${rotation}deg` }],
  };
}

/** Lays the pieces out as a flat lay, by category. */
export function arrangePieces(pieces: OutfitPiece[]): OutfitPiece[] {
  if (pieces.length === 1) return pieces.map((piece) => ({ ...piece, x: 0.5, y: 0.5, size: 0.7, rotation: 0 }));
  const layout = pieces.some((piece) => piece.category === 'outerwear') ? LAYERED_LAYOUT : COLUMN_LAYOUT;
  return STACKING_ORDER.flatMap((category) => {
    const { x, y, size } = layout[category];
    return pieces
      .filter((piece) => piece.category === category)
      .map((piece, index) => {
        const offset = index * FAN_OUT_OFFSET;
        const placement = {
          x: x + Math.sign(0.5 - x) * offset,
          y: y + (Math.sign(0.5 - y) * offset) / 2,
          size,
          rotation: 0,
        };
        return { ...piece, ...constrainPlacement(placement) };
      });
  });
}

const serializeLayout = (pieces: OutfitPiece[]) => JSON.stringify(pieces.map(toOutfitItem));

/** Positions the pieces of `selection` that are new. Pieces that the user has placed by hand stay where they are. */
export function placeNewPieces(currentPieces: OutfitPiece[], selection: OutfitPiece[]) {
  const arrangedPieces = arrangePieces(selection);
  const isAutomaticLayout = serializeLayout(currentPieces) === serializeLayout(arrangePieces(currentPieces));
  if (isAutomaticLayout) return arrangedPieces;
  const keptPieces = currentPieces.filter((piece) => selection.some(({ id }) => id === piece.id));
  return [...keptPieces, ...arrangedPieces.filter((piece) => !keptPieces.some(({ id }) => id === piece.id))];
}

/** Changes a piece's placement and brings it to the front. */
export function placePiece(pieces: OutfitPiece[], id: string, changes: Partial<Placement>) {
  const piece = pieces.find((candidate) => candidate.id === id);
  return piece ? [...removeById(pieces, id), { ...piece, ...constrainPlacement({ ...piece, ...changes }) }] : pieces;
}
