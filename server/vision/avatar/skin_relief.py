"""The bones, muscles and pigment that the limb model's mean blurs, drawn in the texture space of each surface.

A stroke's points are (across, along, value). On a limb, `across` runs from -1 at the inner edge to 1 at the outer edge,
and `along` is the position. On the torso they are the distance from the middle in texture u, and texture v.
Widths and heights are in units of 0.1 torso lengths, which is about the radius of a knee.
"""

from functools import cache
from typing import NamedTuple

import numpy as np

from vision.arrays import FloatArray, Points
from vision.avatar.skin_surfaces import LIMB_TEXTURE_RANGE
from vision.body.limb_model import Surface
from vision.geometry import project_on_polyline
from vision.layer import Box
from vision.raster import blur_image

RELIEF_UNIT = 0.1  # in torso lengths
TEXTURE_SHAPES = {Surface.TORSO: (192, 192), Surface.ARM: (320, 48), Surface.LEG: (448, 56)}
# Units per step of `across` and of `along`.
UNIT_SCALES = {Surface.TORSO: (8.0, 8.0), Surface.ARM: (0.8, 11.0), Surface.LEG: (1.0, 16.0)}
SMOOTHING_TEXELS = 1.0


class Stroke(NamedTuple):
    width: float  # sigma of its Gaussian cross-section
    points: list[tuple[float, float, float]]


HEIGHT_STROKES = {
    Surface.LEG: {
        "front of the thigh": Stroke(0.4, [(0.15, 0.1, 0.05), (0.12, 0.28, 0.1), (0.05, 0.39, 0.02)]),
        "inner quadriceps": Stroke(0.3, [(-0.35, 0.33, 0.0), (-0.5, 0.415, 0.15)]),
        "outer quadriceps": Stroke(0.28, [(0.62, 0.25, 0.03), (0.6, 0.385, 0.08)]),
        "sartorius groove": Stroke(0.18, [(0.0, 0.1, 0.0), (-0.55, 0.26, -0.05), (-0.85, 0.37, -0.02)]),
        "above the kneecap": Stroke(0.15, [(-0.25, 0.452, -0.01), (0.15, 0.438, -0.04), (0.55, 0.45, -0.05)]),
        "kneecap": Stroke(0.27, [(-0.12, 0.482, 0.1), (0.24, 0.48, 0.09)]),
        "under the kneecap": Stroke(0.09, [(-0.52, 0.475, -0.02), (-0.3, 0.511, -0.055), (0.1, 0.52, -0.02)]),
        "outside the kneecap": Stroke(0.12, [(0.6, 0.455, -0.02), (0.58, 0.495, -0.06), (0.35, 0.52, -0.02)]),
        "fat pad": Stroke(0.17, [(-0.2, 0.53, 0.06), (0.3, 0.531, 0.06)]),
        "under the fat pad": Stroke(0.1, [(-0.62, 0.51, -0.01), (-0.32, 0.549, -0.045), (0.05, 0.558, -0.01)]),
        "inner condyle": Stroke(0.24, [(-0.8, 0.48, 0.06), (-0.75, 0.525, 0.08)]),
        "shin bone": Stroke(0.17, [(0.12, 0.565, 0.06), (0.08, 0.64, 0.04), (-0.05, 0.8, 0.06), (-0.1, 0.95, 0.02)]),
        "shin muscle": Stroke(0.22, [(0.5, 0.58, 0.0), (0.45, 0.66, 0.07), (0.3, 0.82, 0.0)]),
        "inside the shin": Stroke(0.14, [(-0.65, 0.57, -0.03), (-0.4, 0.66, -0.05), (-0.55, 0.83, -0.03)]),
        "inner calf": Stroke(0.24, [(-0.8, 0.62, 0.02), (-0.75, 0.69, 0.08), (-0.7, 0.8, 0.0)]),
        "outer groove": Stroke(0.13, [(0.78, 0.66, 0.0), (0.6, 0.82, -0.04), (0.5, 0.96, -0.02)]),
        "inner ankle bone": Stroke(0.22, [(-0.85, 0.985, 0.09), (-0.85, 0.995, 0.09)]),
        "ankle tendon": Stroke(0.14, [(-0.05, 0.93, 0.0), (-0.15, 1.0, 0.04), (-0.2, 1.08, 0.02)]),
    },
    Surface.ARM: {
        "deltoid": Stroke(0.45, [(0.25, 0.02, 0.14), (0.4, 0.13, 0.1)]),
        "under the deltoid": Stroke(0.17, [(-0.8, 0.12, -0.04), (-0.05, 0.18, -0.03), (0.7, 0.25, -0.06)]),
        "biceps": Stroke(0.33, [(-0.15, 0.22, 0.03), (-0.18, 0.33, 0.12), (-0.2, 0.41, 0.05)]),
        "outer groove": Stroke(0.14, [(0.7, 0.24, -0.01), (0.55, 0.37, -0.04), (0.1, 0.47, -0.03)]),
        "elbow pit": Stroke(0.15, [(-0.5, 0.46, -0.02), (-0.25, 0.495, -0.06), (-0.2, 0.56, -0.01)]),
        "elbow crease": Stroke(0.04, [(-0.75, 0.483, 0.0), (-0.3, 0.497, -0.012), (0.25, 0.487, 0.0)]),
        "outer forearm": Stroke(0.27, [(0.6, 0.47, 0.04), (0.35, 0.59, 0.11), (0.0, 0.78, 0.02)]),
        "forearm groove": Stroke(0.12, [(-0.25, 0.58, 0.0), (-0.35, 0.72, -0.03), (-0.3, 0.9, -0.01)]),
        "radius": Stroke(0.13, [(0.1, 0.76, 0.0), (0.05, 0.88, 0.03), (0.1, 0.97, 0.01)]),
    },
    Surface.TORSO: {
        "neck muscle": Stroke(0.2, [(0.15, 0.17, 0.04), (0.09, 0.31, 0.07), (0.04, 0.41, 0.05)]),
        "larynx": Stroke(0.24, [(0.0, 0.25, 0.06), (0.0, 0.29, 0.04)]),
        "sternal notch": Stroke(0.18, [(0.0, 0.36, -0.03), (0.0, 0.42, -0.08)]),
        "above the collarbone": Stroke(0.2, [(0.13, 0.405, -0.02), (0.2, 0.385, -0.07), (0.31, 0.36, -0.01)]),
        "collarbone": Stroke(0.15, [(0.055, 0.475, 0.06), (0.16, 0.45, 0.035), (0.29, 0.41, 0.035), (0.39, 0.39, 0.0)]),
        "below the collarbone": Stroke(0.2, [(0.2, 0.5, -0.01), (0.31, 0.51, -0.07), (0.36, 0.68, -0.03)]),
        "chest": Stroke(0.75, [(0.16, 0.72, 0.16), (0.2, 0.86, 0.24)]),
        "front of the armpit": Stroke(0.09, [(0.37, 0.66, 0.0), (0.385, 0.8, -0.07)]),
    },
}
# Skin over a joint is darker and redder, and skin that clothes usually cover is paler. In log luminance.
PIGMENT_STROKES = {
    Surface.LEG: {
        "thigh": Stroke(1.2, [(-0.2, 0.1, -0.02), (-0.1, 0.3, -0.01)]),
        "knee": Stroke(0.45, [(0.05, 0.47, 0.13), (0.05, 0.53, 0.08)]),
        "ankle": Stroke(1.0, [(0.0, 1.0, 0.04), (0.0, 1.15, 0.04)]),
    },
    Surface.ARM: {
        "inside": Stroke(0.5, [(-0.5, 0.25, -0.03), (-0.5, 0.7, -0.03)]),
        "outside": Stroke(0.4, [(0.9, 0.3, 0.02), (0.9, 0.52, 0.07), (0.7, 0.9, 0.04)]),
    },
    Surface.TORSO: {
        "breastbone": Stroke(0.8, [(0.0, 0.35, 0.02), (0.0, 0.58, 0.035)]),
        "chest": Stroke(1.1, [(0.0, 0.64, -0.08), (0.28, 0.64, -0.08)]),
    },
}


@cache
def draw_relief(surface: Surface) -> FloatArray:
    """Return the height and the pigment in texture space, (height, width, 2)."""
    height, width = TEXTURE_SHAPES[surface]
    columns, rows = np.moveaxis((Box(0, 0, width, height).create_grid() + 0.5) / (width, height), -1, 0)
    if surface is Surface.TORSO:
        points = np.dstack([np.abs(columns - 0.5), rows])
    else:
        points = np.dstack([2 * columns - 1, np.interp(rows, [0, 1], LIMB_TEXTURE_RANGE)])
    channels = [
        np.sum([_draw_stroke(points, stroke, UNIT_SCALES[surface]) for stroke in strokes[surface].values()], axis=0)
        for strokes in (HEIGHT_STROKES, PIGMENT_STROKES)
    ]
    return blur_image(np.dstack(channels), SMOOTHING_TEXELS)


def _draw_stroke(points: Points, stroke: Stroke, scales: tuple[float, float]) -> FloatArray:
    vertices = np.array(stroke.points)
    indices, distances = project_on_polyline(points * scales, vertices[:, :2] * scales)
    return np.interp(indices, np.arange(len(vertices)), vertices[:, 2]) * np.exp(-((distances / stroke.width) ** 2) / 2)
