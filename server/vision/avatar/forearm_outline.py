"""Restores the outline of a bare forearm that lay against the old bottom. Distances are in pixels."""

import numpy as np

from vision.avatar.arm_checks import is_arm_hanging
from vision.avatar.extraction import extract_part
from vision.avatar.regions import Region
from vision.avatar.subject import Subject
from vision.layer import CANVAS, Box, Layer, composite_layers
from vision.raster import dilate_mask, smoothstep

# Positions along the arm over which the fitted outline fades in and out.
START_FADE = (0.42, 0.5)
END_FADE = (1.02, 0.96)
# Of the fitted forearm. Less skin means a sleeve, or a fit that cannot be trusted.
MIN_SKIN_SHARE = 0.75
# Beyond the fitted radius.
BUMP_FADE = (1.0, 2.5)
MAX_BUMP_HEIGHT = 14
BOTTOM_REACH = 10


def restore_forearm_outline(arms: Layer, subject: Subject, side: int) -> Layer:
    """Fill the notches that the bottom leaves in the forearm, and remove the bumps that parsing adds to it."""
    shape, skin = subject.measurement.shape, subject.label_map == Region.SKIN
    if not is_arm_hanging(shape, side):
        return arms
    arm, lower = shape.arms[side], subject.label_map == Region.LOWER
    box = Box.from_points(arm.joints, arm.radii.max() + MAX_BUMP_HEIGHT).intersect(CANVAS)
    positions, offsets = arm.locate_points(box.create_grid())
    weights, heights = np.zeros(CANVAS.shape, np.float32), np.full(CANVAS.shape, np.inf, np.float32)
    weights[box.get_slices(CANVAS)] = smoothstep(*START_FADE, positions) * smoothstep(*END_FADE, positions)
    heights[box.get_slices(CANVAS)] = np.abs(offsets) - arm.compute_radii(positions)
    forearm = (weights > 0) & (heights < 0)
    if not forearm.any() or skin[forearm].mean() < MIN_SKIN_SHARE:
        return arms
    weights *= dilate_mask(lower, BOTTOM_REACH) & (subject.label_map != Region.UPPER) & (heights < MAX_BUMP_HEIGHT)
    filling = extract_part(subject.person, forearm & skin, forearm)
    filling = filling.apply_mask(weights[filling.box.get_slices(CANVAS)])
    opacity = 1 - weights * smoothstep(*BUMP_FADE, heights)
    return composite_layers([filling, arms.apply_mask(opacity[arms.box.get_slices(CANVAS)])])
