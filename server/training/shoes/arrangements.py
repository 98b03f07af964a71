"""Random poses of one shoe or a pair, and of the camera. Angles are in degrees."""

import numpy as np
from scipy.spatial.transform import Rotation

from vision.arrays import FloatArray
from vision.geometry import normalize_vectors

# Evenly spaced quantiles. At azimuth 0 the toes point at the camera, and at 90 to the right.
AZIMUTH_QUANTILES = (-12, 3, 22, 40, 53, 64, 74, 83, 90, 100, 140)
ELEVATION_QUANTILES = (0, 4, 10, 17, 26, 37, 52, 85)
ROLL_PROBABILITY = 0.2
# Of one shoe exactly from its side, which is the usual shop photo.
PROFILE_PROBABILITY = 0.13
ARRANGEMENT_PROBABILITIES = {
    "single": 0.25,
    "parallel": 0.38,
    "splayed": 0.11,
    "opposed": 0.07,
    "leaning": 0.08,
    "toppled": 0.04,
    "floating": 0.07,
}
# From the right shoe to the left one.
LEFTWARD = np.array([-1.0, 0, 0])

# A rotation or reflection, and an offset.
Pose = tuple[FloatArray, FloatArray]


def sample_poses(points: FloatArray, generator: np.random.Generator) -> list[Pose]:
    """Return the pose of the shoe with these `points` in the camera's axes, and that of its mirror image in a pair."""
    camera, poses = _sample_camera(generator), _arrange_shoes(points, generator)
    if generator.random() < PROFILE_PROBABILITY:
        camera = _create_rotation("zx", generator.normal(268, 7), 90 + generator.exponential(5))
        poses = poses[:1]
    return [
        ((camera @ rotation).astype(np.float32), (camera @ offset).astype(np.float32)) for rotation, offset in poses
    ]


def _sample_camera(generator: np.random.Generator) -> FloatArray:
    """Return the rotation into the camera's axes, which are right, down and forwards."""
    azimuth, elevation = (
        np.interp(generator.uniform(0, len(each) - 1), range(len(each)), each)
        for each in (AZIMUTH_QUANTILES, ELEVATION_QUANTILES)
    )
    # Nobody photographs toes from floor level.
    elevation = max(elevation, generator.uniform(10, 25) - azimuth / 2)
    roll = generator.normal(0, 25) * (generator.random() < ROLL_PROBABILITY)
    return _create_rotation("zxz", 180 + azimuth, 90 + elevation, roll)


def _arrange_shoes(points: FloatArray, generator: np.random.Generator) -> list[Pose]:
    uniform, normal = generator.uniform, generator.normal
    arrangement = generator.choice(list(ARRANGEMENT_PROBABILITIES), p=list(ARRANGEMENT_PROBABILITIES.values()))
    first = np.diag([generator.choice([-1.0, 1.0]), 1, 1])
    if arrangement == "single":
        return [(first, np.zeros(3))]
    yaw, pitch, roll, direction, gap = normal(0, 5), 0.0, 0.0, LEFTWARD, generator.exponential(0.06) - 0.03
    slide = normal(0, 0.16)
    if arrangement == "splayed":
        yaw = uniform(-100, 100)
    elif arrangement == "opposed":
        yaw, slide = normal(180, 30), normal(0, 0.4)
    elif arrangement == "leaning":
        yaw, pitch, roll = normal(0, 45), normal(-12, 25), normal(0, 15)
        direction, gap = normalize_vectors(np.array([normal(-0.5, 0.8), 0, 1])), uniform(-0.2, -0.05)
    elif arrangement == "toppled":
        yaw, roll, slide = normal(0, 25), generator.choice([-1, 1]) * uniform(60, 110), normal(0, 0.3)
    elif arrangement == "floating":
        first = _create_rotation("yxz", *normal(0, 15, 3)) @ first
        yaw, pitch, roll = normal(0, 25, 3)
        yaw += 180 * (generator.random() < 0.3)
        direction, gap = normalize_vectors(normal((-0.6, 0, 0.5), 0.6)), uniform(-0.15, 0.1)
    second = _create_rotation("yxz", roll, pitch, yaw) @ first @ np.diag([-1, 1, 1])
    distance = (points @ first.T @ direction).max() - (points @ second.T @ direction).min() + gap
    return [(first, np.zeros(3)), (second, distance * direction + (0, slide, 0))]


def _create_rotation(axes: str, *degrees: float) -> FloatArray:
    return Rotation.from_euler(axes, degrees, degrees=True).as_matrix()
