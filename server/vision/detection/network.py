"""Inference with the garment networks: the segmenter, which also scores garment types, and the classifier."""

from dataclasses import dataclass

import numpy as np

from vision.arrays import FloatArray, RgbImage
from vision.inference import load_session
from vision.raster import resize_image

SEGMENTER_FILE_NAME = "garments.onnx"
CLASSIFIER_FILE_NAME = "garments_classifier.onnx"
NETWORK_STRIDE = 32
INPUT_PIXEL_COUNT = 224 * 192
MAX_ASPECT_RATIO = 3.0


@dataclass(frozen=True)
class Prediction:
    """The segmenter's outputs for one image."""

    # The input, which the classifier reuses.
    batch: FloatArray
    # In the order of GarmentType.
    type_logits: FloatArray
    # Log odds of garment, on a grid that covers the image.
    mask_logits: FloatArray


def compute_input_shape(image: RgbImage, pixel_count: int) -> tuple[int, ...]:
    """Return multiples of NETWORK_STRIDE with about the aspect ratio of `image` and about `pixel_count` pixels."""
    aspect_ratio = np.clip(image.shape[1] / image.shape[0], 1 / MAX_ASPECT_RATIO, MAX_ASPECT_RATIO)
    sizes = np.sqrt([pixel_count / aspect_ratio, pixel_count * aspect_ratio])
    return tuple(NETWORK_STRIDE * round(size / NETWORK_STRIDE) for size in sizes)


def create_batch(image: RgbImage, pixel_count: int) -> FloatArray:
    """Return `image` as (1, 3, height, width), resized to about `pixel_count` pixels."""
    return resize_image(image, compute_input_shape(image, pixel_count)).transpose(2, 0, 1)[None].astype(np.float32)


def run_segmenter(image: RgbImage, pixel_count: int = INPUT_PIXEL_COUNT) -> Prediction:
    batch = create_batch(image, pixel_count)
    type_logits, mask_logits = load_session(SEGMENTER_FILE_NAME).run(None, {"images": batch})
    return Prediction(batch, type_logits[0], mask_logits[0])


def run_classifier(batch: FloatArray) -> FloatArray:
    """Return the logits of a `batch` of one image, in the order of GarmentType."""
    (type_logits,) = load_session(CLASSIFIER_FILE_NAME).run(None, {"images": batch})
    return type_logits[0]
