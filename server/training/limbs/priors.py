"""Anatomical shading from which training starts, and which remains where no photo shows skin."""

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
COLLARBONE_HEIGHT = 0.07
COLLARBONE_WIDTH = 0.02
HOLLOW_DEPTH = 0.12
HOLLOW_WIDTH = 0.035
ARMPIT_DEPTH = 0.25
CHEST_HIGHLIGHT = 0.07
KNEECAP_HEIGHT = 0.03
KNEE_HOLLOW_DEPTH = 0.08
# Less light reaches the ankle than the hip.
LEG_FALLOFF = 0.07


def draw_prior(surface: Surface) -> FloatArray:
    height, width = TEXTURE_SHAPES[surface]
    from_middle, rows = np.meshgrid(np.abs((np.arange(width) + 0.5) / width - 0.5), (np.arange(height) + 0.5) / height)
    if surface is Surface.TORSO:
        return _draw_torso(from_middle, rows)
    cylinder = LIMB_EDGE_DEPTH * (0.25 - (2 * from_middle) ** 2)
    if surface is Surface.ARM:
        return cylinder
    return cylinder + _draw_leg(from_middle, np.interp(rows, [0, 1], LIMB_TEXTURE_RANGE))


def _draw_leg(from_middle: FloatArray, positions: FloatArray) -> FloatArray:
    kneecap = _draw_bump(from_middle, 0.2) * _draw_bump(positions - 0.465, 0.03)
    hollow = _draw_bump(positions - 0.525 + 0.35 * from_middle**2, 0.028) * smoothstep(0.5, 0.25, from_middle)
    return KNEECAP_HEIGHT * kneecap - KNEE_HOLLOW_DEPTH * hollow - LEG_FALLOFF * positions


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
