"""Divides the skin among the limbs and the torso."""

from dataclasses import dataclass

import numpy as np

from vision.arrays import FloatArray, Points
from vision.avatar.figure import Figure
from vision.avatar.landmarks import FINGER_CHAINS, FOOT_JOINTS, LEG_JOINTS, PALM_CHAIN, SHIN_JOINTS, Joint, Landmarks
from vision.avatar.regions import Region
from vision.body.shape import SIDES
from vision.geometry import EPSILON, project_on_polyline
from vision.raster import dilate_mask, erode_mask, keep_seeded_components

# Lengths and levels are in torso lengths.
ARM_RADIUS = 0.075
MIN_BARE_ARM_RADIUS = 0.04
LEG_RADIUS = 0.11
NECK_RADIUS = 0.13
TRUNK_RADIUS = 0.25
FINGER_RADIUS = 0.025
MAX_SKIN_DISTANCE = 0.12
# Skin colour further from the fingers than this is a belt or a bag that the hand touches.
MAX_FINGER_DISTANCE = 0.03
CHEST_BOTTOM_LEVEL = 0.3
THIGH_TOP_LEVEL = 1.1
# In `Figure.relative_chroma`.
MAX_CHROMA_DISTANCE = 0.24
# A highlight keeps at least this share of the skin's chroma. A steel watch has less.
MIN_HIGHLIGHT_CHROMA_SHARE = 0.3
MIN_PATCH_RADIUS_PIXELS = 2.0


@dataclass(frozen=True)
class SkinMasks:
    torso: np.ndarray
    arms: tuple[np.ndarray, ...]
    legs: tuple[np.ndarray, ...]


def divide_skin(figure: Figure, label_map: np.ndarray) -> SkinMasks:
    """Give each skin pixel to the body part whose surface the landmarks put nearest."""
    landmarks, skin = figure.landmarks, label_map == Region.SKIN
    points = np.argwhere(skin)[:, ::-1].astype(np.float32)
    levels = figure.convert_to_level(points[:, 1])
    arm_distances = [_measure_from_arm(landmarks, points, side) for side in SIDES]
    could_be_leg = (levels > THIGH_TOP_LEVEL) & (np.minimum(*arm_distances) > MAX_FINGER_DISTANCE)
    leg_distances = [
        np.where(could_be_leg, _measure_from_bones(landmarks, points, bones, LEG_RADIUS), np.inf)
        for bones in (landmarks.get_chain(LEG_JOINTS + FOOT_JOINTS, side) for side in SIDES)
    ]
    # Below the chest, an arm is in front of the torso.
    is_behind_arm = (levels > CHEST_BOTTOM_LEVEL) & (np.minimum(*arm_distances) < MAX_SKIN_DISTANCE)
    torso_distance = np.where(is_behind_arm | (levels > 1), np.inf, _measure_from_torso(landmarks, points))

    distances = np.array([*arm_distances, *leg_distances, torso_distance])
    masks = np.zeros((len(distances), *skin.shape), bool)
    masks[distances.argmin(axis=0), *np.nonzero(skin)] = distances.min(axis=0) < MAX_SKIN_DISTANCE
    # Skin colour on a thigh that does not continue down the shin is a bag or a rip in the jeans.
    shins = [figure.select_stroke(landmarks.get_chain(SHIN_JOINTS, side)) for side in SIDES]
    legs = tuple(keep_seeded_components(masks[2 + side], shins[side]) for side in SIDES)
    arms = (_remove_stray_patches(figure, _remove_foreign_colours(figure, masks[side], side), side) for side in SIDES)
    return SkinMasks(torso=masks[4], arms=tuple(arms), legs=legs)


def _remove_foreign_colours(figure: Figure, skin: np.ndarray, side: int) -> np.ndarray:
    """Above the hand, a patch of another hue is a watch, or the arm's shadow on a red or brown top."""
    core = skin & figure.select_stroke(figure.landmarks.get_arm(side), FINGER_RADIUS) | skin & figure.select_hand(side)
    if not core.any():
        return skin
    chromas, skin_chroma = figure.relative_chroma[skin], np.median(figure.relative_chroma[core], axis=0)
    distances = np.linalg.norm(chromas - skin_chroma, axis=1)
    shares = chromas @ skin_chroma / (skin_chroma @ skin_chroma + EPSILON)
    is_highlight = (shares > MIN_HIGHLIGHT_CHROMA_SHARE) & (shares < 1)
    is_highlight &= np.linalg.norm(chromas - np.outer(shares, skin_chroma), axis=1) < MAX_CHROMA_DISTANCE / 2
    is_highlight &= figure.lab_image[skin, 0] > np.median(figure.lab_image[core, 0])
    wrist, knuckles = figure.landmarks.get_hand_axis(side)
    is_above_hand = (np.argwhere(skin)[:, ::-1] - (3 * wrist + knuckles) / 4) @ (knuckles - wrist) < 0
    is_foreign = np.zeros_like(skin)
    is_foreign[skin] = is_above_hand & (distances > MAX_CHROMA_DISTANCE) & ~is_highlight
    return skin & ~dilate_mask(erode_mask(is_foreign, MIN_PATCH_RADIUS_PIXELS), 2 * MIN_PATCH_RADIUS_PIXELS)


def _remove_stray_patches(figure: Figure, skin: np.ndarray, side: int) -> np.ndarray:
    """A narrow patch of skin colour that does not lead to the hand is a fold or a print of the sleeve."""
    solid_parts = erode_mask(skin, MIN_BARE_ARM_RADIUS * figure.landmarks.torso_length)
    return keep_seeded_components(skin, solid_parts | figure.select_hand(side))


def _measure_from_bones(landmarks: Landmarks, points: Points, bones: Points, radius: float) -> FloatArray:
    """Return the distance outside a tube around `bones`. Inside, it falls slowly to break ties between parts."""
    distance = project_on_polyline(points, bones)[1] / landmarks.torso_length
    return np.maximum(distance - radius, distance / 100)


def _measure_from_arm(landmarks: Landmarks, points: Points, side: int) -> FloatArray:
    arm_distance = _measure_from_bones(landmarks, points, landmarks.get_arm(side), ARM_RADIUS)
    hand, hand_axis = landmarks.hands[side], landmarks.get_hand_axis(side)
    if hand is None:
        return np.minimum(arm_distance, _measure_from_bones(landmarks, points, hand_axis, ARM_RADIUS))
    finger_distances = [
        _measure_from_bones(landmarks, points, hand[chain], FINGER_RADIUS) for chain in (*FINGER_CHAINS, PALM_CHAIN)
    ]
    distance = np.minimum(arm_distance, np.min(finger_distances, axis=0))
    is_beyond_wrist = (points - hand_axis[0]) @ (hand_axis[1] - hand_axis[0]) > 0
    return np.where(is_beyond_wrist & (distance > MAX_FINGER_DISTANCE), np.inf, distance)


def _measure_from_torso(landmarks: Landmarks, points: Points) -> FloatArray:
    spine = np.array([landmarks.get_centre(joint) for joint in (Joint.EAR, Joint.SHOULDER, Joint.HIP)])
    neck_distance = _measure_from_bones(landmarks, points, spine[:2], NECK_RADIUS)
    return np.minimum(neck_distance, _measure_from_bones(landmarks, points, spine[1:], TRUNK_RADIUS))
