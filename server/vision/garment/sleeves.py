"""Separates the sleeves from the body. The right sleeve is analysed as the left sleeve of a mirror image."""

from dataclasses import dataclass

import cv2
import numpy as np

from vision.arrays import Points
from vision.body.shape import OUTWARD_SIGNS
from vision.errors import RejectionReason, UnusablePhotoError
from vision.garment.armholes import ArmholeRows
from vision.garment.cutout import Cutout
from vision.garment.outline import (
    compute_arc_fractions,
    compute_arc_lengths,
    fill_between,
    mirror_points,
    sample_polyline,
    smooth_sequence,
    trace_contour,
)
from vision.garment.parts import Sleeve
from vision.garment.shoulders import find_left_seam_top
from vision.garment.side_trim import trim_edge
from vision.garment.underarm import SleeveEvidence, find_underarm_line, transfer_underarm_line
from vision.geometry import compute_distance, compute_normals, normalize_vectors, project_on_polyline
from vision.layer import Layer
from vision.raster import blur_image, dilate_mask, erode_mask, fill_polygon, keep_largest_component, smoothstep

EDGE_FRACTIONS = np.linspace(0, 1, 32)
EDGE_SMOOTHING_SAMPLES = 1.5
FAN_SAMPLE_COUNT = 12
CUT_THICKNESS_PIXELS = 2
# A part continues this far under its neighbour, so that no gap opens along the seam.
SEAM_OVERLAP_PIXELS = 5
# How far folds and quilting may stand out from the smooth outer edge, at each of EDGE_FRACTIONS.
MAX_BUMP_PIXELS = np.interp(EDGE_FRACTIONS, [0.1, 0.3, 0.85, 0.95], [0, 5, 5, 0])
CORNER_BLUR_PIXELS = 2
OUTLINE_ALPHA_RANGE = (0.2, 0.66)
# The fringe of a cut-out has lost its texture, so the outer edge runs inside it.
OUTER_INSET_PIXELS = np.interp(EDGE_FRACTIONS, [0, 0.1], [0, 2.5])
# Shares of the garment's area.
MIN_SLEEVE_AREA = 0.006
MAX_SLEEVE_AREA = 0.33
MIN_PAIR_AREA_RATIO = 0.4
# Anything narrower is a strip of the body's side that came off with the sleeve.
MIN_WIDTH_PIXELS = 12
# Intersection over union between a sleeve and the tube that its edges span, from which it lies straight enough.
MIN_TUBE_OVERLAP = 0.75
MIN_OUTER_TO_INNER_LENGTH = 0.85
# A sleeve with less than this share of the other's area is partly hidden or cropped.
MIN_WHOLE_AREA_RATIO = 0.6
# A sleeve that reaches further than this from the armpit, per armhole depth, may bend before its cuff.
MIN_BENT_SLEEVE_REACH = 1.15
# Shares of that reach that belong to the forearm, and from which the cuff starts.
FOREARM_REACHES = (0.6, 0.8)
CUFF_REACH = 0.88
# Shares of a short sleeve's outline between which its upper edge is straight.
UPPER_EDGE_FRACTIONS = np.array([0.15, 0.42])
# How far the outline may bulge beyond the line between the corners of a cuff, per length of that line.
MAX_CUFF_BULGE = 0.22
# Per chest width. A narrower cuff only seems flared, because the body hides part of the elbow.
MIN_FLARED_CUFF_WIDTH = 0.3
MIN_FLARE = 0.25
MAX_FLARE = 0.7


@dataclass(frozen=True)
class SleeveCut:
    edges: Points  # (2, n, 2): the outer and the inner edge, as in Sleeve
    region: np.ndarray  # boolean, covering the cut-out

    @property
    def is_tube(self) -> bool:
        outer_length, inner_length = (compute_arc_lengths(edge)[-1] for edge in self.edges)
        tube = np.zeros(self.region.shape, np.uint8)
        for start in range(self.edges.shape[1] - 1):
            corners = self.edges[:, start : start + 2].reshape(-1, 2).astype(np.int32)
            cv2.fillConvexPoly(tube, cv2.convexHull(corners), (1,))
        overlap = np.count_nonzero(tube & self.region) / np.count_nonzero(tube | self.region)
        return bool(overlap >= MIN_TUBE_OVERLAP and outer_length >= MIN_OUTER_TO_INNER_LENGTH * inner_length)

    def flip_horizontally(self) -> "SleeveCut":
        return SleeveCut(mirror_points(self.edges, self.region.shape[1]), self.region[:, ::-1])


def cut_sleeves(cutout: Cutout, armhole: ArmholeRows, weakest_evidence: SleeveEvidence) -> list[SleeveCut]:
    """Return the left and the right sleeve, or an empty list."""
    views = [cutout, cutout.flip_horizontally()]
    lines = [find_underarm_line(view, armhole, weakest_evidence) for view in views]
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


def extract_sleeves(cutout: Cutout, cuts: list[SleeveCut]) -> tuple[Sleeve, ...]:
    """Return a sleeve per cut. One that is folded, hidden or cropped is replaced by the other, which the warp mirrors.

    Raises UnusablePhotoError if neither lies straight.
    """
    areas = [cut.region.sum() if cut.is_tube else 0 for cut in cuts]
    if cuts and not any(areas):
        detail = f"neither sleeve reaches MIN_TUBE_OVERLAP={MIN_TUBE_OVERLAP} with the tube between its edges"
        raise UnusablePhotoError(RejectionReason.GARMENT_NOT_FLAT, detail)
    sides = (side if area >= MIN_WHOLE_AREA_RATIO * max(areas) else 1 - side for side, area in enumerate(areas))
    flare = _measure_flare(cuts) if cuts else 0
    return tuple(_extract_sleeve(cutout, cuts[side].edges, side, flare) for side in sides)


def _measure_flare(cuts: list[SleeveCut]) -> float:
    """Return the flare, as in Sleeve, that both sleeves reach."""
    chest_width = np.ptp([cut.edges[1, 0, 0] for cut in cuts])
    widths = np.array([project_on_polyline(cut.edges[0, EDGE_FRACTIONS > 0.5], cut.edges[1])[1] for cut in cuts])
    flare = float(np.min(widths[:, -1] / np.maximum(widths.min(axis=1), 1))) - 1
    is_flared = flare >= MIN_FLARE and widths[:, -1].min() >= MIN_FLARED_CUFF_WIDTH * chest_width
    return min(flare, MAX_FLARE) if is_flared else 0.0


def _extract_sleeve(cutout: Cutout, edges: Points, side: int, flare: float) -> Sleeve:
    """Return the fabric between `edges`. It ends in a straight cuff, however ragged the cut was there."""
    outer_edge, inner_edge = edges
    seam = edges[:, :1] - OUTWARD_SIGNS[side] * np.array([[(SEAM_OVERLAP_PIXELS, 0)], [(1, 0)]])
    solid = fill_between(np.concatenate([seam, edges], axis=1), cutout.alpha.shape)
    # The rows of the warp fan out from the armpit, and cross any hollow in the inner edge.
    solid = np.maximum(solid, fill_polygon(np.vstack([inner_edge[0], outer_edge[:FAN_SAMPLE_COUNT]]), solid.shape))
    bump_edge = outer_edge + MAX_BUMP_PIXELS[:, None] * normalize_vectors(outer_edge - inner_edge)
    bumps = erode_mask(cutout.mask, OUTER_INSET_PIXELS[-1]) * fill_between(
        np.stack([bump_edge, inner_edge]), solid.shape
    )
    alpha = smoothstep(*OUTLINE_ALPHA_RANGE, blur_image(np.maximum(solid, bumps), CORNER_BLUR_PIXELS))
    return Sleeve(Layer.from_colour(cutout.colour, alpha, cutout.box).trim_margins(), outer_edge, inner_edge, flare)


def _cut_left_sleeve(cutout: Cutout, underarm_line: Points) -> SleeveCut | None:
    """Cut straight up from the armpit and down along `underarm_line`. Return None if no sleeve comes off."""
    armpit = underarm_line[0]
    shoulder_point = find_left_seam_top(cutout, armpit)
    cut_line = np.vstack([[shoulder_point[0], 0], shoulder_point, underarm_line])
    pieces = cutout.mask.astype(np.uint8)
    cv2.polylines(pieces, [np.round(cut_line).astype(np.int32)], False, (0,), CUT_THICKNESS_PIXELS)
    remainder = (pieces > 0) & ~keep_largest_component(pieces)
    remainder[:, int(cutout.centre_x) :] = False
    region = keep_largest_component(
        remainder & dilate_mask(erode_mask(remainder, MIN_WIDTH_PIXELS / 2), MIN_WIDTH_PIXELS)
    )
    if not MIN_SLEEVE_AREA < region.sum() / cutout.mask.sum() < MAX_SLEEVE_AREA:
        return None
    outer_edge, inner_edge = _trace_edges(region, shoulder_point, armpit)
    outer_edge += OUTER_INSET_PIXELS[:, None] * normalize_vectors(inner_edge - outer_edge)
    return SleeveCut(np.stack([outer_edge, trim_edge(cutout, inner_edge, outer_edge)]), region)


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
        # On a very short sleeve the cuff starts sooner, at the outermost point.
        corner_fraction = compute_arc_fractions(outline)[outline[:, 0].argmin()]
        start, end = sample_polyline(outline, UPPER_EDGE_FRACTIONS * min(corner_fraction / UPPER_EDGE_FRACTIONS[1], 1))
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
    inner_index = outer_index + 1 + int(np.argmax(outline[outer_index + 1 :] @ (axis + 0.8 * inward)))
    chord = outline[inner_index] - outline[outer_index]
    bulges = (outline[outer_index] - outline[outer_index:inner_index]) @ compute_normals(chord)
    if bulges.max() <= MAX_CUFF_BULGE * np.linalg.norm(chord):
        return outer_index, inner_index
    # One corner was found on the side of the sleeve. The cuff is the longer of the two lines from the bulge.
    corner_index = outer_index + int(bulges.argmax())
    outer_length, inner_length = np.linalg.norm(outline[[outer_index, inner_index]] - outline[corner_index], axis=1)
    return (corner_index, inner_index) if inner_length > outer_length else (outer_index, corner_index)
