"""Cuts a photographed foot out. Lengths are in torso lengths."""

from dataclasses import dataclass, replace

import numpy as np

from vision.arrays import FloatArray
from vision.avatar.cloth_outline import select_rows
from vision.avatar.extraction import extract_part
from vision.avatar.foot_completion import MAX_TOE_CAP_HEIGHT, add_instep, complete_shoe, is_pale_skin
from vision.avatar.regions import Region
from vision.avatar.subject import Subject
from vision.body.shape import OUTWARD_SIGNS, Limb
from vision.garment.outline import find_row_extents
from vision.layer import CANVAS, Box, Layer
from vision.raster import dilate_mask, keep_largest_component, keep_seeded_components, open_mask, smooth_outline
from vision.warp.ankle import measure_leg_on_rows

OUTLINE_SMOOTHING_PIXELS = 1.3
MAX_CORD_RADIUS_PIXELS = 3
NOTCH_DEPTH_PIXELS = 5
HEM_CONTACT_PIXELS = 4
# Toes show in an open shoe. A shoe with more pink in it is pink itself.
MIN_OPEN_SKIN_SHARE = 0.1
MAX_PINK_SHARE = 0.7
MAX_TOE_YELLOWNESS = 0.4
MAX_TOE_LUMINANCE = 0.65
# The foot is fitted to the leg this far below its opening.
JOIN_DEPTH_PIXELS = 7


@dataclass(frozen=True)
class FootCutout:
    layer: Layer  # its top row is the opening through which the leg enters
    turnout: float
    has_bare_ankle: bool
    added_height: int = 0  # in pixels, of the part that a hem hides in the photo
    skin_colour: FloatArray | None = None  # sRGB of all the photographed skin, if the ankle is bare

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
    region = subject.measurement.feet[side]
    # A hem may leave too little of a shoe for a foot region, or cut a piece off it.
    left, right = subject.measurement.feet
    is_own_side = (np.arange(CANVAS.right) > (left.ankle[0] + right.ankle[0]) / 2) == side
    pieces = (subject.label_map == Region.SHOES) & ~left.mask & ~right.mask & is_own_side
    if region.opening is not None:
        is_collar = select_rows(bottom=region.ankle[1]) | dilate_mask(subject.label_map == Region.LOWER, 1)
        pieces = keep_seeded_components(keep_seeded_components(pieces, dilate_mask(region.mask, 1)), is_collar)
    mask = region.mask | pieces
    return extract_part(subject.person, mask, dilate_mask(mask, 2) & subject.figure.silhouette)


def cut_out_foot(subject: Subject, side: int) -> FootCutout | None:
    """Return the foot, completed where a hem hides it; None if too little of it shows."""
    region, torso_length = subject.measurement.feet[side], subject.measurement.shape.torso_length
    region = region.fragment or region
    if region.opening is None:
        return None
    mask, top = remove_cords(region.mask), round(region.opening[0, 1])
    if region.has_bare_ankle:
        # Fill the notches that the old hem leaves.
        mask[top - NOTCH_DEPTH_PIXELS : top + NOTCH_DEPTH_PIXELS] |= mask[top + NOTCH_DEPTH_PIXELS]
    layer = extract_part(subject.person, region.mask, dilate_mask(mask, 2))
    alpha = smooth_outline(mask, OUTLINE_SMOOTHING_PIXELS)
    alpha[:top] = 0
    layer = layer.apply_mask(alpha[layer.box.get_slices(CANVAS)]).trim_margins()
    turnout = region.measure_turnout(torso_length)
    colours, is_skin = subject.photo[region.mask] / 255, subject.label_map[region.mask] == Region.SKIN
    is_short = layer.box.shape[0] < MAX_TOE_CAP_HEIGHT * torso_length
    if region.has_bare_ankle and not is_short:
        return FootCutout(layer, turnout, has_bare_ankle=True, skin_colour=np.median(colours[is_skin], axis=0))

    hem = dilate_mask(subject.label_map == Region.LOWER, HEM_CONTACT_PIXELS)
    hem |= select_rows(bottom=top + HEM_CONTACT_PIXELS)
    shoe = complete_shoe(layer, hem, _locate_collar(layer, subject.measurement.shape.legs[side]), torso_length)
    is_pink = is_pale_skin(colours, MAX_TOE_YELLOWNESS) & (colours.mean(axis=1) < MAX_TOE_LUMINANCE)
    if is_pink.mean() < MAX_PINK_SHARE:
        is_skin |= is_pink
    is_open = bool(is_short and (region.has_bare_ankle or is_skin.mean() > MIN_OPEN_SKIN_SHARE))
    if is_open:
        shoe = add_instep(layer, shoe, np.median(colours[is_skin], axis=0))
    return FootCutout(shoe, turnout, is_open, added_height=layer.box.top - shoe.box.top)


def remove_cords(foot: np.ndarray) -> np.ndarray:
    """Remove the thin parts beside and above the foot. Those under it are heels."""
    body = keep_largest_component(open_mask(foot, MAX_CORD_RADIUS_PIXELS))
    return keep_seeded_components(foot & np.logical_or.accumulate(dilate_mask(body, MAX_CORD_RADIUS_PIXELS)), body)


def _locate_collar(shoe: Layer, leg: Limb) -> FloatArray:
    """Return the left and right x of `leg`, moved over `shoe` if its landmarks put it beside it."""
    centre_x, radius = measure_leg_on_rows(leg, shoe.box.top)
    centre_x = np.clip(centre_x, shoe.box.left + radius / 2, shoe.box.right - radius / 2)
    return np.asarray(centre_x + radius * np.array([-1, 1]))
