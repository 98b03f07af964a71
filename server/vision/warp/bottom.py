"""Warps a skirt round both legs, or a trouser leg round each. Lengths are in torso lengths."""

from dataclasses import dataclass

import numpy as np
from scipy.ndimage import binary_fill_holes

from vision.arrays import FloatArray, Points
from vision.body.shape import OUTWARD_SIGNS, SIDES, BodyShape
from vision.garment.cutout import compute_mean_colour
from vision.garment.lengths import evaluate_curve
from vision.garment.outline import compute_arc_lengths, create_edges, sample_polyline, smooth_sequence
from vision.garment.parts import Bottom, Tube
from vision.geometry import interpolate_points
from vision.layer import Layer, composite_layers
from vision.raster import blur_image, erode_mask, keep_seeded_components, smoothstep
from vision.warp.ankle import measure_leg_on_rows
from vision.warp.fit import OUTWARD, compute_level_y, drape_edges, drape_profile
from vision.warp.mesh import Mesh, shade_pixels, warp_layer
from vision.warp.trouser_hem import break_over_shoe
from vision.warp.tube import (
    COLUMN_OFFSETS,
    SAG_CENTRE,
    compute_cylinder_gains,
    compute_sag,
    compute_wrap_offsets,
    extend_mesh,
    span_edges,
)

HIP_ROW_COUNT = 8
LEG_ROW_COUNT = 22
BOTTOM_EASE = 0.008
CROTCH_DROP = 0.02
MIN_INSEAM = 0.1
# Distances below the crotch over which the outer edge, the inner edge and the shading pass from hips to leg.
THIGH_BLEND_LENGTH = 0.3
INSEAM_BLEND_LENGTH = 0.15
LEG_SEPARATION_RANGE = (-0.12, 0.08)
# Loose fabric hangs straighter than the leg inside it.
HANG_SMOOTHING_ROWS = 7
# How far the waistband sits below the natural waist, by the trousers' rise per hip width.
WAIST_DROP_BY_RISE = {0.55: 0.16, 0.85: 0.04}
SIDE_MARGINS_PIXELS = (8, 8)
FLY_OVERLAP_PIXELS = 1
MAX_SLIT_WIDTH_PIXELS = 6
MIN_OPAQUE_ALPHA = 0.995
SEAM_GAIN = 0.5
# The share of the overlap between two legs by which their outer edges yield.
PRESSED_OUTWARD_SHARE = 0.4
# Depths below the crotch, and half of the gap that wide legs leave there so as not to look like a skirt.
HALF_GAP_BY_DEPTH = ((0.15, 1.5), (0, 0.04))
# Each leg shades the other from this distance, in pixels, and by this share where they touch.
INSEAM_SHADOW_SIGMA_PIXELS = 4
INSEAM_SHADOW_STRENGTH = 0.55
# The hem of a slanted leg turns by this share of the slant.
HEM_TILT_SHARE = 0.7
# Rows are denser at the waist of a skirt, where its outline curves most.
SKIRT_ROW_FRACTIONS = np.linspace(0, 1, HIP_ROW_COUNT + LEG_ROW_COUNT) ** 1.4
MAX_LEG_STRETCH = 1.15
# Legs that are bent in the photo unfold, so that the hips keep their proportions.
MAX_BENT_LEG_STRETCH = 1.6
SKIRT_STIFFNESS = 0.85
TROUSER_STIFFNESS = 0.9
SKIRT_HEM_SAG = 0.07
# A hem curves down at the front, unless the shoe holds it up.
TROUSER_SAG_BY_HEM_LEVEL = {2.85: 0.14, 3: 0.03}
WAIST_SAG = 0.07
# Full-length trousers end on the shoe: this far above its toe, and within this range below the ankle.
HEM_CLEARANCE = 0.18
HEM_DROP_RANGE = (0.04, 0.11)
MIN_FULL_LENGTH_LEVEL = 2.95


@dataclass(frozen=True)
class WarpedBottom:
    layer: Layer
    waist_y: float


def compute_waistband_y(bottom: Bottom, shape: BodyShape) -> float:
    if len(bottom.tubes) == 1:
        return shape.waist_y
    return shape.waist_y + shape.torso_length * evaluate_curve(WAIST_DROP_BY_RISE, bottom.rise / bottom.hip_width)


def warp_bottom(bottom: Bottom, shape: BodyShape, waist_y: float) -> WarpedBottom:
    min_hem_y = shape.crotch[1] + MIN_INSEAM * shape.torso_length
    if len(bottom.tubes) == 1:
        hem_y = max(compute_level_y(shape, bottom.hem_level), min_hem_y)
        return WarpedBottom(_warp_skirt(bottom, shape, waist_y, hem_y), waist_y)
    hem_rows = tuple(max(_compute_trouser_hem_y(shape, side, bottom.hem_level), min_hem_y) for side in SIDES)
    # The foot that is lower in the photo is nearer to the camera.
    sides = sorted(SIDES, key=lambda side: hem_rows[side])
    far_leg, near_leg = (_warp_trouser_leg(bottom, shape, side, waist_y, hem_rows[side]) for side in sides)
    legs = [_shade_inseam(far_leg, near_leg, shape), _shade_inseam(near_leg, far_leg, shape)]
    return WarpedBottom(_close_slits(composite_layers(legs)), waist_y)


def _close_slits(trousers: Layer) -> Layer:
    """Fill, in place, the narrow holes that the uneven edges of the two halves leave where they touch."""
    is_opaque = trousers.alpha >= MIN_OPAQUE_ALPHA
    is_hole = binary_fill_holes(is_opaque) & ~is_opaque
    is_slit = is_hole & ~keep_seeded_components(is_hole, seeds=erode_mask(is_hole, MAX_SLIT_WIDTH_PIXELS / 2))
    seam = np.append(SEAM_GAIN * compute_mean_colour(trousers), 1)
    trousers.pixels[is_slit] += (1 - trousers.pixels[is_slit, 3:]) * seam
    return trousers


def _shade_inseam(leg: Layer, other_leg: Layer, shape: BodyShape) -> Layer:
    depths = (np.arange(leg.box.top, leg.box.bottom) - shape.crotch[1]) / shape.torso_length
    strengths = INSEAM_SHADOW_STRENGTH * smoothstep(0, INSEAM_BLEND_LENGTH, depths)[:, None]
    nearness = np.minimum(blur_image(other_leg.crop_to(leg.box).alpha, INSEAM_SHADOW_SIGMA_PIXELS), 0.5)
    return Layer(shade_pixels(leg.pixels, 1 - strengths * nearness), leg.box)


def _compute_trouser_hem_y(shape: BodyShape, side: int, hem_level: float) -> float:
    ankle_y = shape.legs[side].joints[2, 1]
    shoe_top_y = shape.feet[side].outline[:, 1].max() - HEM_CLEARANCE * shape.torso_length
    full_length_y = ankle_y + shape.torso_length * np.clip((shoe_top_y - ankle_y) / shape.torso_length, *HEM_DROP_RANGE)
    return float(np.interp(hem_level, [1, 2, 3], [compute_level_y(shape, 1), compute_level_y(shape, 2), full_length_y]))


def _warp_skirt(bottom: Bottom, shape: BodyShape, waist_y: float, hem_y: float) -> Layer:
    tube, fractions = bottom.tubes[0], SKIRT_ROW_FRACTIONS
    rows = waist_y + fractions * (hem_y - waist_y)
    source_edges = np.stack([sample_polyline(edge, fractions) for edge in tube.side_edges])
    source_widths = np.linalg.norm(source_edges[1] - source_edges[0], axis=1)
    body_edges = shape.compute_edges(rows) + BOTTOM_EASE * shape.torso_length * OUTWARD
    scales = (body_edges[:, 1] - body_edges[:, 0]) / source_widths
    scale = scales[rows <= shape.hip_centre[1]].mean()
    columns = drape_edges(rows, body_edges, source_widths * scale, SKIRT_STIFFNESS)
    target_edges = create_edges(columns, rows)
    sag = compute_sag(target_edges, WAIST_SAG + fractions * (SKIRT_HEM_SAG - WAIST_SAG))
    gains = np.tile(compute_cylinder_gains(COLUMN_OFFSETS), (len(rows), 1))
    length_scale = (hem_y - waist_y) / compute_arc_lengths(source_edges.mean(axis=0))[-1]
    source = span_edges(source_edges, compute_wrap_offsets(scale / length_scale))
    return _warp_tube(tube, Mesh(source, span_edges(target_edges, COLUMN_OFFSETS) + sag, gains), scale)


def _warp_trouser_leg(bottom: Bottom, shape: BodyShape, side: int, waist_y: float, hem_y: float) -> Layer:
    sign = OUTWARD_SIGNS[side]
    crotch_y = shape.crotch[1] + CROTCH_DROP * shape.torso_length
    rows = _space_rows(waist_y, crotch_y, hem_y)
    leg_share = (hem_y - crotch_y) / (hem_y - waist_y)
    min_leg_share = leg_share / (MAX_BENT_LEG_STRETCH if bottom.has_bent_legs else MAX_LEG_STRETCH)
    source_edges = np.stack([_sample_leg_edges(tube, bottom.rise, min_leg_share) for tube in bottom.tubes])
    ease = BOTTOM_EASE * shape.torso_length
    scale = float(np.ptp(shape.compute_edges(shape.hip_centre[1])) + 2 * ease) / bottom.hip_width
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
    layer = _warp_tube(bottom.tubes[side], Mesh(span_edges(source_edges[side], COLUMN_OFFSETS), target, gains), scale)
    if bottom.hem_level > MIN_FULL_LENGTH_LEVEL:
        break_over_shoe(layer, target_edges[:, -1], side, shape.torso_length)
    return layer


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
    midline += shape.torso_length * np.interp((rows - crotch_y) / shape.torso_length, *HALF_GAP_BY_DEPTH)
    overlaps = np.maximum(smooth_sequence(midline, HANG_SMOOTHING_ROWS) - FLY_OVERLAP_PIXELS - inner, 0)
    overlaps = smooth_sequence(np.minimum(overlaps, centres - radii - inner), 1) * leg_share
    inner, outer = inner + overlaps, outer + PRESSED_OUTWARD_SHARE * overlaps
    fly = sign * np.interp(rows, [rows[0], crotch_y], [hip_edges[0].mean(), shape.crotch[0]]) - FLY_OVERLAP_PIXELS
    inner = fly + np.clip((rows - crotch_y) / (INSEAM_BLEND_LENGTH * shape.torso_length), 0, 1) * (inner - fly)
    return np.sort(sign * np.column_stack([outer, inner]), axis=1)


def _warp_tube(tube: Tube, mesh: Mesh, scale: float) -> Layer:
    return warp_layer(
        tube.layer, extend_mesh(extend_mesh(mesh, scale, axis=0), scale, axis=1, margins=SIDE_MARGINS_PIXELS)
    )
