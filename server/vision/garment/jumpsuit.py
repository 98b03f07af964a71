"""Cuts a jumpsuit at the waist into a bodice and trousers that overlap."""

from dataclasses import replace

import numpy as np

from vision.garment.attributes import GarmentAttributes, GarmentLength, LegStyle
from vision.garment.bottom import analyze_bottom
from vision.garment.cutout import Cutout
from vision.garment.lengths import HEM_LEVELS
from vision.garment.parts import Bodice, Bottom
from vision.geometry import interpolate_points
from vision.layer import Layer
from vision.raster import fill_unknown, smoothstep

WAIST_DEPTH_PER_CHEST_WIDTH = 1.2
OVERLAP_PIXELS = 14
FADE_PIXELS = 6


def split_jumpsuit(cutout: Cutout, bodice: Bodice, overrides: GarmentAttributes) -> tuple[Bodice, Bottom]:
    """`bodice` is the whole jumpsuit, analysed as a dress."""
    rows = bodice.side_edges[0, :, 1]
    waist_y = np.clip(bodice.neck_y + WAIST_DEPTH_PER_CHEST_WIDTH * bodice.chest_width, rows[2], rows[len(rows) // 2])
    front = bodice.front
    # The front has no gap between the legs. It lies lower than the cut-out if its straps were redrawn.
    outline = cutout.extract_layer(cutout.mask)
    shift = front.box.bottom - outline.box.bottom
    outline = Layer(outline.pixels, replace(outline.box, top=outline.box.top + shift, bottom=front.box.bottom))
    depths = front.box.create_grid()[..., 1] - float(waist_y)
    alpha = np.minimum(front.alpha, outline.crop_to(front.box).alpha) * (depths > -OVERLAP_PIXELS)
    trousers = Cutout(fill_unknown(front.colour, front.alpha > 0.5), alpha)
    upper_rows = np.linspace(rows[0], waist_y, len(rows))
    upper = replace(
        bodice,
        front=front.apply_mask(smoothstep(0, -FADE_PIXELS, depths)).trim_margins(),
        side_edges=np.stack([interpolate_points(upper_rows, rows, edge) for edge in bodice.side_edges]),
        hem_level=HEM_LEVELS[GarmentLength.CROP],
        hem_sag=0,
        hem_tilt=0,
    )
    return upper, analyze_bottom(trousers, LegStyle.TROUSERS, overrides)
