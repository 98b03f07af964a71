from dataclasses import replace

import numpy as np

from vision.body.shape import OUTWARD_SIGNS, Foot
from vision.tests.sample_analyses import load_avatar
from vision.warp.bottom import _compute_trouser_hem_y

FULL_LENGTH_LEVEL = 3
TOE_DEPTH = 90


def compute_hem_y(heel_depth):
    """Return the hem's row above turned-out shoes whose heels are `heel_depth` pixels below the ankles."""
    shape = load_avatar("figure_1").body.shape
    outline = np.array([(-20, 0), (20, 0), (90, TOE_DEPTH), (20, heel_depth), (-20, heel_depth)])
    outlines = [leg.joints[2] + outline * (sign, 1) for leg, sign in zip(shape.legs, OUTWARD_SIGNS, strict=True)]
    feet = tuple(Foot(toe=each[2], outline=each) for each in outlines)
    return _compute_trouser_hem_y(replace(shape, feet=feet), 0, FULL_LENGTH_LEVEL)


def test_hem_ends_higher_if_a_high_camera_shows_the_heels_above_the_toes():
    assert compute_hem_y(heel_depth=50) < compute_hem_y(heel_depth=TOE_DEPTH) - 10
