"""How plausible each region is at each pixel. 1 is a region's usual place."""

import numpy as np

from vision.arrays import FloatArray, Mask, Points
from vision.avatar.colour_model import COMMON_COLOUR_LIKELIHOOD
from vision.avatar.figure import Figure
from vision.avatar.landmarks import SHIN_JOINTS, Joint
from vision.avatar.regions import Region
from vision.avatar.seeds import Seeds
from vision.body.shape import SIDES
from vision.raster import smoothstep

# Each ramp gives the distances, in torso lengths, at which a prior is 0 and at which it is full.
HAIR_FACE_RAMP = (1.2, 0.55)
HAIR_SHOULDER_RAMP = (0.04, -0.06)
LIMB_SKIN_RAMP = (0.2, 0.04)
HAND_SKIN_RAMP = (0.1, 0.01)
NECK_RAMP = (0.22, 0.15)
MIDRIFF_RAMP = (0.95, 0.8)
INSTEP_RAMP = (-0.2, -0.1)
COLLAR_RAMP = (-0.16, 0.0)
SLEEVE_RAMP = (0.2, 0.08)
HEM_RAMP = (-0.08, 0.08)
WAIST_SPLIT_RAMP = (-0.005, 0.005)
JACKET_TAIL_RAMP = (0.7, 0.3)
WAISTBAND_RAMP = (-0.3, -0.15)
TROUSER_HEM_RAMP = (0.16, -0.1)
FOOT_RAMP = (0.24, 0.06)
SHOE_RAMP = (-0.1, 0.1)
BOOT_RAMP = (-0.7, -0.1)
# Priors of the places where a region is possible but unusual.
HAIR_ON_CHEST = 0.5
HAIR_ON_NECK = 0.1
BARE_TRUNK = 0.1
BARE_FOOT = 0.3
ACROSS_HEM = 0.05
BOOT_SHAFT = 0.05
FLOOR_LENGTH_HEM = 0.03
NECK_BASE_LEVEL = -0.2
SHOULDER_TOP_HEIGHT = 0.09


def compute_priors(figure: Figure, seeds: Seeds, likelihoods: dict[Region, Mask]) -> dict[Region, FloatArray]:
    landmarks = figure.landmarks
    shoulder_depth, ankle_depth = _compute_shoulder_depth(figure), compute_ankle_depth(figure)
    neck = np.array([landmarks.get_centre(Joint.EAR), landmarks.get_centre(Joint.SHOULDER)])
    on_neck = _compute_nearness(figure, [neck], NECK_RAMP)
    on_arms = _compute_nearness(figure, [landmarks.get_arm(side) for side in SIDES], SLEEVE_RAMP)
    on_feet = _compute_nearness(figure, [landmarks.get_chain(SHIN_JOINTS, side) for side in SIDES], FOOT_RAMP)

    hem_depth = figure.levels - seeds.hem_level
    below_hem = smoothstep(*(WAIST_SPLIT_RAMP if seeds.is_one_piece else HEM_RAMP), hem_depth)
    below_collar = smoothstep(*COLLAR_RAMP, shoulder_depth) ** 2
    on_bodice = 1 - below_hem + ACROSS_HEM * smoothstep(*JACKET_TAIL_RAMP, hem_depth)
    on_legs = below_hem + ACROSS_HEM * smoothstep(*WAISTBAND_RAMP, hem_depth)
    bare_trunk = BARE_TRUNK * smoothstep(*MIDRIFF_RAMP, figure.levels) * below_collar
    bare_foot = BARE_FOOT * smoothstep(*INSTEP_RAMP, ankle_depth)
    return {
        Region.HAIR: _compute_hair_prior(figure, likelihoods, shoulder_depth, on_neck),
        Region.SKIN: _compute_bare_limb_prior(figure, seeds) + on_neck + bare_trunk + bare_foot,
        Region.UPPER: np.maximum(on_bodice, on_arms) * below_collar + on_arms / 2,
        Region.LOWER: on_legs * (smoothstep(*TROUSER_HEM_RAMP, ankle_depth) + FLOOR_LENGTH_HEM),
        Region.SHOES: on_feet
        * (smoothstep(*SHOE_RAMP, ankle_depth) + BOOT_SHAFT * smoothstep(*BOOT_RAMP, ankle_depth)),
    }


def _compute_nearness(figure: Figure, chains: list[Points], ramp: tuple[float, float]) -> Mask:
    bones = np.any([figure.select_stroke(chain) for chain in chains], axis=0)
    return smoothstep(*ramp, figure.compute_distance_to(bones))


def _compute_bare_limb_prior(figure: Figure, seeds: Seeds) -> FloatArray:
    near_limbs = smoothstep(*LIMB_SKIN_RAMP, figure.compute_distance_to(seeds.skin.limbs))
    return 2 * np.maximum(near_limbs, smoothstep(*HAND_SKIN_RAMP, figure.compute_distance_to(seeds.skin.hands)))


def _compute_hair_prior(
    figure: Figure, likelihoods: dict[Region, Mask], shoulder_depth: Mask, on_neck: Mask
) -> FloatArray:
    """Hair is drawn over new clothes, so it yields to the top and to the neck wherever it has their colour."""
    on_chest = HAIR_ON_CHEST / (1 + likelihoods[Region.UPPER] / COMMON_COLOUR_LIKELIHOOD) ** 2
    on_chest *= smoothstep(0, COMMON_COLOUR_LIKELIHOOD / 2, likelihoods[Region.HAIR])
    below_mouth = figure.levels > figure.convert_to_level(figure.landmarks.get_centre(Joint.MOUTH)[1])
    could_be_neck = on_neck * below_mouth * smoothstep(0, COMMON_COLOUR_LIKELIHOOD / 5, likelihoods[Region.SKIN])
    near_face = smoothstep(*HAIR_FACE_RAMP, figure.compute_distance_to(figure.face))
    return near_face * HAIR_ON_NECK**could_be_neck * (on_chest + smoothstep(*HAIR_SHOULDER_RAMP, shoulder_depth))


def compute_ankle_depth(figure: Figure) -> Mask:
    """Return the distance below the nearer ankle."""
    ankles = figure.landmarks.get_pair(Joint.ANKLE)
    ankles = ankles[np.argsort(ankles[:, 0])]
    left_level, right_level = figure.convert_to_level(ankles[:, 1])
    is_left = np.arange(figure.silhouette.shape[1]) < ankles[:, 0].mean()
    return figure.levels - np.where(is_left, left_level, right_level).astype(np.float32)


def _compute_shoulder_depth(figure: Figure) -> Mask:
    """Return the distance below the line that runs over both shoulders and under the chin."""
    shoulders = figure.landmarks.get_pair(Joint.SHOULDER)
    neck_edges = shoulders[:, 0].mean() + np.array([-0.5, 0.5]) * figure.landmarks.face_width
    left_level, right_level = figure.convert_to_level(shoulders[:, 1]) - SHOULDER_TOP_HEIGHT
    line_levels = np.interp(
        np.arange(figure.silhouette.shape[1]),
        [shoulders[0, 0], *neck_edges, shoulders[1, 0]],
        [left_level, NECK_BASE_LEVEL, NECK_BASE_LEVEL, right_level],
    )
    return figure.levels - line_levels.astype(np.float32)
