"""Paints over the background that a cut-out keeps at the top of the gap between two legs, where it is narrowest."""

import numpy as np

from vision.arrays import Points
from vision.garment.cutout import Cutout
from vision.garment.foreign_colours import measure_colour_distances
from vision.raster import (
    blur_image,
    dilate_mask,
    erode_mask,
    fill_unknown,
    keep_seeded_components,
    sample_image,
    smoothstep,
)

# Distances from the line between the legs at which the paint is opaque, and at which it ends.
PAINT_RAMP_PIXELS = (9, 13)
# The paint fades in and out at these depths below the crotch, in hip widths.
UPPER_RAMP = (-0.3, -0.2)
LOWER_RAMP = (0.6, 0.5)
SHADE_SIGMA_PIXELS = 1.5
# In log luminance. A darker line is the shadow in the gap, and would look like a slit when worn.
MAX_CREASE_DEPTH = 0.2
# A wedge of background lies within this distance of the top of the gap, in hip widths.
WEDGE_SEARCH_RADIUS = 0.16
# In log colour, from the fabric's colours.
MIN_WEDGE_DISTANCE = 0.07
MIN_WEDGE_RADIUS_PIXELS = 2
# The outline's own colours are filled in from the fabric beside it, so a wedge can start this far from the gap.
MAX_WEDGE_INSET_PIXELS = 12
WEDGE_MARGIN_PIXELS = 6


def paint_crotch(cutout: Cutout, divider: Points, crotch_y: float, hip_width: float) -> Cutout:
    """Copy the fabric on either side of `divider` over it. A crease stays visible, but nothing paler does."""
    grid = cutout.box.create_grid()
    rows = grid[:, :1, 1]
    offsets = grid[..., 0] - np.interp(rows, divider[:, 1], divider[:, 0])
    depths = (rows - crotch_y) / hip_width
    weights = smoothstep(*PAINT_RAMP_PIXELS[::-1], np.abs(offsets))
    weights *= smoothstep(*UPPER_RAMP, depths) * smoothstep(*LOWER_RAMP, depths)
    grid[..., 0] += np.copysign(PAINT_RAMP_PIXELS[1], offsets)
    fabric = Cutout(sample_image(cutout.colour, grid), cutout.alpha)
    shade = blur_image(cutout.log_luminance - fabric.log_luminance, SHADE_SIGMA_PIXELS).clip(-MAX_CREASE_DEPTH, 0)
    return cutout.blend_colour(fabric.apply_gains(np.exp(shade)).colour, weights)


def paint_gap_wedge(cutout: Cutout, gap_top: Points, hip_width: float) -> Cutout:
    """Fill in the foreign colours that adjoin `gap_top`. They can be wider than what paint_crotch covers."""
    distances = np.linalg.norm(cutout.box.create_grid() - gap_top, axis=2)
    is_foreign = measure_colour_distances(cutout, distances < WEDGE_SEARCH_RADIUS * hip_width) > MIN_WEDGE_DISTANCE
    seeds = erode_mask(is_foreign, MIN_WEDGE_RADIUS_PIXELS) & (distances < MAX_WEDGE_INSET_PIXELS)
    if not seeds.any():
        return cutout
    region = dilate_mask(keep_seeded_components(is_foreign, seeds), WEDGE_MARGIN_PIXELS)
    return cutout.blend_colour(fill_unknown(cutout.colour, cutout.mask & ~region), blur_image(region, 2))
