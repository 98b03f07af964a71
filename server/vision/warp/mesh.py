"""Rasterises a textured quadrilateral mesh. Every garment part reaches the canvas this way."""

from dataclasses import dataclass

import cv2
import numpy as np

from vision.arrays import FloatArray, Points
from vision.layer import Box, Layer
from vision.raster import SUBPIXEL_BITS, resize_image

SUPERSAMPLING = 2
MIN_TRIANGLE_AREA_PIXELS = 1e-3
OUTSIDE_COORDINATE = -1e4
# Fabric reflects this much light whatever its colour, which is why form and folds show on black.
SHEEN = 0.09


@dataclass(frozen=True)
class Mesh:
    source: Points  # (rows, columns, 2), in the texture
    target: Points  # (rows, columns, 2), on the canvas
    gains: FloatArray  # (rows, columns), the factor by which each vertex's colour is multiplied

    def select_vertices(self, index: slice | tuple[slice, slice]) -> "Mesh":
        return Mesh(self.source[index], self.target[index], self.gains[index])


def warp_layer(texture: Layer, mesh: Mesh, depths: FloatArray | None = None) -> Layer:
    """Draw `texture` through `mesh`. Later rows cover earlier ones, or larger `depths` cover smaller ones."""
    box = Box.from_points(mesh.target, margin=1)
    triangles = _split_into_triangles(mesh.target - box.origin)
    values = _split_into_triangles(np.dstack([mesh.source - texture.box.origin, mesh.gains]))
    if depths is not None:
        order = np.argsort(_split_into_triangles(depths[..., None]).mean(axis=(1, 2)))
        triangles, values = triangles[order], values[order]
    columns, rows, gains = _interpolate_values(triangles, values, box.shape)
    fine_shape = (SUPERSAMPLING * box.shape[0], SUPERSAMPLING * box.shape[1])
    fine_columns, fine_rows = resize_image(columns, fine_shape), resize_image(rows, fine_shape)
    # Resampling 8-bit pixels is several times faster than resampling floats.
    texture_pixels = cv2.convertScaleAbs(texture.pixels, alpha=255)
    fine_pixels = cv2.remap(texture_pixels, fine_columns, fine_rows, cv2.INTER_LINEAR)
    pixels = resize_image(fine_pixels, box.shape) * np.float32(1 / 255)
    # Brightening a pale fabric would clip its texture.
    *mean_colour, mean_alpha = cv2.mean(texture_pixels[::8])
    gains = np.clip(gains, 0, min(float(mesh.gains.max()), mean_alpha / max(*mean_colour, 1)))
    return Layer(shade_pixels(pixels, gains), box)


def shade_pixels(pixels: FloatArray, gains: FloatArray, interreflection: float = 0) -> FloatArray:
    """Scale the light that premultiplied `pixels` reflect, which includes SHEEN, by `gains`.

    `interreflection` is the share of the chroma that is not scaled: light that bounces in a fold keeps it colourful.
    """
    *channels, alpha = cv2.split(pixels)
    gains = gains.astype(np.float32, copy=False)
    offsets = SHEEN * alpha * (gains - 1)
    if interreflection:
        offsets += interreflection * cv2.cvtColor(pixels, cv2.COLOR_RGBA2GRAY) * (gains - 1)
        gains = gains - interreflection * (gains - 1)
    for channel in channels:
        channel *= gains
        channel += offsets
        # Twice as fast as np.clip with an array as its bound.
        np.maximum(np.minimum(channel, alpha, out=channel), 0, out=channel)
    return np.asarray(cv2.merge([*channels, alpha]))


def _split_into_triangles(grid: FloatArray) -> FloatArray:
    """Turn (rows, columns, channels) into (count, 3, channels), row by row."""
    top_left, top_right, bottom_left, bottom_right = grid[:-1, :-1], grid[:-1, 1:], grid[1:, :-1], grid[1:, 1:]
    corners = np.stack([top_left, top_right, bottom_left, top_right, bottom_right, bottom_left], axis=2)
    return corners.reshape(-1, 3, grid.shape[-1])


def _interpolate_values(triangles: Points, values: FloatArray, shape: tuple[int, int]) -> list[np.ndarray]:
    """Return one image per channel of `values`; pixels outside every triangle hold OUTSIDE_COORDINATE."""
    systems = np.dstack([triangles, np.ones(triangles.shape[:2])])
    is_visible = np.abs(np.linalg.det(systems)) > 2 * MIN_TRIANGLE_AREA_PIXELS
    planes = np.zeros((1 + is_visible.sum(), 3, values.shape[-1]), np.float32)
    planes[0, 2] = OUTSIDE_COORDINATE
    planes[1:] = np.linalg.solve(systems[is_visible], values[is_visible])

    triangle_map = np.zeros(shape, np.uint16)
    vertices = np.round(triangles[is_visible] * 2**SUBPIXEL_BITS).astype(np.int32)
    for index, triangle in enumerate(vertices, start=1):
        cv2.fillConvexPoly(triangle_map, triangle, (index,), cv2.LINE_8, SUBPIXEL_BITS)
    indices = triangle_map.astype(np.intp)
    rows, columns = np.arange(shape[0], dtype=np.float32)[:, None], np.arange(shape[1], dtype=np.float32)
    return [
        slopes_x.take(indices) * columns + slopes_y.take(indices) * rows + intercepts.take(indices)
        for slopes_x, slopes_y, intercepts in np.ascontiguousarray(planes.T)
    ]
