"""Continues a shoe upwards, from the hem that rests on it to the ankle. Lengths are in torso lengths."""

import cv2
import numpy as np
from scipy.ndimage import gaussian_filter1d

from vision.arrays import FloatArray, Mask, Points
from vision.avatar.foot_model import FootKind, render_model_foot
from vision.avatar.skin_tone import convert_to_log
from vision.garment.outline import find_row_extents
from vision.geometry import EPSILON
from vision.layer import CANVAS, Box, Layer
from vision.raster import (
    blur_image,
    fill_convex_hull,
    fill_unknown,
    open_mask,
    sample_image,
    smooth_outline,
    smoothstep,
)

# From the sole to the top of the tongue.
LOW_SHOE_HEIGHT = 0.26
# Less of a shoe is only its front.
MAX_TOE_CAP_HEIGHT = 0.2
# The upper narrows to the collar by at most this many columns per row, and for at most this height.
MAX_UPPER_SLOPE = 1.5
MAX_NARROWING_HEIGHT = 0.05
COLLAR_HEIGHT = 0.1
TOE_HEIGHT = 0.1
MARGIN_PIXELS = 4
TOP_ROW_COUNT = 8
RAY_COUNT = 180
RAY_SMOOTHING_SAMPLES = 3
# The shadow of the hem, which is not stretched.
HEM_SHADOW_PIXELS = 2
# The last pixels before the hem are magnified at most this many times, unless the whole ray needs more.
MAX_MAGNIFICATION = 2
MAX_STRETCH_EXPONENT = 3
OUTLINE_SMOOTHING_PIXELS = 2.0
CORNER_RADIUS_PIXELS = 19
CORNER_HEIGHT_SHARES = (0.2, 0.7)  # from the collar
# The top edge of an open shoe: below the hem in its middle, and rising at its sides.
THROAT_DEPTH_PIXELS = 4
QUARTER_RISE_PIXELS = 14
THROAT_EXPONENT = 4
THROAT_SHADOW_STRENGTH = 0.5
SKIN_FADE_PIXELS = 12
# In log colour, from skin to leather.
SKIN_DISTANCE_RANGE = (0.25, 0.5)
# The share of the model foot's height that lies above its toes.
INSTEP_SHARE = 0.62
# Red minus green, and green minus blue, in sRGB.
PALE_SKIN_REDNESS_RANGE = (0.08, 0.26)
MIN_PALE_SKIN_YELLOWNESS = -0.05
MIN_PALE_SKIN_LUMINANCE = 0.36


def complete_shoe(shoe: Layer, hem: np.ndarray, collar_edges: FloatArray, torso_length: float) -> Layer:
    """Stretch `shoe` from its contact with the canvas mask `hem` to a collar between the two x of `collar_edges`."""
    top = _find_collar_row(shoe, collar_edges, torso_length)
    corners = np.array([(x, top + depth) for x in collar_edges for depth in (0, COLLAR_HEIGHT * torso_length)])
    box = shoe.box.union(Box.from_points(corners)).expand(MARGIN_PIXELS).intersect(CANVAS)
    # The outline of a taller shoe is concave under the arch of its heel.
    is_convex = shoe.box.shape[0] < MAX_TOE_CAP_HEIGHT * torso_length
    shoe = shoe.crop_to(box)
    is_visible = shoe.alpha > 0.5
    upper = is_visible & (is_convex | hem[box.get_slices(CANVAS)])
    upper[*np.round(corners - box.origin).astype(int).T[::-1]] = True
    is_complete = is_visible | fill_convex_hull(upper)
    points = _map_rays(is_visible, is_complete, _find_toe_centre(is_visible, torso_length))
    colour = sample_image(fill_unknown(shoe.colour, is_visible), points)
    alpha = np.maximum(shoe.alpha, smooth_outline(is_complete, OUTLINE_SMOOTHING_PIXELS))
    if is_convex:
        alpha *= _round_hem_corners(is_complete, top - box.top)
    return Layer.from_colour(colour, alpha, box).trim_margins()


def add_instep(front: Layer, shoe: Layer, skin_colour: FloatArray) -> Layer:
    """Return the `front` of an open shoe on a bare foot, which has the outline of the completed `shoe`."""
    box, foot = shoe.box, render_model_foot(FootKind.BARE, skin_colour, scale=1)
    rows, shares = np.arange(box.shape[0])[:, None], _compute_width_shares(shoe)
    throat_row = front.box.top - box.top + THROAT_DEPTH_PIXELS
    skin = sample_between_edges(foot, shoe, np.minimum(rows / throat_row, 1) * INSTEP_SHARE * foot.box.shape[0])

    front = front.crop_to(box)
    front_colour = fill_unknown(front.colour, front.alpha > 0.9)
    log_distances = np.linalg.norm(convert_to_log(front_colour) - convert_to_log(skin_colour), axis=2)
    is_leather = smoothstep(*SKIN_DISTANCE_RANGE, blur_image(log_distances, 1))
    leather = is_leather * smooth_outline(rows > throat_row - QUARTER_RISE_PIXELS * (2 * shares - 1) ** THROAT_EXPONENT)
    skin *= 1 - THROAT_SHADOW_STRENGTH * blur_image(leather, 2)[..., None]
    # Photographed skin has no edge: it fades into the model's.
    coverage = np.maximum(leather, smoothstep(0, SKIN_FADE_PIXELS, rows - throat_row))[..., None]
    return Layer.from_colour(skin + coverage * (front_colour - skin), shoe.alpha, box)


def sample_between_edges(source: Layer, target: Layer, source_rows: FloatArray) -> FloatArray:
    """Return the colours of `source` in the outline of `target`, whose rows come from `source_rows`, (height, 1)."""
    lefts, rights = (np.interp(source_rows, np.arange(len(edge)), edge) for edge in _find_smooth_edges(source))
    points = np.dstack(np.broadcast_arrays(lefts + _compute_width_shares(target) * (rights - lefts), source_rows))
    return sample_image(fill_unknown(source.colour, source.alpha > 0.9), points, cv2.BORDER_REPLICATE)


def is_pale_skin(colours: FloatArray, max_yellowness: float) -> np.ndarray:
    """Pale toes are pinker than the face, and than beige or tan leather.

    `colours` is (n, 3) in sRGB. `max_yellowness` limits green minus blue, per red minus green.
    """
    redness, yellowness = -np.diff(colours, axis=1).T
    is_pink = (redness > PALE_SKIN_REDNESS_RANGE[0]) & (redness < PALE_SKIN_REDNESS_RANGE[1])
    is_pink &= (yellowness > MIN_PALE_SKIN_YELLOWNESS) & (yellowness < max_yellowness * redness)
    return np.asarray(is_pink & (colours.mean(axis=1) > MIN_PALE_SKIN_LUMINANCE))


def _find_smooth_edges(layer: Layer) -> FloatArray:
    """Return the left and right column of each row of `layer`, (2, height)."""
    extents = find_row_extents(layer.alpha > 0.5).astype(float)
    return np.asarray(gaussian_filter1d(extents, OUTLINE_SMOOTHING_PIXELS, axis=0).T)


def _compute_width_shares(shoe: Layer) -> FloatArray:
    """Return the position of each pixel in its row: 0 at the left edge of `shoe`, and 1 at the right."""
    lefts, rights = _find_smooth_edges(shoe)[..., None]
    return np.asarray(np.clip((np.arange(shoe.box.shape[1]) - lefts) / np.maximum(rights - lefts, 1), 0, 1))


def _find_collar_row(shoe: Layer, collar_edges: FloatArray, torso_length: float) -> float:
    columns = shoe.box.left + np.flatnonzero((shoe.alpha[:TOP_ROW_COUNT] > 0.5).any(axis=0))
    overhang = max(collar_edges[0] - columns[0], columns[-1] - collar_edges[1], 0)
    rise = min(overhang / MAX_UPPER_SLOPE, MAX_NARROWING_HEIGHT * torso_length)
    return float(min(shoe.box.top - rise, shoe.box.bottom - LOW_SHOE_HEIGHT * torso_length))


def _round_hem_corners(mask: np.ndarray, top: float) -> Mask:
    """Return the coverage of `mask` without the corners where the hem left it. Its collar and its toe stay."""
    shares = (np.arange(len(mask))[:, None] - top) / (len(mask) - top)
    is_spared = (shares < CORNER_HEIGHT_SHARES[0]) | (shares > CORNER_HEIGHT_SHARES[1])
    return smooth_outline(open_mask(mask, CORNER_RADIUS_PIXELS) | mask & is_spared, OUTLINE_SMOOTHING_PIXELS)


def _find_toe_centre(mask: np.ndarray, torso_length: float) -> Points:
    points = np.argwhere(mask)[:, ::-1]
    return np.asarray(points[points[:, 1] > points[:, 1].max() - TOE_HEIGHT * torso_length].mean(axis=0))


def _map_rays(source: np.ndarray, target: np.ndarray, centre: Points) -> Points:
    """Return the point of mask `source` for each pixel of `target`, on the same ray from `centre`.

    Rays from the toe run along the laces, the seams and the sole, so these continue straight.
    """
    angles = np.linspace(-np.pi, np.pi, RAY_COUNT, endpoint=False)
    radii = np.arange(np.hypot(*source.shape))
    rays = centre + radii[:, None] * np.column_stack([np.cos(angles), np.sin(angles)])[:, None]
    source_radii, target_radii = (
        (radii * (sample_image(mask.astype(np.float32), rays) > 0.5)).max(axis=1) for mask in (source, target)
    )
    gaps = target_radii - source_radii
    gaps = gaussian_filter1d(gaps + np.minimum(gaps, HEM_SHADOW_PIXELS), RAY_SMOOTHING_SAMPLES, mode="wrap")
    target_radii = gaussian_filter1d(target_radii, RAY_SMOOTHING_SAMPLES, mode="wrap")

    offsets = Box(0, 0, *source.shape[::-1]).create_grid() - centre
    directions, distances = np.arctan2(offsets[..., 1], offsets[..., 0]), np.linalg.norm(offsets, axis=2) + EPSILON
    gap, reach = (np.interp(directions, angles, each, period=2 * np.pi) + EPSILON for each in (gaps, target_radii))
    exponents = np.clip((1 - 1 / MAX_MAGNIFICATION) * reach / gap, 1, MAX_STRETCH_EXPONENT)
    shifts = gap * np.minimum(distances / reach, 1) ** exponents
    return np.asarray(centre + offsets * (1 - shifts / distances)[..., None])
