"""Reads a shoe that is photographed from above or from the front, with its toe down.

A position is 0 at the back of the heel and 1 at the tip of the toe. A side is -1 at the edge of the big toe and 1 at
the other edge. The throat is the front of the opening for the ankle.
"""

from dataclasses import dataclass
from functools import cached_property

import numpy as np

from vision.arrays import FloatArray, Mask
from vision.garment.cutout import Cutout
from vision.garment.outline import find_row_extents, smooth_sequence, trace_contour
from vision.garment.shoe_network import COLLARED_STYLES, ShoeStyle
from vision.garment.shoe_photo import ShoePhoto
from vision.garment.shoe_welt import WELT_POSITIONS, WELT_SIDES, find_welt
from vision.geometry import EPSILON, interpolate_points
from vision.raster import (
    dilate_mask,
    fill_convex_hull,
    fill_polygon,
    fill_unknown,
    keep_largest_component,
    keep_seeded_components,
    open_mask,
    sample_image,
    smoothstep,
)

# Loose straps and laces are narrower than twice this share of the shoe's width. A pointed toe is kept.
STRAP_RADIUS_SHARE = 0.24
TOE_RADIUS_SHARE = 0.08
TOE_POSITION = 0.75
OUTLINE_INSET_PIXELS = 2
THROAT_RANGE = (0.12, 0.8)
LINING_MARGIN_PIXELS = 3
# Further out, the outline often includes the sole or a shadow.
MAX_UPPER_SIDE = 0.9
# The quarters are the sides of the upper beside the opening. They start between these sides, and this far in front of
# the throat.
QUARTER_SIDES = (0.45, 0.8)
QUARTER_MARGIN = 0.06
QUARTER_COLOUR_SIDES = np.array([-0.75, -0.6, -0.45, 0.45, 0.6, 0.75])
QUARTER_PLAIN_SHARE = 0.75
# The rim of a sandal's sole lies beyond this side and this position. It is as open as the footbed beside it.
MAX_FOOTBED_SIDE = 0.62
MAX_FOOTBED_POSITION = 0.9
# No strap lies beyond this position. The network misses a footbed that has the colour of the straps.
OPEN_TOE_POSITION = 0.84
MIN_STRAP_WIDTH = 0.05
# A camera beside the shoe sees the opening on the far side, and the near quarter and the sole's edge below it.
OBLIQUE_LEAN_RANGE = (0.15, 0.35)
MAX_LEAN = 0.6
LEAN_GAIN = 1.5
NEAR_SOLE_WIDTH = 0.18
OBLIQUE_SOLE_LENGTH = 0.09  # at the toe
NEAR_RIM_POSITIONS = np.linspace(0.3, 0.9, 30)[:, None]
NEAR_RIM_SIDES = np.array([-0.95, -0.9, -0.85])
RIM_POSITIONS = np.linspace(0.88, 0.995, 30)[:, None]
RIM_SIDES = np.array([-0.98, -0.92, 0.92, 0.98])
# A camera in front of the shoe sees at most this share of opening within THROAT_RANGE. It sees the sole's edge below
# the toe, and the heel beyond MAX_FRONT_UPPER_SIDE.
MAX_FRONT_OPENING_SHARE = 0.02
MAX_FRONT_UPPER_SIDE = 0.7
# Offsets from the welt's position: the end of the upper, and the samples of the sole's edge above the floor's shadow.
WELT_MARGIN = 0.015
SOLE_EDGE_OFFSETS = np.linspace(0.01, 0.05, 9)[:, None]


@dataclass(frozen=True)
class TopPhoto:
    cutout: Cutout
    opening: Mask
    style: ShoeStyle
    # The convex outline without loose straps: its first row, and the left and right column of each row, (n, 2).
    first_row: int
    extents: FloatArray

    @property
    def aspect_ratio(self) -> float:
        return len(self.extents) / float(np.ptp(self.extents, axis=1).max())

    @cached_property
    def is_front_view(self) -> bool:
        opening = self._sample_image(self.opening, np.linspace(*THROAT_RANGE)[:, None], np.linspace(-1, 1))
        return self.style in (ShoeStyle.CLOSED, ShoeStyle.BOOT) and bool(opening.mean() < MAX_FRONT_OPENING_SHARE)

    @cached_property
    def welt(self) -> FloatArray:
        """The position of the sole's top edge at each of WELT_SIDES, in a front view."""
        return find_welt(self.sample_colours(WELT_POSITIONS, WELT_SIDES))

    @cached_property
    def lean(self) -> float:
        """The side on which the photo shows the middle of the collar, or 0 if it shows too little of the opening."""
        if self.is_front_view:
            return 0
        positions, sides = np.linspace(*THROAT_RANGE)[:, None], np.linspace(-1, 1)
        weights = self._sample_image(self.opening, positions, sides).sum(axis=0) + EPSILON
        return float(np.clip(LEAN_GAIN * np.average(sides, weights=weights), -MAX_LEAN, MAX_LEAN))

    @property
    def obliqueness(self) -> float:
        """1 if the photo shows the quarter on the side of the big toe, and 0 if it does not."""
        return float(smoothstep(*OBLIQUE_LEAN_RANGE, self.lean))

    def shift_sides(self, sides: FloatArray, heights: FloatArray) -> FloatArray:
        """Return the sides on which the photo shows points at `heights`, which are shares of the throat's."""
        shifts = self.lean * heights * (1 - np.clip(sides, 0, 1)) + NEAR_SOLE_WIDTH * np.clip(-sides, 0, 1)
        return np.maximum(sides, -1) + self.obliqueness * shifts

    @cached_property
    def throat_position(self) -> float:
        """The position at which the centre line first leaves the opening."""
        positions = np.linspace(0, 1, len(self.extents))[:, None]
        is_open = self._sample_image(self.opening, positions, np.full(1, self.obliqueness * self.lean)) > 0.5
        is_exit = np.maximum.accumulate(is_open) & ~is_open & (positions > THROAT_RANGE[0])
        return float(np.clip(positions[is_exit.argmax(), 0], *THROAT_RANGE))

    def measure_widths(self, positions: FloatArray) -> FloatArray:
        """Return shares of the largest width."""
        widths = np.ptp(self.extents, axis=1)
        return np.interp(positions, np.linspace(0, 1, len(widths)), widths / widths.max())

    def measure_rim_colour(self) -> FloatArray:
        """Return the sole's colour where it shows best: below the welt, on the near side or at the toe."""
        if self.is_front_view:
            return np.median(self.sample_colours(self.welt + SOLE_EDGE_OFFSETS, WELT_SIDES), axis=(0, 1))
        if self.obliqueness > 0.5:
            return np.median(self.sample_colours(NEAR_RIM_POSITIONS, NEAR_RIM_SIDES), axis=(0, 1))
        return np.median(self.sample_colours(RIM_POSITIONS, RIM_SIDES), axis=(0, 1))

    def sample_colours(self, positions: FloatArray, sides: FloatArray) -> FloatArray:
        return self._sample_image(self.cutout.colour, positions, sides)

    def sample_upper(self, positions: FloatArray, sides: FloatArray) -> FloatArray:
        """Return colours without the lining. The photo hardly shows the quarters, so they fade to the vamp's colour."""
        colour = fill_unknown(self.cutout.colour, self.cutout.mask & ~dilate_mask(self.opening, LINING_MARGIN_PIXELS))
        sides = (MAX_FRONT_UPPER_SIDE if self.is_front_view else MAX_UPPER_SIDE) * np.clip(sides, -1, 1)
        if self.is_front_view:
            sole_lengths = 1 - np.interp(sides, WELT_SIDES, self.welt) + WELT_MARGIN
            positions = positions - sole_lengths * np.interp(positions, [self.throat_position, 1], [0, 1])
        elif self.style in COLLARED_STYLES:
            sole_length = OBLIQUE_SOLE_LENGTH * self.obliqueness
            positions = positions - sole_length * np.interp(positions, [self.throat_position, 1], [0, 1])
        if self.style == ShoeStyle.SANDAL:
            return self._sample_image(colour, positions, sides)
        start = self.throat_position + QUARTER_MARGIN * smoothstep(*QUARTER_SIDES, np.abs(sides))
        depths = np.maximum(start - positions, 0) * (1 - self.obliqueness)
        positions = positions + (2 - start) * depths
        sharp = self._sample_image(colour, positions, sides)
        plain = np.median(
            self._sample_image(colour, np.linspace(self.throat_position, 1)[:, None], QUARTER_COLOUR_SIDES), (0, 1)
        )
        return sharp + QUARTER_PLAIN_SHARE * smoothstep(0, QUARTER_MARGIN, depths)[..., None] * (plain - sharp)

    def sample_coverage(self, positions: FloatArray, sides: FloatArray) -> Mask:
        """Return where the upper covers the foot, apart from the opening of a shoe that has a collar."""
        if self.style == ShoeStyle.SANDAL:
            return self._sample_straps(positions, sides)
        # Such as the gap in front of a Mary Jane's strap. In a closed shoe, it would be a pale toe cap or the tongue.
        has_gaps = self.style == ShoeStyle.OPEN
        is_in_front = positions > self.throat_position + MIN_STRAP_WIDTH
        return 1 - self._sample_image(self.opening, positions, sides) * (has_gaps & is_in_front)

    def _sample_straps(self, positions: FloatArray, sides: FloatArray) -> Mask:
        footbed_sides = np.clip(sides, -MAX_FOOTBED_SIDE, MAX_FOOTBED_SIDE)
        opening = self._sample_image(self.opening, np.minimum(positions, MAX_FOOTBED_POSITION), footbed_sides)
        return (1 - opening) * (positions < OPEN_TOE_POSITION)

    def _sample_image(self, image: FloatArray, positions: FloatArray, sides: FloatArray) -> FloatArray:
        edges = interpolate_points(positions, np.linspace(0, 1, len(self.extents)), self.extents)
        columns = edges[..., 0] + (edges[..., 1] - edges[..., 0]) * (np.clip(sides, -1, 1) + 1) / 2
        rows = self.first_row + np.clip(positions, 0, 1) * (len(self.extents) - 1)
        return sample_image(image, np.dstack(np.broadcast_arrays(columns, rows)))


def trace_top_photo(photo: ShoePhoto) -> TopPhoto:
    # The photo shows the wearer's right shoe, and the toe that turns to the image's right is the left shoe's.
    photo = photo.flip_horizontally()
    cutout = photo.cutout
    mask, bounds = cutout.mask, cutout.bounds
    width = np.median(mask.sum(axis=1)[bounds.top : bounds.bottom])
    is_toe = np.arange(len(mask))[:, None] > bounds.top + TOE_POSITION * bounds.shape[0]
    # Gaps between a sandal's straps would let the opening remove too much.
    filled = fill_polygon(trace_contour(mask), mask.shape)
    body = open_mask(filled, STRAP_RADIUS_SHARE * width) | open_mask(filled, TOE_RADIUS_SHARE * width) & is_toe
    hull = fill_convex_hull(keep_largest_component(body))
    rows = np.flatnonzero(hull.any(axis=1))[:-OUTLINE_INSET_PIXELS]
    extents = smooth_sequence(find_row_extents(hull)[rows], 6) + OUTLINE_INSET_PIXELS * np.array([1, -1])
    opening = _select_collar_opening(photo) if photo.style in COLLARED_STYLES else photo.opening
    return TopPhoto(cutout, opening, photo.style, int(rows[0]), extents)


def _select_collar_opening(photo: ShoePhoto) -> Mask:
    """Return the openings that reach the rear half. Any other is a pale toe cap or a highlight."""
    bounds = photo.cutout.bounds
    is_opening = photo.opening > 0
    is_rear = np.arange(len(is_opening))[:, None] < (bounds.top + bounds.bottom) / 2
    return photo.opening * keep_seeded_components(is_opening, is_opening & is_rear)
