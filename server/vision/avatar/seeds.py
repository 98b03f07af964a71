"""Chooses sample pixels of each region from the landmarks, and finds where the upper garment ends."""

from dataclasses import dataclass

import numpy as np
from scipy.ndimage import gaussian_filter1d

from vision.avatar.figure import Figure
from vision.avatar.landmarks import LEG_JOINTS, Joint
from vision.avatar.regions import Region
from vision.avatar.skin_samples import (
    FINGER_RADIUS,
    MAX_SKIN_DISTANCE,
    compute_skin_distance,
    compute_skin_log_odds,
    find_limb_skin,
    select_face_skin,
)
from vision.body.shape import SIDES
from vision.geometry import interpolate_points
from vision.raster import erode_mask, keep_seeded_components

# Lengths and levels are in torso lengths.
CHEST_LEVELS = (0.2, 0.48)
PELVIS_LEVELS = (0.95, 1.2)
THIGH_LEVELS = (1.28, 1.6)
HEM_LEVELS = (0.48, 1.4)
WAIST_LEVEL = 0.66
SPINE_RADIUS = 0.22
LIMB_RADIUS = 0.045
HEM_MARGIN = 0.08
# Difference in log odds for the upper garment between both sides of the hem, below which there is no hem.
MIN_HEM_CONTRAST = 2.2
HEM_EDGE_WEIGHT = 3.0


@dataclass(frozen=True)
class Seeds:
    samples: dict[Region, np.ndarray]
    limb_skin: np.ndarray
    hand_skin: np.ndarray
    hem_level: float
    is_one_piece: bool


def find_seeds(figure: Figure) -> Seeds:
    landmarks = figure.landmarks
    face_skin = select_face_skin(figure)
    could_be_skin = compute_skin_distance(figure, face_skin) < MAX_SKIN_DISTANCE
    hands = figure.select_hand(0, FINGER_RADIUS) | figure.select_hand(1, FINGER_RADIUS)
    arms = figure.select_stroke(landmarks.get_arm(0), LIMB_RADIUS) | figure.select_stroke(
        landmarks.get_arm(1), LIMB_RADIUS
    )
    trunk = figure.select_spine(SPINE_RADIUS) & (figure.compute_distance_to(hands | arms) > 0.06)
    hair = _select_hair(figure, could_be_skin)
    hair_likelihood = figure.colours.compute_likelihood(hair)

    chest = _exclude_minority(trunk & figure.select_levels(*CHEST_LEVELS), could_be_skin)
    chest = _exclude_minority(chest, hair_likelihood > 2 * figure.colours.compute_likelihood(chest))
    pelvis = _exclude_minority(trunk & figure.select_levels(*PELVIS_LEVELS), could_be_skin)
    cloth_likelihood = figure.colours.compute_likelihood(chest | pelvis)
    skin_log_odds = compute_skin_log_odds(figure, face_skin, cloth_likelihood)
    hand_skin = hands & (skin_log_odds > 0)
    skin = face_skin | hand_skin | _select_neck_skin(figure, skin_log_odds, face_skin, hair_likelihood)
    limb_skin = find_limb_skin(figure, compute_skin_log_odds(figure, skin, cloth_likelihood))
    is_clear_of_skin = figure.compute_distance_to(limb_skin | hands) > 0.1

    legs = np.zeros_like(trunk)
    for side in SIDES:
        bones = interpolate_points([0, 1, 1.7], range(3), landmarks.get_chain(LEG_JOINTS, side))
        legs |= figure.select_stroke(bones, LIMB_RADIUS)
    cloth = (trunk & (figure.levels < PELVIS_LEVELS[1]) | legs) & is_clear_of_skin
    hem_level = _find_hem(figure, chest, cloth)
    split_level = hem_level or WAIST_LEVEL
    belly = _exclude_minority(
        cloth & figure.select_levels(CHEST_LEVELS[1], split_level - HEM_MARGIN) | chest, could_be_skin
    )
    sleeves = _exclude_minority(arms & is_clear_of_skin, hair_likelihood > 2 * cloth_likelihood)
    skin_likelihood = figure.colours.compute_likelihood(skin | limb_skin)
    upper_likelihood = figure.colours.compute_likelihood(belly | sleeves)
    is_hair_coloured = figure.silhouette & (hair_likelihood > 3 * np.maximum(upper_likelihood, skin_likelihood))
    long_hair = keep_seeded_components(erode_mask(is_hair_coloured & (figure.levels < WAIST_LEVEL / 2), 1), hair)
    samples = {
        Region.HAIR: hair | long_hair,
        Region.SKIN: skin | limb_skin,
        Region.UPPER: _exclude_minority(
            belly | sleeves, np.maximum(hair_likelihood, skin_likelihood) > 2 * upper_likelihood
        ),
        Region.LOWER: _exclude_minority(cloth & (figure.levels > split_level + HEM_MARGIN), skin_log_odds > 0),
        Region.SHOES: _select_toes(figure) & (skin_likelihood < 1e-3),
    }
    return Seeds(samples, limb_skin, hand_skin, split_level, is_one_piece=hem_level is None)


def _exclude_minority(samples: np.ndarray, is_suspect: np.ndarray) -> np.ndarray:
    """Drop the suspect pixels, unless they are most of `samples`: a beige shirt is still a shirt."""
    remaining = samples & ~is_suspect
    return remaining if remaining.sum() > 0.6 * samples.sum() else samples


def _select_hair(figure: Figure, could_be_skin: np.ndarray) -> np.ndarray:
    eye_level = figure.convert_to_level(figure.landmarks.get_centre(Joint.EYE)[1])
    mouth_level = figure.convert_to_level(figure.landmarks.get_centre(Joint.MOUTH)[1])
    face_distance = figure.compute_distance_to(figure.face)
    crown = (figure.levels < eye_level) & (face_distance > 0.02)
    beside_ears = (figure.levels < mouth_level) & (face_distance > 0.04)
    return _exclude_minority(figure.silhouette & (crown | beside_ears) & (face_distance < 0.25), could_be_skin)


def _select_neck_skin(
    figure: Figure, skin_log_odds: np.ndarray, face_skin: np.ndarray, hair_likelihood: np.ndarray
) -> np.ndarray:
    """Return the throat, unless it has the colour of what covers the head, as under a headscarf."""
    chin, shoulders = figure.landmarks.chin, figure.landmarks.get_centre(Joint.SHOULDER)
    throat = figure.select_stroke(np.array([chin, (chin + shoulders) / 2]), 0.05) & ~figure.face & (skin_log_odds > 0)
    is_scarf = hair_likelihood > 3 * figure.colours.compute_likelihood(face_skin) + 1e-3
    return throat & ((throat & is_scarf).sum() < 0.6 * throat.sum())


def _select_toes(figure: Figure) -> np.ndarray:
    toes = np.zeros_like(figure.silhouette)
    for side in SIDES:
        instep = interpolate_points([0.5, 1], [0, 1], figure.landmarks.get_chain((Joint.ANKLE, Joint.TOE), side))
        toes |= figure.select_stroke(instep, 0.07) & (figure.levels > figure.convert_to_level(instep[0, 1]))
    return toes


def _find_hem(figure: Figure, chest: np.ndarray, cloth: np.ndarray) -> float | None:
    """Return the level at which the chest's colours give way to the thighs', or None if they are alike."""
    # Short shorts end above THIGH_LEVELS.
    last_level = min(figure.levels[cloth.any(axis=1)].max(initial=0), THIGH_LEVELS[1])
    thighs = cloth & figure.select_levels(min(THIGH_LEVELS[0], last_level - HEM_MARGIN), last_level)
    # The offset gives colours that neither garment has, such as a belt's, to the lower garment.
    odds = figure.colours.compute_likelihood(chest) / (figure.colours.compute_likelihood(thighs) + 2e-5)
    row_sizes = np.maximum(cloth.sum(axis=1), 1)
    row_log_odds = (np.clip(np.log(odds), -3, 3) * cloth).sum(axis=1) / row_sizes
    lightness_steps = np.gradient(figure.lab_image[..., 0], axis=0)
    edge_strength = np.abs(gaussian_filter1d((lightness_steps * cloth).sum(axis=1) / row_sizes, 1))

    levels = figure.levels[:, 0]
    rows = np.flatnonzero((levels > HEM_LEVELS[0]) & (levels < HEM_LEVELS[1]))
    hem_row = rows[np.argmax(np.cumsum(row_log_odds[rows]) + HEM_EDGE_WEIGHT * np.minimum(edge_strength[rows], 4))]
    reach = round(0.15 * figure.landmarks.torso_length)
    contrast = row_log_odds[hem_row - reach : hem_row].mean() - row_log_odds[hem_row : hem_row + reach].mean()
    return float(levels[hem_row]) if contrast >= MIN_HEM_CONTRAST else None
