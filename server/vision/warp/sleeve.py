"""Warps a sleeve along an arm, starting from the armhole of the fitted torso."""

import numpy as np

from vision.arrays import FloatArray, Points
from vision.body.shape import OUTWARD_SIGNS, Limb
from vision.garment.outline import compute_arc_fractions, compute_arc_lengths, sample_polyline, smooth_sequence
from vision.garment.parts import Sleeve
from vision.geometry import compute_distance, normalize_vectors, project_on_polyline
from vision.layer import Layer
from vision.raster import smoothstep
from vision.warp.fit import drape_profile
from vision.warp.mesh import Mesh, warp_layer
from vision.warp.torso import TorsoFit
from vision.warp.tube import (
    COLUMN_OFFSETS,
    SOURCE_MARGIN_PIXELS,
    compute_cylinder_gains,
    compute_sag,
    extend_mesh,
    span_edges,
)

CAP_ROW_COUNT = 6
ARM_ROW_COUNT = 20
# Position along the arm at which the curve over the shoulder joins the side of the arm.
CAP_END_POSITION = 0.1
SLEEVE_EASE_SHARE = 0.7
SLEEVE_STIFFNESS = 0.42
# Largest distance between arm and sleeve, per radius of the arm.
MAX_SLACK = 0.7
# A long sleeve ends just above the wrist joint.
MAX_CUFF_POSITION = 0.98
SEAM_OVERLAP_PIXELS = 12
CUFF_SAG = 0.16
SHOULDER_SLOPE = 0.55


def warp_sleeve(sleeve: Sleeve, cuff_position: float, arm: Limb, side: int, torso: TorsoFit, ease: float) -> Layer:
    positions = np.linspace(CAP_END_POSITION, min(cuff_position, MAX_CUFF_POSITION), ARM_ROW_COUNT)
    radii = _fit_radii(
        sleeve, arm.compute_radii(positions) + SLEEVE_EASE_SHARE * ease, positions, torso.horizontal_scale
    )
    centres = arm.compute_centres(positions)
    outward = OUTWARD_SIGNS[side] * arm.compute_normals(positions) * radii[:, None]
    cap = _create_cap(torso.shoulder_points[side], centres[0] + outward[0], centres[1] - centres[0], side)
    outer_edge = smooth_sequence(np.vstack([cap, centres + outward]), 0.8)
    inner_edge = _attach_to_armpit(centres - outward, centres, torso.armpits[side])
    target_edges = np.stack([outer_edge, np.vstack([np.tile(inner_edge[0], (CAP_ROW_COUNT, 1)), inner_edge])])
    source_edges = np.stack(
        [
            sample_polyline(source_edge, compute_arc_fractions(target_edge))
            for source_edge, target_edge in zip((sleeve.outer_edge, sleeve.inner_edge), target_edges, strict=True)
        ]
    )

    progress = np.linspace(0, 1, CAP_ROW_COUNT + ARM_ROW_COUNT)
    sag = compute_sag(target_edges, -OUTWARD_SIGNS[side] * CUFF_SAG * progress)
    roundness = smoothstep(0, CAP_ROW_COUNT, np.arange(len(progress)))[:, None]
    # At the seam the shading equals the torso's: flat at the shoulder and dark in the armpit.
    seam_offsets = smoothstep(-0.75, 1, COLUMN_OFFSETS)
    gains = compute_cylinder_gains(seam_offsets + roundness * (np.abs(COLUMN_OFFSETS) - seam_offsets))
    mesh = Mesh(span_edges(source_edges, COLUMN_OFFSETS), span_edges(target_edges, COLUMN_OFFSETS) + sag, gains)
    scale = compute_arc_lengths(outer_edge)[-1] / compute_arc_lengths(sleeve.outer_edge)[-1]
    mesh = extend_mesh(
        mesh, torso.horizontal_scale / 2, axis=1, margins=(SOURCE_MARGIN_PIXELS / 2, SEAM_OVERLAP_PIXELS)
    )
    mesh = extend_mesh(mesh, scale, axis=0, margins=(SEAM_OVERLAP_PIXELS, SOURCE_MARGIN_PIXELS))
    return warp_layer(sleeve.layer, mesh)


def _fit_radii(sleeve: Sleeve, arm_radii: FloatArray, positions: FloatArray, scale: float) -> FloatArray:
    outer_points = sample_polyline(
        sleeve.outer_edge, (positions + CAP_END_POSITION) / (positions[-1] + CAP_END_POSITION)
    )
    _, widths = project_on_polyline(outer_points, sleeve.inner_edge[::-3])
    # Fabric rests on the shoulder, and can stand away from the arm only further down.
    max_radii = arm_radii * (1 + MAX_SLACK * smoothstep(0, 0.6, positions))
    return drape_profile(arm_radii, np.minimum(scale * widths / 2, max_radii), SLEEVE_STIFFNESS)


def _create_cap(shoulder_point: Points, end: Points, arm_direction: Points, side: int) -> Points:
    """Return a cubic Bézier curve that leaves along the shoulder line and arrives along the arm."""
    handle_length = 0.32 * compute_distance(shoulder_point, end)
    first_handle = shoulder_point + handle_length * normalize_vectors(np.array([OUTWARD_SIGNS[side], SHOULDER_SLOPE]))
    second_handle = end - handle_length * normalize_vectors(arm_direction)
    shares = np.linspace(0, 1, CAP_ROW_COUNT, endpoint=False)
    weights = np.column_stack(
        [(1 - shares) ** 3, 3 * shares * (1 - shares) ** 2, 3 * shares**2 * (1 - shares), shares**3]
    )
    return weights @ np.array([shoulder_point, first_handle, second_handle, end])


def _attach_to_armpit(inner_edge: Points, centres: Points, armpit: Points) -> Points:
    """Return `inner_edge` resampled so that it starts at `armpit`; the rows above the armpit fan out from it."""
    distances = compute_arc_lengths(centres)
    armpit_distance = (armpit - centres[0]) @ normalize_vectors(centres[1] - centres[0])
    start = np.clip(armpit_distance, 0, 0.85 * distances[-1])
    blend_length = min(compute_distance(armpit, centres[0]) / 2, distances[-1] - start)
    weights = smoothstep(start, start + blend_length, distances)[:, None]
    first_point = np.array([np.interp(start, distances, coordinates) for coordinates in inner_edge.T])
    if (armpit - first_point) @ (centres[0] - inner_edge[0]) > 0:
        # The arm is in front of the armpit, so the sleeve overlaps the chest.
        armpit = first_point
    shifted = inner_edge + (armpit - first_point) * (1 - weights)
    return np.where((distances > start)[:, None], shifted, armpit)
