"""Splits trousers into two legs, and measures trousers and skirts."""

import numpy as np

from vision.arrays import Points
from vision.detection.garment_types import GarmentType
from vision.errors import RejectionReason, UnusablePhotoError
from vision.garment import lengths
from vision.garment.attributes import GarmentAttributes, GarmentLength, LegStyle
from vision.garment.bent_legs import has_bent_legs
from vision.garment.creases import compute_crease_strength, trace_crease
from vision.garment.crotch import paint_crotch, paint_gap_wedge
from vision.garment.cutout import Cutout
from vision.garment.fringe import mirror_fabric_into_fringe
from vision.garment.hem_arc import redraw_leg_hems, trim_skirt_hem
from vision.garment.leg_mirroring import replace_widened_leg
from vision.garment.outline import (
    compute_arc_lengths,
    find_row_extents,
)
from vision.garment.parts import Bottom, Tube
from vision.garment.tubes import create_leg_tube, create_skirt_tube
from vision.geometry import compute_distance
from vision.raster import keep_largest_component

# Shares of the hip width.
MIN_LEG_GAP_HEIGHT = 0.045
MIN_CERTAIN_LEG_GAP_HEIGHT = 0.22
MAX_LEG_GAP_OFFSET = 0.15
MIN_RISE = 0.5
MAX_RISE = 0.85
# The classifier gives a jumpsuit, or trousers on a hanger, up to about 0.55 as a dress.
MIN_CERTAIN_DRESS_PROBABILITY = 0.7
SKIRT_HIP_DEPTH_PER_WAIST_WIDTH = 0.6
MAX_HIP_DEPTH_PER_LENGTH = 0.7
MAX_RISE_PER_LENGTH = 0.88
# How far the crease between touching legs may stray from straight, per width, from the crotch down.
INSEAM_TOLERANCES = np.array([0.01, 0.04, 0.04, 0.01])
# A narrower outline is a garment that is folded lengthwise.
MAX_LENGTH_PER_WIDTH = 3.7
MAX_CERTAIN_SHORTS_LEVEL = 1.8
MIN_FULL_LENGTH_LEVEL = 2.95
ANKLE_LEVEL = lengths.HEM_LEVELS[GarmentLength.ANKLE]


def detect_leg_style(cutout: Cutout, min_probability: float = 0) -> LegStyle:
    """Without a clear gap, the classifier must give trousers `min_probability`."""
    if _measure_gap_height(cutout) > MIN_CERTAIN_LEG_GAP_HEIGHT:
        # The gap may still be a slit.
        is_dress = cutout.compute_probability(GarmentType.DRESS) > MIN_CERTAIN_DRESS_PROBABILITY
        has_legs = not (is_dress or cutout.is_classified_as(GarmentType.SKIRT))
    else:
        skirt_probability = max(cutout.compute_probability(GarmentType.SKIRT, GarmentType.DRESS), min_probability)
        has_legs = cutout.compute_probability(GarmentType.TROUSERS, GarmentType.SHORTS) > skirt_probability
    return LegStyle.TROUSERS if has_legs else LegStyle.SKIRT


def _measure_gap_height(cutout: Cutout) -> float:
    """Return the total height, per width, of the background in the middle. Legs that touch break it into pieces."""
    rows = np.s_[cutout.bounds.top + cutout.bounds.shape[0] // 3 : cutout.bounds.bottom]
    extents, mask = cutout.row_extents[rows], cutout.mask[rows]
    widths = np.ptp(extents, axis=1, keepdims=True)
    is_middle = np.abs(np.arange(cutout.width) - extents.mean(axis=1, keepdims=True)) < MAX_LEG_GAP_OFFSET * widths
    return float(np.count_nonzero((is_middle & ~mask).any(axis=1)) / max(np.median(widths), 1))


def _find_leg_gap(cutout: Cutout) -> Points | None:
    """Return the centre line of the background between two legs, from the top down, or None for a skirt."""
    extents = cutout.row_extents
    widths = extents[:, 1:] - extents[:, :1]
    offsets = np.abs(np.arange(cutout.width) - extents.mean(axis=1, keepdims=True))
    is_enclosed = ~cutout.mask & (offsets < widths / 2) & cutout.mask.any(axis=1, keepdims=True)
    top, bottom = cutout.bounds.top, cutout.bounds.bottom
    is_enclosed[: top + (bottom - top) // 5] = False
    gap = keep_largest_component(is_enclosed)
    rows = np.flatnonzero(gap.any(axis=1))
    if len(rows) < MIN_LEG_GAP_HEIGHT * np.median(widths) or rows[-1] < bottom - (bottom - top) / 3:
        return None
    centre_line = np.column_stack([find_row_extents(gap)[rows].mean(axis=1), rows])
    apex_x, apex_y = centre_line[0].astype(int)
    return centre_line if offsets[apex_y, apex_x] < MAX_LEG_GAP_OFFSET * widths[apex_y, 0] else None


def analyze_bottom(cutout: Cutout, leg_style: LegStyle, overrides: GarmentAttributes) -> Bottom:
    """Raises UnusablePhotoError if the garment is folded lengthwise."""
    length, width = cutout.bounds.shape
    if length > MAX_LENGTH_PER_WIDTH * width and _find_leg_gap(cutout) is None:
        detail = f"no leg gap, and shape {cutout.bounds.shape} exceeds MAX_LENGTH_PER_WIDTH={MAX_LENGTH_PER_WIDTH}"
        raise UnusablePhotoError(RejectionReason.GARMENT_NOT_FLAT, detail)
    if leg_style == LegStyle.TROUSERS:
        return _analyze_trousers(cutout, overrides)
    tube = trim_skirt_hem(cutout, create_skirt_tube(mirror_fabric_into_fringe(cutout)))
    waist_width = compute_distance(*tube.side_edges[:, 0])
    depths = compute_arc_lengths(tube.side_edges.mean(axis=0))
    rise = min(SKIRT_HIP_DEPTH_PER_WAIST_WIDTH * waist_width, MAX_HIP_DEPTH_PER_LENGTH * depths[-1])
    hip_width = np.interp(rise, depths, np.linalg.norm(tube.side_edges[1] - tube.side_edges[0], axis=1))
    hem_level = lengths.evaluate_curve(lengths.SKIRT_LEVEL_BY_HIP_WIDTHS, cutout.bounds.shape[0] / hip_width)
    hem_level = lengths.lengthen_full_skirt(hem_level, compute_distance(*tube.side_edges[:, -1]) / waist_width)
    return Bottom(
        (tube,), float(hip_width), rise, lengths.apply_override(lengths.HEM_LEVELS, hem_level, overrides.length)
    )


def _analyze_trousers(cutout: Cutout, overrides: GarmentAttributes) -> Bottom:
    top, height = cutout.bounds.top, cutout.bounds.shape[0]
    extents = cutout.row_extents
    widths = np.maximum.accumulate((extents[:, 1] - extents[:, 0])[top : top + int(MAX_HIP_DEPTH_PER_LENGTH * height)])
    is_below_hips = np.arange(len(widths)) >= MIN_RISE * np.maximum(widths, widths[len(widths) // 5])
    hip_depth = int(is_below_hips.argmax()) if is_below_hips.any() else len(widths) - 1
    hip_width = float(widths[hip_depth])

    gap = _find_leg_gap(cutout)
    visible_rise = height if gap is None else gap[0, 1] - top
    rise = min(float(np.clip(visible_rise, MIN_RISE * hip_width, MAX_RISE * hip_width)), MAX_RISE_PER_LENGTH * height)
    divider = _trace_divider(cutout, gap, top + rise)
    is_left = np.arange(cutout.width) < np.interp(np.arange(len(extents)), divider[:, 1], divider[:, 0])[:, None]
    if gap is not None:
        cutout = paint_gap_wedge(cutout, gap[0], hip_width)
    cutout = paint_crotch(mirror_fabric_into_fringe(cutout), divider, top + rise, hip_width)
    is_bent = has_bent_legs(cutout, is_left, top + rise, hip_width)
    halves = enumerate((is_left, ~is_left))
    tubes = tuple(create_leg_tube(cutout, cutout.mask & half, side, top + rise, is_bent) for side, half in halves)
    length = max(compute_arc_lengths(tube.side_edges.mean(axis=0))[-1] for tube in tubes)
    hem_level = ANKLE_LEVEL if is_bent else _estimate_trouser_level(cutout, tubes, length, hip_width)
    hem_level = lengths.apply_override(lengths.HEM_LEVELS, hem_level, overrides.length)
    # A hem that rests on the shoe keeps the photo's rounded corners.
    if hem_level < MIN_FULL_LENGTH_LEVEL:
        tubes = redraw_leg_hems(cutout, tubes)
    elif not is_bent:
        tubes = replace_widened_leg(tubes)
    return Bottom(tubes, hip_width, rise, hem_level, has_bent_legs=is_bent)


def _estimate_trouser_level(cutout: Cutout, tubes: tuple[Tube, ...], length: float, hip_width: float) -> float:
    level = lengths.evaluate_curve(lengths.TROUSER_LEVEL_BY_HIP_WIDTHS, length / hip_width)
    if not MAX_CERTAIN_SHORTS_LEVEL < level < ANKLE_LEVEL:
        return level
    probability = cutout.compute_probability(GarmentType.TROUSERS)
    classified_level = lengths.evaluate_curve(lengths.MIN_LEVEL_BY_TROUSERS_PROBABILITY, probability)
    hem_width = max(min(compute_distance(*tube.side_edges[:, -1]) for tube in tubes), 1)
    max_level = lengths.evaluate_curve(lengths.MAX_LEVEL_BY_HEM_WIDTHS, length / hem_width)
    return max(level, min(classified_level, max_level))


def _trace_divider(cutout: Cutout, gap: Points | None, crotch_y: float) -> Points:
    """Return the line between the legs: down the fly, along the crease where they touch, and through the gap."""
    centres = cutout.row_extents.mean(axis=1)
    top, bottom = cutout.bounds.top, cutout.bounds.bottom
    waist = np.array([centres[int(top + (crotch_y - top) / 4)], top])
    if gap is None:
        gap = np.array([[centres[int(bottom - (bottom - top) / 8)], bottom]])
    if gap[0, 1] <= crotch_y + 1:
        return np.vstack([waist, gap])
    crotch = np.array([centres[int(crotch_y)], crotch_y])
    tolerances = cutout.width * INSEAM_TOLERANCES
    crease, _ = trace_crease(compute_crease_strength(cutout), crotch, gap[0], tolerances)
    return np.vstack([waist, crease[:-1], gap])
