"""Adds to a view what few photos show: parted fronts, a longer back, another lining, trims and a hang tag.

Lengths are in view pixels. A view has the channels red, green, blue, alpha, interior and tag.
"""

import cv2
import numpy as np

from vision.arrays import FloatArray, Mask, Points
from vision.garment.interior_views import VIEW_SIZE
from vision.garment.outline import find_column_extents, smooth_sequence
from vision.geometry import rotate_vectors
from vision.raster import blur_image, compute_inner_distance, fill_polygon, resize_image, sample_image, smoothstep

ALPHA, INTERIOR, TAG = 3, 4, 5
COLUMNS, ROWS = np.meshgrid(*2 * [np.arange(VIEW_SIZE, dtype=np.float32)])
GAP_KNOT_COUNT = 5
MAX_HALF_GAP = 22
GAP_WOBBLE = 2.5
ZIP_SHARE = 0.4
NECKBAND_WIDTHS = (3, 8)
PLACKET_HALF_WIDTHS = (0.8, 6)
BUTTON_SPACINGS = (12, 30)
BACK_HEM_HEIGHTS = (3, 14)
LINING_GAINS = (0.5, 1.45)
SHADOW_STRENGTHS = (0.2, 1.0)
# Shares of the chest width.
TAG_WIDTHS = (0.07, 0.17)
TAG_ASPECT_RATIOS = (1.1, 2.6)
TAG_TILT_RADIANS = 0.3
WHITE_TAG_SHARE = 0.7


def part_fronts(view: FloatArray, neck_bottom: Points, fabric: FloatArray, random: np.random.Generator) -> FloatArray:
    """Push the two halves apart below `neck_bottom`, over a lining that may be made of `fabric`."""
    knot_rows = np.linspace(neck_bottom[1], VIEW_SIZE, GAP_KNOT_COUNT)

    def interpolate_knots(values: FloatArray) -> FloatArray:
        return smooth_sequence(np.interp(ROWS[:, 0], knot_rows, values), 3)[:, None]

    top_share, hem_share = random.uniform(-0.3, 1, 2)
    trend = np.linspace(top_share, hem_share, GAP_KNOT_COUNT) + random.normal(0, 0.2, GAP_KNOT_COUNT)
    half_gaps = interpolate_knots(np.maximum(trend, 0) * random.uniform(0.2, 1) * MAX_HALF_GAP)
    offsets = COLUMNS - neck_bottom[0] - interpolate_knots(random.normal(0, GAP_WOBBLE, GAP_KNOT_COUNT))
    shifts = np.sign(offsets) * half_gaps * smoothstep(0.45 * VIEW_SIZE, 0, np.abs(offsets) - half_gaps)
    parted = sample_image(view, np.dstack([COLUMNS - shifts, ROWS]))
    depths = np.abs(offsets) - half_gaps
    if random.random() < ZIP_SHARE:
        weights = smoothstep(2.5, 1, depths) * (neck_bottom[1] < ROWS) * random.uniform(0.3, 0.8)
        parted[..., :3] += weights[..., None] * (random.random() - parted[..., :3])
    gap = smoothstep(0.5, -0.5, depths) * np.minimum(half_gaps, 1)
    return _reveal_lining(parted, gap * (1 - parted[..., INTERIOR]), fabric, random)


def add_placket(view: FloatArray, neck_bottom: Points, random: np.random.Generator) -> FloatArray:
    """Add a straight band in another colour, with a zip or buttons. It resembles a gap, but belongs to the front."""
    offsets = COLUMNS - neck_bottom[0] - random.normal(0, 0.03) * (ROWS - neck_bottom[1])
    band = smoothstep(0.5, -0.5, np.abs(offsets) - random.uniform(*PLACKET_HALF_WIDTHS)) * (neck_bottom[1] < ROWS)
    radii = np.hypot(offsets, ROWS % random.uniform(*BUTTON_SPACINGS) - 6) - 1
    fastening = smoothstep(1, 0, np.abs(offsets) if random.random() < ZIP_SHARE else radii)
    colour = random.uniform(0, 0.8) + random.normal(0, 0.15, 3) + random.normal(0, 0.25) * fastening[..., None]
    banded = view.copy()
    banded[..., :3] += (band * random.uniform(0.6, 0.9))[..., None] * (colour - view[..., :3])
    return banded


def add_neckband(view: FloatArray, random: np.random.Generator) -> FloatArray:
    """Recolour a band round the neck opening. Its front half belongs to the front, however dark it is."""
    width, is_interior = random.uniform(*NECKBAND_WIDTHS), view[..., INTERIOR] > 0.5
    distances = np.where(is_interior, compute_inner_distance(view[..., ALPHA]), compute_inner_distance(~is_interior))
    return _recolour_trim(view, blur_image(distances < width, 0.6), random)


def add_hem_band(view: FloatArray, random: np.random.Generator) -> FloatArray:
    """Recolour a band along the hem. Unlike a longer back, it has an even height and lies in no shadow."""
    hem_rows = smooth_sequence(find_column_extents(view[..., ALPHA] > 0.5)[:, 1], 6)
    band = smoothstep(-0.7, 0.7, ROWS - hem_rows + random.uniform(*BACK_HEM_HEIGHTS))
    return _recolour_trim(view, band, random)


def replace_lining(view: FloatArray, fabric: FloatArray, random: np.random.Generator) -> FloatArray:
    """Half of the replacements are smooth, like a mannequin."""
    is_smooth = random.random() < 0.5
    lining = blur_image(fabric, 8) + random.uniform(0, 0.5) if is_smooth else fabric
    return _reveal_lining(view, view[..., INTERIOR], lining, random)


def lengthen_back(view: FloatArray, fabric: FloatArray, random: np.random.Generator) -> FloatArray:
    """Raise the front's hem, so that the inside of the back shows below it as a band, an arch or a crescent."""
    hem_rows = smooth_sequence(find_column_extents(view[..., ALPHA] > 0.5)[:, 1], 3)
    offsets = (COLUMNS - random.normal(VIEW_SIZE / 2, 5)) / (random.uniform(0.35, 0.55) * VIEW_SIZE)
    height, end_shares = random.uniform(*BACK_HEM_HEIGHTS), np.minimum(np.abs(offsets) ** random.uniform(2, 4), 1)
    arch_share, crescent_share, _ = random.dirichlet([0.6, 0.6, 0.3])
    shifts = height * (1 - arch_share * end_shares) * smoothstep(VIEW_SIZE / 2, 0.8 * VIEW_SIZE, ROWS)
    raised = sample_image(view, np.dstack([COLUMNS, np.minimum(ROWS + shifts, np.maximum(hem_rows - 1, ROWS))]))
    raised[..., ALPHA] *= smoothstep(0.5, -0.5, ROWS - hem_rows + height * crescent_share * end_shares)
    back = smoothstep(-0.5, 0.5, ROWS + shifts - hem_rows) * raised[..., ALPHA]
    return _reveal_lining(raised, back, fabric, random)


def hang_tag(view: FloatArray, neck_bottom: Points, chest_size: Points, random: np.random.Generator) -> FloatArray:
    """`chest_size` is the length of one chest width along each axis of the view."""
    size = random.uniform(*TAG_WIDTHS) * np.array([1, random.uniform(*TAG_ASPECT_RATIOS)])
    corners = size / 2 * np.array([(-1, -1), (1, -1), (1, 1), (-1, 1)])
    centre = (random.normal(0, 0.12), abs(random.normal(0, 0.4)) - 0.05)
    corners = neck_bottom + chest_size * (centre + rotate_vectors(corners, random.normal(0, TAG_TILT_RADIANS)))
    is_white = random.random() < WHITE_TAG_SHARE
    card = np.full((16, 10, 3), random.uniform(0.8, 1.1) + random.normal(0, 0.03, 3) if is_white else random.random(3))
    for row in random.integers(1, 14, random.integers(1, 5)):
        margin = random.integers(1, 4)
        ink = random.uniform(0.1, 0.9) + random.normal(0, 0.1, 3) + random.normal(0, 0.15, (10 - 2 * margin, 1))
        card[row : row + random.integers(1, 3), margin:-margin] = ink
    matrix = cv2.getAffineTransform(np.array([(0, 0), (9, 0), (9, 15)], np.float32), corners[:3].astype(np.float32))
    colour = cv2.warpAffine(card, matrix, (VIEW_SIZE, VIEW_SIZE), borderMode=cv2.BORDER_REPLICATE)
    tag = blur_image(fill_polygon(corners, view.shape), 0.5)
    tagged = view.copy()
    tagged[..., :3] *= 1 - random.uniform(0, 0.6) * np.roll(blur_image(tag, 1), 1, axis=0)[..., None]
    tagged[..., :3] += tag[..., None] * (colour - tagged[..., :3])
    tagged[..., TAG] = np.maximum(view[..., TAG], tag)
    return tagged


def _recolour_trim(view: FloatArray, band: Mask, random: np.random.Generator) -> FloatArray:
    shading = view[..., :3].mean(axis=2, keepdims=True) - view[..., :3].mean()
    colour = random.choice([0.1, 0.3, 0.85]) + random.normal(0, 0.1, 3) + random.uniform(0.1, 0.6) * shading
    colour *= 1 - random.uniform(0, 0.3) * view[..., INTERIOR, None]
    banded = view.copy()
    banded[..., :3] += band[..., None] * (colour - view[..., :3])
    return banded


def _reveal_lining(view: FloatArray, region: Mask, fabric: FloatArray, random: np.random.Generator) -> FloatArray:
    """Fill `region` with the garment's own fabric, plain cloth in its colour, or `fabric`, in the front's shadow."""
    own_fabric = resize_image(view[VIEW_SIZE // 3 : -VIEW_SIZE // 4, VIEW_SIZE // 5 : VIEW_SIZE // 2, :3], view.shape)
    plain = own_fabric.mean(axis=(0, 1)) * blur_image(fabric, 1).mean(axis=2, keepdims=True) / (fabric.mean() + 0.01)
    lining = (own_fabric, plain, fabric)[random.integers(3)] * random.uniform(*LINING_GAINS)
    front = np.roll(view[..., ALPHA] * (1 - region) * (1 - view[..., INTERIOR]), random.integers(-1, 2), axis=1)
    shadow = random.uniform(*SHADOW_STRENGTHS) * blur_image(front, random.uniform(1, 3.5))
    revealed = view.copy()
    revealed[..., :3] += blur_image(region, 0.5)[..., None] * (lining * (1 - shadow[..., None]) - view[..., :3])
    revealed[..., INTERIOR] = np.maximum(view[..., INTERIOR], region)
    return revealed
