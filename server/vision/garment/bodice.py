"""Splits a top, outer layer or dress into front, back collar and sleeves."""

import numpy as np
from scipy.ndimage import binary_fill_holes, median_filter

from vision.arrays import Mask, Points
from vision.body.shape import OUTWARD_SIGNS
from vision.detection.garment_types import GarmentType
from vision.errors import RejectionReason, UnusablePhotoError
from vision.garment.armholes import estimate_armhole_rows, find_bare_armpits, has_bare_armholes
from vision.garment.attributes import GarmentAttributes, Neckline, SleeveLength
from vision.garment.cutout import Cutout
from vision.garment.hood import fold_hood
from vision.garment.lengths import estimate_bodice_lengths
from vision.garment.neckline import COLLARLESS_NECKLINES, NeckOpening, find_neck_opening, list_plausible_necklines
from vision.garment.outline import (
    create_edges,
    fill_above,
    fill_between,
    find_column_extents,
    find_row_extents,
    smooth_sequence,
)
from vision.garment.parts import Bodice
from vision.garment.shoulders import Shoulders, find_shoulders
from vision.garment.sleeves import CUT_THICKNESS_PIXELS, SleeveCut, cut_sleeves
from vision.labels import Category
from vision.layer import Layer
from vision.raster import dilate_mask, erode_mask, keep_largest_component

SIDE_EDGE_ROW_COUNT = 24
SIDE_EDGE_SMOOTHING_ROWS = 0.8
HEM_ROW_COUNT = 4
HEM_PERCENTILE = 70
MIN_CHEST_WIDTH_PIXELS = 80
# A part continues this far under its neighbour, so that no gap opens along the seam.
SEAM_OVERLAP_PIXELS = 5
# Steepest narrowing per row that counts as the side of a garment; anything steeper is its hem.
MAX_SIDE_SLOPE = 0.3


def analyze_bodice(cutout: Cutout, category: Category, overrides: GarmentAttributes) -> tuple[Bodice, Neckline]:
    armpits, sleeve_cuts = _separate_sleeves(cutout, category, overrides.sleeve_length)
    chest_width = armpits[1, 0] - armpits[0, 0]
    if chest_width < MIN_CHEST_WIDTH_PIXELS:
        detail = f"chest width {chest_width:.0f} is below MIN_CHEST_WIDTH_PIXELS={MIN_CHEST_WIDTH_PIXELS}"
        raise UnusablePhotoError(RejectionReason.GARMENT_NOT_FLAT, detail)

    shoulders = find_shoulders(cutout, armpits, has_sleeves=bool(sleeve_cuts))
    necklines = [overrides.neckline] if overrides.neckline else list_plausible_necklines(cutout, shoulders)
    if necklines == [Neckline.HOOD]:
        cutout = fold_hood(cutout, shoulders)
    opening = find_neck_opening(cutout, shoulders, necklines, may_have_lapels=category == Category.OUTERWEAR)
    neck_points = _find_neck_points(opening, shoulders)

    body_region = _find_body_region(cutout, sleeve_cuts)
    side_edges = _trace_side_edges(body_region, armpits)
    front_alpha = _create_body_alpha(cutout, body_region, side_edges)
    if sleeve_cuts:
        yoke_edges = np.stack([neck_points, shoulders.points, armpits], axis=1)
        front_alpha = _straighten_shoulders(front_alpha, yoke_edges, opening.neckline)
    front_alpha *= 1 - fill_above(opening.edge, body_region.shape)
    sleeves = tuple(cut.sleeve for cut in sleeve_cuts)
    body_length = side_edges[0, -1, 1] - neck_points[:, 1].mean()
    hem_level, cuff_position = estimate_bodice_lengths(category, chest_width, body_length, sleeves, overrides)
    bodice = Bodice(
        front=Layer.from_colour(cutout.colour, front_alpha, cutout.box).trim_margins(),
        back_collar=_extract_back_collar(cutout, opening, neck_points),
        neck_points=neck_points,
        neckline_bottom=opening.bottom,
        shoulder_points=shoulders.points,
        side_edges=side_edges,
        hem_level=hem_level,
        sleeves=sleeves,
        cuff_position=cuff_position,
    )
    return bodice, opening.neckline


def _separate_sleeves(
    cutout: Cutout, category: Category, override: SleeveLength | None
) -> tuple[Points, list[SleeveCut]]:
    """Return the armpits, and two sleeves or none."""
    armhole = estimate_armhole_rows(cutout)
    may_hide_sleeves = override == SleeveLength.LONG or not (
        category == Category.DRESS
        or has_bare_armholes(cutout, armhole)
        or cutout.is_classified_as(GarmentType.SLEEVELESS_TOP, GarmentType.T_SHIRT)
    )
    cuts = [] if override == SleeveLength.SLEEVELESS else cut_sleeves(cutout, armhole, may_hide_sleeves)
    return (np.array([cut.sleeve.inner_edge[0] for cut in cuts]) if cuts else find_bare_armpits(cutout, armhole)), cuts


def _find_neck_points(opening: NeckOpening, shoulders: Shoulders) -> Points:
    columns, outline_rows = opening.edge[[0, -1]].T
    rows = shoulders.compute_rows(columns)
    return np.column_stack(
        [columns, np.minimum(rows, outline_rows) if opening.neckline in COLLARLESS_NECKLINES else rows]
    )


def _extract_back_collar(cutout: Cutout, opening: NeckOpening, neck_points: Points) -> Layer:
    region = dilate_mask(fill_above(opening.edge, cutout.mask.shape), SEAM_OVERLAP_PIXELS)
    if opening.neckline in COLLARLESS_NECKLINES:
        # Only a hanger rises above the neck points.
        region[: max(int(neck_points[:, 1].min()), 0)] = False
    return cutout.extract_layer(region)


def _find_body_region(cutout: Cutout, sleeve_cuts: list[SleeveCut]) -> np.ndarray:
    region = cutout.mask.copy()
    for cut in sleeve_cuts:
        region &= ~dilate_mask(cut.region, CUT_THICKNESS_PIXELS)
    return keep_largest_component(region)


def _create_body_alpha(cutout: Cutout, body_region: np.ndarray, side_edges: Points) -> Mask:
    """Return the body's opacity, continued under the sleeves and solid where the segmentation left a hole."""
    region = dilate_mask(body_region, CUT_THICKNESS_PIXELS)
    armhole_rows = slice(int(side_edges[0, 0, 1]))
    region[armhole_rows] = dilate_mask(body_region, SEAM_OVERLAP_PIXELS)[armhole_rows]
    interior = erode_mask(binary_fill_holes(body_region), CUT_THICKNESS_PIXELS)
    between_sides = fill_between(side_edges[:, :-HEM_ROW_COUNT], region.shape)
    return np.maximum(cutout.alpha * region, np.maximum(interior, between_sides))


def _straighten_shoulders(alpha: Mask, yoke_edges: Points, neckline: Neckline) -> Mask:
    """A body fills out the sags and bumps of an empty garment. `yoke_edges` are neck, shoulder and armpit points."""
    if neckline in COLLARLESS_NECKLINES:
        alpha = alpha * (1 - fill_above(np.vstack([yoke_edges[0, 1::-1], yoke_edges[1, :2]]), alpha.shape))
    return np.maximum(alpha, fill_between(yoke_edges, alpha.shape))


def _trace_side_edges(body_region: np.ndarray, armpits: Points) -> Points:
    left_x, right_x = armpits[:, 0].astype(int)
    hem_y = np.percentile(find_column_extents(body_region)[left_x:right_x, 1], HEM_PERCENTILE)
    rows = np.linspace(min(armpits[:, 1].mean(), hem_y - SIDE_EDGE_ROW_COUNT), hem_y, SIDE_EDGE_ROW_COUNT)
    reaches = find_row_extents(body_region)[rows.astype(int)] * OUTWARD_SIGNS
    reaches[0] = armpits[:, 0] * OUTWARD_SIGNS
    # The median removes belt ends and bows, and the running maximum removes the rounding of the hem.
    reaches = median_filter(reaches, size=(3, 1), mode="nearest")
    ramp = MAX_SIDE_SLOPE * rows[:, None]
    columns = smooth_sequence(np.maximum.accumulate(reaches + ramp) - ramp, SIDE_EDGE_SMOOTHING_ROWS) * OUTWARD_SIGNS
    return create_edges(columns, rows)
