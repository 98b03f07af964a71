"""Locates the bare neck and shoulders under collars, hoods and hair."""

from dataclasses import dataclass

import numpy as np

from vision.arrays import Points
from vision.avatar.landmarks import Joint, Landmarks
from vision.avatar.profiles import find_central_runs
from vision.avatar.regions import Region
from vision.body.shape import OUTWARD_SIGNS, SIDES, Limb
from vision.geometry import compute_angle, rotate_vectors
from vision.raster import sample_image

# In face widths.
NECK_RADIUS_RANGE = (0.32, 0.54)
AVERAGE_NECK_RADIUS = 0.385
# Lengths are in torso lengths.
CLOTH_THICKNESS = 0.016
MAX_RAY_LENGTH = 0.3
MAX_JOINT_SHIFT = 0.045
NECK_BASE_FLARE = 0.018
MAX_SHRUG = 0.045
# Angles of the upper arm from straight down, in radians, over which its shoulder rises.
SHRUG_ANGLES = (0.4, 0.8)
# The share of the shoulders' tilt that the base of the neck does not follow.
NECK_LEVELLING = 0.6
# Rise over run of the line from the shoulder tip to the neck.
SHOULDER_SLOPE_RANGE = (0.28, 0.5)
AVERAGE_SHOULDER_SLOPE = 0.36
# Angles from straight up at the shoulder joint, in radians.
TIP_ANGLE = 0.45
RAY_ANGLES = np.linspace(0.1, 1.4, 6)
SHOULDER_LINE_POINT_COUNT = 9
MIN_BARE_ROW_SHARE = 0.25
# A ridge term, which keeps the shoulder's landmark where hair hides the outline.
LANDMARK_WEIGHT = 0.2
UPWARD = np.array([0.0, -1.0])


@dataclass(frozen=True)
class Neck:
    centre: Points  # (2,), level with the chin
    radius: float


def measure_neck(label_map: np.ndarray, landmarks: Landmarks) -> Neck:
    face_width = landmarks.face_width
    guides = [
        landmarks.face_outline.mean(axis=0),
        landmarks.get_centre(Joint.EAR),
        landmarks.get_centre(Joint.SHOULDER),
    ]
    centre = np.array([np.mean(guides, axis=0)[0], landmarks.chin[1]])
    reach = round(face_width)
    grid = centre + np.stack(np.meshgrid(np.arange(-reach, reach + 1), np.arange(-reach // 8, reach // 8)), axis=-1)
    is_skin = sample_image(np.isin(label_map, (Region.SKIN, Region.FACE)).astype(np.float32), grid) > 0.5
    edges = find_central_runs(is_skin, face_width / 4)
    radii = np.diff(edges)[:, 0] / 2
    is_plausible = (radii > NECK_RADIUS_RANGE[0] * face_width) & (radii < NECK_RADIUS_RANGE[1] * face_width)
    if is_plausible.mean() < MIN_BARE_ROW_SHARE:
        return Neck(centre, AVERAGE_NECK_RADIUS * face_width)
    centre[0] += np.median(edges[is_plausible].mean(axis=1))
    return Neck(centre, float(np.median(radii[is_plausible])))


def locate_shoulder_joint(label_map: np.ndarray, landmarks: Landmarks, side: int, radius: float) -> Points:
    """Return the centre of a deltoid of `radius` pixels that touches the outline of the shoulder from inside."""
    torso_length = landmarks.torso_length
    landmark = landmarks.get_pair(Joint.SHOULDER)[side]
    directions = np.array([rotate_vectors(UPWARD, -OUTWARD_SIGNS[side] * angle) for angle in RAY_ANGLES])
    distances = np.array([_measure_to_outline(label_map, landmark, ray, torso_length) for ray in directions])
    is_seen = ~np.isnan(distances)
    normal_matrix = directions[is_seen].T @ directions[is_seen] + LANDMARK_WEIGHT * np.eye(2)
    shift = np.linalg.solve(normal_matrix, directions[is_seen].T @ (distances[is_seen] - radius))
    outward_shift = np.clip(shift[0] * OUTWARD_SIGNS[side] / torso_length, -MAX_JOINT_SHIFT, MAX_JOINT_SHIFT / 4)
    downward_shift = np.clip(shift[1] / torso_length, -MAX_JOINT_SHIFT / 4, MAX_JOINT_SHIFT)
    downward_shift += _measure_shrug(landmarks, side)
    return landmark + np.array([outward_shift * OUTWARD_SIGNS[side], downward_shift]) * torso_length


def _measure_shrug(landmarks: Landmarks, side: int) -> float:
    """Return how far a raised elbow lifts this shoulder above the other one."""
    shoulders = landmarks.get_pair(Joint.SHOULDER)
    abduction = abs(compute_angle(landmarks.get_pair(Joint.ELBOW)[side] - shoulders[side]))
    lift = (shoulders[1 - side, 1] - shoulders[side, 1]) / landmarks.torso_length
    return float(np.clip(lift, 0, np.interp(abduction, SHRUG_ANGLES, (0, MAX_SHRUG))))


def trace_shoulder_lines(label_map: np.ndarray, neck: Neck, arms: tuple[Limb, ...], torso_length: float) -> Points:
    """Return `BodyShape.shoulder_lines`. The base of the neck tilts less than the shoulders do."""
    lines = np.array([_trace_shoulder_line(label_map, neck, arms[side], side, torso_length) for side in SIDES])
    corrections = NECK_LEVELLING * (lines[:, 0, 1].mean() - lines[:, 0, 1])
    lines[..., 1] += np.outer(corrections, np.linspace(1, 0, SHOULDER_LINE_POINT_COUNT))
    return lines


def _trace_shoulder_line(label_map: np.ndarray, neck: Neck, arm: Limb, side: int, torso_length: float) -> Points:
    """Return the top of the shoulder, from the base of the neck to the deltoid."""
    sign, joint, radius = OUTWARD_SIGNS[side], arm.joints[0], arm.radii[0]
    tip = joint + radius * rotate_vectors(UPWARD, -sign * TIP_ANGLE)
    run = max(sign * (tip[0] - neck.centre[0]) - neck.radius - NECK_BASE_FLARE * torso_length, radius)
    below_middle = np.array([tip[0] - sign * run / 2, joint[1]])
    rise = _measure_to_outline(label_map, below_middle, UPWARD, torso_length) - (joint[1] - tip[1])
    slope = AVERAGE_SHOULDER_SLOPE if np.isnan(rise) else np.clip(2 * rise / run, *SHOULDER_SLOPE_RANGE)
    # A collar or a hood raises the outline, but the neck's base is never far above the chin.
    slope = np.clip((tip[1] - neck.centre[1]) / run, SHOULDER_SLOPE_RANGE[0], slope)
    shares = np.linspace(1, 0, SHOULDER_LINE_POINT_COUNT)
    return tip - run * np.outer(shares, [sign, slope])


def _measure_to_outline(label_map: np.ndarray, start: Points, direction: Points, torso_length: float) -> float:
    """Return the distance from `start` to the bare outline, or NaN if the head or hair hides it."""
    points = np.round(start + np.arange(MAX_RAY_LENGTH * torso_length)[:, None] * direction)
    labels = sample_image(label_map, points[None])[0]
    exits = np.flatnonzero(np.isin(labels, (Region.BACKGROUND, Region.HAIR, Region.FACE)))
    if len(exits) == 0 or labels[exits[0]] != Region.BACKGROUND:
        return np.nan
    return float(exits[0] - CLOTH_THICKNESS * torso_length * (labels[exits[0] - 1] != Region.SKIN))
