"""Cropped RGBA layers on the try-on canvas, and their compositing."""

from collections.abc import Iterable
from dataclasses import dataclass

import cv2
import numpy as np

from vision.arrays import FloatArray, Mask, Points

CANVAS_WIDTH = 768
CANVAS_HEIGHT = 1024
MIN_VISIBLE_ALPHA = 1 / 255


@dataclass(frozen=True)
class Box:
    """A pixel rectangle. `right` and `bottom` are exclusive."""

    left: int
    top: int
    right: int
    bottom: int

    @classmethod
    def from_points(cls, points: Points, margin: float = 0) -> "Box":
        left, top = np.floor(points.reshape(-1, 2).min(axis=0) - margin)
        right, bottom = np.ceil(points.reshape(-1, 2).max(axis=0) + margin) + 1
        return cls(int(left), int(top), int(right), int(bottom))

    @classmethod
    def from_mask(cls, mask: np.ndarray) -> "Box":
        """Return the bounds of the visible pixels, or one pixel if there are none."""
        left, top, width, height = cv2.boundingRect((mask >= MIN_VISIBLE_ALPHA).astype(np.uint8))
        return cls(left, top, left + max(width, 1), top + max(height, 1))

    @property
    def shape(self) -> tuple[int, int]:
        return self.bottom - self.top, self.right - self.left

    @property
    def origin(self) -> Points:
        return np.array([self.left, self.top], np.float32)

    @property
    def is_empty(self) -> bool:
        return min(self.shape) <= 0

    def intersect(self, other: "Box") -> "Box":
        left, top = max(self.left, other.left), max(self.top, other.top)
        return Box(left, top, max(left, min(self.right, other.right)), max(top, min(self.bottom, other.bottom)))

    def expand(self, margin: int) -> "Box":
        return Box(self.left - margin, self.top - margin, self.right + margin, self.bottom + margin)

    def union(self, other: "Box") -> "Box":
        left, top = min(self.left, other.left), min(self.top, other.top)
        return Box(left, top, max(self.right, other.right), max(self.bottom, other.bottom))

    def get_slices(self, outer: "Box") -> tuple[slice, slice]:
        """Return the index of this box in an array that covers `outer`."""
        rows = slice(self.top - outer.top, self.bottom - outer.top)
        return rows, slice(self.left - outer.left, self.right - outer.left)

    def create_grid(self) -> Points:
        """Return the canvas coordinates of every pixel, (height, width, 2)."""
        columns = np.arange(self.left, self.right, dtype=np.float32)
        return np.stack(np.meshgrid(columns, np.arange(self.top, self.bottom, dtype=np.float32)), axis=-1)


CANVAS = Box(0, 0, CANVAS_WIDTH, CANVAS_HEIGHT)


@dataclass(frozen=True)
class Layer:
    # (height, width, 4) float32 in 0..1: sRGB premultiplied by alpha, so that resampling leaves no fringe.
    pixels: FloatArray
    box: Box

    @classmethod
    def from_colour(cls, colour: FloatArray, alpha: FloatArray, box: Box) -> "Layer":
        """Build a layer from straight `colour` in 0..1, (height, width, 3) or (3,)."""
        return cls(np.dstack([colour * alpha[..., None], alpha]).astype(np.float32, copy=False), box)

    @classmethod
    def create_empty(cls) -> "Layer":
        return cls(np.zeros((1, 1, 4), np.float32), Box(0, 0, 1, 1))

    @property
    def alpha(self) -> Mask:
        return self.pixels[..., 3].astype(np.float32, copy=False)

    @property
    def colour(self) -> FloatArray:
        """Straight colour; black where the layer is transparent."""
        return self.pixels[..., :3] / np.maximum(self.pixels[..., 3:], MIN_VISIBLE_ALPHA)

    @property
    def is_empty(self) -> bool:
        return not self.alpha.any()

    def crop_to(self, box: Box) -> "Layer":
        """Return a copy that covers exactly `box`, transparent where this layer has no pixels."""
        pixels = np.zeros((*box.shape, 4), np.float32)
        overlap = self.box.intersect(box)
        if not overlap.is_empty:
            pixels[overlap.get_slices(box)] = self.pixels[overlap.get_slices(self.box)]
        return Layer(pixels, box)

    def trim_margins(self) -> "Layer":
        bounds = Box.from_mask(self.alpha)
        left, top = self.box.left, self.box.top
        return self.crop_to(Box(left + bounds.left, top + bounds.top, left + bounds.right, top + bounds.bottom))

    def apply_mask(self, mask: np.ndarray) -> "Layer":
        """Multiply the opacity by `mask`, which covers `self.box`."""
        return Layer(self.pixels * mask[..., None].astype(np.float32, copy=False), self.box)


def draw_layer(target: Layer, source: Layer) -> None:
    """Composite `source` over `target` in place, clipped to `target.box`."""
    overlap = target.box.intersect(source.box)
    if overlap.is_empty:
        return
    source_pixels = source.pixels[overlap.get_slices(source.box)]
    target_pixels = target.pixels[overlap.get_slices(target.box)]
    target_pixels *= cv2.merge([1 - source_pixels[..., 3]] * 4)
    target_pixels += source_pixels


def composite_layers(layers: Iterable[Layer], box: Box | None = None) -> Layer:
    """Composite `layers` back to front on `box`, which defaults to the union of their boxes."""
    visible_layers = [layer for layer in layers if not layer.is_empty] or [Layer.create_empty()]
    if box is None:
        box = visible_layers[0].box
        for layer in visible_layers[1:]:
            box = box.union(layer.box)
    result = visible_layers[0].crop_to(box)
    for layer in visible_layers[1:]:
        draw_layer(result, layer)
    return result
