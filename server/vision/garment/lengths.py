"""Garment and sleeve lengths, estimated from proportions.

A level is a height on the body: 0 at the shoulders, 1 at the hips, 2 at the knees and 3 at the ankles.
A cuff position is 0 at the shoulder, 0.5 at the elbow and 1 at the wrist.
"""

from collections.abc import Mapping
from typing import TypeVar

import numpy as np

from vision.arrays import FloatArray
from vision.garment.attributes import GarmentAttributes, GarmentLength, SleeveLength
from vision.labels import Category

Label = TypeVar("Label")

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

# Each curve maps a proportion of the photo to a length on the body. A garment that lies flat is about a third
# wider than the same garment on a mannequin, so the curves are nearly level across the most common length.
TOP_LEVEL_BY_CHEST_WIDTHS = {0.8: 0.68, 1.05: 0.92, 1.3: 0.98, 1.7: 1.0, 2.1: 1.05, 2.7: 1.5}
OUTERWEAR_LEVEL_BY_CHEST_WIDTHS = {0.8: 0.76, 1.15: 0.98, 1.45: 1.07, 1.8: 1.18, 2.2: 1.75, 3.0: 2.1, 3.8: 2.5}
DRESS_LEVEL_BY_CHEST_WIDTHS = {1.4: 1.55, 2.0: 1.78, 2.6: 1.88, 3.2: 2.05, 3.9: 2.5, 4.8: 2.9}
MIN_DRESS_LEVEL_BY_SHOULDER_WIDTHS = {1.9: 1.55, 2.3: 1.95, 2.6: 2.35, 3.0: 2.6, 3.4: 2.85}
HEM_CURVES = {
    Category.TOP: TOP_LEVEL_BY_CHEST_WIDTHS,
    Category.OUTERWEAR: OUTERWEAR_LEVEL_BY_CHEST_WIDTHS,
    Category.DRESS: DRESS_LEVEL_BY_CHEST_WIDTHS,
}
SKIRT_LEVEL_BY_HIP_WIDTHS = {0.8: 1.5, 1.35: 1.72, 1.6: 2.2, 2.0: 2.5, 2.65: 2.62, 2.95: 2.92}
TROUSER_LEVEL_BY_HIP_WIDTHS = {0.45: 1.36, 0.65: 1.52, 0.9: 1.62, 1.1: 1.7, 1.35: 2.0, 1.55: 2.55, 1.7: 3.0}
LEVEL_BY_LONG_SLEEVE_LENGTHS = {0.62: 0.66, 0.8: 0.94, 1.1: 1.12, 1.25: 1.3, 1.5: 1.8, 1.75: 2.15, 2.3: 2.9}
CUFF_POSITION_BY_OUTER_EDGE = {0.12: 0.16, 0.26: 0.2, 0.38: 0.26, 0.72: 0.3, 0.92: 0.75, 1.05: 1.0}
CUFF_POSITION_BY_BODY_LENGTHS = {0.6: 0.3, 0.7: 0.72, 0.78: 1.0}
MAX_TOP_CUFF_POSITION_BY_BODY_LENGTHS = {0.54: 0.32, 0.6: 0.72, 0.68: 1.0}
MAX_TOP_CUFF_POSITION_BY_INNER_SHARE = {0.42: 0.32, 0.5: 1.0}
CUFF_POSITION_BY_INNER_EDGE = {0.05: 0.25, 0.4: 0.31, 0.52: 0.72, 0.6: 1.0}


def estimate_bodice_lengths(
    category: Category,
    chest_width: float,
    shoulder_width: float | None,
    body_length: float,
    sleeve_lengths: FloatArray | None,
    overrides: GarmentAttributes,
) -> tuple[float, float]:
    """Return the hem level and the cuff position.

    `shoulder_width` includes the sleeves, and `sleeve_lengths` are of the outer and the inner edge.
    """
    hem_level = evaluate_curve(HEM_CURVES[category], body_length / chest_width)
    cuff_position = CUFF_POSITIONS[SleeveLength.SLEEVELESS]
    if sleeve_lengths is not None:
        outer_length, inner_length = sleeve_lengths
        estimate = _estimate_cuff_position(outer_length, inner_length, chest_width, body_length)
        if category == Category.TOP:
            # On a hanger the chest is narrow, which makes short sleeves seem long.
            estimate = min(
                estimate,
                evaluate_curve(MAX_TOP_CUFF_POSITION_BY_BODY_LENGTHS, outer_length / body_length),
                evaluate_curve(MAX_TOP_CUFF_POSITION_BY_INNER_SHARE, inner_length / outer_length),
            )
        elif category == Category.OUTERWEAR and estimate > MAX_SHORT_CUFF_POSITION:
            estimate = CUFF_POSITIONS[SleeveLength.LONG]
        cuff_position = apply_override(CUFF_POSITIONS, estimate, overrides.sleeve_length)
        if cuff_position == CUFF_POSITIONS[SleeveLength.LONG]:
            # Long sleeves hide part of the chest, which makes the garment seem longer; they are the better ruler.
            hem_level = min(hem_level, evaluate_curve(LEVEL_BY_LONG_SLEEVE_LENGTHS, body_length / outer_length))
    if category == Category.DRESS and shoulder_width is not None:
        # Unlike the chest and the sleeves, this width does not depend on where the sleeves were cut.
        hem_level = max(hem_level, evaluate_curve(MIN_DRESS_LEVEL_BY_SHOULDER_WIDTHS, body_length / shoulder_width))
    hem_level = apply_override(HEM_LEVELS, hem_level, overrides.length)
    return max(hem_level, min(HEM_CURVES[category].values())), cuff_position


def _estimate_cuff_position(outer_length: float, inner_length: float, chest_width: float, body_length: float) -> float:
    position = min(
        evaluate_curve(CUFF_POSITION_BY_OUTER_EDGE, outer_length / chest_width),
        evaluate_curve(CUFF_POSITION_BY_INNER_EDGE, inner_length / chest_width),
    )
    if position <= MAX_SHORT_CUFF_POSITION:
        return position
    # Per chest width, the long sleeves of a boxy garment look like three-quarter sleeves.
    position = max(position, evaluate_curve(CUFF_POSITION_BY_BODY_LENGTHS, outer_length / body_length))
    is_long = find_nearest_label(CUFF_POSITIONS, position) == SleeveLength.LONG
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
