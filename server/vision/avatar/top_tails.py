"""Gives the top those of its tails that were parsed as the bottom. Lengths and levels are in torso lengths.

The parser divides clothes near the hips, so it can cut through a long jacket, an overshirt or an untucked T-shirt.
"""

import cv2
import numpy as np
from scipy.ndimage import label

from vision.avatar.cloth_outline import find_row_range, select_rows
from vision.avatar.figure import Figure
from vision.avatar.landmarks import Joint
from vision.avatar.regions import Region
from vision.raster import blur_image, close_mask, dilate_mask, erode_mask, keep_seeded_components, open_mask

TOP_SAMPLE_LEVELS = (0.3, 1.0)
# The bottom's colours are sampled from this share of the way between the hips and its hem, at most from the knees.
BOTTOM_SAMPLE_SHARE = 0.6
MIN_SAMPLE_COUNT = 500
# Of a colour's likelihood in the top against that in the bottom.
MIN_LOG_ODDS = 1.5
MIN_TOP_LIKELIHOOD = 3e-4
# A patch that stays nearer to the top may be a belt or a waistband.
MIN_TAIL_LENGTH = 0.12
# The step in CIELAB across a hem. A shadow or a wash fades more gradually.
MIN_EDGE_STRENGTH = 9.0
# In pixels.
NOISE_SIGMA = 1.5
SAMPLE_MARGIN = 4
MIN_TAIL_RADIUS = 8.0
FOLD_RADIUS = 4.0


def relabel_top_tails(figure: Figure, label_map: np.ndarray) -> np.ndarray:
    upper, lower = label_map == Region.UPPER, label_map == Region.LOWER
    hip_y, knee_y = (figure.landmarks.get_centre(joint)[1] for joint in (Joint.HIP, Joint.KNEE))
    sample_y = min(hip_y + BOTTOM_SAMPLE_SHARE * (find_row_range(lower, hip_y)[1] - hip_y), knee_y)
    top_samples = erode_mask(upper, SAMPLE_MARGIN) & figure.select_levels(*TOP_SAMPLE_LEVELS)
    bottom_samples = erode_mask(lower, SAMPLE_MARGIN) & select_rows(sample_y)
    if min(top_samples.sum(), bottom_samples.sum()) < MIN_SAMPLE_COUNT:
        return label_map
    top_likelihood = figure.colours.compute_likelihood(top_samples)
    odds = top_likelihood / figure.colours.compute_likelihood(bottom_samples, includes_shadows=True)
    is_like_top = (odds > np.exp(MIN_LOG_ODDS)) & (top_likelihood > MIN_TOP_LIKELIHOOD)
    candidates = lower & (blur_image(is_like_top, NOISE_SIGMA) > 0.5)
    patches = candidates & open_mask(candidates | upper, MIN_TAIL_RADIUS)
    patches = keep_seeded_components(patches, dilate_mask(upper, 1))
    patches = keep_seeded_components(patches, figure.compute_distance_to(upper) > MIN_TAIL_LENGTH)
    patches &= ~keep_seeded_components(patches, select_rows(sample_y))
    tails = _keep_sharp_patches(figure, patches, lower)
    if not tails.any():
        return label_map
    tails = lower & close_mask(tails | upper, FOLD_RADIUS) & dilate_mask(tails, 2 * FOLD_RADIUS)
    return np.where(tails, np.uint8(Region.UPPER), label_map)


def _keep_sharp_patches(figure: Figure, patches: np.ndarray, lower: np.ndarray) -> np.ndarray:
    """Keep the `patches` whose border with the rest of `lower` follows an edge in the photo."""
    if not patches.any():
        return patches
    steps = cv2.morphologyEx(blur_image(figure.lab_image, 1), cv2.MORPH_GRADIENT, np.ones((5, 5)))
    borders = patches & dilate_mask(lower & ~patches, 1)
    components, component_count = label(patches)
    tails = np.zeros_like(patches)
    for patch in (components == index for index in range(1, component_count + 1)):
        strengths = np.linalg.norm(steps[patch & borders], axis=1)
        if strengths.size == 0 or np.median(strengths) > MIN_EDGE_STRENGTH:
            tails |= patch
    return tails
