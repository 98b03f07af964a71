"""Locates the bare shoulders under collars, hoods and hair."""

import numpy as np

from vision.arrays import Points
from vision.avatar.landmarks import Joint, Landmarks
from vision.avatar.neck import Neck
from vision.avatar.regions import Region
from vision.body.shape import OUTWARD_SIGNS, SIDES, Limb
from vision.geometry import compute_angle, compute_distance, rotate_vectors
from vision.raster import sample_image

# Lengths are in torso lengths.
CLOTH_THICKNESS = 0.016
MAX_RAY_LENGTH = 0.3
MAX_JOINT_SHIFT = 0.045
# Between the landmarks. A turned body shows less, but garments are photographed from the front.
MIN_SHOULDER_SPAN = 0.6
NECK_BASE_FLARE = 0.018
MAX_SHRUG = 0.045
# A garment is photographed with level shoulders, and looks deformed on ones that differ by more than this.
MAX_HEIGHT_DIFFERENCE = 0.05
MAX_LEVELLING = 0.09
# Angles of the upper arm from straight down, in radians, over which its shoulder rises.
SHRUG_ANGLES = (0.4, 0.8)
# The share of the shoulders' tilt that the base of the neck does not follow.
NECK_LEVELLING = 0.6
# Rise over run of the line from the shoulder tip to the neck.
SHOULDER_SLOPE_RANGE = (0.28, 0.5)
AVERAGE_SHOULDER_SLOPE = 0.36
AVERAGE_SHOULDER_RISE = 0.07
# The shoulder line curves up into a long neck: how far, by the depth of its straight end below the chin.
NECK_LENGTHS = (0.03, 0.15)
TRAPEZIUS_RISES = (0.0, 0.05)
# Angles from straight up at the shoulder joint, in radians.
TIP_ANGLE = 0.45
RAY_ANGLES = np.linspace(0.1, 1.4, 6)
SHOULDER_LINE_POINT_COUNT = 9
# A ridge term, which keeps the shoulder's landmark where hair hides the outline.
LANDMARK_WEIGHT = 0.2
UPWARD = np.array([0.0, -1.0])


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
    span = compute_distance(*landmarks.get_pair(Joint.SHOULDER)) / torso_length
    outward_shift += max(MIN_SHOULDER_SPAN - span, 0) / 2
    downward_shift = np.clip(shift[1] / torso_length, -MAX_JOINT_SHIFT / 4, MAX_JOINT_SHIFT)
    downward_shift += _measure_excess_height(landmarks, side)
    return landmark + np.array([outward_shift * OUTWARD_SIGNS[side], downward_shift]) * torso_length


def _measure_excess_height(landmarks: Landmarks, side: int) -> float:
    """Return how far a raised elbow or a strong tilt lifts this shoulder above the other one."""
    shoulders = landmarks.get_pair(Joint.SHOULDER)
    abduction = abs(compute_angle(landmarks.get_pair(Joint.ELBOW)[side] - shoulders[side]))
    lift = (shoulders[1 - side, 1] - shoulders[side, 1]) / landmarks.torso_length
    shrug = np.clip(lift, 0, np.interp(abduction, SHRUG_ANGLES, (0, MAX_SHRUG)))
    return float(np.clip(lift - MAX_HEIGHT_DIFFERENCE, shrug, MAX_LEVELLING))


def trace_shoulder_lines(label_map: np.ndarray, neck: Neck, arms: tuple[Limb, ...], torso_length: float) -> Points:
    """Return `BodyShape.shoulder_lines`. The base of the neck tilts less than the shoulders do."""
    lines = np.array([_trace_shoulder_line(label_map, neck, arms[side], side, torso_length) for side in SIDES])
    corrections = NECK_LEVELLING * (lines[:, 0, 1].mean() - lines[:, 0, 1])
    shares = np.linspace(1, 0, SHOULDER_LINE_POINT_COUNT)
    lines[..., 1] += np.outer(corrections, shares)
    neck_length = (lines[:, 0, 1].mean() - neck.centre[1]) / torso_length
    lines[..., 1] -= torso_length * np.interp(neck_length, NECK_LENGTHS, TRAPEZIUS_RISES) * shares**3
    return lines


def _trace_shoulder_line(label_map: np.ndarray, neck: Neck, arm: Limb, side: int, torso_length: float) -> Points:
    """Return the top of the shoulder, from the base of the neck to the deltoid."""
    sign, joint, radius = OUTWARD_SIGNS[side], arm.joints[0], arm.radii[0]
    tip = joint + radius * rotate_vectors(UPWARD, -sign * TIP_ANGLE)
    neck_x = neck.compute_axis(tip[1] - AVERAGE_SHOULDER_RISE * torso_length) + sign * neck.radius
    run = max(sign * (tip[0] - neck_x) - NECK_BASE_FLARE * torso_length, radius)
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
