"""Draws what a top view of a sandal lacks. Positions and sides are those of shoe_top_view."""

import numpy as np

from vision.arrays import FloatArray, Mask
from vision.raster import smoothstep

# Per toe: its side, the position of its tip, and its half width in sides.
TOES = ((-0.44, 0.955, 0.25), (-0.03, 0.95, 0.16), (0.26, 0.93, 0.14), (0.52, 0.9, 0.13), (0.74, 0.855, 0.12))
TOE_LENGTH = 0.15
TOE_TIP_LENGTH = 0.04
# Behind these positions, the foot is as wide as the sandal.
BALL_POSITIONS = (0.8, 0.74)
TOE_CREASE_STRENGTH = 0.36
# The share of a row that is open, from crossed by a strap to bare.
BARE_ROW_SHARES = (0.6, 0.7)
# A flip-flop's straps run from the toe post to both edges.
THONG_POST_SIDE = -0.18
THONG_POST_POSITION = 0.77
THONG_END_POSITION = 0.48
THONG_HALF_WIDTH = 0.045
THONG_THROAT_POSITION = 0.35
THONG_COLOUR_PERCENTILE = 70
THONG_EDGE_DARKENING = 0.2


def draw_toes(positions: FloatArray, sides: FloatArray) -> tuple[Mask, Mask]:
    """Return a mask that is 0 in front of the toes, and the creases between them."""
    toe_sides, tips, half_widths = np.transpose(TOES)
    across = (sides[..., None] - toe_sides) / half_widths
    beyond = np.maximum(positions[..., None] - tips + TOE_TIP_LENGTH, 0) / TOE_TIP_LENGTH
    distances = np.hypot(across, beyond).min(axis=2)
    on_toes = smoothstep(-TOE_LENGTH, -TOE_LENGTH / 2, positions - np.interp(sides, toe_sides, tips))
    mask = np.maximum(smoothstep(1.25, 1.0, distances), smoothstep(*BALL_POSITIONS, positions))
    return mask, TOE_CREASE_STRENGTH * on_toes * smoothstep(0.55, 1.1, distances)


def widen_bare_rows(opening: Mask, sides: FloatArray) -> Mask:
    """Open the whole of each row that no strap crosses. Its margins are the rim of the sole, which the foot hides."""
    is_inside = np.abs(sides) < 1
    shares = (opening * is_inside).sum(axis=1, keepdims=True) / np.maximum(is_inside.sum(axis=1, keepdims=True), 1)
    return np.maximum(opening, smoothstep(*BARE_ROW_SHARES, shares))


def draw_thong(colour: FloatArray, positions: FloatArray, sides: FloatArray) -> tuple[FloatArray, Mask]:
    """Return the colours and the opening of a flip-flop. Its straps take the colour least like its footbed's."""
    samples = colour[(np.abs(sides) < 1) & (positions > THONG_END_POSITION) & (positions < THONG_POST_POSITION)]
    differences = np.linalg.norm(samples - np.median(samples, axis=0), axis=1)
    strap_colour = np.median(samples[differences >= np.percentile(differences, THONG_COLOUR_PERCENTILE)], axis=0)
    centres = np.interp(sides, [-1, THONG_POST_SIDE, 1], [THONG_END_POSITION, THONG_POST_POSITION, THONG_END_POSITION])
    distances = np.abs(positions - centres) / THONG_HALF_WIDTH
    straps = smoothstep(1.2, 0.9, distances)
    strap_colours = strap_colour * (1 - THONG_EDGE_DARKENING * np.minimum(distances, 1) ** 2)[..., None]
    return colour + straps[..., None] * (strap_colours - colour), 1 - straps
