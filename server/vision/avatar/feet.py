"""Finds each foot or shoe in the photo, and where a bare ankle has to enter it."""

from dataclasses import dataclass

import cv2
import numpy as np

from vision.arrays import Points
from vision.avatar.figure import Figure
from vision.avatar.landmarks import SHIN_JOINTS, Joint
from vision.avatar.regions import Region
from vision.avatar.silhouette import ANKLE_RADIUS
from vision.body.shape import OUTWARD_SIGNS, SIDES, Foot
from vision.raster import dilate_mask, keep_largest_component, open_mask

# Lengths are in torso lengths.
FOOT_REACH = 0.2
# A smaller foot, in squared torso lengths, is under a floor-length hem.
MIN_FOOT_AREA = 0.012
MIN_ANKLE_VISIBILITY = 0.5
OPENING_DEPTH = 0.07
MAX_OPENING_WIDTH = 0.29
COLLAR_RADIUS = 0.055
CORNER_WIDTH = 0.075
CORNER_DEPTH = 0.085
HEEL_DEPTH = 0.12
SLIVER_RADIUS_PIXELS = 7
# Whatever starts higher above the ankle than this is a leg or a tall boot, and needs no joining.
MAX_OPENING_HEIGHT = 0.2
MAX_OPENING_BELOW_ANKLE = 0.06
# The visible top of a shoe is its instep; the ankle is this share of the way to the toes behind it.
HEEL_BIAS = 0.14
# Skin-coloured pixels that are wider than this at the ankle are a tan boot.
MAX_ANKLE_WIDTH = 0.145
# The outline of a foot seen from the front, from the ankle: away from the body's centre, and down.
HIDDEN_FOOT_OUTLINE = np.array(
    [(-0.06, 0), (-0.07, 0.12), (-0.065, 0.24), (-0.02, 0.3), (0.06, 0.3), (0.115, 0.24), (0.085, 0.12), (0.06, 0)]
)


@dataclass(frozen=True)
class FootRegion:
    mask: np.ndarray  # the shoe, and the skin up to the knee; empty if a hem hides the foot
    ankle: Points
    foot: Foot
    # If false, any skin colour in `mask` is leather.
    has_bare_ankle: bool

    def exclude_leather(self, skin: np.ndarray) -> np.ndarray:
        return skin if self.has_bare_ankle else skin & ~dilate_mask(self.mask, SLIVER_RADIUS_PIXELS)


def find_feet(figure: Figure, label_map: np.ndarray) -> tuple[FootRegion, ...]:
    return tuple(find_foot(figure, label_map, side) for side in SIDES)


def find_foot(figure: Figure, label_map: np.ndarray, side: int) -> FootRegion:
    torso_length = figure.landmarks.torso_length
    ankle, toe = figure.landmarks.get_chain((Joint.ANKLE, Joint.TOE), side)
    mask = _remove_hem(_select_foot(figure, label_map, side), torso_length)
    points = np.argwhere(mask)[:, ::-1]
    is_in_view = figure.landmarks.get_visibility(Joint.ANKLE).max() >= MIN_ANKLE_VISIBILITY
    if not is_in_view or (points[:, 1] > ankle[1]).sum() < MIN_FOOT_AREA * torso_length**2:
        return _place_hidden_foot(figure, side)

    top = np.percentile(points[:, 1], 2)
    opening = points[(points[:, 1] > top) & (points[:, 1] <= top + OPENING_DEPTH * torso_length)]
    has_bare_ankle = True
    if top > ankle[1] - MAX_OPENING_HEIGHT * torso_length:
        skin_area = (label_map[opening[:, 1], opening[:, 0]] == Region.SKIN).sum()
        has_bare_ankle = len(opening) / 2 < skin_area < MAX_ANKLE_WIDTH * OPENING_DEPTH * torso_length**2
        ankle_x = opening[:, 0].mean() - (0 if has_bare_ankle else HEEL_BIAS) * (toe[0] - opening[:, 0].mean())
        ankle = np.array([ankle_x, max(ankle[1], top - MAX_OPENING_BELOW_ANKLE * torso_length)])
    if not has_bare_ankle:
        mask = _taper_opening(mask, ankle[0], torso_length)
    outline = cv2.convexHull(points[points[:, 1] >= ankle[1]].astype(np.float32))[:, 0]
    return FootRegion(mask, ankle, Foot(toe, outline.astype(float)), has_bare_ankle)


def _select_foot(figure: Figure, label_map: np.ndarray, side: int) -> np.ndarray:
    own_distance, other_distance = (
        figure.compute_distance_to(figure.select_stroke(figure.landmarks.get_chain(SHIN_JOINTS, leg)))
        for leg in (side, 1 - side)
    )
    below_knee = figure.levels > figure.convert_to_level(figure.landmarks.get_pair(Joint.KNEE)[side, 1])
    mask = ((label_map == Region.SHOES) | (label_map == Region.SKIN)) & below_knee
    mask &= own_distance <= np.minimum(other_distance, FOOT_REACH)
    # Slivers of the trouser hem cling to the top of the shoe; lower down, a sliver is a heel.
    is_low = figure.levels > figure.convert_to_level(figure.landmarks.get_pair(Joint.ANKLE)[side, 1]) + HEEL_DEPTH
    on_bones = own_distance < ANKLE_RADIUS
    return keep_largest_component(mask & (open_mask(mask, SLIVER_RADIUS_PIXELS) | is_low | on_bones))


def _remove_hem(mask: np.ndarray, torso_length: float) -> np.ndarray:
    """A shoe is narrow at its opening; wide rows there are the hem of flared trousers or a long skirt."""
    widths = mask.sum(axis=1) / torso_length
    opening_row = min(int((widths > 0).argmax() + OPENING_DEPTH * torso_length), len(mask) - 1)
    wide_row_count = (widths[opening_row:] < MAX_OPENING_WIDTH).argmax()
    return mask & (np.arange(len(mask)) > opening_row + wide_row_count)[:, None] if wide_row_count else mask


def _taper_opening(mask: np.ndarray, ankle_x: float, torso_length: float) -> np.ndarray:
    """Round the corners that a trouser hem leaves at the top of a shoe, so that it narrows into the ankle."""
    rows, columns = np.nonzero(mask)
    overhangs = np.abs(columns - ankle_x) / torso_length - COLLAR_RADIUS
    top = rows[overhangs <= overhangs.min() + COLLAR_RADIUS / 2].min()
    is_corner = (rows - top) / torso_length < CORNER_DEPTH * np.tanh(overhangs / CORNER_WIDTH)
    tapered = mask.copy()
    tapered[rows[is_corner], columns[is_corner]] = False
    return tapered


def _place_hidden_foot(figure: Figure, side: int) -> FootRegion:
    """Stand an average foot on the lowest row of the silhouette."""
    outline = HIDDEN_FOOT_OUTLINE * (OUTWARD_SIGNS[side], 1) * figure.landmarks.torso_length
    floor_y = np.flatnonzero(figure.silhouette.any(axis=1))[-1]
    ankle = np.array([figure.landmarks.get_pair(Joint.ANKLE)[side, 0], floor_y - outline[:, 1].max()])
    foot = Foot(toe=ankle + outline[3:5].mean(axis=0), outline=ankle + outline)
    return FootRegion(np.zeros_like(figure.silhouette), ankle, foot, has_bare_ankle=False)
