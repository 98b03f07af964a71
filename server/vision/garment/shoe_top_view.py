"""Foreshortens a view of a shoe from above or from the front, and puts a foot in it. Lengths are in shoe lengths.

A position is 0 at the back of the heel and 1 at the tip of the toe. A side is -1 at the edge of the big toe and 1 at
the other edge. The throat is the front of the opening for the ankle.
"""

from dataclasses import dataclass

import cv2
import numpy as np

from vision.arrays import FloatArray, Mask
from vision.garment.cutout import Cutout
from vision.garment.lengths import evaluate_curve
from vision.garment.outline import find_row_extents, smooth_sequence, trace_contour
from vision.garment.shoe_model import (
    ANKLE_HEIGHT,
    ANKLE_RADIUS,
    COLLAR_RADIUS,
    PIXELS_PER_LENGTH,
    Shoe,
    assemble_shoe,
    compute_coordinates,
    create_frame,
    smooth_outline,
)
from vision.garment.shoe_network import SANDAL_STYLES, ShoeStyle
from vision.garment.shoe_photo import ShoePhoto
from vision.garment.shoe_sandals import THONG_THROAT_POSITION, draw_thong, draw_toes, widen_bare_rows
from vision.geometry import interpolate_points
from vision.layer import Box, Layer, composite_layers
from vision.raster import blur_image, fill_polygon, keep_largest_component, open_mask, sample_image, smoothstep

# Loose straps and laces are narrower than twice this share of the shoe's width. A pointed toe is kept.
STRAP_RADIUS_SHARE = 0.24
TOE_RADIUS_SHARE = 0.08
TOE_POSITION = 0.75
OUTLINE_INSET_PIXELS = 2
HALF_WIDTH = 0.195
TOE_ROUNDING_LENGTH = 0.09
# The sideways offset of the toe from the leg, and the heights over which it builds up.
TURNOUT = 0.22
TURNOUT_HEIGHTS = (0.58, -0.14)
# The shoe narrows from its own outline to the ankle's over these heights.
TAPER_HEIGHTS = (0.2, 0.54)
THROAT_RANGE = (0.12, 0.72)
THROAT_HEIGHT_BY_POSITION = {0.15: 0.53, 0.45: 0.42, 0.72: 0.22}
# The height of a boot by its length in front of the throat, in widths.
BOOT_HEIGHT_BY_ASPECT = {1.4: 0.68, 2.2: 0.8, 3.2: 1.2}
SHAFT_RADIUS = 1.12 * COLLAR_RADIUS
MIN_HEEL_TOP_HEIGHT = 0.6
HEEL_TOP_RISE = 0.08  # above the throat
# The collar ends this far above the throat, and lower at its edges.
COLLAR_RISE = 0.03
COLLAR_SAG = 0.05
MIN_COLLAR_HEIGHT = 0.46
# Behind the throat, the leg hides the shoe between these sides even if the network finds no opening.
LEG_SIDES = (0.9, 0.75)
# Above these heights, the ankle hides the lining and the footbed beside it.
HIDDEN_LINING_HEIGHTS = (0.26, 0.34)
EDGE_DARKENING = 0.16
SOLE_THICKNESS = 0.036
SOLE_DARKENING = 0.22
# The sole shows below the upper up to these heights, and then passes behind the foot.
SOLE_HEIGHTS = (0.38, 0.26)
TOE_RIM_HEIGHT = 0.12


@dataclass(frozen=True)
class _Outline:
    """The convex outline of the photographed shoe, without loose straps."""

    first_row: int
    extents: FloatArray  # left and right column of each row, (n, 2)

    @property
    def half_width(self) -> float:
        return float(np.ptp(self.extents, axis=1).max() / 2)

    def locate_edges(self, positions: FloatArray) -> FloatArray:
        """Return the left and the right column at `positions`, (2, ...)."""
        return np.moveaxis(interpolate_points(positions, np.linspace(0, 1, len(self.extents)), self.extents), -1, 0)

    def locate_points(self, positions: FloatArray, sides: FloatArray) -> FloatArray:
        lefts, rights = self.locate_edges(positions)
        columns = lefts + (rights - lefts) * (np.clip(sides, -1, 1) + 1) / 2
        return np.dstack(np.broadcast_arrays(columns, self.first_row + positions * (len(self.extents) - 1)))


@dataclass(frozen=True)
class _Projection:
    """Where the pixels of `box`, in the frame of the standard leg, lie on the shoe."""

    box: Box
    heights: FloatArray  # per row
    positions: FloatArray  # per row
    sides: FloatArray
    foot_sides: FloatArray  # as `sides`, but across the standard foot and not the shoe's own outline
    throat_position: float
    throat_height: float
    shoe_mask: Mask
    foot_mask: Mask


def build_shoe_from_above(photo: ShoePhoto) -> Shoe:
    # The photo shows the wearer's right shoe, and the toe that turns to the image's right is the left shoe's.
    cutout, photo_opening = photo.cutout.flip_horizontally(), photo.opening[:, ::-1]
    outline = _trace_outline(cutout)
    projection = _project_outline(outline, _find_throat(photo_opening, outline, photo.style), photo.style)
    positions, sides = projection.positions, projection.sides
    points = outline.locate_points(positions, sides)
    colour, opening = sample_image(cutout.colour, points), sample_image(photo_opening, points)
    sole = _draw_sole(projection, colour)

    if photo.style == ShoeStyle.FLIP_FLOP:
        colour, opening = draw_thong(colour, positions, sides)
    elif photo.style == ShoeStyle.SANDAL:
        opening = widen_bare_rows(opening, sides)
    elif photo.style != ShoeStyle.OPEN:
        opening = opening * (positions < projection.throat_position + COLLAR_RISE)
    foot_mask, creases = projection.foot_mask, np.zeros_like(opening)
    if photo.style in SANDAL_STYLES:
        toes_mask, creases = draw_toes(positions, projection.foot_sides)
        foot_mask = foot_mask * toes_mask
    upper = _draw_upper(projection, colour, opening, foot_mask)
    layer = composite_layers([sole.apply_mask(1 - foot_mask), upper], projection.box)
    return assemble_shoe(layer, foot_mask, ANKLE_HEIGHT, creases)


def _trace_outline(cutout: Cutout) -> _Outline:
    mask, bounds = cutout.mask, cutout.bounds
    width = np.median(mask.sum(axis=1)[bounds.top : bounds.bottom])
    is_toe = np.arange(len(mask))[:, None] > bounds.top + TOE_POSITION * bounds.shape[0]
    # Gaps between a sandal's straps would let the opening remove too much.
    filled = fill_polygon(trace_contour(mask), mask.shape)
    body = open_mask(filled, STRAP_RADIUS_SHARE * width) | open_mask(filled, TOE_RADIUS_SHARE * width) & is_toe
    hull = cv2.convexHull(np.argwhere(keep_largest_component(body))[:, ::-1].astype(np.int32))[:, 0]
    first_row, last_row = hull[:, 1].min(), hull[:, 1].max() - OUTLINE_INSET_PIXELS
    extents = find_row_extents(fill_polygon(hull.astype(float), mask.shape) >= 0.5)[first_row:last_row]
    return _Outline(int(first_row), smooth_sequence(extents, 6) + OUTLINE_INSET_PIXELS * np.array([1, -1]))


def _find_throat(opening: Mask, outline: _Outline, style: ShoeStyle) -> float:
    """Return the position at which the centre line first leaves the opening."""
    if style == ShoeStyle.FLIP_FLOP:
        return THONG_THROAT_POSITION
    positions = np.linspace(0, 1, len(outline.extents))[:, None]
    is_open = sample_image(opening, outline.locate_points(positions, np.zeros(1))) > 0.5
    is_exit = np.maximum.accumulate(is_open) & ~is_open & (positions > THROAT_RANGE[0])
    return float(np.clip(positions[is_exit.argmax(), 0], *THROAT_RANGE))


def _project_outline(outline: _Outline, throat_position: float, style: ShoeStyle) -> _Projection:
    if style == ShoeStyle.BOOT:
        aspect = (1 - throat_position) * len(outline.extents) / (2 * outline.half_width)
        throat_height, collar_radius = evaluate_curve(BOOT_HEIGHT_BY_ASPECT, aspect), SHAFT_RADIUS
    else:
        throat_height, collar_radius = evaluate_curve(THROAT_HEIGHT_BY_POSITION, throat_position), COLLAR_RADIUS
    top_height = max(MIN_HEEL_TOP_HEIGHT, throat_height + HEEL_TOP_RISE)
    box = create_frame(top_height)
    offsets, heights = compute_coordinates(box)
    positions = np.interp(heights, [SOLE_THICKNESS, throat_height, top_height], [1, throat_position, 0])

    forefoot_centre = outline.extents[len(outline.extents) // 2 :].mean()
    lefts, rights = HALF_WIDTH * (outline.locate_edges(positions) - forefoot_centre) / outline.half_width
    rounding = (1 - np.clip(1 - (1 - positions) / TOE_ROUNDING_LENGTH, 0, 0.99) ** 3) ** 0.25
    taper = smoothstep(*TAPER_HEIGHTS, heights)
    half_widths = (1 - taper) * rounding * np.maximum(rights - lefts, 0.01) / 2 + taper * collar_radius
    foot_offsets = offsets - TURNOUT * smoothstep(*TURNOUT_HEIGHTS, heights)
    shoe_offsets = foot_offsets - (1 - taper) * (lefts + rights) / 2
    margins = half_widths - np.abs(shoe_offsets)
    return _Projection(
        box=box,
        heights=heights,
        positions=positions,
        sides=shoe_offsets / half_widths,
        foot_sides=foot_offsets / HALF_WIDTH,
        throat_position=throat_position,
        throat_height=throat_height,
        shoe_mask=smooth_outline((margins > 0) & (heights > SOLE_THICKNESS)),
        foot_mask=smooth_outline((margins > collar_radius - ANKLE_RADIUS) & (heights > SOLE_THICKNESS)),
    )


def _draw_upper(projection: _Projection, colour: FloatArray, opening: Mask, foot_mask: Mask) -> Layer:
    """Return the shoe without what the foot and the leg hide."""
    heights, sides = projection.heights, np.abs(projection.sides)
    behind_throat = smoothstep(0, HEEL_TOP_RISE, projection.throat_position - projection.positions)
    opening = np.maximum(opening, behind_throat * smoothstep(*LEG_SIDES, sides))
    hidden = opening * np.maximum(foot_mask, smoothstep(*HIDDEN_LINING_HEIGHTS, heights))
    collar_heights = max(projection.throat_height + COLLAR_RISE, MIN_COLLAR_HEIGHT) - COLLAR_SAG * sides**2
    alpha = smooth_outline(projection.shoe_mask * (heights < collar_heights)) * (1 - hidden)
    gains = 1 - EDGE_DARKENING * np.minimum(sides, 1) ** 4
    return Layer.from_colour(gains[..., None] * colour, alpha, projection.box)


def _draw_sole(projection: _Projection, colour: FloatArray) -> Layer:
    """Extend the outline down to the floor, in the colour of the rim round the toe."""
    mask, heights = projection.shoe_mask, projection.heights
    is_rim = (mask > 0.5) & (blur_image(mask, 3) < 0.8) & (heights < TOE_RIM_HEIGHT)
    shifts = range(round(SOLE_THICKNESS * PIXELS_PER_LENGTH) + 1)
    extruded = np.max([np.roll(mask, shift, axis=0) for shift in shifts], axis=0)
    gains = 1 - SOLE_DARKENING * smoothstep(1, 0.5, blur_image(extruded, 4))
    alpha = extruded * smoothstep(*SOLE_HEIGHTS, heights)
    return Layer.from_colour(gains[..., None] * np.median(colour[is_rim], axis=0), alpha, projection.box)
