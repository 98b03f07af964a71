"""Chooses sample pixels of each region, from which parsing learns that region's colours."""

from dataclasses import dataclass

import numpy as np

from vision.avatar.colour_model import COMMON_COLOUR_LIKELIHOOD
from vision.avatar.figure import Figure
from vision.avatar.hem import find_hem_level
from vision.avatar.landmarks import LEG_JOINTS, Joint
from vision.avatar.regions import Region
from vision.avatar.skin_samples import SkinSamples, compute_skin_distance, find_skin_samples
from vision.avatar.torso_outline import WAIST_LEVEL
from vision.body.shape import SIDES
from vision.geometry import interpolate_points
from vision.raster import blur_image, erode_mask, keep_seeded_components, open_mask

# Lengths and levels are in torso lengths.
CHEST_LEVELS = (0.2, 0.48)
STOMACH_LEVELS = (0.48, 0.62)
PELVIS_LEVELS = (0.95, 1.2)
SPINE_RADIUS = 0.22
BREASTBONE_RADIUS = 0.06
LIMB_RADIUS = 0.045
ARM_CLEARANCE = 0.06
SKIN_CLEARANCE = 0.1
HEM_MARGIN = 0.08
TOE_RADIUS = 0.07
HAIR_REACH = 0.25
HAIRLINE_MARGIN = 0.02
EAR_WIDTH = 0.04
COLLAR_TOP_LEVEL = -0.26
# Distances from the colour of the face, in standard deviations.
PROBABLE_SKIN_DISTANCE = 1.8
POSSIBLE_SKIN_DISTANCE = 2.8
# Smaller patches of skin colour are part of a print.
MIN_SKIN_RADIUS_PIXELS = 5
# A sample is suspect if another region explains its colour this many times better.
SUSPECT_ODDS = 2.0
MIN_KEPT_SHARE = 0.6
MIN_HAIR_LIKELIHOOD = 1.5e-4


@dataclass(frozen=True)
class Seeds:
    samples: dict[Region, np.ndarray]
    skin: SkinSamples
    hem_level: float
    is_one_piece: bool


@dataclass(frozen=True)
class _Zones:
    """Where each part of the body lies, less what is probably in front of it."""

    hair: np.ndarray
    chest: np.ndarray
    pelvis: np.ndarray
    trunk: np.ndarray
    arms: np.ndarray


def find_seeds(figure: Figure) -> Seeds:
    skin_distance = compute_skin_distance(figure)
    skin_patches = open_mask(skin_distance < PROBABLE_SKIN_DISTANCE, MIN_SKIN_RADIUS_PIXELS)
    zones = _select_zones(figure, skin_patches)
    skin = find_skin_samples(figure, zones.chest | zones.pelvis, zones.hair)

    is_clothed = figure.compute_distance_to(skin.limbs | figure.finger_bones) > SKIN_CLEARANCE
    cloth = (zones.trunk | _select_leg_cores(figure)) & is_clothed
    found_level = find_hem_level(figure, zones.chest, cloth)
    hem_level = WAIST_LEVEL if found_level is None else found_level
    bodice = zones.chest | cloth & figure.select_levels(CHEST_LEVELS[1], hem_level - HEM_MARGIN)
    sleeves = _exclude_minority(zones.arms & is_clothed, skin_distance < POSSIBLE_SKIN_DISTANCE)
    lower = cloth & (figure.levels > hem_level + HEM_MARGIN)
    upper = _exclude_colours(figure, _exclude_minority(bodice, skin_patches) | sleeves, skin.pixels, lower)
    is_unlike_skin = figure.colours.compute_likelihood(skin.pixels) < COMMON_COLOUR_LIKELIHOOD
    samples = {
        Region.HAIR: zones.hair | erode_mask(_select_hair_coloured(figure, zones.hair, upper | skin.pixels), 2),
        Region.SKIN: skin.pixels,
        Region.UPPER: upper,
        Region.LOWER: _exclude_colours(figure, lower, skin.pixels, upper),
        Region.SHOES: _exclude_colours(figure, _select_toes(figure), lower) & is_unlike_skin,
    }
    return Seeds(samples, skin, hem_level, is_one_piece=found_level is None)


def _select_zones(figure: Figure, skin_patches: np.ndarray) -> _Zones:
    hair = _exclude_minority(_select_crown(figure), skin_patches)
    arms = _select_arm_cores(figure)
    clear_of_arms = figure.compute_distance_to(arms | figure.finger_bones) > ARM_CLEARANCE
    trunk = figure.select_spine(SPINE_RADIUS) & clear_of_arms & (figure.levels < PELVIS_LEVELS[1])
    chest = _exclude_minority(trunk & figure.select_levels(*CHEST_LEVELS), skin_patches)
    pelvis = _exclude_minority(trunk & figure.select_levels(*PELVIS_LEVELS), skin_patches)
    # Long hair covers the shoulders and the sides of the chest, but rarely its middle, the stomach or the elbows.
    breastbone = chest & figure.select_spine(BREASTBONE_RADIUS)
    long_hair = _select_hair_coloured(figure, hair, breastbone | (trunk | arms) & figure.select_levels(*STOMACH_LEVELS))
    return _Zones(hair, chest & ~long_hair, pelvis, trunk, arms & ~long_hair)


def _exclude_minority(samples: np.ndarray, is_suspect: np.ndarray) -> np.ndarray:
    """Drop the suspect pixels, unless they are a large part of `samples`: a beige shirt is still a shirt."""
    remaining = samples & ~is_suspect
    return remaining if remaining.sum() > MIN_KEPT_SHARE * samples.sum() else samples


def _exclude_colours(figure: Figure, samples: np.ndarray, *other_samples: np.ndarray) -> np.ndarray:
    rival_likelihood = np.maximum.reduce([figure.colours.compute_likelihood(other) for other in other_samples])
    is_suspect = rival_likelihood > SUSPECT_ODDS * figure.colours.compute_likelihood(samples)
    return _exclude_minority(samples, open_mask(is_suspect, 2))


def _select_crown(figure: Figure) -> np.ndarray:
    eye_level = figure.convert_to_level(figure.landmarks.get_centre(Joint.EYE)[1])
    mouth_level = figure.convert_to_level(figure.landmarks.get_centre(Joint.MOUTH)[1])
    face_distance = figure.compute_distance_to(figure.face)
    above_eyes = (figure.levels < eye_level) & (face_distance > HAIRLINE_MARGIN)
    beside_ears = (figure.levels < mouth_level) & (face_distance > EAR_WIDTH)
    jaw_level = np.minimum(figure.convert_to_level(figure.landmarks.chin[1]), COLLAR_TOP_LEVEL)
    beside_jaw = (figure.levels < jaw_level) & (face_distance > 2 * EAR_WIDTH)
    # The outline's pixels are partly backdrop.
    return erode_mask(figure.silhouette, 3) & (above_eyes | beside_ears | beside_jaw) & (face_distance < HAIR_REACH)


def _select_hair_coloured(figure: Figure, hair: np.ndarray, other_samples: np.ndarray) -> np.ndarray:
    """Return the patches above the stomach that have the hair's colour and are connected to it."""
    other_likelihood = figure.colours.compute_likelihood(other_samples, includes_shadows=True)
    is_like_hair = figure.colours.compute_likelihood(hair) > SUSPECT_ODDS * other_likelihood + MIN_HAIR_LIKELIHOOD
    is_like_hair &= (other_likelihood < COMMON_COLOUR_LIKELIHOOD) & figure.select_levels(-1, STOMACH_LEVELS[0])
    return keep_seeded_components(blur_image(is_like_hair, 2) > 0.5, hair)


def _select_arm_cores(figure: Figure) -> np.ndarray:
    left, right = (figure.select_stroke(figure.landmarks.get_arm(side), LIMB_RADIUS) for side in SIDES)
    return left | right


def _select_leg_cores(figure: Figure) -> np.ndarray:
    """The cores end above the ankles, where boots begin."""
    chains = (interpolate_points([0, 1, 1.7], range(3), figure.landmarks.get_chain(LEG_JOINTS, side)) for side in SIDES)
    left, right = (figure.select_stroke(chain, LIMB_RADIUS) for chain in chains)
    return left | right


def _select_toes(figure: Figure) -> np.ndarray:
    toes = np.zeros_like(figure.silhouette)
    for side in SIDES:
        instep = interpolate_points([0.5, 1], [0, 1], figure.landmarks.get_chain((Joint.ANKLE, Joint.TOE), side))
        toes |= figure.select_stroke(instep, TOE_RADIUS) & (figure.levels > figure.convert_to_level(instep[0, 1]))
    return toes
