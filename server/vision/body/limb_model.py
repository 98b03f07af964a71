"""The trained limb model: the mean shading of each skin surface and its principal components."""

from dataclasses import dataclass
from enum import IntEnum
from functools import cache
from pathlib import Path

import cv2
import numpy as np

from vision.arrays import FloatArray, Points
from vision.raster import sample_image
from vision.serialization import deserialize_dataclass

WEIGHTS_PATH = Path(__file__).parent.parent / "weights" / "limbs.npz"
# Coefficients are drawn from a narrowed, truncated normal distribution: its tails look like bruises.
SAMPLING_TEMPERATURE = 0.4
MAX_COEFFICIENT = 0.9


class Surface(IntEnum):
    TORSO = 0
    ARM = 1
    LEG = 2


@dataclass(frozen=True)
class SurfaceModel:
    """Log luminance relative to the person's skin tone, in texture space."""

    mean: FloatArray  # (height, width)
    components: FloatArray  # (count, height, width), each scaled to one standard deviation


@dataclass(frozen=True)
class LimbModel:
    surfaces: tuple[SurfaceModel, ...]  # indexed by Surface


@cache
def load_limb_model() -> LimbModel:
    return deserialize_dataclass(LimbModel, WEIGHTS_PATH.read_bytes())


def sample_variation(surface: Surface, seed: int) -> FloatArray:
    """Return a random deviation from the mean shading. Both limbs of a pair get the same one."""
    components = load_limb_model().surfaces[surface].components
    coefficients = SAMPLING_TEMPERATURE * np.random.default_rng([seed, surface]).standard_normal(len(components))
    return np.tensordot(np.clip(coefficients, -MAX_COEFFICIENT, MAX_COEFFICIENT), components, 1).astype(np.float32)


def sample_texture(texture: FloatArray, texture_points: Points) -> FloatArray:
    """Look up `texture_points`, whose u and v run from 0 to 1."""
    size = np.array(texture.shape[1::-1], np.float32)
    return sample_image(texture, texture_points * size - 0.5, cv2.BORDER_REPLICATE)
