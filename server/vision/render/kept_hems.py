"""Removes the top of an old shoe that parsing left on a kept trouser hem. Lengths are in torso lengths."""

from collections.abc import Sequence

import numpy as np

from vision.body.shape import SIDES, BodyShape
from vision.garment.cutout import compute_mean_colour
from vision.layer import Layer
from vision.raster import smoothstep

# A hem that ends further above the ankle does not touch the shoe.
MAX_HEM_HEIGHT = 0.12
MAX_REMNANT_HEIGHT = 0.11
# Cloth that reaches further from the ankle is a skirt or a wide leg, whose hem is not level.
MAX_LEG_RADIUS = 0.2
# Distance in sRGB, above which parsing can tell the old shoe from the trousers.
MAX_COLOUR_DISTANCE = 0.2
# The hem is the last row that has this share of the trouser leg's width.
MIN_HEM_WIDTH_SHARE = 0.85
# The hem's curve continues this far below that row.
HEM_CURVE_DEPTH = 0.012


def trim_shoe_remnants(lower: Layer, old_feet: Sequence[Layer], shape: BodyShape) -> Layer:
    """Cut each trouser leg of `lower` that has its old shoe's colour where it narrows just above its end."""
    rows, columns = np.ogrid[lower.box.top : lower.box.bottom, lower.box.left : lower.box.right]
    ankles, unit = np.array([leg.joints[2] for leg in shape.legs]), shape.torso_length
    distances = np.abs(columns - ankles[:, :1])
    mask = np.ones(lower.box.shape, np.float32)
    for side in SIDES:
        is_own = distances.argmin(axis=0) == side
        leg = (lower.alpha > 0.5) & is_own
        widths = leg.sum(axis=1)
        end_y = rows[widths > 0].max(initial=0)
        is_near_end = rows[:, 0] >= end_y - MAX_REMNANT_HEIGHT * unit
        is_flared = (leg[is_near_end] & (distances[side] > MAX_LEG_RADIUS * unit)).any()
        if is_flared or end_y < ankles[side, 1] - MAX_HEM_HEIGHT * unit:
            continue
        hem_colour = lower.colour[is_near_end][leg[is_near_end]].mean(axis=0)
        if np.linalg.norm(hem_colour - compute_mean_colour(old_feet[side])) > MAX_COLOUR_DISTANCE:
            continue
        is_wide = widths >= MIN_HEM_WIDTH_SHARE * widths[is_near_end].max()
        hem_y = rows[is_wide].max() + HEM_CURVE_DEPTH * unit
        mask[:, is_own] = smoothstep(hem_y + 1, hem_y - 1, rows)
    return lower.apply_mask(mask)
