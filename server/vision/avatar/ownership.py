"""Divides the skin among the limbs and the torso."""

from dataclasses import dataclass

import numpy as np

from vision.avatar.figure import Figure
from vision.avatar.landmarks import FOOT_JOINTS, KNUCKLE_INDICES, LEG_JOINTS, Joint
from vision.avatar.regions import Region
from vision.body.shape import SIDES
from vision.layer import CANVAS
from vision.raster import fill_polygon

# Lengths are in torso lengths.
ARM_RADIUS = 0.075
FINGER_RADIUS = 0.025
LEG_RADIUS = 0.11
NECK_RADIUS = 0.1
MAX_SKIN_DISTANCE = 0.12
HAND_MARGIN = 0.04
HAND_REACH = 0.25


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
    for side, hand in enumerate(landmarks.hands):
        if hand is not None:
            # Skin colour away from the finger bones is a belt or a bag that the hand touches.
            is_near_hand = figure.select_stroke(hand[KNUCKLE_INDICES], HAND_REACH)
            owners[(owners == side) & is_near_hand & (arm_distances[side] > HAND_MARGIN)] = -1
    return SkinMasks(torso=owners == 4, arms=(owners == 0, owners == 1), legs=(owners == 2, owners == 3))
