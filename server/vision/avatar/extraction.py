"""Cuts one part out of the person, free of its neighbours' colours and completed where they hide it."""

import cv2
import numpy as np
from scipy.ndimage import distance_transform_edt

from vision.arrays import FloatArray, Mask
from vision.avatar.matte import MIXED_EDGE_RANGE, smooth_outline
from vision.geometry import EPSILON
from vision.layer import CANVAS, Box, Layer
from vision.raster import blur_image, compute_inner_distance, fill_unknown, sample_image, smoothstep

# In pixels.
CROP_MARGIN = 12
OUTLINE_SIGMA = 1.1
COMPLETED_OUTLINE_SIGMA = 2.1
DETAIL_SIGMA = 5.0
MIRROR_SIGMA = 2.0
SHADOW_FADE = (4.0, 60.0)
# Detail that is this many times stronger than the median is a button or a crease, and is weakened.
MAX_WEAVE_RATIO = 4.0
# Costs of a step along y and x. Pleats and seams run downwards, so detail is taken from above or below.
MIRROR_SAMPLING = (0.3, 1.0)


def extract_part(person: Layer, mask: np.ndarray, hidden: np.ndarray | None = None) -> Layer:
    """Return the pixels of `mask`, continued over `hidden`. All three arguments cover the canvas."""
    if not mask.any():
        return Layer.create_empty()
    extent = mask if hidden is None else mask | hidden
    box = Box.from_mask(extent).expand(CROP_MARGIN).intersect(CANVAS)
    crop = box.get_slices(CANVAS)
    source = person.crop_to(box)
    is_person = source.alpha > 0.5
    purity = compute_purity(mask[crop], is_person)
    if not purity.any():
        return Layer.create_empty()
    colour = fill_unknown(source.colour, purity)
    if hidden is None:
        alpha = source.alpha * soften_boundary(mask[crop], is_person)
    else:
        colour, alpha = _fill_hidden(colour, purity), smooth_outline(extent[crop], COMPLETED_OUTLINE_SIGMA)
    return Layer.from_colour(np.clip(colour, 0, 1), alpha, box).trim_margins()


def compute_purity(mask: np.ndarray, is_person: np.ndarray) -> Mask:
    """Return 1 where `mask` has its own colour, falling to 0 where a neighbouring part bleeds into it."""
    return smoothstep(*MIXED_EDGE_RANGE, compute_inner_distance(mask | ~is_person)) * (mask & is_person)


def soften_boundary(mask: np.ndarray, is_person: np.ndarray) -> Mask:
    """Antialias the boundary between `mask` and the rest of the person; the outline is left to the matte."""
    is_nearer = compute_inner_distance(~(mask & is_person)) < compute_inner_distance(mask | ~is_person)
    return smooth_outline(is_nearer, OUTLINE_SIGMA)


def _fill_hidden(colour: FloatArray, purity: Mask) -> FloatArray:
    """Give smoothly filled pixels the weave, pleats or print that lie across the nearest boundary."""
    is_known = purity == purity.max()
    nearest = distance_transform_edt(~is_known, MIRROR_SAMPLING, return_distances=False, return_indices=True)
    mirrored = blur_image(np.dstack((2 * nearest - np.indices(purity.shape))[::-1]), MIRROR_SIGMA)
    detail = (colour - blur_image(colour, DETAIL_SIGMA)) * is_known[..., None]
    strength = np.abs(detail).max(axis=2, keepdims=True)
    detail /= np.hypot(1, strength / (MAX_WEAVE_RATIO * np.median(strength[is_known]) + EPSILON))
    # The boundary lies in the shadow of what hides the part, which must not spread.
    shadow_fade = smoothstep(*SHADOW_FADE, compute_inner_distance(~is_known))[..., None]
    colour = colour + shadow_fade * (np.median(colour[is_known], axis=0) - colour)
    return colour + sample_image(detail, mirrored, cv2.BORDER_REFLECT) * (1 - purity[..., None])
