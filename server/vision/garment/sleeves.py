"""Separates the sleeves from the body. The right sleeve is analysed as the left sleeve of a mirror image."""

from dataclasses import dataclass

import cv2
import numpy as np

from vision.arrays import Points
from vision.garment.armholes import ArmholeRows
from vision.garment.cutout import Cutout
from vision.garment.outline import (
    find_column_extents,
    mirror_points,
    sample_polyline,
    smooth_sequence,
    trace_contour,
)
from vision.garment.parts import Sleeve
from vision.garment.underarm import find_underarm_line, transfer_underarm_line
from vision.geometry import compute_distance, compute_normals, normalize_vectors
from vision.layer import Box, Layer
from vision.raster import dilate_mask, keep_largest_component

EDGE_FRACTIONS = np.linspace(0, 1, 32)
EDGE_SMOOTHING_SAMPLES = 1.5
CUT_THICKNESS_PIXELS = 2
# Shares of the garment's area.
MIN_SLEEVE_AREA = 0.008
MAX_SLEEVE_AREA = 0.33
MIN_PAIR_AREA_RATIO = 0.4
# A sleeve that reaches further than this from the armpit, per armhole depth, may bend before its cuff.
MIN_BENT_SLEEVE_REACH = 1.15
# Shares of that reach that belong to the forearm, and from which the cuff starts.
FOREARM_REACHES = (0.6, 0.8)
CUFF_REACH = 0.88
# Shares of a short sleeve's outline between which its upper edge is straight.
UPPER_EDGE_FRACTIONS = (0.15, 0.42)


@dataclass(frozen=True)
class SleeveCut:
    sleeve: Sleeve
    region: np.ndarray  # boolean, covering the cut-out

    def flip_horizontally(self) -> "SleeveCut":
        width = self.region.shape[1]
        box = self.sleeve.layer.box
        layer = Layer(
            self.sleeve.layer.pixels[:, ::-1].copy(), Box(width - box.right, box.top, width - box.left, box.bottom)
        )
        edges = (mirror_points(edge, width) for edge in (self.sleeve.outer_edge, self.sleeve.inner_edge))
        return SleeveCut(Sleeve(layer, *edges), self.region[:, ::-1])


def cut_sleeves(cutout: Cutout, armhole: ArmholeRows, may_hide_sleeves: bool) -> list[SleeveCut]:
    """Return the left and the right sleeve, or an empty list."""
    views = [cutout, cutout.flip_horizontally()]
    lines = [find_underarm_line(view, armhole, may_hide_sleeves) for view in views]
    cuts = [None if line is None else _cut_left_sleeve(view, line) for view, line in zip(views, lines, strict=True)]
    areas = [cut.region.sum() if cut else 0 for cut in cuts]
    missed_side, found_side = np.argsort(areas)
    found_line = lines[found_side]
    if found_line is not None and areas[missed_side] < MIN_PAIR_AREA_RATIO * areas[found_side]:
        # Sleeves come in pairs, so the side that shows one locates the other.
        line = transfer_underarm_line(found_line, views[found_side], views[missed_side])
        cuts[missed_side] = _cut_left_sleeve(views[missed_side], line)
    left_cut, right_cut = cuts
    return [left_cut, right_cut.flip_horizontally()] if left_cut and right_cut else []


def _cut_left_sleeve(cutout: Cutout, underarm_line: Points) -> SleeveCut | None:
    """Cut straight up from the armpit and down along `underarm_line`. Return None if no sleeve comes off."""
    armpit = underarm_line[0]
    shoulder_point = np.array([armpit[0], find_column_extents(cutout.mask)[int(armpit[0]), 0]])
    cut_line = np.vstack([[armpit[0], 0], underarm_line])
    pieces = cutout.mask.astype(np.uint8)
    cv2.polylines(pieces, [np.round(cut_line).astype(np.int32)], False, (0,), CUT_THICKNESS_PIXELS)
    remainder = (pieces > 0) & ~keep_largest_component(pieces)
    remainder[:, int(cutout.centre_x) :] = False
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


def _estimate_cuff_direction(outline: Points) -> Points:
    shoulder_point, armpit = outline[0], outline[-1]
    distances = np.linalg.norm(outline - armpit, axis=1)
    if distances.max() < MIN_BENT_SLEEVE_REACH * compute_distance(shoulder_point, armpit):
        start, end = sample_polyline(outline, UPPER_EDGE_FRACTIONS)
        return normalize_vectors(end - start)
    reaches = distances / distances.max()
    cuff = outline[reaches > CUFF_REACH].mean(axis=0)
    is_near_cuff = np.linalg.norm(outline - cuff, axis=1) < FOREARM_REACHES[0] * distances.max()
    forearm = outline[(reaches > FOREARM_REACHES[0]) & (reaches < FOREARM_REACHES[1]) & is_near_cuff]
    return normalize_vectors(cuff - (forearm.mean(axis=0) if len(forearm) else armpit))


def _find_cuff_corners(outline: Points) -> tuple[int, int]:
    """Return the indices of the outer and inner corner. `outline` runs from the shoulder point to the armpit."""
    axis = _estimate_cuff_direction(outline)
    inward = compute_normals(axis)
    outer_index = max(int(np.argmax(outline[:-1] @ (axis - inward))), 1)
    return outer_index, outer_index + 1 + int(np.argmax(outline[outer_index + 1 :] @ (axis + 0.8 * inward)))
