"""Separates the sleeve on the image's left side from the body."""

from dataclasses import dataclass

import cv2
import numpy as np

from vision.arrays import Points
from vision.garment.cutout import Cutout
from vision.garment.outline import (
    compute_arc_lengths,
    find_column_extents,
    mirror_points,
    sample_polyline,
    smooth_sequence,
    trace_contour,
)
from vision.garment.parts import Sleeve
from vision.garment.underarm import Underarm
from vision.geometry import compute_distance, compute_normals, normalize_vectors
from vision.layer import Box, Layer
from vision.raster import dilate_mask, keep_largest_component

EDGE_FRACTIONS = np.linspace(0, 1, 32)
EDGE_SMOOTHING_SAMPLES = 1.5
CUT_THICKNESS_PIXELS = 2
# Shares of the garment's area.
MIN_SLEEVE_AREA = 0.008
MAX_SLEEVE_AREA = 0.33


@dataclass(frozen=True)
class SleeveCut:
    sleeve: Sleeve
    region: np.ndarray  # boolean, covering the cut-out

    @property
    def length(self) -> float:
        return float(compute_arc_lengths(self.sleeve.outer_edge)[-1])

    def flip_horizontally(self) -> "SleeveCut":
        width = self.region.shape[1]
        box = self.sleeve.layer.box
        layer = Layer(
            self.sleeve.layer.pixels[:, ::-1].copy(), Box(width - box.right, box.top, width - box.left, box.bottom)
        )
        edges = (mirror_points(edge, width) for edge in (self.sleeve.outer_edge, self.sleeve.inner_edge))
        return SleeveCut(Sleeve(layer, *edges), self.region[:, ::-1])


def cut_sleeve(cutout: Cutout, underarm: Underarm) -> SleeveCut | None:
    """Cut straight up from the armpit and down along the contact line. Return None if no sleeve comes off."""
    if not underarm.has_sleeve:
        return None
    armpit = underarm.armpit
    shoulder_point = np.array([armpit[0], find_column_extents(cutout.mask)[int(armpit[0]), 0]])
    cut_line = np.vstack([[armpit[0], 0], underarm.contact_line])
    pieces = cutout.mask.astype(np.uint8)
    cv2.polylines(pieces, [np.round(cut_line).astype(np.int32)], False, (0,), CUT_THICKNESS_PIXELS)
    remainder = (pieces > 0) & ~keep_largest_component(pieces)
    remainder[:, int(underarm.contact_line[:, 0].max() + cutout.width / 10) :] = False
    region = keep_largest_component(remainder)
    if not MIN_SLEEVE_AREA < region.sum() / cutout.mask.sum() < MAX_SLEEVE_AREA:
        return None
    outer_edge, inner_edge = _trace_edges(region, shoulder_point, armpit)
    layer = cutout.extract_tube(dilate_mask(region, CUT_THICKNESS_PIXELS + 2), np.stack([outer_edge, inner_edge]))
    return SleeveCut(Sleeve(layer, outer_edge, inner_edge), region)


def _trace_edges(region: np.ndarray, shoulder_point: Points, armpit: Points) -> tuple[Points, Points]:
    contour = trace_contour(region)
    contour = np.roll(contour, -np.linalg.norm(contour - shoulder_point, axis=1).argmin(), axis=0)
    armpit_index = max(int(np.linalg.norm(contour - armpit, axis=1).argmin()), 2)
    outline = np.vstack([shoulder_point, contour[1:armpit_index], armpit])
    outer_index, inner_index = _find_cuff_corners(outline)
    edges = (outline[: outer_index + 1], outline[inner_index:][::-1])
    outer_edge, inner_edge = (
        smooth_sequence(sample_polyline(edge, EDGE_FRACTIONS), EDGE_SMOOTHING_SAMPLES) for edge in edges
    )
    return outer_edge, inner_edge


def _find_cuff_corners(outline: Points) -> tuple[int, int]:
    """Return the indices of the outer and inner corner. `outline` runs from the shoulder point to the armpit."""
    shoulder_point, armpit = outline[0], outline[-1]
    reaches = np.linalg.norm(outline - armpit, axis=1)
    if reaches.max() > 1.15 * compute_distance(shoulder_point, armpit):
        forearm = outline[(reaches > 0.6 * reaches.max()) & (reaches < 0.8 * reaches.max())]
        cuff = outline[reaches > 0.88 * reaches.max()].mean(axis=0)
        forearm = forearm[np.linalg.norm(forearm - cuff, axis=1) < 0.6 * reaches.max()]
        axis = normalize_vectors(cuff - (forearm.mean(axis=0) if len(forearm) else armpit))
    else:
        # The upper edge of a short sleeve gives its direction.
        axis = normalize_vectors(outline[int(0.42 * len(outline))] - outline[int(0.15 * len(outline))])
    inward = compute_normals(axis)
    outer_index = max(int(np.argmax(outline[:-1] @ (axis - inward))), 1)
    return outer_index, outer_index + 1 + int(np.argmax(outline[outer_index + 1 :] @ (axis + 0.8 * inward)))
