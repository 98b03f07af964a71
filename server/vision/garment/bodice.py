"""Splits a top, outer layer or dress into front, back collar and sleeves."""

from collections.abc import Mapping

import numpy as np
from scipy.ndimage import binary_fill_holes, median_filter

from vision.arrays import Mask, Points
from vision.detection.garment_types import GarmentType
from vision.errors import RejectionReason, UnusablePhotoError
from vision.garment import lengths
from vision.garment.attributes import GarmentAttributes, Neckline, SleeveLength
from vision.garment.cutout import Cutout
from vision.garment.hood import fold_hood
from vision.garment.neckline import COLLARLESS_NECKLINES, find_neck_opening, list_plausible_necklines
from vision.garment.outline import (
    compute_arc_lengths,
    fill_between,
    find_column_extents,
    find_row_extents,
    mirror_points,
    smooth_sequence,
)
from vision.garment.parts import Bodice
from vision.garment.shoulders import find_shoulders
from vision.garment.sleeves import SleeveCut, cut_sleeve
from vision.garment.underarm import find_sleeveless_underarm, find_underarm
from vision.labels import Category
from vision.layer import Layer
from vision.raster import dilate_mask, erode_mask, fill_polygon, keep_largest_component

SIDE_EDGE_ROW_COUNT = 24
MIN_CHEST_WIDTH_PIXELS = 80
MAX_SHORT_CUFF_POSITION = 0.32
MIN_SLEEVE_AREA_RATIO = 0.4
# The front continues this far under each sleeve, so that no gap opens along the seam.
SEAM_OVERLAP_PIXELS = 5
# Steepest narrowing per row that counts as the side of a garment; anything steeper is its hem.
MAX_SIDE_SLOPE = 0.3
HEM_CURVES: Mapping[Category, Mapping[float, float]] = {
    Category.TOP: lengths.TOP_LEVEL_BY_CHEST_WIDTHS,
    Category.OUTERWEAR: lengths.OUTERWEAR_LEVEL_BY_CHEST_WIDTHS,
    Category.DRESS: lengths.DRESS_LEVEL_BY_CHEST_WIDTHS,
}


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
    neck_columns = opening.edge[[0, -1], 0]
    is_collarless = opening.neckline in COLLARLESS_NECKLINES
    neck_rows = shoulders.compute_rows(neck_columns)
    if is_collarless:
        neck_rows = np.minimum(neck_rows, opening.edge[[0, -1], 1])
    neck_points = np.column_stack([neck_columns, neck_rows])
    opening_mask = fill_polygon(
        np.vstack([[neck_columns[0], 0], opening.edge, [neck_columns[1], 0]]), cutout.mask.shape
    )

    back_region = dilate_mask(opening_mask, SEAM_OVERLAP_PIXELS)
    if is_collarless:
        back_region[: max(int(neck_rows.min()), 0)] = False

    body_region = _find_body_region(cutout, sleeve_cuts)
    side_edges = _trace_side_edges(body_region, armpits)
    front_alpha = _create_front_alpha(cutout, body_region, side_edges) * (1 - opening_mask)

    body_length = side_edges[0, -1, 1] - neck_points[:, 1].mean()
    hem_level = lengths.evaluate_curve(HEM_CURVES[category], body_length / chest_width)
    cuff_position = _estimate_cuff_position(sleeve_cuts, chest_width, body_length)
    if sleeve_cuts:
        cuff_position = lengths.apply_override(lengths.CUFF_POSITIONS, cuff_position, overrides.sleeve_length)
    if cuff_position == 1:
        # Long sleeves hide part of the chest, which makes the garment seem longer; they are the better ruler.
        sleeve_lengths = body_length / max(cut.length for cut in sleeve_cuts)
        hem_level = min(hem_level, lengths.evaluate_curve(lengths.LEVEL_BY_LONG_SLEEVE_LENGTHS, sleeve_lengths))
    bodice = Bodice(
        front=Layer.from_colour(cutout.colour, front_alpha, cutout.box).trim_margins(),
        back_collar=cutout.extract_layer(back_region),
        neck_points=neck_points,
        neckline_bottom=opening.bottom,
        shoulder_points=shoulders.points,
        side_edges=side_edges,
        hem_level=lengths.apply_override(lengths.HEM_LEVELS, hem_level, overrides.length),
        sleeves=tuple(cut.sleeve for cut in sleeve_cuts),
        cuff_position=cuff_position,
    )
    return bodice, opening.neckline


def _separate_sleeves(
    cutout: Cutout, category: Category, override: SleeveLength | None
) -> tuple[Points, list[SleeveCut]]:
    """Return the armpits and two sleeves or none. The right side is analysed as the left side of a mirror image."""
    centre_x = float(np.nonzero(cutout.mask)[1].mean())
    views = [(cutout, centre_x), (cutout.flip_horizontally(), cutout.width - 1 - centre_x)]
    has_bare_arms = category == Category.DRESS or cutout.is_classified_as(
        GarmentType.SLEEVELESS_TOP, GarmentType.T_SHIRT
    )
    may_hide_sleeves = not has_bare_arms or override == SleeveLength.LONG
    underarms = [find_underarm(view, view_centre_x, may_hide_sleeves) for view, view_centre_x in views]
    cuts = [cut_sleeve(view, underarm) for (view, _), underarm in zip(views, underarms, strict=True)]
    areas = [cut.region.sum() if cut else 0 for cut in cuts]
    if min(areas) < MIN_SLEEVE_AREA_RATIO * max(areas):
        # Sleeves come in pairs, so the side that shows one locates the other.
        missed_side, found_side = np.argsort(areas)
        view, view_centre_x = views[missed_side]
        underarms[missed_side] = underarms[found_side].transfer_to(view, view_centre_x - views[found_side][1])
        cuts[missed_side] = cut_sleeve(view, underarms[missed_side])
    left_cut, right_cut = cuts
    if left_cut and right_cut and override != SleeveLength.SLEEVELESS:
        sleeve_cuts = [left_cut, right_cut.flip_horizontally()]
    else:
        sleeve_cuts = []
        underarms = [find_sleeveless_underarm(view, view_centre_x) for view, view_centre_x in views]
    return np.array([underarms[0].armpit, mirror_points(underarms[1].armpit, cutout.width)]), sleeve_cuts


def _find_body_region(cutout: Cutout, sleeve_cuts: list[SleeveCut]) -> np.ndarray:
    region = cutout.mask.copy()
    for cut in sleeve_cuts:
        region &= ~dilate_mask(cut.region, 1.5)
    return keep_largest_component(region)


def _create_front_alpha(cutout: Cutout, body_region: np.ndarray, side_edges: Points) -> Mask:
    """Return the body's opacity, continued under the sleeves and solid where the segmentation left a hole."""
    region = dilate_mask(body_region, 1.5)
    armhole_rows = slice(int(side_edges[0, 0, 1]))
    region[armhole_rows] = dilate_mask(body_region, SEAM_OVERLAP_PIXELS)[armhole_rows]
    upper_sides = side_edges[:, : SIDE_EDGE_ROW_COUNT // 2]
    interior = np.maximum(erode_mask(binary_fill_holes(body_region), 2), fill_between(upper_sides, region.shape))
    return np.maximum(cutout.alpha * region, interior)


def _trace_side_edges(body_region: np.ndarray, armpits: Points) -> Points:
    left_x, right_x = armpits[:, 0].astype(int)
    hem_y = np.percentile(find_column_extents(body_region)[left_x:right_x, 1], 70)
    armpit_y = min(armpits[:, 1].mean(), hem_y - SIDE_EDGE_ROW_COUNT)
    rows = np.linspace(armpit_y, hem_y, SIDE_EDGE_ROW_COUNT)
    outward = np.array([-1, 1])
    reaches = find_row_extents(body_region)[rows.astype(int)] * outward
    reaches[0] = armpits[:, 0] * outward
    # The median removes belt ends and bows, and the running maximum removes the rounding of the hem.
    reaches = median_filter(reaches, size=(3, 1), mode="nearest")
    ramp = MAX_SIDE_SLOPE * rows[:, None]
    reaches = np.maximum.accumulate(reaches + ramp) - ramp
    columns = smooth_sequence(reaches, 0.8) * outward
    return np.stack([np.column_stack([side_columns, rows]) for side_columns in columns.T])


def _estimate_cuff_position(sleeve_cuts: list[SleeveCut], chest_width: float, body_length: float) -> float:
    if not sleeve_cuts:
        return 0
    outer_length = max(cut.length for cut in sleeve_cuts)
    inner_length = max(compute_arc_lengths(cut.sleeve.inner_edge)[-1] for cut in sleeve_cuts)
    position = min(
        lengths.evaluate_curve(lengths.CUFF_POSITION_BY_OUTER_EDGE, outer_length / chest_width),
        lengths.evaluate_curve(lengths.CUFF_POSITION_BY_INNER_EDGE, inner_length / chest_width),
    )
    if position <= MAX_SHORT_CUFF_POSITION:
        return position
    # Per chest width, the long sleeves of a boxy garment look like three-quarter sleeves.
    position = max(position, lengths.evaluate_curve(lengths.CUFF_POSITION_BY_BODY_LENGTHS, outer_length / body_length))
    return 1 if lengths.find_nearest_label(lengths.CUFF_POSITIONS, position) == SleeveLength.LONG else position
