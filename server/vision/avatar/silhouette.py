"""Refines the networks' coarse mask to the person's outline, with local colour models."""

import numpy as np
from scipy.special import expit, logit

from vision.arrays import FloatArray, Mask
from vision.avatar.colour_model import ColourIndex
from vision.avatar.drawing import draw_fingers, draw_stroke
from vision.avatar.landmarks import FOOT_JOINTS, LEG_JOINTS, Joint, Landmarks
from vision.avatar.random_walker import smooth_probabilities
from vision.body.shape import SIDES
from vision.raster import (
    blur_image,
    compute_signed_distance,
    fill_polygon,
    fill_unknown,
    keep_seeded_components,
    smoothstep,
)

# Lengths are in torso lengths.
INNER_BAND_WIDTH = 0.06
OUTER_BAND_WIDTH = 0.05
SAMPLE_MARGIN = 0.022
HEAD_MARGIN = 0.012
BONE_RADIUS = 0.012
ANKLE_RADIUS = 0.04
CLUTTER_SIGMA = 0.05
STRIP_HEIGHT_PIXELS = 64
DENOISING_SIGMA_PIXELS = 0.8
# Probabilities of the coarse mask, which is too coarse for fingers.
FINGER_CONFIDENCE = 0.7
CORE_CONFIDENCE = 0.6
SAMPLE_CONFIDENCE = 0.85
CROWN_CONFIDENCE = 0.75
COLLAR_CONFIDENCE = 0.95
MAX_CONFIDENCE = 0.993
# Log odds for the person.
MAX_HISTOGRAM_LOG_ODDS = 5.0
MAX_BACKDROP_LOG_ODDS = 3.0
INNER_SETTLED_LOG_ODDS = 3.0
SETTLED_LOG_ODDS = 8.0
HISTOGRAM_WEIGHT = 0.5
PRIOR_WEIGHT = 0.03
# In CIELAB.
MAX_DARK_LIGHTNESS = 25.0
BACKDROP_NOISE = 1.2
MAX_PLAIN_CLUTTER = 2.5
# The outline lies at this share of the way from the backdrop's colour to the person's.
OUTLINE_MIXTURE = 0.35


def find_silhouette(lab_image: FloatArray, coarse_mask: Mask, landmarks: Landmarks) -> np.ndarray:
    """Return the person as a boolean mask."""
    face_and_chest = _draw_face_and_chest(landmarks, coarse_mask.shape)
    coarse_mask = np.maximum(coarse_mask, face_and_chest)
    for hand in landmarks.hands:
        if hand is not None:
            fingers = draw_fingers(hand, BONE_RADIUS * landmarks.torso_length, coarse_mask.shape)
            coarse_mask = np.maximum(coarse_mask, np.float32(FINGER_CONFIDENCE) * fingers)
    depth = compute_signed_distance(coarse_mask) / landmarks.torso_length
    person_samples = (depth > SAMPLE_MARGIN) & (coarse_mask > SAMPLE_CONFIDENCE)
    backdrop_samples = (depth < -SAMPLE_MARGIN) & (coarse_mask < 1 - SAMPLE_CONFIDENCE)

    log_odds = logit(np.clip(coarse_mask, 1 - MAX_CONFIDENCE, MAX_CONFIDENCE))
    log_odds += HISTOGRAM_WEIGHT * _compare_strip_histograms(lab_image, person_samples, backdrop_samples)
    log_odds += _compare_with_backdrop(lab_image, person_samples, backdrop_samples, landmarks.torso_length)

    core = face_and_chest | _draw_leg_bones(landmarks, depth.shape, BONE_RADIUS) & (coarse_mask > CORE_CONFIDENCE)
    core |= _draw_leg_bones(landmarks, depth.shape, ANKLE_RADIUS) & (coarse_mask > SAMPLE_CONFIDENCE)
    core |= _select_head_core(lab_image, coarse_mask, depth, landmarks)
    is_person = core | (depth > INNER_BAND_WIDTH) & (log_odds > INNER_SETTLED_LOG_ODDS)
    is_in_reach = depth > -OUTER_BAND_WIDTH
    is_free = is_in_reach & ~is_person & (np.abs(log_odds) < SETTLED_LOG_ODDS)
    priors = np.where(is_person, 1, expit(log_odds) * is_in_reach)[..., None]
    prior_weight = PRIOR_WEIGHT * (0.1 + np.abs(log_odds))
    probability = smooth_probabilities(lab_image, priors, prior_weight, is_free, np.ones_like(is_free))[..., 0]
    return keep_seeded_components(blur_image(probability, DENOISING_SIGMA_PIXELS) > 0.5, core)


def _draw_face_and_chest(landmarks: Landmarks, shape: tuple[int, ...]) -> np.ndarray:
    chest = (2 * landmarks.torso_corners + landmarks.torso_corners.mean(axis=0)) / 3
    return fill_polygon(chest, shape) + fill_polygon(landmarks.face_outline, shape) > 0.5


def _select_head_core(lab_image: FloatArray, coarse_mask: Mask, depth: Mask, landmarks: Landmarks) -> np.ndarray:
    """Colour cannot separate hair, a hat or a collar from a backdrop like it, but the networks know their shape."""
    rows = np.arange(len(coarse_mask))[:, None]
    above_eyes, above_shoulders = (
        rows < landmarks.get_pair(joint)[:, 1].min() for joint in (Joint.EYE, Joint.SHOULDER)
    )
    dark_crown = above_eyes & (coarse_mask > CORE_CONFIDENCE) & (lab_image[..., 0] < MAX_DARK_LIGHTNESS)
    is_certain = coarse_mask > np.where(above_eyes, CROWN_CONFIDENCE, COLLAR_CONFIDENCE)
    return dark_crown | above_shoulders & is_certain & (depth > HEAD_MARGIN)


def _draw_leg_bones(landmarks: Landmarks, shape: tuple[int, ...], radius: float) -> np.ndarray:
    skeleton = np.zeros(shape, bool)
    for side in SIDES:
        bones = np.vstack([landmarks.get_chain(LEG_JOINTS, side), landmarks.get_chain(FOOT_JOINTS, side).mean(axis=0)])
        skeleton |= draw_stroke(bones, radius * landmarks.torso_length, shape)
    return skeleton


def _compare_strip_histograms(lab_image: FloatArray, person_samples: np.ndarray, backdrop_samples: np.ndarray) -> Mask:
    """Return log odds for the person, from the colours of both classes at about the same height."""
    bins = ColourIndex.from_lab(lab_image).bins
    log_odds = np.zeros(bins.shape, np.float32)
    for centre in range(0, len(bins) + STRIP_HEIGHT_PIXELS - 1, STRIP_HEIGHT_PIXELS):
        strip = slice(max(centre - STRIP_HEIGHT_PIXELS, 0), centre + STRIP_HEIGHT_PIXELS)
        colours = ColourIndex(bins[strip])
        backdrop_likelihood = colours.compute_likelihood(backdrop_samples[strip], includes_shadows=True)
        odds = colours.compute_likelihood(person_samples[strip]) / backdrop_likelihood
        row_weights = 1 - np.abs(np.arange(len(bins))[strip, None] - centre) / STRIP_HEIGHT_PIXELS
        log_odds[strip] += row_weights * np.clip(np.log(odds), -MAX_HISTOGRAM_LOG_ODDS, MAX_HISTOGRAM_LOG_ODDS)
    return log_odds


def _compare_with_backdrop(
    lab_image: FloatArray, person_samples: np.ndarray, backdrop_samples: np.ndarray, torso_length: float
) -> Mask:
    """Return log odds for the person, from the distance to the backdrop continued behind them.

    The evidence fades where the backdrop is busy, and is halved where the person has the backdrop's colour.
    """
    denoised = blur_image(lab_image, DENOISING_SIGMA_PIXELS)
    backdrop = fill_unknown(denoised, backdrop_samples)
    sigma = CLUTTER_SIGMA * torso_length
    detail = np.linalg.norm(backdrop - blur_image(backdrop, sigma), axis=2)
    clutter = np.sqrt(fill_unknown(blur_image(detail**2, sigma)[..., None], backdrop_samples)[..., 0])
    tolerance = BACKDROP_NOISE + 3 * clutter
    distance = np.linalg.norm(denoised - backdrop, axis=2) + BACKDROP_NOISE / 4
    person_distance = blur_image(fill_unknown(distance[..., None], person_samples)[..., 0], sigma / 2)
    evidence = np.clip(np.log(distance / np.maximum(tolerance, OUTLINE_MIXTURE * person_distance)), -1.5, 1)
    plainness = np.exp(-np.square(clutter / MAX_PLAIN_CLUTTER))
    distinctness = (1 + smoothstep(1, 3, person_distance / tolerance)) / 2
    return MAX_BACKDROP_LOG_ODDS * plainness * distinctness * evidence
