"""Models a shoe as a series of arches from heel to toe, textured with its photo.

Lengths are shares of the shoe's length.
"""

from dataclasses import dataclass

import numpy as np

from vision.arrays import FloatArray, Points
from vision.garment.outline import find_column_extents, find_row_extents, smooth_sequence
from vision.garment.shoe_model import Shoe, ShoeView
from vision.geometry import interpolate_points
from vision.layer import Box, Layer, composite_layers
from vision.raster import fill_polygon, smoothstep

# Position of each arch from heel to toe, and of each vertex round an arch.
ARCH_POSITIONS = (1 - np.cos(np.linspace(0, np.pi, 30))) / 2
ARCH_ANGLES = np.pad(np.linspace(0, np.pi, 19), 1, mode="edge")
# An arch is boxy at the ankle and round at the toes. Its first and last vertices meet under the sole.
ARCH_EXPONENTS = np.interp(ARCH_POSITIONS[:, None], [0.3, 0.6], [0.4, 0.75])
ARCH_COSINES = np.pad(np.cos(ARCH_ANGLES[1:-1]), 1)
# (arches, vertices): sideways offset in -1..1 and rise in 0..1.
ARCH_OFFSETS = np.sign(ARCH_COSINES) * np.abs(ARCH_COSINES) ** ARCH_EXPONENTS
ARCH_RISES = np.broadcast_to(np.abs(np.sin(ARCH_ANGLES)), ARCH_OFFSETS.shape)
PROFILE_POSITIONS = [0, 0.02, 0.08, 0.2, 0.4, 0.6, 0.72, 0.85, 0.94, 0.985, 1]
HALF_WIDTHS = np.interp(
    ARCH_POSITIONS[:, None], PROFILE_POSITIONS, [0, 0.06, 0.105, 0.135, 0.15, 0.175, 0.18, 0.155, 0.105, 0.052, 0]
)
TYPICAL_HEIGHTS = np.interp(
    ARCH_POSITIONS[:, None], PROFILE_POSITIONS, [0.28, 0.31, 0.32, 0.3, 0.35, 0.27, 0.215, 0.175, 0.145, 0.115, 0.09]
)
# The top of a bare foot in front of the ankle: position and height.
INSTEP_POINTS = np.array([[0.7, 0.21], [0.88, 0.085]])
ANKLE_SPAN = (0.06, 0.36)
# A shoe is open if it covers at most this share of the rectangle below its heel top with these corners.
ANKLE_FRONT_CORNERS = np.array([[0.21, 0.08], [0.36, 0.22]])
MAX_OPEN_ANKLE_COVERAGE = 0.5
SOLE_THICKNESS = 0.05
OUTLINE_INSET_PIXELS = 2
# The columns of the photo that are used, as shares of its width.
SIDE_SPAN = (0.02, 0.96)
THREE_QUARTER_SPAN = (0.02, 0.93)
# Positions over which the vamp and the toe begin.
VAMP_RANGE = (0.3, 0.5)
TOE_RANGE = (0.52, 0.72)
TOE_SPRING_LOSS = 0.75
TOE_RIM_WIDTH = 0.09
FAR_VAMP_SHARE = 0.2
# Gives the crown of an arch more of the photo than a side view would, so that laces are not smeared.
CROWN_SPREAD = 0.15
# A three-quarter view foreshortens the length, so heights per length appear larger.
THREE_QUARTER_HEIGHT_SHARE = 0.78


@dataclass(frozen=True)
class ShoeSolid:
    texture: Layer
    source: Points  # (arches, vertices, 2), in the texture
    heights: FloatArray  # (arches, vertices)


def build_shoe_solid(shoe: Shoe, skin_colour: FloatArray) -> ShoeSolid:
    if shoe.view == ShoeView.FRONT:
        return _map_front_view(shoe.layer)
    if shoe.view == ShoeView.THREE_QUARTER:
        return _map_side_view(shoe.layer, is_three_quarter=True)
    return _map_side_view(_insert_foot(shoe.layer, skin_colour), is_three_quarter=False)


def _insert_foot(layer: Layer, skin_colour: FloatArray) -> Layer:
    """Draw a foot behind a side view of an open shoe, such as a sandal or a court shoe."""
    height, width = layer.box.shape
    tops, bottoms = find_column_extents(layer.alpha >= 0.5).T
    ankle_y = np.median(tops[: width // 8])
    ankle = Box.from_points(layer.box.origin + np.array([0, ankle_y]) + width * ANKLE_FRONT_CORNERS)
    if layer.crop_to(ankle).alpha.mean() > MAX_OPEN_ANKLE_COVERAGE:
        return layer
    sole_columns = (width * np.linspace(INSTEP_POINTS[-1, 0], ANKLE_SPAN[0], 16)).astype(int)
    # The running minimum keeps the sole of the foot out of a high heel.
    sole_rows = np.minimum.accumulate(bottoms[sole_columns]) - SOLE_THICKNESS * width
    top_points = [(share * width, ankle_y) for share in ANKLE_SPAN]
    outline = np.vstack(
        [top_points, (0, height) + INSTEP_POINTS * (width, -width), np.column_stack([sole_columns, sole_rows])]
    )
    return composite_layers([Layer.from_colour(skin_colour, fill_polygon(outline, layer.box.shape), layer.box), layer])


def _map_side_view(texture: Layer, is_three_quarter: bool) -> ShoeSolid:
    """Both sides of an arch show the same column of the photo."""
    height, width = texture.box.shape
    inset, positions = OUTLINE_INSET_PIXELS, ARCH_POSITIONS[:, None]
    columns = width * np.interp(ARCH_POSITIONS, [0, 1], THREE_QUARTER_SPAN if is_three_quarter else SIDE_SPAN)
    extents = smooth_sequence(find_column_extents(texture.alpha >= 0.9), 1) + np.array([inset, -inset])
    tops, bottoms = interpolate_points(columns, np.arange(width), extents).T[..., None]
    toe_share = smoothstep(*TOE_RANGE, positions)
    top_heights, sole_heights = (height - tops) / width, (height - bottoms) / width
    # The top of the vamp in a photo is its far half, or the reflection of the backdrop.
    tops = tops + FAR_VAMP_SHARE * (bottoms - tops) * smoothstep(
        *(VAMP_RANGE if is_three_quarter else TOE_RANGE), positions
    )
    if is_three_quarter:
        # The toe curves away, not up.
        top_heights = THREE_QUARTER_HEIGHT_SHARE * top_heights * (1 - toe_share) + TYPICAL_HEIGHTS * toe_share
        sole_heights *= THREE_QUARTER_HEIGHT_SHARE * (1 - toe_share)
    else:
        # The wearer's weight presses the toe down.
        toe_drops = TOE_SPRING_LOSS * toe_share * sole_heights
        top_heights, sole_heights = top_heights - toe_drops, sole_heights - toe_drops
    shares = ARCH_RISES + CROWN_SPREAD * (1 - np.abs(np.cos(ARCH_ANGLES)) - ARCH_RISES)
    source = np.dstack([np.broadcast_to(columns[:, None], shares.shape), bottoms + shares * (tops - bottoms)])
    heights = sole_heights + ARCH_RISES * (smooth_sequence(top_heights, 0.8) - sole_heights)
    return ShoeSolid(texture, source + texture.box.origin, heights)


def _map_front_view(texture: Layer) -> ShoeSolid:
    """Each arch shows one row of the photo."""
    height, inset = texture.box.shape[0], OUTLINE_INSET_PIXELS
    # The rim of the sole surrounds the toe in the photo, so an arch's base is further forward than its top.
    positions = ARCH_POSITIONS[:, None] * (1 - TOE_RIM_WIDTH * ARCH_RISES)
    rows = 2 * inset + positions * (height - 1 - 4 * inset)
    extents = find_row_extents(texture.alpha >= 0.9) + np.array([inset, -inset])
    lefts, rights = np.moveaxis(interpolate_points(rows, np.arange(height), extents), -1, 0)
    shares = ((ARCH_OFFSETS + 1) / 2 + 1 - ARCH_ANGLES / np.pi) / 2
    source = np.dstack([lefts + shares * (rights - lefts), rows])
    return ShoeSolid(texture, source + texture.box.origin, ARCH_RISES * TYPICAL_HEIGHTS)
