"""Cuts a jumpsuit at the waist into a bodice and trousers that overlap."""

from dataclasses import replace

import numpy as np

from vision.garment.attributes import GarmentAttributes, GarmentLength, LegStyle
from vision.garment.bottom import analyze_bottom
from vision.garment.cutout import Cutout
from vision.garment.lengths import HEM_LEVELS
from vision.garment.parts import Bodice, Bottom
from vision.geometry import EPSILON, interpolate_points
from vision.layer import Layer
from vision.raster import blur_image, fill_unknown, smoothstep

# In chest widths below the neck. The middle of this range is the waist if no seam shows.
WAIST_DEPTHS = (0.85, 1.2, 1.55)
SEAM_BLUR_PIXELS = 1.5
# Brightness per row. A fainter line is a fold.
MIN_SEAM_GRADIENT = 0.002
OVERLAP_PIXELS = 14
FADE_PIXELS = 6


def split_jumpsuit(cutout: Cutout, bodice: Bodice, overrides: GarmentAttributes) -> tuple[Bodice, Bottom]:
    """`bodice` is the whole jumpsuit, analysed as a dress."""
    rows = bodice.side_edges[0, :, 1]
    waist_y = np.clip(_find_waist_seam(bodice), rows[2], rows[len(rows) // 2])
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


def _find_waist_seam(bodice: Bodice) -> float:
    """Return the y of the clearest level line near the waist, which hides the join of bodice and trousers."""
    front = bodice.front
    rows = np.arange(front.box.top, front.box.bottom)
    brightness = np.average(front.colour.mean(axis=2), axis=1, weights=front.alpha + EPSILON)
    gradients = np.abs(np.gradient(blur_image(brightness[:, None], SEAM_BLUR_PIXELS)[:, 0]))
    priors = np.interp((rows - bodice.neck_y) / bodice.chest_width, WAIST_DEPTHS, [0, 1, 0])
    return float(rows[np.argmax(np.sqrt(priors) * np.maximum(gradients, MIN_SEAM_GRADIENT))])
