"""Vector and polyline helpers. Coordinates are pixels, with x to the right and y down."""

import numpy as np
from numpy.typing import ArrayLike

from vision.arrays import FloatArray, Points

EPSILON = 1e-6


def compute_distance(start: Points, end: Points) -> float:
    return float(np.linalg.norm(end - start))


def normalize_vectors(vectors: Points) -> Points:
    return vectors / np.maximum(np.linalg.norm(vectors, axis=-1, keepdims=True), EPSILON)


def compute_normals(directions: Points) -> Points:
    """Return unit normals. The normal of a downward direction points to the image's right."""
    return normalize_vectors(np.stack([directions[..., 1], -directions[..., 0]], axis=-1))


def compute_angle(vector: Points) -> float:
    """Return the angle in radians from straight down, positive towards the image's right."""
    return float(np.arctan2(vector[0], vector[1]))


def rotate_vectors(vectors: Points, angle: float) -> Points:
    """Rotate by `angle` radians, in the direction that increases `compute_angle`."""
    cosine, sine = np.cos(angle), np.sin(angle)
    return vectors @ np.array([[cosine, -sine], [sine, cosine]])


def interpolate_points(positions: ArrayLike, known_positions: ArrayLike, known_points: Points) -> Points:
    """`np.interp` for points."""
    positions, known_positions = np.asarray(positions, float), np.asarray(known_positions, float)
    return np.stack([np.interp(positions, known_positions, known_points[:, axis]) for axis in (0, 1)], axis=-1)


def project_on_polyline(points: Points, polyline: Points) -> tuple[FloatArray, FloatArray]:
    """Return the fractional vertex index of the nearest point of `polyline`, and the distance to it."""
    nearest_index = np.zeros(points.shape[:-1], np.float32)
    nearest_distance = np.full(points.shape[:-1], np.inf, np.float32)
    vertices = polyline.astype(np.float32)
    for index, (start, segment) in enumerate(zip(vertices, np.diff(vertices, axis=0), strict=False)):
        offset_x, offset_y = points[..., 0] - start[0], points[..., 1] - start[1]
        fraction = np.clip((offset_x * segment[0] + offset_y * segment[1]) / (segment @ segment + EPSILON), 0, 1)
        distance = np.sqrt((offset_x - fraction * segment[0]) ** 2 + (offset_y - fraction * segment[1]) ** 2)
        nearest_index = np.where(distance < nearest_distance, index + fraction, nearest_index)
        nearest_distance = np.minimum(distance, nearest_distance)
    return nearest_index, nearest_distance
