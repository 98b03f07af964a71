"""Cuts a photographed foot out, and joins it to a leg. Lengths are in torso lengths."""

from dataclasses import dataclass, replace

import numpy as np

from vision.arrays import Mask, Points
from vision.avatar.extraction import extract_part
from vision.avatar.matte import smooth_outline
from vision.avatar.subject import Subject
from vision.body.shape import Limb
from vision.layer import CANVAS, Box, Layer
from vision.raster import dilate_mask, keep_seeded_components, open_mask, sample_image, smoothstep
from vision.warp.ankle import add_collar_shadow, measure_leg_on_rows

# Within this height above the lowest pixel, whatever is narrower than a toe is a shadow on the floor.
SOLE_HEIGHT = 0.07
MIN_TOE_RADIUS = 0.04
OUTLINE_SMOOTHING_PIXELS = 2.0
NOTCH_DEPTH_PIXELS = 5
# A hem that rests on a low shoe hides its tongue and collar. What it leaves is stretched to this height.
LOW_SHOE_HEIGHT_PIXELS = 68
MIN_BOOT_HEIGHT_PIXELS = 84
# The share of a foot's height, from the top, that is deformed to meet the leg.
DEFORMED_SHARE = 0.75
ANKLE_FADE_PIXELS = 10
# The top edge of a shoe, in ankle radii: its half width, how far the tongue moves towards a turned toe, where the
# edge descends from the tongue to the collar, and by how much.
COLLAR_RADIUS = 1.1
TONGUE_SHIFT = 0.4
TONGUE_EDGE_RANGE = (0.35, 1.0)
COLLAR_DROP = 0.5
BOOT_TOP_SAG = 0.2
# Beside the leg the edge falls away further.
CORNER_RANGE = (0.9, 1.6)
CORNER_DROP = 0.25


@dataclass(frozen=True)
class FootCutout:
    layer: Layer
    opening: Points  # (2, 2), as in FootRegion
    turnout: float
    has_bare_ankle: bool

    @property
    def height(self) -> float:
        return float(self.layer.box.bottom - self.opening[0, 1])

    def flip_horizontally(self) -> "FootCutout":
        box = self.layer.box
        opening = self.opening[::-1] * (-1, 1) + (box.left + box.right - 1, 0)
        return replace(
            self, layer=Layer(self.layer.pixels[:, ::-1].copy(), box), opening=opening, turnout=-self.turnout
        )

    def move_under_leg(self, leg: Limb, sole_y: float) -> "FootCutout":
        box = self.layer.box
        shift_y = round(sole_y) + 1 - box.bottom
        shift_x = round(float(measure_leg_on_rows(leg, self.opening[0, 1] + shift_y)[0]) - self.opening[:, 0].mean())
        box = Box(box.left + shift_x, box.top + shift_y, box.right + shift_x, box.bottom + shift_y)
        return replace(self, layer=Layer(self.layer.pixels, box), opening=self.opening + np.array([shift_x, shift_y]))


def build_photographed_foot(subject: Subject, side: int) -> Layer:
    """Return the foot as it shows below the photographed clothes."""
    region = subject.measurement.feet[side]
    return extract_part(subject.person, region.mask, dilate_mask(region.mask, 2) & subject.figure.silhouette)


def cut_out_foot(subject: Subject, side: int) -> FootCutout | None:
    """Return None unless the foot is intact."""
    region, torso_length = subject.measurement.feet[side], subject.measurement.shape.torso_length
    if region.opening is None:
        return None
    mask, top = _remove_floor_shadow(region.mask, torso_length), round(region.opening[0, 1])
    # Fill the notches that the old hem leaves.
    mask[top - NOTCH_DEPTH_PIXELS : top + NOTCH_DEPTH_PIXELS] |= mask[top + NOTCH_DEPTH_PIXELS]
    layer = extract_part(subject.person, region.mask, dilate_mask(mask, 2))
    alpha = smooth_outline(mask, OUTLINE_SMOOTHING_PIXELS)
    alpha[:top] = 0
    layer = layer.apply_mask(alpha[layer.box.get_slices(CANVAS)]).trim_margins()
    return FootCutout(layer, region.opening, region.measure_turnout(torso_length), region.has_bare_ankle)


def join_foot_to_leg(foot: FootCutout, leg: Limb) -> Layer:
    """Return a layer that is drawn over `leg`."""
    if foot.has_bare_ankle:
        layer = _deform_top(foot, leg, foot.layer.box.top, radius_scale=1)
        rows = np.arange(layer.box.shape[0])[:, None]
        return layer.apply_mask(smoothstep(0, ANKLE_FADE_PIXELS, rows))
    layer = _deform_top(
        foot, leg, min(foot.layer.box.top, foot.layer.box.bottom - LOW_SHOE_HEIGHT_PIXELS), COLLAR_RADIUS
    )
    return add_collar_shadow(layer.apply_mask(_draw_collar(foot, leg, layer.box)), leg)


def _remove_floor_shadow(mask: np.ndarray, torso_length: float) -> np.ndarray:
    above_sole = mask & (np.arange(len(mask))[:, None] < Box.from_mask(mask).bottom - SOLE_HEIGHT * torso_length)
    thick_parts = open_mask(mask, MIN_TOE_RADIUS * torso_length)
    # A stiletto is narrow too, but it starts higher up.
    return thick_parts | above_sole | keep_seeded_components(mask & ~dilate_mask(thick_parts, 1), above_sole)


def _deform_top(foot: FootCutout, leg: Limb, top: int, radius_scale: float) -> Layer:
    """Bring the opening to row `top`, and to `radius_scale` times the width that `leg` has there."""
    source_box = foot.layer.box
    box = replace(source_box, top=top)
    columns, rows = np.moveaxis(box.create_grid(), -1, 0)
    shares = np.maximum(1 - (rows - top) / (DEFORMED_SHARE * box.shape[0]), 0)
    centre_x, radius = measure_leg_on_rows(leg, top)
    scale = np.ptp(foot.opening[:, 0]) / (2 * radius_scale * radius)
    opening_columns = foot.opening[:, 0].mean() + scale * (columns - centre_x)
    sources = np.dstack([columns + shares * (opening_columns - columns), rows + shares**2 * (source_box.top - top)])
    return Layer(sample_image(foot.layer.pixels, sources - source_box.origin), box)


def _draw_collar(foot: FootCutout, leg: Limb, box: Box) -> Mask:
    """Return the coverage of `box` below the top edge of the shoe, in place of the edge that the old hem left."""
    centre_x, radius = measure_leg_on_rows(leg, box.top)
    columns, rows = np.moveaxis(box.create_grid(), -1, 0)
    offsets = (columns - centre_x) / radius
    if foot.height > MIN_BOOT_HEIGHT_PIXELS:
        drops = BOOT_TOP_SAG * np.maximum(1 - offsets**2, 0)
    else:
        drops = COLLAR_DROP * smoothstep(*TONGUE_EDGE_RANGE, np.abs(offsets - TONGUE_SHIFT * foot.turnout))
    drops += CORNER_DROP * smoothstep(*CORNER_RANGE, np.abs(offsets))
    return smooth_outline(rows > box.top + 1 + radius * drops)
