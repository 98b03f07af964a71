"""Keeps a closed coat or a tunic that is worn over trousers in one piece."""

from dataclasses import replace

import numpy as np

from vision.avatar.bottom_substitution import SHIN_POSITIONS, draw_legs, has_trousers_under_skirt
from vision.avatar.regions import Region
from vision.avatar.subject import Subject
from vision.raster import blur_image, dilate_mask, erode_mask, fill_convex_hull, keep_seeded_components

# The parser's hem is up to HEM_ERROR_PIXELS off.
HEM_ERROR_PIXELS = 8
NOISE_SIGMA_PIXELS = 3.0
# A garment that covers more of the shins is a robe or a dress. It would hide a new bottom, so it is tucked in.
MAX_COVERED_SHIN_SHARE = 1 / 3


def relabel_long_coat(subject: Subject) -> Subject:
    """Return `subject` in two pieces, with the whole coat as Region.UPPER. Any other outfit is unchanged."""
    if not (subject.dress_skirt.any() and (skirt := _select_coat_skirt(subject)).any()):
        return subject
    label_map = np.where(skirt, np.uint8(Region.UPPER), subject.label_map)
    return replace(subject, label_map=label_map, is_one_piece=False, dress_skirt=np.zeros_like(skirt))


def _select_coat_skirt(subject: Subject) -> np.ndarray:
    """Return the pixels of Region.LOWER that belong to the coat; none for a dress."""
    figure, lower = subject.figure, subject.label_map == Region.LOWER
    shins, trousers = draw_legs(subject.measurement.shape, SHIN_POSITIONS), lower & ~subject.dress_skirt
    covers_shins = subject.dress_skirt[shins].mean() > MAX_COVERED_SHIN_SHARE
    if covers_shins or not has_trousers_under_skirt(trousers, shins, subject.dress_skirt):
        return np.zeros_like(lower)
    hull = fill_convex_hull(subject.dress_skirt) > 0.5
    core = erode_mask(subject.dress_skirt, HEM_ERROR_PIXELS)
    is_like_coat = figure.colours.compute_likelihood(core) > figure.colours.compute_likelihood(trousers & shins)
    votes = blur_image(np.where(is_like_coat, 1.0, -1.0) * lower, NOISE_SIGMA_PIXELS)
    # Trousers show only where they continue from the shins: below the hem and between parted fronts.
    candidates = ~dilate_mask(hull, HEM_ERROR_PIXELS) | (votes < 0)
    below_crotch = np.arange(len(lower))[:, None] > subject.measurement.shape.crotch[1]
    return lower & ~keep_seeded_components(lower & candidates & below_crotch & ~core, shins)
