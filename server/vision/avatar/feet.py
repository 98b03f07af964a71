"""Finds each foot or shoe in the photo, and the opening through which the leg enters it."""

from dataclasses import dataclass, replace

import cv2
import numpy as np

from vision.arrays import FloatArray, Points
from vision.avatar.figure import Figure
from vision.avatar.foot_confidence import is_foot_fragment, is_foot_hidden, is_foot_intact
from vision.avatar.foot_separation import are_feet_abutting, split_abutting_feet
from vision.avatar.framing import SOLE_Y
from vision.avatar.landmarks import SHIN_JOINTS, Joint
from vision.avatar.profiles import find_central_runs
from vision.avatar.regions import Region
from vision.body.shape import OUTWARD_SIGNS, SIDES, Foot
from vision.garment.outline import find_row_extents
from vision.layer import Box
from vision.raster import dilate_mask, keep_largest_component, open_mask

# Lengths are in torso lengths.
FOOT_REACH = 0.24
BONE_RADIUS = 0.04
HEEL_DEPTH = 0.12
SLIVER_RADIUS_PIXELS = 7
MIN_FOOT_PIXEL_COUNT = 300
TOE_HEIGHT = 0.075
FULL_TURNOUT_OFFSET = 0.09
OPENING_DEPTH = 0.06
MIN_SKIN_SHARE = 0.78
# A bare ankle is joined to the leg this far above the shoe or the ankle joint.
JOIN_LENGTH = 0.05
MIN_ANKLE_WIDTH = 0.09
# A row with less than this width in the shoe's own colours is a scrap of a hem or a sock.
MIN_COLLAR_WIDTH = 0.075
MIN_SHOE_LIKELIHOOD = 6e-4
# A trouser leg is measured this far above the shoe.
CUFF_HEIGHT = 0.05
CUFF_WIDTH_RANGE = (0.1, 0.4)
# The outline of a foot seen from the front, from the ankle: away from the body's centre, and down.
AVERAGE_FOOT_OUTLINE = np.array(
    [(-0.06, 0), (-0.07, 0.12), (-0.02, 0.24), (0.07, 0.28), (0.17, 0.28), (0.2, 0.23), (0.12, 0.1), (0.06, 0)]
)


@dataclass(frozen=True)
class FootRegion:
    mask: np.ndarray  # the shoe, and the skin up to the knee; empty if a hem hides the foot
    ankle: Points
    foot: Foot
    # (2, 2): the left and right end of the row on which the leg joins the foot. None unless the foot is intact.
    opening: Points | None = None
    # If false, any skin in `mask` is too little to join a leg to.
    has_bare_ankle: bool = False
    cuff: FloatArray | None = None  # (2,): left and right x of the trouser leg that ends on the foot
    # What shows of a foot that is not intact, with the row on which the hem meets it as its opening.
    fragment: "FootRegion | None" = None

    def exclude_leather(self, skin: np.ndarray) -> np.ndarray:
        return skin if self.has_bare_ankle else skin & ~dilate_mask(self.mask, SLIVER_RADIUS_PIXELS)

    def measure_turnout(self, torso_length: float) -> float:
        """Return the direction of the toe: from -1, turned to the image's left, to 1."""
        columns, rows = self.foot.outline.T
        is_toe = rows > rows.max() - TOE_HEIGHT * torso_length
        ankle_x = self.ankle[0] if self.opening is None else self.opening[:, 0].mean()
        return float(np.clip((columns[is_toe].mean() - ankle_x) / (FULL_TURNOUT_OFFSET * torso_length), -1, 1))


def find_feet(figure: Figure, label_map: np.ndarray) -> tuple[FootRegion, ...]:
    bones = (figure.select_stroke(figure.landmarks.get_chain(SHIN_JOINTS, side)) for side in SIDES)
    distances = [figure.compute_distance_to(mask) for mask in bones]
    masks = [_select_foot(figure, label_map, distances, side) for side in SIDES]
    is_abutting = are_feet_abutting(figure, masks)
    occluders = figure.silhouette & ~(is_abutting & (masks[0] | masks[1]))
    masks = split_abutting_feet(figure, masks) if is_abutting else masks
    return tuple(_describe_foot(figure, label_map, masks[side], occluders, side) for side in SIDES)


def place_average_foot(ankle_x: float, sole_y: float, side: int, torso_length: float) -> tuple[Points, Foot]:
    """Return the ankle and the foot."""
    outline = AVERAGE_FOOT_OUTLINE * (OUTWARD_SIGNS[side], 1) * torso_length
    ankle = np.array([ankle_x, sole_y - outline[:, 1].max()])
    return ankle, Foot(toe=ankle + outline[3:5].mean(axis=0), outline=ankle + outline)


def _select_foot(figure: Figure, label_map: np.ndarray, bone_distances: list[np.ndarray], side: int) -> np.ndarray:
    knee_level, ankle_level = figure.convert_to_level(figure.landmarks.get_chain((Joint.KNEE, Joint.ANKLE), side)[:, 1])
    mask = ((label_map == Region.SHOES) | (label_map == Region.SKIN)) & (figure.levels > knee_level)
    mask &= bone_distances[side] <= np.minimum(bone_distances[1 - side], FOOT_REACH)
    # Slivers of the trouser hem cling to the top of the shoe; lower down, a sliver is a heel.
    is_low = figure.levels > ankle_level + HEEL_DEPTH
    on_bones = bone_distances[side] < BONE_RADIUS
    return keep_largest_component(mask & (open_mask(mask, SLIVER_RADIUS_PIXELS) | is_low | on_bones))


def _describe_foot(
    figure: Figure, label_map: np.ndarray, mask: np.ndarray, occluders: np.ndarray, side: int
) -> FootRegion:
    """`occluders` marks the pixels that may hide a part of the foot."""
    ankle, toe = figure.landmarks.get_chain((Joint.ANKLE, Joint.TOE), side)
    hidden = FootRegion(np.zeros_like(mask), *place_average_foot(ankle[0], SOLE_Y, side, figure.landmarks.torso_length))
    points = np.argwhere(mask)[:, ::-1].astype(np.float32)
    points = points[points[:, 1] >= ankle[1]]
    if len(points) < MIN_FOOT_PIXEL_COUNT:
        return hidden

    foot = Foot(toe, cv2.convexHull(points)[:, 0].astype(float))
    skin, torso_length = mask & (label_map == Region.SKIN), figure.landmarks.torso_length
    has_bare_ankle = _has_bare_ankle(mask, skin, torso_length)
    opening = _find_bare_opening(mask, skin, ankle[1], torso_length) if has_bare_ankle else _find_collar(figure, mask)
    cuff = None if has_bare_ankle else _find_cuff(label_map, opening.mean(axis=0), torso_length)
    region = FootRegion(mask, ankle, foot, opening, has_bare_ankle, cuff)
    is_hidden = is_foot_hidden(figure, label_map, mask, side)
    if not is_hidden and is_foot_intact(figure, mask, occluders, opening, toe):
        return region
    fragment = region if is_foot_fragment(figure, label_map, mask, occluders, opening, toe) else None
    return replace(hidden if is_hidden else region, opening=None, fragment=fragment)


def _find_cuff(label_map: np.ndarray, opening_centre: Points, torso_length: float) -> FloatArray | None:
    column, row = np.round(opening_centre - (0, CUFF_HEIGHT * torso_length)).astype(int)
    offsets = np.arange(-round(CUFF_WIDTH_RANGE[1] * torso_length), round(CUFF_WIDTH_RANGE[1] * torso_length) + 1)
    is_cloth = label_map[row].take(column + offsets, mode="clip") == Region.LOWER
    (edges,) = find_central_runs(is_cloth[None], BONE_RADIUS * torso_length)
    return column + edges if CUFF_WIDTH_RANGE[0] < np.ptp(edges) / torso_length < CUFF_WIDTH_RANGE[1] else None


def _has_bare_ankle(mask: np.ndarray, skin: np.ndarray, torso_length: float) -> bool:
    top, depth = Box.from_mask(mask).top, round(OPENING_DEPTH * torso_length)
    # The corner of a hem or a strap may lie across the first rows.
    is_open = any(_is_middle_bare(mask[row : row + depth], skin[row : row + depth]) for row in (top, top + depth))
    # A wedge of skin between a slanted hem and a shoe is too narrow to join a leg to.
    return bool(is_open and skin.sum(axis=1).max() >= MIN_ANKLE_WIDTH * torso_length)


def _is_middle_bare(mask: np.ndarray, skin: np.ndarray) -> bool:
    """The sides of a low-cut shoe may reach the hem beside a bare instep."""
    if not mask.any():
        return False
    left, right = np.median(find_row_extents(mask), axis=0)
    middle = slice(round((3 * left + right) / 4), round((left + 3 * right) / 4) + 1)
    return bool(skin[:, middle].sum() > MIN_SKIN_SHARE * mask[:, middle].sum())


def _find_bare_opening(mask: np.ndarray, skin: np.ndarray, ankle_y: float, torso_length: float) -> Points:
    """Return the row of skin just above the shoe, the sock or the ankle joint."""
    top, join_length = Box.from_mask(mask).top, round(JOIN_LENGTH * torso_length)
    shoe_rows = np.flatnonzero(2 * skin.sum(axis=1) < mask.sum(axis=1))
    shoe_y = shoe_rows[shoe_rows > top + join_length].min(initial=round(ankle_y))
    row = max(shoe_y - join_length, top + join_length // 2)
    row += np.argmax(mask[row:].sum(axis=1) >= MIN_ANKLE_WIDTH * torso_length)
    return np.column_stack([find_row_extents(mask)[row], [row, row]])


def _find_collar(figure: Figure, mask: np.ndarray) -> Points:
    """Return the top row of a shoe that a hem reaches, with the width that the shoe has a little lower."""
    depth, top = round(OPENING_DEPTH * figure.landmarks.torso_length), Box.from_mask(mask).top
    vamp = mask & (np.arange(len(mask)) > top + depth)[:, None]
    widths = (vamp | mask & (figure.colours.compute_likelihood(vamp) > MIN_SHOE_LIKELIHOOD)).sum(axis=1)
    row = np.argmax(widths >= MIN_COLLAR_WIDTH * figure.landmarks.torso_length)
    return np.column_stack([np.median(find_row_extents(mask)[row : row + depth], axis=0), [row, row]])
