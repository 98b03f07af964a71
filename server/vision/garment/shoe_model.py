"""A shoe as a textured solid: a series of arches from heel to toe. Lengths are shares of the shoe's length.

A position is 0 at the heel and 1 at the toe. A rise is 0 at the base of an arch and 1 at its crown.
"""

from dataclasses import dataclass

import numpy as np

from vision.arrays import FloatArray
from vision.layer import Box, Layer
from vision.raster import sample_image, smoothstep

ARCH_COUNT = 26
ARCH_VERTEX_COUNT = 19
ARCH_POSITIONS = (1 - np.cos(np.linspace(0, np.pi, ARCH_COUNT)))[:, None] / 2
ARCH_ANGLES = np.linspace(0, np.pi, ARCH_VERTEX_COUNT)
# An arch is boxy at the ankle and round at the toes.
ARCH_EXPONENTS = np.interp(ARCH_POSITIONS, [0.3, 0.6], [0.45, 0.75])
# (arches, vertices): sideways offset in -1..1, and rise.
ARCH_OFFSETS = np.sign(np.cos(ARCH_ANGLES)) * np.abs(np.cos(ARCH_ANGLES)) ** ARCH_EXPONENTS
ARCH_RISES = np.broadcast_to(np.sin(ARCH_ANGLES), ARCH_OFFSETS.shape)

PROFILE_POSITIONS = [0, 0.02, 0.08, 0.2, 0.4, 0.6, 0.72, 0.85, 0.94, 0.985, 1]
ROUND_HALF_WIDTHS, POINTED_HALF_WIDTHS, LOW_SHOE_HEIGHTS = (
    np.interp(ARCH_POSITIONS, PROFILE_POSITIONS, profile)
    for profile in (
        [0, 0.055, 0.098, 0.122, 0.135, 0.172, 0.18, 0.16, 0.116, 0.062, 0],
        [0, 0.05, 0.09, 0.115, 0.13, 0.168, 0.168, 0.122, 0.066, 0.028, 0],
        [0.28, 0.31, 0.31, 0.28, 0.35, 0.26, 0.2, 0.165, 0.14, 0.115, 0.095],
    )
)
ANKLE_POSITION = 0.24
TONGUE_POSITION = 0.36
ANKLE_ARCH = int(np.searchsorted(ARCH_POSITIONS[:, 0], ANKLE_POSITION))
# How far each arch belongs to the vamp, and to the toe.
VAMP_SHARES = smoothstep(0.3, 0.5, ARCH_POSITIONS)
TOE_SHARES = smoothstep(0.52, 0.72, ARCH_POSITIONS)

TEXELS_PER_CELL = 5
TEXTURE_BOX = Box(0, 0, (ARCH_VERTEX_COUNT - 1) * TEXELS_PER_CELL + 1, (ARCH_COUNT - 1) * TEXELS_PER_CELL + 1)


def interpolate_texels(vertex_values: FloatArray) -> FloatArray:
    """Turn values per vertex, (arches, vertices, ...), into values per texel of TEXTURE_BOX."""
    return sample_image(vertex_values.astype(np.float32), TEXTURE_BOX.create_grid() / TEXELS_PER_CELL)


TEXEL_POSITIONS = interpolate_texels(np.broadcast_to(ARCH_POSITIONS, ARCH_OFFSETS.shape))
TEXEL_OFFSETS = interpolate_texels(ARCH_OFFSETS)
TEXEL_RISES = interpolate_texels(ARCH_RISES)


@dataclass(frozen=True)
class Shaft:
    """The part of a boot that surrounds the leg."""

    texture: Layer  # rows run from top to base, and columns from the back of the leg to its front
    base_height: float
    top_height: float


@dataclass(frozen=True)
class Shoe:
    texture: Layer  # covers TEXTURE_BOX; transparent where the foot shows
    heights: FloatArray  # (arches, vertices)
    half_widths: FloatArray  # (arches, 1)
    gloss: float  # strength of the specular highlight, 0..1
    is_open: bool = False  # the instep shows, as in a court shoe or a sandal
    shaft: Shaft | None = None
    heel: Layer | None = None  # a raised heel, which fills the height between the floor and the first arch

    @property
    def heel_height(self) -> float:
        return float(self.heights[0, 0])
