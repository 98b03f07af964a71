"""Divides skin and sleeves among the limbs and the torso."""

from dataclasses import dataclass

import numpy as np

from vision.avatar.figure import Figure
from vision.avatar.landmarks import FOOT_JOINTS, LEG_JOINTS, Joint
from vision.avatar.random_walker import smooth_probabilities
from vision.avatar.regions import Region
from vision.body.shape import OUTWARD_SIGNS, SIDES, Limb
from vision.layer import CANVAS, Box
from vision.raster import compute_signed_distance, fill_polygon, keep_seeded_components, smoothstep

# Lengths are in torso lengths.
ARM_RADIUS = 0.075
FINGER_RADIUS = 0.025
LEG_RADIUS = 0.11
NECK_RADIUS = 0.1
MAX_SKIN_DISTANCE = 0.12
MAX_SLEEVE_EASE = 0.2
INNER_SLEEVE_EASE = 0.02
SLEEVE_UNCERTAINTY = 0.035
SLEEVE_PRIOR_WEIGHT = 0.01
# Position along the arm.
SLEEVE_START = -0.06


@dataclass(frozen=True)
class SkinMasks:
    torso: np.ndarray
    arms: tuple[np.ndarray, ...]
    legs: tuple[np.ndarray, ...]


def divide_skin(figure: Figure, label_map: np.ndarray) -> SkinMasks:
    """Give each skin pixel to the body part that the landmarks put nearest."""
    landmarks = figure.landmarks
    neck = figure.select_stroke(np.array([landmarks.nose, landmarks.get_centre(Joint.SHOULDER)]), NECK_RADIUS)
    centre = landmarks.torso_corners.mean(axis=0)
    trunk = fill_polygon(centre + (landmarks.torso_corners - centre) * (0.75, 1.1), CANVAS.shape) > 0.5
    arms = [
        figure.select_stroke(landmarks.get_arm(side), ARM_RADIUS) | figure.select_hand(side, FINGER_RADIUS)
        for side in SIDES
    ]
    legs = [figure.select_stroke(landmarks.get_chain(LEG_JOINTS + FOOT_JOINTS, side), 0.01) for side in SIDES]
    arm_distances = [figure.compute_distance_to(arm) for arm in arms]
    # Below the chest, skin next to an arm is the arm's: the arm is in front.
    trunk &= (figure.levels < 0.3) | (np.minimum(*arm_distances) > MAX_SKIN_DISTANCE)
    leg_distances = [figure.compute_distance_to(leg) * (1 - LEG_RADIUS / 0.2) + (figure.levels < 1.1) for leg in legs]
    distances = np.array([*arm_distances, *leg_distances, figure.compute_distance_to(neck | trunk | figure.face)])
    is_skin = (label_map == Region.SKIN) & (distances.min(axis=0) < MAX_SKIN_DISTANCE)
    owners = np.full(CANVAS.shape, -1)
    owners[is_skin] = distances[:, is_skin].argmin(axis=0)
    return SkinMasks(torso=owners == 4, arms=(owners == 0, owners == 1), legs=(owners == 2, owners == 3))


def find_sleeve(figure: Figure, label_map: np.ndarray, arm: Limb, side: int) -> np.ndarray:
    """Return the clothes that move with `arm`."""
    torso_length = figure.landmarks.torso_length
    box = Box.from_points(arm.joints, arm.radii.max() + MAX_SLEEVE_EASE * torso_length).intersect(CANVAS)
    crop = box.get_slices(CANVAS)
    positions, offsets = arm.locate_points(box.create_grid())
    arm_distance = (np.abs(offsets) - arm.compute_radii(positions)) / torso_length
    trunk = fill_polygon(figure.landmarks.torso_corners, CANVAS.shape)
    trunk_distance = -compute_signed_distance(trunk)[crop] / torso_length - 0.2 * np.clip(
        figure.levels[crop[0]] - 0.3, 0, 1
    )

    is_outer_upper_arm = (offsets * OUTWARD_SIGNS[side] > 0) & (positions < 0.5)
    reach = np.where(is_outer_upper_arm, MAX_SLEEVE_EASE, np.clip(trunk_distance, INNER_SLEEVE_EASE, MAX_SLEEVE_EASE))
    prior = smoothstep(SLEEVE_UNCERTAINTY, -SLEEVE_UNCERTAINTY, arm_distance - reach) * smoothstep(
        1.12, 1.04, positions
    )
    cloth = label_map[crop] == Region.UPPER
    prior *= smoothstep(0.1, 0.04, positions - _find_sleeve_end(cloth & (arm_distance < -0.03), positions))
    prior *= positions > SLEEVE_START
    is_free = cloth & (prior > 0) & (prior < 1)
    weights = np.full(prior.shape, SLEEVE_PRIOR_WEIGHT)
    probability = smooth_probabilities(figure.lab_image[crop], prior[..., None], weights, is_free, cloth)[..., 0]
    sleeve = np.zeros(CANVAS.shape, bool)
    sleeve[crop] = keep_seeded_components(cloth & (probability > 0.5), arm_distance < -0.03)
    return sleeve


def _find_sleeve_end(covered_core: np.ndarray, positions: np.ndarray) -> float:
    covered_positions = positions[covered_core & (positions < 1.02)]
    return float(np.percentile(covered_positions, 99.5)) if len(covered_positions) else -1.0
