"""Finds pixels that are certainly skin, starting from the colours of the person's own face."""

import numpy as np

from vision.arrays import FloatArray, Mask, Points
from vision.avatar.figure import Figure
from vision.avatar.landmarks import LEG_JOINTS, Joint
from vision.body.shape import SIDES
from vision.geometry import interpolate_points
from vision.raster import blur_image, erode_mask, sample_image

# Lengths are in torso lengths.
FACE_MARGIN = 0.025
FINGER_RADIUS = 0.01
LIMB_CORE_RADIUS = 0.028
# Chroma is divided by lightness plus this offset, which makes it nearly independent of shading.
LIGHTNESS_OFFSET = 16.0
# How far body skin strays from the face: in CIELAB lightness, in relative chroma, and across the hue.
SKIN_SIGMAS = np.array([22.0, 0.1, 0.05], np.float32)
# Distance from the face's colour, in SKIN_SIGMAS, up to which a pixel could be skin.
MAX_SKIN_DISTANCE = 2.6
# The density of `ColourIndex` that corresponds to the centre of the skin distribution.
PEAK_SKIN_LIKELIHOOD = 4e-3
UNKNOWN_COLOUR_LIKELIHOOD = 3e-5
MAX_LOG_ODDS = 3.0
LIMB_STEP_COUNT = 100


def compute_skin_distance(figure: Figure, samples: np.ndarray) -> Mask:
    """Return each pixel's distance from the median colour of `samples`, in SKIN_SIGMAS."""
    lightness = figure.lab_image[..., 0]
    chroma = figure.lab_image[..., 1:] / (lightness[..., None] + LIGHTNESS_OFFSET)
    skin_chroma = np.median(chroma[samples], axis=0)
    hue = np.arctan2(skin_chroma[1], skin_chroma[0])
    red_offset, yellow_offset = chroma[..., 0] - skin_chroma[0], chroma[..., 1] - skin_chroma[1]
    offsets = (
        lightness - np.median(lightness[samples]),
        red_offset * np.cos(hue) + yellow_offset * np.sin(hue),
        yellow_offset * np.cos(hue) - red_offset * np.sin(hue),
    )
    return np.sqrt(sum(np.square(offset / sigma) for offset, sigma in zip(offsets, SKIN_SIGMAS, strict=True)))


def select_face_skin(figure: Figure) -> np.ndarray:
    """Return forehead, nose and cheeks, without eyes, brows and beard."""
    mouth_level = figure.convert_to_level(figure.landmarks.get_centre(Joint.MOUTH)[1])
    inner_face = erode_mask(figure.face, FACE_MARGIN * figure.landmarks.torso_length)
    upper_face = inner_face & (figure.levels < mouth_level - FACE_MARGIN)
    lightness = figure.lab_image[..., 0]
    return upper_face & (lightness >= np.percentile(lightness[upper_face], 25))


def find_limb_skin(figure: Figure, skin_log_odds: FloatArray) -> np.ndarray:
    """Return the cores of the bare stretches of the arms and legs."""
    smoothed = blur_image(np.clip(skin_log_odds, -MAX_LOG_ODDS, MAX_LOG_ODDS) * figure.silhouette, 2)
    samples = np.zeros_like(figure.silhouette)
    for side in SIDES:
        leg = figure.landmarks.get_chain(LEG_JOINTS, side)
        leg[2] += (figure.landmarks.get_pair(Joint.TOE)[side] - leg[2]) * (0, 0.3)
        for joints in (figure.landmarks.get_arm(side), leg):
            bare_points = _find_bare_stretch(joints, smoothed)
            if len(bare_points):
                samples |= figure.select_stroke(bare_points, LIMB_CORE_RADIUS)
    return samples & (skin_log_odds > -1)


def compute_skin_log_odds(figure: Figure, skin_samples: np.ndarray, cloth_likelihood: FloatArray) -> FloatArray:
    distance = compute_skin_distance(figure, skin_samples)
    likelihood = PEAK_SKIN_LIKELIHOOD * np.exp(-np.square(distance) / 2) + figure.colours.compute_likelihood(
        skin_samples
    )
    return np.log(likelihood / 2 / (cloth_likelihood + UNKNOWN_COLOUR_LIKELIHOOD))


def _find_bare_stretch(joints: Points, skin_log_odds: FloatArray) -> Points:
    """Return the run of points along `joints` with the highest total log odds; empty if none is positive."""
    points = interpolate_points(np.linspace(0, 2, LIMB_STEP_COUNT), range(3), joints)
    totals = np.concatenate([[0], np.cumsum(sample_image(skin_log_odds, points[None])[0])])
    end = int(np.argmax(totals - np.minimum.accumulate(totals)))
    return points[int(np.argmin(totals[: end + 1])) : end]
