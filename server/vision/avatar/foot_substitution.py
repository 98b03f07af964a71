"""Chooses the foot that stands in for one that is hidden, overlapped or in mid-stride. Lengths are in torso lengths."""

from collections.abc import Sequence
from dataclasses import replace

import numpy as np

from vision.arrays import FloatArray
from vision.avatar.foot_completion import MAX_TOE_CAP_HEIGHT, is_pale_skin
from vision.avatar.foot_layers import JOIN_DEPTH_PIXELS, FootCutout
from vision.avatar.foot_model import FootKind, render_model_foot
from vision.avatar.regions import Region
from vision.avatar.sandal import add_sandal
from vision.avatar.skin_tone import SkinTone, convert_from_log, convert_to_log
from vision.avatar.subject import Subject
from vision.body.shape import OUTWARD_SIGNS, SIDES, BodyShape, Foot
from vision.geometry import EPSILON, compute_angle
from vision.layer import Box, Layer
from vision.raster import sample_image, smoothstep

MAX_PAIR_SOLE_STEP = 0.1
MIN_BOOT_HEIGHT = 0.48
# A wider foot is turned out, and is seen from the side.
MAX_FRONTAL_WIDTH = 0.36
MAX_TURNED_WIDTH = 0.44
# Two feet that are turned out alike are a pair, however far they are turned.
MIN_SYMMETRIC_WIDTH_SHARE = 0.82
# Of a moved foot beside its ankle: at the heel, and at a turned toe.
MAX_REACHES = (0.08, 0.17)
MAX_ROW_WIDTH = 0.28
MIN_REACH_SHARE = 0.5
# Between the heights at which the hems meet the two shoes of a pair.
MAX_PAIR_HEIGHT_DIFFERENCE_PIXELS = 10
# The rear of a turned foot is this far to the side of its lowest point.
REAR_DISTANCE = MAX_FRONTAL_WIDTH / 2
MAX_HEEL_LIFT = 0.15
MAX_STRAIGHT_TURNOUT = 0.5
MAX_MOVABLE_TILT_RADIANS = np.radians(15)
TOE_HEIGHT = 0.13
# Of both feet together. What is wider on the floor is a hem.
MAX_TOES_WIDTH = 0.62
# Differences in log colour from the skin tone, below which a pixel is skin: in chromaticity and in luminance.
MAX_SKIN_CHROMA_DISTANCE = 0.3
MAX_SKIN_LUMINANCE_DISTANCE = 0.6
MAX_PALE_SKIN_YELLOWNESS = 0.6
# Shares of skin in the toes.
MIN_SANDAL_SKIN_SHARE = 0.3
MIN_PALE_SKIN_SHARE = 0.45
MIN_BAREFOOT_SKIN_SHARE = 0.78
# A higher ankle stands in a heeled sandal of the skin's colour.
MAX_BAREFOOT_ANKLE_HEIGHT = 0.34
MAX_PLAIN_STRETCH_SHARE = 0.3
MIN_WHITE_LUMINANCE = 0.55
MAX_WHITE_CHROMA = 0.1
MIN_WHITE_SHARE = 0.85
# The highlights of the leather model make a paler shoe look metallic.
MIN_TRAINER_LUMINANCE = 0.5
WHITE = np.array([0.9, 0.895, 0.885])
TAN = np.array([0.55, 0.38, 0.25])
# A paler shoe that is not dyed is a white trainer in shade.
MAX_LEATHER_LUMINANCE = 0.36
MIN_DYE_CHROMA = 0.2
MIN_SHOE_LUMINANCE = 0.08
# Differences between sRGB channels, from a colour cast on a neutral shoe to a dye.
CHROMA_RANGE = (0.09, 0.15)
# Less light reaches the feet than the face. In log luminance.
BARE_FOOT_SHADE = 0.05
# A thick ankle goes with a large foot: the model's scale, by the ankle's radius in pixels.
ANKLE_RADII = (12, 20)
MODEL_SCALES = (0.9, 1.14)


def is_matching_pair(shape: BodyShape) -> bool:
    """Return whether neither foot is seen from the side, or is smaller because it is further from the camera."""
    sole_step = np.ptp([foot.outline[:, 1].max() for foot in shape.feet])
    widths = np.array([np.ptp(foot.outline[:, 0]) for foot in shape.feet]) / shape.torso_length
    is_symmetric = widths.min() > MIN_SYMMETRIC_WIDTH_SHARE * widths.max()
    is_side_view = widths.max() > MAX_TURNED_WIDTH or any(_lacks_heel(foot, shape.torso_length) for foot in shape.feet)
    return bool(sole_step < MAX_PAIR_SOLE_STEP * shape.torso_length and (is_symmetric or not is_side_view))


def are_feet_alike(left: FootCutout, right: FootCutout) -> bool:
    """Return whether the two look like a pair. They do not if one has lost a strap or a sock to its hem."""
    if left.has_bare_ankle or right.has_bare_ankle:
        return left.has_bare_ankle == right.has_bare_ankle
    visible_heights = [foot.layer.box.shape[0] - foot.added_height for foot in (left, right)]
    return bool(np.ptp(visible_heights) < MAX_PAIR_HEIGHT_DIFFERENCE_PIXELS)


def _lacks_heel(foot: Foot, torso_length: float) -> bool:
    """Return whether a turned foot stands on its toe alone, as when its heel was lost to the backdrop."""
    columns, rows = foot.outline.T
    is_rear = np.abs(columns - columns[rows.argmax()]) > REAR_DISTANCE * torso_length
    is_turned = np.ptp(columns) > MAX_FRONTAL_WIDTH * torso_length
    return bool(is_turned and rows.max() - rows[is_rear].max() > MAX_HEEL_LIFT * torso_length)


def measure_boot_height(subject: Subject) -> float | None:
    """Return the height in pixels of the photographed boots; None for lower shoes."""
    shoes, measurement = subject.label_map == Region.SHOES, subject.measurement
    height = np.mean([(shoes & region.mask).any(axis=1).sum() for region in measurement.feet])
    return float(height) if height > MIN_BOOT_HEIGHT * measurement.shape.torso_length else None


def select_movable_foot(subject: Subject, own_feet: Sequence[FootCutout | None]) -> FootCutout | None:
    """Return the one of `own_feet` that best suits another leg."""
    feet = {side: foot for side in SIDES if (foot := own_feet[side]) and not _is_white_toe_cap(foot)}
    if not feet:
        return None
    side = max(feet, key=lambda side: _rank_foot(subject, feet[side], side))
    return _assign_side(_limit_width(feet[side], subject.measurement.shape.torso_length), side)


def _is_white_toe_cap(foot: FootCutout) -> bool:
    """Return whether `foot` was stretched from a plain white toe. The model's trainer has the laces that it lacks."""
    colours = foot.layer.colour[foot.layer.alpha > 0.9]
    is_white = (colours.mean(axis=1) > MIN_WHITE_LUMINANCE) & (np.ptp(colours, axis=1) < MAX_WHITE_CHROMA)
    is_stretched = foot.added_height > MAX_PLAIN_STRETCH_SHARE * foot.layer.box.shape[0]
    return bool(is_stretched and is_white.mean() > MIN_WHITE_SHARE)


def _limit_width(foot: FootCutout, torso_length: float) -> FootCutout:
    """Narrow a foot that is seen from the side, or that is large because it is near the camera."""
    box, edges = foot.layer.box, foot.measure_edges(JOIN_DEPTH_PIXELS)
    reaches = np.maximum([edges[0] - box.left, box.right - edges[1]], 1)
    toe_shares = np.clip(foot.turnout * np.array(OUTWARD_SIGNS), 0, 1)
    max_reaches = np.interp(toe_shares, (0, 1), MAX_REACHES) * torso_length
    excess = max(foot.layer.alpha.sum(axis=1).max() - MAX_ROW_WIDTH * torso_length, 0)
    narrowed = np.minimum(max_reaches, reaches * max(1 - excess / reaches.sum(), MIN_REACH_SHARE))
    if box.shape[1] < MAX_ROW_WIDTH * torso_length or (narrowed == reaches).all():
        return foot
    points = box.create_grid()
    ends = edges + narrowed * OUTWARD_SIGNS, edges + (reaches + 1) * OUTWARD_SIGNS
    columns, source_columns = ([left, *edges, right] for left, right in ends)
    points[..., 0] = np.interp(points[..., 0], columns, source_columns)
    return replace(foot, layer=Layer(sample_image(foot.layer.pixels, points - box.origin), box).trim_margins())


def _assign_side(foot: FootCutout, side: int) -> FootCutout:
    """Count a foot that points ahead as turned outwards, so that only its copy for the other leg is mirrored."""
    if abs(foot.turnout) > MAX_STRAIGHT_TURNOUT:
        return foot
    return replace(foot, turnout=OUTWARD_SIGNS[side] * max(abs(foot.turnout), EPSILON))


def _rank_foot(subject: Subject, foot: FootCutout, side: int) -> tuple[bool, bool, bool, int]:
    """Prefer a foot that shows more than its toe, then a whole one, then an upright one seen from the front."""
    shape, region = subject.measurement.shape, subject.measurement.feet[side]
    _, knee, ankle = shape.legs[side].joints
    shows_instep = foot.layer.box.shape[0] - foot.added_height > MAX_TOE_CAP_HEIGHT * shape.torso_length
    is_frontal = foot.layer.box.shape[1] < MAX_FRONTAL_WIDTH * shape.torso_length
    is_upright = abs(compute_angle(ankle - knee)) < MAX_MOVABLE_TILT_RADIANS
    # In a stride, the nearer foot is flat on the floor.
    return (
        shows_instep or foot.has_bare_ankle,
        region.fragment is None,
        bool(is_frontal and is_upright),
        foot.layer.box.bottom,
    )


def create_model_foot(subject: Subject, tone: SkinTone) -> FootCutout:
    """Return the foot model's kind and colour that are most like the toes in the photo."""
    shape, regions = subject.measurement.shape, subject.measurement.feet
    scale = float(np.interp(np.mean([leg.radii[-2] for leg in shape.legs]), ANKLE_RADII, MODEL_SCALES))
    toes = _select_toes(subject)
    colours = subject.photo[toes] / 255
    differences = convert_to_log(colours) - tone.log_colour
    is_skin = np.ptp(differences, axis=1) < MAX_SKIN_CHROMA_DISTANCE
    is_skin &= np.abs(differences.mean(axis=1)) < MAX_SKIN_LUMINANCE_DISTANCE
    nearer_foot = max(regions, key=lambda region: (region.mask.any(), region.foot.outline[:, 1].max()))
    # Without a bare ankle, toes in the skin's colour are tan leather, unless most are parsed as skin or pale.
    is_parsed_bare = (subject.label_map[toes] == Region.SKIN).sum() > MIN_BAREFOOT_SKIN_SHARE * len(colours)
    is_bare = nearer_foot.has_bare_ankle or is_parsed_bare
    is_pale = is_pale_skin(colours, MAX_PALE_SKIN_YELLOWNESS)
    is_skin = is_skin & is_bare | is_pale & (is_pale.sum() > MIN_PALE_SKIN_SHARE * len(colours))
    is_open = is_skin | (subject.label_map[toes] == Region.SKIN) & nearer_foot.has_bare_ankle
    skin_share, open_share = (each.sum() / max(len(colours), 1) for each in (is_skin, is_open))

    if open_share < MIN_SANDAL_SKIN_SHARE:
        colour = _estimate_shoe_colour(colours)
        kind = FootKind.TRAINER if colour.mean() > MIN_TRAINER_LUMINANCE else FootKind.LEATHER
        return FootCutout(render_model_foot(kind, colour, scale), turnout=-1, has_bare_ankle=False)
    layer = render_model_foot(FootKind.BARE, convert_from_log(tone.log_colour - BARE_FOOT_SHADE), scale)
    ankle_height = min(region.foot.outline[:, 1].max() - region.ankle[1] for region in regions) / shape.torso_length
    if skin_share < MIN_BAREFOOT_SKIN_SHARE or ankle_height > MAX_BAREFOOT_ANKLE_HEIGHT:
        colour = _estimate_shoe_colour(colours[~is_skin])
        layer = add_sandal(layer, TAN if colour is WHITE else colour)
    return FootCutout(layer, turnout=-1, has_bare_ankle=True)


def _select_toes(subject: Subject) -> np.ndarray:
    """Return the lowest pixels of the feet, even of those that a hem mostly hides."""
    torso_length, silhouette = subject.measurement.shape.torso_length, subject.figure.silhouette
    bottom = Box.from_mask(silhouette).bottom
    top = round(bottom - TOE_HEIGHT * torso_length)
    toes = np.isin(subject.label_map, (Region.SHOES, Region.SKIN))
    toes[:top] = False
    is_hem = np.median(silhouette[top:bottom].sum(axis=1)) > MAX_TOES_WIDTH * torso_length
    return np.zeros_like(toes) if is_hem else toes


def _estimate_shoe_colour(colours: FloatArray) -> FloatArray:
    """Return the median of `colours`, (n, 3), without the photo's colour cast; white if there are none."""
    colour = np.median(colours, axis=0) if len(colours) else WHITE
    luminance = float(colour.mean())
    if luminance > MAX_LEATHER_LUMINANCE and np.ptp(colour) < MIN_DYE_CHROMA:
        return WHITE
    return max(luminance, MIN_SHOE_LUMINANCE) + (colour - luminance) * smoothstep(*CHROMA_RANGE, np.ptp(colour))
