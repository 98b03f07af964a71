"""Samples the colour of skin from the person's own face."""

import numpy as np

from vision.arrays import Mask
from vision.avatar.figure import Figure
from vision.avatar.landmarks import Joint
from vision.raster import erode_mask

# Lengths are in torso lengths.
FACE_MARGIN = 0.025
MIN_CHEEK_SHARE = 0.2
# Of the CIELAB lightness at LIT_PERCENTILE of the cheeks. Dark skin beside its own highlights has more.
MIN_LIGHTNESS_SHARE = 0.4
LIT_PERCENTILE = 85
# How far body skin strays from the face: in CIELAB lightness, in relative chroma, and across the hue.
SKIN_SIGMAS = (22.0, 0.1, 0.05)
# CIELAB hue of skin in white light, in radians.
DAYLIGHT_HUE_RANGE = (0.8, 1.1)


def select_face_skin(figure: Figure) -> np.ndarray:
    """Return forehead, nose and cheeks, without eyes, brows and beard."""
    mouth_level = figure.convert_to_level(figure.landmarks.get_centre(Joint.MOUTH)[1])
    inner_face = erode_mask(figure.face, FACE_MARGIN * figure.landmarks.torso_length)
    upper_face = inner_face & (figure.levels < mouth_level - FACE_MARGIN)
    if not upper_face.any():
        return figure.face
    lightness = figure.lab_image[..., 0]
    return upper_face & (lightness >= np.percentile(lightness[upper_face], 25))


def select_cheeks(figure: Figure) -> np.ndarray:
    """Return the nose and cheeks, which a fringe or a hat does not cover, without dark glasses and hard shadows."""
    face = select_face_skin(figure)
    cheeks = face & (figure.levels > figure.convert_to_level(figure.landmarks.get_centre(Joint.EYE)[1]) + FACE_MARGIN)
    samples = cheeks if cheeks.sum() > MIN_CHEEK_SHARE * face.sum() else face
    lightness = figure.lab_image[..., 0]
    return samples & (lightness >= MIN_LIGHTNESS_SHARE * np.percentile(lightness[samples], LIT_PERCENTILE))


def compute_skin_distance(figure: Figure) -> Mask:
    """Return each pixel's distance from the colour of the face, in SKIN_SIGMAS."""
    samples = select_face_skin(figure)
    lightness = figure.lab_image[..., 0]
    redness, yellowness = np.moveaxis(figure.relative_chroma, -1, 0)
    sample_redness, sample_yellowness = np.median(figure.relative_chroma[samples], axis=0)
    sample_hue = np.arctan2(sample_yellowness, sample_redness)
    # Under a face in blue shade, limbs in the sun have any hue between the face's and the usual one.
    hues = np.clip(np.arctan2(yellowness, redness), *sorted([sample_hue, np.clip(sample_hue, *DAYLIGHT_HUE_RANGE)]))
    differences = (
        lightness - np.median(lightness[samples]),
        redness * np.cos(hues) + yellowness * np.sin(hues) - np.hypot(sample_redness, sample_yellowness),
        yellowness * np.cos(hues) - redness * np.sin(hues),
    )
    return np.linalg.norm(np.dstack(differences) / SKIN_SIGMAS, axis=2).astype(np.float32)
