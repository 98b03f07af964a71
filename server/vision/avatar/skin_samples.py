"""Finds pixels that are certainly skin, starting from the colours of the person's own face."""

from dataclasses import dataclass

import numpy as np

from vision.arrays import FloatArray, Mask, Points
from vision.avatar.figure import Figure
from vision.avatar.landmarks import LEG_JOINTS, Joint
from vision.body.shape import SIDES
from vision.geometry import interpolate_points
from vision.raster import blur_image, erode_mask, sample_image

# Lengths are in torso lengths.
FACE_MARGIN = 0.025
THROAT_RADIUS = 0.05
LIMB_CORE_RADIUS = 0.028
# How far body skin strays from the face: in CIELAB lightness, in relative chroma, and across the hue.
SKIN_SIGMAS = (22.0, 0.1, 0.05)
# CIELAB hue of skin in white light, in radians.
DAYLIGHT_HUE_RANGE = (0.8, 1.1)
# Densities on the scale of `ColourIndex.compute_likelihood`.
PEAK_SKIN_LIKELIHOOD = 4e-3
UNKNOWN_COLOUR_LIKELIHOOD = 3e-5
MIN_SCARF_LIKELIHOOD = 1e-3
SCARF_ODDS = 3.0
MIN_SCARF_SHARE = 0.6
MIN_SAMPLE_LOG_ODDS = 1.0
MAX_LOG_ODDS = 3.0
LIMB_STEP_COUNT = 100
MIN_BARE_STEP_COUNT = 18


@dataclass(frozen=True)
class SkinSamples:
    pixels: np.ndarray  # face, throat, hands and limbs
    hands: np.ndarray
    limbs: np.ndarray


def select_face_skin(figure: Figure) -> np.ndarray:
    """Return forehead, nose and cheeks, without eyes, brows and beard."""
    mouth_level = figure.convert_to_level(figure.landmarks.get_centre(Joint.MOUTH)[1])
    inner_face = erode_mask(figure.face, FACE_MARGIN * figure.landmarks.torso_length)
    upper_face = inner_face & (figure.levels < mouth_level - FACE_MARGIN)
    if not upper_face.any():
        return figure.face
    lightness = figure.lab_image[..., 0]
    return upper_face & (lightness >= np.percentile(lightness[upper_face], 25))


def compute_skin_distance(figure: Figure) -> Mask:
    """Return each pixel's distance from the colour of the face, in SKIN_SIGMAS."""
    return np.sqrt(_compute_squared_distance(figure, select_face_skin(figure)))


def find_skin_samples(figure: Figure, cloth: np.ndarray, hair: np.ndarray) -> SkinSamples:
    """`cloth` and `hair` are samples of what is not skin."""
    face = select_face_skin(figure)
    cloth_or_shadow_likelihood = figure.colours.compute_likelihood(cloth, includes_shadows=True)
    is_like_face = _compute_log_odds(figure, face, cloth_or_shadow_likelihood) > MIN_SAMPLE_LOG_ODDS
    hands = figure.finger_bones & is_like_face
    known_skin = face | hands | _select_throat(figure, is_like_face, face, hair)
    limbs = _select_bare_limbs(figure, _compute_log_odds(figure, known_skin, figure.colours.compute_likelihood(cloth)))
    return SkinSamples(known_skin | limbs, hands, limbs)


def _compute_squared_distance(figure: Figure, samples: np.ndarray) -> Mask:
    """Return each pixel's squared distance from the median colour of `samples`, in SKIN_SIGMAS."""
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
    return np.square(np.dstack(differences) / SKIN_SIGMAS).sum(axis=2, dtype=np.float32)


def _compute_log_odds(figure: Figure, skin: np.ndarray, cloth_likelihood: FloatArray) -> FloatArray:
    """A broad Gaussian around the samples covers body skin in other light than theirs."""
    broad_likelihood = PEAK_SKIN_LIKELIHOOD * np.exp(-np.minimum(_compute_squared_distance(figure, skin), 50) / 2)
    likelihood = (broad_likelihood + figure.colours.compute_likelihood(skin)) / 2
    return np.log(likelihood / (cloth_likelihood + UNKNOWN_COLOUR_LIKELIHOOD))


def _select_throat(figure: Figure, is_like_face: np.ndarray, face: np.ndarray, hair: np.ndarray) -> np.ndarray:
    """Return the throat, unless it has the colour of what covers the head, as under a beige headscarf."""
    chin, shoulders = figure.landmarks.chin, figure.landmarks.get_centre(Joint.SHOULDER)
    throat = figure.select_stroke(np.array([chin, (chin + shoulders) / 2]), THROAT_RADIUS) & ~figure.face & is_like_face
    scarf_threshold = SCARF_ODDS * figure.colours.compute_likelihood(face) + MIN_SCARF_LIKELIHOOD
    scarf = throat & (figure.colours.compute_likelihood(hair) > scarf_threshold)
    return throat if scarf.sum() < MIN_SCARF_SHARE * throat.sum() else np.zeros_like(throat)


def _select_bare_limbs(figure: Figure, log_odds: FloatArray) -> np.ndarray:
    smoothed = blur_image(np.clip(log_odds, -MAX_LOG_ODDS, MAX_LOG_ODDS) * figure.silhouette, 2)
    samples = np.zeros_like(figure.silhouette)
    for side in SIDES:
        leg = figure.landmarks.get_chain(LEG_JOINTS, side)
        # Trousers often end at the ankle, above a bare instep.
        leg[2, 1] += (figure.landmarks.get_pair(Joint.TOE)[side, 1] - leg[2, 1]) / 3
        for joints in (figure.landmarks.get_arm(side), leg):
            bare_points = _find_bare_stretch(joints, smoothed)
            if len(bare_points):
                samples |= figure.select_stroke(bare_points, LIMB_CORE_RADIUS)
    return samples & (log_odds > -1)


def _find_bare_stretch(joints: Points, log_odds: FloatArray) -> Points:
    """Return the run of points along `joints` with the highest total log odds; it may be empty."""
    points = interpolate_points(np.linspace(0, 2, LIMB_STEP_COUNT), range(3), joints)
    totals = np.concatenate([[0], np.cumsum(sample_image(log_odds, points[None])[0])])
    end = int(np.argmax(totals - np.minimum.accumulate(totals)))
    start = int(np.argmin(totals[: end + 1]))
    # A short run that does not reach the wrist or ankle is a fold of beige cloth.
    is_fold = end - start < MIN_BARE_STEP_COUNT and end < LIMB_STEP_COUNT - MIN_BARE_STEP_COUNT
    return points[:0] if is_fold else points[start:end]
