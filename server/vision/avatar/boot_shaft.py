"""Draws the shaft of a boot above the model's shoe. Distances are in pixels."""

from dataclasses import replace

import numpy as np

from vision.body.shape import Limb
from vision.layer import Box, Layer, composite_layers
from vision.raster import smoothstep
from vision.warp.ankle import measure_leg_on_rows

EASE = 3.5
TOP_SAG = 3
# The shoe fades into the shaft between these depths below its top.
BLEND_DEPTHS = (6, 30)
EDGE_DARKENING = 0.35
SHEEN = 0.12
# Leather creases where the ankle bends.
CREASE_PERIOD = 11
CREASE_DEPTH = 0.1
CREASE_REACH = 24


def add_boot_shaft(shoe: Layer, leg: Limb, height: float) -> Layer:
    """Continue `shoe` up `leg`, to `height` above its sole."""
    box = replace(shoe.box.expand(round(leg.radii[-1])), top=round(shoe.box.bottom - height), bottom=shoe.box.bottom)
    box = box.union(shoe.box)
    columns, rows = np.moveaxis(box.create_grid(), -1, 0)
    centres, radii = measure_leg_on_rows(leg, rows[:, :1])
    offsets = np.clip((columns - centres) / (radii + EASE), -1, 1)
    depths, shoe_depths = rows - box.top - TOP_SAG * (1 - offsets**2), rows - shoe.box.top
    creases = np.sin(2 * np.pi * (shoe_depths + TOP_SAG * offsets**2 + offsets) / CREASE_PERIOD)
    gains = 1 + CREASE_DEPTH * creases * smoothstep(CREASE_REACH, 0, np.abs(shoe_depths))
    gains *= 1 - EDGE_DARKENING * (offsets**4 + smoothstep(4, 0, depths))
    sheen = SHEEN * smoothstep(0.35, 0, np.abs(offsets + 0.25))
    vamp = shoe.crop_to(Box(box.left, shoe.box.top, box.right, shoe.box.top + BLEND_DEPTHS[1]))
    colour = np.minimum((np.median(vamp.colour[vamp.alpha > 0.9], axis=0) + sheen[..., None]) * gains[..., None], 1)
    alpha = smoothstep(-1, 1, np.minimum(radii + EASE - np.abs(columns - centres), depths - 1))
    alpha *= smoothstep(*BLEND_DEPTHS[::-1], shoe_depths)
    return composite_layers([shoe, Layer.from_colour(colour, alpha, box)]).trim_margins()
