"""Inference with the shoe network, which docs/models/shoes.md describes."""

from collections.abc import Sequence
from dataclasses import astuple, dataclass
from enum import StrEnum, auto

import cv2
import numpy as np
from scipy.special import expit, softmax

from vision.arrays import FloatArray, Mask
from vision.geometry import EPSILON, normalize_vectors
from vision.inference import load_session
from vision.layer import Layer

WEIGHTS_FILE_NAME = "shoes.onnx"
INPUT_SIZE = 160
INPUT_FILL_SHARE = 0.93
# The shorter side of a cut-out is stretched by its aspect ratio to this power, so that it fills more of the input.
STRETCH_EXPONENT = 0.4
IDENTITY = np.eye(2)
MIRROR = np.diag([-1.0, 1.0])
# Few shoes have this colour.
BACKGROUND_COLOUR = np.array([0.5, 0.68, 0.6], np.float32)


class ShoeView(StrEnum):
    TOP = auto()  # from above or from the front: both sides of the vamp show
    SIDE = auto()  # from the side or three-quarter


class ShoeStyle(StrEnum):
    CLOSED = auto()
    OPEN = auto()  # the instep shows, as in a court shoe or a ballet flat
    SANDAL = auto()
    FLIP_FLOP = auto()
    BOOT = auto()
    UNUSABLE = auto()  # no shoe, or none that is whole and upright


COLLARED_STYLES = (ShoeStyle.CLOSED, ShoeStyle.BOOT)
SANDAL_STYLES = (ShoeStyle.SANDAL, ShoeStyle.FLIP_FLOP)


@dataclass(frozen=True)
class ShoePrediction:
    """The masks cover the box of the input layer."""

    # A single shoe, or the less hidden one of a pair, without floor, props and hands.
    shoe_mask: Mask
    # The lining and the footbed, which a foot would hide.
    opening_mask: Mask
    direction: FloatArray  # from heel to toe; its length is near 1 if the network is certain
    view_probabilities: FloatArray  # in the order of ShoeView
    style_probabilities: FloatArray  # in the order of ShoeStyle

    @property
    def view(self) -> ShoeView:
        return list(ShoeView)[self.view_probabilities.argmax()]

    @property
    def style(self) -> ShoeStyle:
        return list(ShoeStyle)[self.style_probabilities.argmax()]


def encode_pixels(pixels: FloatArray) -> FloatArray:
    """Turn premultiplied `pixels` into the network's input, (4, height, width): RGB on a background, and alpha."""
    alpha = pixels[..., 3:]
    return 255 * np.dstack([pixels[..., :3] + (1 - alpha) * BACKGROUND_COLOUR, alpha]).transpose(2, 0, 1)


def compute_input_scales(size: FloatArray, stretch_exponent: float = STRETCH_EXPONENT) -> FloatArray:
    """Return the factors on x and y that fit a cut-out of this width and height into the network's input."""
    return INPUT_FILL_SHARE * INPUT_SIZE / size.max() * (size.max() / size) ** stretch_exponent


def predict_shoe(
    layer: Layer, matrix: FloatArray = IDENTITY, stretch_exponent: float = STRETCH_EXPONENT
) -> ShoePrediction:
    """The network sees `layer` rotated or mirrored by `matrix`, (2, 2). The result is in the axes of `layer`."""
    points = np.argwhere(layer.alpha >= 0.5)[:, ::-1] @ matrix.T
    first, last = points.min(axis=0), points.max(axis=0)
    scales = compute_input_scales(last - first + 1, stretch_exponent)
    affine = np.column_stack([scales[:, None] * matrix, INPUT_SIZE / 2 - scales * (first + last) / 2])
    image = encode_pixels(np.asarray(cv2.warpAffine(layer.pixels, affine, (INPUT_SIZE, INPUT_SIZE)), np.float32))
    maps, view_logits, style_logits = load_session(WEIGHTS_FILE_NAME).run(None, {"images": image[None]})
    maps = cv2.resize(maps[0].transpose(1, 2, 0), (INPUT_SIZE, INPUT_SIZE), interpolation=cv2.INTER_CUBIC)
    flags = cv2.INTER_LINEAR | cv2.WARP_INVERSE_MAP
    maps = cv2.warpAffine(maps, affine, layer.box.shape[::-1], flags=flags, borderMode=cv2.BORDER_REPLICATE)
    shoe_mask, opening_mask = expit(maps[..., 0]), expit(maps[..., 1])
    direction = np.average(maps[..., 2:], axis=(0, 1), weights=shoe_mask * layer.alpha + EPSILON)
    direction = np.linalg.norm(direction) * normalize_vectors(np.linalg.solve(affine[:, :2], direction))
    return ShoePrediction(shoe_mask, opening_mask, direction, softmax(view_logits[0]), softmax(style_logits[0]))


def average_predictions(predictions: Sequence[ShoePrediction]) -> ShoePrediction:
    return ShoePrediction(*(np.mean(values, axis=0) for values in zip(*map(astuple, predictions), strict=True)))
