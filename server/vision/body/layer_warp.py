"""Resamples a layer through a smooth mapping, evaluated on a coarse mesh."""

from collections.abc import Callable

import numpy as np

from vision.arrays import Points
from vision.layer import CANVAS, Box, Layer
from vision.raster import resize_image, sample_image

MESH_STEP_PIXELS = 4


def warp_layer(layer: Layer, box: Box, find_sources: Callable[[Points], Points]) -> Layer:
    """Return a layer on `box` whose pixels come from the canvas points that `find_sources` gives for them."""
    box = box.intersect(CANVAS)
    if box.is_empty:
        return Layer.create_empty()
    height, width = box.shape
    row_count, column_count = height // MESH_STEP_PIXELS + 1, width // MESH_STEP_PIXELS + 1
    mesh = (Box(0, 0, column_count, row_count).create_grid() + 0.5) * MESH_STEP_PIXELS - 0.5 + box.origin
    sources = (find_sources(mesh) - layer.box.origin).astype(np.float32)
    sources = resize_image(sources, (row_count * MESH_STEP_PIXELS, column_count * MESH_STEP_PIXELS))
    return Layer(sample_image(layer.pixels, sources[:height, :width]), box)
