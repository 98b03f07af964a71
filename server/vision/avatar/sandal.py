"""Draws a flat sandal on the model's bare foot. Points are shares of the foot's width and height."""

import numpy as np

from vision.arrays import FloatArray
from vision.geometry import project_on_polyline
from vision.layer import Layer, composite_layers
from vision.raster import blur_image, dilate_mask, fill_polygon, smooth_outline, smoothstep

SOLE_OUTLINE = np.array(
    [(1.02, 0.5), (0.95, 0.75), (0.92, 0.93), (0.72, 1.03), (0.35, 1.0), (0.04, 0.92), (-0.04, 0.8), (0.3, 0.6)]
)
STRAP_LINE = np.array([(0.08, 0.72), (0.25, 0.62), (0.5, 0.6), (0.75, 0.65), (0.95, 0.76)])
# In pixels.
MARGIN = 8
SOLE_THICKNESS = 2
SOLE_ROUNDING = 3.9
STRAP_HALF_WIDTH = 4.5
SHADOW_SIGMA = 1.5
SHADOW_STRENGTH = 0.6
SOLE_EDGE_GAIN = 0.55
STRAP_SHEEN = 0.05


def add_sandal(foot: Layer, colour: FloatArray) -> Layer:
    size, box = np.array(foot.box.shape[::-1]), foot.box.expand(MARGIN)
    foot = foot.crop_to(box)
    footbed = smooth_outline(fill_polygon(SOLE_OUTLINE * size + MARGIN, box.shape), SOLE_ROUNDING)
    indices, distances = project_on_polyline(box.create_grid() - box.origin, STRAP_LINE * size + MARGIN)
    strap = smoothstep(1, -1, distances - STRAP_HALF_WIDTH) * smooth_outline(dilate_mask(foot.alpha, 1))
    # The strap arches over the foot, and is lit most at its top.
    arch = (np.sin(np.pi * indices / (len(STRAP_LINE) - 1)) * smoothstep(2 * STRAP_HALF_WIDTH, 0, distances))[..., None]
    strap_colour = np.minimum(colour * (0.65 + 0.4 * arch) + STRAP_SHEEN * arch**4, 1)
    layers = [
        Layer.from_colour(SOLE_EDGE_GAIN * colour, np.roll(footbed, SOLE_THICKNESS, axis=0), box),
        Layer.from_colour(colour * _compute_shadow_gains(foot.alpha), footbed, box),
        Layer.from_colour(foot.colour * _compute_shadow_gains(strap), foot.alpha, box),
        Layer.from_colour(strap_colour, strap, box),
    ]
    return composite_layers(layers).trim_margins()


def _compute_shadow_gains(alpha: FloatArray) -> FloatArray:
    return 1 - SHADOW_STRENGTH * blur_image(np.roll(alpha, 1, axis=0), SHADOW_SIGMA)[..., None]
