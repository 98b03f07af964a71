"""Estimates the sides of the bare torso, from the armpits to the crotch."""

import numpy as np
from scipy.ndimage import binary_opening, gaussian_filter1d, median_filter

from vision.arrays import FloatArray
from vision.avatar.figure import Figure
from vision.avatar.landmarks import Joint
from vision.avatar.profiles import find_central_runs, fit_smooth_curve
from vision.avatar.regions import Region
from vision.body.shape import OUTWARD_SIGNS
from vision.geometry import compute_distance
from vision.raster import sample_image

# Levels and lengths are in torso lengths.
ARMPIT_LEVEL = 0.22
WAIST_LEVEL = 0.64
HIP_TOP_LEVEL = 0.85
HIP_LEVEL = 1.02
CROTCH_LEVEL = 1.23
THIGH_LEVEL = 1.42
SEARCH_RADIUS = 0.8
CLOTH_THICKNESS = 0.008
MAX_ASYMMETRY = 0.07
MAX_AXIS_SHIFT = 0.06
MAX_THIGH_GAP = 0.24
MIN_SHOULDER_SPAN = 0.58
MIN_HIP_SPAN = 0.35
# Per width of the clothes at the hips.
MAX_FITTED_WAIST = 0.82
# Shares of the way from the crotch to the knees, and the width at the second relative to that at the first.
SKIRT_WIDTH_POSITIONS = (0.2, 0.7)
MIN_SKIRT_WIDTH = 0.95
# Relative to the width at the first position.
MIN_FITTED_HIP_WIDTH = 1.1
# Half widths at these levels, as multiples of half the distance between the shoulder landmarks.
PROFILE_LEVELS = (ARMPIT_LEVEL, WAIST_LEVEL, HIP_LEVEL, CROTCH_LEVEL)
MIN_PROFILE = (0.72, 0.62, 0.88, 0.88)
AVERAGE_PROFILE = (0.84, 0.78, 0.96, 0.98)
MAX_PROFILE = (1.02, 1.25, 1.45, 1.48)
# Where a sleeve merges with the side of the top, the top's extent is trusted only up to this.
MAX_SLEEVED_PROFILE = (0.9, 0.92, 1.15, 1.17)
SIZE_LEVELS = (0.4, CROTCH_LEVEL)
TIGHT_ROW_PERCENTILE = 25
# At PROFILE_LEVELS. The waist and the hips gain more width than the chest.
SIZE_EXPONENTS = (0.6, 1.3, 1.3, 1.3)
# As multiples of half the distance between the hip landmarks.
MAX_SKIRTED_PROFILE = (1.75, 1.8, 2.05, 2.1)
# How fast a body can widen downwards at each of FLARE_LEVELS; a skirt or coat flares faster.
FLARE_LEVELS = (0.45, WAIST_LEVEL, HIP_TOP_LEVEL, HIP_LEVEL, CROTCH_LEVEL)
MAX_FLARE = (0.2, 0.5, 0.42, 0.2, 0.08)
AVERAGE_FLARE = (0.15, 0.32, 0.26, 0.08, 0.0)
# How fast it can narrow; the tail of a jacket ends more abruptly.
MAX_TAPER = (0.3, 0.3, 0.4, 0.25, 0.25)
THIGH_TAPER = 0.06
HEM_HEIGHT_PIXELS = 12
MIN_HEM_STEP_PIXELS = 10
HIDDEN_EDGE_WEIGHT = 0.02
STIFFNESS = 3000.0
FOLD_HEIGHT_PIXELS = 15
ROW_SIGMA_PIXELS = 6


def estimate_torso_edges(
    figure: Figure, label_map: np.ndarray, occluders: np.ndarray, ease: float, arm_girth: float
) -> tuple[np.ndarray, FloatArray]:
    """Return the torso's rows and their left and right x.

    `occluders` marks arms, sleeves and coat tails. `ease` is how loosely the top fits, in pixels.
    `arm_girth` is 1 for arms of average thickness.
    """
    landmarks, torso_length = figure.landmarks, figure.landmarks.torso_length
    rows = np.flatnonzero((figure.levels >= ARMPIT_LEVEL) & (figure.levels <= THIGH_LEVEL))
    levels = figure.levels[rows, 0]
    spine = np.array([landmarks.get_centre(joint) for joint in (Joint.SHOULDER, Joint.HIP, Joint.KNEE)])
    axis = gaussian_filter1d(np.interp(rows, spine[:, 1], spine[:, 0]), ROW_SIGMA_PIXELS, mode="nearest")
    extents, is_seen = _measure_extents(label_map, occluders, np.column_stack([axis, rows]), torso_length)
    outside_points = np.dstack([axis[:, None] + (extents + 3) * OUTWARD_SIGNS, np.column_stack([rows, rows])])
    is_behind_sleeve = ~is_seen & (sample_image(label_map, np.round(outside_points)) == Region.UPPER)
    shift, extents = _balance_extents(extents, is_seen, torso_length)

    half_span = max(compute_distance(*landmarks.get_pair(Joint.SHOULDER)), MIN_SHOULDER_SPAN * torso_length) / 2
    narrowest, average, widest, widest_sleeved = (
        half_span * np.interp(levels, PROFILE_LEVELS, profile)
        for profile in (MIN_PROFILE, AVERAGE_PROFILE, MAX_PROFILE, MAX_SLEEVED_PROFILE)
    )
    is_skirted = _is_skirted(figure, label_map)
    hides_size = is_skirted and not _has_fitted_waist(extents, levels)
    size_factors = np.ones(len(rows)) if hides_size else _estimate_size_factors(extents, widest_sleeved, levels)
    average, widest = size_factors * average, size_factors * widest
    girth_factors = np.maximum(arm_girth**2, size_factors)
    extents = np.where(is_behind_sleeve, np.minimum(extents, (girth_factors * widest_sleeved)[:, None]), extents)
    if is_skirted:
        # A coat or a full skirt hides the hips, so the skeleton and the arms limit their width.
        hip_span = max(compute_distance(*landmarks.get_pair(Joint.HIP)), MIN_HIP_SPAN * torso_length)
        widest = hip_span / 2 * girth_factors * np.interp(levels, PROFILE_LEVELS, MAX_SKIRTED_PROFILE)
    is_under_top = ((label_map[rows] == Region.UPPER) & ~occluders[rows]).any(axis=1) | is_skirted
    # A skirt that is drawn in at the waist shows the body there, however wide the sleeves are.
    if is_skirted and _has_fitted_waist(extents, levels):
        ease = 0
    looseness = ease * gaussian_filter1d(is_under_top.astype(float), ROW_SIGMA_PIXELS)
    max_flare = np.interp(levels, FLARE_LEVELS, AVERAGE_FLARE if is_skirted else MAX_FLARE)
    sides = []
    for extent, is_side_seen in zip(extents.T, is_seen.T, strict=True):
        bare = np.where(is_side_seen, extent - CLOTH_THICKNESS * torso_length, np.maximum(average, extent))
        # Loose clothes account for width above the average; fitted ones show the body as it is.
        bare = np.clip(bare - np.clip(bare - average, 0, looseness), narrowest, widest)
        bare = median_filter(bare, FOLD_HEIGHT_PIXELS, mode="nearest")
        sides.append(_smooth_half_widths(_limit_taper(bare, is_side_seen, levels), is_side_seen, max_flare))
    edges = (axis + shift)[:, None] + np.column_stack(sides) * OUTWARD_SIGNS
    return rows[levels <= CROTCH_LEVEL], edges[levels <= CROTCH_LEVEL]


def _estimate_size_factors(extents: FloatArray, widest_sleeved: FloatArray, levels: FloatArray) -> FloatArray:
    """Return how many times wider than the profiles each row is, at least 1.

    Loose clothes are wide on some rows only. Clothes that are wide even where they are tightest cover a broad body.
    """
    is_measured = (levels > SIZE_LEVELS[0]) & (levels < SIZE_LEVELS[1])
    size = np.percentile((extents.mean(axis=1) / widest_sleeved)[is_measured], TIGHT_ROW_PERCENTILE)
    return np.maximum(size, 1) ** np.interp(levels, PROFILE_LEVELS, SIZE_EXPONENTS)


def _has_fitted_waist(extents: FloatArray, levels: FloatArray) -> bool:
    waist_width, hip_width = np.interp([WAIST_LEVEL, HIP_LEVEL], levels, extents.sum(axis=1))
    return bool(waist_width < MAX_FITTED_WAIST * hip_width)


def _is_skirted(figure: Figure, label_map: np.ndarray) -> bool:
    """Return whether the clothes close the gap between the knees and hang free of the thighs."""
    knees = np.round(figure.landmarks.get_centre(Joint.KNEE))
    widths = ((label_map == Region.UPPER) | (label_map == Region.LOWER)).sum(axis=1)
    levels = np.interp(SKIRT_WIDTH_POSITIONS, [0, 1], [CROTCH_LEVEL, float(figure.convert_to_level(knees[1]))])
    upper_width, lower_width = np.interp(levels, figure.levels[:, 0], widths)
    is_gap_closed = sample_image(label_map, knees[None, None]).item() != Region.BACKGROUND
    lower_widths = (label_map == Region.LOWER).sum(axis=1)
    hip_width = np.interp(np.linspace(HIP_TOP_LEVEL, HIP_LEVEL, 5), figure.levels[:, 0], lower_widths).max()
    # A fitted skirt narrows below the hips, even if it flares further down.
    is_fitted = hip_width > MIN_FITTED_HIP_WIDTH * upper_width
    return is_gap_closed and not is_fitted and lower_width > MIN_SKIRT_WIDTH * upper_width


def _balance_extents(extents: FloatArray, is_seen: np.ndarray, torso_length: float) -> tuple[float, FloatArray]:
    """Return the shift that centres the axis of a slightly turned person, and the extents from there."""
    imbalance = np.diff(extents[is_seen.all(axis=1)]) / 2 / torso_length
    shift = float(np.clip(np.median(np.append(imbalance, 0)), -MAX_AXIS_SHIFT, MAX_AXIS_SHIFT) * torso_length)
    centred = np.add(extents, (shift, -shift))
    # A bag or the flap of a jacket widens one side only.
    limits = np.where(is_seen[:, ::-1], centred[:, ::-1] + MAX_ASYMMETRY * torso_length, np.inf)
    return shift, np.minimum(centred, limits)


def _measure_extents(
    label_map: np.ndarray, occluders: np.ndarray, axis_points: FloatArray, torso_length: float
) -> tuple[FloatArray, np.ndarray]:
    """Return how far the clothed torso extends to each side, and whether that edge is in view."""
    reach = round(SEARCH_RADIUS * torso_length)
    offsets = np.arange(-reach, reach + 1)
    grid = np.round(axis_points)[:, None] + offsets[:, None] * (1, 0)
    is_person = sample_image(label_map, grid) != Region.BACKGROUND
    # The gap between the legs is bridged, so that the outer edges are measured.
    is_person |= np.abs(offsets) < np.linspace(0, MAX_THIGH_GAP * torso_length, len(grid))[:, None]
    is_torso = is_person & (sample_image(occluders.astype(np.uint8), grid) == 0)
    outline = np.nan_to_num(find_central_runs(is_person, reach / 4))
    is_torso &= (offsets > outline[:, :1]) & (offsets < outline[:, 1:])
    is_torso = binary_opening(is_torso, np.ones((1, 7)))
    extents = np.column_stack([(is_torso * offsets * sign).max(axis=1) + 0.5 for sign in (-1, 1)])
    return extents, np.abs(outline) - extents < 3


def _limit_taper(half_widths: FloatArray, is_seen: np.ndarray, levels: FloatArray) -> FloatArray:
    """A step in the outline below the hips is the hem of a jacket, under which the line of the thigh continues."""
    above, below = slice(-HEM_HEIGHT_PIXELS), slice(HEM_HEIGHT_PIXELS, None)
    is_hem = (half_widths[above] - half_widths[below] > MIN_HEM_STEP_PIXELS) & is_seen[above] & is_seen[below]
    hem_level = levels[below][is_hem & (levels[above] > HIP_LEVEL)].max(initial=0)
    is_under_jacket = (levels > HIP_TOP_LEVEL) & (levels < hem_level)
    max_taper = np.where(is_under_jacket, THIGH_TAPER, np.interp(levels, FLARE_LEVELS, MAX_TAPER))
    return _limit_growth(half_widths[::-1], max_taper[::-1])[::-1]


def _limit_growth(values: FloatArray, max_steps: FloatArray) -> FloatArray:
    allowance = np.cumsum(max_steps)
    return np.minimum.accumulate(values - allowance) + allowance


def _smooth_half_widths(half_widths: FloatArray, is_seen: np.ndarray, max_flare: FloatArray) -> FloatArray:
    """Bridge the rows that an arm hides, and limit the flare."""
    smoothed = fit_smooth_curve(half_widths, np.where(is_seen, 1, HIDDEN_EDGE_WEIGHT), STIFFNESS)
    return gaussian_filter1d(_limit_growth(smoothed, max_flare), ROW_SIGMA_PIXELS, mode="nearest")
