"""Cuts a jumpsuit at the waist into a bodice and trousers that overlap."""

from dataclasses import replace

import numpy as np

from vision.garment.attributes import GarmentAttributes, GarmentLength, LegStyle
from vision.garment.bottom import analyze_bottom
from vision.garment.cutout import Cutout
from vision.garment.lengths import HEM_LEVELS
from vision.garment.parts import Bodice, Bottom
from vision.geometry import interpolate_points
from vision.raster import smoothstep

WAIST_DEPTH_PER_CHEST_WIDTH = 1.2
OVERLAP_PIXELS = 14


def split_jumpsuit(cutout: Cutout, bodice: Bodice, overrides: GarmentAttributes) -> tuple[Bodice, Bottom]:
    """`bodice` is the whole jumpsuit, analysed as a dress."""
    rows = bodice.side_edges[0, :, 1]
    waist_y = np.clip(bodice.neck_y + WAIST_DEPTH_PER_CHEST_WIDTH * bodice.chest_width, rows[2], rows[len(rows) // 2])
    front = bodice.front.crop_to(cutout.box)
    depths = cutout.box.create_grid()[..., 1] - float(waist_y)
    trousers = Cutout(cutout.colour, np.minimum(front.alpha, cutout.alpha) * (depths > -OVERLAP_PIXELS))
    upper_rows = np.linspace(rows[0], waist_y, len(rows))
    upper = replace(
        bodice,
        front=front.apply_mask(smoothstep(OVERLAP_PIXELS, 0, depths)).trim_margins(),
        side_edges=np.stack([interpolate_points(upper_rows, rows, edge) for edge in bodice.side_edges]),
        hem_level=HEM_LEVELS[GarmentLength.CROP],
        hem_tilt=0,
    )
    return upper, analyze_bottom(trousers, LegStyle.TROUSERS, overrides)
