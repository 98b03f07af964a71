"""Separates the sleeves from the body. The right sleeve is analysed as the left sleeve of a mirror image."""

from dataclasses import dataclass

import cv2
import numpy as np

from vision.arrays import FloatArray, Points
from vision.body.shape import OUTWARD_SIGNS
from vision.errors import RejectionReason, UnusablePhotoError
from vision.garment.cutout import Cutout
from vision.garment.landmarks import Landmarks
from vision.garment.outline import (
    compute_arc_lengths,
    fill_between,
    find_nearest_index,
    measure_turns,
    mirror_points,
    sample_polyline,
    smooth_sequence,
    trace_contour,
)
from vision.garment.parts import Sleeve
from vision.garment.shoulders import find_left_seam_top
from vision.garment.side_trim import trim_edge
from vision.garment.underarm import find_underarm_line
from vision.geometry import compute_distance, normalize_vectors, project_on_polyline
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
ARMPIT_PATCH_RADIUS_PIXELS = 6
OUTLINE_ALPHA_RANGE = (0.2, 0.66)
# The fringe of a cut-out has lost its texture, so the outer edge runs inside it.
OUTER_INSET_PIXELS = np.interp(EDGE_FRACTIONS, [0, 0.1], [0, 2.5])
# Shares of the garment's area.
MIN_SLEEVE_AREA = 0.006
MAX_SLEEVE_AREA = 0.33
# Anything narrower is a strip of the body's side that came off with the sleeve.
MIN_WIDTH_PIXELS = 12
# Intersection over union between a sleeve and the tube that its edges span, from which it lies straight enough.
MIN_TUBE_OVERLAP = 0.75
MIN_OUTER_TO_INNER_LENGTH = 0.85
# Per length of the armhole. A sleeve with a shorter inner edge is too short to be bent.
MAX_CAP_INNER_LENGTH = 0.35
# A sleeve with less than this share of the other's area is partly hidden or cropped.
MIN_WHOLE_AREA_RATIO = 0.6
# The outer edge of a sleeve that hangs is longer than the inner edge by this share of the armhole.
HANGING_LENGTH_DIFFERENCE = 0.85
MAX_TUCKED_SHARE = 0.7
CORNER_SCALE_PIXELS = 10
# A sharp corner wins over a straight outline that is this much nearer to the detected corner of a cuff.
CORNER_BONUS_PIXELS = 30
# Per chest width. A narrower cuff only seems flared, because the body hides part of the elbow.
MIN_FLARED_CUFF_WIDTH = 0.3
# A sleeve that stays wider than this down to its cuff hangs like a flared one.
MAX_FITTED_WIDTH = 0.28
MIN_FLARE = 0.25
MAX_FLARE = 0.7


@dataclass(frozen=True)
class SleeveCut:
    edges: Points  # (2, n, 2): the outer and the inner edge, as in Sleeve
    region: np.ndarray  # boolean, covering the cut-out

    @property
    def lengths(self) -> FloatArray:
        """Of the outer and the inner edge."""
        return np.array([compute_arc_lengths(edge)[-1] for edge in self.edges])

    @property
    def is_tube(self) -> bool:
        outer_length, inner_length = self.lengths
        if inner_length < MAX_CAP_INNER_LENGTH * compute_distance(*self.edges[:, 0]):
            return True
        tube = np.zeros(self.region.shape, np.uint8)
        for start in range(self.edges.shape[1] - 1):
            corners = self.edges[:, start : start + 2].reshape(-1, 2).astype(np.int32)
            cv2.fillConvexPoly(tube, cv2.convexHull(corners), (1,))
        overlap = np.count_nonzero(tube & self.region) / np.count_nonzero(tube | self.region)
        return bool(overlap >= MIN_TUBE_OVERLAP and outer_length >= MIN_OUTER_TO_INNER_LENGTH * inner_length)

    def flip_horizontally(self) -> "SleeveCut":
        return SleeveCut(mirror_points(self.edges, self.region.shape[1]), self.region[:, ::-1])


def cut_sleeves(cutout: Cutout, landmarks: Landmarks) -> list[SleeveCut]:
    """Return the left and the right sleeve, or an empty list."""
    left_cut = _cut_left_sleeve(cutout, landmarks)
    right_cut = _cut_left_sleeve(cutout.flip_horizontally(), landmarks.flip_horizontally(cutout.width))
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
    return tuple(_extract_sleeve(cutout, _tuck_underarm(cuts[side]), side, flare) for side in sides)


def _tuck_underarm(cut: SleeveCut) -> Points:
    """Return the edges without the wedge of a spread sleeve that folds into the armpit when the arm hangs.

    The warp would otherwise shear the sleeve's pattern to fit that wedge in.
    """
    outer_length, inner_length = cut.lengths
    excess = HANGING_LENGTH_DIFFERENCE * compute_distance(*cut.edges[:, 0]) - (outer_length - inner_length)
    share = np.clip(excess / max(inner_length, 1), 0, MAX_TUCKED_SHARE)
    return np.stack([cut.edges[0], sample_polyline(cut.edges[1], share + (1 - share) * EDGE_FRACTIONS)])


def _measure_flare(cuts: list[SleeveCut]) -> float:
    """Return the flare, as in Sleeve, that both sleeves reach."""
    chest_width = np.ptp([cut.edges[1, 0, 0] for cut in cuts])
    widths = np.array([project_on_polyline(cut.edges[0, EDGE_FRACTIONS > 0.5], cut.edges[1])[1] for cut in cuts])
    flare = float(np.min(widths[:, -1] / np.clip(widths.min(axis=1), 1, MAX_FITTED_WIDTH * chest_width))) - 1
    is_flared = flare >= MIN_FLARE and widths[:, -1].min() >= MIN_FLARED_CUFF_WIDTH * chest_width
    return min(flare, MAX_FLARE) if is_flared else 0.0


def _extract_sleeve(cutout: Cutout, edges: Points, side: int, flare: float) -> Sleeve:
    """Return the fabric between `edges`. It ends in a straight cuff, however ragged the cut was there."""
    outer_edge, inner_edge = edges
    seam = edges[:, :1] - OUTWARD_SIGNS[side] * np.array([[(SEAM_OVERLAP_PIXELS, 0)], [(1, 0)]])
    solid = fill_between(np.concatenate([seam, edges], axis=1), cutout.alpha.shape)
    # The rows of the warp fan out from the armpit, and cross any hollow in the inner edge.
    solid = np.maximum(solid, fill_polygon(np.vstack([inner_edge[0], outer_edge[:FAN_SAMPLE_COUNT]]), solid.shape))
    # The warp magnifies the armpit of a short sleeve, so a rounded corner there would become a hole.
    patch_centre = inner_edge[0] + ARMPIT_PATCH_RADIUS_PIXELS / 2 * normalize_vectors(outer_edge[0] - inner_edge[0])
    cv2.circle(solid, np.round(patch_centre).astype(int).tolist(), ARMPIT_PATCH_RADIUS_PIXELS, (1,), cv2.FILLED)
    bump_edge = outer_edge + MAX_BUMP_PIXELS[:, None] * normalize_vectors(outer_edge - inner_edge)
    bumps = erode_mask(cutout.mask, OUTER_INSET_PIXELS[-1]) * fill_between(
        np.stack([bump_edge, inner_edge]), solid.shape
    )
    alpha = smoothstep(*OUTLINE_ALPHA_RANGE, blur_image(np.maximum(solid, bumps), CORNER_BLUR_PIXELS))
    return Sleeve(Layer.from_colour(cutout.colour, alpha, cutout.box).trim_margins(), outer_edge, inner_edge, flare)


def _cut_left_sleeve(cutout: Cutout, landmarks: Landmarks) -> SleeveCut | None:
    """Cut straight up from the armpit and down along the underarm line. Return None if no sleeve comes off."""
    underarm_line = find_underarm_line(cutout, landmarks)
    armpit = underarm_line[0]
    shoulder_point = find_left_seam_top(cutout, armpit, landmarks)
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
    outer_edge, inner_edge = _trace_edges(region, shoulder_point, armpit, landmarks.cuffs[0])
    outer_edge += OUTER_INSET_PIXELS[:, None] * normalize_vectors(inner_edge - outer_edge)
    return SleeveCut(np.stack([outer_edge, trim_edge(cutout, inner_edge, outer_edge)]), region)


def _trace_edges(region: np.ndarray, shoulder_point: Points, armpit: Points, cuff: Points) -> tuple[Points, Points]:
    contour = trace_contour(region)
    contour = np.roll(contour, -find_nearest_index(contour, shoulder_point), axis=0)
    armpit_index = max(find_nearest_index(contour, armpit), 2)
    outline = np.vstack([shoulder_point, contour[1:armpit_index], armpit])
    outer_index, inner_index = _find_cuff_corners(outline, cuff)
    edges = (outline[: outer_index + 1], outline[inner_index:][::-1])
    outer_edge, inner_edge = (
        smooth_sequence(sample_polyline(edge, EDGE_FRACTIONS), EDGE_SMOOTHING_SAMPLES) for edge in edges
    )
    return outer_edge, inner_edge


def _find_cuff_corners(outline: Points, cuff: Points) -> tuple[int, int]:
    """Return the indices of the outer and inner corner. `outline` runs from the shoulder point to the armpit."""
    bonuses = CORNER_BONUS_PIXELS * measure_turns(outline, CORNER_SCALE_PIXELS)
    outer_costs, inner_costs = np.linalg.norm(outline - cuff[:, None], axis=2) - bonuses
    outer_index = 1 + int(outer_costs[1:-1].argmin())
    return outer_index, outer_index + 1 + int(inner_costs[outer_index + 1 :].argmin())
