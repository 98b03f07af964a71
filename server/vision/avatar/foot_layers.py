"""Cuts a photographed foot out. Lengths are in torso lengths."""

from dataclasses import dataclass, replace

import cv2
import numpy as np

from vision.arrays import FloatArray
from vision.avatar.cloth_outline import select_rows
from vision.avatar.extraction import extract_part
from vision.avatar.regions import Region
from vision.avatar.subject import Subject
from vision.body.shape import OUTWARD_SIGNS, Limb
from vision.garment.outline import find_row_extents
from vision.layer import CANVAS, Box, Layer
from vision.raster import dilate_mask, fill_polygon, keep_seeded_components, open_mask, smooth_outline
from vision.warp.ankle import measure_leg_on_rows

# Within this height above the lowest pixel, whatever is narrower than a toe is a shadow on the floor.
SOLE_HEIGHT = 0.07
MIN_TOE_RADIUS = 0.04
OUTLINE_SMOOTHING_PIXELS = 2.0
NOTCH_DEPTH_PIXELS = 5
# The foot is fitted to the leg this far below its opening.
JOIN_DEPTH_PIXELS = 7


@dataclass(frozen=True)
class FootCutout:
    layer: Layer  # its top row is the opening through which the leg enters
    turnout: float
    has_bare_ankle: bool

    def measure_edges(self, depth: int) -> FloatArray:
        """Return the left and right x of the outline, about `depth` rows below the opening."""
        extents = find_row_extents(self.layer.alpha > 0.5)[depth - 2 : depth + 3]
        return self.layer.box.left + np.median(extents, axis=0) + (-0.5, 0.5)

    def turn_outwards(self, side: int) -> "FootCutout":
        if self.turnout * OUTWARD_SIGNS[side] >= 0:
            return self
        return replace(self, layer=Layer(self.layer.pixels[:, ::-1].copy(), self.layer.box), turnout=-self.turnout)

    def translate(self, shift_x: int, shift_y: int) -> "FootCutout":
        box = self.layer.box
        box = Box(box.left + shift_x, box.top + shift_y, box.right + shift_x, box.bottom + shift_y)
        return replace(self, layer=Layer(self.layer.pixels, box))

    def move_under_leg(self, leg: Limb, sole_y: float) -> "FootCutout":
        shift_y = round(sole_y) + 1 - self.layer.box.bottom
        leg_x, _ = measure_leg_on_rows(leg, self.layer.box.top + shift_y + JOIN_DEPTH_PIXELS)
        return self.translate(round(float(leg_x) - self.measure_edges(JOIN_DEPTH_PIXELS).mean()), shift_y)


def build_photographed_foot(subject: Subject, side: int) -> Layer:
    """Return the foot as it shows below the photographed clothes."""
    region, torso_length = subject.measurement.feet[side], subject.measurement.shape.torso_length
    # A hem may leave too little of a shoe for a foot region, or cut a piece off it.
    left, right = subject.measurement.feet
    is_own_side = (np.arange(CANVAS.right) > (left.ankle[0] + right.ankle[0]) / 2) == side
    pieces = (subject.label_map == Region.SHOES) & ~left.mask & ~right.mask & is_own_side
    if region.opening is None:
        mask = region.mask | pieces
    else:
        is_collar = select_rows(bottom=region.ankle[1]) | dilate_mask(subject.label_map == Region.LOWER, 1)
        pieces = keep_seeded_components(keep_seeded_components(pieces, dilate_mask(region.mask, 1)), is_collar)
        mask = _remove_floor_shadow(region.mask, torso_length) | pieces
    return extract_part(subject.person, mask, dilate_mask(mask, 2) & subject.figure.silhouette)


def cut_out_foot(subject: Subject, side: int) -> FootCutout | None:
    """Return None unless the foot is intact."""
    region, torso_length = subject.measurement.feet[side], subject.measurement.shape.torso_length
    if region.opening is None:
        return None
    mask, top = _remove_floor_shadow(region.mask, torso_length), round(region.opening[0, 1])
    if not region.has_bare_ankle:
        mask |= _select_hidden_upper(mask, top) & (subject.label_map == Region.LOWER)
    # Fill the notches that the old hem leaves.
    mask[top - NOTCH_DEPTH_PIXELS : top + NOTCH_DEPTH_PIXELS] |= mask[top + NOTCH_DEPTH_PIXELS]
    layer = extract_part(subject.person, region.mask, dilate_mask(mask, 2))
    alpha = smooth_outline(mask, OUTLINE_SMOOTHING_PIXELS)
    alpha[:top] = 0
    layer = layer.apply_mask(alpha[layer.box.get_slices(CANVAS)]).trim_margins()
    return FootCutout(layer, region.measure_turnout(torso_length), region.has_bare_ankle)


def _select_hidden_upper(mask: np.ndarray, top: int) -> np.ndarray:
    """Return the convex hull of the shoe below row `top`, into which a slanted hem may have cut."""
    points = np.argwhere(mask[top:])[:, ::-1] + (0, top)
    return fill_polygon(cv2.convexHull(points.astype(np.float32))[:, 0].astype(float), mask.shape) > 0.5


def _remove_floor_shadow(mask: np.ndarray, torso_length: float) -> np.ndarray:
    above_sole = mask & (np.arange(len(mask))[:, None] < Box.from_mask(mask).bottom - SOLE_HEIGHT * torso_length)
    thick_parts = open_mask(mask, MIN_TOE_RADIUS * torso_length)
    # A stiletto is narrow too, but it starts higher up.
    return thick_parts | above_sole | keep_seeded_components(mask & ~dilate_mask(thick_parts, 1), above_sole)
