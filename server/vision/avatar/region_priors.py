"""Turns the parser's classes into a prior for each `Region` of the person. Lengths and levels are in torso lengths."""

import numpy as np

from vision.arrays import FloatArray, Mask
from vision.avatar.figure import Figure
from vision.avatar.landmarks import Joint
from vision.avatar.parser_network import ParserClass
from vision.avatar.regions import Region
from vision.body.shape import SIDES

TRUNK_RADIUS = 0.22
LEG_RADIUS = 0.06
ARM_RADIUS = 0.11
CHEST_LEVELS = (0.2, 0.48)
PELVIS_LEVELS = (0.95, 1.2)
HIP_LEVELS = (0.8, 1.1)
# A dress shows between the fronts of a coat, so the share of the coat is measured beside them.
OPENING_RADIUS = 0.12
MAX_COAT_SHARE = 0.4
# Above this, the bib of dungarees is part of the top.
MIN_WAISTBAND_LEVEL = 0.4
# Shares of the way from the knee to the ankle.
LOWER_SHIN_RANGE = (0.5, 0.85)
# What counts as a garment when the chest or the pelvis is bare.
BARE_TOP_LEVELS = (0.05, 0.85)
BARE_BOTTOM_LEVELS = (0.85, 1.6)
MIN_BARE_SHARE = 0.4
# Of both trouser legs together, per width of the tunic.
MAX_TROUSER_WIDTH_SHARE = 0.88


def is_one_piece(figure: Figure, classes: FloatArray) -> bool:
    """Return whether the hips are under a dress, with no coat over it and no trousers under it."""
    return _has_dress_on_hips(figure, classes) and not _has_trousers_under_skirt(figure, classes)


def compute_priors(figure: Figure, classes: FloatArray) -> dict[Region, Mask]:
    """`classes` is the parser's output. A bare chest or pelvis becomes a garment, which `bare_regions` covers."""
    priors = {
        Region.HAIR: classes[..., ParserClass.HAIR],
        Region.SKIN: classes[..., ParserClass.SKIN],
        Region.UPPER: classes[..., ParserClass.UPPER],
        Region.LOWER: classes[..., ParserClass.LOWER],
        Region.SHOES: classes[..., ParserClass.SHOES],
        Region.BAG: classes[..., ParserClass.BAG],
    }
    is_tunic = _has_dress_on_hips(figure, classes) and _has_trousers_under_skirt(figure, classes)
    skirt_region = Region.UPPER if is_tunic else Region.LOWER
    priors[skirt_region] = priors[skirt_region] + classes[..., ParserClass.DRESS_SKIRT]
    total = sum(priors.values()) + np.finfo(np.float32).tiny
    priors = {region: prior / total for region, prior in priors.items()}
    _transfer_prior(priors, Region.LOWER, Region.UPPER, figure.levels < MIN_WAISTBAND_LEVEL)
    off_arms = ~_select_arms(figure)
    trunk = figure.select_spine(TRUNK_RADIUS) & off_arms
    for region, core_levels, levels in (
        (Region.UPPER, CHEST_LEVELS, BARE_TOP_LEVELS),
        (Region.LOWER, PELVIS_LEVELS, BARE_BOTTOM_LEVELS),
    ):
        core = trunk & figure.select_levels(*core_levels)
        if priors[Region.SKIN][core].sum() > MIN_BARE_SHARE * core.sum():
            _transfer_prior(priors, Region.SKIN, region, off_arms & figure.select_levels(*levels))
    return priors


def _has_dress_on_hips(figure: Figure, classes: FloatArray) -> bool:
    """Under a coat, the skirt of a dress counts as a separate bottom."""
    hips = figure.select_levels(*HIP_LEVELS) & ~figure.select_spine(OPENING_RADIUS) & ~_select_arms(figure)
    top, skirt, bottom = classes[hips].sum(axis=0)[[ParserClass.UPPER, ParserClass.DRESS_SKIRT, ParserClass.LOWER]]
    return bool(skirt > bottom and top < MAX_COAT_SHARE * (top + skirt + bottom))


def _has_trousers_under_skirt(figure: Figure, classes: FloatArray) -> bool:
    """The hem of a long dress can be parsed as trousers too, but is wider."""
    knees, ankles = figure.landmarks.get_pair(Joint.KNEE), figure.landmarks.get_pair(Joint.ANKLE)
    shins = knees[:, None] + np.array(LOWER_SHIN_RANGE)[:, None] * (ankles - knees)[:, None]
    left, right = (figure.select_stroke(shin, LEG_RADIUS) for shin in shins)
    has_trousers = classes[left | right].sum(axis=0).argmax() == ParserClass.LOWER
    widths = figure.silhouette.sum(axis=1)
    skirt_width = (classes.argmax(axis=2) == ParserClass.DRESS_SKIRT).sum(axis=1).max()
    return bool(has_trousers and np.median(widths[(left | right).any(axis=1)]) < MAX_TROUSER_WIDTH_SHARE * skirt_width)


def _select_arms(figure: Figure) -> np.ndarray:
    landmarks = figure.landmarks
    chains = (np.vstack([landmarks.get_arm(side), landmarks.get_hand_axis(side)]) for side in SIDES)
    left, right = (figure.select_stroke(chain, ARM_RADIUS) for chain in chains)
    return left | right | figure.select_hand(0, ARM_RADIUS / 3) | figure.select_hand(1, ARM_RADIUS / 3)


def _transfer_prior(priors: dict[Region, Mask], source: Region, target: Region, shares: np.ndarray) -> None:
    amount = priors[source] * shares.astype(np.float32)
    priors[source], priors[target] = priors[source] - amount, priors[target] + amount
