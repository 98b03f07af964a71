"""The hands of a synthesised arm, in the texture space of `locate_hand_texture`."""

from dataclasses import dataclass
from functools import cache

import numpy as np

from vision.arrays import FloatArray
from vision.inference import WEIGHTS_DIRECTORY
from vision.serialization import deserialize_dataclass

WEIGHTS_PATH = WEIGHTS_DIRECTORY / "hands.npz"
# A person with a thicker neck gets the broad hand. The canvas scales every person to the same height.
MAX_SLENDER_NECK_RADIUS_PIXELS = 32.0


@dataclass(frozen=True)
class HandModel:
    """Each hand is (height, width, 3): log luminance, opacity and flush."""

    slender: FloatArray
    broad: FloatArray

    def select_hand(self, neck_radius: float) -> FloatArray:
        return (self.broad if neck_radius > MAX_SLENDER_NECK_RADIUS_PIXELS else self.slender).astype(np.float32)


@cache
def load_hand_model() -> HandModel:
    return deserialize_dataclass(HandModel, WEIGHTS_PATH.read_bytes())
