"""Corrects the labels of hair and skin where their colours are alike. Lengths are in torso lengths."""

import numpy as np

from vision.avatar.figure import Figure
from vision.avatar.landmarks import Joint
from vision.avatar.regions import Region
from vision.avatar.skin_samples import select_face_skin
from vision.raster import close_mask, dilate_mask, erode_mask

MAX_LOCK_RADIUS = 0.08
HAND_CLEARANCE = 0.06
# In face widths.
NECK_CLEARANCE = 0.45
# In CIELAB.
MIN_SKIN_ADVANTAGE = 20.0
MIN_PATCH_RADIUS_PIXELS = 2.5


def relabel_fair_hair(figure: Figure, label_map: np.ndarray) -> np.ndarray:
    """Below the ears and beside the neck, skin colour between two locks of hair is hair."""
    landmarks = figure.landmarks
    result = label_map.copy()
    result[_select_lit_shoulders(figure, label_map == Region.HAIR)] = Region.SKIN
    radius = MAX_LOCK_RADIUS * landmarks.torso_length
    between_locks = close_mask(result == Region.HAIR, radius)
    spine = np.array([landmarks.get_centre(joint) for joint in (Joint.EAR, Joint.SHOULDER, Joint.HIP)])
    neck = figure.select_stroke(spine, NECK_CLEARANCE * landmarks.face_width / landmarks.torso_length)
    hands = figure.compute_distance_to(figure.finger_bones) < HAND_CLEARANCE
    below_ears = figure.levels > figure.convert_to_level(landmarks.get_centre(Joint.MOUTH)[1])
    result[(result == Region.SKIN) & between_locks & below_ears & ~neck & ~hands] = Region.HAIR
    return result


def _select_lit_shoulders(figure: Figure, hair: np.ndarray) -> np.ndarray:
    """Return the patches of `hair` below the chin that are far more like the face than like the hair there."""
    long_hair = hair & (figure.levels > figure.convert_to_level(figure.landmarks.chin[1]))
    if not long_hair.any():
        return long_hair
    colours = figure.lab_image[long_hair]
    skin_distances = np.linalg.norm(colours - np.median(figure.lab_image[select_face_skin(figure)], axis=0), axis=1)
    hair_distances = np.linalg.norm(colours - np.median(colours, axis=0), axis=1)
    is_like_skin = np.zeros_like(hair)
    is_like_skin[long_hair] = hair_distances > skin_distances + MIN_SKIN_ADVANTAGE
    return hair & dilate_mask(erode_mask(is_like_skin, MIN_PATCH_RADIUS_PIXELS), 2 * MIN_PATCH_RADIUS_PIXELS)
