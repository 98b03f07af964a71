"""Combines the networks' estimates of where the person is. Lengths are in torso lengths."""

import cv2
import numpy as np
from scipy.special import expit, logit

from vision.arrays import FloatArray, Mask
from vision.avatar.drawing import draw_stroke
from vision.avatar.framing import FramedPerson
from vision.avatar.landmarks import LEG_JOINTS, Joint, Landmarks
from vision.avatar.parser_network import ParserClass
from vision.body.shape import OUTWARD_SIGNS, SIDES
from vision.layer import CANVAS
from vision.raster import blur_image, fill_polygon

MAX_PROBABILITY = 0.998
# Shares in the log odds of MediaPipe, the parser and its magnified pass. MediaPipe knows the shape of a head best.
COARSE_SHARES = (0.25, 0.75, 0.0)
DETAIL_SHARES = (0.1, 0.25, 0.65)
# A gap narrower than this only lowers the log odds, which stay positive. That dip is deepened by this share.
MAX_GAP_WIDTH_PIXELS = 25
GAP_GAIN = 0.5
# The same between the legs and inside a bent arm, for a dip that both MediaPipe and the first pass have.
MAX_LIMB_GAP_WIDTH_PIXELS = 41
LIMB_GAP_GAIN = 0.6
ARM_ZONE_RADIUS = 0.18
# From the elbow to the wrist of a hanging arm. Beside a hand in a pocket, the networks expect a gap that is not there.
MIN_HANGING_FOREARM_DROP = 0.25
MAX_FOREARM_INSET = 0.035
ZONE_SIGMA_PIXELS = 4.0
# Added to the magnified pass, so that it cannot overrule a class of which the first pass is certain.
DETAIL_FLOOR = 0.05


def compute_person_probability(framed: FramedPerson, classes: FloatArray, detail: FloatArray) -> Mask:
    """`detail` decides around hanging arms. Elsewhere it can only add to the clothes, because it mistakes pale fabric.

    Rows in which MediaPipe's mask is 0 are excluded, because they may be the padding above or below the photo.
    """
    estimates = [framed.coarse_mask, *(1 - each[..., ParserClass.BACKGROUND] for each in (classes, detail))]
    odds = logit(np.clip(np.array(estimates, np.float32), 1 - MAX_PROBABILITY, MAX_PROBABILITY))
    log_odds, detail_odds = np.tensordot(np.array([COARSE_SHARES, DETAIL_SHARES], np.float32), odds, 1)
    shoulder_y, knee_y = (framed.landmarks.get_centre(joint)[1] for joint in (Joint.SHOULDER, Joint.KNEE))
    body_rows = slice(round(shoulder_y), round(knee_y))
    log_odds[body_rows] = np.maximum(log_odds, detail_odds)[body_rows]
    shared_dips = np.minimum(*(_measure_dips(each, MAX_LIMB_GAP_WIDTH_PIXELS) for each in odds[:2]))
    log_odds -= LIMB_GAP_GAIN * shared_dips * _draw_limb_gaps(framed.landmarks)
    dips = _measure_dips(detail_odds, MAX_GAP_WIDTH_PIXELS)
    log_odds += _draw_hanging_arms(framed.landmarks) * (detail_odds - GAP_GAIN * dips - log_odds)
    return expit(log_odds) * framed.coarse_mask.any(axis=1, keepdims=True)


def sharpen_sleeves(landmarks: Landmarks, classes: FloatArray, detail: FloatArray) -> FloatArray:
    """Return `classes` weighted by `detail` around hanging arms. Colour cannot divide a dress from its sleeves."""
    zone = _draw_hanging_arms(landmarks)
    is_near = zone > 0
    scores = classes[is_near] * (detail[is_near] + DETAIL_FLOOR) ** zone[is_near, None]
    sharpened = classes.copy()
    sharpened[is_near] = scores / scores.sum(axis=1, keepdims=True)
    return sharpened


def _measure_dips(log_odds: FloatArray, max_width: int) -> FloatArray:
    """Return the depth of each dip along a row that is narrower than `max_width` pixels."""
    return np.asarray(cv2.morphologyEx(log_odds, cv2.MORPH_BLACKHAT, np.ones((1, max_width))), np.float32)


def _draw_limb_gaps(landmarks: Landmarks) -> Mask:
    """Return the triangle inside each arm, and the space between the legs from below the crotch to above the feet."""
    hips, knees, ankles = (landmarks.get_pair(joint) for joint in LEG_JOINTS)
    legs = np.array([(3 * hips + knees) / 4, knees, (knees + 3 * ankles) / 4])
    polygons = [np.vstack([legs[:, 0], legs[::-1, 1]]), *(landmarks.get_arm(side) for side in SIDES)]
    zone = np.any([fill_polygon(polygon, CANVAS.shape) > 0.5 for polygon in polygons], axis=0)
    return blur_image(zone, ZONE_SIGMA_PIXELS)


def _draw_hanging_arms(landmarks: Landmarks) -> Mask:
    """Return the surroundings of each hanging arm, from the armpit to the fingertips."""
    zone = np.zeros(CANVAS.shape, bool)
    for side in SIDES:
        shoulder, elbow, wrist = landmarks.get_arm(side)
        outset, drop = (wrist - elbow) * (OUTWARD_SIGNS[side], 1) / landmarks.torso_length
        if drop > MIN_HANGING_FOREARM_DROP and outset > -MAX_FOREARM_INSET:
            chain = np.vstack([(shoulder + 2 * elbow) / 3, elbow, landmarks.get_hand_axis(side)])
            zone |= draw_stroke(chain, ARM_ZONE_RADIUS * landmarks.torso_length, CANVAS.shape)
    return blur_image(zone, ZONE_SIGMA_PIXELS)
