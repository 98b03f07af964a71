"""Splits a top, outer layer or dress into front, back collar and sleeves."""

from dataclasses import replace

import numpy as np
from scipy.ndimage import binary_fill_holes

from vision.arrays import Mask, Points
from vision.detection.garment_types import GarmentType
from vision.garment.armholes import estimate_armhole_rows, find_bare_armpits, has_bare_armholes
from vision.garment.attributes import GarmentAttributes, Neckline, SleeveLength
from vision.garment.cutout import Cutout
from vision.garment.fastening import find_off_centre_zip, trace_front_edges
from vision.garment.finishing import finish_neck_opening, smooth_armpits
from vision.garment.hood import FOLDED_HALF_WIDTH, fold_hood
from vision.garment.lengths import estimate_bodice_lengths
from vision.garment.neck_types import COLLARLESS_NECKLINES, list_plausible_necklines
from vision.garment.neckline import NeckOpening, find_neck_opening
from vision.garment.outline import fill_above, fill_between
from vision.garment.parts import Bodice
from vision.garment.shoulders import Shoulders, find_sleeved_shoulders, find_sleeveless_shoulders
from vision.garment.sleeves import CUT_THICKNESS_PIXELS, SEAM_OVERLAP_PIXELS, SleeveCut, cut_sleeves, extract_sleeves
from vision.garment.straps import redraw_thin_straps
from vision.garment.tags import remove_tags
from vision.garment.trunk import Trunk, trace_trunk
from vision.garment.underarm import SleeveEvidence
from vision.garment.validation import check_chest_width
from vision.labels import Category
from vision.layer import Layer
from vision.raster import blur_image, dilate_mask, erode_mask, keep_largest_component, smoothstep

# Offsets from the neck's centre, in half chest widths, between which a collar ends.
COLLAR_END_OFFSETS = (FOLDED_HALF_WIDTH, FOLDED_HALF_WIDTH + 0.15)
# In half chest widths. Whatever rises further above the shoulder lines of a collarless garment is a hanger.
MAX_NECKBAND_RISE = 0.08
CUT_BLUR_PIXELS = 0.8
# The opening of a turned collar is off the centre by this share of its zip's offset.
COLLAR_TURN_SHARE = 0.6
LONG_SLEEVED_TYPES = (
    GarmentType.LONG_SLEEVE,
    GarmentType.SHIRT,
    GarmentType.HOODIE,
    GarmentType.JACKET,
    GarmentType.BLAZER,
)


def analyze_bodice(cutout: Cutout, category: Category, overrides: GarmentAttributes) -> Bodice:
    sleeve_cuts = _separate_sleeves(cutout, category, overrides.sleeve_length)
    if sleeve_cuts:
        seam_tops, armpits = np.stack([cut.edges[:, 0] for cut in sleeve_cuts], axis=1)
        check_chest_width(armpits)
        shoulders = find_sleeved_shoulders(cutout, seam_tops, np.ptp(armpits[:, 0]) / 2)
    else:
        cutout = redraw_thin_straps(cutout, _find_bare_armpits(cutout))
        armpits = _find_bare_armpits(cutout)
        shoulders = find_sleeveless_shoulders(cutout, armpits)

    zip_ends = find_off_centre_zip(cutout, shoulders) if category == Category.OUTERWEAR else None
    front_x = shoulders.centre_x if zip_ends is None else zip_ends[0, 0]
    cutout, opening = _prepare_neck(cutout, shoulders, front_x, category, overrides.neckline)
    neck_points = _find_neck_points(cutout, opening, shoulders)
    body_region = _find_body_region(cutout, sleeve_cuts)
    trunk = trace_trunk(cutout, body_region, armpits)
    alpha = _create_body_alpha(cutout, body_region, trunk)
    if sleeve_cuts:
        cutout = smooth_armpits(cutout, armpits)
        # A body fills out the sags of an empty garment.
        alpha = np.maximum(alpha, fill_between(np.stack([neck_points, shoulders.points, armpits], axis=1), alpha.shape))
    alpha *= 1 - _create_cut_mask(opening, neck_points, shoulders, alpha.shape)

    sleeves = extract_sleeves(cutout, sleeve_cuts)
    unit, hem_centre = shoulders.half_width, trunk.side_edges[:, -1].mean(axis=0)
    body_length = hem_centre[1] - neck_points[:, 1].mean()
    shoulder_width = _measure_shoulder_width(cutout, opening, has_sleeves=bool(sleeves))
    hem_level, cuff_position = estimate_bodice_lengths(
        category, 2 * unit, shoulder_width, body_length, sleeves, overrides
    )
    front_edges = None
    if category == Category.OUTERWEAR:
        front_edges = trace_front_edges(cutout, opening, zip_ends, hem_centre, hem_level, unit)
    return Bodice(
        front=Layer.from_colour(cutout.colour, alpha, cutout.box).trim_margins(),
        back_collar=_extract_back_collar(cutout, opening, neck_points),
        neckline=opening.neckline,
        neck_points=neck_points,
        neckline_bottom=opening.bottom,
        shoulder_points=shoulders.points,
        side_edges=trunk.side_edges,
        front_edges=front_edges,
        hem_level=hem_level,
        hem_sag=trunk.hem_sag,
        sleeves=sleeves,
        cuff_position=cuff_position,
    )


def _separate_sleeves(cutout: Cutout, category: Category, override: SleeveLength | None) -> list[SleeveCut]:
    """Return two sleeves or none."""
    if override == SleeveLength.SLEEVELESS:
        return []
    armhole = estimate_armhole_rows(cutout)
    if override == SleeveLength.LONG:
        evidence = SleeveEvidence.CREASE
    elif (
        category == Category.DRESS
        or has_bare_armholes(cutout, armhole)
        or cutout.is_classified_as(GarmentType.SLEEVELESS_TOP)
    ):
        evidence = SleeveEvidence.NOTCH
    elif category == Category.OUTERWEAR or cutout.is_classified_as(*LONG_SLEEVED_TYPES):
        evidence = SleeveEvidence.CREASE
    else:
        evidence = SleeveEvidence.STEP
    cuts = cut_sleeves(cutout, armhole, evidence)
    if cuts or category != Category.TOP or not cutout.is_classified_as(GarmentType.T_SHIRT, GarmentType.POLO):
        return cuts
    cap_cuts = cut_sleeves(cutout, armhole, SleeveEvidence.SLIGHT_STEP)
    return cap_cuts if any(cut.is_tube for cut in cap_cuts) else []


def _find_bare_armpits(cutout: Cutout) -> Points:
    armpits = find_bare_armpits(cutout, estimate_armhole_rows(cutout))
    check_chest_width(armpits)
    return armpits


def _prepare_neck(
    cutout: Cutout, shoulders: Shoulders, front_x: float, category: Category, override: Neckline | None
) -> tuple[Cutout, NeckOpening]:
    """Return the cut-out as it is worn, with its hood down and without tags, and its neck opening round `front_x`."""
    is_outerwear = category == Category.OUTERWEAR
    necklines = [override] if override else list_plausible_necklines(cutout, shoulders, is_outerwear)
    if necklines == [Neckline.HOOD]:
        cutout = fold_hood(cutout, shoulders)
    else:
        front_x = shoulders.centre_x + COLLAR_TURN_SHARE * (front_x - shoulders.centre_x)
    opening = find_neck_opening(
        cutout, replace(shoulders, centre_x=front_x), necklines, may_have_lapels=is_outerwear, may_be_open=not override
    )
    cutout = remove_tags(cutout, opening, shoulders.half_width)
    return finish_neck_opening(cutout, opening, shoulders.half_width), opening


def _measure_shoulder_width(cutout: Cutout, opening: NeckOpening, has_sleeves: bool) -> float | None:
    """Return the outline's largest width above the armpits, or None if the garment leaves the shoulders bare."""
    armhole = estimate_armhole_rows(cutout)
    if not has_sleeves and (not opening.shows_back or has_bare_armholes(cutout, armhole)):
        return None
    return float(np.ptp(cutout.row_extents[: armhole.armpit_y + 1], axis=1).max())


def _find_neck_points(cutout: Cutout, opening: NeckOpening, shoulders: Shoulders) -> Points:
    columns = opening.edge[[0, -1], 0]
    rows = shoulders.compute_rows(columns)
    if opening.neckline in COLLARLESS_NECKLINES and opening.shows_back:
        left_x, right_x = columns.astype(int)
        peak_rows = [cutout.column_tops[: left_x + 1].min(), cutout.column_tops[right_x:].min()]
        rows = np.maximum(peak_rows, rows - MAX_NECKBAND_RISE * shoulders.half_width)
    return np.column_stack([columns, rows])


def _extract_back_collar(cutout: Cutout, opening: NeckOpening, neck_points: Points) -> Layer:
    if not opening.shows_back:
        return Layer.create_empty()
    region = dilate_mask(fill_above(opening.edge, cutout.mask.shape), SEAM_OVERLAP_PIXELS)
    if opening.neckline in COLLARLESS_NECKLINES:
        # Only a hanger rises above the neck points.
        region &= np.arange(len(region))[:, None] > np.interp(np.arange(cutout.width), *neck_points.T)
    return cutout.extract_layer(region)


def _find_body_region(cutout: Cutout, sleeve_cuts: list[SleeveCut]) -> np.ndarray:
    region = cutout.mask.copy()
    for cut in sleeve_cuts:
        region &= ~dilate_mask(cut.region, CUT_THICKNESS_PIXELS)
    return keep_largest_component(region)


def _create_body_alpha(cutout: Cutout, body_region: np.ndarray, trunk: Trunk) -> Mask:
    """Return the body's opacity, continued under the sleeves and solid where the segmentation left a hole."""
    interior = erode_mask(binary_fill_holes(body_region), CUT_THICKNESS_PIXELS)
    alpha = np.maximum(cutout.alpha * dilate_mask(body_region, SEAM_OVERLAP_PIXELS), interior)
    # A plunging neckline with no back behind it continues below the armpits.
    is_below_outline = np.arange(len(alpha))[:, None] >= cutout.column_tops
    trunk_rows = slice(int(trunk.side_edges[0, 0, 1]), None)
    alpha[trunk_rows] = (trunk.create_alpha(alpha.shape) * is_below_outline)[trunk_rows]
    return alpha


def _create_cut_mask(opening: NeckOpening, neck_points: Points, shoulders: Shoulders, shape: tuple[int, ...]) -> Mask:
    """Return what the front loses: the neck opening, and the bumps of an empty garment above its shoulder lines."""
    rows, columns = np.ogrid[: shape[0], : shape[1]]
    line = np.array([shoulders.points[0], *neck_points, shoulders.points[1]])
    overhangs = np.maximum(np.maximum(line[0, 0] - columns, columns - line[-1, 0]), 0)
    top_rows = np.interp(columns, *line.T) + shoulders.slope * overhangs
    if opening.neckline not in COLLARLESS_NECKLINES:
        offsets = np.abs(columns - shoulders.centre_x) / shoulders.half_width
        top_rows -= shoulders.half_width * (1 - smoothstep(*COLLAR_END_OFFSETS, offsets)) ** 2 * (overhangs == 0)
    opening_mask = blur_image(fill_above(opening.edge, shape), CUT_BLUR_PIXELS)
    return np.maximum(smoothstep(0.5, -1.5, rows - top_rows), opening_mask)
