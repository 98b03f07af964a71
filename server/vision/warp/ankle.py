"""The junction of a leg and the shoe that is drawn over it."""

from dataclasses import replace

import numpy as np

from vision.arrays import FloatArray, Mask
from vision.body.shape import LIMB_POSITIONS, Limb
from vision.geometry import compute_distance
from vision.layer import Box, Layer, composite_layers
from vision.raster import blur_image, smoothstep

# The ellipse that a shoe's opening forms, in ankle radii.
OPENING_HALF_WIDTH = 1.15
OPENING_DEPTH = 1.0
COLLAR_SHADOW_STRENGTH = 0.6
COLLAR_SHADOW_PIXELS = 3


def measure_leg_on_rows(leg: Limb, rows: FloatArray | float) -> tuple[FloatArray, FloatArray]:
    """Return the x of the leg's centre line and its radius on `rows`. Both are constant below the ankle."""
    columns, leg_rows = leg.compute_centres(LIMB_POSITIONS).T
    leg_rows = np.maximum.accumulate(leg_rows)
    return np.asarray(np.interp(rows, leg_rows, columns)), np.asarray(np.interp(rows, leg_rows, leg.radii))


def extend_leg(leg: Limb, ankle_y: float) -> Limb:
    """Lengthen the shin to reach `ankle_y`, as when a person photographed in high heels tries flat shoes."""
    hip, knee, ankle = leg.joints
    stretch = max(ankle_y - ankle[1], 0) / compute_distance(knee, ankle)
    return replace(leg, joints=np.array([hip, knee, ankle + stretch * (ankle - knee)]))


def draw_lower_leg(leg: Limb, box: Box, collar_y: float) -> Mask:
    """Return the leg's coverage of `box`, down to the front half of an opening that is centred on `collar_y`."""
    rows = np.arange(box.top, box.bottom, dtype=float)[:, None]
    centres, radii = measure_leg_on_rows(leg, rows)
    distances = np.abs(np.arange(box.left, box.right) - centres)
    drops = OPENING_DEPTH * radii * np.sqrt(np.maximum(1 - (distances / (OPENING_HALF_WIDTH * radii)) ** 2, 0))
    return smoothstep(0, 2, np.minimum(radii - distances, collar_y + drops - rows))


def add_collar_shadow(shoe: Layer, leg: Limb) -> Layer:
    """Add the shadow that `shoe` casts on the ankle, as translucent black."""
    shoe = shoe.crop_to(shoe.box.expand(2 * COLLAR_SHADOW_PIXELS))
    opacity = COLLAR_SHADOW_STRENGTH * blur_image(shoe.alpha, COLLAR_SHADOW_PIXELS)
    opacity *= draw_lower_leg(leg, shoe.box, collar_y=shoe.box.top + shoe.box.shape[0] / 3)
    shadow = Layer.from_colour(np.zeros(3), opacity, shoe.box)
    return composite_layers([shadow, shoe])
