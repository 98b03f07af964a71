"""Warps one half of a pair of trousers round a hip and a leg. Lengths are in torso lengths."""

import numpy as np

from vision.arrays import FloatArray, Points
from vision.body.shape import OUTWARD_SIGNS, BodyShape
from vision.garment.bottom import MIN_FULL_LENGTH_LEVEL
from vision.garment.hem_arc import measure_hem_depth
from vision.garment.lengths import evaluate_curve
from vision.garment.outline import compute_arc_lengths, create_edges, smooth_sequence
from vision.garment.parts import Bottom, Tube
from vision.geometry import compute_distance, interpolate_points
from vision.layer import Layer
from vision.raster import smoothstep
from vision.warp.ankle import measure_leg_on_rows
from vision.warp.fit import drape_profile
from vision.warp.mesh import Mesh
from vision.warp.trouser_hem import break_over_shoe
from vision.warp.tube import (
    BOTTOM_EASE,
    COLUMN_OFFSETS,
    SAG_CENTRE,
    WAIST_SAG,
    compute_cylinder_gains,
    compute_sag,
    span_edges,
    warp_tube,
)

HIP_ROW_COUNT = 8
LEG_ROW_COUNT = 22
CROTCH_DROP = 0.02
# Distances below the crotch over which the outer edge, the inner edge and the shading pass from hips to leg.
THIGH_BLEND_LENGTH = 0.3
INSEAM_BLEND_LENGTH = 0.15
LEG_SEPARATION_RANGE = (-0.1, 0.18)
# Loose fabric hangs straighter than the leg inside it.
HANG_SMOOTHING_ROWS = 7
FLY_OVERLAP_PIXELS = 1
# The share of the overlap between two legs by which their outer edges yield.
PRESSED_OUTWARD_SHARE = 0.4
# Shares of the way from the crotch to the hem, and half of the gap that wide legs leave there, unlike a skirt.
HALF_GAP_BY_SHARE = ((0.1, 1), (0, 0.04))
# The hem of a slanted leg turns by this share of the slant.
HEM_TILT_SHARE = 0.7
MAX_LEG_STRETCH = 1.15
# Legs that are bent in the photo unfold, so that the hips keep their proportions.
MAX_BENT_LEG_STRETCH = 1.6
TROUSER_STIFFNESS = 0.9
# A hem curves down at the front, unless the shoe holds it up.
TROUSER_SAG_BY_HEM_LEVEL = {2.85: 0.14, 3: 0.03}
MIN_FLARED_LEVEL = 2.2
MAX_FITTED_HIPS_PER_WAIST = 1.4
# Longer trousers with slim legs stretch over the hips, so their legs do not widen with them.
MAX_UNSTRETCHED_LENGTH_PER_HIP_WIDTH = 2.4
# The hem's width per hip width, from straight to slim.
SLIM_HEM_RAMP = (0.48, 0.4)


def warp_trouser_leg(bottom: Bottom, shape: BodyShape, side: int, waist_y: float, hem_y: float) -> Layer:
    sign = OUTWARD_SIGNS[side]
    crotch_y = shape.crotch[1] + CROTCH_DROP * shape.torso_length
    rows = _space_rows(waist_y, crotch_y, hem_y)
    leg_share = (hem_y - crotch_y) / (hem_y - waist_y)
    min_leg_share = leg_share / (MAX_BENT_LEG_STRETCH if bottom.has_bent_legs else MAX_LEG_STRETCH)
    source_edges = np.stack([_sample_leg_edges(tube, bottom.rise, min_leg_share) for tube in bottom.tubes])
    ease = BOTTOM_EASE * shape.torso_length
    scale = float(np.ptp(shape.compute_edges(shape.hip_centre[1])) + 2 * ease) / _estimate_fitted_width(bottom)
    # One leg often lies flatter than the other in the photo, so both get their mean width.
    garment_radii = scale * np.linalg.norm(source_edges[:, 1] - source_edges[:, 0], axis=2).mean(axis=0) / 2
    columns = _fit_leg_columns(shape, side, rows, garment_radii, ease)
    target_edges = create_edges(columns, rows)

    # Above the crotch both legs are halves of one cylinder.
    separation = smoothstep(*LEG_SEPARATION_RANGE, (rows - crotch_y) / shape.torso_length)[:, None]
    hip_offsets = (1 + sign * COLUMN_OFFSETS) / 2
    gains = compute_cylinder_gains(hip_offsets + separation * (sign * COLUMN_OFFSETS - hip_offsets))
    target = span_edges(target_edges, COLUMN_OFFSETS)
    sag = evaluate_curve(TROUSER_SAG_BY_HEM_LEVEL, bottom.hem_level)
    target += compute_sag(target_edges, sag * smoothstep(crotch_y, hem_y, rows))
    centres = columns.mean(axis=1, keepdims=True)
    slant = (centres[-1] - centres[0]) / (hem_y - waist_y)
    target[..., 1] -= HEM_TILT_SHARE * slant * (target[..., 0] - centres) * smoothstep(crotch_y, hem_y, rows)[:, None]
    waist_sag = WAIST_SAG * np.ptp(columns[0]) * (SAG_CENTRE - hip_offsets**2)
    target[..., 1] += waist_sag * smoothstep(crotch_y, waist_y, rows)[:, None]
    source = span_edges(source_edges[side], COLUMN_OFFSETS)
    if bottom.hem_level < MIN_FULL_LENGTH_LEVEL:
        hem_depth = measure_hem_depth(bottom.tubes[side].layer, source_edges[side, :, -1])
        source[..., 1] += hem_depth * np.outer(smoothstep(waist_y, hem_y, rows), 1 - COLUMN_OFFSETS**2)
    layer = warp_tube(bottom.tubes[side].layer, Mesh(source, target, gains), scale)
    if bottom.hem_level >= MIN_FULL_LENGTH_LEVEL:
        break_over_shoe(layer, target_edges[:, -1], side, shape.torso_length)
    return layer


def _estimate_fitted_width(bottom: Bottom) -> float:
    """Return the width in the photo that matches the wearer's hips. Trousers that flare from the waist are wider."""
    if bottom.hem_level < MIN_FLARED_LEVEL:
        return bottom.hip_width
    waist_width = compute_distance(bottom.tubes[0].side_edges[0, 0], bottom.tubes[1].side_edges[1, 0])
    width = min(bottom.hip_width, (bottom.hip_width * MAX_FITTED_HIPS_PER_WAIST * waist_width) ** 0.5)
    edges = np.mean([tube.side_edges for tube in bottom.tubes], axis=0)
    stretched_width = compute_arc_lengths(edges.mean(axis=0))[-1] / MAX_UNSTRETCHED_LENGTH_PER_HIP_WIDTH
    hem_width = np.mean([compute_distance(*tube.side_edges[:, -1]) for tube in bottom.tubes])
    slimness = smoothstep(*SLIM_HEM_RAMP, hem_width / bottom.hip_width)
    return float(width + slimness * max(stretched_width - width, 0))


def _space_rows(waist: float, crotch: float, hem: float) -> FloatArray:
    hip_rows = np.linspace(waist, crotch, HIP_ROW_COUNT, endpoint=False)
    return np.concatenate([hip_rows, np.linspace(crotch, hem, LEG_ROW_COUNT)])


def _sample_leg_edges(tube: Tube, rise: float, min_leg_share: float) -> Points:
    """At least `min_leg_share` of each edge goes below the crotch."""
    edges = []
    for edge in tube.side_edges:
        distances = compute_arc_lengths(edge)
        crotch_distance = min(rise, (1 - min_leg_share) * distances[-1])
        edges.append(interpolate_points(_space_rows(0, crotch_distance, distances[-1]), distances, edge))
    return np.stack(edges)


def _fit_leg_columns(
    shape: BodyShape, side: int, rows: FloatArray, garment_radii: FloatArray, ease: float
) -> FloatArray:
    """Return the left and right x of one trouser leg on each of `rows`."""
    leg, sign = shape.legs[side], OUTWARD_SIGNS[side]
    centres, radii = measure_leg_on_rows(leg, rows)
    centres, radii = sign * centres, radii + ease
    hanging_centres = smooth_sequence(centres, HANG_SMOOTHING_ROWS)
    hip_edges = shape.compute_edges(rows)
    crotch_y = rows[HIP_ROW_COUNT]
    thigh_y = crotch_y + THIGH_BLEND_LENGTH * shape.torso_length

    body_reach = sign * hip_edges[:, side] + ease
    leg_share = smoothstep(crotch_y, thigh_y, rows)
    body_reach += leg_share * (centres + radii - body_reach)
    slack = (hanging_centres + garment_radii - body_reach) * smoothstep(shape.hip_centre[1], thigh_y, rows)
    outer = drape_profile(body_reach, body_reach + slack, TROUSER_STIFFNESS)

    inner = -drape_profile(radii - centres, garment_radii - hanging_centres, TROUSER_STIFFNESS)
    # Legs that are wider than the room between them press against each other instead of overlapping.
    midline = sign * np.mean([measure_leg_on_rows(each, rows)[0] for each in shape.legs], axis=0)
    midline += shape.torso_length * np.interp((rows - crotch_y) / (rows[-1] - crotch_y), *HALF_GAP_BY_SHARE)
    overlaps = np.maximum(smooth_sequence(midline, HANG_SMOOTHING_ROWS) - FLY_OVERLAP_PIXELS - inner, 0)
    overlaps = smooth_sequence(np.minimum(overlaps, centres - radii - inner), 1)
    overlaps *= smoothstep(crotch_y, min(thigh_y, rows[-1]), rows)
    inner, outer = inner + overlaps, outer + PRESSED_OUTWARD_SHARE * overlaps
    fly = sign * np.interp(rows, [rows[0], crotch_y], [hip_edges[0].mean(), shape.crotch[0]]) - FLY_OVERLAP_PIXELS
    inseam_y = min(crotch_y + INSEAM_BLEND_LENGTH * shape.torso_length, rows[-1])
    inner = fly + np.interp(rows, [crotch_y, inseam_y], [0, 1]) * (inner - fly)
    return np.sort(sign * np.column_stack([outer, inner]), axis=1)
