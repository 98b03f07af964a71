"""Gives a belt that was parsed as skin or as the top to the bottom. Lengths are in torso lengths."""

import numpy as np
from scipy.ndimage import label

from vision.avatar.figure import Figure
from vision.avatar.regions import Region
from vision.avatar.skin_samples import compute_skin_distance
from vision.body.shape import SIDES
from vision.raster import dilate_mask, fill_convex_hull, keep_seeded_components

BELT_LEVELS = (0.45, 1.1)
MAX_BELT_HEIGHT = 0.11
# Skin that reaches higher is the midriff or an arm.
MAX_SKIN_BELT_HEIGHT = 0.09
# On the scale of `compute_skin_distance`. A narrower band that is this near to the face's colour is the midriff too.
MAX_MIDRIFF_SKIN_DISTANCE = 2.0
FRONT_RADIUS = 0.16
HAND_RADIUS = 0.05
# The top's colours are sampled up to this far above the bottom.
SAMPLE_HEIGHT = 0.3
MAX_TOP_LIKELIHOOD = 1e-4
# In CIELAB. A paler band is the hem of a shirt under a jumper.
MAX_BELT_LIGHTNESS = 50.0
# In squared torso lengths, within FRONT_RADIUS.
MIN_BELT_AREA = 0.006
# Of the pixels just above a belt. Less of a bare midriff or of a jacket's opening is the top.
MIN_TOP_SHARE = 0.8
EDGE_MARGIN_PIXELS = 2
# Of the pixels to the left and right of a piece of a belt. A midriff ends at the backdrop, an arm or a jacket.
MIN_FLANKING_BOTTOM_SHARE = 0.6


def relabel_belt(figure: Figure, label_map: np.ndarray) -> np.ndarray:
    left, right = (figure.select_hand(side, HAND_RADIUS) for side in SIDES)
    zone = figure.select_levels(*BELT_LEVELS) & ~left & ~right
    lower, front = (label_map == Region.LOWER) & zone, figure.select_spine(FRONT_RADIUS) & ~left & ~right
    heights = figure.convert_to_level(lower.argmax(axis=0)) - figure.levels
    is_above_lower = lower.any(axis=0) & (heights > 0)
    samples = front & is_above_lower & (heights > MAX_BELT_HEIGHT) & (heights < SAMPLE_HEIGHT)
    if not samples.any() or (label_map[samples] == Region.UPPER).mean() < MIN_TOP_SHARE:
        return label_map
    band = zone & is_above_lower & (heights <= MAX_BELT_HEIGHT)
    likelihood = figure.colours.compute_likelihood(samples & (label_map == Region.UPPER), includes_shadows=True)
    is_leather = (figure.lab_image[..., 0] < MAX_BELT_LIGHTNESS) & (likelihood < MAX_TOP_LIKELIHOOD)
    skin = label_map == Region.SKIN
    bare_skin = keep_seeded_components(skin, front & is_above_lower & (heights > MAX_SKIN_BELT_HEIGHT))
    skin_distances = compute_skin_distance(figure)[skin & band & front]
    if skin_distances.size and np.median(skin_distances) < MAX_MIDRIFF_SKIN_DISTANCE:
        bare_skin = skin
    belt = keep_seeded_components(band & (is_leather | skin) & ~bare_skin, front)
    if (belt & front).sum() < MIN_BELT_AREA * figure.landmarks.torso_length**2:
        return label_map
    # The hull adds the buckle and the loops, and what lies under the belt is the waistband.
    belt = np.logical_or.accumulate(dilate_mask(fill_convex_hull(belt), EDGE_MARGIN_PIXELS))
    return np.where(band & belt, np.uint8(Region.LOWER), label_map)


def relabel_belt_pieces(figure: Figure, label_map: np.ndarray) -> np.ndarray:
    """Give the bottom each patch of skin that lies within the rows of its waistband and is no hand."""
    skin = label_map == Region.SKIN
    patches = skin & ~keep_seeded_components(skin, figure.finger_bones | ~figure.select_levels(*BELT_LEVELS))
    components, component_count = label(keep_seeded_components(patches, figure.select_spine(FRONT_RADIUS)))
    for patch in (components == index for index in range(1, component_count + 1)):
        flanks = (np.roll(patch, 1, axis=1) | np.roll(patch, -1, axis=1)) & ~patch
        if (label_map[flanks] == Region.LOWER).mean() > MIN_FLANKING_BOTTOM_SHARE:
            label_map = np.where(patch, np.uint8(Region.LOWER), label_map)
    return label_map
