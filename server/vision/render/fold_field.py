"""Derives from the pose where fabric folds and in which direction. Lengths are in torso lengths."""

from collections.abc import Mapping

import cv2
import numpy as np

from vision.arrays import FloatArray, Mask
from vision.body.shape import LIMB_POSITIONS, OUTWARD_SIGNS, SIDES, BodyShape, Limb
from vision.garment.lengths import evaluate_curve
from vision.geometry import normalize_vectors, rotate_vectors
from vision.layer import Box
from vision.raster import blur_image
from vision.render.figure import Material

# Crease strength by position along a limb: fabric bunches in the joints and stacks above cuffs and shoes.
SLEEVE_AMPLITUDES = {0: 0.1, 0.2: 0.45, 0.36: 0.4, 0.52: 1.0, 0.7: 0.5, 0.88: 0.85, 1: 0.2}
TROUSER_AMPLITUDES = {0: 0.2, 0.1: 0.5, 0.3: 0.18, 0.52: 0.58, 0.7: 0.25, 0.9: 0.72, 1: 0.5}
# Angle in radians between a crease and the line across the limb. Creases run towards the armpit and the crotch.
CREASE_TILTS = {0: 0.9, 0.3: 0.8, 0.5: 0.25, 0.7: 0.7, 1: 0.3}
CHEST_AMPLITUDE = 0.2
WAIST_AMPLITUDE = 0.75
SKIRT_AMPLITUDE = 0.45


def create_fold_field(
    shape: BodyShape, materials: np.ndarray, box: Box, has_narrow_trousers: bool
) -> tuple[FloatArray, Mask]:
    """Return the direction along the folds and their amplitude on the grid of `materials`, which covers `box`."""
    scale = len(materials) / box.shape[0]
    points = Box(0, 0, *materials.shape[::-1]).create_grid() / scale + box.origin
    field = _create_trunk_field(shape, points)
    limb_groups = [(shape.arms, SLEEVE_AMPLITUDES, Material.SLEEVE)]
    if has_narrow_trousers:
        limb_groups.append((shape.legs, TROUSER_AMPLITUDES, Material.BOTTOM))
    for limbs, amplitudes, material in limb_groups:
        limb_field = field.copy()
        for side in SIDES:
            _draw_limb_field(limb_field, limbs[side], side, amplitudes, box, scale)
        field = np.where((materials == material)[..., None], limb_field, field)
    return field[..., :2], blur_image(field[..., 2], 1)


def _create_trunk_field(shape: BodyShape, points: FloatArray) -> FloatArray:
    """Return direction x, direction y and amplitude. Folds sweep in from the sides, and hang straight below."""
    rows = points[:, :1, 1]
    edges = shape.compute_edges(rows[:, 0])
    offsets = np.clip(2 * (points[..., 0] - edges[:, :1]) / np.maximum(np.diff(edges), 1) - 1, -1, 1)
    levels = [shape.shoulder_centre[1], shape.waist_y, shape.hip_centre[1], shape.crotch[1] + 0.2 * shape.torso_length]
    sweeps = np.interp(rows, levels, [0.2, 0.9, 1.2, -0.1])
    amplitudes = np.interp(rows, levels, [CHEST_AMPLITUDE, WAIST_AMPLITUDE, WAIST_AMPLITUDE, SKIRT_AMPLITUDE])
    return np.dstack([-sweeps * offsets, np.ones_like(offsets), amplitudes * (0.55 + 0.45 * offsets**2)]).astype(
        np.float32
    )


def _draw_limb_field(
    field: FloatArray, limb: Limb, side: int, amplitudes: Mapping[float, float], box: Box, scale: float
) -> None:
    centres = np.round((limb.compute_centres(LIMB_POSITIONS) - box.origin) * scale).astype(int)
    normals = normalize_vectors(limb.compute_normals(LIMB_POSITIONS))
    for position, centre, normal, radius in zip(LIMB_POSITIONS, centres, normals, limb.radii, strict=True):
        direction = rotate_vectors(normal, OUTWARD_SIGNS[side] * evaluate_curve(CREASE_TILTS, position))
        reach = np.round(1.5 * radius * scale * normal).astype(int)
        values = (*direction.tolist(), evaluate_curve(amplitudes, position))
        cv2.line(field, centre - reach, centre + reach, values, int(limb.length * scale * LIMB_POSITIONS[1]) + 3)
