"""Warps a sleeve along an arm, starting from the armhole of the fitted torso."""

import numpy as np

from vision.arrays import FloatArray, Points
from vision.body.shape import OUTWARD_SIGNS, Limb
from vision.garment.outline import compute_arc_fractions, compute_arc_lengths, sample_polyline, smooth_sequence
from vision.garment.parts import Sleeve
from vision.geometry import compute_distance, interpolate_points, normalize_vectors, project_on_polyline
from vision.layer import Layer, composite_layers
from vision.raster import smoothstep
from vision.warp.fit import drape_profile
from vision.warp.mesh import Mesh, warp_layer
from vision.warp.torso import TorsoFit
from vision.warp.tube import (
    COLUMN_OFFSETS,
    compute_cylinder_gains,
    compute_sag,
    extend_mesh,
    span_edges,
)

CAP_ROW_COUNT = 6
ARM_ROW_COUNT = 20
MIDDLE_ROW = CAP_ROW_COUNT + ARM_ROW_COUNT // 2 - 1
# Position along the arm at which the curve over the shoulder joins the side of the arm.
CAP_END_POSITION = 0.1
SLEEVE_EASE_SHARE = 0.7
SLEEVE_STIFFNESS = 0.65
# Largest distance between arm and sleeve, per radius of the arm.
MAX_SLACK = 0.7
FULL_SLACK_POSITION = 0.45
# A long sleeve ends at the wrist joint.
MAX_CUFF_POSITION = 0.995
MARGIN_PIXELS = 12
INNER_MARGIN_PIXELS = 3
# The outer margin narrows to CUFF_MARGIN_SHARE over these shares of the mesh's rows.
MARGIN_TAPER_RANGE = (0.7, 0.9)
CUFF_MARGIN_SHARE = 0.25
MIN_STRAIGHT_ELBOW_COSINE = 0.85
CUFF_SAG = 0.28
# A long sleeve keeps this share of its slack at the cuff, narrowing over these positions along the arm.
CUFF_SLACK_SHARE = 0.6
CUFF_TAPER_POSITIONS = (0.8, 1.0)
# A flared sleeve widens from this position, by this share of its flare in the photo.
FLARE_START_POSITION = 0.5
FLARE_SHARE = 0.5
# The cap leaves the shoulder line with this much more drop per unit of length.
CAP_DROP = 0.12
CAP_HANDLE_SHARE = 0.34
EDGE_SMOOTHING_ROWS = 0.8
# The armpit is at most this share of the way down a sleeve.
MAX_ARMPIT_SHARE = 0.85
# The sleeve's head is drawn from at least this share of the photo's armhole.
MIN_ARMHOLE_SHARE = 0.6


def warp_sleeve(sleeve: Sleeve, cuff_position: float, arm: Limb, side: int, torso: TorsoFit, ease: float) -> Layer:
    positions = np.linspace(CAP_END_POSITION, min(cuff_position, MAX_CUFF_POSITION), ARM_ROW_COUNT)
    arm_radii = arm.compute_radii(positions) + SLEEVE_EASE_SHARE * ease
    radii = _fit_radii(sleeve, arm_radii, positions, torso.horizontal_scale)
    target_edges = _fit_edges(arm, side, positions, radii, torso)
    source_outer_edge = sample_polyline(sleeve.outer_edge, compute_arc_fractions(target_edges[0]))
    source_inner_edge = _sample_inner_edge(sleeve, target_edges)

    sag = compute_sag(target_edges, -OUTWARD_SIGNS[side] * np.linspace(0, CUFF_SAG, len(source_outer_edge)))
    source = span_edges(np.stack([source_outer_edge, source_inner_edge]), COLUMN_OFFSETS)
    mesh = Mesh(source, span_edges(target_edges, COLUMN_OFFSETS) + sag, _compute_gains())
    mesh = extend_mesh(mesh, torso.horizontal_scale, axis=1, margins=(MARGIN_PIXELS, INNER_MARGIN_PIXELS))
    _taper_outer_margin(mesh)
    mesh = extend_mesh(mesh, torso.horizontal_scale, axis=0, margins=(MARGIN_PIXELS, MARGIN_PIXELS))
    upper_bone, lower_bone = normalize_vectors(np.diff(arm.joints, axis=0))
    if upper_bone @ lower_bone > MIN_STRAIGHT_ELBOW_COSINE:
        return warp_layer(sleeve.layer, mesh)
    # Drawn in one pass, the transparent margin of a raised forearm would erase the upper arm behind it.
    halves = (slice(MIDDLE_ROW + 2), slice(MIDDLE_ROW, None))
    return composite_layers(warp_layer(sleeve.layer, mesh.select_vertices(rows)) for rows in halves)


def _sample_inner_edge(sleeve: Sleeve, target_edges: Points) -> Points:
    """Return the source of each row's inner end.

    The armpit of a garment that hangs or is cut loosely is lower than the body's. The rows then start further up
    its armhole, because lifting the inner edge alone would shear the pattern.
    """
    outer_length, inner_length = (compute_arc_lengths(edge)[-1] for edge in target_edges)
    boundary = np.vstack([sleeve.outer_edge[0], sleeve.inner_edge])
    distances = compute_arc_lengths(boundary)
    unsheared_length = inner_length / outer_length * compute_arc_lengths(sleeve.outer_edge)[-1]
    start = np.clip(distances[-1] - unsheared_length, MIN_ARMHOLE_SHARE * distances[1], distances[1])
    fractions = compute_arc_fractions(target_edges[1])
    return interpolate_points(start + fractions * (distances[-1] - start), distances, boundary)


def _taper_outer_margin(mesh: Mesh) -> None:
    """Rows that cross a pointed cuff run along its outline, which a full margin would draw out into a spike."""
    shares = np.interp(np.linspace(0, 1, len(mesh.source)), MARGIN_TAPER_RANGE, [1, CUFF_MARGIN_SHARE])[:, None]
    for grid in (mesh.source, mesh.target):
        grid[:, 0] = grid[:, 1] + shares * (grid[:, 0] - grid[:, 1])


def _fit_edges(arm: Limb, side: int, positions: FloatArray, radii: FloatArray, torso: TorsoFit) -> Points:
    """Return the outer and the inner edge on the canvas. The rows of the cap fan out from the armpit."""
    centres = arm.compute_centres(positions)
    outward = OUTWARD_SIGNS[side] * arm.compute_normals(positions) * radii[:, None]
    shoulder_line = np.array([torso.neck_points[side], torso.shoulder_points[side]])
    cap = _create_cap(shoulder_line, (centres + outward)[[0, ARM_ROW_COUNT // 5]])
    outer_edge = smooth_sequence(np.vstack([cap, centres + outward]), EDGE_SMOOTHING_ROWS)
    inner_edge = _attach_to_armpit(centres - outward, centres, torso.shoulder_points[side], torso.armpits[side])
    return np.stack([outer_edge, np.pad(inner_edge, ((CAP_ROW_COUNT, 0), (0, 0)), mode="edge")])


def _compute_gains() -> FloatArray:
    """At the seam the shading equals the torso's, flat at the shoulder and dark in the armpit; then it is round."""
    seam_offsets = smoothstep(-1, 1, COLUMN_OFFSETS)
    roundness = smoothstep(0, CAP_ROW_COUNT + 2, np.arange(CAP_ROW_COUNT + ARM_ROW_COUNT))[:, None]
    return compute_cylinder_gains(seam_offsets + roundness * (np.abs(COLUMN_OFFSETS) - seam_offsets))


def _fit_radii(sleeve: Sleeve, arm_radii: FloatArray, positions: FloatArray, scale: float) -> FloatArray:
    outer_points = sample_polyline(
        sleeve.outer_edge, (positions + CAP_END_POSITION) / (positions[-1] + CAP_END_POSITION)
    )
    _, widths = project_on_polyline(outer_points, sleeve.inner_edge[::-3])
    # Fabric rests on the shoulder, and can stand away from the arm only further down.
    max_radii = arm_radii * (1 + MAX_SLACK * smoothstep(0, FULL_SLACK_POSITION, positions))
    radii = drape_profile(arm_radii, np.minimum(scale * widths / 2, max_radii), SLEEVE_STIFFNESS)
    if sleeve.flare and positions[-1] > FLARE_START_POSITION:
        growths = np.interp(
            positions, [FLARE_START_POSITION, positions[-1]], [1, 1 + FLARE_SHARE * sleeve.flare], left=0
        )
        return np.maximum(radii, growths * np.interp(FLARE_START_POSITION, positions, radii))
    return radii - (1 - CUFF_SLACK_SHARE) * (radii - arm_radii) * smoothstep(*CUFF_TAPER_POSITIONS, positions)


def _create_cap(shoulder_line: Points, arm_line: Points) -> Points:
    """Return a cubic Bézier curve that continues `shoulder_line` and arrives along `arm_line`; each is two points."""
    shoulder_point, end = shoulder_line[1], arm_line[0]
    handle_length = CAP_HANDLE_SHARE * compute_distance(shoulder_point, end)
    direction = normalize_vectors(shoulder_point - shoulder_line[0]) + np.array([0, CAP_DROP])
    first_handle = shoulder_point + handle_length * normalize_vectors(direction)
    second_handle = end - handle_length * normalize_vectors(arm_line[1] - end)
    shares = np.linspace(0, 1, CAP_ROW_COUNT, endpoint=False)
    weights = np.column_stack(
        [(1 - shares) ** 3, 3 * shares * (1 - shares) ** 2, 3 * shares**2 * (1 - shares), shares**3]
    )
    return weights @ np.array([shoulder_point, first_handle, second_handle, end])


def _attach_to_armpit(inner_edge: Points, centres: Points, shoulder_point: Points, armpit: Points) -> Points:
    """Return `inner_edge` with every point above the armpit moved to `armpit`."""
    distances = compute_arc_lengths(centres)
    armhole = np.array([shoulder_point, armpit])
    armhole_distances = (armhole - centres[0]) @ normalize_vectors(centres[1] - centres[0])
    start = np.clip(armhole_distances[1], 0, MAX_ARMPIT_SHARE * distances[-1])
    if start < armhole_distances[1]:
        # The sleeve is too short to reach the armpit, so it joins the armhole higher up.
        armpit = interpolate_points(start, armhole_distances, armhole)
    blend_length = min(compute_distance(armpit, centres[0]) / 2, distances[-1] - start)
    weights = smoothstep(start, start + blend_length, distances)[:, None]
    first_point = np.array([np.interp(start, distances, coordinates) for coordinates in inner_edge.T])
    if (armpit - first_point) @ (centres[0] - inner_edge[0]) > 0:
        # The arm is in front of the armpit, so the sleeve overlaps the chest.
        armpit = first_point
    shifted = inner_edge + (armpit - first_point) * (1 - weights)
    return np.where((distances > start)[:, None], shifted, armpit)
