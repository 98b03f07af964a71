"""Inference with the garment network, which classifies and segments in one pass."""

from dataclasses import dataclass

import numpy as np

from vision.arrays import FloatArray, RgbImage
from vision.inference import load_session
from vision.raster import resize_image

WEIGHTS_FILE_NAME = "garments.onnx"
NETWORK_STRIDE = 32
TRAINING_PIXEL_COUNT = 224 * 192
MAX_ASPECT_RATIO = 3.0


@dataclass(frozen=True)
class Prediction:
    # In the order of GarmentType.
    type_logits: FloatArray
    # Log odds of garment, on a grid that covers the input image.
    mask_logits: FloatArray


def compute_input_shape(image: RgbImage, pixel_count: int) -> tuple[int, ...]:
    """Return multiples of NETWORK_STRIDE with about the aspect ratio of `image` and about `pixel_count` pixels."""
    aspect_ratio = np.clip(image.shape[1] / image.shape[0], 1 / MAX_ASPECT_RATIO, MAX_ASPECT_RATIO)
    sizes = np.sqrt([pixel_count / aspect_ratio, pixel_count * aspect_ratio])
    return tuple(NETWORK_STRIDE * round(size / NETWORK_STRIDE) for size in sizes)


def run_network(image: RgbImage, pixel_count: int = TRAINING_PIXEL_COUNT) -> Prediction:
    """Run the network on `image` resized to about `pixel_count` pixels."""
    batch = resize_image(image, compute_input_shape(image, pixel_count)).transpose(2, 0, 1)[None].astype(np.float32)
    type_logits, mask_logits = load_session(WEIGHTS_FILE_NAME).run(None, {"images": batch})
    return Prediction(type_logits[0], mask_logits[0])
