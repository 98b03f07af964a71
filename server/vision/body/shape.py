"""Geometry of the unclothed body, in canvas pixels. Pairs are ordered (image left, image right)."""

from dataclasses import dataclass, field
from functools import cached_property

import numpy as np
from numpy.typing import ArrayLike

from vision.arrays import FloatArray, Points
from vision.geometry import compute_normals, interpolate_points, normalize_vectors, project_on_polyline

SIDES = (0, 1)
# Direction along x that leads away from the body's centre, by side.
OUTWARD_SIGNS = (-1, 1)
# A position along a limb is 0 at the shoulder or hip, 0.5 at the elbow or knee and 1 at the wrist or ankle.
LIMB_POSITIONS = np.linspace(0, 1, 33)
# Half of the range of positions over which the centre line turns at the middle joint.
JOINT_ROUNDING = 0.08
# Positions of the polyline on which pixels are located: from above the shoulder or hip to beyond the fingers or toes.
PROJECTION_POSITIONS = np.concatenate([[-0.5], 0.5 + JOINT_ROUNDING * np.linspace(-1, 1, 9), [1.8]])


@dataclass(frozen=True)
class Limb:
    joints: Points  # (3, 2): shoulder, elbow, wrist, or hip, knee, ankle
    radii: FloatArray  # half width of the bare limb at each of LIMB_POSITIONS
    # Distance along the normal from the bones to the limb's centre, at each of LIMB_POSITIONS.
    centre_offsets: FloatArray = field(default_factory=lambda: np.zeros_like(LIMB_POSITIONS))

    @cached_property
    def length(self) -> float:
        return float(np.linalg.norm(np.diff(self.joints, axis=0), axis=1).sum())

    @property
    def end_direction(self) -> Points:
        """The unit vector along the forearm or the shin."""
        return normalize_vectors(self.joints[2] - self.joints[1])

    def compute_centres(self, positions: ArrayLike) -> Points:
        """Return points of the centre line, which is rounded at the middle joint and continues beyond 0 and 1."""
        return self.compute_points(positions, 0)

    def compute_points(self, positions: ArrayLike, offsets: ArrayLike) -> Points:
        """Return the points that lie `offsets` pixels along the normal from the centre line."""
        distances = self._compute_centre_offsets(positions) + np.asarray(offsets)
        return self._compute_bone_points(positions) + distances[..., None] * self.compute_normals(positions)

    def compute_normals(self, positions: ArrayLike) -> Points:
        """Return unit normals of the bones; they point to the image's right where the limb hangs down."""
        upper_bone, lower_bone = np.diff(self.joints, axis=0)
        turn = np.clip((np.asarray(positions, float)[..., None] - 0.5) / (2 * JOINT_ROUNDING) + 0.5, 0, 1)
        return compute_normals(upper_bone + turn * (lower_bone - upper_bone))

    def compute_radii(self, positions: ArrayLike) -> FloatArray:
        return np.interp(np.asarray(positions, float), LIMB_POSITIONS, self.radii)

    def locate_points(self, points: Points) -> tuple[FloatArray, FloatArray]:
        """Return the positions and offsets of `points`: the inverse of `compute_points`."""
        vertices = self._compute_bone_points(PROJECTION_POSITIONS)
        indices, distances = project_on_polyline(points, vertices)
        positions = np.interp(indices, np.arange(len(vertices)), PROJECTION_POSITIONS)
        segments = np.minimum(indices.astype(int), len(vertices) - 2)
        products = (points - vertices[segments]) * compute_normals(np.diff(vertices, axis=0))[segments]
        offsets = np.copysign(distances, products[..., 0] + products[..., 1])
        return positions, offsets - self._compute_centre_offsets(positions)

    def _compute_centre_offsets(self, positions: ArrayLike) -> FloatArray:
        return np.interp(np.asarray(positions, float), LIMB_POSITIONS, self.centre_offsets)

    def _compute_bone_points(self, positions: ArrayLike) -> Points:
        from_middle = np.asarray(positions, float)[..., None] - 0.5
        upper_bone, lower_bone = np.diff(self.joints, axis=0)
        rounded = (np.clip(from_middle, -JOINT_ROUNDING, JOINT_ROUNDING) + JOINT_ROUNDING) ** 2 / (4 * JOINT_ROUNDING)
        turn = np.maximum(rounded, from_middle)
        return self.joints[1] + 2 * from_middle * upper_bone + 2 * turn * (lower_bone - upper_bone)


@dataclass(frozen=True)
class Foot:
    toe: Points  # (2,)
    outline: Points  # (n, 2): convex hull of the photo's shoe or foot below the ankle


@dataclass(frozen=True)
class BodyShape:
    torso_length: float  # mid-shoulder to mid-hip
    face_outline: Points  # (n, 2)
    chin: Points  # (2,)
    sternal_notch: Points  # (2,)
    # (2, n, 2): the top of each shoulder, from the side of the neck to the tip above the shoulder joint.
    shoulder_lines: Points
    armpits: Points  # (2, 2)
    # (CANVAS_HEIGHT, 2): left and right x of each row, without the arms. Above the armpits the edges run
    # to the shoulder tips; below the crotch they are the outer edges of the legs.
    row_edges: FloatArray
    waist_y: float  # natural waist
    crotch: Points  # (2,)
    arms: tuple[Limb, ...]
    legs: tuple[Limb, ...]
    feet: tuple[Foot, ...]

    @property
    def neck_points(self) -> Points:
        return self.shoulder_lines[:, 0]

    @property
    def shoulder_tips(self) -> Points:
        return self.shoulder_lines[:, -1]

    @property
    def shoulder_centre(self) -> Points:
        return (self.arms[0].joints[0] + self.arms[1].joints[0]) / 2

    @property
    def hip_centre(self) -> Points:
        return (self.legs[0].joints[0] + self.legs[1].joints[0]) / 2

    def compute_shoulder_rows(self, columns: ArrayLike) -> FloatArray:
        """Return the y of the line over both shoulders at `columns`; it is level beyond the tips."""
        line = np.vstack([self.shoulder_lines[0, ::-1], self.shoulder_lines[1]])
        return np.interp(np.asarray(columns, float), line[:, 0], line[:, 1])

    def compute_edges(self, rows: ArrayLike) -> FloatArray:
        """Return the left and right x at fractional `rows`, (..., 2)."""
        return interpolate_points(rows, np.arange(len(self.row_edges)), self.row_edges)
