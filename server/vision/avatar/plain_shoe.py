"""Draws a plain lace-up shoe, which replaces photographed shoes that are hidden or cannot be cut out."""

import numpy as np

from vision.arrays import FloatArray, Mask
from vision.garment.shoe_model import (
    ARCH_RISES,
    LOW_SHOE_HEIGHTS,
    ROUND_HALF_WIDTHS,
    TEXEL_OFFSETS,
    TEXEL_POSITIONS,
    TEXTURE_BOX,
    Shoe,
    interpolate_texels,
)
from vision.layer import Layer
from vision.raster import blur_image, smoothstep

WHITE = np.array([0.93, 0.925, 0.915])
BLACK = np.array([0.09, 0.085, 0.085])
# A darker shoe is polished leather on a black sole, and a paler one a trainer on a white sole.
MAX_LEATHER_LUMINANCE = 0.35
LEATHER_GLOSS = 0.3
TRAINER_GLOSS = 0.08
GRAIN_STRENGTH = 0.03
# Heights and positions are in shoe lengths, and offsets in half widths.
SOLE_HEIGHT = 0.062
LACE_POSITIONS = np.linspace(0.43, 0.63, 5)
LACE_HALF_WIDTH = 0.011
LACE_HALF_LENGTH = 0.48
LACE_SLANT = 0.035
THROAT_POSITION = 0.675
EYESTAY_OFFSET = 0.7
SEAM_DARKENING = 0.12
TONGUE_DARKENING = 0.17
EYELET_DARKENING = 0.45
EYELET_RADIUS = 0.008
LACE_SHEEN = 0.04


def draw_plain_shoe(colour: FloatArray) -> Shoe:
    is_leather = colour.mean() < MAX_LEATHER_LUMINANCE
    heights = ARCH_RISES * LOW_SHOE_HEIGHTS
    above_sole, offsets = interpolate_texels(heights) - SOLE_HEIGHT, np.abs(TEXEL_OFFSETS)
    behind_throat = THROAT_POSITION - TEXEL_POSITIONS
    seams = np.maximum.reduce(
        [
            _draw_line(above_sole, 0.008),
            _draw_line(behind_throat - 0.16 * offsets**4, 0.007) * (above_sole > 0),
            _draw_line(offsets - EYESTAY_OFFSET, 0.03) * (behind_throat > 0),
        ]
    )
    tongue = smoothstep(LACE_HALF_LENGTH + 0.08, LACE_HALF_LENGTH - 0.08, offsets) * smoothstep(0, 0.04, behind_throat)
    lace_distances = (TEXEL_POSITIONS + LACE_SLANT * offsets)[..., None] - LACE_POSITIONS
    laces = _draw_line(lace_distances, LACE_HALF_WIDTH).max(axis=2) * tongue
    eyelet_offsets = ROUND_HALF_WIDTHS.max() * (offsets - LACE_HALF_LENGTH)[..., None]
    eyelets = _draw_line(np.hypot(lace_distances, eyelet_offsets), EYELET_RADIUS).max(axis=2)
    grain = blur_image(np.random.default_rng(0).standard_normal(offsets.shape), 1.5)
    gains = 1 + GRAIN_STRENGTH * grain - SEAM_DARKENING * seams - TONGUE_DARKENING * (tongue - laces)
    gains -= EYELET_DARKENING * eyelets

    colours = np.where((above_sole > 0)[..., None], colour, BLACK if is_leather else WHITE)
    colours = np.clip(colours * gains[..., None] + LACE_SHEEN * laces[..., None], 0, 1)
    texture = Layer.from_colour(colours, np.ones_like(gains), TEXTURE_BOX)
    return Shoe(texture, heights, ROUND_HALF_WIDTHS, LEATHER_GLOSS if is_leather else TRAINER_GLOSS)


def _draw_line(distances: FloatArray, half_width: float) -> Mask:
    return smoothstep(2 * half_width, half_width / 2, np.abs(distances))
