"""Shades the new fabric of a figure: generated folds, and the exposure of the person's photo."""

import cv2
import numpy as np

from vision.arrays import RgbImage
from vision.body.shape import BodyShape
from vision.layer import Layer
from vision.raster import blur_image
from vision.render.figure import Figure, Material

# Fabric reflects this much light whatever its colour, which is why folds show on black.
SHEEN = 0.09
# A photo whose highlights are below this is dim, and dims the garments by at most MIN_EXPOSURE_GAIN.
REFERENCE_WHITE = 0.85
MIN_EXPOSURE_GAIN = 0.93


def estimate_exposure_gain(photo: RgbImage) -> float:
    white_point = np.percentile(photo[::8, ::8].max(axis=2), 98) / 255
    return float(np.clip(white_point / REFERENCE_WHITE, MIN_EXPOSURE_GAIN, 1))


def shade_fabric(figure: Figure, shape: BodyShape, exposure_gain: float, seed: int) -> Figure:
    layer = figure.layer
    is_new_fabric = blur_image(figure.material_map == Material.NEW_FABRIC, 0.7)
    change = (exposure_gain - 1) * is_new_fabric
    changes = cv2.merge([change, change, change, np.zeros_like(change)])
    pixels = layer.pixels + (layer.pixels + SHEEN * layer.pixels[..., 3:]) * changes
    return Figure(Layer(pixels, layer.box), figure.material_map)
