"""Decides whether the photographed bottom can be worn under a new top. Lengths are in torso lengths."""

import numpy as np

from vision.arrays import FloatArray
from vision.avatar.cloth_outline import find_row_range
from vision.avatar.drawing import draw_stroke
from vision.avatar.regions import Region
from vision.avatar.subject import Subject
from vision.body.shape import BodyShape
from vision.geometry import compute_angle
from vision.layer import CANVAS
from vision.render.coverage import BASE_GARMENT_COLOUR

# Positions along the legs.
THIGH_POSITIONS = (0.2, 0.45)
SHIN_POSITIONS = (0.75, 0.92)
LEG_POSITIONS = (0.2, 0.92)
COAT_POSITION = 0.35
MIN_TAIL_WIDTH = 0.05
LEG_CORE_RADIUS = 0.06
MIN_CLOTHED_SHIN_SHARE = 0.5
MAX_HIDDEN_THIGH_SHARE = 0.55
# Behind a larger bag, both edges of a trouser leg would have to be guessed.
MAX_BAG_SHARE = 0.2
MAX_BONE_TILT_RADIANS = np.radians(38)
MIN_SAMPLE_COUNT = 300
# Trousers that come into view further below the crotch would be completed as one tube.
MAX_HIDDEN_INSEAM = 0.09


def select_substitute_colour(subject: Subject) -> FloatArray | None:
    """Return the sRGB colour of plain trousers to stand in for the bottom, or None if the bottom is usable."""
    shape = subject.measurement.shape
    trousers = (subject.label_map == Region.LOWER) & ~subject.measurement.foreign_items
    thighs, shins = (_draw_legs(shape, positions).any(axis=0) for positions in (THIGH_POSITIONS, SHIN_POSITIONS))
    has_clothed_shins = (trousers | (subject.label_map == Region.BAG))[shins].mean() > MIN_CLOTHED_SHIN_SHARE
    is_hidden = _measure_hidden_share(subject, Region.UPPER, THIGH_POSITIONS) > MAX_HIDDEN_THIGH_SHARE
    if has_clothed_shins:
        is_hidden |= _measure_hidden_share(subject, Region.BAG, LEG_POSITIONS) > MAX_BAG_SHARE
        is_hidden |= _has_coat_behind_legs(subject) or _has_hidden_crotch(trousers, shape)
    if not (is_hidden or _has_raised_leg(shape)):
        return None
    samples = trousers & (thighs | shins)
    return np.median(subject.photo[samples], axis=0) / 255 if samples.sum() > MIN_SAMPLE_COUNT else BASE_GARMENT_COLOUR


def _draw_legs(shape: BodyShape, positions: tuple[float, float]) -> np.ndarray:
    """Return a mask of the middle of each leg, (2, height, width)."""
    lines = (leg.compute_centres(np.linspace(*positions, 5)) for leg in shape.legs)
    return np.array([draw_stroke(line, LEG_CORE_RADIUS * shape.torso_length, CANVAS.shape) for line in lines])


def _measure_hidden_share(subject: Subject, region: Region, positions: tuple[float, float]) -> float:
    """Return the share of `region` between `positions`, on the leg that has more of it."""
    legs = _draw_legs(subject.measurement.shape, positions)
    return max(float((subject.label_map[leg] == region).mean()) for leg in legs)


def _has_coat_behind_legs(subject: Subject) -> bool:
    """The lining of a coat that hangs on both sides of the legs fills the gap between them."""
    shape = subject.measurement.shape
    column, row = np.mean([leg.compute_centres(COAT_POSITION) for leg in shape.legs], axis=0).astype(int)
    sides = np.split(subject.label_map[row] == Region.UPPER, [column])
    return bool(min(side.sum() for side in sides) > MIN_TAIL_WIDTH * shape.torso_length)


def _has_hidden_crotch(trousers: np.ndarray, shape: BodyShape) -> bool:
    """A long skirt has no crotch, and covers the gap between the shins."""
    first_row, _ = find_row_range(trousers, shape.crotch[1])
    columns, rows = np.mean([leg.compute_centres(np.linspace(*SHIN_POSITIONS, 5)) for leg in shape.legs], axis=0).T
    covers_gap = trousers[np.minimum(rows.astype(int), CANVAS.bottom - 1), columns.astype(int)].all()
    is_top_hidden = first_row > shape.crotch[1] + MAX_HIDDEN_INSEAM * shape.torso_length
    return bool(is_top_hidden and not covers_gap)


def _has_raised_leg(shape: BodyShape) -> bool:
    bones = np.vstack([np.diff(leg.joints, axis=0) for leg in shape.legs])
    return any(abs(compute_angle(bone)) > MAX_BONE_TILT_RADIANS for bone in bones)
