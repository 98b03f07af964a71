"""The trained foot model: a mean trainer, leather shoe and bare foot, which take any colour."""

from dataclasses import dataclass
from enum import IntEnum
from functools import cache

import numpy as np

from vision.arrays import FloatArray
from vision.inference import WEIGHTS_DIRECTORY
from vision.layer import Box, Layer
from vision.raster import resize_image
from vision.serialization import deserialize_dataclass

WEIGHTS_PATH = WEIGHTS_DIRECTORY / "feet.npz"
TEXELS_PER_PIXEL = 2


class FootKind(IntEnum):
    TRAINER = 0
    LEATHER = 1
    BARE = 2


@dataclass(frozen=True)
class FootModel:
    # Indexed by FootKind. Each is the foot on the image's left, (height, width, 3): the factor on the material's
    # colour, the white that highlights add, and the opacity.
    textures: tuple[FloatArray, ...]


@cache
def load_foot_model() -> FootModel:
    return deserialize_dataclass(FootModel, WEIGHTS_PATH.read_bytes())


def render_model_foot(kind: FootKind, colour: FloatArray, scale: float) -> Layer:
    """Return the foot at the canvas's origin. At a `scale` of 1 it suits an average ankle."""
    texture = load_foot_model().textures[kind].astype(np.float32)
    height, width = (round(size * scale / TEXELS_PER_PIXEL) for size in texture.shape[:2])
    gain, highlight, alpha = np.moveaxis(resize_image(texture, (height, width)), -1, 0)
    colours = np.clip(gain[..., None] * colour + highlight[..., None], 0, 1)
    return Layer.from_colour(colours, alpha, Box(0, 0, width, height)).trim_margins()
