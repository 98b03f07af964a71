"""Joins the modelled neck and shoulders to the photographed head in one smooth outline. Distances are in pixels."""

import numpy as np

from vision.arrays import Mask
from vision.avatar.drawing import draw_stroke
from vision.avatar.regions import Region
from vision.avatar.skin_surfaces import SkinSurface
from vision.avatar.subject import Subject
from vision.body.shape import OUTWARD_SIGNS
from vision.layer import CANVAS, Box, Layer
from vision.raster import fill_convex_hull, smooth_outline

OUTLINE_SIGMA = 2.5
# The jaw narrows into the neck by at most this many columns per row, and ends this far below the chin.
JAW_SLOPE = 0.4
JAW_END_DEPTH = 6
# This far above the chin, the neck does not show where the photo has its backdrop.
BACKDROP_HEIGHT = 16
# The outline is concave from this far above the chin.
CONCAVE_HEIGHT = 34


def trace_bare_torso(subject: Subject, surface: SkinSurface, head: Layer) -> Mask:
    """Return the opacity on `surface.box`."""
    crop, shape, neck = surface.box.get_slices(CANVAS), subject.measurement.shape, subject.measurement.neck
    label_map, is_head = subject.label_map[crop], head.crop_to(surface.box).alpha > 0.5
    columns, rows = np.moveaxis(surface.box.create_grid(), -1, 0)
    heights = shape.chin[1] + JAW_END_DEPTH - rows
    overhangs = (np.abs(neck.compute_offsets(surface.box)) - 1) * neck.radius
    is_jaw = (heights > 0) & (overhangs < JAW_SLOPE * heights)
    is_jaw &= (subject.measurement.skin.torso[crop] & ~is_head) | (overhangs < 0)
    jaw = fill_convex_hull(is_jaw) & np.isin(label_map, (Region.SKIN, Region.UPPER))

    # The top of the modelled neck would show beside a tilted head or a narrow jaw.
    neck_base = draw_stroke(shape.neck_points - surface.box.origin, 1, surface.box.shape)
    is_beside_head = ~fill_convex_hull(is_head | neck_base) & (heights > JAW_END_DEPTH)
    is_beside_head |= (label_map == Region.BACKGROUND) & (heights > BACKDROP_HEIGHT)
    is_beside_head &= rows < shape.compute_shoulder_rows(columns) - JAW_END_DEPTH
    extent = np.maximum(surface.alpha, jaw) * ~is_beside_head
    bumps = _select_bumps(subject, (extent > 0.5) | subject.figure.face[crop], surface.box)
    return smooth_outline(extent * ~bumps, OUTLINE_SIGMA)


def _select_bumps(subject: Subject, extent: np.ndarray, box: Box) -> np.ndarray:
    """Return what stands out of the concave curve from each side of the jaw to its shoulder."""
    shape, offsets = subject.measurement.shape, subject.measurement.neck.compute_offsets(box)
    rows = np.arange(box.top, box.bottom)[:, None]
    bumps = np.zeros_like(extent)
    for base, sign in zip(shape.neck_points, OUTWARD_SIGNS, strict=True):
        zone = (sign * offsets > 0) & (rows > shape.chin[1] - CONCAVE_HEIGHT) & (rows < base[1])
        bumps |= fill_convex_hull(zone & ~extent)
    return bumps
