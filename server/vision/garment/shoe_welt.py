"""Finds the welt, where the upper meets the sole, in a photo of a shoe from the front.

Positions and sides are those of shoe_top_photo.
"""

from itertools import product

import cv2
import numpy as np

from vision.arrays import FloatArray
from vision.raster import smoothstep

# The grid on which the shoe's colours are sampled.
WELT_POSITIONS = np.linspace(0.5, 1, 101)[:, None]
WELT_SIDES = np.linspace(-0.8, 0.8, 33)
VAMP_END_POSITION = 0.78
# Over this range of CIELAB distance from the vamp's colour, a sample changes from upper to sole.
SOLE_DISTANCE_RANGE = (14, 28)
# Shading and highlights change the lightness of the upper.
LAB_WEIGHTS = np.array([0.6, 1, 1])
# Candidate coefficients of the welt's position, as a parabola over the side.
CURVATURES = np.linspace(-0.06, 0, 4)
SLOPES = np.linspace(-0.06, 0.06, 9)
CENTRE_POSITIONS = np.linspace(1, 0.82, 37)
# A sole that scores less than this many full rows of the grid has the vamp's colour, and gets the default welt.
MIN_SOLE_ROW_COUNT = 2
DEFAULT_WELT = 0.88 - 0.03 * WELT_SIDES**2


def find_welt(colours: FloatArray) -> FloatArray:
    """Return the welt's position at each of WELT_SIDES.

    `colours` is RGB, sampled at WELT_POSITIONS and WELT_SIDES.
    """
    lab = cv2.cvtColor(colours.astype(np.float32), cv2.COLOR_RGB2Lab)
    vamp_colour = np.median(lab[WELT_POSITIONS[:, 0] < VAMP_END_POSITION], axis=(0, 1))
    distances = np.linalg.norm(LAB_WEIGHTS * (lab - vamp_colour), axis=-1)
    sole_scores = 2 * smoothstep(*SOLE_DISTANCE_RANGE, distances) - 1
    welts = np.array(list(product(CURVATURES, SLOPES, CENTRE_POSITIONS))) @ np.vander(WELT_SIDES, 3).T
    scores = (sole_scores * (welts[:, None] < WELT_POSITIONS)).sum(axis=1).mean(axis=1)
    return welts[scores.argmax()] if scores.max() >= MIN_SOLE_ROW_COUNT else DEFAULT_WELT
