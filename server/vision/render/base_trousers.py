"""Draws the plain trousers that stand in for an unusable photographed bottom. Lengths are in pixels of the drawing."""

from collections.abc import Sequence
from functools import cache

import numpy as np
from scipy.interpolate import PchipInterpolator
from scipy.ndimage import gaussian_filter

from vision.arrays import FloatArray
from vision.body.parts import OriginalClothes
from vision.body.shape import OUTWARD_SIGNS, SIDES
from vision.garment.analysis import GarmentAnalysis
from vision.garment.attributes import GarmentAttributes
from vision.garment.outline import create_edges
from vision.garment.parts import Bottom, Tube
from vision.labels import Category
from vision.layer import Box, Layer
from vision.raster import smoothstep

HIP_WIDTH = 200
RISE = 140
LENGTH = 540
ANKLE_LEVEL = 3
# Rows, and the distances of the outer and the inner edge of a leg from the fly.
OUTLINE_ROWS = (0, 90, RISE, 320, LENGTH)
OUTLINE_OFFSETS = ((84, 0), (HIP_WIDTH / 2, 0), (102, 0), (92, 18), (86, 26))
BOX = Box(-110, -4, 110, LENGTH + 4)
WAISTBAND_HEIGHT = 20
HEM_HEIGHT = 12
FLY_WIDTH = 16
FLY_LENGTH = 105
SEAM_WIDTH = 0.9
CREASE_WIDTH = 1.1
CREASE_SHADE_WIDTH = 14
CROTCH_SHADE_RADII = (16, 45)
# In log luminance.
SEAM_DEPTH = 0.2
CREASE_HEIGHT = 0.1
CROTCH_SHADE_DEPTH = 0.22
# Each is a Gaussian's sigma along rows and columns, and a standard deviation: weave, wrinkles and drape.
NOISE_BANDS = (((0.6, 0.6), 0.022), ((4, 9), 0.012), ((45, 7), 0.035))
# Black and white fabric show no shading beyond these sRGB values.
COLOUR_RANGE = (0.11, 0.88)


def add_base_trousers(garments: Sequence[GarmentAnalysis], clothes: OriginalClothes) -> Sequence[GarmentAnalysis]:
    """Return `garments`, with trousers if they replace the upper part of `clothes` and the rest is unusable."""
    categories = {garment.category for garment in garments} - {Category.SHOES}
    if clothes.substitute_colour is None or not categories or categories & {Category.BOTTOM, Category.DRESS}:
        return garments
    colour = clothes.substitute_colour + np.clip(clothes.substitute_colour.max(), *COLOUR_RANGE)
    colour = np.maximum(colour - clothes.substitute_colour.max(), 0)
    tubes = tuple(_draw_leg(colour, side) for side in SIDES)
    trousers = Bottom(tubes, HIP_WIDTH, RISE, ANKLE_LEVEL)
    return [*garments, GarmentAnalysis(Category.BOTTOM, GarmentAttributes(), bottom=trousers)]


def _draw_leg(colour: FloatArray, side: int) -> Tube:
    rows = np.linspace(0, LENGTH, 48)
    edges = create_edges(np.sort(OUTWARD_SIGNS[side] * _compute_outline(rows), axis=1), rows)
    gains, alpha = _draw_fabric(side)
    return Tube(Layer.from_colour(np.minimum(colour * gains[..., None], 1), alpha, BOX), edges)


def _compute_outline(rows: FloatArray) -> FloatArray:
    return np.asarray(PchipInterpolator(OUTLINE_ROWS, OUTLINE_OFFSETS)(rows))


@cache
def _draw_fabric(side: int) -> tuple[FloatArray, FloatArray]:
    """Return the brightness and the opacity of one leg on BOX."""
    columns, rows = np.moveaxis(BOX.create_grid(), -1, 0)
    offsets = OUTWARD_SIGNS[side] * columns
    outer, inner = np.moveaxis(_compute_outline(rows[:, :1]), -1, 0)
    alpha = np.clip(np.min([outer - offsets + 1, offsets - inner + 2, rows + 1, LENGTH - rows + 1], axis=0), 0, 1)

    seam_distances = [rows - WAISTBAND_HEIGHT, rows - (LENGTH - HEM_HEIGHT), offsets - inner]
    if side:
        seam_distances.append(np.hypot(offsets, np.maximum(rows - FLY_LENGTH + FLY_WIDTH, 0)) - FLY_WIDTH)
    shading = -SEAM_DEPTH * np.exp(-np.square(np.abs(seam_distances).min(axis=0) / SEAM_WIDTH))
    from_crease = OUTWARD_SIGNS[side] * (offsets - (outer + inner) / 2)
    crease = np.exp(-np.square(from_crease / CREASE_WIDTH))
    crease -= np.tanh(from_crease) * np.exp(-np.abs(from_crease) / CREASE_SHADE_WIDTH) / 2
    shading += CREASE_HEIGHT * crease * smoothstep(RISE / 2, RISE, rows)
    crotch_distances = np.hypot((offsets - inner) / CROTCH_SHADE_RADII[0], (rows - RISE) / CROTCH_SHADE_RADII[1])
    shading -= CROTCH_SHADE_DEPTH * np.exp(-np.square(crotch_distances))
    rng = np.random.default_rng(side)
    for sigmas, deviation in NOISE_BANDS:
        noise = gaussian_filter(rng.standard_normal(BOX.shape), sigmas)
        shading += deviation * noise / noise.std()
    return np.exp(shading), alpha
