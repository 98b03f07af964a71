"""Keeps a closed coat or a tunic that is worn over trousers in one piece. Lengths are in torso lengths."""

from dataclasses import replace

import numpy as np

from vision.avatar.regions import Region
from vision.avatar.subject import Subject
from vision.raster import blur_image, dilate_mask, erode_mask, fill_convex_hull, keep_seeded_components

# Positions along the legs.
SHIN_POSITIONS = np.linspace(0.78, 0.9, 3)
SHIN_RADIUS = 0.06
MIN_CLOTHED_SHIN_SHARE = 0.5
# Of both trouser legs together, per width of the coat. The lowest tier of a long dress is its widest.
MAX_TROUSER_WIDTH_SHARE = 0.88
# In pixels. The parser's hem is up to HEM_ERROR off.
HEM_ERROR = 8
NOISE_SIGMA = 3.0


def relabel_long_coat(subject: Subject) -> Subject:
    """Return `subject` in two pieces, with the whole coat as Region.UPPER. Any other outfit is unchanged."""
    if not (subject.dress_skirt.any() and (skirt := _select_coat_skirt(subject)).any()):
        return subject
    label_map = np.where(skirt, np.uint8(Region.UPPER), subject.label_map)
    return replace(subject, label_map=label_map, is_one_piece=False, dress_skirt=np.zeros_like(skirt))


def _select_coat_skirt(subject: Subject) -> np.ndarray:
    """Return the pixels of Region.LOWER that belong to the coat; none for a dress."""
    figure, lower = subject.figure, subject.label_map == Region.LOWER
    left, right = (
        figure.select_stroke(leg.compute_centres(SHIN_POSITIONS), SHIN_RADIUS) for leg in subject.measurement.shape.legs
    )
    shins, trousers = left | right, lower & ~subject.dress_skirt
    max_width = MAX_TROUSER_WIDTH_SHARE * subject.dress_skirt.sum(axis=1).max()
    is_clothed = trousers[shins].sum() > MIN_CLOTHED_SHIN_SHARE * shins.sum()
    if not is_clothed or np.median(trousers[shins.any(axis=1)].sum(axis=1)) >= max_width:
        return np.zeros_like(lower)
    hull = fill_convex_hull(subject.dress_skirt) > 0.5
    core = erode_mask(subject.dress_skirt, HEM_ERROR)
    is_like_coat = figure.colours.compute_likelihood(core) > figure.colours.compute_likelihood(trousers & shins)
    votes = blur_image(np.where(is_like_coat, 1.0, -1.0) * lower, NOISE_SIGMA)
    # Trousers show only where they continue from the shins: below the hem and between parted fronts.
    candidates = ~dilate_mask(hull, HEM_ERROR) | (votes < 0)
    below_crotch = np.arange(len(lower))[:, None] > subject.measurement.shape.crotch[1]
    return lower & ~keep_seeded_components(lower & candidates & below_crotch & ~core, shins)
