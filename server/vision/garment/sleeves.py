"""Separates the sleeves from the body. The right sleeve is analysed as the left sleeve of a mirror image."""

from dataclasses import dataclass

import cv2
import numpy as np

from vision.arrays import FloatArray, Points
from vision.body.shape import OUTWARD_SIGNS
from vision.detection.garment_types import GarmentType
from vision.errors import RejectionReason, UnusablePhotoError
from vision.garment.cutout import Cutout
from vision.garment.landmarks import Landmarks
from vision.garment.lengths import evaluate_curve
from vision.garment.outline import compute_arc_lengths, fill_between, mirror_points
from vision.garment.parts import Sleeve
from vision.garment.shoulders import find_left_seam_top
from vision.garment.side_trim import trim_edge
from vision.garment.sleeve_edges import EDGE_FRACTIONS, extend_short_sleeve, trace_edges, tuck_underarm
from vision.garment.sleeve_widening import measure_upper_width, widen_sleeve
from vision.garment.underarm import find_underarm_line
from vision.geometry import compute_distance, normalize_vectors, project_on_polyline
from vision.layer import Layer
from vision.raster import blur_image, dilate_mask, erode_mask, fill_polygon, keep_largest_component, smoothstep

CUT_THICKNESS_PIXELS = 2
# The share of the outer edge whose rows start at the armpit, by the inner edge's length per the outer edge's.
FAN_SHARE_BY_LENGTH_RATIO = {0.25: 1.0, 0.7: 0.37}
# A part continues this far under its neighbour, so that no gap opens along the seam.
SEAM_OVERLAP_PIXELS = 5
# How far folds and quilting may stand out from the smooth outer edge, at each of EDGE_FRACTIONS.
MAX_BUMP_PIXELS = np.interp(EDGE_FRACTIONS, [0.1, 0.3, 0.85, 0.95], [0, 5, 5, 0])
CORNER_BLUR_PIXELS = 2
ARMPIT_PATCH_RADIUS_PIXELS = 6
OUTLINE_ALPHA_RANGE = (0.2, 0.66)
# The fringe of a cut-out has lost its texture, so the outer edge runs inside it.
OUTER_INSET_PIXELS = np.interp(EDGE_FRACTIONS, [0, 0.1], [0, 2.5])
# Share of the way from the top of the seam to the neck that a short sleeve may take from the shoulder.
MAX_SHOULDER_SHARE = 0.55
# Shares of the garment's area.
MIN_SLEEVE_AREA = 0.006
MAX_SLEEVE_AREA = 0.33
# Anything narrower is a strip of the body's side that came off with the sleeve.
MIN_WIDTH_PIXELS = 12
# Intersection over union between a sleeve and the tube that its edges span, from which it lies straight enough.
MIN_TUBE_OVERLAP = 0.75
MIN_OUTER_TO_INNER_LENGTH = 0.85
# Per length of the armhole. A sleeve with a shorter outer or inner edge is too short to be bent.
MAX_CAP_LENGTHS = np.array([0.8, 0.35])
# Per length of the outer edge. A part that rejoins the body this near to its end is a drape, which has no cuff.
MAX_DRAPE_END_DISTANCE = 0.2
# A sleeve with less than this share of the other's area is partly hidden or cropped.
MIN_WHOLE_AREA_RATIO = 0.6
# One with less than this share of the other's width round the upper arm is turned away or twisted.
MIN_WHOLE_WIDTH_RATIO = 0.75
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
    shoulder_limit: Points  # (2,), on the outline between the seam and the neck

    @property
    def lengths(self) -> FloatArray:
        """Of the outer and the inner edge."""
        return np.array([compute_arc_lengths(edge)[-1] for edge in self.edges])

    @property
    def is_tube(self) -> bool:
        outer_length, inner_length = self.lengths
        if (self.lengths < MAX_CAP_LENGTHS * compute_distance(*self.edges[:, 0])).any():
            return True
        tube = np.zeros(self.region.shape, np.uint8)
        for start in range(self.edges.shape[1] - 1):
            corners = self.edges[:, start : start + 2].reshape(-1, 2).astype(np.int32)
            cv2.fillConvexPoly(tube, cv2.convexHull(corners), (1,))
        overlap = np.count_nonzero(tube & self.region) / np.count_nonzero(tube | self.region)
        return bool(overlap >= MIN_TUBE_OVERLAP and outer_length >= MIN_OUTER_TO_INNER_LENGTH * inner_length)

    @property
    def is_drape(self) -> bool:
        return bool(compute_distance(self.edges[0, -1], self.edges[1, 0]) < MAX_DRAPE_END_DISTANCE * self.lengths[0])

    def flip_horizontally(self) -> "SleeveCut":
        width = self.region.shape[1]
        return SleeveCut(
            mirror_points(self.edges, width), self.region[:, ::-1], mirror_points(self.shoulder_limit, width)
        )


def cut_sleeves(cutout: Cutout, landmarks: Landmarks) -> list[SleeveCut]:
    """Return the left and the right sleeve, or an empty list."""
    left_cut = _cut_left_sleeve(cutout, landmarks)
    right_cut = _cut_left_sleeve(cutout.flip_horizontally(), landmarks.flip_horizontally(cutout.width))
    if left_cut is None or right_cut is None:
        return []
    # The sleeves of a boxy T-shirt can lie as close to its body as a drape does.
    if left_cut.is_drape and right_cut.is_drape and not cutout.is_classified_as(GarmentType.T_SHIRT):
        return []
    return [left_cut, right_cut.flip_horizontally()]


def extract_sleeves(cutout: Cutout, cuts: list[SleeveCut]) -> tuple[Sleeve, ...]:
    """Return a sleeve per cut. One that is folded, hidden or cropped is replaced by the other, which the warp mirrors.

    Raises UnusablePhotoError if neither lies straight.
    """
    if not cuts:
        return ()
    chest_width = float(np.ptp([cut.edges[1, 0, 0] for cut in cuts]))
    flare = _measure_flare(cuts, chest_width)
    return tuple(_extract_sleeve(cutout, cuts[side], side, chest_width, flare) for side in _select_sides(cuts))


def _select_sides(cuts: list[SleeveCut]) -> list[int]:
    """Return the index of the cut to use for the left and for the right arm."""
    areas = np.array([cut.region.sum() if cut.is_tube else 0 for cut in cuts])
    if not areas.any():
        detail = f"neither sleeve reaches MIN_TUBE_OVERLAP={MIN_TUBE_OVERLAP} with the tube between its edges"
        raise UnusablePhotoError(RejectionReason.GARMENT_NOT_FLAT, detail)
    is_whole = areas >= MIN_WHOLE_AREA_RATIO * areas.max()
    widths = is_whole * np.array([measure_upper_width(cut.edges) for cut in cuts])
    return [side if width >= MIN_WHOLE_WIDTH_RATIO * widths.max() else 1 - side for side, width in enumerate(widths)]


def _measure_flare(cuts: list[SleeveCut], chest_width: float) -> float:
    """Return the flare, as in Sleeve, that both sleeves reach."""
    widths = np.array([project_on_polyline(cut.edges[0, EDGE_FRACTIONS > 0.5], cut.edges[1])[1] for cut in cuts])
    flare = float(np.min(widths[:, -1] / np.clip(widths.min(axis=1), 1, MAX_FITTED_WIDTH * chest_width))) - 1
    is_flared = flare >= MIN_FLARE and widths[:, -1].min() >= MIN_FLARED_CUFF_WIDTH * chest_width
    return min(flare, MAX_FLARE) if is_flared else 0.0


def _extract_sleeve(cutout: Cutout, cut: SleeveCut, side: int, chest_width: float, flare: float) -> Sleeve:
    edges = extend_short_sleeve(tuck_underarm(cut.edges), cut.shoulder_limit, chest_width, side)
    cutout, edges = widen_sleeve(cutout, edges, side)
    return Sleeve(_extract_layer(cutout, edges, side), edges[0], edges[1], flare)


def _extract_layer(cutout: Cutout, edges: Points, side: int) -> Layer:
    """Return the fabric between `edges`. It ends in a straight cuff, however ragged the cut was there."""
    outer_edge, inner_edge = edges
    seam = edges[:, :1] - OUTWARD_SIGNS[side] * np.array([[(SEAM_OVERLAP_PIXELS, 0)], [(1, 0)]])
    solid = fill_between(np.concatenate([seam, edges], axis=1), cutout.alpha.shape)
    # The rows of the warp fan out from the armpit, and cross any hollow in the inner edge.
    outer_length, inner_length = (compute_arc_lengths(edge)[-1] for edge in edges)
    is_in_fan = evaluate_curve(FAN_SHARE_BY_LENGTH_RATIO, inner_length / outer_length) >= EDGE_FRACTIONS
    solid = np.maximum(solid, fill_polygon(np.vstack([inner_edge[0], outer_edge[is_in_fan]]), solid.shape))
    # The warp magnifies the armpit of a short sleeve, so a rounded corner there would become a hole.
    patch_centre = inner_edge[0] + ARMPIT_PATCH_RADIUS_PIXELS / 2 * normalize_vectors(outer_edge[0] - inner_edge[0])
    cv2.circle(solid, np.round(patch_centre).astype(int).tolist(), ARMPIT_PATCH_RADIUS_PIXELS, (1,), cv2.FILLED)
    bump_edge = outer_edge + MAX_BUMP_PIXELS[:, None] * normalize_vectors(outer_edge - inner_edge)
    bumps = erode_mask(cutout.mask, OUTER_INSET_PIXELS[-1]) * fill_between(
        np.stack([bump_edge, inner_edge]), solid.shape
    )
    alpha = smoothstep(*OUTLINE_ALPHA_RANGE, blur_image(np.maximum(solid, bumps), CORNER_BLUR_PIXELS))
    return Layer.from_colour(cutout.colour, alpha, cutout.box).trim_margins()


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
    outer_edge, inner_edge = trace_edges(region, shoulder_point, armpit, landmarks.cuffs[0])
    outer_edge += OUTER_INSET_PIXELS[:, None] * normalize_vectors(inner_edge - outer_edge)
    limit_x = int(shoulder_point[0] + MAX_SHOULDER_SHARE * max(landmarks.neck[0, 0] - shoulder_point[0], 0))
    shoulder_limit = np.array([limit_x, cutout.column_tops[limit_x] + OUTER_INSET_PIXELS[-1]])
    return SleeveCut(np.stack([outer_edge, trim_edge(cutout, inner_edge, outer_edge)]), region, shoulder_limit)
