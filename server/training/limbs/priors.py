"""Anatomical shading from which training starts, and which remains where no photo shows skin."""

from typing import NamedTuple

import numpy as np

from training.limbs.textures import TEXTURE_SHAPES
from vision.arrays import FloatArray
from vision.avatar.skin_surfaces import LIMB_TEXTURE_RANGE, TORSO_TEXTURE_COLUMNS, TORSO_TEXTURE_ROWS
from vision.body.limb_model import Surface
from vision.raster import smoothstep

# Depths and heights are in log luminance; widths are in texture coordinates.
LIMB_EDGE_DEPTH = 0.42
CHIN_SHADOW_DEPTH = 0.3
NECK_EDGE_DEPTH = 0.2
COLLARBONE_HEIGHT = 0.09
COLLARBONE_WIDTH = 0.02
HOLLOW_DEPTH = 0.15
HOLLOW_WIDTH = 0.035
ARMPIT_DEPTH = 0.25
CHEST_HIGHLIGHT = 0.07
# Less light reaches the end of a limb than its top.
LIMB_FALLOFF = 0.06


class Feature(NamedTuple):
    """A Gaussian highlight or hollow on a limb. `across` runs from 0 at the inner edge to 1 at the outer edge."""

    position: float
    across: float
    length: float
    width: float
    height: float


LIMB_FEATURES = {
    Surface.ARM: {
        "deltoid": Feature(0.03, 0.6, 0.08, 0.3, 0.06),
        "deltoid insertion": Feature(0.19, 0.75, 0.05, 0.25, -0.05),
        "biceps": Feature(0.3, 0.42, 0.09, 0.2, 0.04),
        "elbow pit": Feature(0.47, 0.45, 0.04, 0.16, -0.05),
        "forearm muscle": Feature(0.6, 0.62, 0.09, 0.14, 0.04),
    },
    Surface.LEG: {
        "front of the thigh": Feature(0.26, 0.55, 0.14, 0.14, 0.06),
        "inner thigh": Feature(0.18, 0.05, 0.18, 0.18, -0.1),
        "above the kneecap": Feature(0.425, 0.62, 0.025, 0.22, -0.05),
        "kneecap": Feature(0.47, 0.5, 0.022, 0.15, 0.05),
        "inside the kneecap": Feature(0.49, 0.24, 0.035, 0.09, -0.09),
        "outside the kneecap": Feature(0.485, 0.76, 0.04, 0.08, -0.08),
        "below the kneecap": Feature(0.52, 0.48, 0.018, 0.24, -0.1),
        "inside the knee": Feature(0.57, 0.15, 0.045, 0.2, -0.09),
        "shin": Feature(0.73, 0.54, 0.15, 0.1, 0.08),
        "inner calf": Feature(0.78, 0.27, 0.09, 0.1, -0.06),
    },
}


def draw_prior(surface: Surface) -> FloatArray:
    height, width = TEXTURE_SHAPES[surface]
    columns, rows = np.meshgrid((np.arange(width) + 0.5) / width, (np.arange(height) + 0.5) / height)
    if surface is Surface.TORSO:
        return _draw_torso(np.abs(columns - 0.5), rows)
    positions = np.interp(rows, [0, 1], LIMB_TEXTURE_RANGE)
    shading = LIMB_EDGE_DEPTH * (0.25 - (2 * columns - 1) ** 2) - LIMB_FALLOFF * (positions - 0.3)
    for feature in LIMB_FEATURES[surface].values():
        along = _draw_bump(positions - feature.position, feature.length)
        shading += feature.height * along * _draw_bump(columns - feature.across, feature.width)
    return shading


def _draw_torso(from_middle: FloatArray, rows: FloatArray) -> FloatArray:
    _, chin_row, notch_row, armpit_row, _ = TORSO_TEXTURE_ROWS
    neck_column, shoulder_column = TORSO_TEXTURE_COLUMNS
    on_neck = smoothstep(notch_row + 0.03, chin_row, rows)
    neck = -on_neck * (CHIN_SHADOW_DEPTH + NECK_EDGE_DEPTH * smoothstep(0, neck_column, from_middle))

    below_collarbone = rows - (notch_row + 0.025)
    along_collarbone = smoothstep(0.02, 0.07, from_middle) * smoothstep(shoulder_column, 0.22, from_middle)
    ridge = COLLARBONE_HEIGHT * _draw_bump(below_collarbone, COLLARBONE_WIDTH)
    hollows = _draw_bump(below_collarbone + 0.04, HOLLOW_WIDTH) + 0.3 * _draw_bump(
        below_collarbone - 0.05, HOLLOW_WIDTH
    )
    armpit = _draw_bump(from_middle - (shoulder_column - 0.03), 0.06) * smoothstep(armpit_row - 0.22, armpit_row, rows)
    return CHEST_HIGHLIGHT + neck + along_collarbone * (ridge - HOLLOW_DEPTH * hollows) - ARMPIT_DEPTH * armpit


def _draw_bump(distances: FloatArray, width: float) -> FloatArray:
    return np.exp(-np.square(distances / width))
