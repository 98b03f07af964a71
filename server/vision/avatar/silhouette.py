"""Refines the networks' coarse mask to the person's outline, with local colour models."""

import numpy as np
from scipy.special import expit, logit

from vision.arrays import FloatArray, Mask
from vision.avatar.colour_model import ColourIndex
from vision.avatar.drawing import draw_fingers, draw_stroke
from vision.avatar.landmarks import FOOT_JOINTS, LEG_JOINTS, Landmarks
from vision.avatar.random_walker import smooth_probabilities
from vision.body.shape import SIDES
from vision.raster import (
    blur_image,
    compute_signed_distance,
    fill_polygon,
    fill_unknown,
    keep_seeded_components,
)

# Lengths are in torso lengths.
INNER_BAND_WIDTH = 0.09
OUTER_BAND_WIDTH = 0.07
SAMPLE_MARGIN = 0.022
FINGER_RADIUS = 0.012
BONE_RADIUS = 0.012
CLUTTER_SIGMA = 0.05
STRIP_HEIGHT_PIXELS = 64
MAX_NETWORK_CONFIDENCE = 0.97
MAX_HISTOGRAM_LOG_ODDS = 5.0
HISTOGRAM_WEIGHT = 0.7
# CIELAB distance from a plain backdrop that noise alone can reach.
BACKDROP_NOISE = 1.2
MAX_BACKDROP_LOG_ODDS = 3.0
PRIOR_WEIGHT = 0.03


def find_silhouette(lab_image: FloatArray, coarse_mask: Mask, landmarks: Landmarks) -> np.ndarray:
    """Return the person as a boolean mask."""
    torso_length = landmarks.torso_length
    for hand in landmarks.hands:
        if hand is not None:
            fingers = draw_fingers(hand, FINGER_RADIUS * torso_length, coarse_mask.shape)
            coarse_mask = np.maximum(coarse_mask, np.float32(0.7) * fingers)
    depth = compute_signed_distance(coarse_mask) / torso_length
    person_samples = (depth > SAMPLE_MARGIN) & (coarse_mask > 0.85)
    backdrop_samples = (depth < -SAMPLE_MARGIN) & (coarse_mask < 0.15)

    log_odds = logit(np.clip(coarse_mask, 1 - MAX_NETWORK_CONFIDENCE, MAX_NETWORK_CONFIDENCE))
    nearby_backdrop = backdrop_samples & (depth > -3 * OUTER_BAND_WIDTH)
    log_odds += HISTOGRAM_WEIGHT * _compare_strip_histograms(lab_image, person_samples, nearby_backdrop)
    log_odds += _compare_with_backdrop(lab_image, person_samples, backdrop_samples, torso_length)

    face = fill_polygon(landmarks.face_outline, depth.shape) > 0.5
    core = face | _draw_core(landmarks, depth.shape) & (coarse_mask > 0.6)
    is_person = (depth > INNER_BAND_WIDTH) & (log_odds > 3) | core
    is_free = ~is_person & (depth > -OUTER_BAND_WIDTH) & (np.abs(log_odds) < 8)
    priors = np.where(is_person, 1, expit(log_odds) * (depth > -OUTER_BAND_WIDTH))[..., None]
    prior_weight = PRIOR_WEIGHT * (0.1 + np.abs(log_odds))
    probability = smooth_probabilities(lab_image, priors, prior_weight, is_free, np.ones_like(is_free))[..., 0]

    return keep_seeded_components(blur_image(probability, 0.8) > 0.5, core)


def _draw_core(landmarks: Landmarks, shape: tuple[int, ...]) -> np.ndarray:
    """Return the torso and the bones of the legs."""
    torso_centre = landmarks.torso_corners.mean(axis=0)
    torso = fill_polygon(torso_centre + 0.7 * (landmarks.torso_corners - torso_centre), shape)
    core = torso > 0.5
    for side in SIDES:
        bones = np.vstack([landmarks.get_chain(LEG_JOINTS, side), landmarks.get_chain(FOOT_JOINTS, side).mean(axis=0)])
        core |= draw_stroke(bones, BONE_RADIUS * landmarks.torso_length, shape)
    return core


def _compare_strip_histograms(lab_image: FloatArray, person_samples: np.ndarray, backdrop_samples: np.ndarray) -> Mask:
    """Return log odds for the person, from the colours of both classes at about the same height."""
    bins = ColourIndex.from_lab(lab_image).bins
    log_odds = np.zeros(bins.shape, np.float32)
    for centre in range(0, len(bins) + STRIP_HEIGHT_PIXELS - 1, STRIP_HEIGHT_PIXELS):
        strip = slice(max(centre - STRIP_HEIGHT_PIXELS, 0), centre + STRIP_HEIGHT_PIXELS)
        colours = ColourIndex(bins[strip])
        odds = colours.compute_likelihood(person_samples[strip]) / colours.compute_likelihood(backdrop_samples[strip])
        row_weights = 1 - np.abs(np.arange(len(bins))[strip, None] - centre) / STRIP_HEIGHT_PIXELS
        log_odds[strip] += row_weights * np.clip(np.log(odds), -MAX_HISTOGRAM_LOG_ODDS, MAX_HISTOGRAM_LOG_ODDS)
    return log_odds


def _compare_with_backdrop(
    lab_image: FloatArray, person_samples: np.ndarray, backdrop_samples: np.ndarray, torso_length: float
) -> Mask:
    """Return log odds for the person, from the distance to the backdrop continued behind them; 0 where it is busy."""
    denoised = blur_image(lab_image, 0.8)
    backdrop = fill_unknown(denoised, backdrop_samples)
    sigma = CLUTTER_SIGMA * torso_length
    detail = np.linalg.norm(backdrop - blur_image(backdrop, sigma), axis=2)
    clutter = np.sqrt(fill_unknown(blur_image(detail**2, sigma)[..., None], backdrop_samples)[..., 0])
    tolerance = BACKDROP_NOISE + 3 * clutter
    distance = np.linalg.norm(denoised - backdrop, axis=2)
    person_distance = fill_unknown(distance[..., None], person_samples)[..., 0]
    threshold = np.maximum(tolerance, 0.35 * blur_image(person_distance, sigma / 2))
    plainness = np.exp(-np.square(clutter / 2.5))
    return MAX_BACKDROP_LOG_ODDS * plainness * np.clip(np.log((distance + 0.3) / threshold), -1.5, 1)
