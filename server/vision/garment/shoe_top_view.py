"""Builds a shoe's solid from a view from above, which shows no heights. Lengths are shares of the shoe's length."""

import numpy as np

from vision.arrays import FloatArray
from vision.errors import RejectionReason, UnusablePhotoError
from vision.garment.cutout import Cutout
from vision.garment.outline import smooth_sequence
from vision.garment.shoe_model import (
    ARCH_ANGLES,
    ARCH_OFFSETS,
    ARCH_POSITIONS,
    ARCH_RISES,
    LOW_SHOE_HEIGHTS,
    ROUND_HALF_WIDTHS,
    TEXEL_POSITIONS,
    TEXTURE_BOX,
    VAMP_SHARES,
    Shoe,
    interpolate_texels,
)
from vision.garment.shoe_texture import IS_SOLE, OUTLINE_INSET_PIXELS, has_holes, unwrap_texture
from vision.geometry import interpolate_points
from vision.layer import Layer, composite_layers
from vision.raster import sample_image, smoothstep

TOE_RIM_WIDTH = 0.09
IS_TOE_RIM = (TEXEL_POSITIONS > 0.9) & IS_SOLE
FLAT_SOLE_HEIGHT = 0.062
WELT_SEAM_WIDTH = 0.008
WELT_SEAM_DARKENING = 0.22
# A sandal shows one footbed at both of these positions. In a closed shoe, the heel is lined or in shadow.
HEEL_POSITIONS = np.linspace(0.1, 0.25, 16)
TOE_POSITIONS = np.linspace(0.81, 0.92, 12)
FOOTBED_WIDTH_SHARES = np.linspace(0.28, 0.72, 16)
# Differences in log colour.
MAX_FOOTBED_HUE_DIFFERENCE = 0.3
MAX_FOOTBED_SHADOW = 0.16
# The counter of a closed shoe adds to its apparent length.
MAX_SANDAL_LENGTH_PER_WIDTH = 2.5


def check_closed_toe(cutout: Cutout) -> None:
    """Refuse a sandal: seen from above, its footbed cannot be separated from its straps."""
    difference = _measure_log_colour(cutout, TOE_POSITIONS) - _measure_log_colour(cutout, HEEL_POSITIONS)
    is_short = cutout.bounds.shape[0] < MAX_SANDAL_LENGTH_PER_WIDTH * np.ptp(cutout.row_extents, axis=1).max()
    if is_short and np.ptp(difference) < MAX_FOOTBED_HUE_DIFFERENCE and difference.mean() < MAX_FOOTBED_SHADOW:
        detail = f"top view shows a footbed: log colours of toe and heel differ by {difference.round(2)}"
        raise UnusablePhotoError(RejectionReason.SHOE_NOT_CLEAR, detail)


def _measure_log_colour(cutout: Cutout, positions: FloatArray) -> FloatArray:
    rows = np.interp(positions, [0, 1], [cutout.bounds.top, cutout.bounds.bottom - 1]).astype(int)
    extents = cutout.row_extents[rows]
    columns = extents[:, :1] + FOOTBED_WIDTH_SHARES * np.diff(extents)
    points = np.dstack(np.broadcast_arrays(columns, rows[:, None]))
    return np.median(sample_image(cutout.log_colour, points), axis=(0, 1))


def build_shoe_from_above(cutout: Cutout) -> Shoe:
    """Each arch shows one row of the photo, in which the toe points down."""
    inset, bounds = OUTLINE_INSET_PIXELS, cutout.bounds
    # The rim of the sole surrounds the toe in the photo, so an arch's base is further forward than its top.
    positions = ARCH_POSITIONS * (1 - TOE_RIM_WIDTH * ARCH_RISES)
    rows = np.interp(positions, [0, 1], [bounds.top + 2 * inset, bounds.bottom - 2 * inset])
    extents = smooth_sequence(cutout.row_extents, 4) + 2 * np.array([inset, -inset])
    lefts, rights = np.moveaxis(interpolate_points(rows, np.arange(len(extents)), extents), -1, 0)
    # Behind the vamp, only the margins of the photo show the outside of the shoe.
    shares = (1 + ARCH_OFFSETS + VAMP_SHARES * (1 - 2 * ARCH_ANGLES / np.pi - ARCH_OFFSETS) / 2) / 2
    texture, gloss = unwrap_texture(cutout, np.dstack([lefts + shares * (rights - lefts), rows]), has_gaps=False)
    sole_colour = np.median(texture.colour[IS_TOE_RIM], axis=0)
    return build_flat_shoe(texture, sole_colour, gloss)


def build_flat_shoe(upper: Layer, sole_colour: FloatArray, gloss: float) -> Shoe:
    """Return a low shoe of average shape, with a sole drawn round the base of the texture `upper`."""
    heights = ARCH_RISES * LOW_SHOE_HEIGHTS
    depths = (FLAT_SOLE_HEIGHT - interpolate_texels(heights)) / WELT_SEAM_WIDTH
    gains = 1 - WELT_SEAM_DARKENING * smoothstep(2, 0.5, depths)
    texture = composite_layers(
        [upper, Layer.from_colour(gains[..., None] * sole_colour, smoothstep(-1, 0, depths), TEXTURE_BOX)]
    )
    return Shoe(texture, heights, ROUND_HALF_WIDTHS, gloss, is_open=has_holes(texture))
