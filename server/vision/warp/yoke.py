"""Fits the mesh rows of a bodice above its armpits: collar, shoulders and chest. Lengths are in torso lengths."""

from dataclasses import dataclass

import numpy as np

from vision.arrays import FloatArray, Points
from vision.body.shape import BodyShape
from vision.garment.attributes import COLLARLESS_NECKLINES, Neckline
from vision.garment.parts import Bodice
from vision.raster import smoothstep
from vision.warp.fit import OUTWARD

# Height of each collar row, as a share of the collar's height.
COLLAR_ROW_HEIGHTS = np.array([1, 0.65, 0.35, 0.125])
MAX_COLLAR_HEIGHT = 0.105
# Shares of the ease: beside the neck, and above the shoulder line from the neck to its tip.
NECK_EASE_SHARE = 0.2
SLEEVED_LIFTS = (1.7, 0.9)
STRAP_LIFTS = (0.6, 0.2)
# The padded shoulder of a jacket or coat with a collar is straight, and ends beyond the tip of the body's.
TAILORED_LIFTS = (1.5, 2.8)
TAILORED_SEAM_POSITION = 1.2
# Position of a sleeve's seam, or of a bare armhole, between the armpit, 0, and the tip of the shoulder, 1.
SLEEVE_SEAM_POSITION = 0.75
ARMHOLE_POSITION = 0.5
# Range of an opening's width, per chest width, over which it goes from lying against the neck to standing off.
WIDE_OPENING_RANGE = (0.4, 0.55)
# A crew neck only seems wider than this, where the chest hangs in folds or the sleeves hide its sides.
MAX_CREW_OPENING = 0.47
# Straps that are further apart, per chest width, would slip off the shoulders.
MAX_STRAP_DISTANCE = 0.72
# Beside an opening this deep, per chest width, straps that lie closer in the photo are not a halter neck.
MIN_VEST_OPENING_DEPTH = 0.25
MIN_STRAP_DISTANCE = 0.6
# The front of a neckline is at most this far above the sternal notch.
MAX_NECKLINE_RISE = 0.015
MAX_NECKLINE_PULL = 0.045
MAX_HIGH_NECK_RISE = 0.09
NECKLINE_SAG_EXPONENT = 2.5
# Per width of the opening: how far to each side the fabric rises with a neckline that is too deep.
NECKLINE_LIFT_REACH = 0.7
UPWARD = np.array([0, -1])


@dataclass(frozen=True)
class ShoulderRow:
    source: Points  # (columns, 2)
    target: Points  # (columns, 2)
    neck_points: Points  # (2, 2), on the canvas


def fit_shoulder_row(bodice: Bodice, shape: BodyShape, source_offsets: FloatArray, ease: float) -> ShoulderRow:
    """Lay the garment's shoulder lines about `ease` pixels above the body's."""
    source_knots = np.array([bodice.shoulder_points[0], *bodice.neck_points, bodice.shoulder_points[1]])
    source_columns = np.interp(source_offsets, [-1, 1], bodice.shoulder_points[:, 0])
    # The line has a corner at each end of the opening, which the row would cut without a vertex there.
    corner_indices = 1 + np.abs(source_columns[1:-1, None] - bodice.neck_points[:, 0]).argmin(axis=0)
    source_columns[corner_indices] = np.clip(bodice.neck_points[:, 0], source_columns[0] + 1, source_columns[-1] - 1)

    seam_position, end_lifts = _select_shoulder_style(bodice)
    shoulder_columns = shape.armpits[:, 0] + seam_position * (shape.shoulder_tips[:, 0] - shape.armpits[:, 0])
    chest_width = float(np.ptp(shape.armpits[:, 0]))
    opening_share = float(np.ptp(bodice.neck_points[:, 0])) / bodice.chest_width
    if not bodice.sleeves and opening_share > MAX_STRAP_DISTANCE:
        shoulder_columns -= (opening_share - MAX_STRAP_DISTANCE) * chest_width / 2 * OUTWARD
        opening_share = MAX_STRAP_DISTANCE
    if bodice.neckline == Neckline.CREW:
        opening_share = min(opening_share, MAX_CREW_OPENING)
    is_deep = bodice.neckline_bottom[1] - bodice.neck_y > MIN_VEST_OPENING_DEPTH * bodice.chest_width
    if not bodice.sleeves and bodice.neckline in COLLARLESS_NECKLINES and is_deep:
        opening_share = max(opening_share, MIN_STRAP_DISTANCE)
    gap = max(opening_share * chest_width - float(np.ptp(shape.neck_points[:, 0])), 0) / 2
    neck_columns = shape.neck_points[:, 0] + gap * smoothstep(*WIDE_OPENING_RANGE, opening_share) * OUTWARD
    neck_columns += NECK_EASE_SHARE * ease * OUTWARD
    target_knots = [shoulder_columns[0], *neck_columns, shoulder_columns[1]]
    target_columns = np.interp(source_columns, source_knots[:, 0], target_knots)

    lifts = np.linspace(*end_lifts, shape.shoulder_lines.shape[1])
    left_line, right_line = shape.shoulder_lines + ease * lifts[:, None] * UPWARD
    # Both lines continue straight beyond the tips, for a seam that lies further out.
    outline = np.vstack(
        [2 * left_line[-1] - left_line[0], left_line[::-1], right_line, 2 * right_line[-1] - right_line[0]]
    )
    neck_points = _place_on_line(neck_columns, outline)
    # The row crosses the opening in a straight line, as it does in the photo, so a wide neckline keeps its shape.
    line = np.vstack([outline[outline[:, 0] < neck_columns[0]], neck_points, outline[outline[:, 0] > neck_columns[1]]])
    return ShoulderRow(_place_on_line(source_columns, source_knots), _place_on_line(target_columns, line), neck_points)


def _select_shoulder_style(bodice: Bodice) -> tuple[float, tuple[float, float]]:
    """Return the position of the armhole and the lifts of the shoulder line."""
    if not bodice.sleeves:
        return ARMHOLE_POSITION, STRAP_LIFTS
    if bodice.front_edges is not None and bodice.neckline == Neckline.COLLAR:
        return TAILORED_SEAM_POSITION, TAILORED_LIFTS
    return SLEEVE_SEAM_POSITION, SLEEVED_LIFTS


def fit_collar_rows(bodice: Bodice, shape: BodyShape, shoulders: ShoulderRow, scale: float) -> tuple[Points, Points]:
    """Return the source and target rows above the shoulders. A tall collar is compressed to stay below the jaw."""
    top = min(bodice.front.box.top, bodice.back_collar.box.top)
    heights = max(bodice.neck_y - top, 1) * COLLAR_ROW_HEIGHTS[:, None, None]
    max_height = MAX_COLLAR_HEIGHT * shape.torso_length
    target_heights = max_height * np.tanh(heights * scale / max_height)
    return shoulders.source + heights * UPWARD, shoulders.target + target_heights * UPWARD


def compute_neckline_pull(
    bodice: Bodice, shape: BodyShape, source: Points, target: Points, max_neckline_y: float
) -> FloatArray:
    """Return how far each vertex moves down. The neck deepens a shallow neckline, and `max_neckline_y` limits it."""
    middle = source.shape[1] // 2
    neckline_y = np.interp(bodice.neckline_bottom[1], source[:, middle, 1], target[:, middle, 1])
    max_rise = MAX_HIGH_NECK_RISE if bodice.neckline == Neckline.HIGH_NECK else MAX_NECKLINE_RISE
    highest_y = shape.sternal_notch[1] - max_rise * shape.torso_length
    pull = min(np.clip(highest_y - neckline_y, 0, MAX_NECKLINE_PULL * shape.torso_length), max_neckline_y - neckline_y)
    offsets = source - bodice.neckline_bottom
    depths, opening_width = np.maximum(offsets[..., 1], 0), np.ptp(bodice.neck_points[:, 0])
    if pull < 0:
        weights = smoothstep(NECKLINE_LIFT_REACH * opening_width + depths, 0, np.abs(offsets[..., 0]))
        weights *= np.interp(source[..., 1], [bodice.neck_y, bodice.neckline_bottom[1]], [0, 1])
    else:
        # The edge sags in a round arc between the ends of the opening, so the shoulders stay covered.
        shoulder_depths = np.maximum(source[..., 1] - source[len(COLLAR_ROW_HEIGHTS), :, 1], 0)
        shares = np.abs(source[..., 0] - bodice.neck_points[:, 0].mean()) / (opening_width / 2 + shoulder_depths / 2)
        weights = np.maximum(1 - shares**NECKLINE_SAG_EXPONENT, 0)
    return pull * weights * smoothstep(bodice.chest_width, 0, depths)


def _place_on_line(columns: FloatArray, line: Points) -> Points:
    return np.column_stack([columns, np.interp(columns, line[:, 0], line[:, 1])])
