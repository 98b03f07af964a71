"""Cuts one part out of the person, free of its neighbours' colours and completed where they hide it."""

import cv2
import numpy as np
from scipy.ndimage import distance_transform_edt

from vision.arrays import FloatArray, Mask
from vision.avatar.matte import MIXED_EDGE_RANGE, smooth_outline
from vision.layer import CANVAS, Box, Layer
from vision.raster import blur_image, compute_inner_distance, fill_unknown, sample_image, smoothstep

# In pixels.
CROP_MARGIN = 12
OUTLINE_SIGMA = 1.1
COMPLETED_OUTLINE_SIGMA = 2.1
DETAIL_SIGMA = 5.0
# Stronger detail than this is a button or a crease, and is not repeated.
WEAVE_PERCENTILE = 75


def find_crop(mask: np.ndarray) -> Box:
    return Box.from_mask(mask).expand(CROP_MARGIN).intersect(CANVAS)


def extract_part(person: Layer, mask: np.ndarray, hidden: np.ndarray | None = None) -> Layer:
    """Return the pixels of `mask`, continued over `hidden`. All three arguments cover the canvas."""
    if not mask.any():
        return Layer.create_empty()
    extent = mask if hidden is None else mask | hidden
    box = find_crop(extent)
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
        colour, alpha = _mirror_detail(colour, purity), smooth_outline(extent[crop], COMPLETED_OUTLINE_SIGMA)
    return Layer.from_colour(np.clip(colour, 0, 1), alpha, box).trim_margins()


def compute_purity(mask: np.ndarray, is_person: np.ndarray) -> Mask:
    """Return 1 where `mask` has its own colour, falling to 0 where a neighbouring part bleeds into it."""
    return smoothstep(*MIXED_EDGE_RANGE, compute_inner_distance(mask | ~is_person)) * (mask & is_person)


def soften_boundary(mask: np.ndarray, is_person: np.ndarray) -> Mask:
    """Antialias the boundary between `mask` and the rest of the person; the outline is left to the matte."""
    is_nearer = compute_inner_distance(~(mask & is_person)) < compute_inner_distance(mask | ~is_person)
    return smooth_outline(is_nearer, OUTLINE_SIGMA)


def _mirror_detail(colour: FloatArray, purity: Mask) -> FloatArray:
    """Give smoothly filled pixels the weave or print that lies across the nearest boundary."""
    is_known = purity == purity.max()
    nearest = distance_transform_edt(~is_known, return_distances=False, return_indices=True)
    mirrored = np.dstack((2 * nearest - np.indices(purity.shape))[::-1])
    detail = (colour - blur_image(colour, DETAIL_SIGMA)) * is_known[..., None]
    limit = np.percentile(np.abs(detail[is_known]), WEAVE_PERCENTILE)
    return colour + sample_image(np.clip(detail, -limit, limit), mirrored, cv2.BORDER_REFLECT) * (1 - purity[..., None])
