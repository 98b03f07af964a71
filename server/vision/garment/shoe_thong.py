"""Draws the straps of a flip-flop, which a photo seldom tells from its footbed."""

import numpy as np

from vision.arrays import FloatArray, Mask
from vision.raster import smoothstep

# The straps run from the toe post to both edges. Positions and sides are those of shoe_top_photo.
THONG_POST_SIDE = -0.18
THONG_POST_POSITION = 0.77
THONG_END_POSITION = 0.48
THONG_HALF_WIDTH = 0.045
THONG_THROAT_POSITION = 0.35
THONG_COLOUR_PERCENTILE = 70
THONG_EDGE_DARKENING = 0.2


def draw_thong(colour: FloatArray, positions: FloatArray, sides: FloatArray) -> tuple[FloatArray, Mask]:
    """Return the colours and the mask of a flip-flop's straps. They take the colour least like its footbed's."""
    samples = colour[(np.abs(sides) < 1) & (positions > THONG_END_POSITION) & (positions < THONG_POST_POSITION)]
    differences = np.linalg.norm(samples - np.median(samples, axis=0), axis=1)
    strap_colour = np.median(samples[differences >= np.percentile(differences, THONG_COLOUR_PERCENTILE)], axis=0)
    centres = np.interp(sides, [-1, THONG_POST_SIDE, 1], [THONG_END_POSITION, THONG_POST_POSITION, THONG_END_POSITION])
    distances = np.abs(positions - centres) / THONG_HALF_WIDTH
    straps = smoothstep(1.2, 0.9, distances)
    strap_colours = strap_colour * (1 - THONG_EDGE_DARKENING * np.minimum(distances, 1) ** 2)[..., None]
    return colour + straps[..., None] * (strap_colours - colour), straps
