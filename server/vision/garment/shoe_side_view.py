"""Foreshortens a side or three-quarter view of a shoe, and puts a foot in it. Lengths are in shoe lengths.

A position is 0 at the back of the heel and 1 at the tip of the toe.
"""

from dataclasses import replace

import numpy as np

from vision.arrays import FloatArray, Mask
from vision.errors import RejectionReason, UnusablePhotoError
from vision.garment.cutout import Cutout
from vision.garment.lengths import evaluate_curve
from vision.garment.outline import find_column_extents, smooth_sequence
from vision.garment.shoe_foot import assemble_shoe
from vision.garment.shoe_model import COLLAR_RADIUS, Shoe, compute_coordinates, create_frame
from vision.garment.shoe_network import COLLARED_STYLES, SANDAL_STYLES, ShoeStyle
from vision.garment.shoe_photo import ShoePhoto
from vision.garment.shoe_profile import turn_profile
from vision.garment.shoe_shaft import fit_shaft
from vision.garment.shoe_side_foot import (
    compute_positions,
    estimate_ankle_height,
    find_hidden_collar,
    fit_foot,
    remove_hidden_parts,
)
from vision.garment.shoe_sole import (
    HEIGHT_SCALE_BY_SLOPE,
    Ground,
    compute_toe_dips,
    fit_ground,
    hide_floor,
    measure_heel_height,
    repair_outline,
)
from vision.garment.shoe_toe import ROUND_TOE, TOE_RANGE, Toe, select_toe
from vision.geometry import EPSILON
from vision.layer import Layer
from vision.raster import blur_image, sample_image, smoothstep
from vision.warp.mesh import shade_pixels

# The angle in radians by which a profile is turned.
YAW_BY_SLOPE = {0.02: 0.65, 0.15: 0.5}
# A camera that sees more of the opening is high enough to see the top of the shoe.
MAX_PROFILE_OPENING_SHARE_BY_SLOPE = {0.04: 0.11, 0.1: 0.07}
# Below the upper outline of a closed shoe.
MAX_OPENING_DEPTH_BY_SLOPE = {0.04: 0.075, 0.2: 0.18, 0.6: 0.35}
# The slope of the ground line in the photo tells how far the shoe is already turned and foreshortened.
WIDTH_BY_SLOPE = {0.1: 0.57, 0.7: 0.55}
# How much lower the ground line is at the toe than at the heel.
TOE_DROP_BY_SLOPE = {-0.3: 0.2, 0.0: 0.18, 0.2: 0.25, 0.7: 0.32}
# A raised heel shortens the shoe's extent in the photo, as a share of its length.
EXTENT_BY_HEEL_HEIGHT = {0.08: 1.0, 0.35: 0.85}
# Above the ground line.
LOW_SHOE_HEIGHT_RANGE = (0.43, 0.52)
# A high camera adds the opening to a boot's height.
MIN_BOOT_HEIGHT_BY_SLOPE = {0.1: 0.6, 0.7: 0.76}
MIN_OPEN_SHOE_HEIGHT_SCALE = 0.78
FRAME_HEIGHT_RANGE = (1.15, 2.2)
MIN_VISIBLE_SHARE = 0.15
# The collar is measured in a band below its top, which is found at positions up to COLLAR_END.
COLLAR_END = 0.3
COLLAR_BAND = (0.04, 0.12)
SHAFT_BAND = (0.12, 0.24)
MAX_COLLAR_BACK_POSITION = 0.12
MIN_SHAFT_WIDTH = 0.25
MIN_SHAFT_HEIGHT = 0.48
EDGE_DARKENING = 0.25
EDGE_PIXELS = 7
HEEL_DARKENING = 0.13
HEEL_SHADE_OFFSETS = (0.2, -0.15)
SHAFT_RADIUS_RANGE = (1.05 * COLLAR_RADIUS, 1.25 * COLLAR_RADIUS)


def build_shoe_from_side(photo: ShoePhoto) -> Shoe:
    toe = select_toe(photo)
    photo = replace(photo, cutout=hide_floor(photo.cutout, toe.rounding_radius))
    if photo.style not in SANDAL_STYLES:
        photo = replace(photo, cutout=repair_outline(photo.cutout))
    ground = fit_ground(photo.cutout)
    if photo.style == ShoeStyle.BOOT and not _has_shaft(photo.cutout, ground):
        photo = replace(photo, style=ShoeStyle.CLOSED)
    heel_height = measure_heel_height(photo.cutout, ground)
    if photo.style in COLLARED_STYLES:
        photo = _limit_opening(photo, ground)
    # The turned solid would hide most of a high heel, and blunt its slim toe.
    if _is_profile(photo, ground) and toe == ROUND_TOE:
        height_scale = min(
            _estimate_height_scales(photo, toe, ground, heel_height)[0], 1 / photo.cutout.bounds.shape[1]
        )
        photo = turn_profile(photo, evaluate_curve(YAW_BY_SLOPE, ground.slope))
        ground, height_scales = fit_ground(photo.cutout), np.full(photo.cutout.width, height_scale)
    else:
        height_scales = _estimate_height_scales(photo, toe, ground, heel_height)
    layer, opening = _foreshorten_photo(photo, toe, ground, heel_height, height_scales)
    hidden = find_hidden_collar(layer, opening, photo.style)
    if (layer.alpha * (1 - hidden)).sum() < MIN_VISIBLE_SHARE * layer.alpha.sum():
        detail = f"the part outside the opening is below MIN_VISIBLE_SHARE={MIN_VISIBLE_SHARE} of the shoe"
        raise UnusablePhotoError(RejectionReason.SHOE_NOT_CLEAR, detail)
    ankle_height = estimate_ankle_height(layer, heel_height, photo.style)
    foot = fit_foot(layer, opening, hidden, ankle_height, photo.style)
    if photo.style not in COLLARED_STYLES:
        hidden = np.maximum(hidden, opening * foot.mask)
    layer = remove_hidden_parts(layer, hidden, photo.style)
    if photo.style == ShoeStyle.BOOT:
        layer = fit_shaft(layer, ankle_height)
    return assemble_shoe(_shade_shoe(layer), foot)


def _shade_shoe(layer: Layer) -> Layer:
    """A shop lights a shoe evenly. A worn one is darker at its outline and towards the heel, under the body."""
    offsets, _ = compute_coordinates(layer.box)
    gains = 1 - EDGE_DARKENING * (1 - blur_image(layer.alpha, EDGE_PIXELS))
    gains *= 1 - HEEL_DARKENING * smoothstep(*HEEL_SHADE_OFFSETS, offsets)
    return Layer(shade_pixels(layer.pixels, gains), layer.box)


def _limit_opening(photo: ShoePhoto, ground: Ground) -> ShoePhoto:
    """A highlight or a panel on the quarter can look like lining, but a low camera sees little of the opening."""
    cutout, max_depth = photo.cutout, evaluate_curve(MAX_OPENING_DEPTH_BY_SLOPE, abs(ground.slope))
    depths = (np.arange(len(cutout.alpha))[:, None] - cutout.column_tops) / cutout.bounds.shape[1]
    return replace(photo, opening=photo.opening * (depths < max_depth))


def _is_profile(photo: ShoePhoto, ground: Ground) -> bool:
    """Return whether a closed shoe is photographed from its side and from about its own height."""
    opening_share = photo.opening.sum() / photo.cutout.alpha.sum()
    is_closed = photo.style in COLLARED_STYLES
    max_opening_share = evaluate_curve(MAX_PROFILE_OPENING_SHARE_BY_SLOPE, abs(ground.slope))
    return is_closed and ground.slope < max(YAW_BY_SLOPE) and opening_share < max_opening_share


def _has_shaft(cutout: Cutout, ground: Ground) -> bool:
    is_rear = cutout.mask.any(axis=0) & (compute_positions(cutout.bounds, cutout.width) < COLLAR_END)
    return bool((ground.rows - cutout.column_tops)[is_rear].max() > MIN_SHAFT_HEIGHT * cutout.bounds.shape[1])


def _foreshorten_photo(
    photo: ShoePhoto, toe: Toe, ground: Ground, heel_height: float, height_scales: FloatArray
) -> tuple[Layer, Mask]:
    """Return the shoe and its opening in the frame of the standard leg."""
    cutout, bounds = photo.cutout, photo.cutout.bounds
    width = evaluate_curve(WIDTH_BY_SLOPE, ground.slope) * evaluate_curve(EXTENT_BY_HEEL_HEIGHT, heel_height)
    positions = compute_positions(bounds, cutout.width)
    column_offsets = _align_with_leg(photo, toe, width)
    ground_heights = evaluate_curve(TOE_DROP_BY_SLOPE, ground.slope) * (1 - positions)
    tops, bottoms = ground_heights + height_scales * (ground.rows - find_column_extents(cutout.mask).T)
    dips = compute_toe_dips(positions, bottoms)
    ground_heights, tops, bottoms = ground_heights - dips, tops - dips, bottoms - dips
    floor_height = bottoms[bounds.left : bounds.right].min()

    box = create_frame(float(np.clip(tops.max() - floor_height, *FRAME_HEIGHT_RANGE)) + 0.02)
    offsets, heights = compute_coordinates(box)
    columns, ground_rows, ground_heights, height_scales = (
        np.interp(offsets, column_offsets, values)
        for values in (np.arange(cutout.width), ground.rows, ground_heights - floor_height, height_scales)
    )
    points = np.dstack(np.broadcast_arrays(columns, ground_rows - (heights - ground_heights) / height_scales))
    layer = Layer.from_colour(sample_image(cutout.colour, points), sample_image(cutout.alpha, points), box)
    return layer, sample_image(photo.opening, points)


def _estimate_height_scales(photo: ShoePhoto, toe: Toe, ground: Ground, heel_height: float) -> FloatArray:
    """Return the height of one row of the photo, per column, which gives the shoe an adult's proportions."""
    cutout = photo.cutout
    row_height = evaluate_curve(EXTENT_BY_HEEL_HEIGHT, heel_height) / cutout.bounds.shape[1]
    scale = evaluate_curve(HEIGHT_SCALE_BY_SLOPE, ground.slope) * row_height
    positions, row_counts = compute_positions(cutout.bounds, cutout.width), ground.rows - cutout.column_tops
    row_count = row_counts[cutout.mask.any(axis=0)].max()
    if photo.style == ShoeStyle.CLOSED:
        scale = np.clip(scale * row_count, LOW_SHOE_HEIGHT_RANGE[0], LOW_SHOE_HEIGHT_RANGE[1] + heel_height) / row_count
    elif photo.style == ShoeStyle.BOOT:
        scale = max(scale, evaluate_curve(MIN_BOOT_HEIGHT_BY_SLOPE, ground.slope) / row_count)
    else:
        scale = max(scale, MIN_OPEN_SHOE_HEIGHT_SCALE * row_height)
    toe_scale = toe.fit_scale(cutout, ground, heel_height, scale)
    return scale + (toe_scale - scale) * smoothstep(*TOE_RANGE, positions)


def _align_with_leg(photo: ShoePhoto, toe: Toe, width: float) -> FloatArray:
    """Return the offset from the leg's axis of each column of the photo, for a shoe that is `width` wide."""
    cutout, bounds = photo.cutout, photo.cutout.bounds
    length, positions = bounds.shape[1], compute_positions(bounds, cutout.width)
    is_boot = photo.style == ShoeStyle.BOOT
    top_row = np.quantile(cutout.column_tops[(positions > 0) & (positions < COLLAR_END)], 0.2)
    first_row, last_row = (round(top_row + length * depth) for depth in (SHAFT_BAND if is_boot else COLLAR_BAND))
    collar_positions = (np.median(cutout.row_extents[first_row : last_row + 1], axis=0) - bounds.left) / length
    back, front = toe.compute_width_shares(collar_positions).tolist()
    positions = toe.compute_width_shares(positions)
    if not is_boot:
        return width * (positions - min(back, MAX_COLLAR_BACK_POSITION)) - COLLAR_RADIUS
    front = max(front, back + MIN_SHAFT_WIDTH)
    radius = np.clip(width * (front - back) / 2, *SHAFT_RADIUS_RANGE)
    # Only the shaft is fitted to the leg. The toe reaches no further than a low shoe's.
    toe_scale = min(width, (width - COLLAR_RADIUS - radius) / max(1 - front, EPSILON))
    offsets = [-radius - width * (back + 1), -radius, radius, radius + toe_scale * (2 - front)]
    return smooth_sequence(np.interp(positions, [-1, back, front, 2], offsets), 0.04 * length)
