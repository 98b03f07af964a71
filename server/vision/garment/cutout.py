"""Normalisation of a cut-out: a standard size, upright, with no hanger hook and no background fringe."""

from dataclasses import dataclass
from functools import cached_property

import cv2
import numpy as np

from vision.arrays import FloatArray, Mask, Points, RgbaImage
from vision.detection.classifier import classify_garment
from vision.detection.garment_types import GarmentType
from vision.garment.outline import find_column_extents, find_row_extents
from vision.layer import Box, Layer
from vision.raster import blur_image, dilate_mask, erode_mask, fill_unknown, resize_image, smoothstep

# Square root of the garment's area in pixels: about 1.7 times its size on the canvas.
NORMALIZED_SIZE = 470
MARGIN_PIXELS = 12
FRINGE_PIXELS = 4
# Lifts the detail that resampling softens. Finer detail is removed, or a weave would turn into moiré.
SHARPENING = 0.55
WEAVE_BLUR_PIXELS = 0.65
# A dress is as large on the canvas as at NORMALIZED_SIZE, so its weave needs less.
DRESS_WEAVE_BLUR_PIXELS = 0.3
DETAIL_BLUR_PIXELS = 1.9
OUTLINE_ALPHA_RANGE = (0.42, 0.66)
MAX_HOOK_WIDTH_SHARE = 0.17
# Between spread sleeves, that share would include a collar.
MAX_HOOK_WIDTH_PIXELS = 70
MIN_HOOK_HEIGHT_PIXELS = 30
# What rises further from the centre line, and is wider than a wire, is the strap of a one-shoulder garment.
MAX_HOOK_OFFSET_PIXELS = 35
MAX_WIRE_WIDTH_PIXELS = 20
# Added to the luminance before its logarithm, so that noise in black fabric does not count as contrast.
LUMINANCE_OFFSET = 0.08


@dataclass(frozen=True)
class Cutout:
    colour: FloatArray  # (height, width, 3) sRGB in 0..1, continued beyond the outline
    alpha: Mask

    @cached_property
    def mask(self) -> np.ndarray:
        return self.alpha >= 0.5

    @cached_property
    def log_luminance(self) -> FloatArray:
        return np.log(self.colour @ np.full(3, 1 / 3, np.float32) + LUMINANCE_OFFSET)

    @cached_property
    def log_colour(self) -> FloatArray:
        """Blurred, so that a weave counts as one colour."""
        return blur_image(np.log(self.colour + LUMINANCE_OFFSET), 1.5)

    @property
    def width(self) -> int:
        return self.alpha.shape[1]

    @property
    def box(self) -> Box:
        return Box(0, 0, self.width, len(self.alpha))

    @cached_property
    def bounds(self) -> Box:
        return Box.from_mask(self.mask)

    @cached_property
    def row_extents(self) -> FloatArray:
        return find_row_extents(self.mask)

    @cached_property
    def column_tops(self) -> FloatArray:
        return find_column_extents(self.mask)[:, 0]

    @cached_property
    def centre_x(self) -> float:
        return float(np.average(np.arange(self.width), weights=self.mask.sum(axis=0)))

    @cached_property
    def type_probabilities(self) -> dict[GarmentType, float]:
        return classify_garment(np.round(255 * np.dstack([self.colour, self.alpha])).astype(np.uint8))

    def compute_probability(self, *garment_types: GarmentType) -> float:
        return sum(self.type_probabilities[garment_type] for garment_type in garment_types)

    def is_classified_as(self, *garment_types: GarmentType) -> bool:
        return self.compute_probability(*garment_types) > 0.5

    def contains_point(self, point: Points) -> bool:
        column, row = np.clip(point, 0, (self.width - 1, len(self.alpha) - 1)).astype(int)
        return bool(self.mask[row, column])

    def flip_horizontally(self) -> "Cutout":
        return Cutout(self.colour[:, ::-1].copy(), self.alpha[:, ::-1].copy())

    def apply_gains(self, gains: FloatArray) -> "Cutout":
        """Multiply the light on each pixel by `gains`. LUMINANCE_OFFSET makes that show on black fabric too."""
        colour = (self.colour + LUMINANCE_OFFSET) * gains[..., None].astype(np.float32) - LUMINANCE_OFFSET
        return Cutout(np.clip(colour, 0, 1), self.alpha)

    def blend_colour(self, colour: FloatArray, weights: Mask) -> "Cutout":
        return Cutout(np.clip(self.colour + weights[..., None] * (colour - self.colour), 0, 1), self.alpha)

    def extract_layer(self, region: np.ndarray) -> Layer:
        return Layer.from_colour(self.colour, self.alpha * region, self.box).trim_margins()


def convert_to_layer(image: RgbaImage) -> Layer:
    pixels = image.astype(np.float32) / 255
    return Layer.from_colour(pixels[..., :3], pixels[..., 3], Box(0, 0, image.shape[1], image.shape[0]))


def compute_mean_colour(layer: Layer) -> FloatArray:
    totals = layer.pixels[::4, ::4].sum(axis=(0, 1))
    return totals[:3] / max(totals[3], 1)


def transform_layer(layer: Layer, matrix: FloatArray) -> Layer:
    """Apply the linear map `matrix`, (2, 2). The result is trimmed, and its position is arbitrary."""
    height, width = layer.box.shape
    box = Box.from_points(np.array([[0, 0], [width, 0], [0, height], [width, height]]) @ matrix.T)
    affine = np.column_stack([matrix, -box.origin])
    pixels = cv2.warpAffine(layer.pixels, affine, box.shape[::-1], flags=cv2.INTER_CUBIC)
    return Layer(np.clip(pixels, 0, 1), box).trim_margins()


def rotate_layer(layer: Layer, degrees: float) -> Layer:
    """Rotate anticlockwise on the screen."""
    return transform_layer(layer, np.asarray(cv2.getRotationMatrix2D((0, 0), degrees, 1), float)[:, :2])


def scale_layer(layer: Layer, size: float) -> Layer:
    """Resize so that the square root of the visible area is `size`."""
    layer = layer.trim_margins()
    scale = size / np.sqrt(layer.alpha.sum())
    height, width = (max(1, round(extent * scale)) for extent in layer.box.shape)
    return Layer(resize_image(layer.pixels, (height, width)), Box(0, 0, width, height))


def remove_hanger_hook(layer: Layer) -> Layer:
    """Remove the narrow rows at the top of an upright garment of NORMALIZED_SIZE."""
    extents = find_row_extents(layer.alpha >= 0.5)
    widths, centres = np.ptp(extents, axis=1), extents.mean(axis=1)
    first_row = np.argmax(widths > min(MAX_HOOK_WIDTH_SHARE * widths.max(), MAX_HOOK_WIDTH_PIXELS))
    if first_row < MIN_HOOK_HEIGHT_PIXELS:
        return layer
    is_off_centre = abs(centres[first_row - 1] - np.median(centres)) > MAX_HOOK_OFFSET_PIXELS
    if is_off_centre and np.median(layer.alpha[:first_row].sum(axis=1)) > MAX_WIRE_WIDTH_PIXELS:
        return layer
    return layer.apply_mask(np.arange(len(widths))[:, None] >= first_row).trim_margins()


def find_pure_fabric(alpha: Mask) -> np.ndarray:
    """Return the pixels inside the fringe, and the middle of parts that are too thin to have any."""
    interior = erode_mask(alpha, FRINGE_PIXELS)
    thin_parts = erode_mask(alpha, FRINGE_PIXELS / 3) & ~dilate_mask(interior, 2 * FRINGE_PIXELS)
    return interior | thin_parts


def create_cutout(layer: Layer, weave_blur_pixels: float = WEAVE_BLUR_PIXELS) -> Cutout:
    """Add a margin, tighten the outline and replace the colour of its fringe, which is mixed with the background."""
    box = layer.box
    margin = MARGIN_PIXELS
    layer = layer.crop_to(Box(box.left - margin, box.top - margin, box.right + margin, box.bottom + margin))
    colour = fill_unknown(np.clip(layer.colour, 0, 1), find_pure_fabric(layer.alpha))
    colour = np.clip(
        (1 + SHARPENING) * blur_image(colour, weave_blur_pixels) - SHARPENING * blur_image(colour, DETAIL_BLUR_PIXELS),
        0,
        1,
    )
    return Cutout(colour, smoothstep(*OUTLINE_ALPHA_RANGE, blur_image(layer.alpha, DETAIL_BLUR_PIXELS)))
