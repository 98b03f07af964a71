"""Inference with the shoe network, which docs/models/shoes.md describes."""

from dataclasses import dataclass
from enum import StrEnum, auto

import cv2
import numpy as np
from scipy.special import expit, softmax

from vision.arrays import FloatArray, Mask
from vision.geometry import EPSILON
from vision.inference import load_session
from vision.layer import Box, Layer
from vision.raster import resize_image

WEIGHTS_FILE_NAME = "shoes.onnx"
INPUT_SIZE = 160
INPUT_MARGIN_RATIO = 0.04
INPUT_FILL_SHARE = 0.93
# The shorter side of a cut-out is stretched by its aspect ratio to this power, so that it fills more of the input.
STRETCH_EXPONENT = 0.4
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

    # A single shoe, or the right-hand one of a pair for its wearer. That is the nearer one if the toes point right.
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


def compute_input_scales(size: FloatArray) -> FloatArray:
    """Return the factors on x and y that fit a cut-out of this width and height into the network's input."""
    return INPUT_FILL_SHARE * INPUT_SIZE / size.max() * (size.max() / size) ** STRETCH_EXPONENT


def predict_shoe(layer: Layer) -> ShoePrediction:
    box = layer.box
    size = round(max(box.shape) * (1 + 2 * INPUT_MARGIN_RATIO))
    left, top = (box.left + box.right - size) // 2, (box.top + box.bottom - size) // 2
    square = Box(left, top, left + size, top + size)
    image = encode_pixels(resize_image(layer.crop_to(square).pixels, (INPUT_SIZE, INPUT_SIZE)))
    maps, view_logits, style_logits = load_session(WEIGHTS_FILE_NAME).run(None, {"images": image[None]})
    maps = cv2.resize(maps[0].transpose(1, 2, 0), square.shape, interpolation=cv2.INTER_CUBIC)[box.get_slices(square)]
    shoe_mask, opening_mask = expit(maps[..., 0]), expit(maps[..., 1])
    direction = np.average(maps[..., 2:], axis=(0, 1), weights=shoe_mask * layer.alpha + EPSILON)
    return ShoePrediction(shoe_mask, opening_mask, direction, softmax(view_logits[0]), softmax(style_logits[0]))
