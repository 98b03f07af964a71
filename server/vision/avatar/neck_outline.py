"""Joins the photographed neck to the modelled shoulders in one smooth outline. Distances are in pixels."""

import numpy as np

from vision.arrays import Mask
from vision.avatar.cloth_outline import select_rows
from vision.avatar.drawing import draw_convex_hull, draw_stroke
from vision.avatar.matte import smooth_outline
from vision.avatar.regions import Region
from vision.avatar.skin_surfaces import SkinSurface
from vision.avatar.subject import Subject
from vision.body.shape import OUTWARD_SIGNS, BodyShape
from vision.layer import CANVAS, Box, Layer
from vision.raster import close_mask, compute_inner_distance, dilate_mask

REAL_OUTLINE_REACH = 5.0
# Skin further above the chin is the jaw's, which is wider than the neck.
JAW_CLEARANCE = 6
FILLET_RADIUS = 16.0
OUTLINE_SIGMA = 3.9
# How far the modelled outline may leave the photo's, per distance from the real skin.
OUTLINE_SLOPE = 0.5
# In texture v.
COLLAR_END = 0.42
# The outline is concave from this far above the base of the neck to this point of the shoulder line.
CONCAVE_HEIGHT = 24
CONCAVE_END_INDEX = 3


def trace_bare_torso(subject: Subject, surface: SkinSurface, head: Layer) -> Mask:
    """Return the opacity on `surface.box`. The photo's outline replaces the modelled one where the neck is bare."""
    crop, shape = surface.box.get_slices(CANVAS), subject.measurement.shape
    skin, label_map = subject.measurement.skin.torso[crop], subject.label_map[crop]
    is_backdrop, is_top = label_map == Region.BACKGROUND, label_map == Region.UPPER
    real_extent = skin & dilate_mask(surface.alpha, REAL_OUTLINE_REACH) & ~dilate_mask(is_top, REAL_OUTLINE_REACH)
    # The neck does not narrow again inside the old collar.
    in_collar = is_top & (surface.texture_points[..., 1] < COLLAR_END)
    below_jaw = real_extent & select_rows(shape.chin[1] - JAW_CLEARANCE)[crop[0]]
    extent = np.maximum(surface.alpha, real_extent | np.logical_or.accumulate(below_jaw) & in_collar)
    extent = np.maximum(extent, close_mask(extent, FILLET_RADIUS) & in_collar)
    extent *= compute_inner_distance(is_backdrop) <= OUTLINE_SLOPE * compute_inner_distance(~skin)
    is_head = head.crop_to(surface.box).alpha > 0.5
    extent *= ~_select_beside_head(shape, is_head, is_backdrop, surface.box)
    return smooth_outline(extent * ~_select_bumps(shape, (extent > 0.5) | is_head, surface.box), OUTLINE_SIGMA)


def _select_beside_head(shape: BodyShape, is_head: np.ndarray, is_backdrop: np.ndarray, box: Box) -> np.ndarray:
    """Return where the top of the modelled neck would show beside a tilted head or a narrow jaw."""
    columns, rows = np.moveaxis(box.create_grid(), -1, 0)
    neck_base = draw_stroke(shape.neck_points - box.origin, 1, box.shape)
    is_above_base = rows < np.minimum(shape.compute_shoulder_rows(columns) - REAL_OUTLINE_REACH, shape.chin[1])
    return is_above_base & (is_backdrop | ~draw_convex_hull(is_head | neck_base))


def _select_bumps(shape: BodyShape, extent: np.ndarray, box: Box) -> np.ndarray:
    """Return the corners that the old collar leaves in the curve from each side of the neck to its shoulder."""
    columns, rows = np.moveaxis(box.create_grid(), -1, 0)
    bumps = np.zeros_like(extent)
    for line, sign in zip(shape.shoulder_lines, OUTWARD_SIGNS, strict=True):
        end_x, end_y = line[CONCAVE_END_INDEX]
        zone = (sign * (columns - shape.sternal_notch[0]) > 0) & (sign * (columns - end_x) < 0)
        zone &= (rows > line[0, 1] - CONCAVE_HEIGHT) & (rows < end_y)
        bumps |= draw_convex_hull(zone & ~extent)
    return bumps
