"""Rests a full-length trouser leg on the shoe: the hem arches over the instep, and the fabric above it buckles.

Lengths are in torso lengths. An offset runs across the leg, from -1 at its inner edge to 1 at its outer edge.
"""

from dataclasses import dataclass, replace

import numpy as np

from vision.arrays import Points
from vision.body.shape import OUTWARD_SIGNS
from vision.garment.lengths import evaluate_curve
from vision.layer import Layer
from vision.raster import sample_image, smoothstep
from vision.warp.mesh import shade_pixels

BREAK_HEIGHT = 0.34
INSTEP_LIFT = 0.038
INSTEP_OFFSET = 0.25
INSTEP_HALF_WIDTH = 0.075
# Per unit of a fold's strength: the log luminance on its upper side, and how far it pushes the outline out.
FOLD_CONTRAST = 0.3
FOLD_BULGE = 0.009


@dataclass(frozen=True)
class _Fold:
    height: float  # above the hem
    tilt: float  # height gained per offset
    thickness: float
    offset: float  # at which it is strongest
    strength: float


# The legs differ, so that the pair does not look mirrored.
FOLDS_BY_SIDE = (
    (_Fold(0.115, 0.035, 0.017, -0.4, 1.0), _Fold(0.2, -0.045, 0.024, 0.45, 0.7)),
    (_Fold(0.105, -0.025, 0.015, 0.5, 0.8), _Fold(0.18, 0.05, 0.022, -0.3, 0.9)),
)
FOLD_SAG = 0.02
FOLD_SPREAD = 0.8
# A wide leg falls round the shoe without buckling.
BUCKLING_BY_RADIUS = {0.1: 1.0, 0.15: 0.15}


def break_over_shoe(layer: Layer, hem_corners: Points, side: int, torso_length: float) -> None:
    """Deform and shade the end of the trouser leg `layer` in place. `hem_corners` is (2, 2)."""
    (centre_x, hem_y), radius = hem_corners.mean(axis=0).tolist(), float(np.ptp(hem_corners[:, 0])) / 2
    box = replace(layer.box, top=round(hem_y - BREAK_HEIGHT * torso_length)).intersect(layer.box)
    columns = np.arange(box.left, box.right, dtype=np.float32)
    rows = np.arange(box.top, box.bottom, dtype=np.float32)[:, None]
    offsets, heights = OUTWARD_SIGNS[side] * (columns - centre_x) / radius, (hem_y - rows) / torso_length

    buckling = evaluate_curve(BUCKLING_BY_RADIUS, radius / torso_length)
    relief, slopes = np.zeros((2, *box.shape), np.float32)
    for fold in FOLDS_BY_SIDE[side]:
        distances = (heights - fold.height - fold.tilt * offsets - FOLD_SAG * offsets**2) / fold.thickness
        ridge = buckling * fold.strength * np.exp(-(distances**2) / 2 - ((offsets - fold.offset) / FOLD_SPREAD) ** 2)
        relief += ridge
        slopes += ridge * distances
    instep = np.exp(-(((offsets - INSTEP_OFFSET) * radius / (INSTEP_HALF_WIDTH * torso_length)) ** 2))
    source_rows = rows + INSTEP_LIFT * torso_length * instep * smoothstep(BREAK_HEIGHT / 2, 0, heights)
    source_columns = columns - FOLD_BULGE * torso_length * relief * (columns - centre_x) / radius
    pixels = sample_image(layer.pixels, np.dstack([source_columns, source_rows]) - layer.box.origin)
    layer.pixels[box.get_slices(layer.box)] = shade_pixels(pixels, np.exp(FOLD_CONTRAST * slopes))
