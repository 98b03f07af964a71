"""Turns the parser's classes into a prior for each `Region` of the person. Lengths and levels are in torso lengths."""

import numpy as np

from vision.arrays import FloatArray, Mask
from vision.avatar.figure import Figure
from vision.avatar.landmarks import LEG_JOINTS
from vision.avatar.parser_network import ParserClass
from vision.avatar.regions import Region
from vision.avatar.torso_outline import WAIST_LEVEL
from vision.body.shape import SIDES
from vision.raster import blur_image

TRUNK_RADIUS = 0.22
LEG_RADIUS = 0.06
ARM_RADIUS = 0.11
CHEST_LEVELS = (0.2, 0.48)
PELVIS_LEVELS = (0.95, 1.2)
THIGH_LEVELS = (1.15, 1.55)
# What counts as a garment when the chest or the pelvis is bare.
BARE_TOP_LEVELS = (0.05, 0.85)
BARE_BOTTOM_LEVELS = (0.85, 1.6)
MIN_BARE_SHARE = 0.4
# The parser often takes part of a dress for a skirt, and rarely the reverse.
MIN_ONE_PIECE_SHARE = 0.2
# A top that covers less of the thighs is a jacket or a long shirt over the bottom.
MIN_CLOSED_COAT_SHARE = 0.45
SKIRT_SIGMA_PIXELS = 4.0


def is_one_piece(figure: Figure, classes: FloatArray) -> bool:
    """Return whether the thighs are under a dress, a tunic or a closed coat. `classes` is the parser's output."""
    left, right = (figure.select_stroke(figure.landmarks.get_chain(LEG_JOINTS, side), LEG_RADIUS) for side in SIDES)
    totals = classes[(left | right | figure.select_spine(LEG_RADIUS)) & figure.select_levels(*THIGH_LEVELS)].sum(axis=0)
    top, skirt, bottom = totals[[ParserClass.UPPER, ParserClass.DRESS_SKIRT, ParserClass.LOWER]]
    total = top + skirt + bottom
    return bool(skirt > MIN_ONE_PIECE_SHARE * total or top + skirt > MIN_CLOSED_COAT_SHARE * total)


def compute_priors(figure: Figure, classes: FloatArray, wears_one_piece: bool = False) -> dict[Region, Mask]:
    """One piece is split at the waist. A bare chest or pelvis becomes a garment, which `bare_regions` covers."""
    priors = {
        Region.HAIR: classes[..., ParserClass.HAIR],
        Region.SKIN: classes[..., ParserClass.SKIN],
        Region.UPPER: classes[..., ParserClass.UPPER],
        Region.LOWER: classes[..., ParserClass.LOWER] + classes[..., ParserClass.DRESS_SKIRT],
        Region.SHOES: classes[..., ParserClass.SHOES],
        Region.BAG: classes[..., ParserClass.BAG],
    }
    total = sum(priors.values()) + np.finfo(np.float32).tiny
    priors = {region: prior / total for region, prior in priors.items()}
    off_arms = ~_select_arms(figure)
    if wears_one_piece:
        _transfer_prior(priors, Region.UPPER, Region.LOWER, off_arms & (figure.levels > WAIST_LEVEL))
    trunk = figure.select_spine(TRUNK_RADIUS) & off_arms
    for region, core_levels, levels in (
        (Region.UPPER, CHEST_LEVELS, BARE_TOP_LEVELS),
        (Region.LOWER, PELVIS_LEVELS, BARE_BOTTOM_LEVELS),
    ):
        core = trunk & figure.select_levels(*core_levels)
        if priors[Region.SKIN][core].sum() > MIN_BARE_SHARE * core.sum():
            _transfer_prior(priors, Region.SKIN, region, off_arms & figure.select_levels(*levels))
    return priors


def select_dress_skirt(classes: FloatArray, label_map: np.ndarray) -> np.ndarray:
    """Return the part of one piece below the waist, without the trousers under it."""
    advantage = (
        classes[..., ParserClass.UPPER] + classes[..., ParserClass.DRESS_SKIRT] - classes[..., ParserClass.LOWER]
    )
    lower = label_map == Region.LOWER
    return lower & (blur_image(advantage * lower, SKIRT_SIGMA_PIXELS) > 0)


def _select_arms(figure: Figure) -> np.ndarray:
    landmarks = figure.landmarks
    chains = (np.vstack([landmarks.get_arm(side), landmarks.get_hand_axis(side)]) for side in SIDES)
    left, right = (figure.select_stroke(chain, ARM_RADIUS) for chain in chains)
    return left | right | figure.select_hand(0, ARM_RADIUS / 3) | figure.select_hand(1, ARM_RADIUS / 3)


def _transfer_prior(priors: dict[Region, Mask], source: Region, target: Region, shares: np.ndarray) -> None:
    amount = priors[source] * shares.astype(np.float32)
    priors[source], priors[target] = priors[source] - amount, priors[target] + amount
