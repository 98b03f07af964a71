"""Splits a top, outer layer or dress into front, back collar and sleeves."""

from dataclasses import replace

import numpy as np
from scipy.ndimage import binary_fill_holes

from vision.arrays import Mask, Points
from vision.garment.armholes import snap_bare_armpits, trim_armholes
from vision.garment.attributes import COLLARLESS_NECKLINES, ROUND_NECKLINES, GarmentAttributes, Neckline, SleeveLength
from vision.garment.back_collar import extract_back_collar
from vision.garment.back_hem import find_back_hem
from vision.garment.crew_neck import round_crew_neck
from vision.garment.cutaway import find_cutaway, remove_cutaway
from vision.garment.cutout import Cutout
from vision.garment.fastening import find_off_centre_zip, trace_fastening, trace_front_edges
from vision.garment.finishing import finish_neck_opening, smooth_armpits
from vision.garment.fringe import mirror_fabric_into_fringe
from vision.garment.hood import fold_hood, place_hood_opening
from vision.garment.interior import Interior, detect_interior
from vision.garment.landmarks import Landmarks
from vision.garment.lengths import estimate_bodice_lengths
from vision.garment.neck_slit import find_keyhole, find_slit, raise_neck_above
from vision.garment.neckline import MIN_LAPEL_DEPTH, NeckOpening, find_neck_opening
from vision.garment.outline import fill_between
from vision.garment.parted_fronts import close_fronts, find_front_gap
from vision.garment.parts import Bodice
from vision.garment.shoulder_seams import create_cut_mask, find_neck_points
from vision.garment.shoulders import Shoulders, find_sleeved_shoulders, find_sleeveless_shoulders
from vision.garment.sleeve_light import match_sleeve_light
from vision.garment.sleeves import CUT_THICKNESS_PIXELS, SEAM_OVERLAP_PIXELS, SleeveCut, cut_sleeves, extract_sleeves
from vision.garment.specks import remove_outline_specks
from vision.garment.straps import find_strap_tops, redraw_thin_straps
from vision.garment.tags import remove_tags
from vision.garment.trunk import Trunk, trace_trunk
from vision.garment.validation import check_chest_width, check_cuffs_beside_body, check_landmark_confidence
from vision.labels import Category
from vision.layer import Layer
from vision.raster import dilate_mask, erode_mask, keep_largest_component, smoothstep

# The back of a collar rises this far above its detected ends, in half chest widths.
MAX_BACK_COLLAR_RISE = 0.07


def analyze_bodice(cutout: Cutout, landmarks: Landmarks, category: Category, overrides: GarmentAttributes) -> Bodice:
    cutout, landmarks = _prepare_cutout(cutout, landmarks, overrides)
    interior, seam = detect_interior(cutout, landmarks), None
    is_outerwear = category == Category.OUTERWEAR
    if category != Category.DRESS and (gap := find_front_gap(cutout, interior.lining, landmarks, is_outerwear)):
        cutout, interior, seam = close_fronts(cutout, interior, gap, landmarks)
        landmarks = replace(landmarks, neck=np.array([landmarks.neck[0], seam[0], landmarks.neck[2]]))
    sleeve_cuts = cut_sleeves(cutout, landmarks) if landmarks.has_sleeves else []
    if sleeve_cuts:
        seam_tops, armpits = np.stack([cut.edges[:, 0] for cut in sleeve_cuts], axis=1)
        check_chest_width(armpits)
        shoulders = find_sleeved_shoulders(cutout, seam_tops, landmarks.neck[::2, 0].mean(), np.ptp(armpits[:, 0]) / 2)
    else:
        armpits = snap_bare_armpits(cutout, landmarks)
        check_chest_width(armpits)
        cutout = trim_armholes(cutout, armpits)
        shoulders = find_sleeveless_shoulders(cutout, armpits)

    zip_ends = find_off_centre_zip(cutout, shoulders, landmarks.neck[1, 0]) if is_outerwear and seam is None else None
    cutout, opening = _prepare_neck(cutout, interior, shoulders, landmarks, is_outerwear)
    neck_points = find_neck_points(cutout, opening, shoulders)
    body_region = _find_body_region(cutout, sleeve_cuts)
    trunk = trace_trunk(cutout, body_region, armpits)
    back_hem = None
    if category != Category.DRESS:
        back_hem = find_back_hem(cutout, interior.lining, trunk, shoulders.half_width)
    if back_hem is not None:
        trunk = trace_trunk(cutout, body_region & ~back_hem, armpits)
    alpha = _create_body_alpha(cutout, body_region, trunk)
    if sleeve_cuts:
        cutout = match_sleeve_light(smooth_armpits(cutout, armpits), [cut.region for cut in sleeve_cuts])
        # A body fills out the sags of an empty garment.
        chest_edges = np.stack([neck_points, shoulders.points, armpits, trunk.side_edges[:, 0]], axis=1)
        alpha = np.maximum(alpha, fill_between(chest_edges, alpha.shape))
    alpha *= 1 - create_cut_mask(opening, neck_points, shoulders, alpha.shape)

    sleeves = extract_sleeves(cutout, sleeve_cuts)
    unit, hem_centre = shoulders.half_width, trunk.side_edges[:, -1].mean(axis=0)
    body_length = hem_centre[1] - neck_points[:, 1].mean()
    shoulder_width = _measure_shoulder_width(cutout, armpits) if sleeves else None
    sleeve_lengths = np.max([cut.lengths for cut in sleeve_cuts if cut.is_tube], axis=0) if sleeves else None
    edges_from_neck = trunk.side_edges - (0, neck_points[:, 1].mean())
    hem_level, cuff_position = estimate_bodice_lengths(
        category, 2 * unit, shoulder_width, body_length, sleeve_lengths, overrides, edges_from_neck
    )
    front_edges = None
    if is_outerwear:
        fastening = trace_fastening(cutout, opening, zip_ends, hem_centre, unit) if seam is None else seam
        cutaway = find_cutaway(cutout, fastening, unit) if opening.depth > MIN_LAPEL_DEPTH * unit else None
        front_edges = trace_front_edges(opening, fastening, cutaway, hem_centre[1], unit)
        if cutaway is not None:
            cutout, alpha = remove_cutaway(cutout, alpha, cutaway, unit)
    return Bodice(
        front=Layer.from_colour(cutout.colour, alpha, cutout.box).trim_margins(),
        back_collar=extract_back_collar(cutout, opening, neck_points),
        neckline=opening.neckline,
        neck_points=neck_points,
        neckline_bottom=opening.bottom,
        shoulder_points=shoulders.points,
        side_edges=trunk.side_edges,
        front_edges=front_edges,
        hem_level=hem_level,
        hem_sag=trunk.hem_sag,
        hem_tilt=trunk.hem_tilt,
        sleeves=sleeves,
        cuff_position=cuff_position,
    )


def _prepare_cutout(cutout: Cutout, landmarks: Landmarks, overrides: GarmentAttributes) -> tuple[Cutout, Landmarks]:
    """Return the cut-out with clean straps and without a hanger, and its landmarks with `overrides` applied."""
    check_landmark_confidence(landmarks.confidence)
    check_chest_width(landmarks.armpits)
    check_cuffs_beside_body(landmarks)
    if overrides.neckline:
        landmarks = replace(landmarks, neckline=overrides.neckline)
    if overrides.sleeve_length:
        landmarks = replace(landmarks, has_sleeves=overrides.sleeve_length != SleeveLength.SLEEVELESS)
    if not landmarks.has_sleeves and landmarks.neckline in COLLARLESS_NECKLINES:
        cutout, landmarks = _redraw_straps(cutout, landmarks)
    return cutout if landmarks.neckline == Neckline.HOOD else _remove_hanger(cutout, landmarks), landmarks


def _remove_hanger(cutout: Cutout, landmarks: Landmarks) -> Cutout:
    top_y = landmarks.neck[:, 1].min() - MAX_BACK_COLLAR_RISE * landmarks.half_width
    return Cutout(cutout.colour, cutout.alpha * smoothstep(top_y - 2, top_y, np.arange(len(cutout.alpha)))[:, None])


def _redraw_straps(cutout: Cutout, landmarks: Landmarks) -> tuple[Cutout, Landmarks]:
    redrawn = redraw_thin_straps(cutout, snap_bare_armpits(cutout, landmarks))
    if redrawn is cutout:
        return cutout, landmarks
    landmarks = landmarks.shift_down(len(redrawn.alpha) - len(cutout.alpha))
    left_end, right_end = find_strap_tops(redrawn)
    return redrawn, replace(landmarks, neck=np.array([left_end, landmarks.neck[1], right_end]), has_drawn_straps=True)


def _prepare_neck(
    cutout: Cutout, interior: Interior, shoulders: Shoulders, landmarks: Landmarks, is_outerwear: bool
) -> tuple[Cutout, NeckOpening]:
    """Return the cut-out as it is worn, with its hood down and without tags, and its neck opening."""
    slit = None if is_outerwear else find_keyhole(cutout, interior.lining, landmarks)
    if slit is not None:
        landmarks = raise_neck_above(slit, landmarks)
    neckline, neck, unit = landmarks.neckline, landmarks.neck, shoulders.half_width
    if neckline == Neckline.HOOD:
        cutout, neck = fold_hood(cutout, shoulders), place_hood_opening(neck, shoulders)
    opening = find_neck_opening(cutout, interior.lining, shoulders, neckline, neck, is_outerwear)
    if landmarks.has_drawn_straps:
        opening = replace(opening, edge=np.clip(opening.edge, (neck[0, 0], 0), (neck[2, 0], np.inf)))
    if slit is None and not is_outerwear and landmarks.has_sleeves and opening.neckline in ROUND_NECKLINES:
        slit = find_slit(interior.lining, opening.bottom, unit)
    opening = replace(opening, slit=slit)
    cutout = remove_outline_specks(remove_tags(cutout, interior, opening, unit), opening)
    if opening.neckline == Neckline.CREW:
        cutout, opening = round_crew_neck(cutout, opening, unit)
    return finish_neck_opening(mirror_fabric_into_fringe(cutout), opening, unit), opening


def _measure_shoulder_width(cutout: Cutout, armpits: Points) -> float:
    """Return the outline's largest width above the armpits."""
    return float(np.ptp(cutout.row_extents[: int(armpits[:, 1].min()) + 1], axis=1).max())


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
