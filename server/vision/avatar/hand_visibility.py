"""Finds the hands and forearms that the photographed bottom hides. Lengths are in torso lengths."""

import numpy as np

from vision.arrays import Points
from vision.avatar.arm_checks import is_hand_intact
from vision.avatar.bags import select_kept_bags
from vision.avatar.drawing import draw_stroke
from vision.avatar.landmarks import FINGER_CHAINS
from vision.avatar.regions import Region
from vision.avatar.subject import Subject
from vision.body.shape import OUTWARD_SIGNS
from vision.geometry import compute_angle
from vision.layer import CANVAS

FOREARM_CORE_RADIUS = 0.04
MAX_HIDDEN_FOREARM_SHARE = 0.18
# In radians from straight down, away from the body. A forearm at another angle has its hand on the hip or the chest.
FOREARM_ANGLE_RANGE = (-0.6, 0.7)
MIN_FOREARM_DROP = 0.24
GRIP_RADIUS = 0.07
MAX_HIDDEN_FINGER_SHARE = 0.5
KNUCKLE_DISTANCE = 0.16
# A hand with more of the top at its knuckles is in a pocket or a long sleeve of that top, which stays.
MAX_TOP_SHARE = 0.5
# In squared torso lengths.
MIN_HELD_AREA = 0.002


def is_forearm_hidden(subject: Subject, side: int, garment: np.ndarray) -> bool:
    _, elbow, wrist = subject.figure.landmarks.get_arm(side)
    forearm = subject.figure.select_stroke(np.array([(elbow + wrist) / 2, wrist]), FOREARM_CORE_RADIUS)
    return bool(garment[forearm].sum() > MAX_HIDDEN_FOREARM_SHARE * forearm.sum())


def needs_model_hand(subject: Subject, side: int) -> bool:
    """Return whether the forearm hangs, and its hand is in a pocket, behind the hip or around a bag's handle."""
    figure, shape = subject.figure, subject.measurement.shape
    if not _is_forearm_hanging(subject, side) or is_hand_intact(subject, side):
        return False
    if (select_kept_bags(subject) & figure.select_hand(side, GRIP_RADIUS)).any():
        return False
    if (hand_landmarks := figure.landmarks.hands[side]) is None:
        arm = shape.arms[side]
        hand = figure.select_stroke(
            arm.joints[2] + KNUCKLE_DISTANCE * shape.torso_length * arm.end_direction, GRIP_RADIUS / 2
        )
        return bool((subject.label_map[hand] == Region.UPPER).sum() <= MAX_TOP_SHARE * hand.sum())
    if _are_fingers_hidden(subject, hand_landmarks):
        return True
    held = (subject.label_map == Region.BAG) & figure.select_hand(side, GRIP_RADIUS)
    return bool(held.sum() > MIN_HELD_AREA * shape.torso_length**2)


def _are_fingers_hidden(subject: Subject, hand: Points) -> bool:
    """The hand model also reports the fingers of a hand in a pocket, where the photo shows the bottom."""
    fingers = np.any([draw_stroke(hand[chain[-3:]], 1, CANVAS.shape) for chain in FINGER_CHAINS[1:]], axis=0)
    return bool((subject.label_map[fingers] == Region.LOWER).sum() > MAX_HIDDEN_FINGER_SHARE * fingers.sum())


def _is_forearm_hanging(subject: Subject, side: int) -> bool:
    """An elbow inside the outline of the torso is behind it."""
    shape = subject.measurement.shape
    _, elbow, wrist = shape.arms[side].joints
    return bool(
        FOREARM_ANGLE_RANGE[0] < OUTWARD_SIGNS[side] * compute_angle(wrist - elbow) < FOREARM_ANGLE_RANGE[1]
        and wrist[1] > max(shape.waist_y, elbow[1] + MIN_FOREARM_DROP * shape.torso_length)
        and OUTWARD_SIGNS[side] * (elbow[0] - shape.compute_edges(elbow[1])[side]) > 0
    )
