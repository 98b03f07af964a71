"""Removes the gusset of a bodysuit, which is worn inside the bottom and would otherwise hang over it."""

from dataclasses import replace

import numpy as np

from vision.garment.lengths import BOXY_HEM_LEVEL
from vision.garment.parts import Bodice
from vision.geometry import interpolate_points
from vision.raster import smoothstep

# The `hem_sag` of a shirt tail or of a waistcoat's points is smaller.
MIN_GUSSET_SAG = 0.6
# The leg openings start where the fabric is narrower than this, per distance between the side edges.
MIN_HIP_COVERAGE = 0.97
EDGE_SOFTNESS_PIXELS = 1.5


def remove_gusset(bodice: Bodice) -> Bodice:
    """Return a top that ends at its leg openings, or `bodice` itself if it has none."""
    if bodice.hem_sag < MIN_GUSSET_SAG:
        return bodice
    front, rows = bodice.front, bodice.side_edges[0, :, 1]
    widths = front.alpha.sum(axis=1).take(rows.astype(int) - front.box.top, mode="clip")
    is_covered = widths >= MIN_HIP_COVERAGE * np.ptp(bodice.side_edges[..., 0], axis=0)
    hem_y = rows[np.flatnonzero(is_covered).max(initial=len(rows) // 2)]
    heights = hem_y - front.box.create_grid()[..., 1]
    new_rows = np.linspace(rows[0], hem_y, len(rows))
    return replace(
        bodice,
        front=front.apply_mask(smoothstep(-EDGE_SOFTNESS_PIXELS, EDGE_SOFTNESS_PIXELS, heights)).trim_margins(),
        side_edges=np.stack([interpolate_points(new_rows, rows, edge) for edge in bodice.side_edges]),
        hem_level=min(bodice.hem_level, BOXY_HEM_LEVEL),
        hem_sag=0,
        hem_tilt=0,
    )
