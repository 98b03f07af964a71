"""Garment and sleeve lengths, estimated from proportions.

A level is a height on the body: 0 at the shoulders, 1 at the hips, 2 at the knees, 3 at the ankles and
FLOOR_LEVEL at the toes.
A cuff position is 0 at the shoulder, 0.5 at the elbow and 1 at the wrist.
"""

from collections.abc import Mapping
from dataclasses import dataclass
from typing import TypeVar

import numpy as np

from vision.arrays import FloatArray, Points
from vision.garment.attributes import GarmentAttributes, GarmentLength, SleeveLength
from vision.geometry import EPSILON
from vision.labels import Category

Label = TypeVar("Label")

FLOOR_LEVEL = 3.4
HEM_LEVELS = {
    GarmentLength.CROP: 0.68,
    GarmentLength.HIP: 1.0,
    GarmentLength.THIGH: 1.55,
    GarmentLength.KNEE: 2.0,
    GarmentLength.MIDI: 2.5,
    GarmentLength.ANKLE: 3.0,
}
CUFF_POSITIONS = {
    SleeveLength.SLEEVELESS: 0.0,
    SleeveLength.SHORT: 0.27,
    SleeveLength.THREE_QUARTER: 0.72,
    SleeveLength.LONG: 1.0,
}
MAX_SHORT_CUFF_POSITION = 0.32
# A wide garment with long sleeves is cropped only if it is also short beside them.
BOXY_HEM_LEVEL = 0.93

# Each curve maps a proportion of the photo to a length on the body. A garment that lies flat is about a third
# wider than the same garment on a mannequin, so the curves are nearly level across the most common length.
TOP_LEVEL_BY_CHEST_WIDTHS = {0.95: 0.68, 1.08: 0.76, 1.18: 0.94, 1.3: 0.98, 1.7: 1.0, 2.1: 1.05, 2.7: 1.5, 3.8: 2.0}
OUTERWEAR_LEVEL_BY_CHEST_WIDTHS = {0.8: 0.76, 1.15: 0.98, 1.45: 1.07, 1.8: 1.18, 2.2: 1.75, 3.0: 2.1, 3.8: 2.5}
# A flat coat and a jacket on a mannequin have the same proportions, so beside long sleeves the chest is only a limit.
MAX_OUTERWEAR_LEVEL_BY_CHEST_WIDTHS = {0.85: 0.77, 1.1: 0.97, 1.45: 1.12, 1.55: 1.55, 2.0: 1.9, 3.8: 2.9}
# Sleeves that are rolled up or cut off by the photo make a jacket seem as long as a coat, but its armpits do not.
MAX_OUTERWEAR_LEVEL_BY_ARMPIT_DEPTHS = {2.55: 1.3, 2.8: 1.6, 3.1: 1.9, 3.7: 3.2}
DRESS_LEVEL_BY_CHEST_WIDTHS = {1.4: 1.55, 2.2: 1.76, 3.0: 1.93, 3.35: 2.05, 3.6: 2.3, 3.85: 2.5, 4.3: 2.8, 4.7: 3.2}
MIN_DRESS_LEVEL_BY_SHOULDER_WIDTHS = {1.9: 1.55, 2.3: 1.95, 2.6: 2.35, 3.0: 2.6, 3.4: 2.85, 3.8: 3.2}
# Short sleeves that hang down hide the sides of the chest, which makes a T-shirt seem as long as a tunic.
MAX_TOP_LEVEL_BY_SHOULDER_WIDTHS = {1.4: 1.1, 1.8: 1.6, 2.3: 2.0}
HEM_CURVES = {
    Category.TOP: TOP_LEVEL_BY_CHEST_WIDTHS,
    Category.OUTERWEAR: OUTERWEAR_LEVEL_BY_CHEST_WIDTHS,
    Category.DRESS: DRESS_LEVEL_BY_CHEST_WIDTHS,
}
SKIRT_LEVEL_BY_HIP_WIDTHS = {0.8: 1.5, 1.35: 1.73, 1.6: 2.2, 2.0: 2.5, 2.35: 2.58, 2.8: 2.8, 3.2: 3.1}
TROUSER_LEVEL_BY_HIP_WIDTHS = {0.45: 1.36, 0.65: 1.52, 0.9: 1.7, 1.1: 1.8, 1.35: 2.0, 1.55: 2.55, 1.7: 3.0}
LEVEL_BY_LONG_SLEEVE_LENGTHS = {0.62: 0.66, 0.8: 0.94, 1.1: 1.14, 1.22: 1.25, 1.33: 1.6, 1.5: 1.8, 1.75: 2.15, 2.3: 3.2}
# Legs that are spread out, or foreshortened in the photo, measure too short. The classifier is not misled by that.
MIN_LEVEL_BY_TROUSERS_PROBABILITY = {0.55: 1.0, 0.7: 2.3, 0.8: 2.5, 0.87: 3.0}
# It also takes culottes for trousers, but no full-length leg is this short per width of its hem.
MAX_LEVEL_BY_HEM_WIDTHS = {2.7: 2.3, 3.4: 3.0}
# Per chest width. The chest is narrower on a mannequin than on a table, but the armpits are equally deep.
TYPICAL_ARMPIT_DEPTH = 0.65
ARMPIT_DEPTH_RANGE = (0.53, 0.8)
ARMPIT_DEPTH_WEIGHT = 0.4
# A dress without a waist is loose or lies flat, so its wearer's chest is narrower than its own. Per chest width.
CHEST_SHARE_BY_WAIST_WIDTH = {0.85: 1.0, 0.93: 0.93}
# The waist of a fitted dress with a flared skirt is the wearer's, which gives a scale. Widths are per chest width.
MAX_FITTED_WAIST_WIDTH = 0.82
MIN_FLARED_HEM_WIDTH = 2.2
MAX_DRESS_LEVEL_BY_WAIST_DEPTHS = {2.6: 1.9, 3.1: 2.1, 3.7: 3.2}
# A skirt that is both long and very full is nearly always a gown's, and ends on the shoes.
LEVEL_GAIN_BY_FLARE = {2.4: 0.0, 3.0: 0.55}
GAIN_SHARE_BY_LEVEL = {2.35: 0.0, 2.55: 1.0}
MAX_HEM_LEVEL = 3.2
# An inner edge this short, per chest width, belongs to a short sleeve even on a cropped top.
MAX_CUFF_POSITION_BY_INNER_EDGE = {0.28: 0.3, 0.42: 1.0}
# The cut between sleeve and body can misplace the start of the inner edge, so the outer edge counts more.
EDGE_WEIGHTS = np.array([0.75, 0.25])


@dataclass(frozen=True)
class SleeveScale:
    """Maps a sleeve's reach from the middle of the neck, per weighted geometric mean of body length and chest width.

    The chest is narrower on a hanger or a mannequin than on a table, and the body's length varies with the style.
    """

    length_weight: float
    max_length_per_chest_width: float
    cuff_position_by_reach: Mapping[float, float]


TOP_SLEEVE_SCALE = SleeveScale(0.7, 2.1, {0.5: 0.17, 0.6: 0.25, 0.78: 0.3, 0.88: 0.45, 1.0: 0.65, 1.17: 0.78})
DRESS_SLEEVE_SCALE = SleeveScale(0.4, 3.4, {0.53: 0.13, 0.6: 0.22, 0.72: 0.28, 0.87: 0.42, 1.02: 0.6, 1.28: 0.78})


def estimate_bodice_lengths(
    category: Category,
    chest_width: float,
    shoulder_width: float | None,
    body_length: float,
    sleeve_lengths: FloatArray | None,
    overrides: GarmentAttributes,
    side_edges: Points | None = None,
) -> tuple[float, float]:
    """Return the hem level and the cuff position.

    `shoulder_width` includes the sleeves, and `sleeve_lengths` are of the outer and the inner edge.
    `side_edges` run from the armpits to the hem, with y = 0 at the neck.
    """
    if category == Category.DRESS and side_edges is not None:
        hem_level = _estimate_dress_level(chest_width, side_edges)
    else:
        hem_level = evaluate_curve(HEM_CURVES[category], body_length / chest_width)
    cuff_position = CUFF_POSITIONS[SleeveLength.SLEEVELESS]
    if sleeve_lengths is not None:
        estimate = _estimate_cuff_position(category, sleeve_lengths, chest_width, body_length)
        cuff_position = apply_override(CUFF_POSITIONS, estimate, overrides.sleeve_length)
        if cuff_position == CUFF_POSITIONS[SleeveLength.LONG]:
            # Long sleeves hide part of the chest, which makes the garment seem longer; they are the better reference.
            sleeve_level = evaluate_curve(LEVEL_BY_LONG_SLEEVE_LENGTHS, body_length / sleeve_lengths[0])
            if category == Category.DRESS:
                hem_level = (hem_level + sleeve_level) / 2
            elif category == Category.OUTERWEAR:
                hem_level = min(_estimate_max_outerwear_level(chest_width, body_length, side_edges), sleeve_level)
            else:
                hem_level = min(max(hem_level, BOXY_HEM_LEVEL), sleeve_level)
        elif category == Category.TOP and shoulder_width is not None and cuff_position <= MAX_SHORT_CUFF_POSITION:
            hem_level = min(hem_level, evaluate_curve(MAX_TOP_LEVEL_BY_SHOULDER_WIDTHS, body_length / shoulder_width))
    if category == Category.DRESS and shoulder_width is not None:
        # Unlike the chest and the sleeves, this width does not depend on where the sleeves were cut.
        hem_level = max(hem_level, evaluate_curve(MIN_DRESS_LEVEL_BY_SHOULDER_WIDTHS, body_length / shoulder_width))
    hem_level = apply_override(HEM_LEVELS, hem_level, overrides.length)
    return max(hem_level, min(HEM_CURVES[category].values())), cuff_position


def _estimate_dress_level(chest_width: float, side_edges: Points) -> float:
    armpit_depth, length = side_edges[0, [0, -1], 1] / chest_width
    unit = (np.clip(armpit_depth, *ARMPIT_DEPTH_RANGE) / TYPICAL_ARMPIT_DEPTH) ** ARMPIT_DEPTH_WEIGHT
    widths = np.ptp(side_edges[..., 0], axis=0) / chest_width
    waist_index = widths[: len(widths) // 2].argmin()
    unit *= evaluate_curve(CHEST_SHARE_BY_WAIST_WIDTH, widths[waist_index])
    level = evaluate_curve(DRESS_LEVEL_BY_CHEST_WIDTHS, length / unit)
    if widths[waist_index] < MAX_FITTED_WAIST_WIDTH and widths[-1] > MIN_FLARED_HEM_WIDTH:
        waist_depths = side_edges[0, -1, 1] / side_edges[0, waist_index, 1]
        level = min(level, evaluate_curve(MAX_DRESS_LEVEL_BY_WAIST_DEPTHS, waist_depths))
    return lengthen_full_skirt(level, widths[-1])


def _estimate_max_outerwear_level(chest_width: float, body_length: float, side_edges: Points | None) -> float:
    level = evaluate_curve(MAX_OUTERWEAR_LEVEL_BY_CHEST_WIDTHS, body_length / chest_width)
    if side_edges is None:
        return level
    armpit_depth = max(side_edges[0, 0, 1], EPSILON)
    return min(level, evaluate_curve(MAX_OUTERWEAR_LEVEL_BY_ARMPIT_DEPTHS, body_length / armpit_depth))


def lengthen_full_skirt(level: float, flare: float) -> float:
    """`flare` is the hem's width per width of the chest or the waistband."""
    gain = evaluate_curve(LEVEL_GAIN_BY_FLARE, flare) * evaluate_curve(GAIN_SHARE_BY_LEVEL, level)
    return min(level + gain, MAX_HEM_LEVEL)


def _estimate_cuff_position(
    category: Category, sleeve_lengths: FloatArray, chest_width: float, body_length: float
) -> float:
    """A sleeve that reaches beyond the end of its curve is long."""
    scale = DRESS_SLEEVE_SCALE if category == Category.DRESS else TOP_SLEEVE_SCALE
    unit = chest_width * min(body_length / chest_width, scale.max_length_per_chest_width) ** scale.length_weight
    reach = (chest_width / 2 + EDGE_WEIGHTS @ sleeve_lengths) / unit
    position = min(
        evaluate_curve(scale.cuff_position_by_reach, reach),
        evaluate_curve(MAX_CUFF_POSITION_BY_INNER_EDGE, sleeve_lengths[1] / chest_width),
    )
    is_coat_sleeve = category == Category.OUTERWEAR and position > MAX_SHORT_CUFF_POSITION
    is_long = position >= max(scale.cuff_position_by_reach.values()) or is_coat_sleeve
    return CUFF_POSITIONS[SleeveLength.LONG] if is_long else position


def evaluate_curve(curve: Mapping[float, float], value: float) -> float:
    return float(np.interp(value, list(curve), list(curve.values())))


def find_nearest_label(values: Mapping[Label, float], value: float) -> Label:
    return min(values, key=lambda label: abs(values[label] - value))


def apply_override(values: Mapping[Label, float], estimate: float, override: Label | None) -> float:
    """Return `estimate` if it agrees with `override`, otherwise the typical value of `override`."""
    if override is None or find_nearest_label(values, estimate) == override:
        return estimate
    return values[override]
