"""Decides whether the photographed bottom can be worn under a new top. Lengths are in torso lengths."""

import numpy as np

from vision.arrays import FloatArray
from vision.avatar.cloth_outline import select_rows
from vision.avatar.drawing import draw_stroke
from vision.avatar.regions import Region
from vision.avatar.subject import Subject
from vision.body.shape import BodyShape
from vision.geometry import compute_angle
from vision.layer import CANVAS
from vision.render.coverage import BASE_GARMENT_COLOUR

# Positions along the legs.
THIGH_POSITIONS = (0.2, 0.45)
SHIN_POSITIONS = (0.78, 0.88)
TUNIC_HEM_POSITIONS = (0.25, 0.85)
LEG_CORE_RADIUS = 0.06
MIN_CLOTHED_SHIN_SHARE = 0.7
MAX_HIDDEN_THIGH_SHARE = 0.55
# At the hem of a tunic, the clothes narrow to this share of their width within HEM_STEP_HEIGHT.
MAX_HEM_STEP_SHARE = 0.86
HEM_STEP_HEIGHT = 0.12
# Per width of the bare shins. Anything narrower may be tights under a skirt, and anything wider is a skirt.
TROUSER_WIDTH_RANGE = (1.2, 2.1)
MAX_BONE_TILT_RADIANS = np.radians(38)
MIN_SAMPLE_COUNT = 300


def select_substitute_colour(subject: Subject) -> FloatArray | None:
    """Return the sRGB colour of plain trousers to stand in for the bottom, or None if the bottom is usable."""
    shape = subject.measurement.shape
    cloth = (subject.label_map == Region.LOWER) & ~subject.measurement.foreign_items
    shins = _draw_legs(shape, SHIN_POSITIONS)
    is_under_tunic = cloth[shins].mean() > MIN_CLOTHED_SHIN_SHARE and _has_tunic_hem(subject, cloth)
    is_hidden = (subject.label_map[_draw_legs(shape, THIGH_POSITIONS)] == Region.UPPER).mean() > MAX_HIDDEN_THIGH_SHARE
    if not (is_under_tunic or is_hidden or _has_raised_leg(shape)):
        return None
    samples = cloth & (shins if is_under_tunic else _draw_legs(shape, (0, SHIN_POSITIONS[1])))
    return np.median(subject.photo[samples], axis=0) / 255 if samples.sum() > MIN_SAMPLE_COUNT else BASE_GARMENT_COLOUR


def _draw_legs(shape: BodyShape, positions: tuple[float, float]) -> np.ndarray:
    lines = (leg.compute_centres(np.linspace(*positions, 5)) for leg in shape.legs)
    left, right = (draw_stroke(line, LEG_CORE_RADIUS * shape.torso_length, CANVAS.shape) for line in lines)
    return left | right


def _has_tunic_hem(subject: Subject, cloth: np.ndarray) -> bool:
    """Return whether `cloth` covers both legs in one piece, and narrows abruptly to two trouser legs."""
    shape, widths = subject.measurement.shape, cloth.sum(axis=1)
    shin_y = np.mean([leg.compute_centres(SHIN_POSITIONS)[:, 1] for leg in shape.legs])
    bare_width = sum(2 * leg.compute_radii(SHIN_POSITIONS).mean() for leg in shape.legs)
    min_width = 0 if subject.is_one_piece else TROUSER_WIDTH_RANGE[0]
    is_crossed = shape.legs[1].joints[2, 0] < shape.legs[0].joints[2, 0] + bare_width / 2
    if is_crossed or not min_width < widths.take(round(shin_y), mode="clip") / bare_width < TROUSER_WIDTH_RANGE[1]:
        return False
    left_leg, right_leg = (leg.compute_centres(np.linspace(*TUNIC_HEM_POSITIONS, 20)) for leg in shape.legs)
    between_legs = draw_stroke((left_leg + right_leg) / 2, 1, CANVAS.shape)
    is_gap = (between_legs & ~cloth).any(axis=1, keepdims=True)
    is_closed = between_legs.any(axis=1, keepdims=True) & select_rows(bottom=is_gap.argmax() or CANVAS.bottom)
    rows = np.flatnonzero(is_closed)
    lower_widths = widths.take(rows + round(HEM_STEP_HEIGHT * shape.torso_length), mode="clip")
    return bool((lower_widths < MAX_HEM_STEP_SHARE * widths[rows]).any())


def _has_raised_leg(shape: BodyShape) -> bool:
    bones = np.vstack([np.diff(leg.joints, axis=0) for leg in shape.legs])
    return any(abs(compute_angle(bone)) > MAX_BONE_TILT_RADIANS for bone in bones)
