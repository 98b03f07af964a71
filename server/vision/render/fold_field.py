"""Derives from the pose where fabric folds and in which direction. Lengths are in torso lengths."""

from dataclasses import dataclass

import numpy as np
from scipy.spatial.distance import cdist

from vision.arrays import FloatArray, Mask, Points
from vision.body.shape import LIMB_POSITIONS, OUTWARD_SIGNS, BodyShape, Limb
from vision.raster import blur_image, smoothstep
from vision.render.figure import Material
from vision.render.outfit import Outfit


@dataclass(frozen=True)
class LimbCreases:
    """Fabric bunches in a joint and stacks above a cuff or a shoe."""

    positions: tuple[float, ...]
    amplitudes: tuple[float, ...]
    # Drop of a crease along the limb per unit of width towards the armpit or the crotch.
    slopes: tuple[float, ...]


@dataclass(frozen=True)
class FoldField:
    directions: FloatArray  # (rows, columns, 2), along the folds
    amplitudes: FloatArray
    hanging_shares: Mask  # 1 where fabric hangs free below the hips


SLEEVE_CREASES = LimbCreases(
    positions=(0, 0.18, 0.34, 0.5, 0.68, 0.86, 0.97),
    amplitudes=(0.1, 0.6, 0.6, 1.25, 0.65, 1.0, 0.15),
    slopes=(2.2, 1.8, 1.3, 0.2, -0.8, 0.35, 0.1),
)
TROUSER_CREASES = LimbCreases(
    positions=(0, 0.12, 0.3, 0.52, 0.7, 0.9, 1),
    amplitudes=(0.25, 0.6, 0.2, 0.6, 0.25, 0.85, 0.5),
    slopes=(0.2, 0.55, 2.2, 0.3, 2.2, 0.45, 0.2),
)
# A crease runs round the limb, so from the front it sags by this slope at its ends.
CREASE_CURVATURE = 0.45
# Creases are stronger by this share on the inner side of a limb, and weaker on the outer.
INNER_SIDE_GAIN = 0.3
# At the shoulders, the armpits, below the bust, at the waist, the hips and the thighs.
TRUNK_SWEEPS = (-0.6, -0.7, 0.25, 0.7, 1.3, -0.1)
TRUNK_CENTRE_AMPLITUDES = (0.05, 0.06, 0.2, 0.36, 0.3, 0.45)
TRUNK_SIDE_AMPLITUDES = (0.15, 0.6, 0.65, 1.0, 0.7, 0.5)
THIGH_DEPTH = 0.2
MIN_BLUR_WEIGHT = 0.05


def create_fold_field(shape: BodyShape, outfit: Outfit, materials: np.ndarray, points: Points) -> FoldField:
    """Return the field at `points`, a grid that shows `materials`."""
    field = _create_trunk_field(shape, points)
    hanging_shares = smoothstep(
        shape.hip_centre[1], shape.hip_centre[1] + THIGH_DEPTH * shape.torso_length, points[..., 1]
    )
    limb_groups = [(shape.arms, SLEEVE_CREASES, Material.SLEEVE)]
    if outfit.has_narrow_trousers:
        limb_groups.append((shape.legs, TROUSER_CREASES, Material.BOTTOM))
    for limbs, creases, material in limb_groups:
        is_covered = materials == material
        field[is_covered] = _create_limb_field(limbs, creases, points[is_covered])
        hanging_shares[is_covered] = 0
    fabric_amplitudes = np.array([outfit.fold_amplitudes.get(material, 0) for material in Material], np.float32)
    amplitudes = field[..., 2] * fabric_amplitudes[materials]
    # Normalised, so that folds keep their strength up to the outline.
    amplitudes = blur_image(amplitudes, 1) / np.maximum(blur_image(amplitudes > 0, 1), MIN_BLUR_WEIGHT)
    return FoldField(field[..., :2], amplitudes, blur_image(hanging_shares, 1))


def _create_trunk_field(shape: BodyShape, points: Points) -> FloatArray:
    """Return direction x, direction y and amplitude. Folds sweep in from the sides, and hang straight below."""
    rows = points[:, :1, 1]
    edges = shape.compute_edges(rows[:, 0])
    offsets = np.clip(2 * (points[..., 0] - edges[:, :1]) / np.maximum(np.diff(edges), 1) - 1, -1, 1)
    armpit_y, thigh_y = shape.armpits[:, 1].mean(), shape.crotch[1] + THIGH_DEPTH * shape.torso_length
    levels = [shape.shoulder_centre[1], *np.linspace(armpit_y, shape.waist_y, 3), shape.hip_centre[1], thigh_y]
    sweeps, centre_amplitudes, side_amplitudes = (
        np.interp(rows, levels, values) for values in (TRUNK_SWEEPS, TRUNK_CENTRE_AMPLITUDES, TRUNK_SIDE_AMPLITUDES)
    )
    amplitudes = centre_amplitudes + (side_amplitudes - centre_amplitudes) * offsets**2
    return np.stack([-sweeps * offsets, np.ones_like(offsets), amplitudes], axis=-1, dtype=np.float32)


def _create_limb_field(limbs: tuple[Limb, ...], creases: LimbCreases, points: Points) -> FloatArray:
    """Return direction x, direction y and amplitude, (n, 3), on whichever of `limbs` is nearer to each point."""
    distances = [cdist(limb.compute_centres(LIMB_POSITIONS), points).min(axis=0) for limb in limbs]
    sides = np.argmin(distances, axis=0)
    field = np.empty((len(points), 3))
    for side, (limb, sign) in enumerate(zip(limbs, OUTWARD_SIGNS, strict=True)):
        positions, offsets = limb.locate_points(points[sides == side])
        shares = np.clip(offsets / limb.compute_radii(positions), -1, 1)
        slopes = -sign * np.interp(positions, creases.positions, creases.slopes) - CREASE_CURVATURE * shares
        amplitudes = np.interp(positions, creases.positions, creases.amplitudes) * (1 - INNER_SIDE_GAIN * sign * shares)
        normal_x, normal_y = limb.compute_normals(positions).T
        field[sides == side] = np.column_stack([normal_x - slopes * normal_y, normal_y + slopes * normal_x, amplitudes])
    return field
