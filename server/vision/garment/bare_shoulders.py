"""Recognises strapless and one-shoulder garments, by the landmark model and by their outline.

Lengths are in bust widths.
"""

import numpy as np

from vision.arrays import Points
from vision.body.shape import OUTWARD_SIGNS
from vision.garment.attributes import GarmentAttributes, Neckline
from vision.garment.cutout import Cutout
from vision.garment.fringe import mirror_fabric_into_fringe
from vision.garment.landmarks import MIN_CERTAIN_CONFIDENCE, Landmarks
from vision.garment.lengths import estimate_bodice_lengths
from vision.garment.parts import Bodice
from vision.garment.shoulders import TYPICAL_SHOULDER_SLOPE
from vision.garment.trunk import trace_trunk
from vision.garment.validation import MIN_CHEST_WIDTH_PIXELS
from vision.labels import Category
from vision.layer import Layer

EDGE_OFFSETS = np.linspace(-0.38, 0.38, 21)
MIDDLE_INDEX = len(EDGE_OFFSETS) // 2
# Across EDGE_OFFSETS from the centre, the top edge of a one-shoulder garment rises without a dip.
MIN_DIAGONAL_RISE = 0.2
MAX_DIAGONAL_DIP = 0.04
# A peak that is nearer to the centre is a collar, or the neck of a mannequin.
MIN_STRAP_OFFSET = 0.2
# An outline that is wider than this, per distance between the armpits, includes sleeves.
MAX_BUST_WIDTH = 1.35
UNCERTAIN_LOGITS = (-1.2, 0.5)
# Fabric that rises further above the ends of the top edge is a halter or a strap.
MAX_CORNER_DEPTH = 0.35
PROFILE_DEPTHS = np.linspace(0.14, 0.64, 26)
# At the first of PROFILE_DEPTHS a strapless garment has its full width, where any other has armholes or cap sleeves.
TOP_WIDTH_RANGE = (0.88, 1.08)
# It is widest above BUST_DEPTH, whereas an armhole ends in a corner above the last of PROFILE_DEPTHS.
BUST_DEPTH = 0.36
MAX_ARMHOLE_WIDENING = 0.015
# Its neckline is shallow, and little of its back shows above that.
MAX_NECKLINE_DEPTH = 0.32
MAX_BACK_HEIGHT = 0.22
# It has no room for shoulders: its armpits are near the top, unless it has no armholes at all.
MAX_ARMPIT_DEPTH = 0.3
# The side of a bare shoulder ends this far above the armpit.
CORNER_HEIGHT = 0.1
# The ends of the neck opening, on shoulders that the photo does not show: above the armpits, and from the centre.
NECK_HEIGHT = 0.5
NECK_OFFSET = 0.36


def has_bare_shoulder(cutout: Cutout, landmarks: Landmarks) -> bool:
    bust = _find_bust(cutout, landmarks)
    if not MIN_CHEST_WIDTH_PIXELS < np.ptp(bust[:, 0]) < MAX_BUST_WIDTH * 2 * landmarks.half_width:
        return False
    return _has_diagonal_edge(cutout, bust) or _is_strapless(cutout, bust, landmarks)


def _is_strapless(cutout: Cutout, bust: Points, landmarks: Landmarks) -> bool:
    """The landmark model decides, unless its `strapless_logit` is within UNCERTAIN_LOGITS."""
    unit, top = np.ptp(bust[:, 0]), cutout.bounds.top
    has_low_corners = _sample_top_edge(cutout, bust)[[0, -1], 1].max() > top + MAX_CORNER_DEPTH * unit
    if has_low_corners or landmarks.strapless_logit < UNCERTAIN_LOGITS[0]:
        return False
    lacks_neck = (
        landmarks.confidence < MIN_CERTAIN_CONFIDENCE and landmarks.neck[1, 1] < top + MAX_NECKLINE_DEPTH * unit
    )
    if landmarks.strapless_logit > UNCERTAIN_LOGITS[1] or (lacks_neck and not landmarks.has_sleeves):
        return True
    return not _has_shoulders(landmarks) and _has_strapless_outline(cutout, bust, landmarks)


def _has_shoulders(landmarks: Landmarks) -> bool:
    return landmarks.has_certain_shoulders or (landmarks.has_sleeves and landmarks.confidence > MIN_CERTAIN_CONFIDENCE)


def analyze_bare_bodice(
    cutout: Cutout, landmarks: Landmarks, category: Category, overrides: GarmentAttributes
) -> Bodice:
    """Hang a garment for which `has_bare_shoulder` holds from where its wearer's shoulders would be."""
    bust = _find_bust(cutout, landmarks)
    unit, centre_x = float(np.ptp(bust[:, 0])), bust[:, 0].mean()
    top_edge = _sample_top_edge(cutout, bust)
    armpits = _get_row_ends(cutout, top_edge[[0, -1], 1].max() + CORNER_HEIGHT * unit)
    trunk = trace_trunk(cutout, cutout.mask, armpits)
    is_trunk = np.arange(len(cutout.alpha))[:, None] > top_edge[:, 1].max() + CORNER_HEIGHT * unit
    alpha = np.where(is_trunk, trunk.create_alpha(cutout.alpha.shape), cutout.alpha)

    neck_y = cutout.bounds.top if _has_diagonal_edge(cutout, bust) else armpits[0, 1] - NECK_HEIGHT * unit
    neck_points = np.array([[centre_x + sign * NECK_OFFSET * unit, neck_y] for sign in OUTWARD_SIGNS])
    shoulder_rows = neck_y + TYPICAL_SHOULDER_SLOPE * np.abs(armpits[:, 0] - neck_points[:, 0])
    body_length = trunk.side_edges[0, -1, 1] - neck_y
    hem_level, cuff_position = estimate_bodice_lengths(category, unit, None, body_length, None, overrides)
    return Bodice(
        front=Layer.from_colour(mirror_fabric_into_fringe(cutout).colour, alpha, cutout.box).trim_margins(),
        back_collar=Layer.create_empty(),
        neckline=Neckline.SCOOP,
        neck_points=neck_points,
        neckline_bottom=top_edge[MIDDLE_INDEX],
        shoulder_points=np.column_stack([armpits[:, 0], shoulder_rows]),
        side_edges=trunk.side_edges,
        front_edges=None,
        hem_level=hem_level,
        hem_sag=trunk.hem_sag,
        hem_tilt=trunk.hem_tilt,
        sleeves=(),
        cuff_position=cuff_position,
    )


def _find_bust(cutout: Cutout, landmarks: Landmarks) -> Points:
    """Return the widest row down to the detected armpits, which are often too low without shoulders above them."""
    extents = cutout.row_extents[: int(landmarks.armpits[:, 1].mean()) + 1]
    return _get_row_ends(cutout, np.ptp(extents, axis=1).argmax())


def _has_diagonal_edge(cutout: Cutout, bust: Points) -> bool:
    rows = _sample_top_edge(cutout, bust)[:, 1] / np.ptp(bust[:, 0])
    rows = rows if rows[0] > rows[-1] else rows[::-1]
    peak_index = np.flatnonzero(rows < rows.min() + MAX_DIAGONAL_DIP / 2)[-1]
    dip = (rows - np.minimum.accumulate(rows))[: peak_index + 1].max()
    is_slanted = rows[0] - MAX_DIAGONAL_DIP > rows[MIDDLE_INDEX] > rows[peak_index] + MAX_DIAGONAL_DIP
    has_strap = EDGE_OFFSETS[peak_index] > MIN_STRAP_OFFSET and rows[0] - rows[peak_index] > MIN_DIAGONAL_RISE
    return bool(is_slanted and has_strap and dip < MAX_DIAGONAL_DIP)


def _has_strapless_outline(cutout: Cutout, bust: Points, landmarks: Landmarks) -> bool:
    unit, top = np.ptp(bust[:, 0]), cutout.bounds.top
    widths = np.array([np.ptp(_get_row_ends(cutout, top + depth * unit)[:, 0]) / unit for depth in PROFILE_DEPTHS])
    is_bust = PROFILE_DEPTHS < BUST_DEPTH
    has_full_top = TOP_WIDTH_RANGE[0] < widths[0] < TOP_WIDTH_RANGE[1]
    has_armholes = widths.max() > widths[is_bust].max() + MAX_ARMHOLE_WIDENING
    has_high_armpits = landmarks.armpits[:, 1].mean() < top + MAX_ARMPIT_DEPTH * unit
    outline_y = _sample_top_edge(cutout, bust)[MIDDLE_INDEX, 1]
    has_neck_opening = landmarks.neck[1, 1] > min(top + MAX_NECKLINE_DEPTH * unit, outline_y + MAX_BACK_HEIGHT * unit)
    return bool(has_full_top and not has_neck_opening and (has_high_armpits or not has_armholes))


def _get_row_ends(cutout: Cutout, y: float) -> Points:
    row = min(int(y), len(cutout.alpha) - 1)
    return np.column_stack([cutout.row_extents[row], [row, row]])


def _sample_top_edge(cutout: Cutout, bust: Points) -> Points:
    columns = bust[:, 0].mean() + EDGE_OFFSETS * np.ptp(bust[:, 0])
    return np.column_stack([columns, cutout.column_tops[columns.astype(int)]])
