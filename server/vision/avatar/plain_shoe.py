"""Draws a plain lace-up shoe, which replaces photographed shoes that are hidden or cannot be cut out."""

import numpy as np

from vision.arrays import FloatArray, Mask
from vision.garment.shoe_model import ROUND_HALF_WIDTHS, TEXEL_OFFSETS, TEXEL_POSITIONS, TEXTURE_BOX, Shoe
from vision.garment.shoe_top_view import build_flat_shoe
from vision.layer import Layer
from vision.raster import blur_image, smoothstep

WHITE = np.array([0.93, 0.925, 0.915])
BLACK = np.array([0.09, 0.085, 0.085])
# A darker shoe is polished leather on a black sole, and a paler one a trainer on a white sole.
MAX_LEATHER_LUMINANCE = 0.35
LEATHER_GLOSS = 0.4
# Differences between sRGB channels, from a colour cast on a neutral shoe to a dye.
CHROMA_RANGE = (0.09, 0.15)
# Seams and shading are multiplicative, so they vanish on a darker upper.
MIN_UPPER_LUMINANCE = 0.15
TRAINER_GLOSS = 0.08
GRAIN_STRENGTH = 0.03
# Positions are in shoe lengths, and offsets in half widths.
LACE_POSITIONS = np.linspace(0.43, 0.63, 5)
LACE_HALF_WIDTH = 0.011
LACE_HALF_LENGTH = 0.48
LACE_SLANT = 0.035
THROAT_POSITION = 0.675
EYESTAY_OFFSET = 0.7
EYESTAY_HALF_WIDTH = 0.03
VAMP_SEAM_HALF_WIDTH = 0.007
VAMP_SEAM_SWEEP = 0.16
SEAM_DARKENING = 0.12
TONGUE_DARKENING = 0.17
EYELET_DARKENING = 0.45
EYELET_RADIUS = 0.008
LACE_SHEEN = 0.06


def draw_plain_shoe(colour: FloatArray) -> Shoe:
    colour = _remove_colour_cast(colour)
    offsets, behind_throat = np.abs(TEXEL_OFFSETS), THROAT_POSITION - TEXEL_POSITIONS
    vamp_seam = _draw_line(behind_throat - VAMP_SEAM_SWEEP * offsets**4, VAMP_SEAM_HALF_WIDTH)
    seams = np.maximum(vamp_seam, _draw_line(offsets - EYESTAY_OFFSET, EYESTAY_HALF_WIDTH) * (behind_throat > 0))
    tongue = smoothstep(LACE_HALF_LENGTH + 0.08, LACE_HALF_LENGTH - 0.08, offsets) * smoothstep(0, 0.04, behind_throat)
    lace_distances = (TEXEL_POSITIONS + LACE_SLANT * offsets)[..., None] - LACE_POSITIONS
    laces = _draw_line(lace_distances, LACE_HALF_WIDTH).max(axis=2) * tongue
    eyelet_offsets = ROUND_HALF_WIDTHS.max() * (offsets - LACE_HALF_LENGTH)[..., None]
    eyelets = _draw_line(np.hypot(lace_distances, eyelet_offsets), EYELET_RADIUS).max(axis=2)
    grain = blur_image(np.random.default_rng(0).standard_normal(offsets.shape), 1.5)
    gains = 1 + GRAIN_STRENGTH * grain - SEAM_DARKENING * seams - TONGUE_DARKENING * (tongue - laces)
    gains -= EYELET_DARKENING * eyelets

    colours = np.clip(colour * gains[..., None] + LACE_SHEEN * laces[..., None], 0, 1)
    upper = Layer.from_colour(colours, np.ones_like(gains), TEXTURE_BOX)
    if colour.mean() < MAX_LEATHER_LUMINANCE:
        return build_flat_shoe(upper, BLACK, LEATHER_GLOSS)
    return build_flat_shoe(upper, WHITE, TRAINER_GLOSS)


def _remove_colour_cast(colour: FloatArray) -> FloatArray:
    luminance = float(colour.mean())
    return max(luminance, MIN_UPPER_LUMINANCE) + (colour - luminance) * smoothstep(*CHROMA_RANGE, np.ptp(colour))


def _draw_line(distances: FloatArray, half_width: float) -> Mask:
    return smoothstep(2 * half_width, half_width / 2, np.abs(distances))
