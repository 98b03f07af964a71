"""Separates one shoe from a photo of a pair."""

from itertools import combinations, product

import cv2
import numpy as np
from scipy.signal import find_peaks

from vision.arrays import FloatArray
from vision.garment.outline import (
    find_column_extents,
    measure_hull_depths,
    measure_principal_axis,
    smooth_sequence,
    trace_contour,
)
from vision.geometry import compute_normals
from vision.layer import Box, Layer
from vision.raster import dilate_mask, open_mask, smoothstep

# A smaller half is partly hidden, so the pair is not seen from above.
MIN_SECOND_SHOE_AREA_SHARE = 0.415
MIN_SHOE_ELONGATION = 1.8
MIN_DIVIDER_SLOPE = 0.6
MIN_PAIR_SYMMETRY = 0.82
# Thickness of a strap or lace that joins two shoes, per height of the pair.
MAX_BRIDGE_THICKNESS = 0.2
# Depth of the notches between two heels and between two toes, per square root of the pair's area.
MIN_NOTCH_DEPTH = 0.045
# Depth of the step between two toes in the lower outline, per width of the pair.
MIN_TOE_STEP_DEPTH = 0.022
MIN_FAR_TOE_RISE = 0.045
MIN_NEAR_SHOE_WIDTH = 0.6
MIN_FAR_TOE_WIDTH = 0.07
# Height of a shoe's top edge per length, at equal steps from heel to toe.
LOW_SHOE_PROFILE = np.array([0.42, 0.42, 0.42, 0.44, 0.47, 0.47, 0.43, 0.38, 0.33, 0.27, 0.16])
MIN_BOOT_HEIGHT = 0.62
# Positions from heel to toe.
HEEL_END = 0.17
SHAFT_END = 0.3
BOOT_FRONT_RANGE = (0.75, 0.4)
OFFSET_STEP_PIXELS = 3
# Any short offset reproduces the outline, so the area of one copy is penalised with this weight.
COPY_AREA_WEIGHT = 0.5
MIN_COPY_COVERAGE = 0.9
# The far shoe is smaller and shows its other side.
COPY_TOLERANCE_PIXELS = 3


def split_adjacent_shoes(layer: Layer) -> list[Layer]:
    """Return two shoes that lie side by side, the larger first, or nothing if the outline is not such a pair."""
    mask = layer.alpha >= 0.5
    if measure_principal_axis(mask)[1] >= MIN_SHOE_ELONGATION:
        return []
    points = layer.box.create_grid() - layer.box.origin
    for first_notch, second_notch in _list_dividers(mask):
        is_on_first_side = (points - first_notch) @ compute_normals(second_notch - first_notch) > 0
        smaller, larger = sorted((mask & is_on_first_side, mask & ~is_on_first_side), key=np.count_nonzero)
        if smaller.sum() > MIN_SECOND_SHOE_AREA_SHARE * mask.sum() and all(
            measure_principal_axis(half)[1] >= MIN_SHOE_ELONGATION for half in (smaller, larger)
        ):
            return [layer.apply_mask(larger), layer.apply_mask(smaller)]
    return []


def _list_dividers(mask: np.ndarray) -> list[tuple[FloatArray, FloatArray]]:
    """Return two points of each line that may run between the shoes, the most likely first."""
    # A level line through two boots would part their shafts from their feet.
    dividers = [
        (start, end)
        for start, end in combinations(_find_notches(mask), 2)
        if abs(end[1] - start[1]) > MIN_DIVIDER_SLOPE * abs(end[0] - start[0])
    ]
    height, width = mask.shape
    bridge_column = width // 3 + mask[:, width // 3 : -width // 3].sum(axis=0).argmin()
    if mask[:, bridge_column].sum() < MAX_BRIDGE_THICKNESS * height:
        dividers.insert(0, (np.array([bridge_column, 0.0]), np.array([bridge_column, float(height)])))
    if (mask & mask[:, ::-1]).sum() >= MIN_PAIR_SYMMETRY * (mask | mask[:, ::-1]).sum():
        dividers.append((np.array([width / 2, 0]), np.array([width / 2, height])))
    return dividers


def _find_notches(mask: np.ndarray) -> list[FloatArray]:
    """Return the deepest point of each hollow in the outline, deepest first."""
    contour = trace_contour(mask)
    depths = measure_hull_depths(contour)
    indices, _ = find_peaks(depths, prominence=MIN_NOTCH_DEPTH * np.sqrt(mask.sum()))
    return list(contour[indices[np.argsort(-depths[indices])]])


def extract_near_copy(layer: Layer) -> Layer | None:
    """Return the lower of two translated copies of one shape whose union is `layer`, or None if there are none."""
    mask = layer.alpha >= 0.5
    coarse_mask = mask[::OFFSET_STEP_PIXELS, ::OFFSET_STEP_PIXELS]
    height, width = coarse_mask.shape
    offsets = np.array(list(product(range(height // 3), range(-width // 2, width // 2))))
    coverages, area_shares = np.transpose([_measure_copies(coarse_mask, offset) for offset in offsets])
    best_index = np.argmax(coverages - COPY_AREA_WEIGHT * area_shares)
    if coverages[best_index] < MIN_COPY_COVERAGE:
        return None
    near_copy = mask & _shift_mask(mask, OFFSET_STEP_PIXELS * offsets[best_index])
    return layer.apply_mask(dilate_mask(open_mask(near_copy, 1), COPY_TOLERANCE_PIXELS))


def _measure_copies(mask: np.ndarray, offset: np.ndarray) -> tuple[float, float]:
    """Return the shares of `mask` that both copies, and one copy, of the largest shape repeated at `offset` cover."""
    near_copy, area = mask & _shift_mask(mask, offset), np.count_nonzero(mask)
    return np.count_nonzero(near_copy | _shift_mask(near_copy, -offset)) / area, np.count_nonzero(near_copy) / area


def _shift_mask(mask: np.ndarray, offset: np.ndarray) -> np.ndarray:
    """`offset` is in rows and columns."""
    translation = np.column_stack([np.eye(2), offset[::-1]])
    return cv2.warpAffine(mask.astype(np.uint8), translation, mask.shape[::-1], flags=cv2.INTER_NEAREST) > 0


def find_near_toe(bottoms: FloatArray) -> int | None:
    """Return the column at which the near shoe's toe ends in front of the far shoe, or None for one shoe."""
    width = len(bottoms)
    outline = np.column_stack([np.arange(width), smooth_sequence(bottoms, 1)])[int(MIN_NEAR_SHOE_WIDTH * width) :]
    depths = measure_hull_depths(np.vstack([outline, [width, 0], [outline[0, 0], 0]]))[: len(outline)]
    depths[: outline[:, 1].argmax()] = 0
    depths[outline[:, 0] > (1 - MIN_FAR_TOE_WIDTH) * width] = 0
    column, row = outline[depths.argmax()]
    is_step = depths.max() > MIN_TOE_STEP_DEPTH * width and bottoms.max() - row > MIN_FAR_TOE_RISE * width
    return int(column) if is_step else None


def remove_far_shoe(layer: Layer, ground_rows: FloatArray) -> Layer:
    """Keep what lies within a shoe's profile above `ground_rows`, which has one row per column of the near shoe."""
    length, box = len(ground_rows), layer.box
    layer = layer.crop_to(Box(box.left, box.top, box.left + length, box.bottom))
    positions = np.linspace(0, 1, length)
    profile = np.interp(positions, np.linspace(0, 1, len(LOW_SHOE_PROFILE)), LOW_SHOE_PROFILE)
    heights = (ground_rows - find_column_extents(layer.alpha >= 0.5)[:, 0]) / length
    # Nothing stands behind the near heel. A boot's shaft starts further forward.
    shaft_height, heel_height = heights[positions < SHAFT_END].max(), heights[positions < HEEL_END].max()
    back_height = shaft_height if shaft_height > MIN_BOOT_HEIGHT else heel_height
    profile += max(back_height - profile[0], 0) * smoothstep(*BOOT_FRONT_RANGE, positions)
    return layer.apply_mask(np.arange(box.shape[0])[:, None] > ground_rows - length * profile)
