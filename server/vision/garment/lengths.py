"""Garment and sleeve lengths, estimated from proportions.

A level is a height on the body: 0 at the shoulders, 1 at the hips, 2 at the knees and 3 at the ankles.
A cuff position is 0 at the shoulder, 0.5 at the elbow and 1 at the wrist.
"""

from collections.abc import Mapping
from typing import TypeVar

import numpy as np

from vision.garment.attributes import GarmentLength, SleeveLength

Label = TypeVar("Label")

HEM_LEVELS = {
    GarmentLength.CROP: 0.68,
    GarmentLength.HIP: 0.98,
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

# Each curve maps a proportion of the photo to a length on the body. A garment that lies flat is about a third
# wider than the same garment on a mannequin, so the curves are nearly level across the most common length.
TOP_LEVEL_BY_CHEST_WIDTHS = {0.8: 0.68, 1.05: 0.86, 1.3: 0.93, 1.7: 0.95, 2.1: 0.98, 2.7: 1.5}
OUTERWEAR_LEVEL_BY_CHEST_WIDTHS = {0.8: 0.76, 1.15: 0.95, 1.45: 1.04, 1.8: 1.18, 2.2: 1.75, 3.0: 2.1, 3.8: 2.5}
DRESS_LEVEL_BY_CHEST_WIDTHS = {1.4: 1.55, 2.0: 1.78, 2.6: 1.88, 3.2: 2.05, 3.9: 2.5, 4.8: 2.9}
SKIRT_LEVEL_BY_HIP_WIDTHS = {0.8: 1.5, 1.35: 1.72, 1.6: 2.2, 2.0: 2.5, 2.65: 2.62, 2.95: 2.92}
TROUSER_LEVEL_BY_HIP_WIDTHS = {0.45: 1.36, 0.65: 1.52, 0.9: 1.62, 1.1: 1.7, 1.35: 2.0, 1.6: 2.55, 1.85: 3.0}
LEVEL_BY_LONG_SLEEVE_LENGTHS = {0.62: 0.66, 0.8: 0.9, 1.1: 1.08, 1.25: 1.3, 1.5: 1.8, 1.75: 2.15, 2.3: 2.9}
CUFF_POSITION_BY_OUTER_EDGE = {0.2: 0.17, 0.45: 0.25, 0.72: 0.3, 0.92: 0.75, 1.05: 1.0}
CUFF_POSITION_BY_BODY_LENGTHS = {0.6: 0.3, 0.7: 0.72, 0.78: 1.0}
CUFF_POSITION_BY_INNER_EDGE = {0.05: 0.24, 0.4: 0.31, 0.52: 0.72, 0.6: 1.0}


def evaluate_curve(curve: Mapping[float, float], value: float) -> float:
    return float(np.interp(value, list(curve), list(curve.values())))


def find_nearest_label(values: Mapping[Label, float], value: float) -> Label:
    return min(values, key=lambda label: abs(values[label] - value))


def apply_override(values: Mapping[Label, float], estimate: float, override: Label | None) -> float:
    """Return `estimate` if it agrees with `override`, otherwise the typical value of `override`."""
    if override is None or find_nearest_label(values, estimate) == override:
        return estimate
    return values[override]
